import { memo, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { calculateDiscountPercent } from 'wislet-client/money';
import type { ProductSummary } from 'wislet-client/types';
import { useFormatters } from '../../i18n/useFormatters';
import { useOpenProduct } from '../../navigation/actions';
import { colors, radii, shadows, spacing } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { Column } from '../ui/layout';
import { RemoteImage } from '../ui/RemoteImage';
import { Touchable } from '../ui/Touchable';
import { PriceLabel } from './PriceLabel';
import { ProductTitle, useProductNames } from './ProductTitle';
import { RatingLabel } from './ratings';
import { WishlistToggle } from './WishlistToggle';

interface ProductCardProps extends PropsWithChildren {
  product: ProductSummary;
  width: number;
  isStoreHidden?: boolean;
}

function ProductBadge({ product }: { product: ProductSummary }): ReactElement | null {
  const { t } = useTranslation();
  const { isolateText } = useFormatters();
  const discountPercent = calculateDiscountPercent(product.priceUsd, product.compareAtPriceUsd);

  if (!product.active || !product.inStock) {
    return (
      <Badge
        tone="surface"
        label={t(product.active ? 'product.outOfStock' : 'product.unavailable')}
        style={styles.stockBadge}
      />
    );
  }
  return discountPercent > 0 ? (
    <Badge tone="solidAccent" label={isolateText(`−${discountPercent}%`)} style={styles.discountBadge} />
  ) : null;
}

/** children are actions, shown under the price. */
export const ProductCard = memo(function ProductCard({
  product,
  width,
  isStoreHidden,
  children,
}: ProductCardProps): ReactElement {
  const { t } = useTranslation();
  const { joinFacts, formatCountry, formatPrice } = useFormatters();
  const openProduct = useOpenProduct();
  const getProductNames = useProductNames();
  const isAvailable = product.active && product.inStock;
  const stockFacts = isAvailable ? [] : [t(product.active ? 'product.outOfStock' : 'product.unavailable')];

  return (
    <View style={[styles.card, { width }]}>
      <Touchable
        label={joinFacts([getProductNames(product).fullName, formatPrice(product.priceUsd), ...stockFacts])}
        accessibilityHint={
          product.ratingAverage === null
            ? undefined
            : t('reviews.outOfFive', { rating: product.ratingAverage })
        }
        onPress={() => openProduct(product)}
        style={styles.body}
      >
        <View>
          <RemoteImage
            url={product.imageUrl}
            size="medium"
            style={[styles.image, !isAvailable && styles.greyedOut]}
          />
          <ProductBadge product={product} />
        </View>
        <Column gap="none" style={[styles.details, !isAvailable && styles.greyedOut]}>
          <ProductTitle product={product} variant="label" numberOfLines={2} />
          {!isStoreHidden && (
            <AppText variant="caption" color="textMuted" numberOfLines={1}>
              {joinFacts([product.store.name, formatCountry(product.store.country)])}
            </AppText>
          )}
          <RatingLabel ratingAverage={product.ratingAverage} reviewCount={product.reviewCount} />
          <PriceLabel priceUsd={product.priceUsd} compareAtPriceUsd={product.compareAtPriceUsd} />
        </Column>
      </Touchable>
      {children}
      <View style={styles.toggle}>
        <WishlistToggle productId={product.id} tone="surface" shape="small" />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  card: { borderRadius: radii.card, backgroundColor: colors.surface, boxShadow: shadows.card },
  body: { flexGrow: 1 },
  image: { aspectRatio: 1, borderTopStartRadius: radii.card, borderTopEndRadius: radii.card },
  greyedOut: { opacity: 0.5 },
  details: { paddingHorizontal: spacing.md, paddingVertical: 10 },
  discountBadge: { position: 'absolute', top: spacing.md, start: spacing.sm },
  stockBadge: { position: 'absolute', bottom: spacing.sm, start: spacing.sm, maxWidth: '90%' },
  toggle: { position: 'absolute', top: spacing.sm, end: spacing.sm },
});
