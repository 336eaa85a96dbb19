import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/useFormatters';
import type { DeliveryQuote } from '../../queries/delivery';

/** Words the charge of a cart. An order shows the amount instead, because a split can round its share to 0. */
export function useDeliveryText({ status, deliveryUsd }: DeliveryQuote): string {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();

  if (status !== 'available') {
    return t(`totals.deliveryStatus.${status}`);
  }
  return deliveryUsd === 0 ? t('totals.free') : formatPrice(deliveryUsd);
}
