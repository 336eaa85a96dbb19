import type { StorageContext } from '../../storage.js';
import { listProductSummaries, listProductSummariesByIds } from '../products/product-summaries.repository.js';
import type { ProductList, ProductListQuery } from '../products/products.schema.js';
import type { SearchSuggestion } from './search.schema.js';
import type { searchProductIds, suggestQueries } from './search.worker.js';

const WORKER_URL = new URL('./search.worker.js', import.meta.url);

export async function listProducts(
  { database, workerPools }: StorageContext,
  query: ProductListQuery,
): Promise<ProductList> {
  if (query.q === undefined || query.q === '') {
    return { ...listProductSummaries(database, query), interpretation: null };
  }
  const page = await workerPools.runTask<typeof searchProductIds>(WORKER_URL, 'searchProductIds', query);
  return { ...page, items: listProductSummariesByIds(database, page.items) };
}

export async function listSearchSuggestions(
  { workerPools }: StorageContext,
  queryText: string,
): Promise<SearchSuggestion[]> {
  const texts = await workerPools.runTask<typeof suggestQueries>(WORKER_URL, 'suggestQueries', queryText);
  return texts.map((text) => ({ text }));
}
