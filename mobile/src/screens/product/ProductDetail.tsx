import { useNavigation } from '@react-navigation/native';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import type { Product, VariantOptions } from 'wislet-client/types';
import { StoreRow } from '../../components/store/StoreRow';
import { Button } from '../../components/ui/Button';
import { Card, Column, Divider } from '../../components/ui/layout';
import { Screen } from '../../components/ui/Screen';
import { useSignInPrompt } from '../../context/SignInPromptContext';
import { findSelectedVariant, findUnselectedOptionName, mergeSelection } from '../../domain/variants';
import { spacing } from '../../theme/tokens';
import { DeliveryEstimate } from './DeliveryEstimate';
import { ProductActions } from './ProductActions';
import { ProductFacts } from './ProductFacts';
import { ProductGallery } from './ProductGallery';
import { ProductHeader } from './ProductHeader';
import { ProductHeading } from './ProductHeading';
import { SimilarProducts } from './SimilarProducts';
import { VariantSelectors } from './VariantSelectors';

// Brings the selectors into view on a short screen while part of the photo stays visible.
const SELECTORS_SCROLL_OFFSET = 170;

export function ProductDetail({ product }: { product: Product }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { runSignedIn } = useSignInPrompt();
  const scrollRef = useRef<ScrollView>(null);
  const [selection, setSelection] = useState<VariantOptions>({});
  const [isSelectionRequired, setIsSelectionRequired] = useState(false);
  const [isScrolled, setIsScrolled] = useState(false);
  const { variants } = product;
  const variant = findSelectedVariant(variants, selection);
  const stock = variant?.stock ?? variants.reduce((sum, candidate) => sum + candidate.stock, 0);

  function requireSelection(): void {
    setIsSelectionRequired(true);
    scrollRef.current?.scrollTo({ y: SELECTORS_SCROLL_OFFSET });
  }

  return (
    <Screen
      isEdgeToEdge
      isHeaderOpaque={isScrolled}
      header={<ProductHeader product={product} />}
      footer={
        <ProductActions
          product={product}
          variant={variant}
          isInStock={stock > 0}
          onSelectionMissing={requireSelection}
        />
      }
    >
      <ScrollView
        ref={scrollRef}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > SELECTORS_SCROLL_OFFSET)}
      >
        <ProductGallery imageUrls={product.images} />
        <Column gap="lg" style={styles.content}>
          <ProductHeading title={product.title} offer={variant ?? product} stock={stock} />
          <VariantSelectors
            product={product}
            selection={selection}
            selectedVariant={variant}
            missingOptionName={
              isSelectionRequired && variant === undefined
                ? findUnselectedOptionName(variants, selection)
                : undefined
            }
            onSelect={(options) => setSelection(mergeSelection(variants, selection, options))}
          />
          <Card>
            <DeliveryEstimate store={product.store} weightGrams={(variant ?? variants[0])?.weightGrams} />
            <Divider />
            <StoreRow store={product.store} />
          </Card>
          <ProductFacts product={product} />
          <Button
            variant="secondary"
            icon="account-group-outline"
            label={t('product.postAbout')}
            onPress={() => runSignedIn(() => navigation.navigate('CreatePost', { productId: product.id }))}
          />
          <SimilarProducts productId={product.id} />
        </Column>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.screen, paddingVertical: spacing.lg },
});
