import type { StockMovement } from '#api/catalog/inventory/stock.repository.js';
import { moveOrderStock } from '#api/catalog/product-writer/order-stock.service.js';
import { sendNotification } from '#api/platform/notifications/notifications.service.js';
import { getTimestamp } from '#clock.js';
import type { Database } from '#database/database.js';
import { enqueueJob } from '#jobs/job.js';
import type { StorageContext } from '#storage.js';
import { recordStatusChange } from '../orders/order-status.repository.js';
import type { Order } from '../orders/order.js';
import type { OrderStatus } from '../orders/orders.schema.js';
import { sendDeliverySmsJob } from './order-status.jobs.js';
import { createOrderStatusMessage } from './order-status.messages.js';

/** What entering a status does to the stock of each line's variant. */
const STOCK_EFFECT_BY_STATUS: Partial<
  Record<OrderStatus, { sign: 1 | -1; reason: StockMovement['reason'] }>
> = {
  placed: { sign: -1, reason: 'sale' },
  cancelled: { sign: 1, reason: 'cancellation' },
};

function applyStockEffect(database: Database, order: Order, createdAt: string): void {
  const effect = STOCK_EFFECT_BY_STATUS[order.status];
  if (effect === undefined) {
    return;
  }
  for (const { variantId, quantity } of order.lines) {
    moveOrderStock(database, {
      variantId,
      quantityChange: effect.sign * quantity,
      reason: effect.reason,
      orderId: order.id,
      createdAt,
    });
  }
}

function notifyOrderStatus(context: StorageContext, order: Order): void {
  if (order.userId !== null) {
    sendNotification(context, {
      userId: order.userId,
      kind: 'order',
      target: `orders/${order.id}`,
      ...createOrderStatusMessage(order),
    });
  }
  // A closed app polls its inbox at most every 15 minutes, so this status is also sent by SMS.
  if (order.status === 'out_for_delivery') {
    enqueueJob(context, sendDeliverySmsJob, { orderId: order.id });
  }
}

/**
 * Every status, placed included, is entered through this function: it writes the status, its history entry,
 * the stock movements and the notification. The caller checks that the transition is allowed.
 */
export function transitionOrder(
  context: StorageContext,
  order: Order,
  status: OrderStatus,
  reason: string | null = null,
): Order {
  const { database, clock } = context;
  database.assertInTransaction();
  const change = { status, at: getTimestamp(clock), reason };
  const changedOrder = { ...order, status, statusHistory: [...order.statusHistory, change] };

  recordStatusChange(database, order.id, change);
  applyStockEffect(database, changedOrder, change.at);
  notifyOrderStatus(context, changedOrder);
  return changedOrder;
}
