import { MutationCache, QueryClient, type QueryState } from '@tanstack/react-query';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from 'wislet-client/time';
import { isClientError } from '../../api/problem';

const MAX_RETRY_COUNT = 1;
const FAILED_REFETCH_INTERVAL_MS = 5 * SECOND_MS;

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { offlinePageCount?: number };
    mutationMeta: { isErrorShownInline?: boolean };
  }
}

export const staleTimesMs = {
  /** Categories and stores. */
  reference: HOUR_MS,
  /** Product lists and posts. */
  catalog: 5 * MINUTE_MS,
  /** Stock, prices, and the shopper's own data. */
  live: 10 * SECOND_MS,
} as const;

/**
 * A failed refetch leaves outdated data on screen with no retry button, and a short outage ends without a
 * reconnection event. A list retries its own failed fetchMore.
 */
function getRefetchInterval({ state }: { state: QueryState }): number | false {
  const hasRefetchFailed =
    state.status === 'error' && state.data !== undefined && state.fetchMeta?.fetchMore === undefined;
  return hasRefetchFailed && !isClientError(state.error) && FAILED_REFETCH_INTERVAL_MS;
}

export function createQueryClient(showError: (error: Error) => void): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: staleTimesMs.live,
        retry: (failureCount, error) => !isClientError(error) && failureCount < MAX_RETRY_COUNT,
        refetchInterval: getRefetchInterval,
      },
      // The default networkMode would queue an offline mutation and send it on reconnection.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
    mutationCache: new MutationCache({
      onError: (error, _variables, _result, mutation) => {
        if (!mutation.meta?.isErrorShownInline) {
          showError(error);
        }
      },
    }),
  });
}
