import type { StorageContext } from '#storage.js';
import { createArrivalWindow } from '../delivery/arrival-window.js';
import { recordOrderEvent } from '../order-status/order-events.service.js';
import { findPreviousStatus } from '../orders/order-events.js';
import { updateArrivalWindow } from '../orders/order-writes.repository.js';
import type { Order } from '../orders/order.js';
import { getOrderForAction } from '../orders/orders.service.js';
import { assertNotInPast } from './arrival-revisions.service.js';
import type { DeliveryAttempt } from './order-changes.schema.js';

/** Returns the order to its previous status. Its window becomes nextAttemptDate, or none until one is agreed. */
export function recordDeliveryAttempt(
  context: StorageContext,
  orderId: string,
  attempt: DeliveryAttempt,
): Order {
  const { database, clock } = context;
  const { outcome, nextAttemptDate, note, expectedRevision } = attempt;
  return database.runTransaction(() => {
    const order = getOrderForAction(database, orderId, 'record_attempt', expectedRevision);
    if (nextAttemptDate !== undefined) {
      assertNotInPast(clock, 'nextAttemptDate', nextAttemptDate);
    }
    const arrivalWindow =
      nextAttemptDate === undefined ? null : createArrivalWindow(nextAttemptDate, nextAttemptDate);
    updateArrivalWindow(database, orderId, arrivalWindow);
    return recordOrderEvent(
      context,
      { ...order, arrivalWindow },
      {
        kind: 'delivery_attempted',
        status: findPreviousStatus(order.events),
        reasonCode: outcome,
        note: note || null,
        details: { arrivalWindow, previousArrivalWindow: order.arrivalWindow },
      },
    );
  });
}
