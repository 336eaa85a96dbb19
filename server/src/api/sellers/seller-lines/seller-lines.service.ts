import { cancelOrderLines } from '#api/sales/order-changes/line-cancellations.service.js';
import { changeOrderStatus } from '#api/sales/order-status/order-status.service.js';
import { updateCancelledStock } from '#api/sales/order-status/order-stock.service.js';
import type { Order } from '#api/sales/orders/order.js';
import { getOrder, getOrderLine } from '#api/sales/orders/orders.service.js';
import type { Database } from '#database/database.js';
import { ApiError, requireFound } from '#http/api-error.js';
import type { StorageContext } from '#storage.js';
import { findSellerLine, updateLineReadiness } from './seller-lines.repository.js';
import type { LineChange, Readiness, SellerLine, Shortage } from './seller-lines.schema.js';

const SHORTAGE_REASON = 'supplier_unavailable';

export function getSellerLine(database: Database, storeId: string, lineId: string): SellerLine {
  return requireFound(findSellerLine(database, storeId, lineId), `order line ${lineId}`);
}

function getUncollectedLine(
  database: Database,
  storeId: string,
  lineId: string,
  change: LineChange,
): SellerLine {
  const line = getSellerLine(database, storeId, lineId);
  const { expectedQuantity = line.quantity } = change;
  if (line.status !== 'to_prepare' && line.status !== 'ready') {
    throw new ApiError('order_changed', `line ${lineId} has status ${line.status}`);
  }
  if (expectedQuantity !== line.quantity) {
    throw new ApiError(
      'order_changed',
      `line ${lineId} has ${line.quantity} units, expected ${expectedQuantity}`,
    );
  }
  return line;
}

export function setLineReadiness(
  database: Database,
  storeId: string,
  lineId: string,
  readiness: Readiness,
): SellerLine {
  return database.runTransaction(() => {
    updateLineReadiness(
      database,
      getUncollectedLine(database, storeId, lineId, readiness).id,
      readiness.isReady,
    );
    return getSellerLine(database, storeId, lineId);
  });
}

/** An exchange is cancelled only as a whole. Only the missing line's variant goes off sale. */
function cancelExchange(context: StorageContext, order: Order, missingLineId: string): void {
  const update = { status: 'cancelled', expectedStatus: order.status } as const;
  if (order.lines.length === 1) {
    changeOrderStatus(context, 'operator', order.id, { ...update, reason: SHORTAGE_REASON });
    return;
  }
  // As the order's reason, SHORTAGE_REASON would clear the stock of every line.
  changeOrderStatus(context, 'operator', order.id, update);
  updateCancelledStock(context, order.id, [getOrderLine(order, missingLineId)], SHORTAGE_REASON);
}

/** Cancels the missing units as an operator would, which tells the shopper and takes the variant off sale. */
export function reportShortage(
  context: StorageContext,
  storeId: string,
  lineId: string,
  shortage: Shortage,
): void {
  const { database } = context;
  database.runTransaction(() => {
    const line = getUncollectedLine(database, storeId, lineId, shortage);
    const order = getOrder(database, line.orderId);
    if (order.exchangedReturnId === null) {
      cancelOrderLines(context, order.id, {
        lines: [{ lineId, quantity: shortage.quantity ?? line.quantity }],
        reason: SHORTAGE_REASON,
      });
    } else {
      cancelExchange(context, order, lineId);
    }
  });
}
