import type { Order } from '#api/sales/orders/order.js';
import { getOrder } from '#api/sales/orders/orders.service.js';
import { requestReturn } from '#api/sales/return-handling/return-requests.service.js';
import type { ReturnReason, ReturnStatus } from '#api/sales/returns/return-terms.js';
import { getProduct } from '#api/catalog/products/products.service.js';
import { requireFound } from '#http/api-error.js';
import type { DemoContext } from './context.js';
import { type OrderStep, scheduleFulfilment } from './fulfilment.js';
import { callAsOperator } from './route-calls.js';

interface DemoReturn {
  reason: ReturnReason;
  note: string;
  isExchange?: boolean;
  /** The operator's status changes, one a day. Each is the body of its request. */
  steps: { status: ReturnStatus; [field: string]: unknown }[];
}

function submitReturn(context: DemoContext, order: Order, { reason, note, isExchange }: DemoReturn): string {
  const line = requireFound(order.lines[0], `line of order ${order.id}`);
  const otherSize = getProduct(context.database, line.productId).variants.find(
    ({ options, stock }) =>
      stock > 0 && options.size !== line.options.size && options.colour === line.options.colour,
  );
  const lines = [{ lineId: line.id, quantity: 1, exchangeVariantId: isExchange ? otherSize?.id : undefined }];
  requestReturn(context, order.userId ?? '', order.id, { lines, reason, note, photos: [] });
  return getOrder(context.database, order.id).returns[0]?.id ?? '';
}

function scheduleExchangeOrder(context: DemoContext, orderId: string): void {
  const exchangeOrderId = getOrder(context.database, orderId).returns[0]?.exchangeOrderId;
  if (exchangeOrderId) {
    scheduleFulfilment(context, exchangeOrderId);
  }
}

/** The shopper asks to return the order's first line on the day after its delivery. */
export function createReturnStep(demoReturn: DemoReturn): OrderStep {
  return (context, order) => {
    context.clock.scheduleAfterDays(1, 10, () => {
      const id = submitReturn(context, order, demoReturn);
      for (const [index, step] of demoReturn.steps.entries()) {
        const expectedStatus = demoReturn.steps[index - 1]?.status ?? 'requested';
        context.clock.scheduleAfterDays(index + 1, 11, () => {
          callAsOperator(context, 'changeReturnStatus', { id, body: { ...step, expectedStatus } });
          if (step.status === 'approved') {
            scheduleExchangeOrder(context, order.id);
          }
        });
      }
    });
  };
}
