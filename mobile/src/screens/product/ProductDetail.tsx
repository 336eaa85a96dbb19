import { useNavigation } from '@react-navigation/native';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Product } from 'wislet-client/types';
import { ReturnPolicyRow } from '../../components/order/ReturnPolicyRow';
import { RatingLabel } from '../../components/product/ratings';
import { StoreRow } from '../../components/store/StoreRow';
import { Button } from '../../components/ui/Button';
import { FloatingHeaderScreen } from '../../components/ui/FloatingHeaderScreen';
import { Card, Column, Divider } from '../../components/ui/layout';
import { HEADER_HEIGHT } from '../../components/ui/ScreenHeader';
import { Touchable } from '../../components/ui/Touchable';
import { useSignInPrompt } from '../../context/SignInPromptContext';
import { spacing } from '../../theme/tokens';
import { ProductReviews } from '../reviews/ProductReviews';
import { DeliveryEstimate } from './DeliveryEstimate';
import { ProductActions } from './ProductActions';
import { ProductFacts } from './ProductFacts';
import { ProductGallery, useGalleryHeight } from './ProductGallery';
import { ProductHeader } from './ProductHeader';
import { ProductHeading } from './ProductHeading';
import { SimilarProducts } from './SimilarProducts';
import { useVariantSelection } from './useVariantSelection';
import { VariantSelectors } from './VariantSelectors';

export function ProductDetail({ product }: { product: Product }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { runSignedIn } = useSignInPrompt();
  const scrollRef = useRef<ScrollView>(null);
  const { selection, selectOptions } = useVariantSelection(product.variants);
  const [isSelectionRequired, setIsSelectionRequired] = useState(false);
  const { variant, stock } = selection;
  // At this scroll offset the title is just below the floating header.
  const titleOffset = useGalleryHeight(product.images) - useSafeAreaInsets().top - HEADER_HEIGHT;

  function requireSelection(): void {
    setIsSelectionRequired(true);
    scrollRef.current?.scrollTo({ y: titleOffset });
  }

  return (
    <FloatingHeaderScreen
      scrollRef={scrollRef}
      opaqueOffset={titleOffset}
      header={<ProductHeader product={product} />}
      footer={
        <ProductActions product={product} selection={selection} onSelectionMissing={requireSelection} />
      }
    >
      <ProductGallery imageUrls={product.images} />
      <Column gap="lg" style={styles.content}>
        <ProductHeading product={product} offer={variant ?? product} stock={stock}>
          {product.reviewCount > 0 && (
            <Touchable
              label={t('reviews.count', { count: product.reviewCount })}
              hitSlop={spacing.md}
              onPress={() => navigation.navigate('Reviews', { productId: product.id })}
            >
              <RatingLabel ratingAverage={product.ratingAverage} reviewCount={product.reviewCount} />
            </Touchable>
          )}
        </ProductHeading>
        <VariantSelectors
          product={product}
          selection={selection}
          isSelectionRequired={isSelectionRequired}
          onSelect={selectOptions}
        />
        <Card>
          <DeliveryEstimate
            store={product.store}
            weightGrams={(variant ?? product.variants[0])?.weightGrams}
          />
          <ReturnPolicyRow windowDays={product.returnWindowDays} items={[product]} />
          <Divider />
          <StoreRow store={product.store} />
        </Card>
        <ProductFacts product={product} />
        <ProductReviews productId={product.id} />
        <Button
          variant="secondary"
          icon="account-group-outline"
          label={t('product.postAbout')}
          onPress={() =>
            runSignedIn('post', () => navigation.navigate('CreatePost', { productId: product.id }))
          }
        />
        <SimilarProducts productId={product.id} />
      </Column>
    </FloatingHeaderScreen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.screen, paddingVertical: spacing.lg },
});
