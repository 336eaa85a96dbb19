import { getUser } from '#api/accounts/users/users.repository.js';
import type { JobDefinition } from '#jobs/job.js';
import { createDeliverySms } from './order-status.messages.js';
import { getOrder } from '../orders/orders.service.js';

const VALIDITY_MINUTES = 8 * 60;

export const sendDeliverySmsJob: JobDefinition<{ orderId: string }> = {
  type: 'send_delivery_sms',
  // About a day of retries.
  maxAttemptCount: 30,
  getConcurrency: () => 4,
  async runJob({ database, smsSender }, { orderId }) {
    const order = getOrder(database, orderId);
    // A retry can run after the order has left out_for_delivery.
    if (order.status === 'out_for_delivery' && order.userId !== null) {
      const { locale } = getUser(database, order.userId);
      const text = createDeliverySms(locale, order);
      if ((await smsSender.sendSms(order.address.phone, text, VALIDITY_MINUTES)) === 'unknown') {
        throw new Error('the SMS gateway did not answer');
      }
    }
  },
};
