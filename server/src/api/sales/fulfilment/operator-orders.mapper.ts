import type { Database } from '#database/database.js';
import { ORDER_TRANSITIONS } from '../orders/order-transitions.js';
import type { Order } from '../orders/order.js';
import { mapOrder } from '../orders/orders.mapper.js';
import { isDeletionRequested } from './operator-orders.repository.js';
import type { OperatorOrderResponse } from './operator-orders.schema.js';

export function mapOperatorOrder(database: Database, order: Order): OperatorOrderResponse {
  return {
    ...mapOrder(order),
    nextStatuses: ORDER_TRANSITIONS[order.status].operator,
    isDeletionRequested: isDeletionRequested(database, order.userId),
  };
}
