import { getSettings } from '#api/accounts/settings/settings.repository.js';
import { adjustStock } from '#api/catalog/inventory/stock.repository.js';
import { getTimestamp } from '#clock.js';
import type { Database } from '#database/database.js';
import { ApiError } from '#http/api-error.js';
import { convertCentsToUsd, convertUsdToCents } from '#money.js';
import type { StorageContext } from '#storage.js';
import { getAddress } from '../addresses/addresses.service.js';
import { clearCart } from '../cart/cart.repository.js';
import type { Cart } from '../cart/cart.schema.js';
import { getCart } from '../cart/cart.service.js';
import { getDeliveryRate } from '../delivery/delivery.repository.js';
import type { Governorate } from '../delivery/delivery.schema.js';
import { calculateDeliveryCents } from '../delivery/delivery.service.js';
import { notifyOrderStatus } from '../order-status/order-status.service.js';
import { insertOrderLine } from '../orders/order-lines.repository.js';
import { countPlacedOrders, insertStatusChange } from '../orders/order-status.repository.js';
import { findIdempotentRequest, insertOrderWithInvoice } from '../orders/orders.repository.js';
import type { Order } from '../orders/orders.schema.js';
import { getOrder } from '../orders/orders.service.js';
import type { OrderRequest } from './checkout.schema.js';

interface Checkout extends OrderRequest {
  userId: string;
  idempotencyKey: string;
}

function getRequestFingerprint({ addressId, expectedTotalUsd }: OrderRequest): string {
  return `${addressId}:${convertUsdToCents(expectedTotalUsd)}`;
}

function assertCartIsOrderable(cart: Cart): void {
  if (cart.lines.length === 0) {
    throw new ApiError('cart_empty', 'the cart has no lines', { lines: [] });
  }
  const lines = cart.lines.filter((line) => line.issue !== null);
  if (lines.length > 0) {
    throw new ApiError(
      'cart_changed',
      `${lines.length} of the cart's lines changed in price, stock or availability`,
      { lines },
    );
  }
}

function calculateCharges(
  database: Database,
  cart: Cart,
  governorate: Governorate,
  expectedTotalUsd: number,
): { subtotalCents: number; deliveryCents: number } {
  const rate = getDeliveryRate(database, governorate);
  if (!rate.available) {
    throw new ApiError(
      'delivery_unavailable',
      `Delivery not available to this area (governorate ${governorate})`,
      { lines: [] },
    );
  }
  const subtotalCents = convertUsdToCents(cart.subtotalUsd);
  const deliveryCents = calculateDeliveryCents(rate, cart.totalWeightGrams);
  const totalCents = subtotalCents + deliveryCents;
  if (totalCents !== convertUsdToCents(expectedTotalUsd)) {
    throw new ApiError(
      'total_changed',
      `expectedTotalUsd is ${expectedTotalUsd}, the total is ${convertCentsToUsd(totalCents)}`,
      { lines: [] },
    );
  }
  return { subtotalCents, deliveryCents };
}

function createOrder(context: StorageContext, checkout: Checkout): Order {
  const { database, clock } = context;
  const { userId, idempotencyKey } = checkout;
  const address = getAddress(database, userId, checkout.addressId);
  const cart = getCart(context, userId);
  assertCartIsOrderable(cart);
  const charges = calculateCharges(database, cart, address.governorate, checkout.expectedTotalUsd);
  const { lbpPerUsd, maxPlacedOrderCount } = getSettings(database);
  if (countPlacedOrders(database, userId) >= maxPlacedOrderCount) {
    throw new ApiError(
      'placed_order_limit_reached',
      `a shopper can have at most ${maxPlacedOrderCount} orders in status placed`,
    );
  }

  const createdAt = getTimestamp(clock);
  const orderId = insertOrderWithInvoice(database, {
    userId,
    idempotencyKey,
    requestFingerprint: getRequestFingerprint(checkout),
    address,
    ...charges,
    lbpPerUsd,
    arrivalWindow: cart.arrivalWindow,
    createdAt,
  });
  for (const [position, line] of cart.lines.entries()) {
    insertOrderLine(database, orderId, position, line);
    adjustStock(database, {
      variantId: line.variantId,
      quantityChange: -line.quantity,
      reason: 'sale',
      orderId,
      createdAt,
    });
  }
  insertStatusChange(database, orderId, { status: 'placed', at: createdAt, reason: null });
  clearCart(database, userId);

  const order = getOrder(database, orderId);
  notifyOrderStatus(context, order);
  return order;
}

/** A repeated idempotencyKey returns the order that it created. */
export function placeOrder(context: StorageContext, checkout: Checkout): Order {
  const { database } = context;
  return database.runTransaction(() => {
    const earlierRequest = findIdempotentRequest(database, checkout.userId, checkout.idempotencyKey);
    if (earlierRequest === undefined) {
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
