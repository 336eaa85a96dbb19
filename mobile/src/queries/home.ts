import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { listProducts, listRecentlyViewed } from 'wislet-client/api';
import type { ProductSummary } from 'wislet-client/types';
import { useIsSignedIn } from '../context/ServicesContext';
import { staleTimesMs } from './core/createQueryClient';
import { useScreenQuery } from './core/useScreenQuery';
import { queryKeys } from './queryKeys';

const DEAL_COUNT = 10;
const HOME_QUERY_KEYS = [
  queryKeys.categories,
  queryKeys.stores,
  queryKeys.deals,
  queryKeys.recentlyViewed,
  queryKeys.openOrder,
  queryKeys.unreadCount,
  queryKeys.cart,
];

/** Refetches what Home shows around its product grid. */
export function useRefreshHome(): () => Promise<unknown> {
  const queryClient = useQueryClient();
  return () => Promise.all(HOME_QUERY_KEYS.map((queryKey) => queryClient.invalidateQueries({ queryKey })));
}

export function useDealsQuery(): UseQueryResult<ProductSummary[]> {
  return useScreenQuery({
    queryKey: queryKeys.deals,
    queryFn: async () => {
      const { data } = await listProducts({ query: { isOnSale: true, limit: DEAL_COUNT } });
      return data.items.filter(({ inStock }) => inStock);
    },
    staleTime: staleTimesMs.catalog,
  });
}

export function useRecentlyViewedQuery(): UseQueryResult<ProductSummary[]> {
  return useScreenQuery({
    queryKey: queryKeys.recentlyViewed,
    queryFn: async () => (await listRecentlyViewed()).data.items,
    staleTime: staleTimesMs.catalog,
    enabled: useIsSignedIn(),
  });
}
