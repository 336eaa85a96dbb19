import { useQuery, type QueryFunctionContext } from '@tanstack/react-query';
import {
  createWishlistCollection,
  deleteWishlistCollection,
  getWishlist,
  removeWishlistItem,
  renameWishlistCollection,
  saveWishlistItem,
} from 'wislet-client/api';
import type { Wishlist, WishlistCollection, WishlistItem } from 'wislet-client/types';
import { useIsSignedIn } from '../context/ServicesContext';
import { staleTimesMs } from './core/createQueryClient';
import { keepOffline } from './core/persistence';
import { useListQuery } from './core/useListQuery';
import { useOptimisticMutation, type Mutation, type OptimisticMutation } from './core/useOptimisticMutation';
import { usePagedQuery, type PagedQuery, type QueryState } from './core/usePagedQuery';
import { useWriteMutation } from './core/useWriteMutation';
import { queryKeys } from './queryKeys';
import { createItemsQueryOptions, prefetchChangedCollections } from './wishlistItems';

const wishlistQueryOptions = {
  queryKey: queryKeys.wishlistSummary,
  queryFn: async ({ client }: QueryFunctionContext): Promise<Wishlist> => {
    const { data: wishlist } = await getWishlist();
    void prefetchChangedCollections(client, wishlist);
    return wishlist;
  },
  staleTime: staleTimesMs.catalog,
  ...keepOffline(),
};

export function isWishlistEmpty({ collections, savedProductIds }: Wishlist): boolean {
  return collections.length === 1 && savedProductIds.length === 0;
}

export function useWishlistQuery(): QueryState<Wishlist> {
  return useListQuery({ ...wishlistQueryOptions, isEmpty: isWishlistEmpty, enabled: useIsSignedIn() });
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

export function useWishlistItemsQuery(collectionId: string): PagedQuery<WishlistItem> {
  return usePagedQuery(createItemsQueryOptions(collectionId));
}

export function useToggleSavedMutation(): OptimisticMutation<{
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
