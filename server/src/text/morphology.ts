import { stem } from 'porter2';
import { hasArabicLetter, hasDigit } from './words.js';

const ARTICLE_PATTERN = /^(?:و?[بعك]?ال|و?لل)(?=..)/;
const NOUN_SUFFIX_PATTERN = /(?<=...)(?:يات|ات|ان|ين|ون|يه|ه|ي|ا)$/;

// Conjunctions and prepositions, then the standard and Lebanese imperfect-tense prefixes.
const ARABIC_PREFIXES =
  'و ب ل ع ف وب ول هال ي ت ن ا م بي بت من يت تت ين تن مت وي وت لي لت لا بيت بتت بين بتن لتت ليت'.split(' ');
// Plural, dual and feminine endings, then the standard and Lebanese pronouns.
const ARABIC_SUFFIXES = 'ه ات ين ون ان ي يه ا و ها هن هم ن ك كن كم نا وا وه وها وني لي لو لا ني'.split(' ');
// The endings that replace a final ة.
const FEMININE_SUFFIXES = 'ات ي ا ت تو تا ته تها تي تك تن تهن تهم تين تان'.split(' ');
// The imperfect-tense prefixes for he and she, standard and Lebanese.
const VERB_PREFIXES = ['ي', 'ت', 'بي', 'بت'];
const VERB_PREFIX_PATTERN = /^[بل]?[يت](?=..)/;

export const INFLECTION_COST = { plural: 0.05, arabicEnding: 0.3, englishDerivation: 0.4 };
const AFFIX_COST = 0.15;
const AFFIX_LETTER_COST = 0.05;
const TWO_LETTER_BASE_COST = 0.25;

interface BaseForm {
  word: string;
  cost: number;
}

function removeArticle(word: string): string {
  return word.replace(ARTICLE_PATTERN, '');
}

/** Words with one stem are inflections of each other: Porter2 for English, light stemming for Arabic. */
export function stemWord(word: string): string {
  if (hasArabicLetter(word)) {
    return removeArticle(word).replace(NOUN_SUFFIX_PATTERN, '');
  }
  return hasDigit(word) ? word : stem(word);
}

/** Returns the regular English plural of word. */
export function formPlural(word: string): string {
  return /(?:[sxz]|[cs]h|[^aeiou]y)$/.test(word) ? `${word.replace(/y$/, 'i')}es` : `${word}s`;
}

function removePluralEnding(word: string): string {
  return removeArticle(word)
    .replace(/(?:ies|es|(?<!s)s|[ey])$/, '')
    .replace(/ات$/, 'ه');
}

/** For two words with one stem. `bags` is closer to `bag` than `leggings` is to `leg`. */
export function getInflectionCost(word: string, otherWord: string): number {
  if (removeArticle(word) === removeArticle(otherWord)) {
    return 0;
  }
  if (removePluralEnding(word) === removePluralEnding(otherWord)) {
    return INFLECTION_COST.plural;
  }
  return hasArabicLetter(word) ? INFLECTION_COST.arabicEnding : INFLECTION_COST.englishDerivation;
}

function getAffixCost(affix: string): number {
  return AFFIX_COST + affix.length * AFFIX_LETTER_COST;
}

function removeSuffixes({ word, cost }: BaseForm, suffixes: string[], replacement: string): BaseForm[] {
  return suffixes
    .filter((suffix) => word.endsWith(suffix))
    .map((suffix) => ({
      word: word.slice(0, -suffix.length) + replacement,
      cost: cost + getAffixCost(suffix),
    }));
}

/** Lists what may remain of an Arabic word without its affixes. Most are not words: check them in a dictionary. */
export function listArabicBaseForms(word: string): BaseForm[] {
  const unprefixedForms = [
    { word, cost: 0 },
    { word: removeArticle(word), cost: AFFIX_LETTER_COST },
    ...ARABIC_PREFIXES.filter((prefix) => word.startsWith(prefix)).map((prefix) => ({
      word: word.slice(prefix.length),
      cost: getAffixCost(prefix),
    })),
  ];
  return unprefixedForms
    .flatMap((form) => [
      form,
      ...removeSuffixes(form, ARABIC_SUFFIXES, ''),
      ...removeSuffixes(form, FEMININE_SUFFIXES, 'ه'),
    ])
    .filter((form) => form.word.length >= 2)
    .map((form) => (form.word.length === 2 ? { ...form, cost: form.cost + TWO_LETTER_BASE_COST } : form));
}

/** Lists an Arabic verb with each third-person prefix: `بيصغر` is also `يصغر` and `تصغر`. Any other word has none. */
export function listConjugations(word: string): string[] {
  return VERB_PREFIX_PATTERN.test(word)
    ? VERB_PREFIXES.map((prefix) => word.replace(VERB_PREFIX_PATTERN, prefix))
    : [];
}
