/** A known word that a typed word may stand for. cost is 0 for the same word and about 1 for the least likely match. */
export interface Reading {
  word: string;
  cost: number;
  method: 'inflection' | 'transliteration' | 'correction';
}

/** Keeps the cheapest reading of each word, and sorts them by ascending cost. */
export function rankReadings(readings: Reading[]): Reading[] {
  return readings
    .toSorted((first, second) => first.cost - second.cost)
    .filter(({ word }, index, sorted) => sorted.findIndex((other) => other.word === word) === index);
}
