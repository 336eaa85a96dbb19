import { listFacetSizes } from '#api/catalog/products/facets.js';
import type { Database } from '#database/database.js';
import type { LocalizedText } from '#text/localized-text.js';
import { CatalogIndex } from './catalog-index.js';
import { ProductScores } from './product-scoring.js';
import { buildClauses } from './query-clauses.js';
import { describeInterpretation } from './query-interpretation.js';
import { parseQueryTerms } from './query-terms.js';
import { type SearchQuery, type SearchResult, selectResults } from './result-paging.js';
import { buildSuggestions } from './suggestions.js';

const indexesByDatabase = new WeakMap<Database, CatalogIndex>();

function getCurrentIndex(database: Database): CatalogIndex {
  let index = indexesByDatabase.get(database);
  if (index === undefined) {
    index = new CatalogIndex(database);
    indexesByDatabase.set(database, index);
  }
  index.applyChanges();
  return index;
}

export function searchProducts(
  database: Database,
  query: SearchQuery,
): { results: SearchResult[]; interpretation: LocalizedText | null } {
  const index = getCurrentIndex(database);
  const terms = parseQueryTerms(index, query.q);
  const scores = new ProductScores(index, buildClauses(index, terms));
  return {
    results: selectResults(index, scores, query),
    interpretation: describeInterpretation(index, terms),
  };
}

export function suggestQueries(database: Database, text: string): string[] {
  return buildSuggestions(getCurrentIndex(database), text);
}

export function listResultSizes(database: Database, query: SearchQuery): string[] {
  const index = getCurrentIndex(database);
  const { results } = searchProducts(database, query);
  return listFacetSizes(results.map(({ id }) => index.documents[id]?.facets ?? ''));
}
