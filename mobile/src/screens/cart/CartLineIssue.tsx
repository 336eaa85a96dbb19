import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { CartLine } from 'wislet-client/types';
import { Notice } from '../../components/ui/Notice';
import { TextLink } from '../../components/ui/TextLink';
import { useFormatters } from '../../i18n/useFormatters';
import { useAcceptPriceMutation } from '../../queries/cart';

export function CartLineIssue({
  line,
  onRemove,
}: {
  line: CartLine;
  onRemove: () => void;
}): ReactElement | null {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  const { mutate: acceptPrice } = useAcceptPriceMutation(line);

  if (line.issue === null) {
    return null;
  }
  if (line.issue === 'price_changed') {
    return (
      <Notice
        message={t('cart.priceChanged', {
          from: formatPrice(line.addedPriceUsd),
          to: formatPrice(line.unitPriceUsd),
        })}
      >
        <TextLink
          color="primary"
          label={t('cart.acceptPrice')}
          requiresConnection
          onPress={() => acceptPrice()}
        />
      </Notice>
    );
  }
  if (line.issue === 'insufficient_stock' && line.stock > 0) {
    return <Notice message={t('cart.lowerQuantity', { stock: line.stock })} />;
  }
  return (
    <Notice
      tone="accent"
      icon="alert-circle-outline"
      message={t(line.issue === 'unavailable' ? 'cart.noLongerSold' : 'product.outOfStock')}
    >
      <TextLink label={t('common.remove')} requiresConnection onPress={onRemove} />
    </Notice>
  );
}
