import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { OrderLine } from 'wislet-client/types';
import { useFormatters } from '../../i18n/useFormatters';
import { Thumbnail } from '../product/Thumbnail';
import { AppText } from '../ui/AppText';
import { ListRow } from '../ui/ListRow';

interface LineItemRowProps {
  line: Pick<OrderLine, 'title' | 'options' | 'imageUrl' | 'unitPriceUsd'>;
  quantity: number;
}

export function LineItemRow({ line, quantity }: LineItemRowProps): ReactElement {
  const { t } = useTranslation();
  const { localizeText, joinFacts, listOptionValues, formatPrice } = useFormatters();

  return (
    <ListRow
      start={<Thumbnail url={line.imageUrl} />}
      title={localizeText(line.title)}
      subtitle={joinFacts([...listOptionValues(line.options), t('cart.shortQuantity', { quantity })])}
      end={<AppText variant="priceSmall">{formatPrice(line.unitPriceUsd * quantity)}</AppText>}
    />
  );
}
