import type { UseQueryResult } from '@tanstack/react-query';
import {
  getInboxUpdate,
  listNotifications,
  markAllNotificationsRead,
  markNotificationRead,
} from 'wislet-client/api';
import type { Notification } from 'wislet-client/types';
import { useIsSignedIn } from '../context/ServicesContext';
import { keepOffline } from './core/persistence';
import { useOptimisticMutation, type OptimisticMutation } from './core/useOptimisticMutation';
import { updateCachedItems, usePagedQuery, type PagedQuery } from './core/usePagedQuery';
import { useScreenQuery } from './core/useScreenQuery';
import { queryKeys } from './queryKeys';

export function useNotificationListQuery(): PagedQuery<Notification> {
  return usePagedQuery({
    queryKey: queryKeys.notificationList,
    fetchPage: (cursor) => listNotifications({ query: { cursor } }),
    ...keepOffline(1),
  });
}

export function useUnreadCountQuery(): UseQueryResult<number> {
  return useScreenQuery({
    queryKey: queryKeys.unreadCount,
    queryFn: async () => (await getInboxUpdate()).data.unreadCount,
    enabled: useIsSignedIn(),
  });
}

/** Without notificationId it marks the whole inbox. */
export function useMarkReadMutation(): OptimisticMutation<{ notificationId?: string }> {
  return useOptimisticMutation({
    queryKey: queryKeys.notifications,
    sendRequest: ({ notificationId }) =>
      notificationId === undefined
        ? markAllNotificationsRead()
        : markNotificationRead({ path: { id: notificationId } }),
    updateCache: (queryClient, { notificationId }) =>
      updateCachedItems<Notification>(queryClient, queryKeys.notificationList, (item) =>
        notificationId === undefined || item.id === notificationId
          ? { ...item, readAt: new Date().toISOString() }
          : item,
      ),
    staleQueryKeys: [queryKeys.unreadCount],
  });
}
