import type { Database } from '#database/database.js';
import { requireFound } from '#http/api-error.js';
import type { Order } from './order.js';
import { findOrderById } from './orders.repository.js';

export function getOrder(database: Database, orderId: string): Order {
  return requireFound(findOrderById(database, orderId), `order ${orderId}`);
}

export function getUserOrder(database: Database, userId: string, orderId: string): Order {
  const order = findOrderById(database, orderId);
  return requireFound(order?.userId === userId ? order : undefined, `order ${orderId}`);
}
