import { useMutation, useQueryClient, type UseMutationOptions } from '@tanstack/react-query';
import { useCallback, useId } from 'react';
import type { Mutation } from './useOptimisticMutation';

/**
 * Ignores mutate while the previous call is pending. A button is disabled only by the next render,
 * which a second tap can precede, and the keyboard's return key is never disabled.
 */
export function useExclusiveMutation<Result, Variables = void>(
  options: UseMutationOptions<Result, Error, Variables>,
): Mutation<Variables, Result> {
  const queryClient = useQueryClient();
  const instanceId = useId();
  const mutation = useMutation({ ...options, mutationKey: [instanceId] });
  const { mutate } = mutation;
  const mutateUnlessPending = useCallback<typeof mutate>(
    (...args) => {
      if (queryClient.isMutating({ mutationKey: [instanceId] }) === 0) {
        mutate(...args);
      }
    },
    [queryClient, instanceId, mutate],
  );

  return { ...mutation, mutate: mutateUnlessPending };
}
