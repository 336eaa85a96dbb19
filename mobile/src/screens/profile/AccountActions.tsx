import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconCircle } from '../../components/ui/IconCircle';
import { Card } from '../../components/ui/layout';
import { LinkRow } from '../../components/ui/ListRow';
import { useFeedback } from '../../context/FeedbackContext';
import { useSignOut } from '../../queries/account';

export function AccountActions(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showDialog } = useFeedback();
  const signOut = useSignOut();

  function confirmSignOut(): void {
    showDialog({
      title: t('profile.signOutTitle'),
      message: t('profile.signOutMessage'),
      actions: [{ label: t('profile.confirmSignOut'), isDestructive: true, onPress: () => void signOut() }],
    });
  }

  return (
    <Card>
      <LinkRow
        title={t('signInDetails.title')}
        start={<IconCircle icon="shield-key-outline" />}
        onPress={() => navigation.navigate('SignInDetails')}
      />
      <LinkRow
        title={t('social.blockedTitle')}
        start={<IconCircle icon="account-cancel-outline" />}
        onPress={() => navigation.navigate('BlockedShoppers')}
      />
      <LinkRow
        title={t('profile.signOut')}
        start={<IconCircle icon="logout" tone="neutral" />}
        onPress={confirmSignOut}
      />
      <LinkRow
        title={t('deletion.title')}
        titleColor="accent"
        start={<IconCircle icon="trash-can-outline" tone="accent" />}
        onPress={() => navigation.navigate('DeleteAccount')}
      />
    </Card>
  );
}
