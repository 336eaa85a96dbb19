import { mapVariantSummaryRow, type VariantSummaryRow } from '#api/catalog/products/variant-summary.js';
import type { Earnings } from '#api/sales/orders/line-earnings.js';
import { LINE_VARIANT_COLUMNS_SQL } from '#api/sales/orders/order-lines.repository.js';
import { formatOrderNumber } from '#api/sales/orders/order-numbers.js';
import type { Database } from '#database/database.js';
import { createPage, getPageBounds, type Page, type PageQuery } from '#database/pages.js';
import { convertCentsToUsd } from '#money.js';
import type { EarningEntryResponse, SellerBalance, SellerEarnings } from './earnings.schema.js';

const IS_PENDING_SQL = 'payable_at > @now';

interface EntryRow
  extends
    VariantSummaryRow,
    Earnings,
    Pick<EarningEntryResponse, 'quantity' | 'commissionPercent' | 'pendingUntil' | 'createdAt'> {
  id: number;
  orderId: number;
}

export function getEarnings(database: Database, storeId: string, now: string): SellerEarnings {
  const { earnedCents, pendingCents, paidCents } = database.getRow<
    Record<'earnedCents' | 'pendingCents' | 'paidCents', number>
  >(
    `SELECT earned_cents AS earnedCents,
       (SELECT total(earnings_cents) FROM earning_entries WHERE store_id = @storeId AND ${IS_PENDING_SQL}) AS pendingCents,
       (SELECT total(value_cents) FROM payments WHERE store_id = @storeId) AS paidCents
     FROM stores WHERE id = @storeId`,
    { storeId, now },
  );
  return {
    pendingUsd: convertCentsToUsd(pendingCents),
    payableUsd: convertCentsToUsd(earnedCents - pendingCents - paidCents),
    paidUsd: convertCentsToUsd(paidCents),
  };
}

/** Lists the stores that have a member, or earnings from when they had one. */
export function listSellerBalances(database: Database, query: PageQuery, now: string): Page<SellerBalance> {
  const rows = database.listRows<{ id: number; name: string }>(
    `SELECT id, name FROM stores WHERE id < @beforeId AND coalesce(
       (SELECT 1 FROM store_members WHERE store_id = stores.id),
       (SELECT 1 FROM earning_entries WHERE store_id = stores.id),
       (SELECT 1 FROM payments WHERE store_id = stores.id))
     ORDER BY id DESC LIMIT @limit + 1`,
    getPageBounds(query),
  );
  return createPage(rows, query.limit, ({ id, name }) => ({
    id: String(id),
    storeName: name,
    ...getEarnings(database, String(id), now),
  }));
}

function mapEntryRow(row: EntryRow): EarningEntryResponse {
  const { quantity, commissionPercent, commissionCents, earningsCents, pendingUntil, createdAt } = row;
  return {
    id: String(row.id),
    ...mapVariantSummaryRow(row),
    orderId: String(row.orderId),
    orderNumber: formatOrderNumber(row.orderId),
    quantity,
    priceUsd: convertCentsToUsd(commissionCents + earningsCents),
    commissionPercent,
    commissionUsd: convertCentsToUsd(commissionCents),
    earningsUsd: convertCentsToUsd(earningsCents),
    pendingUntil,
    createdAt,
  };
}

export function listStoreEarningEntries(
  database: Database,
  storeId: string,
  query: PageQuery,
  now: string,
): Page<EarningEntryResponse> {
  const rows = database.listRows<EntryRow>(
    `SELECT entries.id, ${LINE_VARIANT_COLUMNS_SQL}, order_id AS orderId, entries.quantity,
       commission_percent AS commissionPercent, commission_cents AS commissionCents, earnings_cents AS earningsCents,
       created_at AS createdAt, iif(
         ${IS_PENDING_SQL} AND (SELECT sum(quantity) FROM earning_entries WHERE line_id = entries.line_id) > 0,
         payable_at, NULL) AS pendingUntil
     FROM earning_entries AS entries CROSS JOIN order_lines ON order_lines.id = line_id
     WHERE entries.store_id = @storeId AND entries.id < @beforeId ORDER BY entries.id DESC LIMIT @limit + 1`,
    { ...getPageBounds(query), storeId, now },
  );
  return createPage(rows, query.limit, mapEntryRow);
}
