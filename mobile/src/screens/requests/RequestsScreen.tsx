import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ProductRequest } from 'wislet-client/types';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { PagedList } from '../../components/ui/PagedList';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { useNotificationPermissionPrompt } from '../../queries/notificationPermission';
import { useProductRequestsQuery } from '../../queries/productRequests';
import { RequestCard } from './RequestCard';
import { useRequestAction } from './useRequestAction';

function renderRequest(request: ProductRequest): ReactElement {
  return <RequestCard request={request} />;
}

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
        renderItem={renderRequest}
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
