import { sendNotification } from '#api/platform/notifications/notifications.service.js';
import { getTimestamp } from '#clock.js';
import type { StorageContext } from '#storage.js';
import { countDeliveryAttempts, type OrderEvent } from '../orders/order-events.js';
import { insertOrderEvent } from '../orders/order-events.repository.js';
import { NO_REASON } from '../orders/order-reasons.js';
import { updateOrderStatus } from '../orders/order-writes.repository.js';
import type { Order } from '../orders/order.js';
import { createOrderEventMessage } from './order-events.messages.js';

export type NewOrderEvent = Pick<OrderEvent, 'kind'> & Partial<Omit<OrderEvent, 'at'>>;

/** Every change that the shopper sees goes through this function: it writes the timeline entry, the status and the notification. */
export function recordOrderEvent(context: StorageContext, order: Order, newEvent: NewOrderEvent): Order {
  const { database, clock } = context;
  database.assertInTransaction();
  const event = { ...NO_REASON, status: order.status, details: {}, ...newEvent, at: getTimestamp(clock) };
  const changedOrder = { ...order, status: event.status, events: [...order.events, event] };

  insertOrderEvent(database, order.id, event);
  if (event.status !== order.status) {
    updateOrderStatus(database, order.id, event.status, countDeliveryAttempts(changedOrder.events));
  }
  if (order.userId !== null) {
    sendNotification(context, {
      userId: order.userId,
      kind: 'order',
      target: `orders/${order.id}`,
      ...createOrderEventMessage(changedOrder, event),
    });
  }
  return changedOrder;
}
