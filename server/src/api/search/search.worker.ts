import type { Database } from '../../database/database.js';
import type { Page } from '../../http/pagination.js';
import type { ProductList, ProductListQuery } from '../products/products.schema.js';
import { CatalogIndex } from './catalog-index.js';
import { ProductScores } from './product-scoring.js';
import { buildClauses } from './query-clauses.js';
import { describeInterpretation } from './query-interpretation.js';
import { parseQueryTerms } from './query-terms.js';
import { selectResultPage } from './result-paging.js';
import { buildSuggestions } from './suggestions.js';

const indexesByDatabase = new WeakMap<Database, CatalogIndex>();

function getCurrentIndex(database: Database): CatalogIndex {
  const index = indexesByDatabase.get(database) ?? new CatalogIndex(database);
  indexesByDatabase.set(database, index);
  index.applyChanges();
  return index;
}

export function searchProductIds(
  database: Database,
  query: ProductListQuery,
): Page<number> & Pick<ProductList, 'interpretation'> {
  const index = getCurrentIndex(database);
  const terms = parseQueryTerms(index, query.q ?? '');
  const scores = new ProductScores(index, buildClauses(index, terms));
  return { ...selectResultPage(index, scores, query), interpretation: describeInterpretation(index, terms) };
}

export function suggestQueries(database: Database, text: string): string[] {
  return buildSuggestions(getCurrentIndex(database), text);
}
