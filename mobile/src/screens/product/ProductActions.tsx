import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Product, Variant } from 'wislet-client/types';
import { WishlistToggle } from '../../components/product/WishlistToggle';
import { Button } from '../../components/ui/Button';
import { Row } from '../../components/ui/layout';
import { Sheet } from '../../components/ui/Sheet';
import { useSheet } from '../../components/ui/useSheet';
import { CollectionPicker } from '../../components/wishlist/CollectionPicker';
import { useFeedback } from '../../context/FeedbackContext';
import { useSignInPrompt } from '../../context/SignInPromptContext';
import { useAddToCartMutation } from '../../queries/cart';
import { playTapHaptic } from '../../services/haptics';
import { AssistantChat } from './assistant/AssistantChat';
import { RemainingQuestions } from './assistant/RemainingQuestions';

interface ProductActionsProps {
  product: Product;
  variant: Variant | undefined;
  isInStock: boolean;
  onSelectionMissing: () => void;
}

export function ProductActions({
  product,
  variant,
  isInStock,
  onSelectionMissing,
}: ProductActionsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showToast } = useFeedback();
  const { runSignedIn } = useSignInPrompt();
  const addMutation = useAddToCartMutation();
  const assistantSheet = useSheet();
  const collectionSheet = useSheet();

  function confirmAdded(): void {
    playTapHaptic();
    showToast({
      message: t('product.addedToCart'),
      action: { label: t('cart.view'), onPress: () => navigation.navigate('Cart') },
    });
  }

  function addToCart(): void {
    if (variant === undefined) {
      onSelectionMissing();
    } else {
      runSignedIn(() => addMutation.mutate(variant.id, { onSuccess: confirmAdded }));
    }
  }

  function showCollectionToast(): void {
    showToast({
      message: t('wishlist.saved'),
      action: { label: t('wishlist.chooseCollection'), onPress: collectionSheet.openSheet },
    });
  }

  return (
    <>
      <Row gap="sm">
        <WishlistToggle
          productId={product.id}
          variantId={variant?.id}
          tone="primary"
          shape="square"
          onSaved={showCollectionToast}
        />
        <Button
          variant="secondary"
          icon="creation-outline"
          label={t('assistant.button')}
          onPress={() => runSignedIn(assistantSheet.openSheet)}
        />
        <Button
          label={t(isInStock ? 'product.addToCart' : 'product.outOfStock')}
          isFlexible
          disabled={!isInStock}
          isLoading={addMutation.isPending}
          requiresConnection
          onPress={addToCart}
        />
      </Row>
      <Sheet
        isTall
        controller={assistantSheet}
        title={t('assistant.title')}
        headerEnd={<RemainingQuestions productId={product.id} />}
      >
        <AssistantChat product={product} />
      </Sheet>
      <Sheet controller={collectionSheet} title={t('wishlist.chooseCollection')}>
        <CollectionPicker productId={product.id} onMoved={() => collectionSheet.closeSheet()} />
      </Sheet>
    </>
  );
}
