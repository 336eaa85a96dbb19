import { useQueryClient } from '@tanstack/react-query';
import { queryKeys } from './queryKeys';

const HOME_QUERY_KEYS = [
  queryKeys.categories,
  queryKeys.stores,
  queryKeys.openOrder,
  queryKeys.unreadCount,
  queryKeys.cart,
];

/** Refetches what Home shows around its product grid. */
export function useRefreshHome(): () => Promise<unknown> {
  const queryClient = useQueryClient();
  return () => Promise.all(HOME_QUERY_KEYS.map((queryKey) => queryClient.invalidateQueries({ queryKey })));
}
