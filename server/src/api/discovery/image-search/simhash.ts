import { createHash } from 'node:crypto';
import * as tf from '@tensorflow/tfjs-core';
import { HASH_BYTE_COUNT } from './hash-list.js';
import { consumeTensor } from './mobilenet.js';

const HASH_BIT_COUNT = HASH_BYTE_COUNT * 8;
// Changing the seed invalidates every stored hash.
const HYPERPLANE_SEED = 'wislet-image-search';
const MEAN_BYTE_VALUE = 127.5;

let hyperplanes: tf.Tensor2D | undefined;

/** Returns a row per bit of the hash. */
function createHyperplanes(dimensionCount: number): tf.Tensor2D {
  const bytes = createHash('shake128', { outputLength: HASH_BIT_COUNT * dimensionCount })
    .update(HYPERPLANE_SEED)
    .digest();
  const values = new Float32Array(bytes);
  // In place, because each copy takes 13 MB.
  values.forEach((value, index) => (values[index] = value - MEAN_BYTE_VALUE));
  return tf.tensor2d(values, [HASH_BIT_COUNT, dimensionCount]);
}

/** Each bit is descriptor's side of one pseudorandom hyperplane, so Hamming distance estimates the angle. */
export function calculateSimHash(descriptor: Int8Array): Uint8Array {
  const matrix = (hyperplanes ??= createHyperplanes(descriptor.length));
  const projections = consumeTensor(
    tf.tidy(() => tf.matMul(matrix, tf.tensor2d(new Float32Array(descriptor), [descriptor.length, 1]))),
  );
  return Uint8Array.from({ length: HASH_BYTE_COUNT }, (_value, byteIndex) =>
    projections
      .subarray(byteIndex * 8, (byteIndex + 1) * 8)
      .reduce((byte, projection) => byte * 2 + Number(projection > 0), 0),
  );
}
