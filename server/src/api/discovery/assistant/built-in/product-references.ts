import { type Concept, listAncestors, listDescendants } from '#text/concepts.js';
import { listUnitKinds } from './measures.js';
import type { ProductFacts } from './product-facts.js';
import { hasConcept, occursIn, type QuestionTerm } from './question-analysis.js';
import { mentionsConcept } from './text-analysis.js';

function haveCommonAncestor(first: Concept, second: Concept): boolean {
  return [first, ...listAncestors(first)].some(
    (concept) => concept === second || listAncestors(second).includes(concept),
  );
}

function isProductName(term: QuestionTerm, { title, productConcepts }: ProductFacts): boolean {
  const concepts = term.concepts.filter((concept) => concept.kind === 'product');
  if (term.kind !== 'subject') {
    return occursIn({ stems: [], concepts }, title);
  }
  // `heel` may be a kind of shoe, but in a question about boots it is a part.
  const isPart = term.concepts.some((concept) => concept.kind === 'subject');
  const relatedConcepts = concepts.flatMap((concept) => [
    ...listDescendants(concept),
    ...concept.broaderConcepts,
  ]);
  // A shopper may call a vest "the jacket".
  const isLooseName =
    term.isDefinite &&
    concepts.some((concept) => productConcepts.some((other) => haveCommonAncestor(concept, other)));
  return (
    occursIn(term, title) ||
    (!isPart &&
      (hasConcept(term, 'machine') ||
        isLooseName ||
        occursIn({ stems: [], concepts: relatedConcepts }, title)))
  );
}

/** True for `50 ml` if the title, or a fact about the capacity, has that measure. */
function isOwnMeasure(
  amount: QuestionTerm | undefined,
  unit: QuestionTerm | undefined,
  facts: ProductFacts,
): boolean {
  const unitKinds = listUnitKinds(unit?.words[0]);
  return [
    facts.title,
    ...facts.details.filter(({ label }) => mentionsConcept(label, 'capacity', 'size')),
  ].some(
    (fact) =>
      unit !== undefined &&
      unitKinds.length > 0 &&
      occursIn(unit, fact) &&
      fact.measures.some((measure) => measure.amount === amount?.words[0]),
  );
}

/** Lists the terms that only name the product, such as `shirt` in "does the shirt have pockets". */
export function listProductTerms(terms: QuestionTerm[], facts: ProductFacts): QuestionTerm[] {
  return terms.filter(
    (term, index) =>
      isProductName(term, facts) ||
      isOwnMeasure(term, terms[index + 1], facts) ||
      isOwnMeasure(terms[index - 1], term, facts),
  );
}
