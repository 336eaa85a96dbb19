import type { Product } from '#api/catalog/products/products.schema.js';
import type { Locale } from '#text/localized-text.js';
import type { ProductQuestion } from '../product-assistant.js';
import { findOptionMentions, type OptionMention, removeArabiziArticles } from './option-mentions.js';
import type { ProductFacts } from './product-facts.js';
import { listProductTerms } from './product-references.js';
import { analyzeQuestion, hasConcept, type QuestionTerm } from './question-analysis.js';
import { inferTopics } from './topic-inference.js';
import { findUnitCount, type UnitCount } from './unit-count.js';

// Arabic and Arabizi attach "and" to the next word: وبالأزرق, wel azra2.
const ATTACHED_CONJUNCTION_PATTERN = /^(?:و|wb?[ei]?l$)/;

export interface ParsedQuestion {
  product: Product;
  locale: Locale;
  terms: QuestionTerm[];
  mentions: OptionMention[];
  /** The terms that only name the product. */
  productTerms: QuestionTerm[];
  unitCount: UnitCount | undefined;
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

function parseText(text: string, facts: ProductFacts, interfaceLocale: Locale): ParsedQuestion {
  const { product, dictionary } = facts;
  const analysis = analyzeQuestion(text, dictionary);
  const literalTerms = removeArabiziArticles(analysis, text);
  const productTerms = listProductTerms(literalTerms, facts);
  const terms = inferTopics(literalTerms, productTerms);
  const unitCount = findUnitCount(terms, productTerms);
  const uncountedTerms = terms.filter((term) => term !== unitCount?.term);
  const mentions = findOptionMentions(product, uncountedTerms, productTerms);
  return { product, terms, mentions, productTerms, unitCount, locale: analysis.locale ?? interfaceLocale };
}

export function parseQuestion(
  { text, history, interfaceLocale }: Omit<ProductQuestion, 'product'>,
  facts: ProductFacts,
): ParsedQuestion {
  function parseLatest([latestText = '', ...earlierTexts]: string[]): ParsedQuestion {
    const question = parseText(latestText, facts, interfaceLocale);
    return earlierTexts.length > 0 && isFollowUp(question)
      ? applyFollowUp(parseLatest(earlierTexts), question)
      : question;
  }

  const earlierQuestions = history
    .filter((message) => message.role === 'user')
    .map((message) => message.text);
  return parseLatest([text, ...earlierQuestions.reverse()]);
}
