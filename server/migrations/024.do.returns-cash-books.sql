ALTER TABLE settings ADD COLUMN return_window_days INTEGER NOT NULL DEFAULT 14;
ALTER TABLE settings ADD COLUMN vat_rate_percent REAL;
ALTER TABLE settings ADD COLUMN vat_number TEXT NOT NULL DEFAULT '';
ALTER TABLE invoices ADD COLUMN vat_rate_percent REAL;
ALTER TABLE invoices ADD COLUMN vat_number TEXT NOT NULL DEFAULT '';

-- A root's flag also applies to its subcategories. An order line keeps the flag that applied at checkout.
ALTER TABLE categories ADD COLUMN returns_only_if_faulty INTEGER NOT NULL DEFAULT 0
  CONSTRAINT categories_returns_only_if_faulty_check CHECK (returns_only_if_faulty IN (0, 1));
ALTER TABLE order_lines ADD COLUMN returns_only_if_faulty INTEGER NOT NULL DEFAULT 0;

-- Courier 1 holds the cash of the orders that were delivered without a named courier.
CREATE TABLE couriers (
  id INTEGER PRIMARY KEY,
  name TEXT NOT NULL COLLATE NOCASE UNIQUE,
  phone TEXT,
  active INTEGER NOT NULL CONSTRAINT couriers_active_check CHECK (active IN (0, 1))
) STRICT;
INSERT INTO couriers VALUES (1, 'No named courier', NULL, 1);

ALTER TABLE orders ADD COLUMN return_window_days INTEGER NOT NULL DEFAULT 14;
ALTER TABLE orders ADD COLUMN courier_id INTEGER REFERENCES couriers;
-- The return whose approval placed this order.
ALTER TABLE orders ADD COLUMN exchanged_return_id INTEGER REFERENCES returns;
ALTER TABLE orders ADD COLUMN delivered_at TEXT;
UPDATE orders SET delivered_at = (
  SELECT max(created_at) FROM order_events WHERE order_id = orders.id AND order_events.status = 'delivered'
) WHERE status = 'delivered';

CREATE INDEX orders_courier_id_index ON orders (courier_id) WHERE courier_id IS NOT NULL;
CREATE INDEX orders_courier_id_status_index ON orders (courier_id, status) WHERE courier_id IS NOT NULL;
CREATE UNIQUE INDEX orders_exchanged_return_id_index ON orders (exchanged_return_id)
  WHERE exchanged_return_id IS NOT NULL;
-- These two cover the dashboard's sums.
CREATE INDEX orders_delivered_at_index ON orders (delivered_at, total_cents) WHERE delivered_at IS NOT NULL;
DROP INDEX orders_open_arrival_index;
CREATE INDEX orders_open_index ON orders (status, latest_arrival_at, earliest_arrival_at, attempt_count, total_cents)
  WHERE status NOT IN ('delivered', 'cancelled', 'delivery_failed');

-- paid_order_id is the order whose invoice a refund reduces. It differs from order_id if that order is an exchange.
-- owed_cents is the part of the refund that is not paid yet.
CREATE TABLE returns (
  id INTEGER PRIMARY KEY,
  order_id INTEGER NOT NULL REFERENCES orders,
  paid_order_id INTEGER NOT NULL REFERENCES orders,
  status TEXT NOT NULL CONSTRAINT returns_status_check CHECK (
    status IN ('requested', 'approved', 'received', 'completed', 'rejected', 'cancelled')
  ),
  reason TEXT NOT NULL CONSTRAINT returns_reason_check CHECK (
    reason IN ('wrong_size', 'changed_mind', 'damaged', 'wrong_item')
  ),
  delivery_cents INTEGER NOT NULL DEFAULT 0,
  owed_cents INTEGER NOT NULL DEFAULT 0,
  is_restocked INTEGER NOT NULL DEFAULT 0 CONSTRAINT returns_is_restocked_check CHECK (is_restocked IN (0, 1)),
  created_at TEXT NOT NULL,
  note TEXT NOT NULL
) STRICT;
CREATE INDEX returns_order_id_index ON returns (order_id);
CREATE INDEX returns_status_index ON returns (status);

-- exchange_options is the JSON options of exchange_variant_id. credit_note_id is set once the units are refunded.
CREATE TABLE return_lines (
  return_id INTEGER NOT NULL REFERENCES returns,
  line_id INTEGER NOT NULL REFERENCES order_lines,
  quantity INTEGER NOT NULL CONSTRAINT return_lines_quantity_check CHECK (quantity > 0),
  discount_cents INTEGER NOT NULL,
  exchange_variant_id INTEGER REFERENCES variants,
  exchange_options TEXT,
  credit_note_id INTEGER REFERENCES credit_notes,
  PRIMARY KEY (return_id, line_id)
) STRICT, WITHOUT ROWID;
CREATE INDEX return_lines_line_id_index ON return_lines (line_id);

CREATE TABLE return_photos (
  return_id INTEGER NOT NULL REFERENCES returns,
  position INTEGER NOT NULL,
  media_url TEXT NOT NULL REFERENCES media,
  PRIMARY KEY (return_id, position)
) STRICT, WITHOUT ROWID;
CREATE INDEX return_photos_media_url_index ON return_photos (media_url);

CREATE TABLE return_events (
  id INTEGER PRIMARY KEY,
  return_id INTEGER NOT NULL REFERENCES returns,
  status TEXT NOT NULL,
  reason_code TEXT,
  note TEXT,
  created_at TEXT NOT NULL
) STRICT;
CREATE INDEX return_events_return_id_index ON return_events (return_id);

