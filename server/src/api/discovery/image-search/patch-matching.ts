import { countSetBits } from './hamming-distance.js';
import { PATCH_DIMENSION_COUNT } from './mobilenet.js';
import { PATCH_WORD_COUNT, type PatchSet } from './patches.js';
import type { PatchMatch } from './spatial-verification.js';

// It sets the scale that the thresholds of a photo's score assume.
const IDENTICAL_PATCH_WEIGHT = 0.64;

/** The share of differing signs estimates the angle between two patches. */
function calculateMatchWeight(distance: number): number {
  return IDENTICAL_PATCH_WEIGHT * Math.max(0, Math.cos((Math.PI * distance) / PATCH_DIMENSION_COUNT)) ** 2;
}

/** Returns the pairs of patches that are each other's nearest neighbour by Hamming distance. */
export function findMutualMatches(query: PatchSet, catalog: PatchSet): PatchMatch[] {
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

  return query.positions.flatMap((position, queryIndex) => {
    const catalogIndex = nearestCatalogIndexes[queryIndex] ?? 0;
    const catalogPosition = catalog.positions[catalogIndex];
    return catalogPosition && nearestQueryIndexes[catalogIndex] === queryIndex
      ? [
          {
            query: position,
            catalog: catalogPosition,
            weight: calculateMatchWeight(minDistances[queryIndex] ?? 0),
          },
        ]
      : [];
  });
}
