import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import {
  createWishlistCollection,
  deleteWishlistCollection,
  getWishlist,
  listWishlistItems,
  removeWishlistItem,
  renameWishlistCollection,
  saveWishlistItem,
} from 'wislet-client/api';
import type { Wishlist, WishlistCollection, WishlistItem } from 'wislet-client/types';
import { useIsSignedIn } from '../context/ServicesContext';
import { staleTimesMs } from './core/createQueryClient';
import { keepOffline } from './core/persistence';
import { useOptimisticMutation, type Mutation } from './core/useOptimisticMutation';
import { usePagedQuery, type PagedQuery } from './core/usePagedQuery';
import { useScreenQuery } from './core/useScreenQuery';
import { useWriteMutation } from './core/useWriteMutation';
import { queryKeys } from './queryKeys';

const ITEM_PAGE_SIZE = 50;
const MAX_ITEM_COUNT = 1000;

const wishlistQueryOptions = {
  queryKey: queryKeys.wishlistSummary,
  queryFn: async (): Promise<Wishlist> => (await getWishlist()).data,
  staleTime: staleTimesMs.catalog,
  ...keepOffline(),
};

export function useWishlistQuery(): UseQueryResult<Wishlist> {
  return useScreenQuery({ ...wishlistQueryOptions, enabled: useIsSignedIn() });
}

/** Selects one boolean, so saving a product re-renders only that product's toggle. */
export function useIsProductSaved(productId: string): boolean {
  const { data: isSaved = false } = useQuery({
    ...wishlistQueryOptions,
    enabled: useIsSignedIn(),
    select: (wishlist) => wishlist.savedProductIds.includes(productId),
  });
  return isSaved;
}

export function useWishlistItemsQuery(collectionId: string, enabled = true): PagedQuery<WishlistItem> {
  return usePagedQuery({
    queryKey: queryKeys.wishlistItems(collectionId),
    fetchPage: (cursor) =>
      listWishlistItems({ path: { id: collectionId }, query: { cursor, limit: ITEM_PAGE_SIZE } }),
    staleTime: staleTimesMs.catalog,
    enabled,
    ...keepOffline(MAX_ITEM_COUNT / ITEM_PAGE_SIZE),
  });
}

export function useToggleSavedMutation(): Mutation<{
  productId: string;
  variantId?: string;
  isSaved: boolean;
}> {
  return useOptimisticMutation({
    queryKey: queryKeys.wishlist,
    sendRequest: ({ productId, variantId, isSaved }) =>
      isSaved
        ? saveWishlistItem({ path: { productId }, body: { variantId } })
        : removeWishlistItem({ path: { productId } }),
    updateCache: (queryClient, { productId, isSaved }) =>
      queryClient.setQueryData<Wishlist>(queryKeys.wishlistSummary, (wishlist) => {
        const otherIds = wishlist?.savedProductIds.filter((id) => id !== productId) ?? [];
        return wishlist && { ...wishlist, savedProductIds: isSaved ? [...otherIds, productId] : otherIds };
      }),
    staleQueryKeys: [queryKeys.wishlist],
  });
}

export function useMoveItemMutation(): Mutation<{ productId: string; collectionId: string }> {
  return useWriteMutation({
    sendRequest: ({ productId, collectionId }) =>
      saveWishlistItem({ path: { productId }, body: { collectionId } }),
    staleQueryKeys: [queryKeys.wishlist],
  });
}

/** Renames the collection, or creates one when there is no collectionId. */
export function useSaveCollectionMutation(
  collectionId: string | undefined,
): Mutation<string, WishlistCollection> {
  return useWriteMutation({
    sendRequest: (name) =>
      collectionId === undefined
        ? createWishlistCollection({ body: { name } })
        : renameWishlistCollection({ path: { id: collectionId }, body: { name } }),
    staleQueryKeys: [queryKeys.wishlistSummary],
    isErrorShownInline: true,
  });
}

export function useDeleteCollectionMutation(collectionId: string): Mutation<'keep' | 'delete'> {
  return useWriteMutation({
    sendRequest: (items) => deleteWishlistCollection({ path: { id: collectionId }, query: { items } }),
    staleQueryKeys: [queryKeys.wishlist],
  });
}
