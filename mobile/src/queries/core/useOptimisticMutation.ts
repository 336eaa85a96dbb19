import {
  MutationObserver,
  noop,
  useQueryClient,
  type MutationScope,
  type QueryClient,
  type QueryKey,
  type UseMutationOptions,
  type UseMutationResult,
} from '@tanstack/react-query';
import { invalidateAfterWrite } from './invalidation';
import { shouldResend } from './shouldResend';

export type Mutation<Variables = void, Result = unknown> = UseMutationResult<Result, Error, Variables>;

export interface OptimisticMutation<Variables> {
  mutate: (variables: Variables) => void;
}

interface OptimisticMutationOptions<Variables> {
  /** The prefix of every query that updateCache changes. */
  queryKey: QueryKey;
  sendRequest: (variables: Variables) => Promise<unknown>;
  updateCache: (queryClient: QueryClient, variables: Variables) => void;
  /** The queries to fetch again once the last request has ended. */
  staleQueryKeys: QueryKey[];
}

interface OptimisticUpdate {
  /** Saves the cached data for rollBackUpdate, then changes it. */
  applyUpdate: () => void;
  rollBackUpdate: () => void;
}

function createOptimisticUpdate(
  queryClient: QueryClient,
  queryKey: QueryKey,
  updateCache: () => void,
): OptimisticUpdate {
  let snapshot: [QueryKey, unknown][] = [];

  return {
    applyUpdate: () => {
      snapshot = queryClient.getQueriesData({ queryKey });
      updateCache();
    },
    rollBackUpdate: () =>
      snapshot.forEach(([snapshotKey, data]) => queryClient.setQueryData(snapshotKey, data)),
  };
}

function listPendingUpdates(queryClient: QueryClient, queryKey: QueryKey): OptimisticUpdate[] {
  return queryClient
    .getMutationCache()
    .findAll({ mutationKey: queryKey, status: 'pending' })
    .flatMap(({ state }) => (state.context as OptimisticUpdate | undefined) ?? []);
}

/** Mutations of one scope run one at a time, so the server applies quick taps in their order. */
export function getMutationScope(queryKey: QueryKey): MutationScope {
  return { id: JSON.stringify(queryKey) };
}

/**
 * Shows a change at once, and rolls it back if the request fails. The caller shows only the cache, so unlike
 * useMutation this does not re-render it as the request progresses.
 */
export function useOptimisticMutation<Variables>(
  options: OptimisticMutationOptions<Variables>,
): OptimisticMutation<Variables> {
  const { queryKey, sendRequest, updateCache, staleQueryKeys } = options;
  const queryClient = useQueryClient();

  const mutationOptions: UseMutationOptions<unknown, Error, Variables, OptimisticUpdate> = {
    mutationKey: queryKey,
    scope: getMutationScope(queryKey),
    mutationFn: sendRequest,
    retry: shouldResend,
    onMutate: async (variables) => {
      await queryClient.cancelQueries({ queryKey, predicate: (query) => query.state.data !== undefined });
      const update = createOptimisticUpdate(queryClient, queryKey, () => updateCache(queryClient, variables));
      update.applyUpdate();
      return update;
    },
    onError: (_error, _variables, failedUpdate) => {
      failedUpdate?.rollBackUpdate();
      // The rollback also undid the queued updates, whose snapshots contain failedUpdate.
      listPendingUpdates(queryClient, queryKey)
        .filter((update) => update !== failedUpdate)
        .forEach((update) => update.applyUpdate());
    },
    onSettled: (_result, error) => {
      // A refetch while later taps are still queued would briefly show an older value.
      if (queryClient.isMutating({ mutationKey: queryKey }) === 1) {
        void invalidateAfterWrite(queryClient, error ? [queryKey] : staleQueryKeys);
      }
    },
  };

  function mutate(variables: Variables): void {
    const observer = new MutationObserver(queryClient, mutationOptions);
    // The mutation cache reports a failure. reset lets it drop the mutation.
    void observer
      .mutate(variables)
      .catch(noop)
      .finally(() => observer.reset());
  }

  return { mutate };
}
