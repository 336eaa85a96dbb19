import { getSettings } from '#api/accounts/settings/settings.repository.js';
import { recordPopularitySignal } from '#api/discovery/feed/popularity.service.js';
import { getTimestamp } from '#clock.js';
import type { Database } from '#database/database.js';
import { ApiError } from '#http/api-error.js';
import { calculateCashAmount, convertCentsToUsd } from '#money.js';
import type { StorageContext } from '#storage.js';
import { type AddressFields, addressFieldsSchema } from '../addresses/addresses.schema.js';
import { getAddress } from '../addresses/addresses.service.js';
import { type Cart, findLineIssue } from '../cart/cart.js';
import { mapCartLine } from '../cart/cart.mapper.js';
import { clearCart } from '../cart/cart.repository.js';
import { getCart } from '../cart/cart.service.js';
import { type DeliveryRate, getDeliveryRate } from '../delivery/delivery.repository.js';
import type { Governorate } from '../delivery/delivery.schema.js';
import { issueInvoice } from '../invoices/invoices.service.js';
import { transitionOrder } from '../order-status/order-transition.service.js';
import { insertOrderLine } from '../orders/order-lines.repository.js';
import { countPlacedOrders } from '../orders/order-status.repository.js';
import type { Order } from '../orders/order.js';
import { findIdempotentRequest, insertOrder } from '../orders/orders.repository.js';
import { getOrder } from '../orders/orders.service.js';
import { calculateOrderTotals } from '../totals/order-totals.js';
import { assertKeyIsNotVoided, type OrderAttempt } from './order-attempts.service.js';

interface Checkout extends OrderAttempt {
  addressId: string;
  /** The address that the shopper saw. undefined skips the check. */
  expectedAddress?: AddressFields;
  /** The total that the shopper saw. */
  expectedTotalCents: number;
  /** The rate of the cash amount that the shopper saw. undefined skips the check. */
  expectedLbpPerUsd?: number | null;
}

function getRequestFingerprint({ addressId, expectedTotalCents }: Checkout): string {
  return `${addressId}:${expectedTotalCents}`;
}

function assertCartIsOrderable(cart: Cart): void {
  if (cart.lines.length === 0) {
    throw new ApiError('cart_empty', 'the cart has no lines', { lines: [] });
  }
  const lines = cart.lines.filter((line) => findLineIssue(line) !== null).map(mapCartLine);
  if (lines.length > 0) {
    throw new ApiError(
      'cart_changed',
      `${lines.length} of the cart's lines changed in price, stock or availability`,
      { lines },
    );
  }
}

function assertExpectedAddress({ expectedAddress }: Checkout, address: AddressFields): void {
  if (expectedAddress === undefined) {
    return;
  }
  const changedNames = addressFieldsSchema
    .keyof()
    .options.filter((name) => address[name] !== expectedAddress[name]);
  if (changedNames.length > 0) {
    throw new ApiError(
      'address_changed',
      `expectedAddress differs from the saved address in ${changedNames.join(', ')}`,
      { lines: [] },
    );
  }
}

function getAvailableRate(database: Database, governorate: Governorate): DeliveryRate {
  const rate = getDeliveryRate(database, governorate);
  if (!rate.available) {
    throw new ApiError(
      'delivery_unavailable',
      `Delivery not available to this area (governorate ${governorate})`,
      { lines: [] },
    );
  }
  return rate;
}

function assertExpectedTotal(totalCents: number, expectedTotalCents: number): void {
  if (totalCents !== expectedTotalCents) {
    throw new ApiError(
      'total_changed',
      `expectedTotalUsd is ${convertCentsToUsd(expectedTotalCents)}, the total is ${convertCentsToUsd(totalCents)}`,
      { lines: [] },
    );
  }
}

/** A new rate that leaves the cash amount unchanged is accepted. */
function assertExpectedCash(
  { expectedTotalCents, expectedLbpPerUsd }: Checkout,
  lbpPerUsd: number | null,
): void {
  if (expectedLbpPerUsd === undefined) {
    return;
  }
  const cash = calculateCashAmount(expectedTotalCents, lbpPerUsd);
  const expectedCash = calculateCashAmount(expectedTotalCents, expectedLbpPerUsd);
  if (cash.usd !== expectedCash.usd || cash.lbp !== expectedCash.lbp) {
    throw new ApiError(
      'exchange_rate_changed',
      `expectedLbpPerUsd is ${expectedLbpPerUsd}, the rate is ${lbpPerUsd}`,
      { lines: [] },
    );
  }
}

function assertBelowOrderLimit(database: Database, userId: string, maxPlacedOrderCount: number): void {
  if (countPlacedOrders(database, userId) >= maxPlacedOrderCount) {
    throw new ApiError(
      'placed_order_limit_reached',
      `a shopper can have at most ${maxPlacedOrderCount} orders in status placed`,
    );
  }
}

function createOrder(context: StorageContext, checkout: Checkout): Order {
  const { database, clock } = context;
  const { userId, idempotencyKey } = checkout;
  const settings = getSettings(database);
  const address = getAddress(database, userId, checkout.addressId);
  const cart = getCart(context, userId);
  assertCartIsOrderable(cart);
  assertExpectedAddress(checkout, address);
  const deliveryPricing = getAvailableRate(database, address.governorate);
  const totals = calculateOrderTotals(cart.lines, deliveryPricing);
  assertExpectedTotal(totals.totalCents, checkout.expectedTotalCents);
  assertExpectedCash(checkout, settings.lbpPerUsd);
  assertBelowOrderLimit(database, userId, settings.maxPlacedOrderCount);

  const createdAt = getTimestamp(clock);
  const orderId = insertOrder(database, {
    ...totals,
    userId,
    idempotencyKey,
    requestFingerprint: getRequestFingerprint(checkout),
    address,
    deliveryPricing,
    lbpPerUsd: settings.lbpPerUsd,
    arrivalWindow: cart.arrivalWindow,
    createdAt,
  });
  for (const [position, line] of cart.lines.entries()) {
    insertOrderLine(database, orderId, position, line);
    recordPopularitySignal(context, 'order', line.productId);
  }
  issueInvoice(
    database,
    { ...totals, id: orderId, lines: cart.lines, lbpPerUsd: settings.lbpPerUsd, createdAt },
    settings,
  );
  clearCart(database, userId);
  return transitionOrder(context, getOrder(database, orderId), 'placed');
}

/** A repeated idempotencyKey returns the order that it created. */
export function placeOrder(context: StorageContext, checkout: Checkout): Order {
  const { database } = context;
  return database.runTransaction(() => {
    const earlierRequest = findIdempotentRequest(database, checkout.userId, checkout.idempotencyKey);
    if (earlierRequest === undefined) {
      assertKeyIsNotVoided(context, checkout);
      return createOrder(context, checkout);
    }
    if (earlierRequest.requestFingerprint !== getRequestFingerprint(checkout)) {
      throw new ApiError(
        'idempotency_key_reused',
        'Idempotency-Key was used with another addressId or expectedTotalUsd',
      );
    }
    return getOrder(database, earlierRequest.orderId);
  });
}
