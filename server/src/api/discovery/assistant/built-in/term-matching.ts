import { type Concept, listAncestors, listDescendants } from '#text/concepts.js';
import { stemWord } from '#text/morphology.js';
import { getAssistantLexicon } from '../assistant-lexicon.js';
import type { AnalyzedText } from './product-facts.js';
import { hasConcept, occursIn, type QuestionTerm } from './question-analysis.js';

/** How surely a text speaks of a term, by what the text contains. */
export const STRENGTH = {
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
    return STRENGTH.sameConcept + evidenceBonus;
  }
  if (hasConceptOrNarrower(text, concept)) {
    return STRENGTH.narrowerConcept;
  }
  if (evidenceCount > 0) {
    return STRENGTH.evidence + evidenceBonus;
  }
  const ancestors = listAncestors(concept);
  if (
    ancestors.some((broader) => text.concepts.has(broader)) ||
    (concept.kind === 'colour' && hasEvidence(text, 'colour'))
  ) {
    return STRENGTH.broaderConcept;
  }
  const isMaterial = ancestors.some(({ id }) => id === 'material');
  return isMaterial && hasEvidence(text, 'material') ? STRENGTH.otherMaterial : 0;
}

/** Returns 0 if text does not speak of term. */
export function getStrength(term: QuestionTerm, text: AnalyzedText): number {
  const wordStrength = term.stems.some((stem) => text.stems.has(stem)) ? STRENGTH.sameWord : 0;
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
