import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { Platform } from 'react-native';
import { getAppUpdate } from 'wislet-client/api';
import type { AppUpdate } from 'wislet-client/types';
import { useServices } from '../context/ServicesContext';
import { queryKeys } from './queryKeys';

/** Runs at start-up, and again when the app resumes or reconnects. */
export function useAppUpdateQuery(): UseQueryResult<AppUpdate> {
  const query = {
    platform: Platform.OS === 'ios' ? 'ios' : 'android',
    version: useServices().appVersion,
  } as const;

  return useQuery({
    queryKey: queryKeys.appUpdate,
    queryFn: async () => (await getAppUpdate({ query })).data,
  });
}
