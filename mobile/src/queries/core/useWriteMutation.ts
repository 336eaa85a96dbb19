import { useQueryClient, type QueryKey } from '@tanstack/react-query';
import { isOutcomeUnknown } from '../../api/problem';
import { invalidateAfterWrite } from './invalidation';
import { useExclusiveMutation } from './useExclusiveMutation';
import type { Mutation } from './useOptimisticMutation';

const MAX_RESEND_COUNT = 1;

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
    retry: (failureCount, error) => isOutcomeUnknown(error) && failureCount < MAX_RESEND_COUNT,
    meta: { isErrorShownInline },
    onSuccess: refetchStaleQueries,
    // A conflict means that the screen showed an outdated state.
    onError: () => void refetchStaleQueries(),
  });
}
