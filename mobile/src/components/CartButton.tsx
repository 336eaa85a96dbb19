import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSignInPrompt } from '../context/SignInPromptContext';
import { useCartQuery } from '../queries/cart';
import { IconButton } from './ui/IconButton';

export function CartButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { runSignedIn } = useSignInPrompt();
  const itemCount = useCartQuery().data?.lines.reduce((sum, line) => sum + line.quantity, 0);

  return (
    <IconButton
      icon="shopping-outline"
      tone="surface"
      label={t('cart.title')}
      badgeCount={itemCount}
      onPress={() => runSignedIn('cart', () => navigation.navigate('Cart'))}
    />
  );
}
