import { createHash } from 'node:crypto';

const HASH_BYTE_COUNT = 128;
// Changing the seed invalidates every stored hash.
const HYPERPLANE_SEED = 'wislet-image-search';

let hyperplanes: Buffer | undefined;

function calculateProjection(vector: Int8Array, hyperplane: Uint8Array): number {
  let projection = 0;
  for (let index = 0; index < vector.length; index++) {
    // Centres the byte on zero without leaving integer arithmetic.
    projection += (vector[index] ?? 0) * (2 * (hyperplane[index] ?? 0) - 255);
  }
  return projection;
}

/** Each bit is descriptor's side of one pseudorandom hyperplane, so Hamming distance estimates the angle. */
export function calculateSimHash(descriptor: Int8Array): Uint8Array {
  const { length } = descriptor;
  hyperplanes ??= createHash('shake128', { outputLength: HASH_BYTE_COUNT * 8 * length })
    .update(HYPERPLANE_SEED)
    .digest();
  const hash = new Uint8Array(HASH_BYTE_COUNT);
  for (let bitIndex = 0; bitIndex < HASH_BYTE_COUNT * 8; bitIndex++) {
    const byteIndex = Math.floor(bitIndex / 8);
    const bit = Number(calculateProjection(descriptor, hyperplanes.subarray(bitIndex * length)) > 0);
    hash[byteIndex] = (hash[byteIndex] ?? 0) * 2 + bit;
  }
  return hash;
}
