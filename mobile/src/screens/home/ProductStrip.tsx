import type { PropsWithChildren, ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import type { ProductSummary } from 'wislet-client/types';
import { useProductNames } from '../../components/product/ProductTitle';
import { Thumbnail } from '../../components/product/Thumbnail';
import { AppText } from '../../components/ui/AppText';
import { Column } from '../../components/ui/layout';
import { SectionHeader } from '../../components/ui/SectionHeader';
import { Touchable } from '../../components/ui/Touchable';
import { useFormatters } from '../../i18n/useFormatters';
import { useOpenProduct } from '../../navigation/actions';
import { spacing } from '../../theme/tokens';

// The small image is sharp up to this size.
const TILE_SIZE = 96;

function ProductTile({ product }: { product: ProductSummary }): ReactElement {
  const { joinFacts, formatPrice } = useFormatters();
  const openProduct = useOpenProduct();
  const { fullName, label, title } = useProductNames()(product);
  const { priceUsd, compareAtPriceUsd } = product;

  return (
    <Touchable
      label={joinFacts([fullName, formatPrice(priceUsd)])}
      onPress={() => openProduct(product)}
      style={styles.tile}
    >
      <Thumbnail url={product.imageUrl} size={TILE_SIZE} />
      <Column gap="none">
        <AppText variant="caption" numberOfLines={1}>
          {label ?? title}
        </AppText>
        <AppText variant="priceSmall" color={compareAtPriceUsd === null ? 'text' : 'accent'}>
          {formatPrice(priceUsd)}
        </AppText>
        {compareAtPriceUsd !== null && (
          <AppText variant="caption" color="textMuted" isStruckThrough>
            {formatPrice(compareAtPriceUsd)}
          </AppText>
        )}
      </Column>
    </Touchable>
  );
}

interface ProductStripProps extends PropsWithChildren {
  title: string;
  products: ProductSummary[] | undefined;
}

/** A sideways row of small tiles, or nothing without products. children go beside the title. */
export function ProductStrip({ title, products = [], children }: ProductStripProps): ReactElement | null {
  return products.length === 0 ? null : (
    <Column gap="sm" style={styles.strip}>
      <SectionHeader title={title}>{children}</SectionHeader>
      <FlatList
        horizontal
        data={products}
        renderItem={({ item }) => <ProductTile product={item} />}
        initialNumToRender={4}
        windowSize={2}
        showsHorizontalScrollIndicator={false}
        style={styles.list}
        contentContainerStyle={styles.content}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  strip: { paddingBottom: spacing.lg },
  list: { marginHorizontal: -spacing.screen },
  content: { gap: spacing.md, paddingHorizontal: spacing.screen },
  tile: { width: TILE_SIZE, gap: spacing.xs },
});
