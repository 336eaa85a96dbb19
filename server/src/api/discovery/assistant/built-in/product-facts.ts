import { LRUCache } from 'lru-cache';
import type { Product } from '#api/catalog/products/products.schema.js';
import type { Concept } from '#text/concepts.js';
import { Dictionary } from '#text/dictionary.js';
import type { LocalizedText } from '#text/localized-text.js';
import { stemWord } from '#text/morphology.js';
import { splitQuantity, splitWords } from '#text/words.js';
import { getAssistantLexicon } from '../assistant-lexicon.js';

const MAX_SENTENCE_COUNT = 80;
// Enough for every option value of a product with 2,048 variants. A smaller cache would miss on each of them.
const CACHED_ANALYSIS_COUNT = 10_000;
const CACHED_TEXT_LENGTH = 1_000_000;
const MAX_SENTENCE_LENGTH = 600;
const MAX_INFLECTION_COST = 0.45;
const COST_MARGIN = 0.1;
const SENTENCE_BOUNDARY_PATTERN = /\n+|(?<=[.!?؟])(?<!\b(?:approx|e\.g|i\.e|no|vs|fl)\.)\s+(?![a-z])/;
const SELF_EVIDENT_NAME_PATTERN =
  /^(?:care|care instructions|material|how to use|العناية|الخامة|طريقة الاستخدام)$/i;
const FINAL_PREPOSITION_PATTERN = / (?:in|of|for|with|في|من|مع)$/;

export interface AnalyzedText {
  words: string[];
  stems: Set<string>;
  concepts: Set<Concept>;
}

/** A statement that can be quoted as an answer: the title, an attribute or a sentence of the description. */
export interface Fact extends AnalyzedText {
  source: string;
  text: LocalizedText;
  attributeName?: AnalyzedText;
}

export interface ProductFacts {
  product: Product;
  title: Fact;
  details: Fact[];
  /** The words of the facts and of the options. */
  dictionary: Dictionary;
}

/** Also splits a quantity, so that `12V` matches "12 volts". */
export function splitWordsAndUnits(text: string): string[] {
  const { dictionary } = getAssistantLexicon();
  return splitWords(text.replace(/[%٪]/g, ' percent ').replaceAll('°', ' degrees ')).flatMap((word) =>
    dictionary.hasWord(word) ? word : splitQuantity(word),
  );
}

function computeAnalysis(text: string): AnalyzedText {
  const lexicon = getAssistantLexicon();
  const words = splitWordsAndUnits(/\d\W* ?[x×] ?\d/.test(text) ? `${text} dimensions` : text);
  const readingsByIndex = words.map((word) =>
    lexicon.dictionary.findBaseWords(word).filter((reading) => reading.cost <= MAX_INFLECTION_COST),
  );
  const names = readingsByIndex.flatMap((readings, index) => [
    ...lexicon.matchBestNames(readingsByIndex, index, COST_MARGIN),
    ...lexicon.matchBestNames([readings], 0, COST_MARGIN),
  ]);
  return { words, stems: new Set(words.map(stemWord)), concepts: new Set(names.map((name) => name.concept)) };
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

function createFact(source: string, text: LocalizedText): Fact {
  return { source, text, ...analyzeText(`${text.en}\n${text.ar}`) };
}

function splitSentences(text: string): string[] {
  return text
    .split(SENTENCE_BOUNDARY_PATTERN, MAX_SENTENCE_COUNT)
    .map((sentence) =>
      sentence
        .replace(/^\s*[-*•]\s/, '')
        .trim()
        .slice(0, MAX_SENTENCE_LENGTH),
    )
    .filter(Boolean);
}

/** Descriptions with equal sentence counts are aligned as translations, so a term can match in either language. */
function alignSentences(description: LocalizedText): LocalizedText[] {
  const englishSentences = splitSentences(description.en);
  const arabicSentences = splitSentences(description.ar);
  return englishSentences.length === arabicSentences.length
    ? englishSentences.map((en, index) => ({ en, ar: arabicSentences[index] ?? '' }))
    : [...englishSentences.map((en) => ({ en, ar: '' })), ...arabicSentences.map((ar) => ({ en: '', ar }))];
}

/** Omits the attribute's name where the value is self-descriptive: "Machine wash cold", but "Warranty: 2 years". */
function formatAttribute(name: string, value: string): string {
  if (SELF_EVIDENT_NAME_PATTERN.test(name)) {
    return value.charAt(0).toUpperCase() + value.slice(1);
  }
  return FINAL_PREPOSITION_PATTERN.test(name) ? `${name} ${value}` : `${name}: ${value}`;
}

function createAttributeFact({ name, value }: Product['attributes'][number], index: number): Fact {
  return {
    source: `attributes.${index}`,
    text: {
      en: formatAttribute(name.en || name.ar, value.en || value.ar),
      ar: formatAttribute(name.ar || name.en, value.ar || value.en),
    },
    attributeName: analyzeText(`${name.en}\n${name.ar}`),
    ...analyzeText(`${name.en}: ${value.en}\n${name.ar}: ${value.ar}`),
  };
}

function listDetailFacts({ attributes, description }: Product): Fact[] {
  return [
    ...attributes.map(createAttributeFact),
    ...alignSentences(description).map((sentence) => createFact('description', sentence)),
  ];
}

export function extractProductFacts(product: Product): ProductFacts {
  const title = createFact('title', product.title);
  const details = listDetailFacts(product);
  const optionTexts = new Set(product.variants.flatMap((variant) => Object.entries(variant.options).flat()));
  const dictionary = new Dictionary();
  for (const word of [title, ...details]
    .flatMap((fact) => fact.words)
    .concat([...optionTexts].flatMap(splitWordsAndUnits))) {
    dictionary.addWord(word);
  }
  return { product, title, details, dictionary };
}
