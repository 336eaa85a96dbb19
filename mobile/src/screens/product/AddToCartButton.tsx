import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { CartLine, Variant } from 'wislet-client/types';
import { Button } from '../../components/ui/Button';
import { useFeedback } from '../../context/FeedbackContext';
import { useSignInPrompt } from '../../context/SignInPromptContext';
import type { VariantSelection } from '../../domain/variants';
import { useFormatters } from '../../i18n/useFormatters';
import { useAddToCartMutation } from '../../queries/cart';
import { playTapHaptic } from '../../services/haptics';

interface AddToCartButtonProps {
  productId: string;
  selection: VariantSelection;
  onSelectionMissing: () => void;
}

export function AddToCartButton({
  productId,
  selection,
  onSelectionMissing,
}: AddToCartButtonProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showToast, showDialog } = useFeedback();
  const { formatPrice } = useFormatters();
  const { runSignedIn } = useSignInPrompt();
  const addMutation = useAddToCartMutation(productId);
  const { variant, stock } = selection;

  function confirmAdded(line: CartLine, shownVariant: Variant): void {
    const action = { label: t('cart.view'), onPress: (): void => navigation.navigate('Cart') };
    playTapHaptic();
    if (line.unitPriceUsd === shownVariant.priceUsd) {
      showToast({ message: t('product.addedToCart'), action });
    } else {
      showDialog({
        title: t('product.addedAtNewPrice'),
        message: t('cart.priceChanged', {
          from: formatPrice(shownVariant.priceUsd),
          to: formatPrice(line.unitPriceUsd),
        }),
        actions: [{ ...action, isDestructive: false }],
        dismissLabel: t('common.close'),
      });
    }
  }

  function addToCart(): void {
    if (variant === undefined) {
      onSelectionMissing();
    } else {
      runSignedIn('cart', () => addMutation.mutate(variant, { onSuccess: confirmAdded }));
    }
  }

  return (
    <Button
      label={t(stock > 0 ? 'product.addToCart' : 'product.outOfStock')}
      isFlexible
      disabled={stock === 0}
      isLoading={addMutation.isPending}
      requiresConnection
      onPress={addToCart}
    />
  );
}
