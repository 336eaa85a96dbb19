import type { Locale } from '#text/localized-text.js';
import { hasDigit } from '#text/words.js';
import type { AnalyzedText, Fact } from './product-facts.js';
import { hasConcept, type QuestionTerm } from './question-analysis.js';
import { getMatchStrength, MATCH_STRENGTH } from './term-matching.js';
import type { WeightedTerm } from './term-weights.js';

const MIN_MATCH_SCORE = 0.65;
const MIN_MATCH_TO_PENALTY_RATIO = 1.15;
const INDIRECT_MATCH_FACTOR = 0.65;
// Raises the penalty when only part of a compound matches: `length` without `sleeve`.
const PARTIAL_COMPOUND_FACTOR = 2;
const FURTHER_MISSING_TERM_FACTOR = 0.6;
// An attribute is short and seldom paraphrases a question, so it needs a higher ratio.
const ATTRIBUTE_RATIO_FACTOR = 1.3;
const ATTRIBUTE_NAME_BONUS = 0.4;
const UNASKED_ATTRIBUTE_PENALTY = 0.05;
const NUMBER_BONUS = 0.3;
const LOCALE_BONUS = 0.04;
const OTHER_DURATION_IDS = ['warranty', 'charging time'];

interface TextScore {
  matchScore: number;
  /** matchScore, with each indirect match multiplied by INDIRECT_MATCH_FACTOR. */
  directMatchScore: number;
  missingTermPenalty: number;
}

function scoreText(text: AnalyzedText, weightedTerms: WeightedTerm[]): TextScore {
  const isInText = (term: QuestionTerm | undefined): boolean =>
    term !== undefined && getMatchStrength(term, text) > 0;
  let matchScore = 0;
  let directMatchScore = 0;
  const missingWeights: number[] = [];
  for (const { term, alternative, neighbours, matched, missing } of weightedTerms) {
    const strength = getMatchStrength(term, text);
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
  return { matchScore, directMatchScore, missingTermPenalty };
}

/** True if attributeName is a duration that no term matches: "Warranty: 1 year" for "how long does it last?". */
function hasUnrelatedDuration({ attributeName }: Fact, weightedTerms: WeightedTerm[]): boolean {
  return (
    attributeName !== undefined &&
    weightedTerms.some(({ term }) => hasConcept(term, 'duration')) &&
    [...attributeName.concepts].some(({ id }) => OTHER_DURATION_IDS.includes(id)) &&
    weightedTerms.every(
      ({ term, missing }) =>
        missing === 0 || hasConcept(term, 'duration') || getMatchStrength(term, attributeName) === 0,
    )
  );
}

function isAnswer(fact: Fact, { matchScore, directMatchScore, missingTermPenalty }: TextScore): boolean {
  const minRatio =
    MIN_MATCH_TO_PENALTY_RATIO * (fact.attributeName === undefined ? 1 : ATTRIBUTE_RATIO_FACTOR);
  return matchScore >= MIN_MATCH_SCORE && directMatchScore >= missingTermPenalty * minRatio;
}

/** Prefers the attribute that the question names: for "weight", Weight over Package weight. */
function calculateNameBonus({ attributeName }: Fact, weightedTerms: WeightedTerm[]): number {
  if (attributeName === undefined || attributeName.words.length === 0) {
    return 0;
  }
  const { matchScore } = scoreText(attributeName, weightedTerms);
  return matchScore === 0
    ? -UNASKED_ATTRIBUTE_PENALTY
    : (ATTRIBUTE_NAME_BONUS * matchScore) / Math.sqrt(attributeName.words.length);
}

/** Returns the highest-scoring fact that passes isAnswer, or undefined if none does. */
export function selectFact(facts: Fact[], weightedTerms: WeightedTerm[], locale: Locale): Fact | undefined {
  const isNumericQuestion = weightedTerms.some(
    ({ term }) => term.kind === 'quantity' || hasConcept(term, 'how much', 'how many', 'amount'),
  );
  const answers = facts.flatMap((fact) => {
    const textScore = scoreText(fact, weightedTerms);
    const bonus =
      calculateNameBonus(fact, weightedTerms) +
      (isNumericQuestion && fact.words.some(hasDigit) ? NUMBER_BONUS : 0) +
      (fact.text[locale] === '' ? 0 : LOCALE_BONUS);
    return isAnswer(fact, textScore) && !hasUnrelatedDuration(fact, weightedTerms)
      ? { fact, score: textScore.matchScore - textScore.missingTermPenalty + bonus }
      : [];
  });
  return answers.sort((first, second) => second.score - first.score)[0]?.fact;
}
