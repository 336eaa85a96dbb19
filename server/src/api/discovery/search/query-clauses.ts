import type { NameMatch } from '#text/lexicon.js';
import type { CatalogIndex } from './catalog-index.js';
import {
  inflectPhrase,
  listConceptPhrases,
  listOtherSensePhrases,
  type Phrase,
  removeRedundantPhrases,
  scalePhrases,
} from './query-phrases.js';
import { isEnglishTerm, type QueryTerm, type QueryWord } from './query-terms.js';
import { isHomograph } from './search-lexicon.js';

// The weight of the less likely sense of a word that is both French and English.
const FRENCH_HOMOGRAPH_WEIGHT = 0.55;
// The weight of the French sense when no other word shows the language. It is high enough for a strong match.
const AMBIGUOUS_HOMOGRAPH_WEIGHT = 0.72;
const COST_PENALTY = 2;
const PART_OF_NAME_WEIGHT = 0.85;
// A stop word occurs in nearly every product, so each one costs a scan of the whole index.
const MAX_STOP_WORD_COUNT = 3;

/** One word of the query, which a product matches by containing any of phrases. */
export interface Clause {
  phrases: Phrase[];
  /** True if the vocabulary has the word as a kind of product, such as `sofa`. */
  isProductKind?: boolean;
  /** These products match whatever their text. */
  productIds?: number[];
  /** A title with one of these has the word, but names another kind of product. */
  otherSensePhrases?: Phrase[];
  /**
   * subject: names the product. qualifier: another noun. modifier: a colour, material, audience or style.
   * excluded: follows "without". absent: phrases such as "no straw", which say that the product lacks it.
   */
  role: 'subject' | 'qualifier' | 'modifier' | 'excluded' | 'absent';
}

function listLiteralPhrases(index: CatalogIndex, word: QueryWord): Phrase[] {
  return [
    ...inflectPhrase(index, [word.text], 1),
    ...(word.names.length === 0 && word.catalogReading
      ? inflectPhrase(index, [word.catalogReading.word])
      : []),
    ...word.respellings,
  ];
}

function isFrenchHomograph(name: NameMatch): boolean {
  return name.language === 'fr' && isHomograph(name);
}

/** `baskets` means sneakers in "baskets blanches", may do so alone, and does not in "storage baskets". */
function getFrenchHomographWeight(terms: QueryTerm[]): number {
  if (!terms.every(isEnglishTerm)) {
    return 1;
  }
  const hasEnglishName = terms.some(
    ({ names }) => names.length > 0 && names.every(({ language }) => language === 'en'),
  );
  return hasEnglishName ? 0 : AMBIGUOUS_HOMOGRAPH_WEIGHT;
}

function listSynonymPhrases(index: CatalogIndex, names: NameMatch[], frenchWeight: number): Phrase[] {
  const lowestCost = names[0]?.cost ?? 0;
  return names.flatMap((name) => {
    const weight = isFrenchHomograph(name) ? frenchWeight : 1;
    return weight === 0
      ? []
      : scalePhrases(
          listConceptPhrases(index, name.concept),
          weight - COST_PENALTY * (name.cost - lowestCost),
        );
  });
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

function buildTermClauses(
  index: CatalogIndex,
  term: QueryTerm,
  terms: QueryTerm[],
  role: Clause['role'],
): Clause[] {
  const { words, names } = term;
  const frenchWeight = getFrenchHomographWeight(terms);
  const isFrenchSense = frenchWeight === 1 && names.some(isFrenchHomograph);
  const termPhrases = listSynonymPhrases(index, names, frenchWeight);
  const productName = names.find(({ concept }) => concept.kind === 'product');
  const otherSensePhrases =
    productName && words.length === 1 ? listOtherSensePhrases(index, productName.concept) : [];
  const isProductKind = productName !== undefined && role === 'subject';
  const contentWords = words.filter((word) => word.names[0]?.concept.kind !== 'stopword');

  return (contentWords.length > 0 ? contentWords : words).flatMap((word): Clause[] => {
    const wordPhrases = words.length > 1 ? listSynonymPhrases(index, word.names, frenchWeight) : [];
    const phrases = removeRedundantPhrases([
      ...scalePhrases(listLiteralPhrases(index, word), isFrenchSense ? FRENCH_HOMOGRAPH_WEIGHT : 1),
      ...termPhrases,
      ...scalePhrases(wordPhrases, PART_OF_NAME_WEIGHT),
    ]);
    const clause = { phrases, productIds: word.productIds, otherSensePhrases, isProductKind, role };
    return role === 'excluded'
      ? [{ phrases: listAbsencePhrases(index, word), role: 'absent' }, clause]
      : [clause];
  });
}

/** Arabic and French name the product first: "chargeur téléphone" asks for a charger. */
function findHeadTerm(terms: QueryTerm[]): QueryTerm | undefined {
  return terms.every(isEnglishTerm)
    ? undefined
    : terms.find(({ names }) => names.some(({ concept }) => concept.kind === 'product'));
}

/** A query of stop words alone, such as `AND`, is searched as it is. */
function buildStopWordClauses(index: CatalogIndex, terms: QueryTerm[]): Clause[] {
  const words = new Set(terms.flatMap((term) => term.words.map(({ text }) => text)));
  return [...words]
    .slice(0, MAX_STOP_WORD_COUNT)
    .map((word) => ({ phrases: inflectPhrase(index, [word]), role: 'subject' }));
}

export function buildClauses(index: CatalogIndex, terms: QueryTerm[]): Clause[] {
  const headTerm = findHeadTerm(terms.filter(({ role }) => role === 'subject' || role === 'modifier'));
  const clauses: Clause[] = [];
  let isNegated = false;

  for (const term of terms) {
    if (term.role === 'negation') {
      isNegated = clauses.length > 0;
    } else if (term.role === 'stopword') {
      // A stop word after the excluded words ends the negation: "without straw for kids".
      isNegated &&= clauses.at(-1)?.role !== 'excluded';
    } else {
      const otherRole = term.role === 'subject' && headTerm !== undefined ? 'qualifier' : term.role;
      const role = term === headTerm ? 'subject' : otherRole;
      clauses.push(...buildTermClauses(index, term, terms, isNegated ? 'excluded' : role));
    }
  }

  return clauses.length > 0 ? clauses : buildStopWordClauses(index, terms);
}

export function isRequiredClause({ role }: Clause): boolean {
  return role !== 'excluded' && role !== 'absent';
}
