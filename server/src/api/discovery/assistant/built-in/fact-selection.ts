import type { Locale } from '#text/localized-text.js';
import { hasDigit } from '#text/words.js';
import { statesValue } from './answer-types.js';
import type { Fact } from './product-facts.js';
import { hasConcept, type QuestionTerm } from './question-analysis.js';
import { getFactStrength, getMatchStrength, MATCH_STRENGTH } from './term-matching.js';
import type { WeightedTerm } from './term-weights.js';

const MIN_MATCH_SCORE = 0.65;
const MIN_MATCH_TO_PENALTY_RATIO = 1.15;
const INDIRECT_MATCH_FACTOR = 0.65;
// Raises the penalty when only part of a compound matches: `length` without `sleeve`.
const PARTIAL_COMPOUND_FACTOR = 2;
const FURTHER_MISSING_TERM_FACTOR = 0.6;
// An attribute is short and seldom paraphrases a question, so it needs a higher ratio.
const ATTRIBUTE_RATIO_FACTOR = 1.3;
// A longer sentence is prose, in which a word that is only evidence usually occurs by chance.
const MAX_SPECIFICATION_WORD_COUNT = 16;
const LABEL_BONUS = 0.4;
const UNASKED_LABEL_PENALTY = 0.05;
const STATED_VALUE_BONUS = 0.8;
const NUMBER_BONUS = 0.3;
const LOCALE_BONUS = 0.04;
const OTHER_DURATION_IDS = ['warranty', 'charging time'];

interface TextScore {
  matchScore: number;
  /** matchScore, with each indirect match multiplied by INDIRECT_MATCH_FACTOR. */
  directMatchScore: number;
  missingTermPenalty: number;
  /** True if the text names one of the question's required terms, and not only evidence for it. */
  hasDirectMatch: boolean;
}

function scoreTerms(weightedTerms: WeightedTerm[], getStrength: (term: QuestionTerm) => number): TextScore {
  const isInText = (term: QuestionTerm | undefined): boolean => term !== undefined && getStrength(term) > 0;
  let matchScore = 0;
  let directMatchScore = 0;
  const missingWeights: number[] = [];
  for (const { term, alternative, neighbours, matched, missing } of weightedTerms) {
    const strength = getStrength(term);
    matchScore += matched * strength;
    directMatchScore +=
      matched * strength * (strength < MATCH_STRENGTH.narrowerConcept ? INDIRECT_MATCH_FACTOR : 1);
    if (strength === 0 && !isInText(alternative)) {
      missingWeights.push(neighbours.some(isInText) ? missing * PARTIAL_COMPOUND_FACTOR : missing);
    }
  }
  const missingTermPenalty = missingWeights
    .sort((first, second) => second - first)
    .reduce((sum, weight, index) => sum + weight * FURTHER_MISSING_TERM_FACTOR ** index, 0);
  const hasDirectMatch = weightedTerms.some(
    ({ term, missing }) => missing > 0 && getStrength(term) >= MATCH_STRENGTH.narrowerConcept,
  );
  return { matchScore, directMatchScore, missingTermPenalty, hasDirectMatch };
}

/** True if label is a duration that no term matches: "Warranty: 1 year" for "how long does it last?". */
function hasUnrelatedDuration({ label }: Fact, weightedTerms: WeightedTerm[]): boolean {
  return (
    label !== undefined &&
    weightedTerms.some(({ term }) => hasConcept(term, 'duration')) &&
    [...label.concepts].some(({ id }) => OTHER_DURATION_IDS.includes(id)) &&
    weightedTerms.every(
      ({ term, missing }) =>
        missing === 0 || hasConcept(term, 'duration') || getMatchStrength(term, label) === 0,
    )
  );
}

function isAnswer(
  fact: Fact,
  { matchScore, directMatchScore, missingTermPenalty, hasDirectMatch }: TextScore,
): boolean {
  const minRatio =
    MIN_MATCH_TO_PENALTY_RATIO * (fact.source.startsWith('attributes') ? ATTRIBUTE_RATIO_FACTOR : 1);
  const isProse =
    fact.label === undefined &&
    (fact.text.en || fact.text.ar).split(' ').length > MAX_SPECIFICATION_WORD_COUNT;
  return (
    (!isProse || hasDirectMatch) &&
    matchScore >= MIN_MATCH_SCORE &&
    directMatchScore >= missingTermPenalty * minRatio
  );
}

/** Prefers the label that the question names: for "weight", Weight over Package weight. */
function calculateLabelBonus({ label }: Fact, weightedTerms: WeightedTerm[]): number {
  if (label === undefined || label.words.length === 0) {
    return 0;
  }
  const { matchScore } = scoreTerms(weightedTerms, (term) => getMatchStrength(term, label));
  return matchScore === 0
    ? -UNASKED_LABEL_PENALTY
    : (LABEL_BONUS * matchScore) / Math.sqrt(label.words.length);
}

/** "100% cotton" states what "which fabric?" and "is it cotton?" ask for, but another fact may tell "is it denim?". */
function statesAskedValue(fact: Fact, weightedTerms: WeightedTerm[]): boolean {
  return weightedTerms.some(
    ({ term, isContext }) =>
      !isContext &&
      term.kind !== 'relation' &&
      term.concepts.some((concept) => statesValue(fact, concept)) &&
      (term.kind !== 'subject' || getMatchStrength(term, fact) >= MATCH_STRENGTH.narrowerConcept),
  );
}

/** Returns the highest-scoring fact that passes isAnswer, or undefined if none does. */
export function selectFact(facts: Fact[], weightedTerms: WeightedTerm[], locale: Locale): Fact | undefined {
  const isNumericQuestion = weightedTerms.some(
    ({ term }) => term.kind === 'quantity' || hasConcept(term, 'how much', 'how many', 'amount'),
  );
  const answers = facts.flatMap((fact) => {
    const textScore = scoreTerms(weightedTerms, (term) => getFactStrength(term, fact));
    const bonus =
      calculateLabelBonus(fact, weightedTerms) +
      (statesAskedValue(fact, weightedTerms) ? STATED_VALUE_BONUS : 0) +
      (isNumericQuestion && fact.words.some(hasDigit) ? NUMBER_BONUS : 0) +
      (fact.text[locale] === '' ? 0 : LOCALE_BONUS);
    return isAnswer(fact, textScore) && !hasUnrelatedDuration(fact, weightedTerms)
      ? { fact, score: textScore.matchScore - textScore.missingTermPenalty + bonus }
      : [];
  });
  return answers.sort((first, second) => second.score - first.score)[0]?.fact;
}
