import {
  useMutation,
  useQueryClient,
  type MutationScope,
  type QueryClient,
  type QueryKey,
  type UseMutationResult,
} from '@tanstack/react-query';
import { invalidateAfterWrite } from './invalidation';

export type Mutation<Variables = void, Result = unknown> = UseMutationResult<Result, Error, Variables>;

interface OptimisticMutationOptions<Variables> {
  /** The prefix of every query that updateCache changes. */
  queryKey: QueryKey;
  sendRequest: (variables: Variables) => Promise<unknown>;
  updateCache: (queryClient: QueryClient, variables: Variables) => void;
  /** The queries to fetch again once the last request has ended. */
  staleQueryKeys: QueryKey[];
}

/** Mutations of one scope run one at a time, so the server applies quick taps in their order. */
export function getMutationScope(queryKey: QueryKey): MutationScope {
  return { id: JSON.stringify(queryKey) };
}

/** Shows a change at once, and rolls it back if the request fails. */
export function useOptimisticMutation<Variables>(
  options: OptimisticMutationOptions<Variables>,
): Mutation<Variables> {
  const { queryKey, sendRequest, updateCache, staleQueryKeys } = options;
  const queryClient = useQueryClient();

  return useMutation({
    mutationKey: queryKey,
    scope: getMutationScope(queryKey),
    mutationFn: sendRequest,
    onMutate: async (variables) => {
      await queryClient.cancelQueries({ queryKey, predicate: (query) => query.state.data !== undefined });
      const snapshot = queryClient.getQueriesData({ queryKey });
      updateCache(queryClient, variables);
      return snapshot;
    },
    onError: (_error, _variables, snapshot) => {
      snapshot?.forEach(([snapshotKey, data]) => queryClient.setQueryData(snapshotKey, data));
    },
    onSettled: (_result, error) => {
      // A refetch while later taps are still queued would briefly show an older value.
      if (queryClient.isMutating({ mutationKey: queryKey }) === 1) {
        void invalidateAfterWrite(queryClient, error ? [queryKey] : staleQueryKeys);
      }
    },
  });
}
