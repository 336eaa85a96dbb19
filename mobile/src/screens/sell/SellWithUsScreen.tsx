import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/ui/Button';
import { QueryFallback } from '../../components/ui/QueryBoundary';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { ScrollContent } from '../../components/ui/ScrollContent';
import type { ScreenProps } from '../../navigation/types';
import { useCategoriesQuery } from '../../queries/products';
import { useLatestApplicationQuery } from '../../queries/sellerApplications';
import { ApplicationForm } from './ApplicationForm';
import { ApplicationStatus } from './ApplicationStatus';

export function SellWithUsScreen({ route }: ScreenProps<'SellWithUs'>): ReactElement {
  const { t } = useTranslation();
  const applicationQuery = useLatestApplicationQuery();
  const categoriesQuery = useCategoriesQuery();
  const logoUri = route.params?.photoUri;
  const [isReapplying, setIsReapplying] = useState(logoUri !== undefined);
  const { application, canReapply = false } = applicationQuery.data ?? {};
  const header = <ScreenHeader title={t('sell.title')} />;

  if (application === null || (canReapply && isReapplying)) {
    return categoriesQuery.data ? (
      <ApplicationForm categories={categoriesQuery.data} logoUri={logoUri} />
    ) : (
      <Screen header={header}>
        <QueryFallback query={categoriesQuery} />
      </Screen>
    );
  }
  return (
    <Screen
      header={header}
      footer={canReapply && <Button label={t('sell.applyAgain')} onPress={() => setIsReapplying(true)} />}
    >
      {application === undefined ? (
        <QueryFallback query={applicationQuery} />
      ) : (
        <ScrollContent onRefresh={applicationQuery.refetch}>
          <ApplicationStatus application={application} canReapply={canReapply} />
        </ScrollContent>
      )}
    </Screen>
  );
}
