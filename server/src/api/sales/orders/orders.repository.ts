import type { Database } from '#database/database.js';
import { createPage, getPageBounds, type Page } from '#database/pages.js';
import { formatNullableId, joinConditions } from '#database/sql.js';
import type { AddressFields } from '../addresses/addresses.schema.js';
import type { DeliveryPricing, OrderTotals } from '../totals/order-totals.js';
import { listOrderLines } from './order-lines.repository.js';
import { formatInvoiceNumber, formatOrderNumber } from './order-numbers.js';
import { listStatusChanges } from './order-status.repository.js';
import { OPEN_STATUSES } from './order-transitions.js';
import type { Order } from './order.js';
import type { OrderListQuery, OrderStatus } from './orders.schema.js';

export interface OrderRow extends AddressFields, OrderTotals {
  id: number;
  userId: number | null;
  status: OrderStatus;
  baseCents: number | null;
  perKgCents: number | null;
  lbpPerUsd: number | null;
  earliestAt: string | null;
  latestAt: string | null;
  createdAt: string;
  invoiceSequence: number;
  invoiceIssuedAt: string;
}

interface NewOrder extends OrderTotals, Pick<Order, 'address' | 'lbpPerUsd' | 'arrivalWindow' | 'createdAt'> {
  userId: string;
  idempotencyKey: string;
  requestFingerprint: string;
  deliveryPricing: DeliveryPricing;
}

export const SELECT_ORDER_SQL = `
  SELECT orders.id, orders.user_id AS userId, orders.status, orders.subtotal_cents AS subtotalCents,
    orders.delivery_cents AS deliveryCents, orders.total_cents AS totalCents, orders.lbp_per_usd AS lbpPerUsd,
    delivery_base_cents AS baseCents, delivery_per_kg_cents AS perKgCents,
    earliest_arrival_at AS earliestAt, latest_arrival_at AS latestAt, orders.created_at AS createdAt,
    recipient_name AS recipientName, governorate, city, street, building, floor, landmark, orders.phone,
    invoices.id AS invoiceSequence, issued_at AS invoiceIssuedAt
  FROM orders CROSS JOIN invoices ON invoices.order_id = orders.id`;

export const ORDER_IS_OPEN_SQL = `orders.status IN (${OPEN_STATUSES.map((status) => `'${status}'`).join(', ')})`;

export function loadOrder(database: Database, row: OrderRow): Order {
  const id = String(row.id);
  const { recipientName, governorate, city, street, building, floor, landmark, phone } = row;
  const { baseCents, perKgCents, earliestAt, latestAt } = row;
  return {
    id,
    userId: formatNullableId(row.userId),
    number: formatOrderNumber(row.id),
    status: row.status,
    statusHistory: listStatusChanges(database, id),
    address: { recipientName, governorate, city, street, building, floor, landmark, phone },
    lines: listOrderLines(database, id),
    subtotalCents: row.subtotalCents,
    deliveryCents: row.deliveryCents,
    totalCents: row.totalCents,
    deliveryPricing: baseCents === null || perKgCents === null ? null : { baseCents, perKgCents },
    lbpPerUsd: row.lbpPerUsd,
    arrivalWindow: earliestAt === null || latestAt === null ? null : { earliestAt, latestAt },
    invoice: { number: formatInvoiceNumber(row.invoiceSequence), issuedAt: row.invoiceIssuedAt },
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

export function insertOrder(
  database: Database,
  { address, arrivalWindow, deliveryPricing, ...order }: NewOrder,
): string {
  return database.insertRow(
    `INSERT INTO orders (user_id, idempotency_key, request_fingerprint, status, subtotal_cents, delivery_cents,
       total_cents, delivery_base_cents, delivery_per_kg_cents, lbp_per_usd, earliest_arrival_at, latest_arrival_at,
       created_at, recipient_name, governorate, city, street, building, floor, landmark, phone)
     VALUES (@userId, @idempotencyKey, @requestFingerprint, 'placed', @subtotalCents, @deliveryCents,
       @totalCents, @baseCents, @perKgCents, @lbpPerUsd, @earliestAt, @latestAt,
       @createdAt, @recipientName, @governorate, @city, @street, @building, @floor, @landmark, @phone)`,
    {
      ...deliveryPricing,
      ...address,
      ...order,
      earliestAt: arrivalWindow?.earliestAt,
      latestAt: arrivalWindow?.latestAt,
    },
  );
}
