import { expect, it } from 'vitest';
import { PATCH_DIMENSION_COUNT } from '#api/discovery/image-search/mobilenet.js';
import { decodePatchSet, encodePatchSet } from '#api/discovery/image-search/patches.js';

it('stores the position of each patch and the sign of each value', () => {
  const positions = [
    { x: 0, y: 19 },
    { x: 7, y: 3 },
  ];
  const vectors = Float32Array.from({ length: 2 * PATCH_DIMENSION_COUNT }, (_, index) => Math.cos(index));

  const patches = decodePatchSet(encodePatchSet({ positions, vectors }));

  expect(patches.positions).toEqual(positions);
  expect(patches.vectors.map(Math.sign)).toEqual(vectors.map(Math.sign));
});
