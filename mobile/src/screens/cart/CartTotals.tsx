import type { ReactElement } from 'react';
import { addUsd } from 'wislet-client/money';
import type { Cart } from 'wislet-client/types';
import { OrderTotals } from '../../components/order/OrderTotals';
import { Card } from '../../components/ui/layout';
import { calculateCartTotals } from '../../domain/cart';
import { useDeliveryAddress } from '../../queries/addresses';
import { useDeliveryQuote } from '../../queries/delivery';

export function CartTotals({ cart }: { cart: Cart }): ReactElement {
  const { subtotalUsd, totalWeightGrams } = calculateCartTotals(cart.lines);
  const delivery = useDeliveryQuote(useDeliveryAddress()?.governorate, totalWeightGrams);

  return (
    <Card>
      <OrderTotals
        subtotalUsd={subtotalUsd}
        delivery={delivery}
        totalUsd={addUsd(subtotalUsd, delivery.deliveryUsd)}
      />
    </Card>
  );
}
