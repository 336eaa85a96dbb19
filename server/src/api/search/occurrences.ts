export const FIELD = { titleEn: 0, titleAr: 1, details: 2, description: 3 };
export const FIELD_COUNT = 4;
export const POSITION_COUNT = 4096;

/** Where a word occurs, in ascending order. Each is `(productId * FIELD_COUNT + field) * POSITION_COUNT + position`. */
export type Occurrences = Float64Array;

export function getProductId(occurrence: number): number {
  return Math.floor(occurrence / (FIELD_COUNT * POSITION_COUNT));
}

export function getField(occurrence: number): number {
  return Math.floor(occurrence / POSITION_COUNT) - getProductId(occurrence) * FIELD_COUNT;
}

export function getPosition(occurrence: number): number {
  return occurrence - Math.floor(occurrence / POSITION_COUNT) * POSITION_COUNT;
}

/** Keeps each occurrence that has one of neighbours between minOffset and maxOffset positions from it. */
export function filterByNeighbour(
  occurrences: Occurrences,
  neighbours: Occurrences,
  minOffset: number,
  maxOffset: number,
): Occurrences {
  const keptOccurrences: number[] = [];
  let neighbourIndex = 0;
  for (const occurrence of occurrences) {
    while ((neighbours[neighbourIndex] ?? Infinity) < occurrence + minOffset) {
      neighbourIndex++;
    }
    if ((neighbours[neighbourIndex] ?? Infinity) <= occurrence + maxOffset) {
      keptOccurrences.push(occurrence);
    }
  }
  return Float64Array.from(keptOccurrences);
}
