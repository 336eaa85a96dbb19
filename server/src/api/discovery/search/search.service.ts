import { listFacetSizes, SIZE_SAMPLE_PRODUCT_COUNT } from '#api/catalog/products/facets.js';
import {
  getPriceBounds,
  listNewestFacets,
  listProductSummaries,
  listProductSummariesByIds,
} from '#api/catalog/products/product-summaries.repository.js';
import type { ProductList, ProductListQuery, SizeListQuery } from '#api/catalog/products/products.schema.js';
import { findStoreById } from '#api/catalog/stores/stores.repository.js';
import { createPage } from '#database/pages.js';
import type { StorageContext } from '#storage.js';
import { defineWorkerTask, type WorkerModule } from '#workers/worker-task.js';
import type { SearchSuggestion } from './search.schema.js';
import type * as searchExports from './search.worker.js';

const searchWorker: WorkerModule<typeof searchExports> = {
  url: new URL('./search.worker.js', import.meta.url),
  threadLifetime: 'permanent',
};
const runSearchTask = defineWorkerTask(searchWorker, 'searchProducts');
const runSizesTask = defineWorkerTask(searchWorker, 'listResultSizes');
const runSuggestionTask = defineWorkerTask(searchWorker, 'suggestQueries');

export async function listProducts(
  { database, workerPools }: StorageContext,
  query: ProductListQuery,
): Promise<ProductList> {
  if (query.q === undefined || query.q === '') {
    return { ...listProductSummaries(database, query), interpretation: null, stores: [] };
  }
  const { results, interpretation, storeIds } = await runSearchTask(workerPools, {
    ...query,
    ...getPriceBounds(query),
    q: query.q,
  });
  const { items: productIds, nextCursor } = createPage(
    results,
    query.limit,
    ({ id }) => id,
    ({ id, rank }) => [id, rank],
  );
  const stores = storeIds.flatMap((storeId) => findStoreById(database, String(storeId)) ?? []);
  return { items: listProductSummariesByIds(database, productIds), nextCursor, interpretation, stores };
}

export async function listSizeOptions(
  { database, workerPools }: StorageContext,
  { q, ...scope }: SizeListQuery,
): Promise<{ size: string }[]> {
  const query = { ...scope, sort: 'newest', limit: SIZE_SAMPLE_PRODUCT_COUNT } as const;
  const sizes = q
    ? await runSizesTask(workerPools, { ...query, ...getPriceBounds(query), q })
    : listFacetSizes(listNewestFacets(database, scope, query.limit));
  return sizes.map((size) => ({ size }));
}

export async function listSearchSuggestions(
  { workerPools }: StorageContext,
  queryText: string,
): Promise<SearchSuggestion[]> {
  const texts = await runSuggestionTask(workerPools, queryText);
  return texts.map((text) => ({ text }));
}

/** Starts the worker thread and loads the index, so that the first query does not wait for it. */
export async function preloadSearchIndex(context: StorageContext): Promise<void> {
  await listSearchSuggestions(context, '');
}
