import type { Product } from '#api/catalog/products/products.schema.js';
import type { Locale } from '#text/localized-text.js';
import type { ProductQuestion } from '../product-assistant.js';
import { findOptionMentions, type OptionMention, removeArabiziArticles } from './option-mentions.js';
import type { ProductFacts } from './product-facts.js';
import { analyzeQuestion, hasConcept, type QuestionTerm } from './question-analysis.js';
import { isProductReference } from './term-matching.js';

// Arabic and Arabizi attach "and" to the next word: وبالأزرق, wel azra2.
const ATTACHED_CONJUNCTION_PATTERN = /^(?:و|wb?[ei]?l$)/;

export interface ParsedQuestion {
  product: Product;
  locale: Locale;
  terms: QuestionTerm[];
  mentions: OptionMention[];
  /** The terms that only name the product. */
  productTerms: QuestionTerm[];
}

/** A follow-up names only option values, alone or after "and": "and in blue?". */
function isFollowUp({ terms, mentions }: ParsedQuestion): boolean {
  const otherTerms = terms.filter((term) => !mentions.some((mention) => mention.terms.includes(term)));
  const startsWithConjunction =
    hasConcept(terms[0], 'and') || ATTACHED_CONJUNCTION_PATTERN.test(terms[0]?.words[0] ?? '');
  return (
    mentions.length > 0 &&
    (startsWithConjunction || otherTerms.length === 0) &&
    otherTerms.every(
      (term) => term.kind === 'stopword' || term.kind === 'generic' || hasConcept(term, 'size', 'colour'),
    )
  );
}

/** Repeats the previous question with the follow-up's option values in place of its own. */
function applyFollowUp(previous: ParsedQuestion, followUp: ParsedQuestion): ParsedQuestion {
  const isReplaced = ({ name }: OptionMention): boolean =>
    followUp.mentions.some((mention) => mention.name === name);
  const replacedTerms = previous.mentions.filter(isReplaced).flatMap((mention) => mention.terms);
  return {
    ...previous,
    locale: followUp.locale,
    terms: [
      ...previous.terms.filter((term) => !replacedTerms.includes(term)),
      ...followUp.mentions.flatMap((mention) => mention.terms),
    ],
    mentions: [...previous.mentions.filter((mention) => !isReplaced(mention)), ...followUp.mentions],
  };
}

export function parseQuestion(
  { text, history, interfaceLocale }: Omit<ProductQuestion, 'product'>,
  { product, title, dictionary }: ProductFacts,
): ParsedQuestion {
  function parseLatest([latestText = '', ...earlierTexts]: string[]): ParsedQuestion {
    const analysis = analyzeQuestion(latestText, dictionary);
    const terms = removeArabiziArticles(analysis, latestText);
    const productTerms = terms.filter((term) => isProductReference(term, title));
    const mentions = findOptionMentions(product, terms, productTerms);
    const question = { product, terms, mentions, productTerms, locale: analysis.locale ?? interfaceLocale };
    return earlierTexts.length > 0 && isFollowUp(question)
      ? applyFollowUp(parseLatest(earlierTexts), question)
      : question;
  }

  const earlierQuestions = history
    .filter((message) => message.role === 'user')
    .map((message) => message.text);
  return parseLatest([text, ...earlierQuestions.reverse()]);
}
