import { getConcept } from '../assistant-lexicon.js';
import type { AssistantReply } from '../product-assistant.js';
import { ANSWER_MESSAGES } from './answer.messages.js';
import { listOptionNames, matchesOptionName } from './option-mentions.js';
import { answerDiscount, answerImplicitPrice, answerPrice, answerPriceExtreme } from './price-answers.js';
import { hasConcept, type QuestionTerm } from './question-analysis.js';
import type { ParsedQuestion } from './question-parsing.js';
import { answerSizeChart } from './size-chart-answers.js';
import {
  answerImplicitStock,
  answerMeasuredOptions,
  answerOptionChoices,
  answerOptions,
  answerShippingWeight,
  answerStock,
} from './variant-answers.js';

/** A structured field answers a question that has one of its topics and no other subject. The ids are concepts. */
interface FieldRule {
  source: string;
  /** If absent, the name or a value of an option is the topic. */
  topicIds?: string[];
  /** How many unknown words the question may have. By default none. */
  maxUnknownCount?: number;
  /** If true, the question may have numbers that are neither an option's value nor the unit count. */
  allowsNumbers?: true;
  getAnswer: (question: ParsedQuestion) => string | undefined;
}

function answerStore({ product: { store }, terms, locale }: ParsedQuestion): string | undefined {
  if (terms.some((term) => hasConcept(term, 'how much'))) {
    return undefined;
  }
  const countryName = store.country && new Intl.DisplayNames(locale, { type: 'region' }).of(store.country);
  return ANSWER_MESSAGES[locale].describeStore(store.name, countryName ?? '');
}

function answerShippingOrigin(question: ParsedQuestion): string | undefined {
  return question.product.store.country === '' ? undefined : answerStore(question);
}

/** The fields tell whether and until when a product is returnable, but not how, where or at what charge. */
function answerReturns({ product, terms, locale }: ParsedQuestion): string | undefined {
  const isWindowQuestion = terms.some((term) => hasConcept(term, 'duration', 'time', 'days'));
  const hasOtherTopic = terms.some(
    (term) =>
      hasConcept(term, 'free', 'where', 'use') ||
      (!isWindowQuestion && hasConcept(term, 'what', 'how much', 'amount')),
  );
  if (hasOtherTopic) {
    return undefined;
  }
  const messages = ANSWER_MESSAGES[locale];
  return product.returnWindowDays === 0
    ? messages.describeNoReturns()
    : messages.describeReturns(product.returnWindowDays, product.returnsOnlyIfFaulty);
}

function answerLeadTime({ product: { store }, terms, locale }: ParsedQuestion): string | undefined {
  const isChargeQuestion =
    terms.some((term) => hasConcept(term, 'how much')) &&
    !terms.some((term) => hasConcept(term, 'duration', 'time'));
  return store.minLeadTimeDays === null || store.maxLeadTimeDays === null || isChargeQuestion
    ? undefined
    : ANSWER_MESSAGES[locale].describeLeadTime(store.minLeadTimeDays, store.maxLeadTimeDays);
}

const COMMON_IMPLIED_CONCEPT_IDS = ['how much', 'how many', 'stock', 'size', 'colour', 'option'];

// The first rule that applies and has an answer wins.
export const FIELD_RULES: FieldRule[] = [
  {
    source: 'sizeChart',
    topicIds: ['chest', 'waist', 'hips', 'foot', 'size chart'],
    maxUnknownCount: 2,
    allowsNumbers: true,
    getAnswer: answerSizeChart,
  },
  { source: 'sizeChart', topicIds: ['cm'], allowsNumbers: true, getAnswer: answerSizeChart },
  { source: 'price', topicIds: ['discount'], getAnswer: answerDiscount },
  {
    source: 'price',
    topicIds: ['cheapest', 'most expensive'],
    maxUnknownCount: 1,
    getAnswer: answerPriceExtreme,
  },
  { source: 'price', topicIds: ['price'], maxUnknownCount: 1, getAnswer: answerPrice },
  { source: 'store', topicIds: ['store'], getAnswer: answerStore },
  { source: 'store', topicIds: ['delivery'], getAnswer: answerLeadTime },
  { source: 'store', topicIds: ['ship from'], getAnswer: answerShippingOrigin },
  { source: 'returnWindowDays', topicIds: ['return'], getAnswer: answerReturns },
  { source: 'options', getAnswer: answerOptionChoices },
  { source: 'sizeChart', topicIds: ['dimensions'], maxUnknownCount: 1, getAnswer: answerSizeChart },
  { source: 'stock', topicIds: ['stock', 'sold out'], getAnswer: answerStock },
  { source: 'price', topicIds: ['how much', 'dollar', 'total'], getAnswer: answerImplicitPrice },
  { source: 'stock', getAnswer: answerImplicitStock },
];

