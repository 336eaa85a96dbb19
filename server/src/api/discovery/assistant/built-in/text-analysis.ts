import { LRUCache } from 'lru-cache';
import type { Concept } from '#text/concepts.js';
import { stemWord } from '#text/morphology.js';
import { splitQuantity, splitWords } from '#text/words.js';
import { getAssistantLexicon } from '../assistant-lexicon.js';
import { findMeasures, type Measure } from './measures.js';

// Enough for every option value of a product with 2,048 variants. A smaller cache would miss on each of them.
const CACHED_ANALYSIS_COUNT = 10_000;
const CACHED_TEXT_LENGTH = 1_000_000;
const MAX_INFLECTION_COST = 0.45;
const COST_MARGIN = 0.1;
const ENGLISH_WORD_PATTERN = /\b(?:the|this|these|and|with|is|are|of|for|to|in|from|an|it)\b/i;

// Applied in order, so that a number is followed by its unit as one word.
const NOTATION_REPLACEMENTS: [RegExp, string][] = [
  [/[%٪]/g, ' percent '],
  [/\bx(?=\d{1,2}\b)/g, 'x '],
  [/(?<=\d)L\b/g, ' liter '],
  [/°/g, ' degrees '],
  [/(?<=\d)(?:["”″]|''|in\b)/g, ' inch '],
  [/(?<=\b\d)['’](?=\d)/g, ' ft '],
  [/(?<=\d)[ -]?(?:fl\.?|fluid|plus)(?= )/gi, ''],
  [/(?<=\d) (?:& )?1\/2\b|(?<=\d) ?½/g, '.5'],
];

export interface AnalyzedText {
  words: string[];
  stems: Set<string>;
  concepts: Set<Concept>;
  measures: Measure[];
}

/** Also splits a quantity, so that `12V` matches "12 volts". */
export function splitWordsAndUnits(text: string): string[] {
  const { dictionary } = getAssistantLexicon();
  const spelledOutText = NOTATION_REPLACEMENTS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text,
  );
  return splitWords(spelledOutText).flatMap((word) =>
    dictionary.hasWord(word) ? word : splitQuantity(word),
  );
}

function computeAnalysis(text: string): AnalyzedText {
  const lexicon = getAssistantLexicon();
  const words = splitWordsAndUnits(text);
  const readingsByIndex = words.map((word) =>
    lexicon.dictionary.findBaseWords(word).filter((reading) => reading.cost <= MAX_INFLECTION_COST),
  );
  // In English text, `double` is not the French doublé, "lined".
  const mayBeFrench = !ENGLISH_WORD_PATTERN.test(text);
  const conceptsByIndex = readingsByIndex.map((readings, index) =>
    [
      ...lexicon.matchBestNames(readingsByIndex, index, COST_MARGIN),
      ...lexicon.matchBestNames([readings], 0, COST_MARGIN),
    ].flatMap((name) => (mayBeFrench || name.language !== 'fr' ? name.concept : [])),
  );
  return {
    words,
    stems: new Set(words.map(stemWord)),
    concepts: new Set(conceptsByIndex.flat()),
    measures: findMeasures(words, conceptsByIndex),
  };
}

const analysesByText = new LRUCache<string, AnalyzedText>({
  max: CACHED_ANALYSIS_COUNT,
  maxSize: CACHED_TEXT_LENGTH,
  sizeCalculation: (_analysis, text) => text.length + 1,
  memoMethod: computeAnalysis,
});

export function analyzeText(text: string): AnalyzedText {
  return analysesByText.memo(text);
}

export function mentionsConcept(text: AnalyzedText | undefined, ...conceptIds: string[]): boolean {
  return [...(text?.concepts ?? [])].some(({ id }) => conceptIds.includes(id));
}
