import { type Concept, listAncestors } from '#text/concepts.js';
import { hasDigit } from '#text/words.js';
import { isNumber, listUnitKinds, type Measure } from './measures.js';
import type { Fact } from './product-facts.js';
import { analyzeText, mentionsConcept } from './text-analysis.js';
import {
  AUTHENTICITY_PATTERN,
  CARE_INSTRUCTION_PATTERN,
  CARE_PATTERN,
  COMPOSITION_PATTERN,
  CURRENCY_PATTERN,
  CUT_PATTERN,
  DIMENSIONS_LABEL_PATTERN,
  DIMENSIONS_PATTERN,
  HEM_LENGTH_PATTERN,
  INCLUSION_PATTERN,
  INSTRUCTION_PATTERN,
  ORIGIN_LABEL_PATTERN,
  ORIGIN_PATTERN,
  PACK_SIZE_PATTERN,
  RAM_PATTERN,
  SIZING_PATTERN,
  WARRANTY_PATTERN,
  WATERPROOF_PATTERN,
} from './value-patterns.js';

type FactTest = (fact: Fact) => boolean;

/** What a fact must hold to answer a question about one of conceptIds. Sharing the question's words is not enough. */
interface AnswerType {
  conceptIds: string[];
  /** True if the fact states the value: "100% cotton". A fact whose label names the concept always does. */
  isStated?: FactTest;
  /** True if the fact may give the value in passing: "a soft cotton shirt". It must also match the question's words. */
  isMentioned?: FactTest;
  /** If true, a yes/no question needs no value: "does it hold a laptop?". */
  isOpenOnly?: true;
}

const LENGTH_IDS = ['length', 'width', 'height', 'depth', 'diameter', 'thickness'];
const NUMERIC_IDS = [
  'memory',
  'storage',
  'load',
  'watt',
  'voltage',
  'speed',
  'range',
  'pressure',
  'karat',
  'percent',
  'age',
  'year',
];
const SCREEN_IDS = ['monitor', 'laptop', 'tablet', 'television'];
const MAX_SPECIFICATION_WORD_COUNT = 12;
const MAX_BARE_MEASURE_WORD_COUNT = 4;

function createPatternTest(...patterns: RegExp[]): FactTest {
  return ({ text }) => patterns.some((pattern) => pattern.test(text.en) || pattern.test(text.ar));
}

function isNarrowerThan(concept: Concept, conceptId: string): boolean {
  return listAncestors(concept).some(({ id }) => id === conceptId);
}

export function isCountry(concept: Concept): boolean {
  return isNarrowerThan(concept, 'origin');
}

function isMaterial(concept: Concept): boolean {
  return concept.id !== 'fabric' && isNarrowerThan(concept, 'material');
}

function hasMaterial({ concepts }: Fact): boolean {
  return [...concepts].some(isMaterial);
}

/** In digits or in words. */
export function hasNumber({ words, concepts }: Fact): boolean {
  return (
    words.some((word) => hasDigit(word) || ['one', 'single', 'pair', 'lifetime'].includes(word)) ||
    [...concepts].some(({ names }) => names.en.some(isNumber))
  );
}

function listMeasures({ measures }: Fact, unitKind: string): Measure[] {
  return measures.filter(({ unitKinds }) => unitKinds.includes(unitKind));
}

function hasLabel({ labels }: Measure, ...conceptIds: string[]): boolean {
  return labels.some(({ id }) => conceptIds.includes(id));
}

/** True for a line such as "410 grams", which can only be about the product itself. */
function isBareMeasure({ words }: Fact, { index }: Measure): boolean {
  return index <= 1 && words.length <= MAX_BARE_MEASURE_WORD_COUNT && hasDigit(words[0] ?? '');
}

/** True for "these 42 cm handlebars are awesome", which does not tell what measures 42 cm. */
function isAttributive({ words }: Fact, { index }: Measure): boolean {
  const nextWord = words[index + 2];
  const isBeforeNoun =
    nextWord !== undefined &&
    !isNumber(nextWord) &&
    [...analyzeText(nextWord).concepts].every(({ kind }) => kind !== 'stopword');
  return isBeforeNoun && words.length > MAX_BARE_MEASURE_WORD_COUNT;
}

/** "24 x 17 cm" in a long sentence is usually the size of something else. */
function hasDimensions({ text }: Fact): boolean {
  const sentence = text.en || text.ar;
  return DIMENSIONS_PATTERN.test(sentence) && sentence.split(' ').length <= MAX_SPECIFICATION_WORD_COUNT;
}

function createLengthType(conceptId: string): AnswerType {
  const isPlanar = conceptId === 'length' || conceptId === 'width';
  return {
    conceptIds: [conceptId],
    isOpenOnly: true,
    isStated: (fact) =>
      listMeasures(fact, 'length').some(
        (measure) => hasLabel(measure, conceptId) || (isPlanar && hasDimensions(fact)),
      ),
    isMentioned: (fact) =>
      hasDimensions(fact) ||
      mentionsConcept(fact.label, 'dimensions') ||
      (conceptId === 'length' && HEM_LENGTH_PATTERN.test(fact.text.en)) ||
      listMeasures(fact, 'length').some(
        (measure) => !hasLabel(measure, ...LENGTH_IDS) && !isAttributive(fact, measure),
      ),
  };
}

function createNumericType(conceptId: string): AnswerType {
  return { conceptIds: [conceptId], isOpenOnly: true, isMentioned: hasNumber };
}

