import { countSetBits } from './hamming-distance.js';
import { PATCH_DIMENSION_COUNT } from './mobilenet.js';
import {
  calculatePatchSimilarity,
  type DescribedPatchSet,
  PATCH_WORD_COUNT,
  type PatchSet,
} from './patches.js';
import type { PatchMatch } from './spatial-verification.js';

/** For each patch of one set, the index of the other set's patch with the fewest differing signs. */
interface NearestPatches {
  nearestCatalogIndexes: Int32Array;
  nearestQueryIndexes: Int32Array;
}

function findNearestPatches(query: PatchSet, catalog: PatchSet): NearestPatches {
  const { signs } = query;
  const queryCount = query.positions.length;
  const minDistances = new Int32Array(queryCount).fill(PATCH_DIMENSION_COUNT + 1);
  const nearestCatalogIndexes = new Int32Array(queryCount);
  const nearestQueryIndexes = new Int32Array(catalog.positions.length);

  // This runs two million times a search, so the six words of a patch are read without a loop.
  for (let catalogIndex = 0; catalogIndex < nearestQueryIndexes.length; catalogIndex++) {
    const [word0 = 0, word1 = 0, word2 = 0, word3 = 0, word4 = 0, word5 = 0] = catalog.signs.subarray(
      catalogIndex * PATCH_WORD_COUNT,
    );
    let minDistance = PATCH_DIMENSION_COUNT + 1;
    for (let queryIndex = 0; queryIndex < queryCount; queryIndex++) {
      const offset = queryIndex * PATCH_WORD_COUNT;
      const distance =
        countSetBits(word0 ^ (signs[offset] ?? 0), word1 ^ (signs[offset + 1] ?? 0)) +
        countSetBits(word2 ^ (signs[offset + 2] ?? 0), word3 ^ (signs[offset + 3] ?? 0)) +
        countSetBits(word4 ^ (signs[offset + 4] ?? 0), word5 ^ (signs[offset + 5] ?? 0));
      if (distance < minDistance) {
        minDistance = distance;
        nearestQueryIndexes[catalogIndex] = queryIndex;
      }
      if (distance < (minDistances[queryIndex] ?? 0)) {
        minDistances[queryIndex] = distance;
        nearestCatalogIndexes[queryIndex] = catalogIndex;
      }
    }
  }
  return { nearestCatalogIndexes, nearestQueryIndexes };
}

/** Returns the pairs of patches that are each other's nearest neighbour, weighted by their similarity. */
export function findMutualMatches(query: DescribedPatchSet, catalog: PatchSet): PatchMatch[] {
  const { nearestCatalogIndexes, nearestQueryIndexes } = findNearestPatches(query, catalog);
  const matches: PatchMatch[] = [];
  for (const [queryIndex, vector] of query.vectors.entries()) {
    const catalogIndex = nearestCatalogIndexes[queryIndex] ?? 0;
    const queryPosition = query.positions[queryIndex];
    const catalogPosition = catalog.positions[catalogIndex];
    if (queryPosition && catalogPosition && nearestQueryIndexes[catalogIndex] === queryIndex) {
      const similarity = Math.max(0, calculatePatchSimilarity(vector, catalog, catalogIndex));
      matches.push({ query: queryPosition, catalog: catalogPosition, weight: similarity ** 2 });
    }
  }
  return matches;
}
