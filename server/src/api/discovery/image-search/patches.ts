import { PATCH_DIMENSION_COUNT, PATCH_SIDE_PIXELS } from './mobilenet.js';
import { isWhitePixel, type RgbImage } from './rgb-image.js';
import type { Point } from './spatial-verification.js';
import { averageVectors, normalizeVector } from './vectors.js';

export const PATCH_WORD_COUNT = Math.ceil(PATCH_DIMENSION_COUNT / 32);

const MIN_BACKGROUND_WHITE_FRACTION = 0.9;
const POSITION_BYTE_COUNT = 2;
const SIGN_BYTE_COUNT = PATCH_DIMENSION_COUNT / 8;
const ENCODED_PATCH_BYTE_COUNT = POSITION_BYTE_COUNT + SIGN_BYTE_COUNT;

/** The patches of one view, without its white background. */
export interface PatchSet {
  positions: Point[];
  /** PATCH_WORD_COUNT words for each position, with a bit for the sign of each of the patch's values. */
  signs: Int32Array;
}

/** A stored image keeps only its signs; a view that was just described has the values too. */
export interface DescribedPatchSet extends PatchSet {
  /** A unit vector for each position. */
  vectors: Float32Array[];
}

function isBackgroundPatch(view: RgbImage, position: Point): boolean {
  const left = position.x * PATCH_SIDE_PIXELS;
  const top = position.y * PATCH_SIDE_PIXELS;
  let whiteCount = 0;
  for (let y = top; y < top + PATCH_SIDE_PIXELS; y++) {
    for (let x = left; x < left + PATCH_SIDE_PIXELS; x++) {
      whiteCount += Number(isWhitePixel(view, y * view.width + x));
    }
  }
  return whiteCount >= PATCH_SIDE_PIXELS ** 2 * MIN_BACKGROUND_WHITE_FRACTION;
}

function getPatchVector(vectors: Float32Array, patchIndex: number): Float32Array {
  return vectors.subarray(patchIndex * PATCH_DIMENSION_COUNT, (patchIndex + 1) * PATCH_DIMENSION_COUNT);
}

function getSignBytes(signs: Int32Array, patchIndex: number): Uint8Array {
  return new Uint8Array(
    signs.buffer,
    patchIndex * PATCH_WORD_COUNT * signs.BYTES_PER_ELEMENT,
    SIGN_BYTE_COUNT,
  );
}

/** Subtracts the view's mean patch, which removes what all its patches share, such as the lighting and blur. */
export function createPatchSet(view: RgbImage, patchMap: Float32Array): DescribedPatchSet {
  const gridSide = view.width / PATCH_SIDE_PIXELS;
  const positions = Array.from({ length: gridSide ** 2 }, (_value, index) => ({
    x: index % gridSide,
    y: Math.floor(index / gridSide),
  })).filter((position) => !isBackgroundPatch(view, position));
  const patches = positions.map(({ x, y }) => getPatchVector(patchMap, y * gridSide + x));
  const mean = averageVectors(patches);
  const vectors = patches.map((patch) =>
    normalizeVector(patch.map((value, index) => value - (mean[index] ?? 0))),
  );
  const signs = new Int32Array(vectors.length * PATCH_WORD_COUNT);
  for (const [patchIndex, vector] of vectors.entries()) {
    const bytes = getSignBytes(signs, patchIndex);
    for (let index = 0; index < vector.length; index++) {
      bytes[index >> 3] = (bytes[index >> 3] ?? 0) | (Number((vector[index] ?? 0) > 0) << (index % 8));
    }
  }
  return { positions, signs, vectors };
}

/** Returns the cosine similarity between a unit vector and the signs of one of a set's patches. */
export function calculatePatchSimilarity(
  vector: Float32Array,
  { signs }: PatchSet,
  patchIndex: number,
): number {
  const bytes = getSignBytes(signs, patchIndex);
  let sum = 0;
  for (let index = 0; index < vector.length; index++) {
    const bit = ((bytes[index >> 3] ?? 0) >> (index % 8)) & 1;
    sum += (2 * bit - 1) * (vector[index] ?? 0);
  }
  return sum / Math.sqrt(PATCH_DIMENSION_COUNT);
}

/** Stores each patch as its x, its y and its signs. */
export function encodePatchSet({ positions, signs }: PatchSet): Uint8Array {
  return Buffer.concat(
    positions.map(({ x, y }, patchIndex) => Uint8Array.of(x, y, ...getSignBytes(signs, patchIndex))),
  );
}

export function decodePatchSet(bytes: Uint8Array): PatchSet {
  const patchCount = bytes.length / ENCODED_PATCH_BYTE_COUNT;
  const positions: Point[] = [];
  const signs = new Int32Array(patchCount * PATCH_WORD_COUNT);
  for (let patchIndex = 0; patchIndex < patchCount; patchIndex++) {
    const offset = patchIndex * ENCODED_PATCH_BYTE_COUNT;
    positions.push({ x: bytes[offset] ?? 0, y: bytes[offset + 1] ?? 0 });
    getSignBytes(signs, patchIndex).set(
      bytes.subarray(offset + POSITION_BYTE_COUNT, offset + ENCODED_PATCH_BYTE_COUNT),
    );
  }
  return { positions, signs };
}
