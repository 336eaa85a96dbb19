import { cancelOrderLines } from '#api/sales/order-changes/line-cancellations.service.js';
import { changeOrderStatus } from '#api/sales/order-status/order-status.service.js';
import { getOrder } from '#api/sales/orders/orders.service.js';
import type { Database } from '#database/database.js';
import { ApiError, requireFound } from '#http/api-error.js';
import type { StorageContext } from '#storage.js';
import { findSellerLine, updateLineReadiness } from './seller-lines.repository.js';
import type { LineChange, Readiness, SellerLine, Shortage } from './seller-lines.schema.js';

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

/** Cancels the missing units as an operator would, which tells the shopper and takes the variant off sale. */
export function reportShortage(
  context: StorageContext,
  storeId: string,
  lineId: string,
  shortage: Shortage,
): void {
  const { database } = context;
  const reason = 'supplier_unavailable';
  database.runTransaction(() => {
    const line = getUncollectedLine(database, storeId, lineId, shortage);
    const order = getOrder(database, line.orderId);
    if (order.exchangedReturnId === null) {
      cancelOrderLines(context, order.id, {
        lines: [{ lineId, quantity: shortage.quantity ?? line.quantity }],
        reason,
      });
    } else {
      // An exchange is cancelled only as a whole. The reason would clear the stock of its other lines too.
      const update = { status: 'cancelled', expectedStatus: order.status } as const;
      changeOrderStatus(
        context,
        'operator',
        order.id,
        order.lines.length === 1 ? { ...update, reason } : update,
      );
    }
  });
}
