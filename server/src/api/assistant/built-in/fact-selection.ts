import type { Locale } from '../../../http/schemas.js';
import type { AnalyzedText, Fact } from './product-facts.js';
import type { QuestionTerm } from './question-analysis.js';
import { getStrength, STRENGTH } from './term-matching.js';
import type { WeightedTerm } from './term-weights.js';

const MIN_SUPPORT = 0.65;
const MIN_SUPPORT_RATIO = 1.15;
const INDIRECT_SUPPORT_FACTOR = 0.65;
// A fact about the length is no answer about the sleeve length.
const PARTIAL_COMPOUND_FACTOR = 1.6;
const FURTHER_MISSING_TERM_FACTOR = 0.3;
const ATTRIBUTE_NAME_BONUS = 0.4;
const UNASKED_ATTRIBUTE_PENALTY = 0.05;
const LOCALE_BONUS = 0.04;

interface Assessment {
  support: number;
  objection: number;
  isAnswer: boolean;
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
  return {
    support,
    objection,
    isAnswer: support >= MIN_SUPPORT && reliableSupport >= objection * MIN_SUPPORT_RATIO,
  };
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
  const answers = facts.flatMap((fact) => {
    const { support, objection, isAnswer } = assessText(fact, weightedTerms);
    const localeBonus = fact.text[locale] === '' ? 0 : LOCALE_BONUS;
    return isAnswer
      ? { fact, score: support - objection + localeBonus + calculateNameBonus(fact, weightedTerms) }
      : [];
  });
  return answers.sort((first, second) => second.score - first.score)[0]?.fact;
}
