import type { Database } from '#database/database.js';
import type { EarningEntry } from '../orders/line-earnings.js';

/** An entry that exists keeps its id, and with it its position in the seller's statement. */
export function upsertEarningEntry(database: Database, entry: EarningEntry): void {
  database.runStatement(
    `INSERT INTO earning_entries (store_id, line_id, return_id, quantity, commission_cents, earnings_cents,
       payable_at, created_at)
     VALUES (@storeId, @lineId, @returnId, @quantity, @commissionCents, @earningsCents, @payableAt, @createdAt)
     ON CONFLICT DO UPDATE SET commission_cents = @commissionCents, earnings_cents = @earningsCents`,
    entry,
  );
}

export function deleteEarningEntries(database: Database, orderId: string): void {
  database.runStatement(
    'DELETE FROM earning_entries WHERE line_id IN (SELECT id FROM order_lines WHERE order_id = @orderId)',
    { orderId },
  );
}
