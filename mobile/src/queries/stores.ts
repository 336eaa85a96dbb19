import type { UseQueryResult } from '@tanstack/react-query';
import {
  followStore,
  getStore,
  listFollowedStores,
  listStores,
  listSuggestedStores,
  unfollowStore,
} from 'wislet-client/api';
import type { Store } from 'wislet-client/types';
import { useIsSignedIn } from '../context/ServicesContext';
import { staleTimesMs } from './core/createQueryClient';
import { keepOffline } from './core/persistence';
import { useOptimisticMutation, type OptimisticMutation } from './core/useOptimisticMutation';
import { usePagedQuery, type PagedQuery } from './core/usePagedQuery';
import { useScreenQuery } from './core/useScreenQuery';
import { queryKeys } from './queryKeys';

export function useStoreListQuery(): PagedQuery<Store> {
  return usePagedQuery({
    queryKey: queryKeys.storeList,
    fetchPage: (cursor) => listStores({ query: { cursor, limit: 50 } }),
    staleTime: staleTimesMs.catalog,
  });
}

export function useStoreQuery(storeId: string): UseQueryResult<Store> {
  return useScreenQuery({
    queryKey: queryKeys.store(storeId),
    queryFn: async () => (await getStore({ path: { id: storeId } })).data,
  });
}

export function useFollowedStoresQuery(): UseQueryResult<Store[]> {
  return useScreenQuery({
    queryKey: queryKeys.followedStores,
    queryFn: async () => (await listFollowedStores()).data.items,
    enabled: useIsSignedIn(),
    staleTime: staleTimesMs.reference,
    ...keepOffline(),
  });
}

export function useSuggestedStoresQuery(): UseQueryResult<Store[]> {
  return useScreenQuery({
    queryKey: queryKeys.suggestedStores,
    queryFn: async () => (await listSuggestedStores()).data.items,
    staleTime: staleTimesMs.reference,
    ...keepOffline(),
  });
}

export function useFollowStoreMutation(store: Store): OptimisticMutation<boolean> {
  const path = { id: store.id };

  return useOptimisticMutation({
    queryKey: queryKeys.stores,
    sendRequest: (isFollowed) => (isFollowed ? followStore({ path }) : unfollowStore({ path })),
    updateCache: (queryClient, isFollowed) => {
      const updatedStore = { ...store, followerCount: store.followerCount + (isFollowed ? 1 : -1) };
      queryClient.setQueryData(queryKeys.store(store.id), updatedStore);
      queryClient.setQueryData<Store[]>(queryKeys.followedStores, (stores = []) => {
        const otherStores = stores.filter(({ id }) => id !== store.id);
        return isFollowed ? [updatedStore, ...otherStores] : otherStores;
      });
    },
    staleQueryKeys: [queryKeys.stores],
  });
}
