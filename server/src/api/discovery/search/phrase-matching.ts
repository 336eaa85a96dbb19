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
// The rarest word may be outside the title: a dress is often red only in its options.
const SAMPLED_GROUP_COUNT = 2;

function findRarest(occurrenceLists: Occurrences[]): Occurrences {
  return occurrenceLists.reduce((rarest, list) => (list.length < rarest.length ? list : rarest));
}

/** Returns those of next that directly follow one of previous. */
function findAdjacentOccurrences(previous: Occurrences, next: Occurrences): Occurrences {
  const adjacentOccurrences: number[] = [];
  let nextIndex = 0;
  for (let previousIndex = 0; previousIndex < previous.length; previousIndex++) {
    const occurrence = previous[previousIndex] ?? 0;
    while (nextIndex < next.length - 1 && (next[nextIndex] ?? 0) <= occurrence) {
      nextIndex++;
    }
    if (next[nextIndex] === occurrence + 1) {
      adjacentOccurrences.push(occurrence + 1);
    }
  }
  return new Uint32Array(adjacentOccurrences);
}

/** Returns the occurrences of the last word of the phrase. */
export function findPhrase(index: CatalogIndex, words: string[]): Occurrences {
  return words.map((word) => index.getOccurrences(word)).reduce(findAdjacentOccurrences);
}

function isNearEveryList(occurrenceLists: Occurrences[], occurrence: number): boolean {
  return occurrenceLists.every((list) =>
    hasOccurrenceBetween(list, occurrence - MAX_SCATTER_DISTANCE, occurrence + MAX_SCATTER_DISTANCE),
  );
}

/** Like findPhrase, for titles that have the words close together in any order: "case for phones". */
export function findScatteredPhrase(index: CatalogIndex, words: string[]): Occurrences {
  const occurrenceLists = words.map((word) => index.getOccurrences(word));
  const rarest = findRarest(occurrenceLists);
  const otherLists = occurrenceLists.filter((list) => list !== rarest);
  const lastList = occurrenceLists.at(-1) ?? rarest;
  const lastWordOccurrences: number[] = [];
  for (let rarestIndex = 0; rarestIndex < rarest.length; rarestIndex++) {
    const occurrence = rarest[rarestIndex] ?? 0;
    if (isInTitle(occurrence) && isNearEveryList(otherLists, occurrence)) {
      lastWordOccurrences.push(findNextOccurrence(lastList, occurrence - MAX_SCATTER_DISTANCE));
    }
  }
  return new Uint32Array(lastWordOccurrences);
}

function hasWords(occurrenceLists: Occurrences[], productId: number): boolean {
  const min = encodeOccurrence(productId, 0, 0);
  const max = encodeOccurrence(productId + 1, 0, 0) - 1;
  return occurrenceLists.every((list) => hasOccurrenceBetween(list, min, max));
}

/** Yields the products of the first MAX_SAMPLED_PRODUCT_COUNT titles that have the rarest word of a phrase of group. */
function* iterateTitleMatches(group: Occurrences[][]): Generator<number> {
  let sampledCount = 0;
  for (const occurrenceLists of group) {
    for (const occurrence of findRarest(occurrenceLists)) {
      if (sampledCount === MAX_SAMPLED_PRODUCT_COUNT) {
        return;
      }
      if (isInTitle(occurrence)) {
        sampledCount++;
        yield getProductId(occurrence);
      }
    }
  }
}

/**
 * Lists some products that have the words of a phrase of every group, and one of them in the title.
 * The scan is bounded, so the result can be incomplete.
 */
export function sampleProductIds(index: CatalogIndex, phraseGroups: Phrase[][], limit: number): number[] {
  const countOccurrences = (group: Occurrences[][]): number =>
    group.reduce((sum, lists) => sum + findRarest(lists).length, 0);
  const groups = phraseGroups
    .map((phrases) => phrases.map(({ words }) => words.map((word) => index.getOccurrences(word))))
    .sort((first, second) => countOccurrences(first) - countOccurrences(second));
  const productIds = new Set<number>();

  for (const sampledGroup of groups.slice(0, SAMPLED_GROUP_COUNT)) {
    for (const productId of iterateTitleMatches(sampledGroup)) {
      if (productIds.size === limit) {
        return [...productIds];
      }
      if (groups.every((group) => group.some((lists) => hasWords(lists, productId)))) {
        productIds.add(productId);
      }
    }
  }
  return [...productIds];
}
