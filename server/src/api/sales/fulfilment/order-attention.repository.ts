import { addDays, getBeirutDayStart } from '#beirut-days.js';
import type { Database } from '#database/database.js';
import type { OrderAttention } from './operator-orders.schema.js';

// The condition is that of the partial index.
export const OPEN_ORDERS_SQL = `
  orders INDEXED BY orders_open_index
  WHERE status NOT IN ('delivered', 'cancelled', 'delivery_failed')`;

/** Each selects the ids of the orders that need an operator, with the parameters of getAttentionParameters. */
export const ORDER_IDS_SQL_BY_ATTENTION: Record<OrderAttention, string> = {
  late: `SELECT id FROM ${OPEN_ORDERS_SQL} AND latest_arrival_at < @todayStartAt`,
  rebook: `SELECT id FROM ${OPEN_ORDERS_SQL} AND attempt_count > 0 AND status <> 'out_for_delivery'
    AND (earliest_arrival_at IS NULL OR earliest_arrival_at < @tomorrowStartAt)`,
  restock: `SELECT DISTINCT order_id FROM order_lines WHERE disposition = 'pending'`,
};

/** today is YYYY-MM-DD, in Asia/Beirut. */
export function getAttentionParameters(today: string): object {
  return { todayStartAt: getBeirutDayStart(today), tomorrowStartAt: getBeirutDayStart(addDays(today, 1)) };
}

export function countOrdersNeedingAttention(
  database: Database,
  attention: OrderAttention,
  today: string,
): number {
  return database.countRows(
    `SELECT count(*) AS rowCount FROM (${ORDER_IDS_SQL_BY_ATTENTION[attention]})`,
    getAttentionParameters(today),
  );
}
