const MIN_SIDE_FRACTION = 0.1;

/** A side of the photo itself, which right-to-left layout does not mirror. */
export type CropEdge = 'minX' | 'minY' | 'maxX' | 'maxY';
/** Each edge is a fraction of the upright photo's width or height, from its top left corner. */
export type CropRegion = Record<CropEdge, number>;

export interface Size {
  width: number;
  height: number;
}

/** Fractions of the photo's width and height. */
export interface CropOffset {
  x: number;
  y: number;
}

export const CROP_EDGES: CropEdge[] = ['minY', 'maxY', 'minX', 'maxX'];
export const FULL_REGION: CropRegion = { minX: 0, minY: 0, maxX: 1, maxY: 1 };

function clampValue(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

export function isFullRegion(region: CropRegion): boolean {
  return CROP_EDGES.every((edge) => region[edge] === FULL_REGION[edge]);
}

/** Each of edges stops at the photo's border, and MIN_SIDE_FRACTION before the opposite edge. */
export function resizeRegion(region: CropRegion, edges: CropEdge[], { x, y }: CropOffset): CropRegion {
  const { minX, minY, maxX, maxY } = region;
  return {
    minX: edges.includes('minX') ? clampValue(minX + x, 0, maxX - MIN_SIDE_FRACTION) : minX,
    minY: edges.includes('minY') ? clampValue(minY + y, 0, maxY - MIN_SIDE_FRACTION) : minY,
    maxX: edges.includes('maxX') ? clampValue(maxX + x, minX + MIN_SIDE_FRACTION, 1) : maxX,
    maxY: edges.includes('maxY') ? clampValue(maxY + y, minY + MIN_SIDE_FRACTION, 1) : maxY,
  };
}

/** Keeps the region's size, and stops at the photo's border. */
export function moveRegion({ minX, minY, maxX, maxY }: CropRegion, offset: CropOffset): CropRegion {
  const x = clampValue(offset.x, -minX, 1 - maxX);
  const y = clampValue(offset.y, -minY, 1 - maxY);
  return { minX: minX + x, minY: minY + y, maxX: maxX + x, maxY: maxY + y };
}

/** Rounds the edges, not the lengths, because Android throws if the rectangle exceeds the bitmap by one pixel. */
export function convertToPixels(
  region: CropRegion,
  { width, height }: Size,
): Size & { originX: number; originY: number } {
  const originX = Math.round(region.minX * width);
  const originY = Math.round(region.minY * height);
  return {
    originX,
    originY,
    width: Math.round(region.maxX * width) - originX,
    height: Math.round(region.maxY * height) - originY,
  };
}
