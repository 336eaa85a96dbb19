import { randomUUID } from 'node:crypto';
import { listAddresses } from '#api/sales/addresses/addresses.repository.js';
import { addCartLine, getCart } from '#api/sales/cart/cart.service.js';
import { placeOrder } from '#api/sales/checkout/checkout.service.js';
import { planShipments } from '#api/sales/checkout/shipments.js';
import { checkCoupon } from '#api/sales/coupons/coupon-checks.service.js';
import { getDeliveryRate } from '#api/sales/delivery/delivery.repository.js';
import type { Order } from '#api/sales/orders/order.js';
import { requireFound } from '#http/api-error.js';
import { type DemoContext, getDemoProduct } from './context.js';
import { getShopperId, type ShopperKey } from './shoppers.js';

export interface DemoCart {
  shopper: ShopperKey;
  productHandles: string[];
  /** It is left out if it does not apply. */
  couponCode?: string;
  deliverLocalItemsFirst?: boolean;
}

/** Orders one unit of each product, in the variant with the most stock. */
export function placeDemoOrder(context: DemoContext, demoCart: DemoCart): Order {
  const { database } = context;
  const { couponCode = '', deliverLocalItemsFirst } = demoCart;
  const userId = getShopperId(context, demoCart.shopper);
  for (const handle of demoCart.productHandles) {
    const [variant] = getDemoProduct(context, handle).variants.toSorted(
      (first, second) => second.stock - first.stock,
    );
    addCartLine(context, userId, {
      variantId: requireFound(variant, `variant of ${handle}`).id,
      quantity: 1,
    });
  }
  const address = requireFound(
    listAddresses(database, userId, { limit: 1 }).items[0],
    `address of user ${userId}`,
  );
  const cart = getCart(context, userId);
  const claim = { code: couponCode, userId, deliveryPhone: address.phone, lines: cart.lines };
  const couponCheck = checkCoupon(context, claim);
  const coupon = couponCheck.refusal === null ? couponCheck.coupon : undefined;
  const deliveryPricing = getDeliveryRate(database, address.governorate);
  const shipments = planShipments(cart, { deliveryPricing, deliverLocalItemsFirst, coupon });
  return placeOrder(context, {
    userId,
    addressId: address.id,
    couponCode: coupon?.code,
    deliverLocalItemsFirst,
    expectedTotalCents: shipments.reduce((sum, { totalCents }) => sum + totalCents, 0),
    idempotencyKey: randomUUID(),
  });
}
