import type { Database } from '#database/database.js';

/** The storeId of the entries for delivery charges. */
export const DELIVERY_STORE_ID = '0';

/** What one event adds to one store's row of the sales report. */
export interface SalesEntry {
  /** A day in Asia/Beirut. */
  date: string;
  storeId: string;
  kind: 'sale' | 'refund' | 'restock' | 'write_off';
  creditNoteId?: string;
  salesCents?: number;
  refundsCents?: number;
  discountsCents?: number;
  /** Negative for a refund. */
  vatCents?: number;
  /** Negative for restocked units. */
  costCents?: number;
  uncostedLineCount?: number;
}

const EMPTY_AMOUNTS = {
  creditNoteId: 0,
  salesCents: 0,
  refundsCents: 0,
  discountsCents: 0,
  vatCents: 0,
  costCents: 0,
  uncostedLineCount: 0,
};

/** Entries with the same day, store, order, kind and credit note are stored as their sum. */
export function addSalesEntry(database: Database, orderId: string, entry: SalesEntry): void {
  database.runStatement(
    `INSERT INTO sales_entries (date, store_id, order_id, kind, credit_note_id, sales_cents, refunds_cents,
       discounts_cents, vat_cents, cost_cents, uncosted_line_count)
     VALUES (@date, @storeId, @orderId, @kind, @creditNoteId, @salesCents, @refundsCents,
       @discountsCents, @vatCents, @costCents, @uncostedLineCount)
     ON CONFLICT DO UPDATE SET sales_cents = sales_cents + @salesCents, refunds_cents = refunds_cents + @refundsCents,
       discounts_cents = discounts_cents + @discountsCents, vat_cents = vat_cents + @vatCents,
       cost_cents = cost_cents + @costCents, uncosted_line_count = uncosted_line_count + @uncostedLineCount`,
    { ...EMPTY_AMOUNTS, ...entry, orderId },
  );
}

/** A refund's entries are final, as its credit note is. */
export function deleteDerivedEntries(database: Database, orderId: string): void {
  database.runStatement(`DELETE FROM sales_entries WHERE order_id = @orderId AND kind <> 'refund'`, {
    orderId,
  });
}
