import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BrandMark } from '../../components/BrandMark';
import { CartButton } from '../../components/CartButton';
import { IconButton } from '../../components/ui/IconButton';
import { Spacer } from '../../components/ui/layout';
import { HeaderBar } from '../../components/ui/ScreenHeader';
import { useSignInPrompt } from '../../context/SignInPromptContext';
import { useUnreadCountQuery } from '../../queries/notifications';

export function HomeHeader(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { runSignedIn } = useSignInPrompt();
  const unreadCount = useUnreadCountQuery().data;

  return (
    <HeaderBar>
      <BrandMark />
      <Spacer />
      <IconButton
        icon="bell-outline"
        tone="surface"
        label={t('notifications.title')}
        badgeCount={unreadCount}
        onPress={() => runSignedIn('notifications', () => navigation.navigate('Notifications'))}
      />
      <CartButton />
    </HeaderBar>
  );
}
