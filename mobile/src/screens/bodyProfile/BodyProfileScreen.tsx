import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryFallback } from '../../components/ui/QueryBoundary';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { useFeedback } from '../../context/FeedbackContext';
import type { ScreenProps } from '../../navigation/types';
import { useBodyProfileQuery } from '../../queries/bodyProfile';
import { BodyProfileForm } from './BodyProfileForm';

export function BodyProfileScreen({ navigation, route }: ScreenProps<'BodyProfile'>): ReactElement {
  const { t } = useTranslation();
  const { showToast } = useFeedback();
  const profileQuery = useBodyProfileQuery();
  const productId = route.params?.productId;

  function navigateAfterSave(): void {
    if (productId === undefined) {
      showToast({ message: t('bodyProfile.saved') });
      navigation.goBack();
    } else {
      navigation.popTo('ProductDetail', { productId, opensSizeSheet: true });
    }
  }

  if (profileQuery.data === undefined) {
    return (
      <Screen header={<ScreenHeader title={t('bodyProfile.title')} />}>
        <QueryFallback query={profileQuery} />
      </Screen>
    );
  }
  return <BodyProfileForm profile={profileQuery.data} onSaved={navigateAfterSave} />;
}
