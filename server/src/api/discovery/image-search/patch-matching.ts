import * as tf from '@tensorflow/tfjs-core';
import { consumeTensor, PATCH_COUNT, PATCH_DIMENSION_COUNT, PATCH_GRID_SIDE } from './mobilenet.js';
import type { PatchMatch, Point } from './spatial-verification.js';
import { MAX_INT8 } from './vectors.js';

function createPatchTensor(patches: Int8Array): tf.Tensor2D {
  return tf.tensor2d(new Float32Array(patches), [PATCH_COUNT, PATCH_DIMENSION_COUNT]);
}

/** Returns a row per catalogue patch and a column per query patch. */
function calculateDotProducts(queryPatches: Int8Array, catalogPatches: Int8Array): Float32Array {
  const dotProducts = tf.tidy(() => {
    // The WebAssembly backend uses its SIMD kernel only when matMul's own transpose flags are off.
    const queryTensor = tf.transpose(createPatchTensor(queryPatches));
    return tf.matMul(createPatchTensor(catalogPatches), queryTensor);
  });
  return consumeTensor(dotProducts);
}

/** Returns the index of the largest of PATCH_COUNT values, which begin at offset and lie stride apart. */
function findBestPatch(dotProducts: Float32Array, offset: number, stride: number): number {
  let bestIndex = 0;
  let bestValue = 0;
  for (let index = 0; index < PATCH_COUNT; index++) {
    const value = dotProducts[offset + index * stride] ?? 0;
    if (value > bestValue) {
      bestIndex = index;
      bestValue = value;
    }
  }
  return bestIndex;
}

function getPatchPosition(patchIndex: number): Point {
  return { x: patchIndex % PATCH_GRID_SIDE, y: Math.floor(patchIndex / PATCH_GRID_SIDE) };
}

/** Returns the pairs of patches that are each other's nearest neighbour. */
export function findMutualMatches(queryPatches: Int8Array, catalogPatches: Int8Array): PatchMatch[] {
  const dotProducts = calculateDotProducts(queryPatches, catalogPatches);
  const matches: PatchMatch[] = [];
  for (let catalogIndex = 0; catalogIndex < PATCH_COUNT; catalogIndex++) {
    const rowOffset = catalogIndex * PATCH_COUNT;
    const queryIndex = findBestPatch(dotProducts, rowOffset, 1);
    const similarity = (dotProducts[rowOffset + queryIndex] ?? 0) / MAX_INT8 ** 2;
    if (similarity > 0 && findBestPatch(dotProducts, queryIndex, PATCH_COUNT) === catalogIndex) {
      matches.push({
        query: getPatchPosition(queryIndex),
        catalog: getPatchPosition(catalogIndex),
        weight: similarity ** 2,
      });
    }
  }
  return matches;
}
