import type { Product } from '#api/catalog/products/products.schema.js';
import { type AssistantReply, createUnknownReply, type ProductQuestion } from '../product-assistant.js';
import { selectFact } from './fact-selection.js';
import { answerFromFields } from './field-answers.js';
import { extractProductFacts, type Fact } from './product-facts.js';
import { hasConcept, occursIn } from './question-analysis.js';
import { type ParsedQuestion, parseQuestion } from './question-parsing.js';
import { calculateTermWeights } from './term-weights.js';

/** Returns the fact's text verbatim, without "yes" or "no": its polarity is not analysed. */
function answerFromFacts(question: ParsedQuestion, facts: Fact[]): AssistantReply | undefined {
  const { terms, locale, productTerms, mentions } = question;
  const optionTerms = mentions.flatMap((mention) => (mention.values.length > 0 ? mention.terms : []));
  const fact = selectFact(facts, calculateTermWeights(terms, [...productTerms, ...optionTerms]), locale);
  if (fact === undefined) {
    return undefined;
  }
  const sentence = fact.text[locale] || fact.text.en || fact.text.ar;
  return { answer: /[.!?؟]$/.test(sentence) ? sentence : `${sentence}.`, sources: [fact.source] };
}

/** A title is a list of keywords, so it answers only a question whose every keyword it has. */
function answerFromTitle(question: ParsedQuestion, title: Fact): AssistantReply | undefined {
  const isCovered = question.terms.every(
    (term) => term.kind === 'stopword' || hasConcept(term, 'suitable') || occursIn(term, title),
  );
  return isCovered ? answerFromFacts(question, [title]) : undefined;
}

/** Analyses the product once, for any number of questions. */
export function createProductAnswerer(
  product: Product,
): (question: Omit<ProductQuestion, 'product'>) => AssistantReply {
  const facts = extractProductFacts(product);
  return (productQuestion) => {
    const question = parseQuestion(productQuestion, facts);
    return (
      answerFromFields(question) ??
      answerFromFacts(question, facts.details) ??
      answerFromTitle(question, facts.title) ??
      createUnknownReply(question.locale)
    );
  };
}
