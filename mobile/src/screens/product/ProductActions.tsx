import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Product } from 'wislet-client/types';
import { WishlistToggle } from '../../components/product/WishlistToggle';
import { Button } from '../../components/ui/Button';
import { Row } from '../../components/ui/layout';
import { Sheet } from '../../components/ui/Sheet';
import { useSheet } from '../../components/ui/useSheet';
import { CollectionPicker } from '../../components/wishlist/CollectionPicker';
import { useFeedback } from '../../context/FeedbackContext';
import { useSignInPrompt } from '../../context/SignInPromptContext';
import type { VariantSelection } from '../../domain/variants';
import { AddToCartButton } from './AddToCartButton';
import { AssistantChat } from './assistant/AssistantChat';
import { RemainingQuestions } from './assistant/RemainingQuestions';

interface ProductActionsProps {
  product: Product;
  selection: VariantSelection;
  onSelectionMissing: () => void;
}

export function ProductActions({
  product,
  selection,
  onSelectionMissing,
}: ProductActionsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showToast } = useFeedback();
  const { runSignedIn } = useSignInPrompt();
  const assistantSheet = useSheet();
  const collectionSheet = useSheet();

  function showCollectionToast(): void {
    showToast({
      message: t('wishlist.saved'),
      action: { label: t('wishlist.chooseCollection'), onPress: collectionSheet.openSheet },
    });
  }

  function askSupport(question: string): void {
    assistantSheet.closeSheet(() => navigation.navigate('NewTicket', { productId: product.id, question }));
  }

  return (
    <>
      <Row gap="sm">
        <WishlistToggle
          productId={product.id}
          variantId={selection.variant?.id}
          tone="primary"
          shape="square"
          onSaved={showCollectionToast}
        />
        <Button
          variant="secondary"
          icon="creation-outline"
          label={t('assistant.button')}
          onPress={() => runSignedIn('assistant', assistantSheet.openSheet)}
        />
        <AddToCartButton
          productId={product.id}
          selection={selection}
          onSelectionMissing={onSelectionMissing}
        />
      </Row>
      <Sheet
        isTall
        hasOwnScrollView
        controller={assistantSheet}
        title={t('assistant.title')}
        headerEnd={<RemainingQuestions productId={product.id} />}
      >
        <AssistantChat product={product} onAskSupport={askSupport} />
      </Sheet>
      <Sheet controller={collectionSheet} title={t('wishlist.chooseCollection')}>
        <CollectionPicker productId={product.id} onMoved={() => collectionSheet.closeSheet()} />
      </Sheet>
    </>
  );
}
