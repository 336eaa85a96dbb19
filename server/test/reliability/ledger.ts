import { expect } from 'vitest';
import type { Database } from '#database/database.js';

function buildCashViolationSql(unit: 'cents' | 'lbp', feeSql: string) {
  return `
    SELECT 1 WHERE (SELECT total(${unit}) FROM payments WHERE kind = 'collection')
      <> (SELECT total(${unit}) FROM payments WHERE kind IN ('handover', 'courier_fee'))
        + (SELECT total(${unit}) FROM collections JOIN payments ON id = payment_id WHERE collections.settlement_id IS NULL)
        + (SELECT total(expected_${unit} - ${feeSql} - received_${unit}) FROM settlements WHERE reversed_at IS NULL)`;
}

/** Each query selects the rows that break its invariant. */
const VIOLATION_SQL_BY_INVARIANT = {
  'stock equals the sum of its movements': `
    SELECT id FROM variants
    WHERE stock <> (SELECT total(quantity_change) FROM stock_movements WHERE variant_id = variants.id)`,
  'every sold unit is on an invoice': `
    SELECT 1 WHERE (SELECT -total(quantity_change) FROM stock_movements WHERE reason = 'sale')
      <> (SELECT total(value ->> 'quantity') FROM invoices, json_each(lines))
        - (SELECT total(value ->> 'quantity') FROM credit_notes, json_each(lines) WHERE cause = 'split')`,
  'a total equals the lines plus delivery': `
    SELECT id FROM orders WHERE total_cents <> delivery_cents
      + (SELECT total(quantity * unit_price_cents - discount_cents) FROM order_lines WHERE order_id = orders.id)`,
  'every order has an invoice': 'SELECT id FROM orders EXCEPT SELECT order_id FROM invoices',
  "a document's subtotal equals its lines": `
    SELECT * FROM (SELECT subtotal_cents, lines FROM invoices UNION ALL SELECT subtotal_cents, lines FROM credit_notes)
    WHERE subtotal_cents <> (SELECT total((value ->> 'quantity') * (value ->> 'unitPriceCents')) FROM json_each(lines))`,
  "an invoice less its credit notes, except those of returns, equals its order's total": `
    SELECT id FROM orders WHERE total_cents <> (SELECT total_cents FROM invoices WHERE order_id = orders.id)
      - (SELECT total(total_cents) FROM credit_notes WHERE order_id = orders.id AND cause <> 'return')`,
  'refunds equal their credit notes, and never exceed what was paid': `
    SELECT order_id FROM payments WHERE order_id NOT NULL GROUP BY order_id
    HAVING total(value_cents) FILTER (WHERE kind = 'refund') > total(value_cents) FILTER (WHERE kind = 'collection')
      OR total(value_cents) FILTER (WHERE kind = 'refund')
        <> (SELECT total(total_cents) FROM credit_notes WHERE order_id = payments.order_id AND cause = 'return')`,
  'what was collected equals the totals of the delivered orders': `
    SELECT 1 WHERE (SELECT total(value_cents) FROM payments WHERE kind = 'collection')
      <> (SELECT total(total_cents) FROM orders WHERE status = 'delivered')`,
  'dollars collected are settled, held or short': buildCashViolationSql('cents', 'fee_cents'),
  'pounds collected are settled, held or short': buildCashViolationSql('lbp', '0'),
  "a seller's earnings and the commission add up to the price": `
    SELECT line_id FROM earning_entries AS entries JOIN order_lines ON order_lines.id = line_id
    WHERE earnings_cents + commission_cents <> entries.quantity * unit_price_cents`,
  "a seller's earnings are the store's cost in the books": `
    SELECT store_id FROM earning_entries GROUP BY store_id
    HAVING sum(earnings_cents) <> (SELECT total(cost_cents) FROM sales_entries WHERE store_id = earning_entries.store_id)`,
  'a coupon is in use exactly while it has an order that is not cancelled': `
    SELECT id FROM coupons WHERE use_count
      <> (SELECT count(DISTINCT coalesce(link_id, id)) FROM orders WHERE coupon_code = code AND status <> 'cancelled')`,
  "the books' discounts are those of the delivered orders": `
    SELECT 1 WHERE (SELECT total(discounts_cents) FROM sales_entries)
      <> (SELECT total(discount_cents) FROM orders WHERE status = 'delivered' AND exchanged_return_id IS NULL)`,
  'invoice numbers have no gaps': 'SELECT id FROM invoices WHERE id > (SELECT count(*) FROM invoices)',
  'credit note numbers have no gaps':
    'SELECT id FROM credit_notes WHERE id > (SELECT count(*) FROM credit_notes)',
  'a status is that of the last event': `
    SELECT id FROM orders WHERE status IS NOT
      (SELECT status FROM order_events WHERE order_id = orders.id ORDER BY id DESC LIMIT 1)`,
  'every event has one notification, except the history that a split copies': `
    SELECT 1 WHERE (SELECT count(*) FROM notifications WHERE kind = 'order') <> (SELECT count(*) FROM return_events) + (
      SELECT count(*) FROM order_events AS events WHERE NOT EXISTS (
        SELECT 1 FROM order_events WHERE order_id = events.order_id AND kind = 'lines_moved_in' AND id > events.id))`,
  'an order beyond confirmed has no unpurchased units': `
    SELECT order_id FROM order_lines JOIN orders ON orders.id = order_id
    WHERE quantity > 0 AND purchased_at IS NULL AND status NOT IN ('placed', 'confirmed', 'cancelled')`,
  'the counter equals the unverified orders in status placed': `
    SELECT 1 FROM order_counters
    WHERE unverified_placed_count <> (SELECT count(*) FROM orders WHERE status = 'placed' AND is_unverified)`,
  'foreign keys hold': 'SELECT * FROM pragma_foreign_key_check',
};

export function expectBalancedLedger(database: Database) {
  for (const [invariant, sql] of Object.entries(VIOLATION_SQL_BY_INVARIANT)) {
    expect(database.listRows(sql), invariant).toEqual([]);
  }
}
