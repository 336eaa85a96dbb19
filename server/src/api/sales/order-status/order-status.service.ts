import type { Database } from '#database/database.js';
import { ApiError, createValidationError } from '#http/api-error.js';
import type { Role } from '#roles.js';
import type { StorageContext } from '#storage.js';
import { UNNAMED_COURIER_ID } from '../couriers/couriers.repository.js';
import { assertCourierIsActive } from '../couriers/couriers.service.js';
import { listNextStatuses } from '../orders/order-actions.js';
import { parseReason, REASON_CODES, type ReasonCode } from '../orders/order-reasons.js';
import { updateOrderCourier } from '../orders/order-writes.repository.js';
import type { Order } from '../orders/order.js';
import { listPlacedOrderIds } from '../orders/orders.repository.js';
import type { OrderStatus, StatusUpdate } from '../orders/orders.schema.js';
import { assertExpectedRevision, getOrder, getUserOrder } from '../orders/orders.service.js';
import { transitionOrder } from './order-transition.service.js';

const CANCEL_PLACED_ORDER: StatusUpdate = { status: 'cancelled', expectedStatus: 'placed' };

const REASON_CODES_BY_STATUS: Partial<Record<OrderStatus, readonly ReasonCode[]>> = {
  cancelled: REASON_CODES.cancellation,
  delivery_failed: REASON_CODES.deliveryFailure,
};

export function assertExpectedStatus(order: Order, expectedStatus: OrderStatus): void {
  if (order.status !== expectedStatus) {
    throw new ApiError(
      'order_status_changed',
      `order ${order.number} has status ${order.status}, expected ${expectedStatus}`,
    );
  }
}

export function assertTransitionAllowed(order: Order, role: Role, status: OrderStatus): void {
  if (!listNextStatuses(order, role).includes(status)) {
    throw new ApiError(
      'invalid_transition',
      `role ${role} cannot move an order from ${order.status} to ${status}`,
    );
  }
}

function assignCourier(database: Database, orderId: string, courierId: string | undefined): void {
  if (courierId !== undefined) {
    assertCourierIsActive(database, courierId);
  }
  updateOrderCourier(database, orderId, courierId ?? UNNAMED_COURIER_ID);
}

export function changeOrderStatus(
  context: StorageContext,
  role: Role,
  orderId: string,
  update: StatusUpdate,
): Order {
  const { database } = context;
  const { status } = update;
  return database.runTransaction(() => {
    const order = getOrder(database, orderId);
    assertExpectedStatus(order, update.expectedStatus);
    assertExpectedRevision(order, update.expectedRevision);
    assertTransitionAllowed(order, role, status);
    if (status === 'delivery_failed' && !update.reason) {
      throw createValidationError('reason', 'is required for status delivery_failed');
    }
    if (status === 'out_for_delivery') {
      assignCourier(database, orderId, update.courierId);
    }
    transitionOrder(context, order, status, parseReason(update, REASON_CODES_BY_STATUS[status] ?? []));
    return getOrder(database, orderId);
  });
}

export function cancelOrder(context: StorageContext, userId: string, orderId: string): Order {
  const order = getUserOrder(context.database, userId, orderId);
  return changeOrderStatus(context, 'shopper', order.id, CANCEL_PLACED_ORDER);
}

export function cancelPlacedOrders(context: StorageContext, userId: string): void {
  for (const orderId of listPlacedOrderIds(context.database, userId)) {
    changeOrderStatus(context, 'operator', orderId, CANCEL_PLACED_ORDER);
  }
}
