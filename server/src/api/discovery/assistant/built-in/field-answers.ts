import { getAssistantLexicon } from '../assistant-lexicon.js';
import type { AssistantReply } from '../product-assistant.js';
import { ANSWER_MESSAGES } from './answer.messages.js';
import { listOptionNames, matchesOptionName } from './option-mentions.js';
import { hasConcept, type QuestionTerm } from './question-analysis.js';
import type { ParsedQuestion } from './question-parsing.js';
import { answerSizeChart } from './size-chart-answers.js';
import { answerDiscount, answerOptions, answerPrice, answerStock, answerWeight } from './variant-answers.js';

/** A structured field answers a question that has one of its topics and no other subject. The ids are concepts. */
interface FieldRule {
  source: string;
  /** If absent, the name or a value of an option is the topic. */
  topicIds?: string[];
  /** How many unknown words and numbers the question may have. */
  maxUnknownCount: number;
  getAnswer: (question: ParsedQuestion) => string | undefined;
}

function answerStore({ product: { store }, locale }: ParsedQuestion): string {
  const countryName = store.country && new Intl.DisplayNames(locale, { type: 'region' }).of(store.country);
  return ANSWER_MESSAGES[locale].describeStore(store.name, countryName ?? '');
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
const FIELD_RULES: FieldRule[] = [
  {
    source: 'sizeChart',
    topicIds: ['chest', 'waist', 'hips', 'foot', 'size chart'],
    maxUnknownCount: 4,
    getAnswer: answerSizeChart,
  },
  { source: 'sizeChart', topicIds: ['cm'], maxUnknownCount: 1, getAnswer: answerSizeChart },
  { source: 'price', topicIds: ['discount'], maxUnknownCount: 0, getAnswer: answerDiscount },
  { source: 'price', topicIds: ['price'], maxUnknownCount: 1, getAnswer: answerPrice },
  { source: 'weight', topicIds: ['weight', 'gram'], maxUnknownCount: 0, getAnswer: answerWeight },
  { source: 'store', topicIds: ['store'], maxUnknownCount: 0, getAnswer: answerStore },
  { source: 'store', topicIds: ['delivery'], maxUnknownCount: 0, getAnswer: answerLeadTime },
  { source: 'options', maxUnknownCount: 0, getAnswer: answerOptions },
  { source: 'sizeChart', topicIds: ['dimensions'], maxUnknownCount: 1, getAnswer: answerSizeChart },
  { source: 'stock', topicIds: ['stock', 'sold out'], maxUnknownCount: 0, getAnswer: answerStock },
  { source: 'price', topicIds: ['how much', 'dollar'], maxUnknownCount: 0, getAnswer: answerPrice },
  { source: 'stock', maxUnknownCount: 0, getAnswer: answerStock },
];

function listImpliedConceptIds(conceptId: string): string[] {
  return getAssistantLexicon().conceptsById.get(conceptId)?.impliedConceptIds ?? [];
}

function isOptionTerm({ product, mentions }: ParsedQuestion, term: QuestionTerm): boolean {
  return (
    hasConcept(term, 'option') ||
    mentions.some((mention) => mention.terms.includes(term)) ||
    listOptionNames(product.variants).some((name) => matchesOptionName(term, name))
  );
}

export function answerFromFields(question: ParsedQuestion): AssistantReply | undefined {
  const { terms, productTerms, mentions } = question;
  const optionTerms = terms.filter((term) => isOptionTerm(question, term));
  // `linen` names the product in "how much for the linen one?", but is the subject of "how much linen?".
  const hasFieldTopic = terms.some((term) => term.kind === 'field' && !hasConcept(term, 'how much'));
  const namingTerms = productTerms.filter(
    ({ concepts }) =>
      hasFieldTopic || concepts.length === 0 || concepts.some(({ kind }) => kind === 'product'),
  );
  const contentTerms = terms.filter(
    (term) =>
      term.kind !== 'stopword' &&
      term.kind !== 'generic' &&
      !namingTerms.includes(term) &&
      !optionTerms.includes(term),
  );
  // "The 50 ml bottle" names a variant; "what size is it" without a size option asks for the dimensions.
  const impliedConceptIds =
    mentions.length > 0
      ? [...COMMON_IMPLIED_CONCEPT_IDS, 'bottle', 'jar', 'bag', 'box', 'set', 'version', 'capacity']
      : ['how much', 'how many', 'stock'];
  // In "is the 7 kg in stock?", `kg` belongs to an option value and does not ask for the weight.
  const topicTerms = terms.filter(
    (term) =>
      term.kind !== 'stopword' &&
      term.kind !== 'subject' &&
      !mentions.some((mention) => mention.terms.includes(term)),
  );

  for (const rule of FIELD_RULES) {
    const topicIds = (rule.topicIds ?? []).filter((id) => topicTerms.some((term) => hasConcept(term, id)));
    const hasTopic = (rule.topicIds ? topicIds : optionTerms).length > 0;
    const otherTerms = contentTerms.filter(
      (term) =>
        !hasConcept(term, ...topicIds, ...topicIds.flatMap(listImpliedConceptIds), ...impliedConceptIds),
    );
    const isOnTopic =
      otherTerms.length <= rule.maxUnknownCount &&
      otherTerms.every(({ kind }) => kind === 'unknown' || kind === 'number');
    const answer = hasTopic && isOnTopic ? rule.getAnswer(question) : undefined;
    if (answer !== undefined) {
      return { answer, sources: [rule.source] };
    }
  }
  return undefined;
}
