import { hasConcept, type QuestionTerm } from './question-analysis.js';

/** matched is added to a fact's matchScore if it has the term; otherwise missing is added to its penalty. */
interface TermWeight {
  matched: number;
  missing: number;
}

const WEIGHTS: Record<QuestionTerm['kind'] | 'context', TermWeight> = {
  property: { matched: 1.6, missing: 2.2 },
  quantity: { matched: 1.6, missing: 2.2 },
  field: { matched: 1.6, missing: 1.5 },
  subject: { matched: 1, missing: 1.1 },
  unknown: { matched: 1, missing: 0.7 },
  relation: { matched: 1, missing: 0.3 },
  number: { matched: 0.7, missing: 0.3 },
  context: { matched: 0.3, missing: 0 },
  generic: { matched: 0.15, missing: 0 },
  stopword: { matched: 0, missing: 0 },
};
const INCIDENTAL_FACTOR = 0.8;
// A list of compatible models answers "does it work with X" even if X is not in it.
const UNLISTED_MODEL_FACTOR = 0.5;
// Above this word count, the weight of each missing term decreases.
const SHORT_QUESTION_WORD_COUNT = 5;
const LENGTH_EXPONENT = 0.35;

export interface WeightedTerm extends TermWeight {
  term: QuestionTerm;
  /** True if a fact need not have the term: it names the product or an option, or the topic implies it. */
  isContext: boolean;
  /** The other side of "or": a fact that has either one answers the question. */
  alternative: QuestionTerm | undefined;
  /** The adjacent terms that it forms a compound with, as in "sleeve length". */
  neighbours: QuestionTerm[];
}

/** True if one of topicTerms lists term's concept in impliedConceptIds, as `leak` lists `water`. */
function isImpliedByTopic(term: QuestionTerm, topicTerms: QuestionTerm[]): boolean {
  return topicTerms.some(
    (topic) =>
      topic !== term &&
      // "What is included in the box?" implies the box, but "is a box included?" asks about it.
      (topic.kind !== 'relation' || term.isDefinite) &&
      topic.concepts.some((concept) => hasConcept(term, ...concept.impliedConceptIds)),
  );
}

/** contextTerms name the product or one of its options; a fact need not repeat them. */
export function calculateTermWeights(terms: QuestionTerm[], contextTerms: QuestionTerm[]): WeightedTerm[] {
  const isFirstUse = (term: QuestionTerm): boolean =>
    terms.find((other) => other.words.join() === term.words.join()) === term;
  const keyTerms = terms.filter(
    (term) => hasConcept(term, 'or') || (term.kind !== 'stopword' && isFirstUse(term)),
  );
  // "Is it linen?" asks about a word of the title.
  const isAboutContext = keyTerms.every(
    (term) => WEIGHTS[term.kind].missing === 0 || contextTerms.includes(term),
  );
  const wordCount = terms.flatMap((term) => term.words).length;
  const lengthFactor = Math.min(1, SHORT_QUESTION_WORD_COUNT / wordCount) ** LENGTH_EXPONENT;

  return keyTerms.map((term, index) => {
    const isProductName = term.concepts.some((concept) => concept.kind === 'product');
    // A field's implied concepts apply only to the answer from that field.
    const topicTerms = keyTerms.filter(
      (other) => other.kind !== 'field' && !contextTerms.includes(other) && !isImpliedByTopic(other, [term]),
    );
    const isContext =
      isImpliedByTopic(term, topicTerms) ||
      (contextTerms.includes(term) && (isProductName || !isAboutContext));
    const kind = hasConcept(term, 'stock', 'how much') ? 'generic' : term.kind;
    const { matched, missing } = WEIGHTS[isContext ? 'context' : kind];
    const factor = term.isIncidental ? INCIDENTAL_FACTOR : 1;
    const isModelName =
      kind === 'unknown' && keyTerms.slice(0, index).some((other) => hasConcept(other, 'compatible', 'work'));
    const orOffset = [-1, 1].find((offset) => hasConcept(keyTerms[index + offset], 'or'));
    return {
      term,
      isContext,
      matched: matched * factor,
      missing: missing * factor * lengthFactor * (isModelName ? UNLISTED_MODEL_FACTOR : 1),
      alternative: orOffset === undefined ? undefined : keyTerms[index + 2 * orOffset],
      neighbours: [-1, 1]
        .flatMap((offset) => terms[terms.indexOf(term) + offset] ?? [])
        .filter(
          (other) =>
            ['subject', 'property', 'quantity', 'field'].includes(other.kind) &&
            !contextTerms.includes(other),
        ),
    };
  });
}
