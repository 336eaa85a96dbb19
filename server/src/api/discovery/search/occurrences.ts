export const FIELD = { titleEn: 0, titleAr: 1, details: 2, description: 3 };
export const FIELD_SHIFT = 8;
export const PRODUCT_ID_SHIFT = 10;
/** Every later word of a field also has this position, so it matches alone but not as part of a phrase. */
export const MAX_POSITION = 255;

/** Where a word occurs, in ascending order. Each holds a 22-bit product id, a 2-bit field and an 8-bit position. */
export type Occurrences = Uint32Array;

export function encodeOccurrence(productId: number, field: number, position: number): number {
  return ((productId << PRODUCT_ID_SHIFT) | (field << FIELD_SHIFT) | Math.min(position, MAX_POSITION)) >>> 0;
}

export function getProductId(occurrence: number): number {
  return occurrence >>> PRODUCT_ID_SHIFT;
}

export function getField(occurrence: number): number {
  return (occurrence >>> FIELD_SHIFT) & 0b11;
}

export function getPosition(occurrence: number): number {
  return occurrence & MAX_POSITION;
}

export function isInTitle(occurrence: number): boolean {
  return getField(occurrence) <= FIELD.titleAr;
}

/** Returns the index of the first occurrence that is not less than value, by binary search. */
export function findLowerBound(occurrences: Occurrences, value: number): number {
  let low = 0;
  let high = occurrences.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if ((occurrences[middle] ?? 0) < value) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
}

/** Returns Infinity if every occurrence is less than min. */
export function findNextOccurrence(occurrences: Occurrences, min: number): number {
  return occurrences[findLowerBound(occurrences, min)] ?? Infinity;
}

export function hasOccurrenceBetween(occurrences: Occurrences, min: number, max: number): boolean {
  return findNextOccurrence(occurrences, min) <= max;
}
