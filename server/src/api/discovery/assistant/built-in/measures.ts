import type { Concept } from '#text/concepts.js';
import { Multimap } from '#text/multimap.js';
import { createLazyGetter, readVocabularyFile } from '#text/vocabulary-files.js';
import { splitWords } from '#text/words.js';

const LABEL_WORD_COUNT_BEFORE = 5;
const LABEL_WORD_COUNT_AFTER = 2;

/** A number with its unit. */
export interface Measure {
  amount: string;
  /** The sections of tables/units.txt that list the unit: `oz` is both a `mass` and a `volume`. */
  unitKinds: string[];
  /** The position of amount among the text's words. */
  index: number;
  /** The concepts of the nearby words, which say what is measured: `width` in "2 cm wide". */
  labels: Concept[];
}

const getUnitKindsByWord = createLazyGetter(() => {
  const unitKindsByWord = new Multimap<string, string>();
  for (const { section, columns } of readVocabularyFile('assistant/tables/units.txt')) {
    columns
      .flat()
      .flatMap(splitWords)
      .forEach((word) => unitKindsByWord.add(word, section));
  }
  return unitKindsByWord;
});

export function listUnitKinds(word: string | undefined): string[] {
  return [...getUnitKindsByWord().get(word ?? '')];
}

export function isNumber(word: string): boolean {
  return /^[\d./]+$/.test(word);
}

export function findMeasures(words: string[], conceptsByIndex: Concept[][]): Measure[] {
  return words.flatMap((amount, index) => {
    const unitKinds = isNumber(amount) ? listUnitKinds(words[index + 1]) : [];
    if (unitKinds.length === 0) {
      return [];
    }
    const labels = [
      ...conceptsByIndex.slice(Math.max(0, index - LABEL_WORD_COUNT_BEFORE), index),
      ...conceptsByIndex.slice(index + 2, index + 2 + LABEL_WORD_COUNT_AFTER),
    ].flat();
    return { amount, unitKinds, index, labels };
  });
}
