import type { Product } from '#api/catalog/products/products.schema.js';
import type { Concept } from '#text/concepts.js';
import { Dictionary } from '#text/dictionary.js';
import type { LocalizedText } from '#text/localized-text.js';
import { getConcept } from '../assistant-lexicon.js';
import { translateToArabic } from './arabic-wording.js';
import { listSentences } from './description-sentences.js';
import { type AnalyzedText, analyzeText, mentionsConcept, splitWordsAndUnits } from './text-analysis.js';

const SELF_EVIDENT_NAME_PATTERN =
  /^(?:care|care instructions|material|how to use|العناية|الخامة|طريقة الاستخدام)$/i;
const FINAL_PREPOSITION_PATTERN = / (?:in|of|for|with|في|من|مع)$/;
const SENTENCE_LABEL_PATTERN = /^(?:[\p{L}-]+ ){0,2}[\p{L}-]+(?=: )/u;
const PHOTO_MODEL_PATTERN =
  /^(?:[A-Z][a-z]+|(?:The|Our) model) (?:is wearing|wears (?:an?|size)\b|is \d['’])/;

/** A statement that can be quoted as an answer: the title, an attribute or a sentence of the description. */
export interface Fact extends AnalyzedText {
  source: string;
  text: LocalizedText;
  /** An attribute's name, or the "Weight" of the sentence "Weight: 52 g". */
  label?: AnalyzedText;
}

export interface ProductFacts {
  product: Product;
  title: Fact;
  details: Fact[];
  /** What the product is, such as `dress`. */
  productConcepts: Concept[];
  /** The words of the facts and of the options. */
  dictionary: Dictionary;
}

function createFact(source: string, text: LocalizedText): Fact {
  return { source, text, ...analyzeText(`${text.en}\n${text.ar}`) };
}

function createSentenceFact(sentence: LocalizedText, brand: string | undefined): Fact {
  const fact = createFact('description', sentence);
  // A shirt by "Organic Basics" need not be organic.
  if (brand) {
    fact.concepts = analyzeText(`${sentence.en}\n${sentence.ar}`.replaceAll(brand, ' ')).concepts;
  }
  const label = SENTENCE_LABEL_PATTERN.exec(sentence.en || sentence.ar)?.[0];
  if (label !== undefined) {
    fact.label = analyzeText(label);
  }
  if (PHOTO_MODEL_PATTERN.test(sentence.en)) {
    fact.concepts = new Set([...fact.concepts, getConcept('model in the photo')]);
  }
  return fact;
}

/** Omits the attribute's name where the value is self-descriptive: "Machine wash cold", but "Warranty: 2 years". */
function formatAttribute(name: string, value: string): string {
  if (SELF_EVIDENT_NAME_PATTERN.test(name)) {
    return value.charAt(0).toUpperCase() + value.slice(1);
  }
  return FINAL_PREPOSITION_PATTERN.test(name) ? `${name} ${value}` : `${name}: ${value}`;
}

function createAttributeFact({ name, value }: Product['attributes'][number], index: number): Fact {
  const label = analyzeText(`${name.en}\n${name.ar}`);
  const translatedValue = mentionsConcept(label, 'brand') ? undefined : translateToArabic(value.en);
  return {
    source: `attributes.${index}`,
    text: {
      en: formatAttribute(name.en || name.ar, value.en || value.ar),
      ar: formatAttribute(
        name.ar || (translateToArabic(name.en) ?? name.en),
        value.ar || (translatedValue ?? value.en),
      ),
    },
    label,
    ...analyzeText(`${name.en}: ${value.en}\n${name.ar}: ${value.ar}`),
  };
}

/** The generated label tells what a product is even if its title is only a name, such as "Kennedy". */
function listProductConcepts({ title, labelAr }: Product): Concept[] {
  const { concepts } = analyzeText([title.en, title.ar, labelAr].join('\n'));
  return [...concepts].filter(({ kind }) => kind === 'product');
}

export function extractProductFacts(product: Product): ProductFacts {
  const title = createFact('title', product.title);
  const attributeFacts = product.attributes.map(createAttributeFact);
  const brandIndex = attributeFacts.findIndex(({ label }) => mentionsConcept(label, 'brand'));
  const brand = product.attributes[brandIndex]?.value.en;
  const details = [
    ...attributeFacts,
    ...listSentences(product.description).map((sentence) => createSentenceFact(sentence, brand)),
  ];
  const optionTexts = new Set(product.variants.flatMap((variant) => Object.entries(variant.options).flat()));
  const dictionary = new Dictionary();
  for (const word of [title, ...details]
    .flatMap((fact) => fact.words)
    .concat([...optionTexts].flatMap(splitWordsAndUnits))) {
    dictionary.addWord(word);
  }
  return { product, title, details, productConcepts: listProductConcepts(product), dictionary };
}
