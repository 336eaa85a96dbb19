import type { NameMatch } from '../../text/lexicon.js';
import type { CatalogIndex } from './catalog-index.js';
import {
  inflectPhrase,
  listConceptPhrases,
  listJoinedPhrases,
  listSplitPhrases,
  removeRedundantPhrases,
  scalePhrases,
  type Phrase,
} from './query-phrases.js';
import { isEnglishTerm, type QueryTerm, type QueryWord } from './query-terms.js';

const FRENCH_HOMOGRAPH_WEIGHT = 0.55;
const PART_OF_NAME_WEIGHT = 0.85;

/** One word of the query, which a product matches by containing any of phrases. */
export interface Clause {
  phrases: Phrase[];
  /** excluded: the word follows "without". absent: phrases such as "no straw", which say that the product lacks it. */
  role: 'subject' | 'modifier' | 'excluded' | 'absent';
}

function listLiteralPhrases(index: CatalogIndex, word: QueryWord, queryWords: QueryWord[]): Phrase[] {
  const position = queryWords.indexOf(word);
  return [
    ...inflectPhrase(index, [word.text], 1),
    ...(word.names.length === 0 && word.catalogReading
      ? inflectPhrase(index, [word.catalogReading.word])
      : []),
    ...listSplitPhrases(index, word.text),
    ...listJoinedPhrases(index, queryWords[position - 1]?.text, word.text),
    ...listJoinedPhrases(index, word.text, queryWords[position + 1]?.text),
  ];
}

function listSynonymPhrases(index: CatalogIndex, names: NameMatch[], isEnglishQuery: boolean): Phrase[] {
  const lowestCost = names[0]?.cost ?? 0;
  return names.flatMap(({ concept, language, cost }) =>
    scalePhrases(
      listConceptPhrases(index, concept),
      isEnglishQuery && language === 'fr' ? FRENCH_HOMOGRAPH_WEIGHT : 1 - (cost - lowestCost),
    ),
  );
}

function listAbsencePhrases(index: CatalogIndex, { text, catalogReading }: QueryWord): Phrase[] {
  const word = catalogReading?.word ?? text;
  return [
    ...['without', 'no', 'non', 'بدون', 'دون', 'بلا'].map((negation) => [negation, word]),
    [word, 'free'],
    [word, 'not', 'included'],
    [`${word.replace(/s$/, '')}less`],
    [`un${word.replace(/e?s?$/, '')}ed`],
  ].flatMap((words) => inflectPhrase(index, words));
}

export function buildClauses(index: CatalogIndex, terms: QueryTerm[]): Clause[] {
  const queryWords = terms.flatMap((term) => term.words);
  const isEnglishQuery = terms.every(isEnglishTerm);
  const clauses: Clause[] = [];
  let isNegated = false;

  for (const { words, names, role } of terms) {
    if (role === 'stopword' || role === 'negation') {
      // A stop word after the excluded words ends the negation: "without straw for kids".
      isNegated = role === 'negation' ? clauses.length > 0 : isNegated && clauses.at(-1)?.role !== 'excluded';
      continue;
    }
    const termPhrases = listSynonymPhrases(index, names, isEnglishQuery);
    const contentWords = words.filter((word) => word.names[0]?.concept.kind !== 'stopword');
    for (const word of contentWords.length > 0 ? contentWords : words) {
      const wordPhrases = words.length > 1 ? listSynonymPhrases(index, word.names, isEnglishQuery) : [];
      const phrases = removeRedundantPhrases([
        ...listLiteralPhrases(index, word, queryWords),
        ...termPhrases,
        ...scalePhrases(wordPhrases, PART_OF_NAME_WEIGHT),
      ]);
      if (isNegated) {
        clauses.push({ phrases: listAbsencePhrases(index, word), role: 'absent' });
      }
      clauses.push({ phrases, role: isNegated ? 'excluded' : role });
    }
  }

  // A query of stop words alone, such as `AND`, is searched as it is.
  return clauses.length > 0
    ? clauses
    : queryWords.map(({ text }) => ({ phrases: inflectPhrase(index, [text]), role: 'subject' }));
}
