import { listFacetSizes } from '#api/catalog/products/facets.js';
import type { Database } from '#database/database.js';
import type { LocalizedText } from '#text/localized-text.js';
import { createDatabaseSingleton } from '#workers/database-singleton.js';
import { CatalogIndex } from './catalog-index.js';
import { ProductScores } from './product-scoring.js';
import { buildClauses } from './query-clauses.js';
import { describeInterpretation } from './query-interpretation.js';
import { parseQueryTerms, type QueryTerm } from './query-terms.js';
import { type SearchQuery, type SearchResult, selectResults } from './result-paging.js';
import { buildSuggestions } from './suggestions.js';

// With fewer good matches than this, the next best ones are listed too.
const MIN_RESULT_COUNT = 20;
const PRELOADED_DOCUMENT_COUNT = 500;

const getCatalogIndex = createDatabaseSingleton((database) => new CatalogIndex(database));

function getCurrentIndex(database: Database): CatalogIndex {
  const index = getCatalogIndex(database);
  index.applyChanges();
  return index;
}

/** Lists the stores that the query names in full, then those whose name has all of its words. */
function listStoreIds({ storeNames }: CatalogIndex, terms: QueryTerm[]): number[] {
  const listWords = (someTerms: QueryTerm[]): string[] =>
    someTerms.flatMap(({ words }) => words.map(({ text }) => text));
  const stores = [
    ...storeNames.listNamedStores(listWords(terms)),
    ...storeNames.listStoresWithWords(listWords(terms.filter(({ role }) => role !== 'stopword'))),
  ];
  return [...new Set(stores.map(({ id }) => id))];
}

export function searchProducts(
  database: Database,
  query: SearchQuery,
): { results: SearchResult[]; interpretation: LocalizedText | null; storeIds: number[] } {
  const index = getCurrentIndex(database);
  const terms = parseQueryTerms(index, query.q);
  const scores = new ProductScores(index, buildClauses(index, terms));
  const isSkuOrStoreName = terms.every(({ words }) => words.every(({ productIds }) => productIds.length > 0));
  return {
    results: selectResults(index, scores, query, isSkuOrStoreName ? 1 : MIN_RESULT_COUNT),
    interpretation: isSkuOrStoreName ? null : describeInterpretation(index, terms),
    storeIds: listStoreIds(index, terms),
  };
}

export function suggestQueries(database: Database, text: string): string[] {
  return buildSuggestions(getCurrentIndex(database), text);
}

/** Lists the sizes of the best matches only. */
export function listResultSizes(database: Database, query: SearchQuery): string[] {
  const index = getCurrentIndex(database);
  const scores = new ProductScores(index, buildClauses(index, parseQueryTerms(index, query.q)));
  const results = selectResults(index, scores, query, 1);
  return listFacetSizes(results.map(({ id }) => index.getDocument(id)?.facets ?? ''));
}

/** Caches the next part of what searches would otherwise read on first use. Returns false if nothing is left. */
export function runPreloadStep(database: Database, stepIndex: number): boolean {
  const index = getCurrentIndex(database);
  const firstId = stepIndex * PRELOADED_DOCUMENT_COUNT;
  const word = index.frequentWords[stepIndex];
  index.cacheDocuments(firstId, firstId + PRELOADED_DOCUMENT_COUNT - 1);
  if (word !== undefined) {
    index.getOccurrences(word);
  }
  return word !== undefined || firstId < index.getIdCount();
}
