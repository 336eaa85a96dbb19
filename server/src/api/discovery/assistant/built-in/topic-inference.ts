import { getConcept } from '../assistant-lexicon.js';
import { hasConcept, type QuestionTerm } from './question-analysis.js';

/** A term with one of conceptIds stands for topicId if the question's other terms pass appliesTo. */
interface TopicRule {
  conceptIds: string[];
  topicId: string;
  appliesTo: (otherTerms: QuestionTerm[], term: QuestionTerm) => boolean;
}

function createConceptTest(...conceptIds: string[]): TopicRule['appliesTo'] {
  return (terms) => terms.some((term) => hasConcept(term, ...conceptIds));
}

/** "Is it real leather?" asks about the leather, but "is it real?" about the product. */
function lacksSubject(terms: QuestionTerm[]): boolean {
  return !terms.some(({ kind, concepts }) => kind === 'subject' && concepts.length > 0);
}

/** True for "is the size small?". False for "small?", "and small?" and "is there a small?". */
function isSizeJudgement(terms: QuestionTerm[], { isDefinite, words }: QuestionTerm): boolean {
  const isLetter = words.join().length === 1;
  return (
    !isDefinite &&
    !isLetter &&
    terms.some((term) => !hasConcept(term, 'and', 'size') || term.isDefinite) &&
    !terms.some((term) => hasConcept(term, 'there', 'and')) &&
    terms.every(
      (term) =>
        ['stopword', 'generic'].includes(term.kind) ||
        hasConcept(term, 'size', 'fit', 'true to size', 'work', 'small', 'large'),
    )
  );
}

// The first rule that applies wins.
const TOPIC_RULES: TopicRule[] = [
  { conceptIds: ['made', 'from'], topicId: 'origin', appliesTo: createConceptTest('where') },
  { conceptIds: ['made'], topicId: 'brand', appliesTo: createConceptTest('who') },
  { conceptIds: ['price'], topicId: 'cheapest', appliesTo: createConceptTest('least') },
  { conceptIds: ['genuine'], topicId: 'authenticity', appliesTo: lacksSubject },
  { conceptIds: ['size up'], topicId: 'size', appliesTo: createConceptTest('there', 'stock') },
  { conceptIds: ['size up'], topicId: 'true to size', appliesTo: () => true },
  { conceptIds: ['small', 'large'], topicId: 'true to size', appliesTo: isSizeJudgement },
];

/** Resolves the words whose meaning depends on the rest of the question. productTerms only name the product. */
export function inferTopics(terms: QuestionTerm[], productTerms: QuestionTerm[]): QuestionTerm[] {
  const isProductNoun = (term: QuestionTerm): boolean =>
    productTerms.includes(term) && term.concepts.some(({ kind }) => kind === 'product');
  return terms.map((term) => {
    const otherTerms = terms.filter((other) => other !== term && !isProductNoun(other));
    const rule = TOPIC_RULES.find(
      ({ conceptIds, appliesTo }) => hasConcept(term, ...conceptIds) && appliesTo(otherTerms, term),
    );
    if (rule === undefined) {
      return term;
    }
    const topic = getConcept(rule.topicId);
    return { ...term, kind: topic.kind === 'field' ? 'field' : 'property', concepts: [topic], stems: [] };
  });
}
