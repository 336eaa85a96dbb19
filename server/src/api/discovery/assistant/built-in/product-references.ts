import { type Concept, listAncestors, listDescendants } from '#text/concepts.js';
import { listUnitKinds } from './measures.js';
import type { Fact, ProductFacts } from './product-facts.js';
import { hasConcept, isPartTerm, occursIn, type QuestionTerm } from './question-analysis.js';
import { analyzeText, mentionsConcept } from './text-analysis.js';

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
  const isPart = isPartTerm(term);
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

/** True for `pearl` in "Pearl bracelet", and false for `chain` in "Bicycle chain": an English compound ends in its noun. */
function isTitleModifier(term: QuestionTerm, title: Fact): boolean {
  const titleWords = analyzeText(title.text.en).words.map(analyzeText);
  const termIndex = titleWords.findLastIndex((word) => occursIn(term, word));
  const nounIndex = titleWords.findIndex(({ concepts }) =>
    [...concepts].some(({ kind }) => kind === 'product'),
  );
  return termIndex !== -1 && termIndex < nounIndex;
}

/** Of a "Pearl bracelet", "the pearl" is a part, but "the pearl bracelet" and "the pearl one" are the product. */
function isPartReference(term: QuestionTerm, terms: QuestionTerm[], facts: ProductFacts): boolean {
  const index = terms.indexOf(term);
  const isInProductName = [terms[index - 1], terms[index + 1]].some(
    (neighbour) =>
      neighbour !== undefined && (neighbour.words[0] === 'one' || isProductName(neighbour, facts)),
  );
  return isPartTerm(term) && !isInProductName && isTitleModifier(term, facts.title);
}

/** Lists the facts that can state the size in which the product is sold. */
export function listSizeFacts({ title, details }: ProductFacts): Fact[] {
  return [...details.filter(({ label }) => mentionsConcept(label, 'capacity', 'size')), title];
}

/** True for `50 ml` if the title, or a fact about the capacity, has that measure. */
function isOwnMeasure(
  amount: QuestionTerm | undefined,
  unit: QuestionTerm | undefined,
  facts: ProductFacts,
): boolean {
  const unitKinds = listUnitKinds(unit?.words[0]);
  return listSizeFacts(facts).some(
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
      (isProductName(term, facts) && !isPartReference(term, terms, facts)) ||
      isOwnMeasure(term, terms[index + 1], facts) ||
      isOwnMeasure(terms[index - 1], term, facts),
  );
}
