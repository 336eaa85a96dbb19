const MAX_INT8 = 127;

/** Returns vector scaled to the given Euclidean length. A zero vector stays zero. */
export function normalizeVector(vector: Float32Array, length = 1): Float32Array {
  const norm = Math.sqrt(calculateDotProduct(vector, vector));
  return norm === 0 ? vector : vector.map((value) => (value * length) / norm);
}

export function calculateDotProduct(first: ArrayLike<number>, second: ArrayLike<number>): number {
  let sum = 0;
  for (let index = 0; index < first.length; index++) {
    sum += (first[index] ?? 0) * (second[index] ?? 0);
  }
  return sum;
}

export function averageVectors(vectors: Float32Array[]): Float32Array {
  const mean = new Float32Array(vectors[0]?.length ?? 0);
  for (const vector of vectors) {
    for (let index = 0; index < mean.length; index++) {
      mean[index] = (mean[index] ?? 0) + (vector[index] ?? 0) / vectors.length;
    }
  }
  return mean;
}

/** Scales vector to the int8 range, which preserves its direction. */
export function quantizeVector(vector: Float32Array): Int8Array {
  const maxMagnitude = vector.reduce((max, value) => Math.max(max, Math.abs(value)), Number.EPSILON);
  return Int8Array.from(vector, (value) => Math.round((value * MAX_INT8) / maxMagnitude));
}

/** Returns a Gaussian weight for each cell of a square grid, row by row. sigma is a fraction of the side. */
export function createCenterWeights(sideLength: number, sigma: number): Float32Array {
  return Float32Array.from({ length: sideLength ** 2 }, (_value, index) => {
    const x = ((index % sideLength) + 0.5) / sideLength - 0.5;
    const y = (Math.floor(index / sideLength) + 0.5) / sideLength - 0.5;
    return Math.exp(-(x * x + y * y) / (2 * sigma ** 2));
  });
}
