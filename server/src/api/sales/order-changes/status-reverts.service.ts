import type { StorageContext } from '#storage.js';
import { undoDelivery } from '../order-status/deliveries.service.js';
import { recordOrderEvent } from '../order-status/order-events.service.js';
import { assertExpectedStatus } from '../order-status/order-status.service.js';
import { notifySellers } from '../order-status/seller-notices.service.js';
import { findPreviousStatus, listEffectiveEvents } from '../orders/order-events.js';
import { updateLinePurchase } from '../orders/order-lines.repository.js';
import { parseReason, REASON_CODES } from '../orders/order-reasons.js';
import {
  clearOrderExpiry,
  updateArrivalWindow,
  updateOrderCourier,
} from '../orders/order-writes.repository.js';
import type { Order } from '../orders/order.js';
import { getOrder, getOrderForAction } from '../orders/orders.service.js';
import type { StatusRevert } from './order-changes.schema.js';

function undoLastStatusEffects(context: StorageContext, order: Order): void {
  const { database } = context;
  const { purchasedLineIds = [], previousArrivalWindow } =
    listEffectiveEvents(order.events).at(-1)?.details ?? {};
  for (const line of order.lines.filter(({ id }) => purchasedLineIds.includes(id))) {
    updateLinePurchase(database, line.id, null);
  }
  if (previousArrivalWindow !== undefined) {
    updateArrivalWindow(database, order.id, previousArrivalWindow);
  }
  if (order.status === 'confirmed') {
    notifySellers(context, 'unconfirmed', order);
  }
  if (order.status === 'out_for_delivery') {
    updateOrderCourier(database, order.id, null);
  }
  if (order.status === 'delivered') {
    undoDelivery(context, order);
  }
}

/** Undoes the last status change or delivery attempt that is still in effect. */
export function revertOrderStatus(context: StorageContext, orderId: string, request: StatusRevert): Order {
  const { database } = context;
  return database.runTransaction(() => {
    const order = getOrderForAction(database, orderId, 'revert_status', request.expectedRevision);
    assertExpectedStatus(order, request.expectedStatus);
    undoLastStatusEffects(context, order);
    // An order that returns to placed after expiresAt would otherwise be cancelled at once.
    clearOrderExpiry(database, orderId);
    return recordOrderEvent(context, getOrder(database, orderId), {
      kind: 'status_reverted',
      status: findPreviousStatus(order.events),
      ...parseReason(request, REASON_CODES.revert),
    });
  });
}
