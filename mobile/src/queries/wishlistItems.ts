import { noop, type InfiniteData, type QueryClient } from '@tanstack/react-query';
import { listWishlistItems } from 'wislet-client/api';
import { DAY_MS } from 'wislet-client/time';
import type { Wishlist, WishlistCollection, WishlistItem } from 'wislet-client/types';
import { staleTimesMs } from './core/createQueryClient';
import { keepOffline } from './core/persistence';
import { createPagedQueryOptions, type Page, type PagedQueryOptions } from './core/usePagedQuery';
import { queryKeys } from './queryKeys';

const ITEM_PAGE_SIZE = 50;
const MAX_ITEM_COUNT = 1000;
const MAX_PAGE_COUNT = MAX_ITEM_COUNT / ITEM_PAGE_SIZE;
const MAX_OFFLINE_COPY_AGE_MS = DAY_MS;

export function createItemsQueryOptions(collectionId: string): PagedQueryOptions<Page<WishlistItem>> {
  return {
    queryKey: queryKeys.wishlistItems(collectionId),
    fetchPage: (cursor) =>
      listWishlistItems({ path: { id: collectionId }, query: { cursor, limit: ITEM_PAGE_SIZE } }),
    staleTime: staleTimesMs.catalog,
    ...keepOffline(MAX_PAGE_COUNT),
  };
}

function isCacheCurrent(
  queryClient: QueryClient,
  collection: WishlistCollection,
  savedProductIds: Set<string>,
): boolean {
  const state = queryClient.getQueryState<InfiniteData<Page<WishlistItem>>>(
    queryKeys.wishlistItems(collection.id),
  );
  if (state?.data === undefined) {
    return collection.itemCount === 0;
  }
  const items = state.data.pages.flatMap((page) => page.items);
  return (
    items.length === collection.itemCount &&
    items.every(({ product }) => savedProductIds.has(product.id)) &&
    Date.now() - state.dataUpdatedAt < MAX_OFFLINE_COPY_AGE_MS
  );
}

/** Makes every collection readable offline. To save mobile data, it skips those whose cache agrees with wishlist. */
export async function prefetchChangedCollections(
  queryClient: QueryClient,
  wishlist: Wishlist,
): Promise<void> {
  const savedProductIds = new Set(wishlist.savedProductIds);
  for (const collection of wishlist.collections) {
    if (!isCacheCurrent(queryClient, collection, savedProductIds)) {
      const options = createPagedQueryOptions(createItemsQueryOptions(collection.id));
      // A failure stays in the query's state, and the next fetch of the wishlist retries it.
      await queryClient.infiniteQuery({ ...options, pages: MAX_PAGE_COUNT, staleTime: 0 }).catch(noop);
    }
  }
}
