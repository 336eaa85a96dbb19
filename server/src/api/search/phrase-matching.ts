import type { CatalogIndex } from './catalog-index.js';
import {
  encodeOccurrence,
  findNextOccurrence,
  getProductId,
  hasOccurrenceBetween,
  isInTitle,
  type Occurrences,
} from './occurrences.js';
import type { Phrase } from './query-phrases.js';

const MAX_SCATTER_DISTANCE = 3;
const MAX_SAMPLED_PRODUCT_COUNT = 200;

function findRarest(occurrenceLists: Occurrences[]): Occurrences {
  return occurrenceLists.reduce((rarest, list) => (list.length < rarest.length ? list : rarest));
}

/** Returns the occurrences of the last word of the phrase. */
export function findPhrase(index: CatalogIndex, words: string[]): Occurrences {
  const occurrenceLists = words.map((word) => index.getOccurrences(word));
  const rarest = findRarest(occurrenceLists);
  if (words.length === 1) {
    return rarest;
  }
  const rarestOffset = occurrenceLists.indexOf(rarest);
  const lastWordOccurrences: number[] = [];
  for (const occurrence of rarest) {
    const start = occurrence - rarestOffset;
    if (
      occurrenceLists.every(
        (list, offset) =>
          offset === rarestOffset || hasOccurrenceBetween(list, start + offset, start + offset),
      )
    ) {
      lastWordOccurrences.push(start + words.length - 1);
    }
  }
  return new Uint32Array(lastWordOccurrences);
}

/** Like findPhrase, for titles that have the words close together in any order: "case for phones". */
export function findScatteredPhrase(index: CatalogIndex, words: string[]): Occurrences {
  const occurrenceLists = words.map((word) => index.getOccurrences(word));
  const rarest = findRarest(occurrenceLists);
  const lastWordOccurrences: number[] = [];
  for (const occurrence of rarest) {
    const min = occurrence - MAX_SCATTER_DISTANCE;
    const max = occurrence + MAX_SCATTER_DISTANCE;
    if (
      isInTitle(occurrence) &&
      occurrenceLists.every((list) => list === rarest || hasOccurrenceBetween(list, min, max))
    ) {
      lastWordOccurrences.push(findNextOccurrence(occurrenceLists.at(-1) ?? rarest, min));
    }
  }
  return new Uint32Array(lastWordOccurrences);
}

function hasWords(occurrenceLists: Occurrences[], productId: number): boolean {
  const min = encodeOccurrence(productId, 0, 0);
  const max = encodeOccurrence(productId + 1, 0, 0) - 1;
  return occurrenceLists.every((list) => hasOccurrenceBetween(list, min, max));
}

/** Lists some products that have the words of a phrase of every group. It gives up early, so it may miss some. */
export function sampleProductIds(index: CatalogIndex, phraseGroups: Phrase[][], limit: number): number[] {
  const countOccurrences = (group: Occurrences[][]): number =>
    group.reduce((sum, lists) => sum + findRarest(lists).length, 0);
  const [rarestGroup = [], ...otherGroups] = phraseGroups
    .map((phrases) => phrases.map(({ words }) => words.map((word) => index.getOccurrences(word))))
    .sort((first, second) => countOccurrences(first) - countOccurrences(second));
  const productIds = new Set<number>();
  let sampledCount = 0;

  for (const occurrenceLists of rarestGroup) {
    for (const occurrence of findRarest(occurrenceLists)) {
      if (productIds.size === limit || sampledCount === MAX_SAMPLED_PRODUCT_COUNT) {
        return [...productIds];
      }
      if (isInTitle(occurrence)) {
        const productId = getProductId(occurrence);
        sampledCount++;
        if (
          otherGroups.every((group) => group.some((lists) => hasWords(lists, productId))) &&
          hasWords(occurrenceLists, productId)
        ) {
          productIds.add(productId);
        }
      }
    }
  }
  return [...productIds];
}
