import { type AssistantReply, createUnknownReply, type ProductQuestion } from '../product-assistant.js';
import { answerFromFacts, answerFromTitle } from './fact-answers.js';
import { answerFromFields, FALLBACK_FIELD_RULES, FIELD_RULES } from './field-answers.js';
import type { ProductFacts } from './product-facts.js';
import { parseQuestion } from './question-parsing.js';

export function answerProductQuestion(
  productQuestion: Omit<ProductQuestion, 'product'>,
  facts: ProductFacts,
): AssistantReply {
  const question = parseQuestion(productQuestion, facts);
  return (
    answerFromFields(question, FIELD_RULES) ??
    answerFromFacts(question, facts.details) ??
    answerFromFields(question, FALLBACK_FIELD_RULES) ??
    answerFromTitle(question, facts.title) ??
    createUnknownReply(question.locale)
  );
}