-- The shortfall is the expected cash, less the fee and the received cash. order_ids is a JSON array.
CREATE TABLE settlements (
  id INTEGER PRIMARY KEY,
  courier_id INTEGER NOT NULL REFERENCES couriers,
  expected_cents INTEGER NOT NULL,
  expected_lbp INTEGER NOT NULL,
  received_cents INTEGER NOT NULL,
  received_lbp INTEGER NOT NULL,
  fee_cents INTEGER NOT NULL,
  created_at TEXT NOT NULL,
  reversed_at TEXT,
  order_ids TEXT NOT NULL,
  note TEXT NOT NULL
) STRICT;
CREATE INDEX settlements_courier_id_index ON settlements (courier_id);

-- cents and lbp are the money that changed hands, and value_cents is what it counts for in the books.
-- A row that corrects another has reverses_id, and the negatives of its amounts.
CREATE TABLE payments (
  id INTEGER PRIMARY KEY,
  kind TEXT NOT NULL CONSTRAINT payments_kind_check CHECK (kind IN ('collection', 'handover', 'courier_fee', 'refund')),
  method TEXT NOT NULL CONSTRAINT payments_method_check CHECK (method IN ('cash', 'whish', 'omt')),
  cents INTEGER NOT NULL,
  lbp INTEGER NOT NULL,
  value_cents INTEGER,
  order_id INTEGER REFERENCES orders,
  courier_id INTEGER REFERENCES couriers,
  settlement_id INTEGER REFERENCES settlements,
  return_id INTEGER REFERENCES returns,
  reverses_id INTEGER REFERENCES payments,
  created_at TEXT NOT NULL,
  reference TEXT NOT NULL
) STRICT;
CREATE INDEX payments_kind_created_at_index ON payments (kind, created_at);
CREATE INDEX payments_settlement_id_index ON payments (settlement_id) WHERE settlement_id IS NOT NULL;
CREATE INDEX payments_return_id_index ON payments (return_id) WHERE return_id IS NOT NULL;
CREATE UNIQUE INDEX payments_reverses_id_index ON payments (reverses_id) WHERE reverses_id IS NOT NULL;

CREATE TRIGGER payments_update_trigger BEFORE UPDATE ON payments BEGIN
  SELECT raise(ABORT, 'payments is append-only; insert a reversing row');
END;
CREATE TRIGGER payments_delete_trigger BEFORE DELETE ON payments BEGIN
  SELECT raise(ABORT, 'payments is append-only; insert a reversing row');
END;

-- The collection of each delivered order. A courier holds its cash while settlement_id is NULL.
-- An order that was delivered before this migration has no row, and so counts as settled.
CREATE TABLE collections (
  order_id INTEGER PRIMARY KEY REFERENCES orders,
  payment_id INTEGER NOT NULL REFERENCES payments,
  courier_id INTEGER NOT NULL REFERENCES couriers,
  settlement_id INTEGER REFERENCES settlements
) STRICT;
CREATE INDEX collections_settlement_id_courier_id_index ON collections (settlement_id, courier_id);

-- What each sale, refund and stock adjustment adds to the report, by store. date is a day in Asia/Beirut.
-- store_id is 0 for the delivery charge, and credit_note_id is 0 unless kind is refund.
CREATE TABLE sales_entries (
  date TEXT NOT NULL,
  store_id INTEGER NOT NULL,
  order_id INTEGER NOT NULL REFERENCES orders,
  kind TEXT NOT NULL CONSTRAINT sales_entries_kind_check CHECK (kind IN ('sale', 'refund', 'restock', 'write_off')),
  credit_note_id INTEGER NOT NULL DEFAULT 0,
  sales_cents INTEGER NOT NULL DEFAULT 0,
  refunds_cents INTEGER NOT NULL DEFAULT 0,
  discounts_cents INTEGER NOT NULL DEFAULT 0,
  vat_cents INTEGER NOT NULL DEFAULT 0,
  cost_cents INTEGER NOT NULL DEFAULT 0,
  uncosted_line_count INTEGER NOT NULL DEFAULT 0,
  PRIMARY KEY (date, store_id, order_id, kind, credit_note_id)
) STRICT, WITHOUT ROWID;

-- Beirut is UTC+3 from the last Sunday of March to the last Sunday of October, each at local midnight, and else UTC+2.
WITH deliveries AS (
  SELECT id, delivery_cents, date(delivered_at, iif(
    date(delivered_at, '+2 hours') >= date(delivered_at, 'start of year', '+2 months', '+24 days', 'weekday 0')
      AND date(delivered_at, '+3 hours') < date(delivered_at, 'start of year', '+9 months', '+24 days', 'weekday 0'),
    '+3 hours', '+2 hours'
  )) AS date
  FROM orders WHERE delivered_at IS NOT NULL
)
INSERT INTO sales_entries (date, store_id, order_id, kind, sales_cents, cost_cents, uncosted_line_count)
SELECT date, 0, id, 'sale', delivery_cents, 0, 0 FROM deliveries
UNION ALL
SELECT date, store_id, order_id, 'sale', sum(quantity * unit_price_cents), coalesce(sum(quantity * unit_cost_cents), 0),
  count(*) - count(unit_cost_cents)
FROM deliveries JOIN order_lines ON order_id = deliveries.id WHERE quantity > 0 GROUP BY order_id, store_id;
CREATE INDEX sales_entries_order_id_index ON sales_entries (order_id);
