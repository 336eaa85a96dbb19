import { hasArabicLetter } from '#text/words.js';
import { getAssistantLexicon } from '../assistant-lexicon.js';
import { isNumber, listUnitKinds } from './measures.js';
import { hasConcept, type QuestionTerm } from './question-analysis.js';

const MAX_COUNT = 1000;
// A larger number is a count only before a noun: "how much for 42?" is about a size.
const MAX_BARE_COUNT = 20;
// The Arabic dual: قميصين, shanten.
const DUAL_ENDING_PATTERN = /(?:ين|e[iy]?n|ayn)$/;

/** How many units of the product a question is about: 2 in "how much for two pairs?". */
export interface UnitCount {
  value: number;
  term: QuestionTerm;
}

export function isUnitTerm(term: QuestionTerm | undefined): boolean {
  return listUnitKinds(term?.words.at(-1)).length > 0 && !hasConcept(term, 'medium');
}

function parseValue({ words, concepts }: QuestionTerm): number {
  return Number([...words, ...concepts.flatMap(({ names }) => names.en)].find(isNumber));
}

function isDual({ words: [word = ''], concepts, isDefinite }: QuestionTerm): boolean {
  // `festen` is فستان, one dress.
  const mayBeSingular =
    getAssistantLexicon().dictionary.hasWord(word) ||
    (!hasArabicLetter(word) && concepts.some(({ names }) => names.ar.some((name) => name.endsWith('ن'))));
  return DUAL_ENDING_PATTERN.test(word) && concepts.length > 0 && !isDefinite && !mayBeSingular;
}

export function findUnitCount(terms: QuestionTerm[], productTerms: QuestionTerm[]): UnitCount | undefined {
  const isPriceQuestion = terms.some((term) => hasConcept(term, 'price', 'how much', 'total', 'amount'));
  const isSupplyQuestion = ['stock', 'enough'].every((id) => terms.some((term) => hasConcept(term, id)));
  const isCountedNoun = (term: QuestionTerm | undefined): boolean =>
    hasConcept(term, 'piece', 'box', 'bottle', 'jar', 'set') || productTerms.some((other) => other === term);

  function getCount(term: QuestionTerm, index: number): number | undefined {
    const [previousTerm, nextTerm] = [terms[index - 1], terms[index + 1]];
    const value = parseValue(term);
    if (Number.isNaN(value)) {
      return isCountedNoun(term) && isDual(term) ? 2 : undefined;
    }
    if (
      !Number.isInteger(value) ||
      value < 1 ||
      value > MAX_COUNT ||
      hasConcept(previousTerm, 'size') ||
      isUnitTerm(nextTerm)
    ) {
      return undefined;
    }
    // "A 12" is a size, and "iPhone 6" a model.
    const isName = previousTerm?.kind === 'subject' || /^an?$/.test(previousTerm?.words.at(-1) ?? '');
    const isBareCount = (isPriceQuestion || hasConcept(previousTerm, 'buy')) && value <= MAX_BARE_COUNT;
    const isBeforeNoun = isCountedNoun(nextTerm) || nextTerm?.words[0] === 'of';
    return (!isName && (isBareCount || isBeforeNoun || isSupplyQuestion)) ||
      hasConcept(nextTerm, 'piece') ||
      term.kind !== 'number'
      ? value
      : undefined;
  }

  // "The 2" is a size or a model.
  return terms.flatMap((term, index) => {
    const value =
      (term.isDefinite && term.kind === 'number') || term.kind === 'stopword'
        ? undefined
        : getCount(term, index);
    return value === undefined ? [] : { value, term };
  })[0];
}
