import type { Order } from '../orders/order.js';
import { isFaultReason } from '../returns/return-terms.js';
import type { OrderReturn } from '../returns/return.js';

function countUnits(lines: { quantity: number }[]): number {
  return lines.reduce((count, { quantity }) => count + quantity, 0);
}

/** Delivery is refunded when returns take back every unit of the order as damaged or wrong, with no exchange. */
export function calculateDeliveryRefundCents(
  order: Order,
  returns: Pick<OrderReturn, 'reason' | 'lines'>[],
): number {
  const faultyLines = returns
    .filter(({ reason }) => isFaultReason(reason))
    .flatMap(({ lines }) => lines)
    .filter(({ exchange }) => exchange === null);
  return countUnits(faultyLines) === countUnits(order.lines) ? order.deliveryCents : 0;
}
