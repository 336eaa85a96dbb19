import { type Concept, listAncestors } from '#text/concepts.js';
import { stemWord } from '#text/morphology.js';
import { getAssistantLexicon } from '../assistant-lexicon.js';
import { hasValue, isCountry, statesValue } from './answer-types.js';
import type { Fact } from './product-facts.js';
import type { QuestionTerm } from './question-analysis.js';
import type { AnalyzedText } from './text-analysis.js';

/** The multiplier of a term's weight, by the kind of match in the text. */
export const MATCH_STRENGTH = {
  sameWord: 1.1,
  sameConcept: 1,
  narrowerConcept: 0.9,
  // "410 grams" answers "what is the weight?".
  statedValue: 0.9,
  evidence: 0.75,
  broaderConcept: 0.7,
  // "The wooden wick" answers "is the wick cotton?".
  otherMaterial: 0.55,
  // "Silver chain, 14 inches" answers "how long is the chain?", but is too weak for "how long is it?".
  unlabelledMeasure: 0.35,
};
const EXTENT_IDS = ['length', 'height', 'dimensions'];
const EVIDENCE_BONUS = 0.04;
const MAX_EVIDENCE_COUNT = 3;

function hasConceptOrNarrower(text: AnalyzedText, concept: Concept): boolean {
  return (
    text.concepts.has(concept) ||
    concept.narrowerConcepts.some((narrower) => hasConceptOrNarrower(text, narrower))
  );
}

function hasEvidence(text: AnalyzedText, evidence: string): boolean {
  const concept = getAssistantLexicon().conceptsById.get(evidence);
  return concept === undefined ? text.stems.has(stemWord(evidence)) : hasConceptOrNarrower(text, concept);
}

function getConceptStrength(concept: Concept, text: AnalyzedText): number {
  const evidenceCount = concept.evidence.filter((evidence) => hasEvidence(text, evidence)).length;
  const evidenceBonus = Math.min(evidenceCount, MAX_EVIDENCE_COUNT) * EVIDENCE_BONUS;
  if (text.concepts.has(concept)) {
    return MATCH_STRENGTH.sameConcept + evidenceBonus;
  }
  if (hasConceptOrNarrower(text, concept)) {
    return MATCH_STRENGTH.narrowerConcept;
  }
  if (evidenceCount > 0) {
    return MATCH_STRENGTH.evidence + evidenceBonus;
  }
  const ancestors = listAncestors(concept);
  // "Colour: brown" answers "is it black?". Gold and silver are also metals, and list their own evidence.
  const isOnlyColour = concept.kind === 'colour' && concept.evidence.length === 0;
  if (
    ancestors.some((broader) => text.concepts.has(broader)) ||
    (isOnlyColour && hasEvidence(text, 'colour'))
  ) {
    return MATCH_STRENGTH.broaderConcept;
  }
  const isMaterial = ancestors.some(({ id }) => id === 'material');
  return isMaterial && hasEvidence(text, 'material') ? MATCH_STRENGTH.otherMaterial : 0;
}

/** Returns the highest MATCH_STRENGTH of term in text, or 0 if there is no match. */
export function getMatchStrength(term: QuestionTerm, text: AnalyzedText): number {
  const wordStrength = term.stems.some((stem) => text.stems.has(stem)) ? MATCH_STRENGTH.sameWord : 0;
  return Math.max(wordStrength, ...term.concepts.map((concept) => getConceptStrength(concept, text)));
}

/** Extends getMatchStrength to a fact that states what term asks for without naming it. */
export function getFactStrength(term: QuestionTerm, fact: Fact): number {
  // "Made in China" does not answer "does it work in India?".
  const isStated = term.concepts.some((concept) => !isCountry(concept) && statesValue(fact, concept));
  const isMeasured = term.concepts.some(
    (concept) => EXTENT_IDS.includes(concept.id) && hasValue(fact, concept),
  );
  return Math.max(
    getMatchStrength(term, fact),
    isStated ? MATCH_STRENGTH.statedValue : 0,
    isMeasured ? MATCH_STRENGTH.unlabelledMeasure : 0,
  );
}
