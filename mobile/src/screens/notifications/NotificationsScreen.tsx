import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Notification } from 'wislet-client/types';
import { EmptyState } from '../../components/ui/EmptyState';
import { IconButton } from '../../components/ui/IconButton';
import { PagedList } from '../../components/ui/PagedList';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { useStartShoppingAction } from '../../navigation/actions';
import { useMarkReadMutation, useNotificationListQuery } from '../../queries/notifications';
import { NotificationCard } from './NotificationCard';

function renderNotification(notification: Notification): ReactElement {
  return <NotificationCard notification={notification} />;
}

export function NotificationsScreen(): ReactElement {
  const { t } = useTranslation();

  const notificationsQuery = useNotificationListQuery();
  const { mutate: markRead } = useMarkReadMutation();
  const startShoppingAction = useStartShoppingAction();
  const hasUnread = notificationsQuery.data?.some((notification) => notification.readAt === null);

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
        renderItem={renderNotification}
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
