import type { NameMatch } from '#text/lexicon.js';
import type { Reading } from '#text/reading.js';
import { hasArabicLetter } from '#text/words.js';
import type { CatalogIndex } from './catalog-index.js';
import { type ParsedWord, parseQueryWords } from './query-words.js';
import { getSearchLexicon } from './search-lexicon.js';

const COST_MARGIN = 0.12;

export interface QueryWord extends ParsedWord {
  /** The concepts that this word names alone. */
  names: NameMatch[];
}

/** One word, or the words of one name such as `power bank`. */
export interface QueryTerm {
  words: QueryWord[];
  names: NameMatch[];
  role: 'subject' | 'modifier' | 'stopword' | 'negation';
}

/** A word that sounds most like a product is not also a stop word: `shay` is شاي, and not شي. */
function matchNames(readingsByIndex: Reading[][], startIndex: number): NameMatch[] {
  return getSearchLexicon()
    .matchBestNames(readingsByIndex, startIndex, COST_MARGIN)
    .filter(({ concept }, nameIndex) => nameIndex === 0 || concept.kind !== 'stopword');
}

function getRole(words: QueryWord[], names: NameMatch[]): QueryTerm['role'] {
  const kind = names[0]?.concept.kind;
  if (kind === 'stopword' || kind === 'negation') {
    return kind;
  }
  // A store's name narrows a search as a colour does: "Khayt dress" does not ask for that store's belts.
  const isSubject =
    kind === undefined
      ? words.every(({ productIds }) => productIds.length === 0)
      : names.every(({ concept }) => concept.kind === 'product');
  return isSubject ? 'subject' : 'modifier';
}

export function parseQueryTerms(index: CatalogIndex, queryText: string): QueryTerm[] {
  const words = parseQueryWords(index, queryText).map((word) => ({
    ...word,
    names: matchNames([word.lexiconReadings], 0),
  }));
  const readingsByIndex = words.map((word) => word.lexiconReadings);

  const terms: QueryTerm[] = [];
  let startIndex = 0;
  while (startIndex < words.length) {
    const names = matchNames(readingsByIndex, startIndex);
    const endIndex = startIndex + (names[0]?.words.length ?? 1);
    const termWords = words.slice(startIndex, endIndex);
    terms.push({ words: termWords, names, role: getRole(termWords, names) });
    startIndex = endIndex;
  }
  return terms;
}

/** A French name that the catalogue also has, such as `pull` or `portable`, is taken for an English word. */
export function isEnglishTerm({ words, names }: QueryTerm): boolean {
  return (
    names.some((name) => name.language === 'en') ||
    words.every(
      ({ text, catalogReading }) =>
        !hasArabicLetter(catalogReading?.word ?? text) &&
        (catalogReading !== undefined || names.length === 0),
    )
  );
}
