import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { addUsd } from 'wislet-client/money';
import type { Cart } from 'wislet-client/types';
import { OrderTotals } from '../../components/order/OrderTotals';
import { useDeliveryText } from '../../components/order/useDeliveryText';
import { Card } from '../../components/ui/layout';
import { Notice } from '../../components/ui/Notice';
import { calculateCartTotals } from '../../domain/cart';
import { useDeliveryAddress } from '../../queries/addresses';
import { useCouponCode } from '../../queries/coupons';
import { useDeliveryQuote } from '../../queries/delivery';

export function CartTotals({ cart }: { cart: Cart }): ReactElement {
  const { t } = useTranslation();
  const [couponCode] = useCouponCode();
  const { subtotalUsd, totalWeightGrams } = calculateCartTotals(cart.lines);
  const delivery = useDeliveryQuote(useDeliveryAddress()?.governorate, totalWeightGrams);
  const deliveryText = useDeliveryText(delivery);

  return (
    <Card>
      <OrderTotals
        subtotalUsd={subtotalUsd}
        deliveryText={deliveryText}
        totalUsd={addUsd(subtotalUsd, delivery.deliveryUsd)}
      />
      {couponCode !== '' && (
        <Notice tone="primary" icon="ticket-percent-outline" message={t('coupons.checkedAtCheckout')} />
      )}
    </Card>
  );
}
