import { findTransliterations } from '#text/arabizi.js';
import { rankReadings, type Reading } from '#text/reading.js';
import { hasArabicLetter, hasDigit, splitWords } from '#text/words.js';
import type { CatalogIndex } from './catalog-index.js';
import type { Phrase } from './query-phrases.js';
import { hasPhrase, joinQuantity, listJoinedPhrases, listSplitPhrases } from './respellings.js';
import { listProductIdsBySku, listProductIdsByStore } from './search-index.repository.js';
import { getSearchLexicon } from './search-lexicon.js';
import { findCorrection, isArabiziForStockedConcept, isUsualArabizi } from './spelling-correction.js';
import type { StoreName } from './store-names.js';

const MAX_WORD_COUNT = 16;
// Up to this cost an inflection is an article or a plural, and counts as an exact match.
const MAX_CERTAIN_COST = 0.3;
const MIN_GUESSED_WORD_LENGTH = 3;
// Ranks a reading as a shopping concept above a reading as any other catalogue word.
const CATALOG_GUESS_COST = 0.1;

interface WordReadings {
  /** The vocabulary's words that the word may stand for. */
  lexiconReadings: Reading[];
  /** The catalogue's word that it stands for. */
  catalogReading?: Reading;
}

export interface ParsedWord extends WordReadings {
  /** The word as typed, or its correction. */
  text: string;
  isCorrected: boolean;
  /** The catalogue's other spellings of the word, alone or with its neighbours. */
  respellings: Phrase[];
  /** The products that match the word by their SKU or their store's name, which the index does not hold. */
  productIds: number[];
}

function findCatalogWord(index: CatalogIndex, word: string): Reading | undefined {
  const readings: Reading[] = hasDigit(word)
    ? [{ word, cost: 0, method: 'inflection' }]
    : index.dictionary.findBaseWords(word);
  return readings.find((reading) => index.hasWord(reading.word));
}

function findCatalogTransliteration(index: CatalogIndex, word: string): Reading | undefined {
  return rankReadings(
    findTransliterations(word, index.dictionary).map((guess) => {
      const rarityCost = 0.3 / Math.log2(2 + index.getTitleCount(guess.word));
      return { ...guess, cost: guess.cost + CATALOG_GUESS_COST + rarityCost };
    }),
  )[0];
}

/** A word is transliterated only if it is not isLiteral, and neither the vocabulary nor the catalogue has it. */
function readWord(index: CatalogIndex, word: string, isLiteral: boolean): WordReadings {
  const { dictionary } = getSearchLexicon();
  const baseWords = dictionary.findBaseWords(word);
  const certainReadings = baseWords.filter((reading) => reading.cost <= MAX_CERTAIN_COST);
  const catalogWord = findCatalogWord(index, word);
  const isKnown = certainReadings.length > 0 || (catalogWord?.cost ?? Infinity) <= MAX_CERTAIN_COST;
  if (isKnown || isLiteral || word.length < MIN_GUESSED_WORD_LENGTH) {
    return { lexiconReadings: certainReadings, catalogReading: catalogWord };
  }

  const guesses = rankReadings([...baseWords, ...findTransliterations(word, dictionary)]);
  const catalogReading = catalogWord ?? findCatalogTransliteration(index, word);
  return catalogReading !== undefined && catalogReading.cost <= (guesses[0]?.cost ?? Infinity)
    ? { lexiconReadings: hasArabicLetter(word) ? baseWords : [], catalogReading }
    : { lexiconReadings: guesses };
}

function isKnownWord(index: CatalogIndex, word: string): boolean {
  return getSearchLexicon().dictionary.hasWord(word) || index.hasWord(word);
}

/** `tplink` means "TP-Link", but `asfar` means yellow even if a product says "as far". */
function isRespelling(index: CatalogIndex, word: string, { words }: Phrase): boolean {
  return words.length === 1 || words.some(hasDigit) || (hasPhrase(index, words) && !isUsualArabizi(word));
}

/** Returns the word that would complete a store's name of several words: `atelier` in "khayt atelir". */
function findStoreNameCorrection(
  { storeNames }: CatalogIndex,
  word: string,
  words: string[],
): string | undefined {
  return storeNames.dictionary
    .findCorrections(word)
    .find((correction) =>
      storeNames
        .listNamedStores([...words, correction.word])
        .some((store) => store.words.length > 1 && store.words.includes(correction.word)),
    )?.word;
}

function correctWords(index: CatalogIndex, words: string[]): string[] {
  const unknownWords = words.filter(
    (word, wordIndex) =>
      !isKnownWord(index, word) &&
      !index.storeNames.dictionary.hasWord(word) &&
      listJoinedPhrases(index, words, wordIndex).length === 0,
  );
  // One typo can sound like Arabic by chance, but two in a query rarely do.
  const arabiziWords = unknownWords.length > 1 ? unknownWords.filter(isUsualArabizi) : [];
  return words.map((word, wordIndex) => {
    if (!unknownWords.includes(word) || (arabiziWords.length > 1 && arabiziWords.includes(word))) {
      return word;
    }
    const contextWords = words.filter(
      (other, otherIndex) => Math.abs(otherIndex - wordIndex) === 1 && index.hasWord(other),
    );
    return findStoreNameCorrection(index, word, words) ?? findCorrection(index, word, contextWords) ?? word;
  });
}

/** A word stands for a store if the query has the store's whole name, or if the word has no other meaning. */
function listWordStores(index: CatalogIndex, word: string, namedStores: StoreName[]): StoreName[] {
  const stores = namedStores.filter(({ words }) => words.includes(word));
  if (stores.length > 0 || !index.storeNames.dictionary.hasWord(word)) {
    return stores;
  }
  const hasOtherMeaning = isKnownWord(index, word) || isArabiziForStockedConcept(index, word);
  return hasOtherMeaning ? [] : index.storeNames.listStoresWithWords([word]);
}

export function parseQueryWords(index: CatalogIndex, queryText: string): ParsedWord[] {
  const typedWords = joinQuantity(splitWords(queryText).slice(0, MAX_WORD_COUNT));
  const skuProductIds = typedWords.length > 0 ? listProductIdsBySku(index.database, queryText) : [];
  const words = skuProductIds.length > 0 ? typedWords : correctWords(index, typedWords);
  const namedStores = index.storeNames.listNamedStores(words);

  return words.map((text, wordIndex) => {
    const productIds = listWordStores(index, text, namedStores)
      .flatMap(({ id }) => listProductIdsByStore(index.database, id))
      .concat(skuProductIds);
    const respellings = [...listSplitPhrases(index, text), ...listJoinedPhrases(index, words, wordIndex)];
    const isLiteral =
      productIds.length > 0 || respellings.some((phrase) => isRespelling(index, text, phrase));
    const isCorrected = text !== typedWords[wordIndex];
    return { text, isCorrected, respellings, productIds, ...readWord(index, text, isLiteral) };
  });
}
