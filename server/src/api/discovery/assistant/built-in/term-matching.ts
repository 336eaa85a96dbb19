import { type Concept, listAncestors, listDescendants } from '#text/concepts.js';
import { stemWord } from '#text/morphology.js';
import { getAssistantLexicon } from '../assistant-lexicon.js';
import type { AnalyzedText } from './product-facts.js';
import { hasConcept, occursIn, type QuestionTerm } from './question-analysis.js';

/** The multiplier of a term's weight, by the kind of match in the text. */
export const MATCH_STRENGTH = {
  sameWord: 1.1,
  sameConcept: 1,
  narrowerConcept: 0.9,
  evidence: 0.75,
  broaderConcept: 0.7,
  // "The wooden wick" answers "is the wick cotton?".
  otherMaterial: 0.55,
};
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
  if (
    ancestors.some((broader) => text.concepts.has(broader)) ||
    (concept.kind === 'colour' && hasEvidence(text, 'colour'))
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

/** True for a term that only names the product, such as `shirt` in "does the shirt have pockets". */
export function isProductReference(term: QuestionTerm, title: AnalyzedText): boolean {
  const productConcepts = term.concepts.filter((concept) => concept.kind === 'product');
  if (term.kind !== 'subject') {
    return occursIn({ stems: [], concepts: productConcepts }, title);
  }
  // `heel` may be a kind of shoe, but in a question about boots it is a part.
  const isPart = term.concepts.some((concept) => concept.kind === 'subject');
  const relatedConcepts = productConcepts.flatMap((concept) => [
    ...listDescendants(concept),
    ...concept.broaderConcepts,
  ]);
  return (
    occursIn(term, title) ||
    (!isPart && (hasConcept(term, 'machine') || occursIn({ stems: [], concepts: relatedConcepts }, title)))
  );
}
