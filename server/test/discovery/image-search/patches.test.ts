import { expect, it } from 'vitest';
import { PATCH_DIMENSION_COUNT, PATCH_SIDE_PIXELS } from '#api/discovery/image-search/mobilenet.js';
import { findMutualMatches } from '#api/discovery/image-search/patch-matching.js';
import { createPatchSet, decodePatchSet, encodePatchSet } from '#api/discovery/image-search/patches.js';

/** Returns a 2 × 2 grid, whose patches each have the values that their seed determines. */
function createPatches(seeds: number[]) {
  const side = 2 * PATCH_SIDE_PIXELS;
  const values = seeds.flatMap((seed) =>
    Array.from({ length: PATCH_DIMENSION_COUNT }, (_, index) => Math.cos(seed * (index + 1))),
  );
  return createPatchSet(
    { pixels: new Uint8Array(side * side * 3), width: side, height: side },
    Float32Array.from(values),
  );
}

it('decodes the patches that it encoded', () => {
  const { positions, signs } = createPatches([1, 2, 3, 4]);

  expect(decodePatchSet(encodePatchSet({ positions, signs }))).toEqual({ positions, signs });
});

it('stores a position, and then the signs from the lowest bit up', () => {
  const side = 2 * PATCH_SIDE_PIXELS;
  const patchMap = new Float32Array(4 * PATCH_DIMENSION_COUNT);
  patchMap[PATCH_DIMENSION_COUNT + 9] = 1;

  const bytes = encodePatchSet(
    createPatchSet({ pixels: new Uint8Array(side * side * 3), width: side, height: side }, patchMap),
  );

  expect([...bytes.subarray(25, 30)]).toEqual([1, 0, 0b0, 0b10, 0b0]);
});

it('matches each patch to its copy in another position', () => {
  const matches = findMutualMatches(createPatches([1, 2, 3, 4]), createPatches([4, 3, 2, 1]));

  expect(matches.map(({ query, catalog }) => [query.x, query.y, catalog.x, catalog.y])).toEqual([
    [0, 0, 1, 1],
    [1, 0, 0, 1],
    [0, 1, 1, 0],
    [1, 1, 0, 0],
  ]);
});

it('matches nothing in an image without patches', () => {
  expect(findMutualMatches(createPatches([1, 2, 3, 4]), decodePatchSet(new Uint8Array()))).toEqual([]);
});
