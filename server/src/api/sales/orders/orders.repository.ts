import type { Database } from '#database/database.js';
import { createPage, getPageBounds, type Page } from '#database/pages.js';
import { formatNullableId, joinConditions } from '#database/sql.js';
import { calculateCashAmount, convertCentsToUsd } from '#money.js';
import type { AddressFields } from '../addresses/addresses.schema.js';
import type { ArrivalWindow } from '../delivery/delivery.schema.js';
import { listOrderLines } from './order-lines.repository.js';
import { formatInvoiceNumber, formatOrderNumber } from './order-numbers.js';
import { listStatusChanges } from './order-status.repository.js';
import { OPEN_STATUSES, VOID_STATUSES } from './order-transitions.js';
import type { Order, OrderListQuery, OrderStatus } from './orders.schema.js';

export interface OrderRow extends AddressFields {
  id: number;
  userId: number | null;
  status: OrderStatus;
  subtotalCents: number;
  deliveryCents: number;
  totalCents: number;
  lbpPerUsd: number | null;
  earliestAt: string | null;
  latestAt: string | null;
  createdAt: string;
  invoiceSequence: number;
  invoiceIssuedAt: string;
}

interface NewOrder {
  userId: string;
  idempotencyKey: string;
  requestFingerprint: string;
  address: AddressFields;
  subtotalCents: number;
  deliveryCents: number;
  lbpPerUsd: number | null;
  arrivalWindow: ArrivalWindow | null;
  createdAt: string;
}

export const SELECT_ORDER_SQL = `
  SELECT orders.id, orders.user_id AS userId, orders.status, subtotal_cents AS subtotalCents,
    delivery_cents AS deliveryCents, total_cents AS totalCents, lbp_per_usd AS lbpPerUsd,
    earliest_arrival_at AS earliestAt, latest_arrival_at AS latestAt, orders.created_at AS createdAt,
    recipient_name AS recipientName, governorate, city, street, building, floor, landmark, orders.phone,
    invoices.id AS invoiceSequence, issued_at AS invoiceIssuedAt
  FROM orders CROSS JOIN invoices ON invoices.order_id = orders.id`;

export const ORDER_IS_OPEN_SQL = `orders.status IN (${OPEN_STATUSES.map((status) => `'${status}'`).join(', ')})`;

export function loadOrder(database: Database, row: OrderRow): Order {
  const id = String(row.id);
  const { recipientName, governorate, city, street, building, floor, landmark, phone, earliestAt, latestAt } =
    row;
  return {
    id,
    userId: formatNullableId(row.userId),
    number: formatOrderNumber(row.id),
    status: row.status,
    statusHistory: listStatusChanges(database, id),
    addressSnapshot: { recipientName, governorate, city, street, building, floor, landmark, phone },
    lines: listOrderLines(database, id),
    subtotalUsd: convertCentsToUsd(row.subtotalCents),
    deliveryUsd: convertCentsToUsd(row.deliveryCents),
    totalUsd: convertCentsToUsd(row.totalCents),
    paymentMethod: 'cod',
    lbpPerUsd: row.lbpPerUsd,
    cashDue: calculateCashAmount(row.totalCents, row.lbpPerUsd),
    arrivalWindow: earliestAt === null || latestAt === null ? null : { earliestAt, latestAt },
    invoice: {
      number: formatInvoiceNumber(row.invoiceSequence),
      issuedAt: row.invoiceIssuedAt,
      pdfUrl: `/orders/${id}/invoice`,
      isVoid: VOID_STATUSES.includes(row.status),
    },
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

export function insertOrderWithInvoice(
  database: Database,
  { address, arrivalWindow, ...order }: NewOrder,
): string {
  const orderId = database.insertRow(
    `INSERT INTO orders (user_id, idempotency_key, request_fingerprint, status, subtotal_cents, delivery_cents,
       total_cents, lbp_per_usd, earliest_arrival_at, latest_arrival_at, created_at, recipient_name, governorate,
       city, street, building, floor, landmark, phone)
     VALUES (@userId, @idempotencyKey, @requestFingerprint, 'placed', @subtotalCents, @deliveryCents,
       @subtotalCents + @deliveryCents, @lbpPerUsd, @earliestAt, @latestAt, @createdAt, @recipientName, @governorate,
       @city, @street, @building, @floor, @landmark, @phone)`,
    { ...address, ...order, earliestAt: arrivalWindow?.earliestAt, latestAt: arrivalWindow?.latestAt },
  );
  database.insertRow('INSERT INTO invoices (order_id, issued_at) VALUES (@orderId, @issuedAt)', {
    orderId,
    issuedAt: order.createdAt,
  });
  return orderId;
}
