import type { Database } from '#database/database.js';
import { createPage, getPageBounds, type Page, type PageQuery } from '#database/pages.js';
import type { Payout } from './earnings.schema.js';

interface PayoutRow extends Omit<Payout, 'id' | 'isReversed'> {
  id: number;
  isReversed: number;
}

const SELECT_PAYOUT_SQL = `
  SELECT id, CAST(store_id AS TEXT) AS storeId, value_cents / 100.0 AS amountUsd, method, reference,
    created_at AS createdAt,
    EXISTS (SELECT 1 FROM payments AS reversals WHERE reversals.reverses_id = payments.id) AS isReversed
  FROM payments WHERE store_id IS NOT NULL AND reverses_id IS NULL`;

function mapPayoutRow(row: PayoutRow): Payout {
  return { ...row, id: String(row.id), isReversed: row.isReversed === 1 };
}

export function findPayout(database: Database, payoutId: string): Payout | undefined {
  const row = database.findRow<PayoutRow>(`${SELECT_PAYOUT_SQL} AND id = @payoutId`, { payoutId });
  return row && mapPayoutRow(row);
}

export function listPayouts(database: Database, storeId: string, query: PageQuery): Page<Payout> {
  const rows = database.listRows<PayoutRow>(
    `${SELECT_PAYOUT_SQL} AND store_id = @storeId AND id < @beforeId ORDER BY id DESC LIMIT @limit + 1`,
    { ...getPageBounds(query), storeId },
  );
  return createPage(rows, query.limit, mapPayoutRow);
}
