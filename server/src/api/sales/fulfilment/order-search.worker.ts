import type { Database } from '#database/database.js';
import type { Page } from '#database/pages.js';
import type { Order } from '../orders/order.js';
import { listOperatorOrders } from './operator-orders.repository.js';
import type { OperatorOrderListQuery } from './operator-orders.schema.js';

export function listOrders(
  database: Database,
  { query, today }: { query: OperatorOrderListQuery; today: string },
): Page<Order> {
  return listOperatorOrders(database, query, today);
}
