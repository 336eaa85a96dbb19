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
import type { SearchSuggestion } from './search.schema.js';
import { runSearchTask, runSizesTask, runSuggestionTask } from './search.tasks.js';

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
