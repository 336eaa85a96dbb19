import { useQueryClient, type QueryKey } from '@tanstack/react-query';
import { invalidateAfterWrite } from './invalidation';
import { shouldResend } from './shouldResend';
import { useExclusiveMutation } from './useExclusiveMutation';
import type { Mutation } from './useOptimisticMutation';

interface WriteMutationOptions<Variables, Result> {
  /**
   * Runs again after a lost response, and the API client repeats the Idempotency-Key for an equal body.
   * The body must therefore come from variables alone, never from data that a refetch can change.
   */
  sendRequest: (variables: Variables) => Promise<{ data: Result }>;
  /** The queries that the write makes stale. */
  staleQueryKeys: QueryKey[];
  /** By default an error is shown as a toast. */
  isErrorShownInline?: boolean;
}

/** A write that stays pending until the lists that it changes have been fetched again. */
export function useWriteMutation<Result, Variables = void>({
  sendRequest,
  staleQueryKeys,
  isErrorShownInline,
}: WriteMutationOptions<Variables, Result>): Mutation<Variables, Result> {
  const queryClient = useQueryClient();
  const refetchStaleQueries = (): Promise<void> => invalidateAfterWrite(queryClient, staleQueryKeys);

  return useExclusiveMutation({
    mutationFn: async (variables: Variables) => (await sendRequest(variables)).data,
    retry: shouldResend,
    meta: { isErrorShownInline },
    onSuccess: refetchStaleQueries,
    // A conflict means that the screen showed an outdated state.
    onError: () => void refetchStaleQueries(),
  });
}
