import { adjustStock } from '#api/catalog/inventory/stock.repository.js';
import { sendNotification } from '#api/platform/notifications/notifications.service.js';
import { getTimestamp } from '#clock.js';
import { ApiError, createValidationError } from '#http/api-error.js';
import { enqueueJob } from '#jobs/job.js';
import type { Role } from '#roles.js';
import type { StorageContext } from '#storage.js';
import {
  insertStatusChange,
  listPlacedOrderIds,
  updateOrderStatus,
} from '../orders/order-status.repository.js';
import { ORDER_TRANSITIONS } from '../orders/order-transitions.js';
import type { Order, StatusUpdate } from '../orders/orders.schema.js';
import { getOrder, getUserOrder } from '../orders/orders.service.js';
import { sendDeliverySmsJob } from './order-status.jobs.js';
import { createOrderStatusMessage } from './order-status.messages.js';

const CANCEL_PLACED_ORDER: StatusUpdate = { status: 'cancelled', expectedStatus: 'placed' };

export function notifyOrderStatus(context: StorageContext, order: Order): void {
  if (order.userId !== null) {
    sendNotification(context, {
      userId: order.userId,
      kind: 'order',
      target: `orders/${order.id}`,
      ...createOrderStatusMessage(order),
    });
  }
  // The OS decides when a closed app polls its inbox, and the courier will not wait for that.
  if (order.status === 'out_for_delivery') {
    enqueueJob(context, sendDeliverySmsJob, { orderId: order.id });
  }
}

function assertTransitionAllowed(
  order: Order,
  role: Role,
  { status, expectedStatus, reason }: StatusUpdate,
): void {
  if (order.status !== expectedStatus) {
    throw new ApiError(
      'order_status_changed',
      `order ${order.number} has status ${order.status}, expected ${expectedStatus}`,
    );
  }
  if (!ORDER_TRANSITIONS[order.status][role].includes(status)) {
    throw new ApiError(
      'invalid_transition',
      `role ${role} cannot move an order from ${order.status} to ${status}`,
    );
  }
  if (status === 'delivery_failed' && !reason) {
    throw createValidationError('reason', 'is required for status delivery_failed');
  }
}

export function changeOrderStatus(
  context: StorageContext,
  role: Role,
  orderId: string,
  update: StatusUpdate,
): Order {
  const { database, clock } = context;
  return database.runTransaction(() => {
    assertTransitionAllowed(getOrder(database, orderId), role, update);
    const createdAt = getTimestamp(clock);
    updateOrderStatus(database, orderId, update.status);
    insertStatusChange(database, orderId, {
      status: update.status,
      at: createdAt,
      reason: update.reason || null,
    });

    const order = getOrder(database, orderId);
    if (order.status === 'cancelled') {
      for (const { variantId, qty } of order.lines) {
        adjustStock(database, { variantId, quantityChange: qty, reason: 'cancellation', orderId, createdAt });
      }
    }
    notifyOrderStatus(context, order);
    return order;
  });
}

export function cancelOrder(context: StorageContext, userId: string, orderId: string): Order {
  const order = getUserOrder(context.database, userId, orderId);
  return changeOrderStatus(context, 'shopper', order.id, CANCEL_PLACED_ORDER);
}

export function cancelPlacedOrders(context: StorageContext, userId: string): void {
  for (const orderId of listPlacedOrderIds(context.database, userId)) {
    changeOrderStatus(context, 'operator', orderId, CANCEL_PLACED_ORDER);
  }
}
