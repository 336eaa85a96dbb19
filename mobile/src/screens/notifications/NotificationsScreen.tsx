import { useLinkTo } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Notification } from 'wislet-client/types';
import { EmptyState } from '../../components/ui/EmptyState';
import { IconButton } from '../../components/ui/IconButton';
import { PagedList } from '../../components/ui/PagedList';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { useStartShoppingAction } from '../../navigation/actions';
import { useIsOnline } from '../../queries/core/connectivity';
import { useMarkReadMutation, useNotificationListQuery } from '../../queries/notifications';
import { NotificationCard } from './NotificationCard';

export function NotificationsScreen(): ReactElement {
  const { t } = useTranslation();
  const linkTo = useLinkTo();
  const isOnline = useIsOnline();
  const notificationsQuery = useNotificationListQuery();
  const { mutate: markRead } = useMarkReadMutation();
  const startShoppingAction = useStartShoppingAction();
  const hasUnread = notificationsQuery.data?.some((notification) => notification.readAt === null);

  function openNotification({ id, readAt, target }: Notification): void {
    if (readAt === null && isOnline) {
      markRead({ notificationId: id });
    }
    if (target !== '') {
      linkTo(`/${target}`);
    }
  }

  return (
    <Screen
      header={
        <ScreenHeader title={t('notifications.title')}>
          {hasUnread && (
            <IconButton
              icon="check-all"
              tone="surface"
              label={t('notifications.markAllRead')}
              requiresConnection
              onPress={() => markRead({})}
            />
          )}
        </ScreenHeader>
      }
    >
      <PagedList
        query={notificationsQuery}
        renderItem={(notification) => (
          <NotificationCard notification={notification} onPress={() => openNotification(notification)} />
        )}
        emptyState={
          <EmptyState
            icon="bell-outline"
            title={t('notifications.emptyTitle')}
            message={t('notifications.emptyMessage')}
            action={startShoppingAction}
          />
        }
      />
    </Screen>
  );
}
