import { findTransliterations, MAX_USUAL_SPELLING_COST } from '#text/arabizi.js';
import type { Dictionary, TypoRules } from '#text/dictionary.js';
import type { ConceptName } from '#text/lexicon.js';
import { formPlural } from '#text/morphology.js';
import { rankReadings, type Reading } from '#text/reading.js';
import { hasArabicLetter } from '#text/words.js';
import type { CatalogIndex } from './catalog-index.js';
import { isInTitle } from './occurrences.js';
import { findPhrase, sampleProductIds } from './phrase-matching.js';
import { estimateTitleCount, listNamePhrases, type Phrase } from './query-phrases.js';
import { listSplitPhrases } from './respellings.js';
import { getSearchLexicon } from './search-lexicon.js';

// A cost is a negative log-probability: this much more makes a reading e times less likely.
const COST_SCALE = 0.1;
// An extra or a wrong letter is one of 26, so it explains a given word less well than a missing or a swapped one.
const TYPO_RULES: TypoRules = {
  minWordLength: 3,
  costs: { omission: 0.5, transposition: 0.35, insertion: 0.8, substitution: 0.8, firstLetter: 0.02 },
};
// Between those, so that `tabel` is a table and not طبل, and `shanta` is شنطة and not Santa.
const TRANSLITERATION_COST = 0.42;
// Nearly any run of letters sounds like some Arabic word, so an unusual spelling is weak evidence.
const SOUND_COST_FACTOR = 2.5;
const MAX_SOUND_COST = 0.45;
// For a form that shares only its stem with a known word.
const DERIVATION_COST = 0.9;
const SPLIT_COST = 0.55;
// For a typo in a plural of which only the singular is known.
const PLURAL_COST = 0.25;
const OUT_OF_CONTEXT_COST = 0.25;
const MIN_TITLE_COUNT = 0.3;
// Shoppers ask for what the vocabulary names even if no title has it.
const VOCABULARY_TITLE_COUNT = 2;
const SYNONYM_SHARE = 0.05;

function addCost(readings: Reading[], extraCost: number): Reading[] {
  return readings.map((reading) => ({ ...reading, cost: reading.cost + extraCost }));
}

/** Lists the words of dictionary that word lacks a letter of, or has two letters of swapped. */
export function listCloseCorrections(dictionary: Dictionary, word: string): Reading[] {
  return dictionary.findCorrections(word, TYPO_RULES).filter(({ cost }) => cost < TYPO_RULES.costs.insertion);
}

function listCorrections(dictionary: Dictionary, word: string): Reading[] {
  // Nearly every short word is one letter away from another word.
  if (word.length <= TYPO_RULES.minWordLength) {
    return hasArabicLetter(word) ? [] : listCloseCorrections(dictionary, word);
  }
  const singularCorrections = /[^s]s$/.test(word) ? listCorrections(dictionary, word.slice(0, -1)) : [];
  return [...dictionary.findCorrections(word, TYPO_RULES), ...addCost(singularCorrections, PLURAL_COST)];
}

/** The English stemmer also accepts non-words, such as `sitness` for "sit", so only a regular plural is likely. */
function listInflections(dictionary: Dictionary, word: string): Reading[] {
  return dictionary.findBaseWords(word).map((reading) => {
    const isRegular =
      hasArabicLetter(word) || formPlural(word) === reading.word || formPlural(reading.word) === word;
    return isRegular ? reading : { ...reading, cost: DERIVATION_COST };
  });
}

function listTransliterations(dictionary: Dictionary, word: string): Reading[] {
  return findTransliterations(word, dictionary, MAX_SOUND_COST).map((reading) => ({
    ...reading,
    cost: TRANSLITERATION_COST + SOUND_COST_FACTOR * reading.cost,
  }));
}

function calculateRarityCost(titleCount: number): number {
  return -COST_SCALE * Math.log(MIN_TITLE_COUNT + titleCount);
}

/** A shopper who writes Arabic uses any of a concept's Arabic names; one who writes English, mostly the catalogue's. */
function getNameShare({ language, words }: ConceptName): number {
  return language === 'ar' && words.length === 1 ? 1 : SYNONYM_SHARE;
}

