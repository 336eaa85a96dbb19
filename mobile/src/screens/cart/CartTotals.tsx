import type { ReactElement } from 'react';
import { addUsd } from 'wislet-client/money';
import type { Cart } from 'wislet-client/types';
import { OrderTotals } from '../../components/order/OrderTotals';
import { Card } from '../../components/ui/layout';
import { useAddressesQuery } from '../../queries/addresses';
import { useDeliveryQuote } from '../../queries/delivery';

export function CartTotals({ cart }: { cart: Cart }): ReactElement {
  const defaultAddress = useAddressesQuery().data?.[0];
  const delivery = useDeliveryQuote(defaultAddress?.governorate, cart.totalWeightGrams);

  return (
    <Card>
      <OrderTotals
        subtotalUsd={cart.subtotalUsd}
        delivery={delivery}
        totalUsd={addUsd(cart.subtotalUsd, delivery.deliveryUsd)}
      />
    </Card>
  );
}
