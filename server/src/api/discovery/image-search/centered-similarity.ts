function calculateInverseNorm(vector: Int8Array): number {
  let squaredNorm = 0;
  for (let index = 0; index < vector.length; index++) {
    squaredNorm += (vector[index] ?? 0) * (vector[index] ?? 0);
  }
  return 1 / Math.sqrt(squaredNorm || 1);
}

function calculateMeanDirection(vectors: Int8Array[], dimensionCount: number): Float64Array {
  const mean = new Float64Array(dimensionCount);
  for (const vector of vectors) {
    // The extra 1 keeps a single vector from being equal to the mean.
    const weight = calculateInverseNorm(vector) / (vectors.length + 1);
    for (let index = 0; index < dimensionCount; index++) {
      mean[index] = (mean[index] ?? 0) + weight * (vector[index] ?? 0);
    }
  }
  return mean;
}

/**
 * Returns a function that gives a candidate's cosine similarity to query after the candidates' mean is
 * subtracted from both. That removes what most images share, such as a studio background.
 */
export function createCenteredScorer(
  query: Int8Array,
  candidates: Int8Array[],
): (candidate: Int8Array) => number {
  const mean = calculateMeanDirection(candidates, query.length);
  const queryScale = calculateInverseNorm(query);
  const centeredQuery = mean.map((meanValue, index) => queryScale * (query[index] ?? 0) - meanValue);
  const queryNorm = Math.hypot(...centeredQuery);

  return (candidate) => {
    const scale = calculateInverseNorm(candidate);
    let dotProduct = 0;
    let squaredNorm = 0;
    for (let index = 0; index < mean.length; index++) {
      const value = scale * (candidate[index] ?? 0) - (mean[index] ?? 0);
      dotProduct += value * (centeredQuery[index] ?? 0);
      squaredNorm += value * value;
    }
    return dotProduct / (queryNorm * Math.sqrt(squaredNorm) || 1);
  };
}
