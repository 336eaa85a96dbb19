import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/ui/Button';
import { QueryFallback } from '../../components/ui/QueryBoundary';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { ScrollContent } from '../../components/ui/ScrollContent';
import type { ScreenProps } from '../../navigation/types';
import { useLatestApplicationQuery } from '../../queries/sellerApplications';
import { ApplicationForm } from './ApplicationForm';
import { ApplicationStatus } from './ApplicationStatus';

export function SellWithUsScreen({ route }: ScreenProps<'SellWithUs'>): ReactElement {
  const { t } = useTranslation();
  const applicationQuery = useLatestApplicationQuery();
  const logoUri = route.params?.photoUri;
  const [isReapplying, setIsReapplying] = useState(logoUri !== undefined);
  const { application, canReapply } = applicationQuery.data ?? {};

  if (application === null || (canReapply && isReapplying)) {
    return <ApplicationForm logoUri={logoUri} />;
  }
  return (
    <Screen
      header={<ScreenHeader title={t('sell.title')} />}
      footer={canReapply && <Button label={t('sell.applyAgain')} onPress={() => setIsReapplying(true)} />}
    >
      {application === undefined ? (
        <QueryFallback query={applicationQuery} />
      ) : (
        <ScrollContent onRefresh={applicationQuery.refetch}>
          <ApplicationStatus application={application} />
        </ScrollContent>
      )}
    </Screen>
  );
}
