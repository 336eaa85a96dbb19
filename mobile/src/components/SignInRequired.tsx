import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from './ui/EmptyState';
import type { IconName } from './ui/Icon';

export function SignInRequired({ icon, message }: { icon: IconName; message: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <EmptyState
      icon={icon}
      title={t('signIn.requiredTitle')}
      message={message}
      action={{ label: t('signIn.signIn'), onPress: () => navigation.navigate('Welcome') }}
    />
  );
}
