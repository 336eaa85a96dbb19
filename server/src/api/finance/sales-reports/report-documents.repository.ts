import type { CreditNote } from '#api/sales/invoices/invoice.js';
import type { OrderStatus } from '#api/sales/orders/orders.schema.js';
import type { Payment } from '#api/sales/payments/payment.js';
import type { Database } from '#database/database.js';
import { getPeriodBounds } from './sales-figures.repository.js';
import type { Period } from './sales-reports.schema.js';

/** The amounts from salesCents on are what the report counts: 0 unless the order was delivered in the period. */
export interface InvoiceRow {
  id: number;
  orderId: number;
  status: OrderStatus;
  issuedAt: string;
  deliveredAt: string | null;
  totalCents: number;
  vatRatePercent: number | null;
  creditedCents: number;
  salesCents: number;
  discountsCents: number;
  deliveryCents: number;
  vatCents: number;
  costCents: number;
  uncostedLineCount: number;
}

export interface CreditNoteRow extends Pick<CreditNote, 'cause' | 'issuedAt' | 'totalCents'> {
  id: number;
  invoiceId: number;
  orderId: number;
  vatRatePercent: number | null;
  refundsCents: number;
  vatCents: number;
}

export interface PaymentRow extends Payment {
  id: number;
  orderId: number | null;
  settlementId: number | null;
  returnId: number | null;
  reversesId: number | null;
  courierName: string | null;
  sellerName: string | null;
}

export interface AdjustmentRow {
  date: string;
  orderId: number;
  storeName: string;
  kind: 'restock' | 'write_off';
  uncostedLineCount: number;
  costCents: number;
}

// An invoice is issued when its order is created.
const ORDER_IDS_SQL = `
  SELECT id FROM orders WHERE created_at >= @startAt AND created_at < @endAt
  UNION SELECT id FROM orders WHERE delivered_at >= @startAt AND delivered_at < @endAt`;
const CREDIT_NOTE_CONDITION_SQL = 'credit_notes.issued_at >= @startAt AND credit_notes.issued_at < @endAt';
// Naming every kind lets SQLite use the index on (kind, created_at).
const PAYMENT_CONDITION_SQL = `kind IN ('collection', 'handover', 'courier_fee', 'refund', 'payout')
  AND created_at >= @startAt AND created_at < @endAt`;

export function countDocumentRows(database: Database, period: Period): number {
  return database.countRows(
    `SELECT (SELECT count(*) FROM (${ORDER_IDS_SQL}))
       + (SELECT count(*) FROM credit_notes WHERE ${CREDIT_NOTE_CONDITION_SQL})
       + (SELECT count(*) FROM payments WHERE ${PAYMENT_CONDITION_SQL}) AS rowCount`,
    getPeriodBounds(period),
  );
}

/** Lists the invoices that were issued, or whose order was delivered, in the period. */
export function listInvoiceRows(database: Database, period: Period): InvoiceRow[] {
  return database.listRows(
    `SELECT invoices.id, orders.id AS orderId, status, issued_at AS issuedAt, delivered_at AS deliveredAt,
       invoices.total_cents AS totalCents, invoices.total_cents - orders.total_cents AS creditedCents,
       vat_rate_percent AS vatRatePercent, total(sales_cents) AS salesCents, total(discounts_cents) AS discountsCents,
       total(sales_cents) FILTER (WHERE store_id = 0) AS deliveryCents, total(vat_cents) AS vatCents,
       total(cost_cents) AS costCents, total(uncosted_line_count) AS uncostedLineCount
     FROM orders CROSS JOIN invoices ON invoices.order_id = orders.id
       LEFT JOIN sales_entries INDEXED BY sales_entries_order_id_index
         ON sales_entries.order_id = orders.id AND kind = 'sale' AND date BETWEEN @from AND @to
     WHERE orders.id IN (${ORDER_IDS_SQL}) GROUP BY orders.id`,
    getPeriodBounds(period),
  );
}

export function listCreditNoteRows(database: Database, period: Period): CreditNoteRow[] {
  return database.listRows(
    `SELECT credit_notes.id, invoices.id AS invoiceId, credit_notes.order_id AS orderId, cause,
       credit_notes.issued_at AS issuedAt, credit_notes.total_cents AS totalCents,
       vat_rate_percent AS vatRatePercent, total(refunds_cents) AS refundsCents, total(vat_cents) AS vatCents
     FROM credit_notes CROSS JOIN invoices ON invoices.order_id = credit_notes.order_id
       LEFT JOIN sales_entries ON sales_entries.order_id = credit_notes.order_id AND credit_note_id = credit_notes.id
     WHERE ${CREDIT_NOTE_CONDITION_SQL} GROUP BY credit_notes.id`,
    getPeriodBounds(period),
  );
}

export function listPaymentRows(database: Database, period: Period): PaymentRow[] {
  return database.listRows(
    `SELECT id, kind, method, cents, lbp, value_cents AS valueCents, order_id AS orderId, settlement_id AS settlementId,
       return_id AS returnId, reverses_id AS reversesId, reference, created_at AS createdAt,
       (SELECT name FROM couriers WHERE couriers.id = courier_id) AS courierName,
       (SELECT name FROM stores WHERE stores.id = store_id) AS sellerName
     FROM payments WHERE ${PAYMENT_CONDITION_SQL} ORDER BY +id`,
    getPeriodBounds(period),
  );
}

export function listAdjustmentRows(database: Database, period: Period): AdjustmentRow[] {
  return database.listRows(
    `SELECT date, order_id AS orderId, name AS storeName, kind, cost_cents AS costCents,
       uncosted_line_count AS uncostedLineCount
     FROM sales_entries CROSS JOIN stores ON stores.id = store_id
     WHERE date BETWEEN @from AND @to AND kind IN ('restock', 'write_off')`,
    period,
  );
}
