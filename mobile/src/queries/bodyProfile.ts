import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { deleteBodyProfile, getBodyProfile, saveBodyProfile } from 'wislet-client/api';
import type { BodyProfile, BodyProfileInput } from 'wislet-client/types';
import { useExclusiveMutation } from './core/useExclusiveMutation';
import type { Mutation } from './core/useOptimisticMutation';
import { useScreenQuery } from './core/useScreenQuery';
import { useWriteMutation } from './core/useWriteMutation';
import { queryKeys } from './queryKeys';

const bodyProfileQueryOptions = {
  queryKey: queryKeys.bodyProfile,
  queryFn: async (): Promise<BodyProfile | null> => (await getBodyProfile()).data.profile,
};

export function useBodyProfileQuery(): UseQueryResult<BodyProfile | null> {
  return useScreenQuery(bodyProfileQueryOptions);
}

/** Loads the profile on a tap, to decide between the size sheet and the Body profile screen. */
export function useLoadBodyProfileMutation(): Mutation<undefined, BodyProfile | null> {
  const queryClient = useQueryClient();
  return useExclusiveMutation({
    mutationFn: () =>
      queryClient.query({ ...bodyProfileQueryOptions, staleTime: Infinity, networkMode: 'always' }),
  });
}

export function useSaveBodyProfileMutation(): Mutation<BodyProfileInput> {
  return useWriteMutation({
    sendRequest: (body) => saveBodyProfile({ body }),
    staleQueryKeys: [queryKeys.bodyProfile],
    isErrorShownInline: true,
  });
}

export function useDeleteBodyProfileMutation(): Mutation {
  return useWriteMutation({
    sendRequest: () => deleteBodyProfile(),
    staleQueryKeys: [queryKeys.bodyProfile],
  });
}
