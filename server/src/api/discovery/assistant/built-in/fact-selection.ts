import type { Locale } from '#text/localized-text.js';
import { hasDigit } from '#text/words.js';
import type { AnalyzedText, Fact } from './product-facts.js';
import { hasConcept, type QuestionTerm } from './question-analysis.js';
import { getStrength, STRENGTH } from './term-matching.js';
import type { WeightedTerm } from './term-weights.js';

const MIN_SUPPORT = 0.65;
const MIN_SUPPORT_RATIO = 1.15;
const INDIRECT_SUPPORT_FACTOR = 0.65;
// A fact about the length is no answer about the sleeve length.
const PARTIAL_COMPOUND_FACTOR = 2;
const FURTHER_MISSING_TERM_FACTOR = 0.6;
// An attribute states one thing, so it seldom answers in other words than the question's.
const ATTRIBUTE_RATIO_FACTOR = 1.3;
const ATTRIBUTE_NAME_BONUS = 0.4;
const UNASKED_ATTRIBUTE_PENALTY = 0.05;
const NUMBER_BONUS = 0.3;
const LOCALE_BONUS = 0.04;
const OTHER_DURATION_IDS = ['warranty', 'charging time'];

interface Assessment {
  support: number;
  /** The support with less weight on indirect matches. */
  reliableSupport: number;
  objection: number;
}

function assessText(text: AnalyzedText, weightedTerms: WeightedTerm[]): Assessment {
  const isInText = (term: QuestionTerm | undefined): boolean =>
    term !== undefined && getStrength(term, text) > 0;
  let support = 0;
  let reliableSupport = 0;
  const missingWeights: number[] = [];
  for (const { term, alternative, neighbours, matched, missing } of weightedTerms) {
    const strength = getStrength(term, text);
    support += matched * strength;
    reliableSupport +=
      matched * strength * (strength < STRENGTH.narrowerConcept ? INDIRECT_SUPPORT_FACTOR : 1);
    if (strength === 0 && !isInText(alternative)) {
      missingWeights.push(neighbours.some(isInText) ? missing * PARTIAL_COMPOUND_FACTOR : missing);
    }
  }
  const objection = missingWeights
    .sort((first, second) => second - first)
    .reduce((sum, weight, index) => sum + weight * FURTHER_MISSING_TERM_FACTOR ** index, 0);
  return { support, reliableSupport, objection };
}

/** "Warranty: 1 year" has a duration, but its name says that it is not the one in "how long does it last?". */
function statesOtherDuration({ attributeName }: Fact, weightedTerms: WeightedTerm[]): boolean {
  return (
    attributeName !== undefined &&
    weightedTerms.some(({ term }) => hasConcept(term, 'duration')) &&
    [...attributeName.concepts].some(({ id }) => OTHER_DURATION_IDS.includes(id)) &&
    weightedTerms.every(
      ({ term, missing }) =>
        missing === 0 || hasConcept(term, 'duration') || getStrength(term, attributeName) === 0,
    )
  );
}

function isAnswer(fact: Fact, { support, reliableSupport, objection }: Assessment): boolean {
  const minRatio = MIN_SUPPORT_RATIO * (fact.attributeName === undefined ? 1 : ATTRIBUTE_RATIO_FACTOR);
  return support >= MIN_SUPPORT && reliableSupport >= objection * minRatio;
}

/** Prefers the attribute that the question names: for "weight", Weight over Package weight. */
function calculateNameBonus({ attributeName }: Fact, weightedTerms: WeightedTerm[]): number {
  if (attributeName === undefined || attributeName.words.length === 0) {
    return 0;
  }
  const { support } = assessText(attributeName, weightedTerms);
  return support === 0
    ? -UNASKED_ATTRIBUTE_PENALTY
    : (ATTRIBUTE_NAME_BONUS * support) / Math.sqrt(attributeName.words.length);
}

/** Returns the fact that covers the question best, unless it leaves too much of the question uncovered. */
export function selectFact(facts: Fact[], weightedTerms: WeightedTerm[], locale: Locale): Fact | undefined {
  const asksForNumber = weightedTerms.some(
    ({ term }) => term.kind === 'quantity' || hasConcept(term, 'how much', 'how many', 'amount'),
  );
  const answers = facts.flatMap((fact) => {
    const assessment = assessText(fact, weightedTerms);
    const bonus =
      calculateNameBonus(fact, weightedTerms) +
      (asksForNumber && fact.words.some(hasDigit) ? NUMBER_BONUS : 0) +
      (fact.text[locale] === '' ? 0 : LOCALE_BONUS);
    return isAnswer(fact, assessment) && !statesOtherDuration(fact, weightedTerms)
      ? { fact, score: assessment.support - assessment.objection + bonus }
      : [];
  });
  return answers.sort((first, second) => second.score - first.score)[0]?.fact;
}
