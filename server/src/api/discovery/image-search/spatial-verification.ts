const ANCHOR_COUNT = 8;
// In query patches per catalogue patch. A catalogue image matches its own two query views at 0.4 and 0.86.
const MIN_SCALE = 0.2;
const MAX_SCALE = 1.6;
const MAX_ROTATION_RADIANS = 0.7;
const MAX_ERROR_PATCHES = 2;

export interface Point {
  x: number;
  y: number;
}

export interface PatchMatch {
  query: Point;
  catalog: Point;
  weight: number;
}

/** Maps catalogue positions to query positions. cos and sin are those of the rotation, times the scale. */
interface SimilarityTransform {
  origin: PatchMatch;
  cos: number;
  sin: number;
}

function subtractPoints(first: Point, second: Point): Point {
  return { x: first.x - second.x, y: first.y - second.y };
}

function fitTransform(origin: PatchMatch, other: PatchMatch): SimilarityTransform {
  const source = subtractPoints(other.catalog, origin.catalog);
  const target = subtractPoints(other.query, origin.query);
  const squaredLength = source.x ** 2 + source.y ** 2;
  return {
    origin,
    cos: (source.x * target.x + source.y * target.y) / squaredLength,
    sin: (source.x * target.y - source.y * target.x) / squaredLength,
  };
}

function isPlausible({ cos, sin }: SimilarityTransform): boolean {
  const scale = Math.hypot(cos, sin);
  return scale > MIN_SCALE && scale < MAX_SCALE && Math.abs(Math.atan2(sin, cos)) < MAX_ROTATION_RADIANS;
}

function sumInlierWeights(matches: PatchMatch[], { origin, cos, sin }: SimilarityTransform): number {
  let sum = 0;
  for (const { query, catalog, weight } of matches) {
    const x = catalog.x - origin.catalog.x;
    const y = catalog.y - origin.catalog.y;
    const errorX = query.x - origin.query.x - (cos * x - sin * y);
    const errorY = query.y - origin.query.y - (sin * x + cos * y);
    sum += weight * Math.max(0, 1 - (errorX * errorX + errorY * errorY) / MAX_ERROR_PATCHES ** 2);
  }
  return sum;
}

/** Fits a transform to each pair of the strongest matches, and returns the most weight that agrees with one. */
export function scoreSpatialConsistency(matches: PatchMatch[]): number {
  const anchors = matches.toSorted((first, second) => second.weight - first.weight).slice(0, ANCHOR_COUNT);
  const transforms = anchors.flatMap((origin, index) =>
    anchors.slice(index + 1).map((other) => fitTransform(origin, other)),
  );
  return Math.max(
    0,
    ...transforms.filter(isPlausible).map((transform) => sumInlierWeights(matches, transform)),
  );
}
