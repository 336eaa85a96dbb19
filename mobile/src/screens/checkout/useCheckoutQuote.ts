import { useState } from 'react';
import { addUsd } from 'wislet-client/money';
import type { Address, Cart, CartLine, CouponPreview, ExchangeRate, Shipment } from 'wislet-client/types';
import { calculateCartTotals } from '../../domain/cart';
import { useDeliveryAddress } from '../../queries/addresses';
import type { QueryState } from '../../queries/core/usePagedQuery';
import { useDeliveryQuote, useExchangeRateQuery, type DeliveryQuote } from '../../queries/delivery';
import { useCheckoutCoupon, type CheckoutCoupon } from './useCheckoutCoupon';

/** The lines and amounts of one order. */
export interface ShipmentQuote extends Shipment {
  lines: CartLine[];
  delivery: DeliveryQuote & { refetch: () => void };
  discountUsd: number;
  totalUsd: number;
}

/** One way to deliver the cart. The amounts are the sums over its shipments. */
export interface DeliveryPlan {
  shipments: ShipmentQuote[];
  discountUsd: number;
  deliveryUsd: number;
  totalUsd: number;
}

/** The summary shows these values and the order request sends them, so the two cannot differ. */
export interface CheckoutQuote extends DeliveryPlan {
  address: Address | undefined;
  delivery: ShipmentQuote['delivery'];
  /** undefined unless the cart mixes Lebanese and foreign stores. */
  plans: { together: DeliveryPlan; localFirst: DeliveryPlan } | undefined;
  coupon: CheckoutCoupon;
  isLocalFirst: boolean;
  setIsLocalFirst: (isLocalFirst: boolean) => void;
  exchangeRateQuery: QueryState<ExchangeRate>;
}

function useShipmentQuote(
  address: Address | undefined,
  lines: CartLine[],
  shipment?: Shipment,
): ShipmentQuote {
  const totals = calculateCartTotals(lines);
  const delivery = useDeliveryQuote(address?.governorate, totals.totalWeightGrams);
  const totalUsd = addUsd(totals.subtotalUsd, delivery.deliveryUsd);
  return {
    ...totals,
    lines,
    delivery,
    discountUsd: 0,
    totalUsd,
    arrivalWindow: shipment?.arrivalWindow ?? null,
  };
}

/** couponTotals holds the server's amounts for each shipment, if a coupon applies. */
function createPlan(
  plainShipments: ShipmentQuote[],
  couponTotals: CouponPreview['together'] = [],
): DeliveryPlan {
  const shipments = plainShipments.map((shipment, index) => {
    const totals = couponTotals[index];
    return totals
      ? { ...shipment, ...totals, delivery: { ...shipment.delivery, deliveryUsd: totals.deliveryUsd } }
      : shipment;
  });
  return {
    shipments,
    discountUsd: shipments.reduce((sum, { discountUsd }) => addUsd(sum, discountUsd), 0),
    deliveryUsd: shipments.reduce((sum, { delivery }) => addUsd(sum, delivery.deliveryUsd), 0),
    totalUsd: shipments.reduce((sum, { totalUsd }) => addUsd(sum, totalUsd), 0),
  };
}

export function useCheckoutQuote(cart: Cart | undefined): CheckoutQuote {
  const { lines = [], separateShipments } = cart ?? {};
  const [prefersLocalFirst, setIsLocalFirst] = useState(false);
  const address = useDeliveryAddress();
  const exchangeRateQuery = useExchangeRateQuery();
  const coupon = useCheckoutCoupon(address, lines);
  const whole = useShipmentQuote(address, lines, cart);
  const local = useShipmentQuote(
    address,
    lines.filter(({ isLocal }) => isLocal),
    separateShipments?.local,
  );
  const foreign = useShipmentQuote(
    address,
    lines.filter(({ isLocal }) => !isLocal),
    separateShipments?.foreign,
  );

  const plans = {
    together: createPlan([whole], coupon.preview?.together),
    localFirst: createPlan([local, foreign], coupon.preview?.localFirst),
  };
  const isMixed = local.lines.length > 0 && foreign.lines.length > 0;
  const isLocalFirst = isMixed && prefersLocalFirst;
  const plan = isLocalFirst ? plans.localFirst : plans.together;
  return {
    ...plan,
    address,
    coupon,
    delivery: { ...whole.delivery, deliveryUsd: plan.deliveryUsd },
    plans: isMixed ? plans : undefined,
    isLocalFirst,
    setIsLocalFirst,
    exchangeRateQuery,
  };
}
