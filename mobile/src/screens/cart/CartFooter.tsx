import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Cart } from 'wislet-client/types';
import { Button } from '../../components/ui/Button';
import { Notice } from '../../components/ui/Notice';
import { listFlaggedLines } from '../../domain/cart';
import { useRecheckCartMutation } from '../../queries/cart';

export function CartFooter({ cart }: { cart: Cart }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const recheckMutation = useRecheckCartMutation();
  const hasFlaggedLines = listFlaggedLines(cart).length > 0;

  function openCheckoutUnlessFlagged(currentCart: Cart): void {
    if (listFlaggedLines(currentCart).length === 0 && navigation.isFocused()) {
      navigation.navigate('Checkout');
    }
  }

  return (
    <>
      {hasFlaggedLines && <Notice message={t('cart.resolveIssues')} />}
      <Button
        label={t('cart.checkout')}
        disabled={hasFlaggedLines}
        isLoading={recheckMutation.isPending}
        requiresConnection
        onPress={() => recheckMutation.mutate(undefined, { onSuccess: openCheckoutUnlessFlagged })}
      />
    </>
  );
}
