import { notifyManager, useQueryClient, type QueryClient, type QueryKey } from '@tanstack/react-query';
import { useCallback, useSyncExternalStore } from 'react';

/** Resolves once the active queries among queryKeys have been fetched again. */
export async function invalidateAfterWrite(queryClient: QueryClient, queryKeys: QueryKey[]): Promise<void> {
  // Invalidation alone would keep a first or inactive fetch, which may have started before the write.
  await Promise.all(queryKeys.map((queryKey) => queryClient.cancelQueries({ queryKey })));
  await Promise.all(queryKeys.map((queryKey) => queryClient.invalidateQueries({ queryKey })));
}

/**
 * True from a write, a notification, a restart or a failed refetch until the query's next successful fetch.
 * It is false while that fetch waits for a connection: the offline banner then marks everything as a saved copy.
 */
export function useIsAwaitingRefetch(queryKey: QueryKey): boolean {
  const queryClient = useQueryClient();
  const subscribeToCache = useCallback(
    (listener: () => void) => queryClient.getQueryCache().subscribe(notifyManager.batchCalls(listener)),
    [queryClient],
  );
  return useSyncExternalStore(subscribeToCache, () => {
    const state = queryClient.getQueryState(queryKey);
    return state?.isInvalidated === true && state.fetchStatus !== 'paused';
  });
}
