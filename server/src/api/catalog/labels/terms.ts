import { hasDigit } from '#text/words.js';
import {
  type Colour,
  getLabelVocabulary,
  type Material,
  type Meaning,
  type Sense,
} from './label-vocabulary.js';
import { type Language, LANGUAGES, splitLabelWords } from './term-index.js';

/** A word or fixed phrase of a text, with everything that the vocabulary says it can be. */
export interface Term {
  senses: Sense[];
  colour: Colour | undefined;
  material: Material | undefined;
  /** A section of function-words.txt. */
  role: string | undefined;
}

const TURKISH_LETTER_PATTERN = /[ğışĞİŞ]/;

function createTerm(word: string, meanings: readonly Meaning[]): Term {
  const isCode = meanings.length === 0 && (word.length <= 2 || hasDigit(word));
  return {
    senses: meanings.filter((meaning) => meaning.kind === 'noun').map(({ sense }) => sense),
    colour: meanings.find((meaning) => meaning.kind === 'colour')?.colour,
    material: meanings.find((meaning) => meaning.kind === 'material')?.material,
    role: isCode ? 'filler' : meanings.find((meaning) => meaning.kind === 'function')?.role,
  };
}

/** French and Turkish shops borrow English names, so English is the fallback for each term. */
export function readTerms(text: string, language: Language): Term[] {
  const { meanings } = getLabelVocabulary();
  const words = splitLabelWords(text);
  const terms: Term[] = [];
  for (let index = 0; index < words.length;) {
    const ownMatch = language === 'en' ? undefined : meanings[language].findTerm(words, index);
    const englishMatch = meanings.en.findTerm(words, index);
    const match = (ownMatch?.wordCount ?? 0) >= (englishMatch?.wordCount ?? 0) ? ownMatch : englishMatch;
    terms.push(createTerm(words[index] ?? '', match?.values ?? []));
    index += match?.wordCount ?? 1;
  }
  return terms;
}

/** Whether the term cannot be a product's name: a colour, a material, a size, a model number. */
export function isQualifier(term: Term): boolean {
  return (
    (term.role !== undefined && term.role !== 'part') ||
    term.colour !== undefined ||
    term.material !== undefined
  );
}

function countKnownWords(words: string[], language: Language): number {
  const termIndex = getLabelVocabulary().meanings[language];
  // An ambiguous French or Turkish name may be an English word: thé, top.
  const isEvidence = (meaning: Meaning): boolean =>
    language === 'en' || meaning.kind !== 'noun' || !meaning.sense.needsContext;
  return words
    .flatMap((_word, index) => termIndex.findTerm(words, index) ?? [])
    .filter(({ values }) => values.some(isEvidence))
    .reduce((total, { wordCount }) => total + wordCount, 0);
}

/** Returns the languages that know the most words of text, English first. */
function listLikeliestLanguages(text: string): Language[] {
  if (TURKISH_LETTER_PATTERN.test(text)) {
    return ['tr'];
  }
  const words = splitLabelWords(text);
  const counts = LANGUAGES.map((language) => countKnownWords(words, language));
  return LANGUAGES.filter((_language, index) => counts[index] === Math.max(...counts));
}

/** The background decides for a name that is not plainly English, such as "Collier". */
export function detectLanguage(name: string, background: string): Language {
  const isEnglish = listLikeliestLanguages(name).every((language) => language === 'en');
  return isEnglish ? 'en' : (listLikeliestLanguages(`${name} ${background}`)[0] ?? 'en');
}
