import type { Product } from '#api/catalog/products/products.schema.js';
import type { LocalizedText } from '#text/localized-text.js';
import { getConcept } from './assistant-lexicon.js';
import { statesValue } from './built-in/answer-types.js';
import { listOptionValues } from './built-in/option-mentions.js';
import { answerProductQuestion } from './built-in/product-answerer.js';
import { extractProductFacts, type ProductFacts } from './built-in/product-facts.js';
import { mentionsConcept } from './built-in/text-analysis.js';

const SUGGESTION_COUNT = 4;

interface Candidate extends LocalizedText {
  /** True if the product states the answer outright. A sentence that only shares words with the question does not. */
  isStated: (facts: ProductFacts) => boolean;
}

function requireFact(conceptId: string): Candidate['isStated'] {
  return ({ details }) =>
    details.some(
      (fact) => mentionsConcept(fact.label, conceptId) || statesValue(fact, getConcept(conceptId)),
    );
}

function requireChoice(optionName: string): Candidate['isStated'] {
  return ({ product }) => listOptionValues(product.variants, optionName).length > 1;
}

// The product's page already shows price and stock, so those come last.
const CANDIDATES: Candidate[] = [
  { en: 'What is it made of?', ar: 'ما الخامة؟', isStated: requireFact('material') },
  { en: 'How do I clean it?', ar: 'كيف أنظفه؟', isStated: requireFact('care') },
  { en: 'Is there a warranty?', ar: 'هل عليه كفالة؟', isStated: requireFact('warranty') },
  { en: 'What are its dimensions?', ar: 'ما أبعاده؟', isStated: requireFact('dimensions') },
  { en: 'What are the ingredients?', ar: 'ما المكونات؟', isStated: requireFact('ingredients') },
  { en: 'Is it waterproof?', ar: 'هل هو مقاوم للماء؟', isStated: requireFact('waterproof') },
  { en: 'Where is it made?', ar: 'ما بلد الصنع؟', isStated: requireFact('origin') },
  { en: 'How much does it weigh?', ar: 'كم وزنه؟', isStated: requireFact('weight') },
  { en: 'Which sizes does it come in?', ar: 'ما المقاسات المتوفرة؟', isStated: requireChoice('size') },
  { en: 'Which colours does it come in?', ar: 'ما الألوان المتوفرة؟', isStated: requireChoice('colour') },
  { en: 'Is it in stock?', ar: 'هل هو متوفر؟', isStated: () => true },
  { en: 'Who sells it?', ar: 'من يبيعه؟', isStated: () => true },
];

/** Lists questions whose answer the product states, and that are answered in both languages. */
export function listSuggestedQuestions(product: Product): LocalizedText[] {
  const facts = extractProductFacts(product);
  const isAnswered = (text: string): boolean =>
    answerProductQuestion({ text, history: [], interfaceLocale: 'en' }, facts).sources.length > 0;
  const questions: LocalizedText[] = [];
  for (const { en, ar, isStated } of CANDIDATES) {
    if (questions.length < SUGGESTION_COUNT && isStated(facts) && isAnswered(en) && isAnswered(ar)) {
      questions.push({ en, ar });
    }
  }
  return questions;
}
