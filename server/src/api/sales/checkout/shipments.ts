import type { Cart, Shipment } from '../cart/cart.js';
import { calculateChargedDeliveryCents, divideDiscount } from '../coupons/coupon-discounts.js';
import type { CouponTerms } from '../coupons/coupons.schema.js';
import { calculateOrderTotals, type DeliveryPricing, type OrderTotals } from '../totals/order-totals.js';

type PricedShipment = Shipment & OrderTotals;

interface ShipmentTerms {
  deliveryPricing: DeliveryPricing;
  deliverLocalItemsFirst: boolean | undefined;
  coupon: CouponTerms | undefined;
}

/** Each shipment becomes one order. A coupon applies to the whole cart, however it is shipped. */
export function planShipments(
  cart: Cart,
  { deliveryPricing, deliverLocalItemsFirst, coupon }: ShipmentTerms,
): [PricedShipment, ...PricedShipment[]] {
  const { separateShipments } = cart;
  const discountsByVariantId = coupon && divideDiscount(coupon, cart.lines);

  function priceShipment(shipment: Shipment): PricedShipment {
    const lines = shipment.lines.map((line) => ({
      ...line,
      discountCents: discountsByVariantId?.get(line.variantId) ?? 0,
    }));
    const deliveryCents = calculateChargedDeliveryCents(coupon, lines, deliveryPricing);
    return { ...shipment, lines, ...calculateOrderTotals(lines, deliveryCents) };
  }

  return deliverLocalItemsFirst && separateShipments !== null
    ? [priceShipment(separateShipments.local), priceShipment(separateShipments.foreign)]
    : [priceShipment(cart)];
}
