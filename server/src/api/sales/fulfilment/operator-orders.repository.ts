import { addDays, getBeirutDayStart } from '#beirut-days.js';
import type { Database } from '#database/database.js';
import { createPage, getPageBounds, type Page } from '#database/pages.js';
import { joinConditions } from '#database/sql.js';
import { buildContainsWordsSql, getWordParameters } from '#database/text-functions.js';
import { normalizePhoneNumber } from '#phone-number.js';
import { parseOrderNumber } from '../orders/order-numbers.js';
import type { Order } from '../orders/order.js';
import { loadOrder, type OrderRow, SELECT_ORDER_SQL } from '../orders/orders.repository.js';
import type { CourierSheetQuery, OperatorOrderListQuery, OrderFilter } from './operator-orders.schema.js';
import {
  getAttentionParameters,
  OPEN_ORDERS_SQL,
  ORDER_IDS_SQL_BY_ATTENTION,
} from './order-attention.repository.js';

// Ids rise with time, so a date range is an id range, which every index of orders can serve in page order.
const FROM_DATE_SQL = `orders.id >= (
  SELECT min(id) FROM orders WHERE created_at = (SELECT min(created_at) FROM orders WHERE created_at >= @startAt))`;
const TO_DATE_SQL = `orders.id < min(@beforeId, 1 + (
  SELECT max(id) FROM orders WHERE created_at = (SELECT max(created_at) FROM orders WHERE created_at < @endAt)))`;

const IS_ON_THE_WAY_SQL = `orders.id IN (SELECT id FROM ${OPEN_ORDERS_SQL} AND status <> 'placed')`;

// An order of only Lebanese stores is ready as soon as it is purchased.
const IS_READY_OR_OUT_SQL = `status IN ('purchased_from_supplier', 'arrived_lebanon', 'out_for_delivery') AND (
  status <> 'purchased_from_supplier'
  OR NOT EXISTS (SELECT 1 FROM order_lines WHERE order_id = orders.id AND quantity > 0 AND is_local = 0))`;

function buildMatchesNameSql(q: string): string {
  // MATERIALIZED keeps SQLite from testing a name once for each of its orders.
  return `(
    recipient_name IN (
      WITH names AS MATERIALIZED (SELECT DISTINCT recipient_name AS name FROM orders)
      SELECT name FROM names WHERE ${buildContainsWordsSql('name', q)})
    OR user_id IN (SELECT id FROM users WHERE ${buildContainsWordsSql('display_name', q)}))`;
}

function isNameSearch({ q }: OrderFilter): boolean {
  return /\p{L}/u.test(q) && parseOrderNumber(q) === undefined;
}

function buildFilter(
  filter: OrderFilter,
  beforeId: number,
  today: string,
): { conditions: string; parameters: object } {
  const { q, status, attention, governorate, userId, fromDate, toDate } = filter;
  const orderId = parseOrderNumber(q);
  const numberCondition = orderId === undefined ? 'orders.phone = @phone' : 'orders.id = @orderId';
  return {
    conditions: joinConditions([
      q !== '' && (isNameSearch(filter) ? buildMatchesNameSql(q) : numberCondition),
      status !== undefined && (status === 'on_the_way' ? IS_ON_THE_WAY_SQL : 'status = @status'),
      attention !== undefined && `orders.id IN (${ORDER_IDS_SQL_BY_ATTENTION[attention]})`,
      governorate !== undefined && 'governorate = @governorate',
      userId !== undefined && 'user_id = @userId',
      filter.courierId !== undefined && 'courier_id = @courierId',
      fromDate !== undefined && FROM_DATE_SQL,
      toDate === undefined ? 'orders.id < @beforeId' : TO_DATE_SQL,
    ]),
    parameters: {
      ...getAttentionParameters(today),
      beforeId,
      ...getWordParameters(q),
      orderId,
      status,
      governorate,
      userId,
      phone: normalizePhoneNumber(q),
      courierId: filter.courierId,
      startAt: fromDate && getBeirutDayStart(fromDate),
      endAt: toDate && getBeirutDayStart(addDays(toDate, 1)),
    },
  };
}

export function isDeletionRequested(database: Database, userId: string | null): boolean {
  return (
    database.findRow('SELECT 1 FROM users WHERE id = @userId AND deletion_requested_at IS NOT NULL', {
      userId,
    }) !== undefined
  );
}

export function listOperatorOrders(
  database: Database,
  query: OperatorOrderListQuery,
  today: string,
): Page<Order> {
  const { beforeId, limit } = getPageBounds(query);
  const { conditions, parameters } = buildFilter(query, beforeId, today);
  const rows = database.listRows<OrderRow>(
    `${SELECT_ORDER_SQL} WHERE ${conditions} ORDER BY orders.id DESC LIMIT @limit + 1`,
    { ...parameters, limit },
  );
  return createPage(rows, limit, (row) => loadOrder(database, row));
}

/** Returns the orders that a courier can deliver, grouped by area. */
export function listCourierOrders(
  database: Database,
  { orderIds, ...filter }: CourierSheetQuery,
  today: string,
): Order[] {
  const { conditions, parameters } = buildFilter(filter, Number.MAX_SAFE_INTEGER, today);
  const allConditions = joinConditions([
    conditions,
    IS_READY_OR_OUT_SQL,
    orderIds !== undefined && 'orders.id IN (SELECT value FROM json_each(@orderIds))',
  ]);
  return database
    .listRows<OrderRow>(`${SELECT_ORDER_SQL} WHERE ${allConditions} ORDER BY governorate, city, orders.id`, {
      ...parameters,
      orderIds: JSON.stringify(orderIds?.map(Number)),
    })
    .map((row) => loadOrder(database, row));
}
