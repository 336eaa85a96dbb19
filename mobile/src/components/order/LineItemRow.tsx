import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { OrderLine } from 'wislet-client/types';
import { useFormatters } from '../../i18n/useFormatters';
import { ProductTitle } from '../product/ProductTitle';
import { Thumbnail } from '../product/Thumbnail';
import { AppText } from '../ui/AppText';
import { Column, Row } from '../ui/layout';
import { useIsCramped } from '../ui/useIsCramped';

interface LineItemRowProps {
  line: Pick<OrderLine, 'title' | 'labelAr' | 'options' | 'unitPriceUsd'> &
    Partial<Pick<OrderLine, 'imageUrl'>>;
  quantity: number;
}

export function LineItemRow({ line, quantity }: LineItemRowProps): ReactElement {
  const { t } = useTranslation();
  const { joinFacts, listOptionValues, formatPrice } = useFormatters();
  const isCramped = useIsCramped();
  const price = <AppText variant="priceSmall">{formatPrice(line.unitPriceUsd * quantity)}</AppText>;

  return (
    <Row>
      {line.imageUrl !== undefined && <Thumbnail url={line.imageUrl} />}
      <Column gap="none" isFlexible>
        <ProductTitle product={line} variant="bodyStrong" numberOfLines={3} />
        <AppText variant="caption" color="textMuted">
          {joinFacts([...listOptionValues(line.options), t('cart.shortQuantity', { quantity })])}
        </AppText>
        {isCramped && price}
      </Column>
      {!isCramped && price}
    </Row>
  );
}
