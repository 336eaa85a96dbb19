import { findTransliterations } from '#text/arabizi.js';
import { Lexicon, type NameMatch } from '#text/lexicon.js';
import { rankReadings, type Reading } from '#text/reading.js';
import { createLazyGetter } from '#text/vocabulary-files.js';
import { hasArabicLetter, hasDigit, splitWords } from '#text/words.js';
import type { CatalogIndex } from './catalog-index.js';

const MAX_WORD_COUNT = 16;
// Up to this cost an inflection is an article or a plural, and counts as an exact match.
const MAX_CERTAIN_COST = 0.3;
const MIN_GUESSED_WORD_LENGTH = 3;
const COST_MARGIN = 0.12;
// Ranks a reading as a shopping concept above a reading as any other catalogue word.
const CATALOG_GUESS_COST = 0.1;

export const getSearchLexicon = createLazyGetter(() => new Lexicon(['shopping', 'search']));

export interface QueryWord {
  text: string;
  /** The catalogue's word that text stands for. */
  catalogReading: Reading | undefined;
  /** The concepts that this word names alone. */
  names: NameMatch[];
}

/** One word, or the words of one name such as `power bank`. */
export interface QueryTerm {
  words: QueryWord[];
  names: NameMatch[];
  role: 'subject' | 'modifier' | 'stopword' | 'negation';
}

function findCatalogWord(index: CatalogIndex, word: string): Reading | undefined {
  const readings: Reading[] = hasDigit(word)
    ? [{ word, cost: 0, method: 'inflection' }]
    : index.dictionary.findBaseWords(word);
  return readings.find((reading) => index.getOccurrences(reading.word).length > 0);
}

function findClosestCatalogWord(index: CatalogIndex, word: string): Reading | undefined {
  const guesses = [
    ...findTransliterations(word, index.dictionary),
    ...index.dictionary.findCorrections(word),
  ];
  return rankReadings(
    guesses.map((guess) => {
      const rarityCost = 0.3 / Math.log2(2 + index.getTitleCount(guess.word));
      return { ...guess, cost: guess.cost + CATALOG_GUESS_COST + rarityCost };
    }),
  )[0];
}

/** A word is transliterated or corrected only if neither the vocabulary nor the catalogue has it. */
function readWord(
  index: CatalogIndex,
  word: string,
): { lexiconReadings: Reading[]; catalogReading?: Reading } {
  const { dictionary } = getSearchLexicon();
  const baseWords = dictionary.findBaseWords(word);
  const certainReadings = baseWords.filter((reading) => reading.cost <= MAX_CERTAIN_COST);
  const catalogWord = findCatalogWord(index, word);
  const isKnown = certainReadings.length > 0 || (catalogWord?.cost ?? Infinity) <= MAX_CERTAIN_COST;
  if (isKnown || word.length < MIN_GUESSED_WORD_LENGTH) {
    return { lexiconReadings: certainReadings, catalogReading: catalogWord };
  }

  const guesses = rankReadings([
    ...baseWords,
    ...findTransliterations(word, dictionary),
    ...dictionary.findCorrections(word),
  ]);
  const catalogReading = catalogWord ?? findClosestCatalogWord(index, word);
  return catalogReading !== undefined && catalogReading.cost <= (guesses[0]?.cost ?? Infinity)
    ? { lexiconReadings: hasArabicLetter(word) ? baseWords : [], catalogReading }
    : { lexiconReadings: guesses };
}

function getRole(names: NameMatch[]): QueryTerm['role'] {
  const kind = names[0]?.concept.kind;
  if (kind === 'stopword' || kind === 'negation') {
    return kind;
  }
  return kind === undefined || names.every(({ concept }) => concept.kind === 'product')
    ? 'subject'
    : 'modifier';
}

export function parseQueryTerms(index: CatalogIndex, queryText: string): QueryTerm[] {
  const lexicon = getSearchLexicon();
  const words = splitWords(queryText)
    .slice(0, MAX_WORD_COUNT)
    .map((text) => {
      const { lexiconReadings, catalogReading } = readWord(index, text);
      return {
        text,
        lexiconReadings,
        catalogReading,
        names: lexicon.matchBestNames([lexiconReadings], 0, COST_MARGIN),
      };
    });
  const readingsByIndex = words.map((word) => word.lexiconReadings);

  const terms: QueryTerm[] = [];
  let startIndex = 0;
  while (startIndex < words.length) {
    const names = lexicon.matchBestNames(readingsByIndex, startIndex, COST_MARGIN);
    const endIndex = startIndex + (names[0]?.words.length ?? 1);
    terms.push({ words: words.slice(startIndex, endIndex), names, role: getRole(names) });
    startIndex = endIndex;
  }
  return terms;
}

/** A French name that the catalogue also has, such as `pull` or `portable`, is taken for an English word. */
export function isEnglishTerm({ words, names }: QueryTerm): boolean {
  return (
    names.some((name) => name.language === 'en') ||
    words.every(
      ({ text, catalogReading }) =>
        !hasArabicLetter(catalogReading?.word ?? text) &&
        (catalogReading !== undefined || names.length === 0),
    )
  );
}
