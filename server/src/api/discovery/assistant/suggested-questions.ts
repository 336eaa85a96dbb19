import type { Product } from '#api/catalog/products/products.schema.js';
import type { LocalizedText } from '#text/localized-text.js';
import { createProductAnswerer } from './built-in/product-answerer.js';

const SUGGESTION_COUNT = 4;

// The product's page already shows price and stock, so those come last.
const CANDIDATE_QUESTIONS: LocalizedText[] = [
  { en: 'What is it made of?', ar: 'ما الخامة؟' },
  { en: 'How do I clean it?', ar: 'كيف أنظفه؟' },
  { en: 'Is there a warranty?', ar: 'هل عليه كفالة؟' },
  { en: 'What are its dimensions?', ar: 'ما أبعاده؟' },
  { en: 'What are the ingredients?', ar: 'ما المكونات؟' },
  { en: 'Is it waterproof?', ar: 'هل هو مقاوم للماء؟' },
  { en: 'Where is it made?', ar: 'ما بلد الصنع؟' },
  { en: 'Which sizes does it come in?', ar: 'ما المقاسات المتوفرة؟' },
  { en: 'Which colours does it come in?', ar: 'ما الألوان المتوفرة؟' },
  { en: 'How much does it weigh?', ar: 'كم وزنه؟' },
  { en: 'Is it in stock?', ar: 'هل هو متوفر؟' },
  { en: 'Who sells it?', ar: 'من يبيعه؟' },
];

/** Lists questions that the product's fields answer in both languages. */
export function listSuggestedQuestions(product: Product): LocalizedText[] {
  const answerQuestion = createProductAnswerer(product);
  const isAnswered = (text: string): boolean =>
    answerQuestion({ text, history: [], interfaceLocale: 'en' }).sources.length > 0;
  const questions: LocalizedText[] = [];
  for (const question of CANDIDATE_QUESTIONS) {
    if (questions.length < SUGGESTION_COUNT && isAnswered(question.en) && isAnswered(question.ar)) {
      questions.push(question);
    }
  }
  return questions;
}
