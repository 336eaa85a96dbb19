import { isolateLeftToRight } from '#bidi.js';
import type { Locale } from '#text/localized-text.js';
import { hasArabicLetter } from '#text/words.js';
import type { AssistantReply } from '../product-assistant.js';
import { hasValue } from './answer-types.js';
import { ENGLISH_QUOTE_INTRODUCTION } from './answer.messages.js';
import { translateToArabic } from './arabic-wording.js';
import { canAnswer } from './fact-checks.js';
import { selectFact } from './fact-selection.js';
import type { Fact } from './product-facts.js';
import { hasConcept, occursIn, type QuestionTerm } from './question-analysis.js';
import type { ParsedQuestion } from './question-parsing.js';
import { calculateTermWeights } from './term-weights.js';

export function formatFact({ text }: Fact, locale: Locale): string {
  const quote = text[locale] || text.en || text.ar;
  const sentence = /[.!?؟]["”]?$/.test(quote) ? quote : `${quote}.`;
  if (locale === 'en' || hasArabicLetter(sentence)) {
    return sentence;
  }
  return translateToArabic(sentence) ?? `${ENGLISH_QUOTE_INTRODUCTION}\n${isolateLeftToRight(sentence)}`;
}

/** Lists the terms that name the product or its options. A bottle holder that "comes with a bottle" names another product. */
function listContextTerms({ terms, productTerms, mentions }: ParsedQuestion): QuestionTerm[] {
  const optionTerms = mentions.flatMap((mention) => (mention.values.length > 0 ? mention.terms : []));
  const isAccessory = (term: QuestionTerm): boolean =>
    !term.isDefinite && terms.slice(0, terms.indexOf(term)).some((other) => hasConcept(other, 'included'));
  return [...productTerms, ...optionTerms].filter((term) => !isAccessory(term));
}

/** Quotes the best fact, without "yes" or "no": its polarity is not analysed. */
export function answerFromFacts(question: ParsedQuestion, facts: Fact[]): AssistantReply | undefined {
  const { terms, locale } = question;
  const weightedTerms = calculateTermWeights(terms, listContextTerms(question));
  const candidates = facts.filter((fact) => canAnswer(fact, question, weightedTerms));
  const fact = selectFact(candidates, weightedTerms, locale);
  return fact && { answer: formatFact(fact, locale), sources: [fact.source] };
}

/** A title is a list of keywords, so it answers only a question whose every keyword it has. */
export function answerFromTitle(question: ParsedQuestion, title: Fact): AssistantReply | undefined {
  const isCovered = question.terms.every(
    (term) =>
      term.kind === 'stopword' ||
      hasConcept(term, 'suitable', 'type', 'how much', 'amount') ||
      occursIn(term, title) ||
      term.concepts.some((concept) => hasValue(title, concept)),
  );
  return isCovered ? answerFromFacts(question, [title]) : undefined;
}
