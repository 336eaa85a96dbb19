import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';
import { useServices } from '../context/ServicesContext';
import type { PermissionStatus } from '../services/LocalNotifier';
import { useScreenQuery } from './core/useScreenQuery';
import { queryKeys } from './queryKeys';

/** It is always stale, so it is read again when the shopper returns from the phone's settings. */
export function useNotificationPermissionQuery(): UseQueryResult<PermissionStatus> {
  const { localNotifier } = useServices();
  return useScreenQuery({
    queryKey: queryKeys.notificationPermission,
    queryFn: () => localNotifier.getPermissionStatus(),
    networkMode: 'always',
    staleTime: 0,
  });
}

export function useRequestNotificationPermission(): () => void {
  const { localNotifier } = useServices();
  const queryClient = useQueryClient();
  return useCallback(() => {
    void localNotifier
      .requestPermission()
      .then(() => queryClient.invalidateQueries({ queryKey: queryKeys.notificationPermission }));
  }, [localNotifier, queryClient]);
}

/** Every screen that promises a notification calls this, so that the shopper is asked to allow it. */
export function useNotificationPermissionPrompt(isNotificationExpected = true): void {
  const requestPermission = useRequestNotificationPermission();
  useEffect(() => {
    if (isNotificationExpected) {
      requestPermission();
    }
  }, [isNotificationExpected, requestPermission]);
}
