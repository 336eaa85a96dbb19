import type { StorageContext } from '#storage.js';
import type { LineItem } from '../cart/cart.js';
import type { BusinessDetails } from '../invoices/invoice.js';
import { insertInvoice } from '../invoices/invoices.repository.js';
import { insertOrderLine } from '../orders/order-lines.repository.js';
import { insertOrder, type NewOrder } from '../orders/order-writes.repository.js';
import { getOrder } from '../orders/orders.service.js';
import { transitionOrder } from './order-transition.service.js';

export interface OrderDraft extends Omit<NewOrder, 'status'> {
  lines: LineItem[];
}

/** Writes a placed order with its lines and invoice, and takes its stock. Returns its id. */
export function createOrder(context: StorageContext, draft: OrderDraft, business: BusinessDetails): string {
  const { database } = context;
  const orderId = insertOrder(database, { ...draft, status: 'placed' });
  for (const [position, line] of draft.lines.entries()) {
    insertOrderLine(database, orderId, position, line);
  }
  insertInvoice(database, orderId, { ...business, ...draft, issuedAt: draft.createdAt });
  transitionOrder(context, getOrder(database, orderId), 'placed');
  return orderId;
}
