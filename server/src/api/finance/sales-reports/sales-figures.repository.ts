import { formatOrderNumber } from '#api/sales/orders/order-numbers.js';
import { DELIVERY_STORE_ID } from '#api/sales/sales-entries/sales-entries.repository.js';
import { addDays, getBeirutDayStart } from '#beirut-days.js';
import { formatBeirutDate } from '#clock.js';
import type { Database } from '#database/database.js';
import type { Period, SalesReport } from './sales-reports.schema.js';

const LISTED_ORDER_COUNT = 10;

export const NO_FIGURES = {
  orderCount: 0,
  salesCents: 0,
  refundsCents: 0,
  discountsCents: 0,
  costCents: 0,
  courierFeesCents: 0,
  vatCents: 0,
  uncostedLineCount: 0,
};

/** One store's figures on one day. */
export type FigureRow = typeof NO_FIGURES & { date: string; storeId: string };

export function getPeriodBounds({ from, to }: Period): Period & { startAt: string; endAt: string } {
  return { from, to, startAt: getBeirutDayStart(from), endAt: getBeirutDayStart(addDays(to, 1)) };
}

export function listFigureRows(database: Database, period: Period): FigureRow[] {
  const entryRows = database.listRows<FigureRow>(
    `SELECT date, CAST(store_id AS TEXT) AS storeId, sum(kind = 'sale') AS orderCount, sum(sales_cents) AS salesCents,
       sum(refunds_cents) AS refundsCents, sum(discounts_cents) AS discountsCents, sum(cost_cents) AS costCents,
       0 AS courierFeesCents, sum(vat_cents) AS vatCents, sum(uncosted_line_count) AS uncostedLineCount
     FROM sales_entries WHERE date BETWEEN @from AND @to GROUP BY date, store_id`,
    period,
  );
  const fees = database.listRows<{ createdAt: string; cents: number }>(
    `SELECT created_at AS createdAt, cents FROM payments
     WHERE kind = 'courier_fee' AND created_at >= @startAt AND created_at < @endAt`,
    getPeriodBounds(period),
  );
  const feeRows = fees.map(({ createdAt, cents }) => ({
    ...NO_FIGURES,
    date: formatBeirutDate(createdAt),
    storeId: DELIVERY_STORE_ID,
    courierFeesCents: cents,
  }));
  return [...entryRows, ...feeRows];
}

export function listUncostedOrders(database: Database, period: Period): SalesReport['uncostedOrders'] {
  const rows = database.listRows<{ id: number }>(
    `SELECT DISTINCT +order_id AS id FROM sales_entries
     WHERE date BETWEEN @from AND @to AND uncosted_line_count > 0 LIMIT ${LISTED_ORDER_COUNT}`,
    period,
  );
  return rows.map(({ id }) => ({ id: String(id), number: formatOrderNumber(id) }));
}
