import { PATCH_DIMENSION_COUNT, PATCH_SIDE_PIXELS } from './mobilenet.js';
import { isWhitePixel, type RgbImage } from './rgb-image.js';
import type { Point } from './spatial-verification.js';
import { averageVectors, normalizeVector } from './vectors.js';

const MIN_BACKGROUND_WHITE_FRACTION = 0.9;
const POSITION_BYTE_COUNT = 2;
const ENCODED_PATCH_BYTE_COUNT = POSITION_BYTE_COUNT + PATCH_DIMENSION_COUNT / 8;
const DECODED_MAGNITUDE = 1 / Math.sqrt(PATCH_DIMENSION_COUNT);

/** The patches of one view, without its white background. */
export interface PatchSet {
  positions: Point[];
  /** A unit vector of PATCH_DIMENSION_COUNT values for each position, one after another. */
  vectors: Float32Array;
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

/** Subtracts the view's mean patch, which removes what all its patches share, such as the lighting and blur. */
export function createPatchSet(view: RgbImage, patchMap: Float32Array): PatchSet {
  const gridSide = view.width / PATCH_SIDE_PIXELS;
  const positions = Array.from({ length: gridSide ** 2 }, (_value, index) => ({
    x: index % gridSide,
    y: Math.floor(index / gridSide),
  })).filter((position) => !isBackgroundPatch(view, position));
  const patches = positions.map(({ x, y }) => getPatchVector(patchMap, y * gridSide + x));
  const mean = averageVectors(patches);
  const vectors = new Float32Array(patches.length * PATCH_DIMENSION_COUNT);
  for (const [patchIndex, patch] of patches.entries()) {
    const centeredPatch = patch.map((value, index) => value - (mean[index] ?? 0));
    getPatchVector(vectors, patchIndex).set(normalizeVector(centeredPatch));
  }
  return { positions, vectors };
}

/** Stores each patch as its x, its y, and one bit for the sign of each value. */
export function encodePatchSet({ positions, vectors }: PatchSet): Uint8Array {
  const encodedPatches = positions.map(({ x, y }, patchIndex) => {
    const signs = new Uint8Array(PATCH_DIMENSION_COUNT / 8);
    for (const [index, value] of getPatchVector(vectors, patchIndex).entries()) {
      signs[index >> 3] = (signs[index >> 3] ?? 0) | (Number(value > 0) << (index % 8));
    }
    return Uint8Array.of(x, y, ...signs);
  });
  return Buffer.concat(encodedPatches);
}

export function decodePatchSet(bytes: Uint8Array): PatchSet {
  const patchCount = bytes.length / ENCODED_PATCH_BYTE_COUNT;
  const positions: Point[] = [];
  const vectors = new Float32Array(patchCount * PATCH_DIMENSION_COUNT);
  for (let patchIndex = 0; patchIndex < patchCount; patchIndex++) {
    const offset = patchIndex * ENCODED_PATCH_BYTE_COUNT;
    positions.push({ x: bytes[offset] ?? 0, y: bytes[offset + 1] ?? 0 });
    const vector = getPatchVector(vectors, patchIndex);
    for (let index = 0; index < vector.length; index++) {
      const bit = ((bytes[offset + POSITION_BYTE_COUNT + (index >> 3)] ?? 0) >> (index % 8)) & 1;
      vector[index] = (2 * bit - 1) * DECODED_MAGNITUDE;
    }
  }
  return { positions, vectors };
}