/** For what the product's text tells better, if it tells it at all. */
export const FALLBACK_FIELD_RULES: FieldRule[] = [
  { source: 'weight', topicIds: ['weight', 'gram'], getAnswer: answerShippingWeight },
  { source: 'options', topicIds: ['capacity', 'memory', 'storage', 'ram'], getAnswer: answerMeasuredOptions },
  { source: 'options', getAnswer: answerOptions },
];

function isOptionTerm({ product, mentions }: ParsedQuestion, term: QuestionTerm): boolean {
  return (
    hasConcept(term, 'option') ||
    mentions.some((mention) => mention.terms.includes(term)) ||
    listOptionNames(product.variants).some((name) => matchesOptionName(term, name))
  );
}

export function answerFromFields(question: ParsedQuestion, rules: FieldRule[]): AssistantReply | undefined {
  const { terms, productTerms, mentions, unitCount } = question;
  const optionTerms = terms.filter((term) => isOptionTerm(question, term));
  // `linen` names the product in "how much for the linen one?", but is the subject of "how much linen?".
  const hasFieldTopic = terms.some((term) => term.kind === 'field' && !hasConcept(term, 'how much'));
  const namingTerms = productTerms.filter(
    ({ concepts }) =>
      hasFieldTopic || concepts.length === 0 || concepts.some(({ kind }) => kind === 'product'),
  );
  // "One black and two white" has a count for each value.
  const countTerm =
    mentions.some(({ values }) => values.length > 1) && terms.some((term) => hasConcept(term, 'and'))
      ? undefined
      : unitCount?.term;
  const contentTerms = terms.filter(
    (term) =>
      term.kind !== 'stopword' &&
      term.kind !== 'generic' &&
      term !== countTerm &&
      !namingTerms.includes(term) &&
      !optionTerms.includes(term),
  );
  // "The 50 ml bottle" names a variant; "what size is it" without a size option asks for the dimensions.
  const impliedConceptIds =
    mentions.length > 0
      ? [...COMMON_IMPLIED_CONCEPT_IDS, 'bottle', 'jar', 'bag', 'box', 'set', 'version', 'capacity', 'frame']
      : ['how much', 'how many', 'stock'];
  // In "is the 7 kg in stock?", `kg` belongs to an option value and does not ask for the weight.
  const topicTerms = terms.filter(
    (term) =>
      term.kind !== 'stopword' &&
      term.kind !== 'subject' &&
      !mentions.some((mention) => mention.terms.includes(term)),
  );

  for (const rule of rules) {
    const topicIds = (rule.topicIds ?? []).filter((id) => topicTerms.some((term) => hasConcept(term, id)));
    const hasTopic = (rule.topicIds ? topicIds : optionTerms).length > 0;
    const otherTerms = contentTerms.filter(
      (term) =>
        !hasConcept(
          term,
          ...topicIds,
          ...topicIds.flatMap((id) => getConcept(id).impliedConceptIds),
          ...impliedConceptIds,
        ),
    );
    const isOnTopic =
      otherTerms.filter(({ kind }) => kind === 'unknown').length <= (rule.maxUnknownCount ?? 0) &&
      otherTerms.every(({ kind }) => kind === 'unknown' || (kind === 'number' && rule.allowsNumbers));
    const answer = hasTopic && isOnTopic ? rule.getAnswer(question) : undefined;
    if (answer !== undefined) {
      return { answer, sources: [rule.source] };
    }
  }
  return undefined;
}
