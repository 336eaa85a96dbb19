import { QueryClient, type QueryState } from '@tanstack/react-query';
import { SECOND_MS } from 'wislet-client/time';
import { convertToRequestError } from './RequestError';

const FAILED_REFETCH_INTERVAL_MS = 5 * SECOND_MS;

/** A failed refetch leaves outdated data on screen, so it repeats until it succeeds or gets a 4xx. */
export function getRefetchInterval({ state }: { state: QueryState }): number | false {
  const hasRefetchFailed = state.status === 'error' && state.data !== undefined;
  return hasRefetchFailed && !convertToRequestError(state.error).isClientError && FAILED_REFETCH_INTERVAL_MS;
}

export function createQueryClient(): QueryClient {
  // The default networkMode would queue an offline request and send it on reconnection.
  return new QueryClient({
    defaultOptions: {
      queries: { retry: false, networkMode: 'always', refetchInterval: getRefetchInterval },
      mutations: { networkMode: 'always' },
    },
  });
}
