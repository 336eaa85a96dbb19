import * as tf from '@tensorflow/tfjs-core';
import { consumeTensor, PATCH_DIMENSION_COUNT } from './mobilenet.js';
import type { PatchSet } from './patches.js';
import type { PatchMatch } from './spatial-verification.js';

function createPatchTensor({ positions, vectors }: PatchSet): tf.Tensor2D {
  return tf.tensor2d(vectors, [positions.length, PATCH_DIMENSION_COUNT]);
}

/** Returns a row per catalogue patch and a column per query patch. */
function calculateSimilarities(query: PatchSet, catalog: PatchSet): Float32Array {
  const similarities = tf.tidy(() =>
    // The WebAssembly backend uses its SIMD kernel only when matMul's own transpose flags are off.
    tf.matMul(createPatchTensor(catalog), tf.transpose(createPatchTensor(query))),
  );
  return consumeTensor(similarities);
}

/** Returns the index of the largest of patchCount values, which begin at offset and lie stride apart. */
function findBestPatch(
  similarities: Float32Array,
  offset: number,
  stride: number,
  patchCount: number,
): number {
  let bestIndex = 0;
  let bestValue = 0;
  for (let index = 0; index < patchCount; index++) {
    const value = similarities[offset + index * stride] ?? 0;
    if (value > bestValue) {
      bestIndex = index;
      bestValue = value;
    }
  }
  return bestIndex;
}

/** Returns the pairs of patches that are each other's nearest neighbour. */
export function findMutualMatches(query: PatchSet, catalog: PatchSet): PatchMatch[] {
  const columnCount = query.positions.length;
  const rowCount = catalog.positions.length;
  if (columnCount === 0 || rowCount === 0) {
    return [];
  }
  const similarities = calculateSimilarities(query, catalog);
  const matches: PatchMatch[] = [];
  for (const [row, catalogPosition] of catalog.positions.entries()) {
    const column = findBestPatch(similarities, row * columnCount, 1, columnCount);
    const similarity = similarities[row * columnCount + column] ?? 0;
    const queryPosition = query.positions[column];
    if (
      queryPosition &&
      similarity > 0 &&
      findBestPatch(similarities, column, columnCount, rowCount) === row
    ) {
      matches.push({ query: queryPosition, catalog: catalogPosition, weight: similarity ** 2 });
    }
  }
  return matches;
}
