import type { Concept, ConceptKind } from '#text/concepts.js';
import type { Dictionary } from '#text/dictionary.js';
import type { NameMatch } from '#text/lexicon.js';
import type { Locale } from '#text/localized-text.js';
import { stemWord } from '#text/morphology.js';
import type { Reading } from '#text/reading.js';
import { getAssistantLexicon } from '../assistant-lexicon.js';
import { detectLocale } from '../question-language.js';
import { isNumber } from './measures.js';
import { type AnalyzedText, splitWordsAndUnits } from './text-analysis.js';
import { readWords } from './word-readings.js';

// The question is usually at the end of a long message, so the last words are kept.
const MAX_WORD_COUNT = 40;
const COST_MARGIN = 0.2;
const WIDE_COST_MARGIN = 0.6;
const KIND_COST_MARGIN = 0.05;
const MIN_REMOTE_COST = 0.55;
// The object inside a phrasal verb: "take it off" is `take off`.
const PHRASAL_OBJECT_PATTERN =
  /(?<!\b(?:is|are|does|do)) (?:it|them|me|this)(?= (?:off|out|up|down|apart|together|back)\b)/gi;
const ARABIZI_ARTICLE_PATTERN = /^[aei]?l$/;
// Tested on the previous word and the word itself, joined by a space.
const DEFINITE_PATTERN = /^(?:the|this|these|that|those|h?[aei]?l|ه?ال) | (?:[وب]?ال|هال|لل)../;
// An ambiguous word takes the first of its kinds in this list.
const KIND_PRECEDENCE = [
  'stopword',
  'field',
  'generic',
  'relation',
  'quantity',
  'property',
] as const satisfies ConceptKind[];

/** One word of a question, or the words of one name such as `made in`. */
export interface QuestionTerm {
  words: string[];
  kind: (typeof KIND_PRECEDENCE)[number] | 'subject' | 'number' | 'unknown';
  concepts: Concept[];
  /** The stems of the product's own words that the term matches. */
  stems: string[];
  /** True if the term has only high-cost readings, or is in a subordinate clause such as "because it is a gift". */
  isIncidental: boolean;
  /** True after "the" or "this", in any of the languages. */
  isDefinite: boolean;
}

export interface AnalyzedQuestion {
  terms: QuestionTerm[];
  /** undefined for Arabizi and French, and for a question without words. */
  locale: Locale | undefined;
}

export function hasConcept(term: QuestionTerm | undefined, ...conceptIds: string[]): boolean {
  return term?.concepts.some((concept) => conceptIds.includes(concept.id)) ?? false;
}

/** True for a part of a product, such as `heel` or `pearl`. */
export function isPartTerm(term: QuestionTerm): boolean {
  return term.concepts.some((concept) => concept.kind === 'subject');
}

export function occursIn(
  { stems, concepts }: Pick<QuestionTerm, 'stems' | 'concepts'>,
  text: AnalyzedText,
): boolean {
  return stems.some((stem) => text.stems.has(stem)) || concepts.some((concept) => text.concepts.has(concept));
}

function getKind(words: string[], names: NameMatch[], stems: string[]): QuestionTerm['kind'] {
  if (words.every(isNumber)) {
    return 'number';
  }
  const maxCost = (names[0]?.cost ?? 0) + KIND_COST_MARGIN;
  const kind = KIND_PRECEDENCE.find((candidate) =>
    names.some(({ concept, cost }) => concept.kind === candidate && cost <= maxCost),
  );
  return kind ?? (names.length + stems.length > 0 ? 'subject' : 'unknown');
}

function isInSubordinateClause(precedingTerms: QuestionTerm[]): boolean {
  const firstKeyIndex = precedingTerms.findIndex(({ kind }) => kind !== 'stopword' && kind !== 'generic');
  return firstKeyIndex !== -1 && precedingTerms.slice(firstKeyIndex).some((term) => hasConcept(term, 'if'));
}

/** Of a word's readings as a concept and as a word of the product, drops those that are much less likely. */
function selectReadings(
  names: NameMatch[],
  productReadings: Reading[],
): { names: NameMatch[]; stems: string[] } {
  const lowestCost = Math.min(...[...names, ...productReadings].map(({ cost }) => cost));
  return {
    names: names.filter(({ cost }) => cost <= lowestCost + WIDE_COST_MARGIN),
    stems: productReadings
      .filter(
        ({ cost, method }) => cost <= lowestCost + (method === 'inflection' ? WIDE_COST_MARGIN : COST_MARGIN),
      )
      .map(({ word }) => stemWord(word)),
  };
}

/** Arabizi writes the article as a word, which the names omit: `da2at l aleb` is a name of two words. */
function matchNamesAt(
  words: string[],
  readingsByIndex: Reading[][],
  index: number,
): { names: NameMatch[]; wordCount: number } {
  const hasArticle = ARABIZI_ARTICLE_PATTERN.test(words[index + 1] ?? '');
  const readings = hasArticle ? readingsByIndex.toSpliced(index + 1, 1) : readingsByIndex;
  const lexicon = getAssistantLexicon();
  const longestNames = lexicon.matchBestNames(readings, index, COST_MARGIN);
  // A size and its value are two terms, although مقاس كبير also names "plus size" and `2yes zghir` resembles "size down".
  const [firstNames = [], secondNames = []] = readings
    .slice(index, index + 2)
    .map((wordReadings) => lexicon.matchBestNames([wordReadings], 0, COST_MARGIN));
  const isSizeWithValue =
    firstNames.some(({ concept }) => concept.id === 'size') && secondNames[0]?.concept.kind === 'size';
  const names = isSizeWithValue ? firstNames : longestNames;
  const nameLength = names[0]?.words.length ?? 1;
  return { names, wordCount: hasArticle && nameLength > 1 ? nameLength + 1 : nameLength };
}

export function analyzeQuestion(text: string, productWords: Dictionary): AnalyzedQuestion {
  const lexicon = getAssistantLexicon();
  const questionWords = splitWordsAndUnits(text.replace(PHRASAL_OBJECT_PATTERN, '')).slice(-MAX_WORD_COUNT);
  const locale = detectLocale(text);
  const readingsByIndex = readWords(questionWords, [lexicon.dictionary, productWords], locale === 'en');

  const terms: QuestionTerm[] = [];
  let index = 0;
  while (index < questionWords.length) {
    const match = matchNamesAt(questionWords, readingsByIndex, index);
    const bestNames = match.names.filter(({ language }) => locale !== 'en' || language === 'en');
    const words = questionWords.slice(index, index + (bestNames.length > 0 ? match.wordCount : 1));
    const wordReadings = words.length === 1 ? (readingsByIndex[index] ?? []) : [];
    const { names, stems } = selectReadings(
      bestNames,
      wordReadings.filter(({ word }) => productWords.hasWord(word)),
    );
    const kind = getKind(words, names, stems);
    // Every sentence has stopwords, so a high-cost reading as one would match them all.
    const concepts = names
      .map((name) => name.concept)
      .filter((concept) => kind === 'stopword' || concept.kind !== 'stopword');
    terms.push({
      words,
      stems,
      kind,
      concepts: [...new Set(concepts)],
      isIncidental: (names[0]?.cost ?? 0) >= MIN_REMOTE_COST || isInSubordinateClause(terms),
      isDefinite: DEFINITE_PATTERN.test(`${questionWords[index - 1] ?? ''} ${words[0] ?? ''}`),
    });
    index += words.length;
  }
  return { terms, locale };
}
