import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { PagedList } from '../../components/ui/PagedList';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { useNotificationPermissionPrompt } from '../../queries/notificationPermission';
import { useProductRequestsQuery } from '../../queries/productRequests';
import { RequestCard } from './RequestCard';
import { useRequestAction } from './useRequestAction';

export function RequestsScreen(): ReactElement {
  const { t } = useTranslation();
  const requestsQuery = useProductRequestsQuery();
  const requestAction = useRequestAction({});
  const hasRequests = Boolean(requestsQuery.data?.length);
  useNotificationPermissionPrompt(hasRequests);

  return (
    <Screen
      header={<ScreenHeader title={t('requests.listTitle')} />}
      footer={hasRequests && <Button {...requestAction} />}
    >
      <PagedList
        query={requestsQuery}
        renderItem={(request) => <RequestCard request={request} />}
        emptyState={
          <EmptyState
            icon="earth"
            title={t('requests.pitchTitle')}
            message={t('requests.pitchMessage')}
            action={requestAction}
          />
        }
      />
    </Screen>
  );
}
