import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { getTimestamp, HOUR_MS } from '#clock.js';
import type { JobDefinition } from '#jobs/job.js';
import type { StorageContext } from '#storage.js';
import { transitionOrder } from '../order-status/order-transition.service.js';
import { findExpiredOrderId } from '../orders/orders.repository.js';
import { getOrder } from '../orders/orders.service.js';

/** Returns false if no order has expired. */
function cancelNextExpiredOrder(context: StorageContext): boolean {
  const { database, clock } = context;
  return database.runTransaction(() => {
    const orderId = findExpiredOrderId(database, getTimestamp(clock));
    if (orderId !== undefined) {
      transitionOrder(context, getOrder(database, orderId), 'cancelled', {
        reasonCode: 'not_confirmed',
        note: null,
      });
    }
    return orderId !== undefined;
  });
}

export const cancelExpiredOrdersJob: JobDefinition = {
  type: 'cancel_expired_orders',
  intervalMs: HOUR_MS,
  async runJob(context) {
    while (cancelNextExpiredOrder(context)) {
      await yieldToEventLoop();
      await context.database.waitUntilWritable();
    }
  },
};
