import type { UseQueryResult } from '@tanstack/react-query';
import {
  blockShopper,
  followShopper,
  getShopperProfile,
  listBlockedShoppers,
  listSuggestedShoppers,
  unblockShopper,
  unfollowShopper,
} from 'wislet-client/api';
import type { ShopperProfile, ShopperSummary } from 'wislet-client/types';
import { staleTimesMs } from './core/createQueryClient';
import { useOptimisticMutation, type Mutation, type OptimisticMutation } from './core/useOptimisticMutation';
import { usePagedQuery, type PagedQuery } from './core/usePagedQuery';
import { useScreenQuery } from './core/useScreenQuery';
import { useWriteMutation } from './core/useWriteMutation';
import { updateCachedPosts } from './posts';
import { queryKeys } from './queryKeys';

export function useShopperQuery(shopperId: string): UseQueryResult<ShopperProfile> {
  return useScreenQuery({
    queryKey: queryKeys.shopper(shopperId),
    queryFn: async () => (await getShopperProfile({ path: { id: shopperId } })).data,
  });
}

export function useSuggestedShoppersQuery(): UseQueryResult<ShopperProfile[]> {
  return useScreenQuery({
    queryKey: queryKeys.suggestedShoppers,
    queryFn: async () => (await listSuggestedShoppers()).data.items,
    staleTime: staleTimesMs.catalog,
  });
}

export function useBlockedShoppersQuery(): PagedQuery<ShopperSummary> {
  return usePagedQuery({
    queryKey: queryKeys.blockedShoppers,
    fetchPage: (cursor) => listBlockedShoppers({ query: { cursor } }),
  });
}

export function useFollowShopperMutation(shopperId: string): OptimisticMutation<boolean> {
  const path = { id: shopperId };

  return useOptimisticMutation({
    queryKey: queryKeys.social,
    sendRequest: (isFollowed) => (isFollowed ? followShopper({ path }) : unfollowShopper({ path })),
    updateCache: (queryClient, isFollowed) => {
      const updateProfile = (profile: ShopperProfile): ShopperProfile =>
        profile.id === shopperId && profile.isFollowed !== isFollowed
          ? { ...profile, isFollowed, followerCount: profile.followerCount + (isFollowed ? 1 : -1) }
          : profile;
      queryClient.setQueryData<ShopperProfile>(
        queryKeys.shopper(shopperId),
        (profile) => profile && updateProfile(profile),
      );
      queryClient.setQueryData<ShopperProfile[]>(queryKeys.suggestedShoppers, (profiles) =>
        profiles?.map(updateProfile),
      );
      updateCachedPosts(queryClient, (post) =>
        post.authorId === shopperId ? { ...post, author: { ...post.author, isFollowed } } : post,
      );
    },
    staleQueryKeys: [queryKeys.postList({ feed: 'following' })],
  });
}

export function useBlockShopperMutation(shopperId: string): Mutation<boolean> {
  const path = { id: shopperId };

  return useWriteMutation({
    sendRequest: (isBlocked) => (isBlocked ? blockShopper({ path }) : unblockShopper({ path })),
    staleQueryKeys: [queryKeys.social, queryKeys.notifications],
  });
}
