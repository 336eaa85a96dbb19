import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Variant } from 'wislet-client/types';
import { PriceLabel } from '../../components/product/PriceLabel';
import { ProductTitle, type TitledProduct } from '../../components/product/ProductTitle';
import { Badge } from '../../components/ui/Badge';
import { Column, Row } from '../../components/ui/layout';

const LOW_STOCK_THRESHOLD = 5;

interface ProductHeadingProps extends PropsWithChildren {
  product: TitledProduct;
  offer: Pick<Variant, 'priceUsd' | 'compareAtPriceUsd'>;
  stock?: number;
}

function StockBadge({ stock }: { stock: number }): ReactElement {
  const { t } = useTranslation();

  if (stock === 0) {
    return <Badge tone="accent" label={t('product.outOfStock')} />;
  }
  return stock <= LOW_STOCK_THRESHOLD ? (
    <Badge tone="warning" label={t('product.onlyLeft', { stock })} />
  ) : (
    <Badge label={t('product.inStock')} />
  );
}

export function ProductHeading({ product, offer, stock, children }: ProductHeadingProps): ReactElement {
  return (
    <Column gap="none">
      <ProductTitle product={product} variant="heading" role="heading" selectable />
      <Row gap="xs" isWrapping style={styles.priceRow}>
        <PriceLabel
          variant="priceLarge"
          priceUsd={offer.priceUsd}
          compareAtPriceUsd={offer.compareAtPriceUsd}
        />

        {stock !== undefined && <StockBadge stock={stock} />}
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  priceRow: { justifyContent: 'space-between' },
});
