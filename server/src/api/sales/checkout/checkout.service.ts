import { getSettings } from '#api/accounts/settings/settings.repository.js';
import { recordPopularitySignal } from '#api/discovery/feed/popularity.service.js';
import { recordTermsAcceptance } from '#api/trust/policies/policies.repository.js';
import { DAY_MS, getTimestamp } from '#clock.js';
import type { AppContext } from '#context.js';
import { ApiError } from '#http/api-error.js';
import type { AddressFields } from '../addresses/addresses.schema.js';
import { getAddress } from '../addresses/addresses.service.js';
import { clearCart } from '../cart/cart.repository.js';
import { getCart } from '../cart/cart.service.js';
import { redeemCoupon } from '../coupons/coupon-checks.service.js';
import { getDeliveryRate } from '../delivery/delivery.repository.js';
import { getShopperOrderUsage } from '../order-limits/order-limits.repository.js';
import { assertOrdersAllowed } from '../order-limits/order-limits.service.js';
import { createOrder } from '../order-status/order-creation.service.js';
import { linkOrders } from '../orders/order-writes.repository.js';
import type { Order } from '../orders/order.js';
import { findIdempotentRequest } from '../orders/orders.repository.js';
import { getOrder } from '../orders/orders.service.js';
import {
  assertCartIsOrderable,
  assertDeliveryAvailable,
  assertExpectedAddress,
  assertExpectedCash,
  assertExpectedTotal,
} from './checkout-checks.js';
import { assertKeyIsNotVoided, type OrderAttempt } from './order-attempts.service.js';
import { planShipments } from './shipments.js';

interface Checkout extends OrderAttempt {
  addressId: string;
  deliverLocalItemsFirst?: boolean;
  couponCode?: string;
  /** The address that the shopper saw. */
  expectedAddress?: AddressFields;
  /** The total that the shopper saw, of both orders if there are two. */
  expectedTotalCents: number;
  /** The rate of the cash amount that the shopper saw. */
  expectedLbpPerUsd?: number | null;
}

function getRequestFingerprint({
  addressId,
  expectedTotalCents,
  deliverLocalItemsFirst,
  couponCode,
}: Checkout): string {
  const options = [deliverLocalItemsFirst && 'local-first', couponCode].filter(Boolean);
  return [addressId, expectedTotalCents, ...options].join(':');
}

/** Returns the id of the first order. */
function orderCart(context: AppContext, checkout: Checkout): string {
  const { database, clock } = context;
  const { userId, idempotencyKey, deliverLocalItemsFirst, couponCode } = checkout;
  const settings = getSettings(database);
  const address = getAddress(database, userId, checkout.addressId);
  const deliveryPricing = getDeliveryRate(database, address.governorate);
  const usage = getShopperOrderUsage(database, userId);
  const cart = getCart(context, userId);
  assertCartIsOrderable(cart);
  assertExpectedAddress(address, checkout.expectedAddress);
  assertDeliveryAvailable(deliveryPricing);

  const coupon = couponCode
    ? redeemCoupon(context, { code: couponCode, userId, deliveryPhone: address.phone, lines: cart.lines })
    : undefined;
  const shipments = planShipments(cart, { deliveryPricing, deliverLocalItemsFirst, coupon });
  const totalCents = shipments.reduce((sum, shipment) => sum + shipment.totalCents, 0);
  assertExpectedTotal(totalCents, checkout.expectedTotalCents);
  for (const shipment of shipments) {
    assertExpectedCash(shipment.totalCents, settings.lbpPerUsd, checkout.expectedLbpPerUsd);
  }
  assertOrdersAllowed(context, settings, usage, {
    orderCount: shipments.length,
    totalCents,
    deliveryPhone: address.phone,
  });

  const isUnverified = usage.phone === null;
  const terms = {
    userId,
    address,
    deliveryPricing,
    couponCode: coupon?.code ?? null,
    couponUseId: coupon?.useId ?? null,
    lbpPerUsd: settings.lbpPerUsd,
    returnWindowDays: settings.returnWindowDays,
    exchangedReturnId: null,
    isUnverified,
    expiresAt: isUnverified ? getTimestamp(clock, settings.unverifiedOrderExpiryDays * DAY_MS) : null,
    createdAt: getTimestamp(clock),
  };
  const request = { idempotencyKey, fingerprint: getRequestFingerprint(checkout) };
  const [firstShipment, ...laterShipments] = shipments;
  const orderId = createOrder(context, { ...terms, ...firstShipment, request }, settings);
  for (const shipment of laterShipments) {
    linkOrders(database, orderId, createOrder(context, { ...terms, ...shipment }, settings));
  }
  for (const line of cart.lines) {
    recordPopularitySignal(context, 'order', line.productId);
  }
  clearCart(database, userId);
  recordTermsAcceptance(database, userId, terms.createdAt);
  return orderId;
}

/** A repeated idempotencyKey returns the order that it created. */
export function placeOrder(context: AppContext, checkout: Checkout): Order {
  const { database } = context;
  return database.runTransaction(() => {
    const earlierRequest = findIdempotentRequest(database, checkout.userId, checkout.idempotencyKey);
    if (earlierRequest === undefined) {
      assertKeyIsNotVoided(context, checkout);
      return getOrder(database, orderCart(context, checkout));
    }
    if (earlierRequest.requestFingerprint !== getRequestFingerprint(checkout)) {
      throw new ApiError(
        'idempotency_key_reused',
        'Idempotency-Key was used with another addressId, expectedTotalUsd, couponCode or deliverLocalItemsFirst',
      );
    }
    return getOrder(database, earlierRequest.orderId);
  });
}
