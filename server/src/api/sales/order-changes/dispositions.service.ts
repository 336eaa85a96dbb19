import { restockReturnedUnits } from '#api/catalog/product-writer/order-stock.service.js';
import { ApiError } from '#http/api-error.js';
import type { StorageContext } from '#storage.js';
import { getOrderedUnits } from '../order-status/order-stock.service.js';
import { updateLineDisposition } from '../orders/order-lines.repository.js';
import type { Order } from '../orders/order.js';
import { getOrder, getOrderForAction, getOrderLine } from '../orders/orders.service.js';
import { refreshSalesEntries } from '../sales-entries/sales-entries.service.js';
import type { LineDispositions } from './order-changes.schema.js';

/** Restocks or writes off lines of a failed delivery, each once. */
export function disposeOrderLines(
  { database, clock }: StorageContext,
  orderId: string,
  request: LineDispositions,
): Order {
  return database.runTransaction(() => {
    const order = getOrderForAction(database, orderId, 'dispose_lines');
    for (const { lineId, disposition } of request.lines) {
      const line = getOrderLine(order, lineId);
      if (line.disposition !== 'pending') {
        throw new ApiError('order_changed', `line ${lineId} already has disposition ${line.disposition}`);
      }
      updateLineDisposition(database, lineId, disposition);
      if (disposition === 'restocked') {
        restockReturnedUnits(database, getOrderedUnits(clock, orderId, line));
      }
    }
    refreshSalesEntries(database, orderId);
    return getOrder(database, orderId);
  });
}
