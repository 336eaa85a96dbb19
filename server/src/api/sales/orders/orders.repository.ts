import type { Database } from '#database/database.js';
import { createPage, getPageBounds, type Page } from '#database/pages.js';
import { formatNullableId, joinConditions } from '#database/sql.js';
import type { AddressFields } from '../addresses/addresses.schema.js';
import { getOrderInvoice, listCreditNotes } from '../invoices/invoices.repository.js';
import { findCollection } from '../payments/collections.repository.js';
import { findReturn, listOrderReturns } from '../returns/returns.repository.js';
import type { OrderTotals } from '../totals/order-totals.js';
import { listOrderEvents } from './order-events.repository.js';
import { listOrderLines } from './order-lines.repository.js';
import { formatOrderNumber } from './order-numbers.js';
import { OPEN_STATUSES } from './order-transitions.js';
import type { Order } from './order.js';
import type { LinkedOrder, OrderListQuery, OrderStatus } from './orders.schema.js';

export interface OrderRow extends AddressFields, OrderTotals {
  id: number;
  userId: number | null;
  status: OrderStatus;
  baseCents: number | null;
  perKgCents: number | null;
  lbpPerUsd: number | null;
  earliestAt: string | null;
  latestAt: string | null;
  couponCode: string | null;
  couponUseId: number | null;
  linkId: number | null;
  isUnverified: number;
  expiresAt: string | null;
  courierId: number | null;
  deliveredAt: string | null;
  returnWindowDays: number;
  exchangedReturnId: number | null;
  createdAt: string;
}

export const SELECT_ORDER_SQL = `
  SELECT id, user_id AS userId, status, subtotal_cents AS subtotalCents, discount_cents AS discountCents,
    delivery_cents AS deliveryCents, total_cents AS totalCents, lbp_per_usd AS lbpPerUsd,
    delivery_base_cents AS baseCents, delivery_per_kg_cents AS perKgCents,
    earliest_arrival_at AS earliestAt, latest_arrival_at AS latestAt, link_id AS linkId,
    is_unverified AS isUnverified, expires_at AS expiresAt, courier_id AS courierId, delivered_at AS deliveredAt,
    return_window_days AS returnWindowDays, exchanged_return_id AS exchangedReturnId, created_at AS createdAt,
    coupon_code AS couponCode, coupon_use_id AS couponUseId,
    recipient_name AS recipientName, governorate, city, street, building, floor, landmark, phone
  FROM orders`;

export const ORDER_IS_OPEN_SQL = `orders.status IN (${OPEN_STATUSES.map((status) => `'${status}'`).join(', ')})`;

function listLinkedOrders(database: Database, { id, linkId }: OrderRow): LinkedOrder[] {
  if (linkId === null) {
    return [];
  }
  const rows = database.listRows<Pick<OrderRow, 'id' | 'status'>>(
    'SELECT id, status FROM orders WHERE link_id = @linkId AND id <> @id ORDER BY id',
    { id, linkId },
  );
  return rows.map((row) => ({ id: String(row.id), number: formatOrderNumber(row.id), status: row.status }));
}

function listPickupLines(database: Database, { exchangedReturnId }: OrderRow): Order['pickupLines'] {
  const orderReturn =
    exchangedReturnId === null ? undefined : findReturn(database, String(exchangedReturnId));
  if (orderReturn?.status !== 'approved') {
    return [];
  }
  return listOrderLines(database, orderReturn.orderId).flatMap((line) =>
    orderReturn.lines
      .filter(({ lineId }) => lineId === line.id)
      .map(({ quantity }) => ({ ...line, quantity })),
  );
}

export function loadOrder(database: Database, row: OrderRow): Order {
  const id = String(row.id);
  const { recipientName, governorate, city, street, building, floor, landmark, phone } = row;
  const { baseCents, perKgCents, earliestAt, latestAt } = row;
  const isDelivered = row.status === 'delivered';
  return {
    id,
    userId: formatNullableId(row.userId),
    number: formatOrderNumber(row.id),
    status: row.status,
    events: listOrderEvents(database, id),
    address: { recipientName, governorate, city, street, building, floor, landmark, phone },
    lines: listOrderLines(database, id),
    subtotalCents: row.subtotalCents,
    discountCents: row.discountCents,
    deliveryCents: row.deliveryCents,
    totalCents: row.totalCents,
    deliveryPricing: baseCents === null || perKgCents === null ? null : { baseCents, perKgCents },
    couponCode: row.couponCode,
    couponUseId: formatNullableId(row.couponUseId),
    lbpPerUsd: row.lbpPerUsd,
    arrivalWindow: earliestAt === null || latestAt === null ? null : { earliestAt, latestAt },
    invoice: getOrderInvoice(database, id),
    creditNotes: listCreditNotes(database, id),
    linkedOrders: listLinkedOrders(database, row),
    isUnverified: row.isUnverified === 1,
    expiresAt: row.expiresAt,
    courierId: formatNullableId(row.courierId),
    deliveredAt: row.deliveredAt,
    isCashHeld: isDelivered && findCollection(database, id)?.settlementId === null,
    returnWindowDays: row.returnWindowDays,
    returns: isDelivered ? listOrderReturns(database, id) : [],
    exchangedReturnId: formatNullableId(row.exchangedReturnId),
    pickupLines: listPickupLines(database, row),
    createdAt: row.createdAt,
  };
}

export function findOrderById(database: Database, orderId: string): Order | undefined {
  const row = database.findRow<OrderRow>(`${SELECT_ORDER_SQL} WHERE orders.id = @orderId`, { orderId });
  return row && loadOrder(database, row);
}

export function listUserOrders(database: Database, userId: string, query: OrderListQuery): Page<Order> {
  const conditions = joinConditions([
    'user_id = @userId AND orders.id < @beforeId',
    query.state === 'open' && ORDER_IS_OPEN_SQL,
    query.idempotencyKey !== undefined && 'idempotency_key = @idempotencyKey',
  ]);
  const rows = database.listRows<OrderRow>(
    `${SELECT_ORDER_SQL} WHERE ${conditions} ORDER BY orders.id DESC LIMIT @limit + 1`,
    { userId, idempotencyKey: query.idempotencyKey, ...getPageBounds(query) },
  );
  return createPage(rows, query.limit, (row) => loadOrder(database, row));
}

export function findIdempotentRequest(
  database: Database,
  userId: string,
  idempotencyKey: string,
): { orderId: string; requestFingerprint: string } | undefined {
  return database.findRow(
    `SELECT CAST(id AS TEXT) AS orderId, request_fingerprint AS requestFingerprint
     FROM orders WHERE user_id = @userId AND idempotency_key = @idempotencyKey`,
    { userId, idempotencyKey },
  );
}

export function listPlacedOrderIds(database: Database, userId: string): string[] {
  // The unary + keeps SQLite on the index of user_id.
  return database
    .listRows<{ id: number }>(`SELECT id FROM orders WHERE user_id = @userId AND +status = 'placed'`, {
      userId,
    })
    .map((row) => String(row.id));
}

export function findExpiredOrderId(database: Database, now: string): string | undefined {
  return database.findRow<{ id: string }>(
    `SELECT CAST(id AS TEXT) AS id FROM orders INDEXED BY orders_expires_at_index
     WHERE status = 'placed' AND expires_at <= @now`,
    { now },
  )?.id;
}