/** The inches in "13-inch laptop" are the screen's diagonal, unless they are labelled as another length. */
function isScreenSizeStated(fact: Fact): boolean {
  const isDiagonal = (measure: Measure): boolean =>
    hasLabel(measure, ...SCREEN_IDS) && !hasLabel(measure, 'dimensions', ...LENGTH_IDS);
  return mentionsConcept(fact, 'inch') && listMeasures(fact, 'length').some(isDiagonal);
}

function isWeightStated(fact: Fact): boolean {
  const isOwnWeight = (measure: Measure): boolean =>
    hasLabel(measure, 'weight') ||
    isBareMeasure(fact, measure) ||
    ['only', 'just', 'is'].includes(fact.words[measure.index - 1] ?? '');
  return !mentionsConcept(fact, 'load') && listMeasures(fact, 'mass').some(isOwnWeight);
}

const ANSWER_TYPES: AnswerType[] = [
  ...LENGTH_IDS.map(createLengthType),
  {
    conceptIds: ['dimensions'],
    isOpenOnly: true,
    isStated: (fact) =>
      listMeasures(fact, 'length').length > 0 && createPatternTest(DIMENSIONS_LABEL_PATTERN)(fact),
    isMentioned: (fact) =>
      listMeasures(fact, 'length').length > 0 || mentionsConcept(fact.label, ...LENGTH_IDS),
  },
  {
    conceptIds: ['size', 'circumference', 'inseam', 'cm', 'mm', 'inch'],
    isOpenOnly: true,
    isMentioned: hasNumber,
  },
  { conceptIds: ['weight'], isOpenOnly: true, isStated: isWeightStated },
  {
    conceptIds: ['capacity'],
    isOpenOnly: true,
    isStated: (fact) =>
      listMeasures(fact, 'volume').some(
        ({ unitKinds }) => !unitKinds.includes('mass') || !mentionsConcept(fact, 'weight'),
      ),
    isMentioned: hasNumber,
  },
  {
    conceptIds: ['duration', 'battery life', 'charging time', 'burn time'],
    isOpenOnly: true,
    isMentioned: (fact) => hasNumber(fact) && fact.words.some((word) => listUnitKinds(word).includes('time')),
  },
  ...NUMERIC_IDS.map(createNumericType),
  { ...createNumericType('ram'), isStated: createPatternTest(RAM_PATTERN) },
  { conceptIds: ['screen size'], isStated: isScreenSizeStated },
  {
    conceptIds: ['brightness'],
    isOpenOnly: true,
    isStated: (fact) =>
      listMeasures(fact, 'light').length > 0 && fact.words.length <= MAX_SPECIFICATION_WORD_COUNT,
    isMentioned: (fact) => listMeasures(fact, 'light').length > 0,
  },
  {
    conceptIds: ['material', 'fabric'],
    isOpenOnly: true,
    isStated: (fact) => hasMaterial(fact) && createPatternTest(COMPOSITION_PATTERN)(fact),
    isMentioned: (fact) => hasMaterial(fact) || mentionsConcept(fact.label, 'ingredients'),
  },
  { conceptIds: ['origin'], isStated: createPatternTest(ORIGIN_PATTERN, ORIGIN_LABEL_PATTERN) },
  { conceptIds: ['brand'] },
  { conceptIds: ['how many'], isStated: createPatternTest(PACK_SIZE_PATTERN), isMentioned: hasNumber },
  {
    conceptIds: ['included'],
    isMentioned: (fact) => fact.label !== undefined || createPatternTest(INCLUSION_PATTERN)(fact),
  },
  {
    conceptIds: ['care'],
    isStated: createPatternTest(CARE_INSTRUCTION_PATTERN),
    isMentioned: createPatternTest(CARE_PATTERN),
  },
  {
    conceptIds: ['waterproof'],
    isStated: createPatternTest(WATERPROOF_PATTERN),
    isMentioned: (fact) => mentionsConcept(fact, 'rain', 'resistant'),
  },
  { conceptIds: ['true to size'], isStated: createPatternTest(SIZING_PATTERN) },
  {
    conceptIds: ['fit'],
    isStated: createPatternTest(SIZING_PATTERN),
    isMentioned: createPatternTest(CUT_PATTERN),
  },
  { conceptIds: ['warranty'], isStated: createPatternTest(WARRANTY_PATTERN) },
  { conceptIds: ['authenticity'], isStated: createPatternTest(AUTHENTICITY_PATTERN) },
  { conceptIds: ['instructions'], isMentioned: createPatternTest(INSTRUCTION_PATTERN, /instructions/i) },
  { conceptIds: ['price', 'discount', 'cheapest'], isMentioned: createPatternTest(CURRENCY_PATTERN) },
];

/** "Is it Italian?" asks for the origin, and "is it wool?" for the material. */
export function findAnswerType(concept: Concept): AnswerType | undefined {
  const conceptId = ['origin', 'material'].find((id) => isNarrowerThan(concept, id)) ?? concept.id;
  return ANSWER_TYPES.find(({ conceptIds }) => conceptIds.includes(conceptId));
}

export function statesValue(fact: Fact, concept: Concept): boolean {
  const type = findAnswerType(concept);
  return (
    type !== undefined && (mentionsConcept(fact.label, ...type.conceptIds) || type.isStated?.(fact) === true)
  );
}

export function hasValue(fact: Fact, concept: Concept): boolean {
  return statesValue(fact, concept) || findAnswerType(concept)?.isMentioned?.(fact) === true;
}
