import { NavigationContext } from '@react-navigation/native';
import {
  useQuery,
  useQueryClient,
  type InfiniteData,
  type QueryKey,
  type QueryState,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useContext, useEffect, useEffectEvent } from 'react';
import { staleTimesMs } from './createQueryClient';

export type ScreenQueryOptions<Data> = UseQueryOptions<Data> & { staleTime?: number };

/**
 * A list's refetch downloads every loaded page and can shift the scroll position, so age alone never
 * refetches a list of several pages. A failed fetchMore also sets isInvalidated, and is ignored.
 */
export function shouldRefetchWhenStale({ state }: { state: QueryState }): boolean {
  const { pages = [] } = (state.data ?? {}) as Partial<InfiniteData<unknown>>;
  return pages.length <= 1 || (state.isInvalidated && state.fetchMeta?.fetchMore === undefined);
}

/** Refetches a stale query when its screen regains focus: a covered screen stays mounted, so refetchOnMount misses it. */
export function useRefetchOnFocus(queryKey: QueryKey, staleTimeMs = staleTimesMs.live): void {
  const queryClient = useQueryClient();
  // It is undefined outside a screen.
  const navigation = useContext(NavigationContext);
  const refetchIfStale = useEffectEvent(() =>
    queryClient.refetchQueries(
      {
        queryKey,
        exact: true,
        type: 'active',
        predicate: (query) => query.isStaleByTime(staleTimeMs) && shouldRefetchWhenStale(query),
      },
      { cancelRefetch: false },
    ),
  );

  useEffect(() => navigation?.addListener('focus', () => void refetchIfStale()), [navigation]);
}

/** useQuery with useRefetchOnFocus. Use it, useListQuery or usePagedQuery for all server data that a screen shows. */
export function useScreenQuery<Data>(options: ScreenQueryOptions<Data>): UseQueryResult<Data> {
  useRefetchOnFocus(options.queryKey, options.staleTime);
  return useQuery(options);
}
