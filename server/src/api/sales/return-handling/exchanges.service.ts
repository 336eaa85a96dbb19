import { getSettings } from '#api/accounts/settings/settings.repository.js';
import { isProductListed } from '#api/catalog/products/products.repository.js';
import type { Variant } from '#api/catalog/products/products.schema.js';
import { getProduct } from '#api/catalog/products/products.service.js';
import { getStore } from '#api/catalog/stores/stores.service.js';
import { getTimestamp } from '#clock.js';
import type { Database } from '#database/database.js';
import { ApiError } from '#http/api-error.js';
import { convertUsdToCents } from '#money.js';
import type { StorageContext } from '#storage.js';
import type { LineItem } from '../cart/cart.js';
import { calculateArrivalWindow } from '../delivery/arrival-window.js';
import { createOrder } from '../order-status/order-creation.service.js';
import { joinReturnLines } from '../orders/order-returns.js';
import { linkOrders } from '../orders/order-writes.repository.js';
import { inheritVat, type Order, type OrderLine } from '../orders/order.js';
import type { OrderReturn } from '../returns/return.js';
import { calculateLineCents, calculateOrderTotals } from '../totals/order-totals.js';

/** Lists the variants of the line's product that are for sale, at no more than the line's price. */
export function listExchangeVariants(
  database: Database,
  { productId, unitPriceCents }: OrderLine,
): Variant[] {
  const variants = isProductListed(database, productId) ? getProduct(database, productId).variants : [];
  return variants.filter(({ stock, priceUsd }) => stock > 0 && convertUsdToCents(priceUsd) <= unitPriceCents);
}

export function getExchangeVariant(
  database: Database,
  line: OrderLine,
  variantId: string,
  quantity: number,
): Variant {
  const variant = listExchangeVariants(database, line).find(({ id }) => id === variantId);
  if (variant === undefined || variant.stock < quantity) {
    throw new ApiError(
      'exchange_unavailable',
      `variant ${variantId} must belong to the product of line ${line.id}, cost no more, and have ${quantity} in stock`,
    );
  }
  return variant;
}

/** A replacement keeps the price of the units that it replaces, all of it discounted. */
function listReplacementLines(database: Database, order: Order, orderReturn: OrderReturn): LineItem[] {
  const quantitiesByVariantId = new Map<string, number>();
  return joinReturnLines(order, orderReturn.lines).flatMap(({ exchange, ...line }) => {
    if (exchange === null) {
      return [];
    }
    const quantity = (quantitiesByVariantId.get(exchange.variantId) ?? 0) + line.quantity;
    quantitiesByVariantId.set(exchange.variantId, quantity);
    const { id, options, sku } = getExchangeVariant(database, line, exchange.variantId, quantity);
    return { ...line, variantId: id, options, sku, discountCents: calculateLineCents(line) };
  });
}

/** Places a linked order with nothing to pay, if the return has units to exchange. */
export function placeExchangeOrder(context: StorageContext, order: Order, orderReturn: OrderReturn): void {
  const { database, clock } = context;
  const lines = listReplacementLines(database, order, orderReturn);
  if (lines.length === 0) {
    return;
  }
  if (order.userId === null) {
    throw new ApiError('exchange_unavailable', `order ${order.number} is anonymised, so it has no address`);
  }
  const draft = {
    ...order,
    ...calculateOrderTotals(lines, 0),
    lines,
    exchangedReturnId: orderReturn.id,
    arrivalWindow: calculateArrivalWindow(
      clock,
      lines.map(({ storeId }) => getStore(database, storeId)),
    ),
    couponCode: null,
    couponUseId: null,
    isUnverified: false,
    expiresAt: null,
    createdAt: getTimestamp(clock),
  };
  linkOrders(database, order.id, createOrder(context, draft, inheritVat(getSettings(database), order)));
}
