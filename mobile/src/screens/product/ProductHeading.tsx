import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { LocalizedText, Variant } from 'wislet-client/types';
import { PriceLabel } from '../../components/product/PriceLabel';
import { AppText } from '../../components/ui/AppText';
import { Badge } from '../../components/ui/Badge';
import { Column, Row, Spacer } from '../../components/ui/layout';
import { useFormatters } from '../../i18n/useFormatters';

const LOW_STOCK_THRESHOLD = 5;

interface ProductHeadingProps {
  title: LocalizedText;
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

export function ProductHeading({ title, offer, stock }: ProductHeadingProps): ReactElement {
  const { localizeText } = useFormatters();

  return (
    <Column gap="none">
      <AppText variant="heading" role="heading" selectable>
        {localizeText(title)}
      </AppText>
      <Row gap="xs">
        <PriceLabel
          variant="priceLarge"
          priceUsd={offer.priceUsd}
          compareAtPriceUsd={offer.compareAtPriceUsd}
        />
        <Spacer />
        {stock !== undefined && <StockBadge stock={stock} />}
      </Row>
    </Column>
  );
}
