import type { NameMatch } from '#text/lexicon.js';
import type { Locale, LocalizedText } from '#text/localized-text.js';
import type { CatalogIndex } from './catalog-index.js';
import { listNamePhrases } from './query-phrases.js';
import { isEnglishTerm, type QueryTerm } from './query-terms.js';

const FEMININE_NOUN_PATTERN = /^\S+(?:ة|ات)(?: |$)/;
const FEMININE_ADJECTIVE_PATTERN = /^\S+(?:ة|اء)$/;

function isReinterpreted(term: QueryTerm): boolean {
  const isTranslated =
    term.names.length > 0
      ? !isEnglishTerm(term)
      : term.words.some(({ catalogReading }) => catalogReading?.method === 'transliteration');
  return isTranslated || term.words.some(({ isCorrected }) => isCorrected);
}

/** Of an ambiguous word's concepts, prefers one that the catalogue has. */
function selectName(
  index: CatalogIndex,
  { names }: QueryTerm,
  isEnglishQuery: boolean,
): NameMatch | undefined {
  const preferredNames = names.filter((name) => (name.language === 'en') === isEnglishQuery);
  const candidates = isEnglishQuery ? preferredNames : [...preferredNames, ...names];
  return candidates.find((name) => listNamePhrases(index, name.concept).length > 0) ?? candidates[0];
}

/** Returns null if the query was searched as it was typed. */
export function describeInterpretation(index: CatalogIndex, queryTerms: QueryTerm[]): LocalizedText | null {
  const terms = queryTerms.filter((term) => term.role !== 'stopword');
  if (!terms.some(isReinterpreted)) {
    return null;
  }
  const isEnglishQuery = queryTerms.every(isEnglishTerm);

  function formatTerm(term: QueryTerm, locale: Locale, isFeminine = false): string {
    const name = selectName(index, term, isEnglishQuery);
    if (name === undefined) {
      return term.words.map(({ text, catalogReading }) => catalogReading?.word ?? text).join(' ');
    }
    if (locale === 'en' && name.language === 'en') {
      return name.text;
    }
    const [label = name.text, feminineLabel = ''] = name.concept.names[locale];
    return isFeminine && FEMININE_ADJECTIVE_PATTERN.test(feminineLabel) ? feminineLabel : label;
  }

  const negationIndex = terms.findIndex((term) => term.role === 'negation');
  const negatedTerms = negationIndex === -1 ? [] : terms.splice(negationIndex);
  const subjects = terms.filter((term) => term.role === 'subject');
  const modifiers = terms.filter((term) => term.role === 'modifier');
  // The head noun comes last in English, and first in Arabic and French.
  const headFirstSubjects = isEnglishQuery ? subjects.toReversed() : subjects;
  const englishTerms = isEnglishQuery
    ? queryTerms
    : [...modifiers.toReversed(), ...subjects.toReversed(), ...negatedTerms];
  const arabicSubject = headFirstSubjects.map((term) => formatTerm(term, 'ar')).join(' ');
  const isFeminine = FEMININE_NOUN_PATTERN.test(arabicSubject);
  return {
    en: englishTerms.map((term) => formatTerm(term, 'en')).join(' '),
    ar: [
      arabicSubject,
      ...modifiers.map((term) => formatTerm(term, 'ar', isFeminine)),
      ...negatedTerms.map((term) => formatTerm(term, 'ar')),
    ]
      .join(' ')
      .trim(),
  };
}
