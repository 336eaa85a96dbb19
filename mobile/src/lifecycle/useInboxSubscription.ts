import { useQueryClient, type QueryKey } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { NotificationKind } from 'wislet-client/types';
import { useServices, useSession } from '../context/ServicesContext';
import { refreshPost } from '../queries/posts';
import { queryKeys } from '../queries/queryKeys';
import { ensureInstallationId } from '../storage/deviceSettings';

const STALE_KEYS_BY_KIND: Record<NotificationKind, QueryKey[]> = {
  order: [queryKeys.orders, queryKeys.reviews],
  update: [
    queryKeys.tickets,
    queryKeys.productRequests,
    queryKeys.sellerApplication,
    queryKeys.seller,
    queryKeys.social,
    queryKeys.currentUser,
  ],
  offer: [],
  social: [],
};

const POST_TARGET_PATTERN = /^posts\/(\d+)$/;

/** While a shopper is signed in, raises each new notification and refreshes the data that it is about. */
export function useInboxSubscription(): void {
  const { pushGateway, localNotifier } = useServices();
  const { userId, isExpired } = useSession();
  const isSignedIn = userId !== null && !isExpired;
  const queryClient = useQueryClient();

  useEffect(() => {
    if (!isSignedIn) {
      return undefined;
    }
    void ensureInstallationId().then((installationId) => pushGateway.register(installationId));
    return pushGateway.onMessage((notification) => {
      void localNotifier.showNotification(notification);
      for (const queryKey of [queryKeys.notifications, ...STALE_KEYS_BY_KIND[notification.kind]]) {
        void queryClient.invalidateQueries({ queryKey });
      }
      const postId = POST_TARGET_PATTERN.exec(notification.target)?.[1];
      if (postId !== undefined) {
        void refreshPost(queryClient, postId);
      }
    });
  }, [isSignedIn, pushGateway, localNotifier, queryClient]);
}
