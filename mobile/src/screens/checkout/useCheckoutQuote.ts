import { addUsd } from 'wislet-client/money';
import type { Address, Cart, ExchangeRate } from 'wislet-client/types';
import { useDeliveryAddress } from '../../queries/addresses';
import type { QueryState } from '../../queries/core/usePagedQuery';
import { useDeliveryQuote, useExchangeRateQuery, type DeliveryQuote } from '../../queries/delivery';

/** The summary shows these values and the order request sends them, so the two cannot differ. */
export interface CheckoutQuote {
  address: Address | undefined;
  delivery: DeliveryQuote & { refetch: () => void };
  totalUsd: number;
  exchangeRateQuery: QueryState<ExchangeRate>;
}

export function useCheckoutQuote(cart: Cart | undefined): CheckoutQuote {
  const address = useDeliveryAddress();
  const delivery = useDeliveryQuote(address?.governorate, cart?.totalWeightGrams ?? 0);
  const exchangeRateQuery = useExchangeRateQuery();

  return {
    address,
    delivery,
    totalUsd: addUsd(cart?.subtotalUsd ?? 0, delivery.deliveryUsd),
    exchangeRateQuery,
  };
}
