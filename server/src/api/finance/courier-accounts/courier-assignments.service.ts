import { assertCourierIsActive } from '#api/sales/couriers/couriers.service.js';
import { recordCollection, reverseCollection } from '#api/sales/order-status/deliveries.service.js';
import { updateOrderCourier } from '#api/sales/orders/order-writes.repository.js';
import { getOrderForAction } from '#api/sales/orders/orders.service.js';
import type { StorageContext } from '#storage.js';

/** Gives an order to another courier. If it is delivered, its cash moves too. */
export function changeOrderCourier(context: StorageContext, orderId: string, courierId: string): void {
  const { database } = context;
  database.runTransaction(() => {
    const order = getOrderForAction(database, orderId, 'change_courier');
    assertCourierIsActive(database, courierId);
    updateOrderCourier(database, orderId, courierId);
    if (order.isCashHeld && courierId !== order.courierId) {
      reverseCollection(context, order);
      recordCollection(context, { ...order, courierId });
    }
  });
}
