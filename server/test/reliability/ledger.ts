import { expect } from 'vitest';
import type { Database } from '#database/database.js';

/** Each query selects the rows that break its invariant. */
const VIOLATION_SQL_BY_INVARIANT = {
  'stock equals the sum of its movements': `
    SELECT id FROM variants
    WHERE stock <> (SELECT total(quantity_change) FROM stock_movements WHERE variant_id = variants.id)`,
  'sales minus restocks equal the quantities of the orders that are not cancelled': `
    SELECT id FROM variants
    WHERE (SELECT -total(quantity_change) FROM stock_movements WHERE variant_id = variants.id AND order_id NOT NULL)
      <> (SELECT total(quantity) FROM order_lines JOIN orders ON orders.id = order_id
          WHERE variant_id = variants.id AND status <> 'cancelled')`,
  'a total equals the lines plus delivery': `
    SELECT id FROM orders WHERE total_cents <> delivery_cents
      + (SELECT total(quantity * unit_price_cents) FROM order_lines WHERE order_id = orders.id)`,
  'every order has an invoice': 'SELECT id FROM orders EXCEPT SELECT order_id FROM invoices',
  "an invoice's total equals its lines plus delivery, and its order's total": `
    SELECT id FROM invoices WHERE total_cents <> (SELECT total_cents FROM orders WHERE orders.id = order_id)
      OR total_cents <> delivery_cents
        + (SELECT total((value ->> 'quantity') * (value ->> 'unitPriceCents')) FROM json_each(lines))`,
  'invoice numbers have no gaps': 'SELECT id FROM invoices WHERE id > (SELECT count(*) FROM invoices)',
  'a status is the last entry of its history': `
    SELECT id FROM orders WHERE status IS NOT
      (SELECT status FROM order_status_changes WHERE order_id = orders.id ORDER BY id DESC LIMIT 1)`,
  'every status change has one notification': `
    SELECT 1 WHERE (SELECT count(*) FROM order_status_changes)
      <> (SELECT count(*) FROM notifications WHERE kind = 'order')`,
  'foreign keys hold': 'SELECT * FROM pragma_foreign_key_check',
};

export function expectBalancedLedger(database: Database) {
  for (const [invariant, sql] of Object.entries(VIOLATION_SQL_BY_INVARIANT)) {
    expect(database.listRows(sql), invariant).toEqual([]);
  }
}
