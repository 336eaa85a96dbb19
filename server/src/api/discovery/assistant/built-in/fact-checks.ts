import { findAnswerType, hasNumber, hasValue } from './answer-types.js';
import type { Fact } from './product-facts.js';
import { hasConcept, type QuestionTerm } from './question-analysis.js';
import type { ParsedQuestion } from './question-parsing.js';
import { getMatchStrength } from './term-matching.js';
import type { WeightedTerm } from './term-weights.js';
import { mentionsConcept } from './text-analysis.js';

// The first word of a name that is a question by itself: "how long", "كم ساعة".
const INTERROGATIVE_PATTERN = /^(?:how|what|كم|قديش|ما)$/;

/** False for a question that "yes" or "no" answers. */
function isOpenQuestion(terms: QuestionTerm[]): boolean {
  return terms.some(
    (term) =>
      hasConcept(term, 'what', 'how much', 'how many', 'amount') ||
      INTERROGATIVE_PATTERN.test(term.words[0] ?? ''),
  );
}

/** A term with several meanings needs a fact of the right type for only one of them. */
function hasAskedType(fact: Fact, { concepts }: QuestionTerm, isOpen: boolean): boolean {
  const typedConcepts = concepts.filter((concept) => {
    const type = findAnswerType(concept);
    return type !== undefined && (isOpen || !type.isOpenOnly);
  });
  return (
    typedConcepts.length === 0 ||
    concepts.some((concept) =>
      typedConcepts.includes(concept)
        ? hasValue(fact, concept)
        : concept.kind === 'relation' || fact.concepts.has(concept),
    )
  );
}

/** "Length 30 cm" does not answer "how long is the strap?". */
function isMissingPart(term: QuestionTerm, fact: Fact): boolean {
  const isPart = term.isDefinite && !term.isIncidental && ['subject', 'unknown'].includes(term.kind);
  return isPart && getMatchStrength(term, fact) === 0;
}

/** "A pearl button" does not answer "is the pearl real?", but "cultured pearls" and "Material: glass" may. */
function lacksGenuineness(keyTerms: QuestionTerm[], fact: Fact): boolean {
  const genuineTerm = keyTerms.find((term) => hasConcept(term, 'genuine'));
  // In "can it bake real cookies?", `real` is not the topic.
  const isTopic =
    keyTerms.filter((term) => !hasConcept(term, 'genuine', 'or') && term.kind !== 'generic').length === 1;
  return (
    genuineTerm !== undefined &&
    isTopic &&
    getMatchStrength(genuineTerm, fact) === 0 &&
    !mentionsConcept(fact.label, 'material')
  );
}

/** False if the fact is the wrong kind of statement for the question, whatever words they share. */
export function canAnswer(fact: Fact, { terms }: ParsedQuestion, weightedTerms: WeightedTerm[]): boolean {
  const isAboutModel = terms.some((term) => hasConcept(term, 'model in the photo'));
  const keyTerms = weightedTerms.filter(({ isContext }) => !isContext).map(({ term }) => term);
  // In "how thick is the metal?", only the thickness is asked for.
  const hasProperty = keyTerms.some(({ kind }) => kind === 'property' || kind === 'quantity');
  const askedTerms = keyTerms.filter(({ kind }) => !hasProperty || kind !== 'subject');
  const isOpen = isOpenQuestion(terms) || askedTerms.length === 1;
  // `heel` implies `height`, so a fact need not name the height, but it must still give one.
  const hasImpliedQuantity =
    isOpenQuestion(terms) &&
    weightedTerms.some(({ term, isContext }) => isContext && term.kind === 'quantity');
  return (
    mentionsConcept(fact, 'model in the photo') === isAboutModel &&
    (!hasImpliedQuantity || hasNumber(fact)) &&
    !(isOpenQuestion(terms) && keyTerms.some((term) => isMissingPart(term, fact))) &&
    !lacksGenuineness(keyTerms, fact) &&
    askedTerms.every((term) => term.isIncidental || hasAskedType(fact, term, isOpen))
  );
}
