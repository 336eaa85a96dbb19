import { calculateDotProduct } from './vectors.js';

// The mean of this many evenly spaced candidates stands for the mean of all.
const MEAN_SAMPLE_COUNT = 100;

function viewAsInt8({ buffer, byteOffset, byteLength }: ArrayBufferView): Int8Array {
  return new Int8Array(buffer, byteOffset, byteLength);
}

function calculateInverseNorm(vector: Int8Array): number {
  let squaredNorm = 0;
  for (let index = 0; index < vector.length; index++) {
    const value = vector[index] ?? 0;
    squaredNorm += value * value;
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

/** With c as the unit candidate, m as mean and q as query: (c - m)·(q - m) / (|c - m| |q - m|), in one pass over c. */
function createScorer(query: Int8Array, mean: Float64Array): (candidate: Int8Array) => number {
  const queryScale = calculateInverseNorm(query);
  const centeredQuery = mean.map((meanValue, index) => queryScale * (query[index] ?? 0) - meanValue);
  const queryNorm = Math.sqrt(calculateDotProduct(centeredQuery, centeredQuery));
  const meanDotQuery = calculateDotProduct(mean, centeredQuery);
  const meanDotMean = calculateDotProduct(mean, mean);

  return (candidate) => {
    let dotCandidate = 0;
    let dotQuery = 0;
    let dotMean = 0;
    for (let index = 0; index < mean.length; index++) {
      const value = candidate[index] ?? 0;
      dotCandidate += value * value;
      dotQuery += value * (centeredQuery[index] ?? 0);
      dotMean += value * (mean[index] ?? 0);
    }
    const scale = 1 / Math.sqrt(dotCandidate || 1);
    const candidateNorm = Math.sqrt(1 - 2 * scale * dotMean + meanDotMean);
    return (scale * dotQuery - meanDotQuery) / (queryNorm * candidateNorm || 1);
  };
}

/**
 * Scores each candidate by its descriptor's cosine similarity to query, best first. The candidates' mean is
 * subtracted from both, which removes what most images share, such as a studio background.
 */
export function rankBySimilarity<Candidate extends { descriptor: ArrayBufferView }>(
  query: ArrayBufferView,
  candidates: Candidate[],
): (Candidate & { score: number })[] {
  const sampleStep = Math.ceil(candidates.length / MEAN_SAMPLE_COUNT);
  const samples = candidates
    .filter((_candidate, index) => index % sampleStep === 0)
    .map(({ descriptor }) => viewAsInt8(descriptor));
  const scoreDescriptor = createScorer(viewAsInt8(query), calculateMeanDirection(samples, query.byteLength));
  return candidates
    .map((candidate) => ({ ...candidate, score: scoreDescriptor(viewAsInt8(candidate.descriptor)) }))
    .sort((first, second) => second.score - first.score);
}
