import {
  clearUnavailableStock,
  type OrderedUnits,
  releaseCancelledUnits,
} from '#api/catalog/product-writer/order-stock.service.js';
import { type Clock, getTimestamp } from '#clock.js';
import type { StorageContext } from '#storage.js';
import type { ReasonCode } from '../orders/order-reasons.js';
import type { OrderLine } from '../orders/order.js';

export function getOrderedUnits(
  clock: Clock,
  orderId: string,
  { variantId, quantity }: OrderLine,
): OrderedUnits {
  return { orderId, variantId, quantity, createdAt: getTimestamp(clock) };
}

/** Cancelled units go back on sale, unless the reason says that they do not exist. */
export function updateCancelledStock(
  { database, clock }: StorageContext,
  orderId: string,
  lines: OrderLine[],
  reasonCode: ReasonCode | null,
): void {
  if (reasonCode === 'lost_or_damaged') {
    return;
  }
  const updateStock = reasonCode === 'supplier_unavailable' ? clearUnavailableStock : releaseCancelledUnits;
  for (const line of lines) {
    updateStock(database, getOrderedUnits(clock, orderId, line));
  }
}
