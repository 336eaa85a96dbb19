import { getTimestamp } from '#clock.js';
import type { StorageContext } from '#storage.js';
import { UNNAMED_COURIER_ID } from '../couriers/couriers.repository.js';
import { updateDeliveredAt } from '../orders/order-writes.repository.js';
import type { Order } from '../orders/order.js';
import { deleteCollection, insertCollection } from '../payments/collections.repository.js';
import { calculatePaidMoney } from '../payments/payment.js';
import { insertPayment, reversePayment } from '../payments/payments.repository.js';
import { refreshSalesEntries } from '../sales-entries/sales-entries.service.js';

export function recordCollection({ database, clock }: StorageContext, order: Order): void {
  const courierId = order.courierId ?? UNNAMED_COURIER_ID;
  const paymentId = insertPayment(
    database,
    {
      kind: 'collection',
      method: 'cash',
      ...calculatePaidMoney(order.totalCents, 'cash', order.lbpPerUsd),
      valueCents: order.totalCents,
      reference: '',
      createdAt: getTimestamp(clock),
    },
    { orderId: order.id, courierId },
  );
  insertCollection(database, order.id, paymentId, courierId);
}

export function reverseCollection({ database, clock }: StorageContext, order: Order): void {
  reversePayment(database, deleteCollection(database, order.id), getTimestamp(clock));
}

/** Counts the sale, and records the cash that the order's courier now holds. */
export function recordDelivery(context: StorageContext, order: Order): void {
  updateDeliveredAt(context.database, order.id, getTimestamp(context.clock));
  recordCollection(context, order);
  refreshSalesEntries(context.database, order.id);
}

export function undoDelivery(context: StorageContext, order: Order): void {
  updateDeliveredAt(context.database, order.id, null);
  reverseCollection(context, order);
  refreshSalesEntries(context.database, order.id);
}
