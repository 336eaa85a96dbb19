import { isolateLeftToRight } from '#bidi.js';
import { type AssistantReply, createUnknownReply, type ProductQuestion } from '../product-assistant.js';
import { answerFromFacts, answerFromTitle } from './fact-answers.js';
import { answerFromFields, FALLBACK_FIELD_RULES, FIELD_RULES } from './field-answers.js';
import { answerMissingSize } from './missing-size-answer.js';
import type { ProductFacts } from './product-facts.js';
import { parseQuestion } from './question-parsing.js';

// Right-to-left layout would show "7 1/2" as "1/2 7".
const MIXED_FRACTION_PATTERN = /\d+[ -]\d+\/\d+/g;

export function answerProductQuestion(
  productQuestion: Omit<ProductQuestion, 'product'>,
  facts: ProductFacts,
): AssistantReply {
  const question = parseQuestion(productQuestion, facts);
  const reply =
    answerFromFields(question, FIELD_RULES) ??
    answerMissingSize(question, facts) ??
    answerFromFacts(question, facts.details) ??
    answerFromFields(question, FALLBACK_FIELD_RULES) ??
    answerFromTitle(question, facts.title) ??
    createUnknownReply(question.locale);
  return question.locale === 'ar'
    ? { ...reply, answer: reply.answer.replace(MIXED_FRACTION_PATTERN, isolateLeftToRight) }
    : reply;
}
