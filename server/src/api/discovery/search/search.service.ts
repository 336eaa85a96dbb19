import {
  getPriceBounds,
  listProductSummaries,
  listProductSummariesByIds,
} from '#api/catalog/products/product-summaries.repository.js';
import type { ProductList, ProductListQuery } from '#api/catalog/products/products.schema.js';
import { createPage } from '#database/pages.js';
import type { StorageContext } from '#storage.js';
import type { SearchSuggestion } from './search.schema.js';
import type { searchProducts, suggestQueries } from './search.worker.js';

const WORKER_URL = new URL('./search.worker.js', import.meta.url);

export async function listProducts(
  { database, workerPools }: StorageContext,
  query: ProductListQuery,
): Promise<ProductList> {
  if (query.q === undefined || query.q === '') {
    return { ...listProductSummaries(database, query), interpretation: null };
  }
  const { results, interpretation } = await workerPools.runTask<typeof searchProducts>(
    WORKER_URL,
    'searchProducts',
    {
      ...query,
      ...getPriceBounds(query),
      q: query.q,
    },
  );
  const { items: productIds, nextCursor } = createPage(
    results,
    query.limit,
    ({ id }) => id,
    ({ id, rank }) => [id, rank],
  );
  return { items: listProductSummariesByIds(database, productIds), nextCursor, interpretation };
}

export async function listSearchSuggestions(
  { workerPools }: StorageContext,
  queryText: string,
): Promise<SearchSuggestion[]> {
  const texts = await workerPools.runTask<typeof suggestQueries>(WORKER_URL, 'suggestQueries', queryText);
  return texts.map((text) => ({ text }));
}

/** Starts the worker thread and loads the index, so that the first shopper who searches does not wait for it. */
export async function preloadSearchIndex(context: StorageContext): Promise<void> {
  await listSearchSuggestions(context, '');
}
