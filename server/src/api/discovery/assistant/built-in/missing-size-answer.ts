import type { AssistantReply } from '../product-assistant.js';
import { ANSWER_MESSAGES } from './answer.messages.js';
import { formatFact } from './fact-answers.js';
import { listUnitKinds } from './measures.js';
import { joinSentences } from './option-formatting.js';
import type { ProductFacts } from './product-facts.js';
import { listSizeFacts } from './product-references.js';
import { hasConcept, occursIn, type QuestionTerm } from './question-analysis.js';
import type { ParsedQuestion } from './question-parsing.js';

const PURCHASE_IDS = ['price', 'stock', 'there', 'come'];

/** True if terms ask only for a price or for availability. "Per 100 ml" asks for a rate. */
function isPurchaseQuestion(terms: QuestionTerm[]): boolean {
  return (
    terms.some((term) => hasConcept(term, ...PURCHASE_IDS)) &&
    terms.every(
      (term) =>
        hasConcept(term, ...PURCHASE_IDS, 'how much', 'size', 'bottle', 'jar') ||
        (term.kind === 'stopword' && term.words[0] !== 'per'),
    )
  );
}

/** Answers "how much is the 100 ml?" for a product with one variant, whose title or details state another volume. */
export function answerMissingSize(question: ParsedQuestion, facts: ProductFacts): AssistantReply | undefined {
  const { product, productTerms, locale } = question;
  const terms = question.terms.filter((term) => !productTerms.includes(term));
  const unitIndex = terms.findIndex(
    (term, index) => listUnitKinds(term.words[0]).includes('volume') && terms[index - 1]?.kind === 'number',
  );
  const unit = terms[unitIndex];
  if (
    unit === undefined ||
    product.variants.length > 1 ||
    !isPurchaseQuestion(terms.toSpliced(unitIndex - 1, 2))
  ) {
    return undefined;
  }
  const sizeFact = listSizeFacts(facts).find((fact) => fact.measures.length > 0 && occursIn(unit, fact));
  return (
    sizeFact && {
      answer: joinSentences([ANSWER_MESSAGES[locale].describeMissingOption(), formatFact(sizeFact, locale)]),
      sources: [sizeFact.source],
    }
  );
}
