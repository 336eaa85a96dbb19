import { createLazyGetter, readVocabularyFile } from '#text/vocabulary-files.js';
import { hasArabicLetter, hasDigit, splitWords } from '#text/words.js';
import type { CatalogIndex } from './catalog-index.js';
import { findPhrase } from './phrase-matching.js';
import { inflectPhrase, type Phrase, scalePhrases } from './query-phrases.js';

const RESPELLING_WEIGHT = 0.9;
const MIN_COMPOUND_PART_LENGTH = 3;
const MAX_PART_COUNT = 4;
const MAX_SPLIT_WORD_LENGTH = 24;
const QUANTITY_PATTERN = /^([\d./]+)(\D+)$/;
// These name a mobile network, not a weight.
const NETWORK_PATTERN = /^[2-5]g$/;

const getUnitSpellings = createLazyGetter(() => {
  const units = readVocabularyFile('units.txt').map(({ columns }) =>
    splitWords(columns.join(' ')).flatMap((name) =>
      name.length === 1 || hasArabicLetter(name) ? [name] : [name, `${name}s`],
    ),
  );
  return new Map(units.flatMap((spellings) => spellings.map((spelling) => [spelling, spellings])));
});

/** Joins words that are only an amount and its unit, so that `50 ml` matches neither "50 cm" nor "30 ml". */
export function joinQuantity(words: string[]): string[] {
  const text = words.join('');
  const [, , unit = ''] = QUANTITY_PATTERN.exec(text) ?? [];
  const isQuantity = unit === words[1] && getUnitSpellings().has(unit) && !NETWORK_PATTERN.test(text);
  return isQuantity ? [text] : words;
}

export function hasPhrase(index: CatalogIndex, words: string[]): boolean {
  return words.every((word) => index.hasWord(word)) && findPhrase(index, words).length > 0;
}

/** Lists the runs of catalogue words that start with firstWords and go on to spell text. */
function listSegmentations(index: CatalogIndex, text: string, firstWords: string[] = []): string[][] {
  if (text === '') {
    return [firstWords];
  }
  if (firstWords.length === MAX_PART_COUNT || text.length > MAX_SPLIT_WORD_LENGTH) {
    return [];
  }
  return Array.from({ length: text.length }, (_, lastIndex) => lastIndex + 1).flatMap((length) => {
    const words = [...firstWords, text.slice(0, length)];
    return hasPhrase(index, words) ? listSegmentations(index, text.slice(length), words) : [];
  });
}

/** Lists the catalogue's spellings of a quantity or a model number: "400 ml" for `400مل`, "F-91W" for `f91w`. */
function listCodeSpellings(index: CatalogIndex, code: string): string[][] {
  const [, amount = '', unit = ''] = QUANTITY_PATTERN.exec(code) ?? [];
  const unitSpellings = getUnitSpellings().get(unit);
  // `15` is not "1 5".
  if (NETWORK_PATTERN.test(code) || !/\p{L}/u.test(code)) {
    return [];
  }
  return unitSpellings === undefined
    ? listSegmentations(index, code)
    : unitSpellings
        .flatMap((spelling) => [[amount + spelling], [amount, spelling]])
        .filter((words) => hasPhrase(index, words));
}

function createPhrases(spellings: string[][]): Phrase[] {
  return spellings.map((words) => ({ words, weight: RESPELLING_WEIGHT }));
}

/** `firestick` also matches "fire stick", `tplink` "TP-Link", and `iphone15` "iPhone 15". */
export function listSplitPhrases(index: CatalogIndex, word: string): Phrase[] {
  if (hasDigit(word)) {
    return createPhrases(listCodeSpellings(index, word));
  }
  // A word of the catalogue is not split into short parts: `shirts` is not "shirt S".
  const minLength = index.dictionary.findInflections(word).length > 0 ? MIN_COMPOUND_PART_LENGTH : 1;
  const phrases: Phrase[] = [];
  for (let length = minLength; length <= word.length - minLength; length++) {
    if (index.dictionary.hasWord(word.slice(0, length))) {
      phrases.push(...inflectPhrase(index, [word.slice(0, length), word.slice(length)]));
    }
  }
  return scalePhrases(phrases, RESPELLING_WEIGHT);
}

function listRunPhrases(index: CatalogIndex, run: string[]): Phrase[] {
  const text = run.join('');
  if (hasDigit(text)) {
    const spellings = run.length === 2 ? listCodeSpellings(index, text) : [[text]];
    return createPhrases(spellings.filter((words) => hasPhrase(index, words)));
  }
  return run.length === 2 ? scalePhrases(inflectPhrase(index, [text]), RESPELLING_WEIGHT) : [];
}

/** Lists what the word at wordIndex spells with its neighbours: "AirPods" for `air pods`, "1.5L" for `1.5 liter`. */
export function listJoinedPhrases(index: CatalogIndex, words: string[], wordIndex: number): Phrase[] {
  const runs: string[][] = [];
  for (const length of [2, 3]) {
    const lastStart = Math.min(wordIndex, words.length - length);
    for (let start = Math.max(0, wordIndex - length + 1); start <= lastStart; start++) {
      runs.push(words.slice(start, start + length));
    }
  }
  return runs.flatMap((run) => listRunPhrases(index, run));
}