/** Counts the titles that have word, or another name of a concept that it names. A stop word finds none. */
function estimateWordFrequency(index: CatalogIndex, word: string): number {
  const names = getSearchLexicon().namesByLastWord.get(word);
  if (names.some(({ concept }) => concept.kind === 'stopword')) {
    return 0;
  }
  const synonymCounts = names.map((name) => estimateTitleCount(index, name.concept) * getNameShare(name));
  return Math.max(index.getTitleCount(word), ...synonymCounts);
}

function addRarityCost(index: CatalogIndex, reading: Reading): Reading {
  const extraCount = getSearchLexicon().dictionary.hasWord(reading.word) ? VOCABULARY_TITLE_COUNT : 0;
  const titleCount = estimateWordFrequency(index, reading.word) + extraCount;
  return { ...reading, cost: reading.cost + calculateRarityCost(titleCount) };
}

function occursWithContext(index: CatalogIndex, { word, method }: Reading, contextWords: string[]): boolean {
  const createGroup = (text: string): Phrase[] => [{ words: text.split(' '), weight: 1 }];
  const names = method === 'transliteration' ? getSearchLexicon().namesByLastWord.get(word) : [];
  const phrases = [...createGroup(word), ...names.flatMap(({ concept }) => listNamePhrases(index, concept))];
  return sampleProductIds(index, [phrases, ...contextWords.map(createGroup)], 1).length > 0;
}

/** Of the readings that cost about the least, prefers one that a product has together with contextWords. */
function selectReading(
  index: CatalogIndex,
  readings: Reading[],
  contextWords: string[],
): Reading | undefined {
  const rankedReadings = rankReadings(readings);
  const maxCost = (rankedReadings[0]?.cost ?? 0) + OUT_OF_CONTEXT_COST;
  const closeReadings = rankedReadings.filter(({ cost }) => cost <= maxCost);
  const isAmbiguous = closeReadings.length > 1 && contextWords.length > 0;
  return (
    closeReadings.find((reading) => isAmbiguous && occursWithContext(index, reading, contextWords)) ??
    closeReadings[0]
  );
}

/**
 * Returns the word that an unknown word is a typo of, or undefined if it is more likely an inflection, Arabizi or two
 * joined words. The likelihood of each reading rises with the number of products that it finds.
 */
export function findCorrection(
  index: CatalogIndex,
  word: string,
  contextWords: string[],
): string | undefined {
  const dictionaries = [index.dictionary, getSearchLexicon().dictionary];
  const corrections = dictionaries.flatMap((dictionary) => listCorrections(dictionary, word));
  if (corrections.length === 0) {
    return undefined;
  }
  const wordReadings = [
    ...corrections,
    ...dictionaries.flatMap((dictionary) => [
      ...listInflections(dictionary, word),
      ...listTransliterations(dictionary, word),
    ]),
  ].map((reading) => addRarityCost(index, reading));
  const splitReadings = listSplitPhrases(index, word).flatMap(({ words }): Reading[] => {
    const { length: matchCount } = findPhrase(index, words).filter(isInTitle);
    const cost = SPLIT_COST + calculateRarityCost(matchCount);
    return matchCount > 0 ? [{ word: words.join(' '), cost, method: 'inflection' }] : [];
  });
  const reading = selectReading(index, [...wordReadings, ...splitReadings], contextWords);
  return reading?.method === 'correction' ? reading.word : undefined;
}

function listUsualTransliterations(word: string): Reading[] {
  return findTransliterations(word, getSearchLexicon().dictionary, MAX_USUAL_SPELLING_COST);
}

/** True for a usual Latin spelling of an Arabic word of the vocabulary, such as `saboun`. */
export function isUsualArabizi(word: string): boolean {
  return listUsualTransliterations(word).length > 0;
}

export function isArabiziForStockedConcept(index: CatalogIndex, word: string): boolean {
  return listUsualTransliterations(word).some((reading) => estimateWordFrequency(index, reading.word) > 0);
}
