import { convertToPixels, FULL_REGION, moveRegion, resizeRegion } from '../../src/domain/cropRegion';

const CENTER_REGION = { minX: 0.25, minY: 0.25, maxX: 0.75, maxY: 0.75 };

it('moves only the edges of the dragged corner', () => {
  const region = resizeRegion(FULL_REGION, ['maxX', 'minY'], { x: -0.25, y: 0.5 });

  expect(region).toEqual({ minX: 0, minY: 0.5, maxX: 0.75, maxY: 1 });
});

it("stops an edge at the photo's border", () => {
  expect(resizeRegion(CENTER_REGION, ['minX'], { x: -2, y: 0 }).minX).toBe(0);
});

it('stops an edge before the opposite one', () => {
  expect(resizeRegion(CENTER_REGION, ['maxY'], { x: 0, y: -2 }).maxY).toBeCloseTo(0.35);
});

it('keeps the size of a region that is moved past the border', () => {
  expect(moveRegion(CENTER_REGION, { x: 2, y: -2 })).toEqual({ minX: 0.5, minY: 0, maxX: 1, maxY: 0.5 });
});

it('rounds to a rectangle inside the bitmap', () => {
  const rectangle = convertToPixels({ ...FULL_REGION, minX: 0.5, minY: 0.5 }, { width: 101, height: 51 });

  expect(rectangle).toEqual({ originX: 51, originY: 26, width: 50, height: 25 });
});
