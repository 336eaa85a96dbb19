import { getTimestamp } from '#clock.js';
import type { StorageContext } from '#storage.js';
import type { CreditNote } from '../invoices/invoice.js';
import { insertCreditNote } from '../invoices/invoices.repository.js';
import { type OrderEventDetails, pickEventLine } from '../orders/order-events.js';
import { updateOrderTotals } from '../orders/order-writes.repository.js';
import type { Order, OrderLine } from '../orders/order.js';
import { type OrderTotals, subtractTotals } from '../totals/order-totals.js';

/** Units that leave an order, and the order's amounts without them. */
export interface OrderReduction {
  removedLines: OrderLine[];
  totals: OrderTotals;
}

/** Lowers the order's amounts and issues a credit note for the difference. */
export function reduceOrderTotals(
  { database, clock }: StorageContext,
  order: Order,
  { removedLines, totals }: OrderReduction,
  cause: CreditNote['cause'],
): void {
  updateOrderTotals(database, order.id, totals);
  insertCreditNote(database, order.id, {
    ...subtractTotals(order, totals),
    cause,
    lines: removedLines,
    issuedAt: getTimestamp(clock),
  });
}

export function describeReduction(order: Order, { removedLines, totals }: OrderReduction): OrderEventDetails {
  return {
    lines: removedLines.map(pickEventLine),
    previousTotalCents: order.totalCents,
    totalCents: totals.totalCents,
  };
}
