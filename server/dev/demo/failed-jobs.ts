import { listCourierOrders } from '#api/sales/fulfilment/operator-orders.repository.js';
import { sendDeliverySmsJob } from '#api/sales/order-status/delivery-sms.jobs.js';
import { getBeirutDate, getTimestamp } from '#clock.js';
import { requireFound } from '#http/api-error.js';
import { upsertFailedJob } from '#jobs/failed-jobs.repository.js';
import type { DemoContext } from './context.js';

/** No job runs during the history, so this stores the runner's row. The order is still out, so a retry sends the SMS. */
export function recordFailedDeliverySms({ database, clock }: DemoContext): void {
  const [order] = listCourierOrders(database, { q: '', status: 'out_for_delivery' }, getBeirutDate(clock));
  upsertFailedJob(database, {
    type: sendDeliverySmsJob.type,
    payload: JSON.stringify({ orderId: requireFound(order, 'order that is out for delivery').id }),
    error: 'the SMS gateway did not answer',
    failedAt: getTimestamp(clock),
  });
}
