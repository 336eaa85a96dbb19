import { NavigationContext } from '@react-navigation/native';
import {
  useQuery,
  useQueryClient,
  type QueryKey,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useContext, useEffect, useEffectEvent } from 'react';

/**
 * Treats a return to the screen as a return to the app: a stale query is refetched, subject to its
 * refetchOnWindowFocus. A covered screen stays mounted, so refetchOnMount does not apply to it.
 */
export function useRefetchOnFocus(queryKey: QueryKey): void {
  const queryCache = useQueryClient().getQueryCache();
  // It is undefined outside a screen.
  const navigation = useContext(NavigationContext);
  const handleFocus = useEffectEvent(() => queryCache.find({ queryKey })?.onFocus());

  useEffect(() => navigation?.addListener('focus', () => handleFocus()), [navigation]);
}

/** useQuery with useRefetchOnFocus. Use it, or usePagedQuery, for all server data that a screen shows. */
export function useScreenQuery<Data>(options: UseQueryOptions<Data>): UseQueryResult<Data> {
  useRefetchOnFocus(options.queryKey);
  return useQuery(options);
}
