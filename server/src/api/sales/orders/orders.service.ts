import type { Database } from '#database/database.js';
import { ApiError, requireFound } from '#http/api-error.js';
import { isActionAllowed } from './order-actions.js';
import type { Order, OrderLine } from './order.js';
import { findOrderById } from './orders.repository.js';
import type { OrderAction } from './orders.schema.js';

export function getOrder(database: Database, orderId: string): Order {
  return requireFound(findOrderById(database, orderId), `order ${orderId}`);
}

export function getUserOrder(database: Database, userId: string, orderId: string): Order {
  const order = findOrderById(database, orderId);
  return requireFound(order?.userId === userId ? order : undefined, `order ${orderId}`);
}

/** A line can leave its order by a cancellation or a split, so a missing one is a conflict. */
export function getOrderLine(order: Order, lineId: string): OrderLine {
  const line = order.lines.find(({ id }) => id === lineId);
  if (line === undefined) {
    throw new ApiError('order_changed', `order ${order.number} has no units of line ${lineId}`);
  }
  return line;
}

/** An order's revision is the length of its timeline. undefined skips the check. */
export function assertExpectedRevision(order: Order, expectedRevision: number | undefined): void {
  if (expectedRevision !== undefined && expectedRevision !== order.events.length) {
    throw new ApiError(
      'order_changed',
      `order ${order.number} has revision ${order.events.length}, expected ${expectedRevision}`,
    );
  }
}

/** Returns the order if action is allowed in its current state, and throws a 409 otherwise. */
export function getOrderForAction(
  database: Database,
  orderId: string,
  action: OrderAction,
  expectedRevision?: number,
): Order {
  const order = getOrder(database, orderId);
  assertExpectedRevision(order, expectedRevision);
  if (!isActionAllowed(order, action)) {
    throw new ApiError(
      'invalid_state',
      `order ${order.number} in status ${order.status} does not allow ${action}`,
    );
  }
  return order;
}
