-- user_id is NULL once the order is anonymised. Linked orders share link_id, the id of the first of them.
-- is_unverified is 1 while the account has no verified phone. An order that is still placed at expires_at is cancelled.
CREATE TABLE new_orders (
  id INTEGER PRIMARY KEY,
  user_id INTEGER REFERENCES users,
  idempotency_key TEXT,
  request_fingerprint TEXT NOT NULL,
  status TEXT NOT NULL CONSTRAINT orders_status_check CHECK (status IN (
    'placed', 'confirmed', 'purchased_from_supplier', 'in_transit', 'arrived_lebanon', 'out_for_delivery',
    'delivered', 'cancelled', 'delivery_failed'
  )),
  subtotal_cents INTEGER NOT NULL CONSTRAINT orders_subtotal_cents_check CHECK (subtotal_cents > 0),
  delivery_cents INTEGER NOT NULL CONSTRAINT orders_delivery_cents_check CHECK (delivery_cents >= 0),
  total_cents INTEGER NOT NULL,
  lbp_per_usd INTEGER,
  earliest_arrival_at TEXT,
  latest_arrival_at TEXT,
  created_at TEXT NOT NULL,
  recipient_name TEXT NOT NULL,
  governorate TEXT NOT NULL REFERENCES delivery_rates,
  city TEXT NOT NULL,
  street TEXT NOT NULL,
  building TEXT NOT NULL,
  floor TEXT NOT NULL,
  landmark TEXT NOT NULL,
  phone TEXT NOT NULL,
  delivery_base_cents INTEGER,
  delivery_per_kg_cents INTEGER,
  discount_cents INTEGER NOT NULL DEFAULT 0 CONSTRAINT orders_discount_cents_check CHECK (discount_cents >= 0),
  link_id INTEGER REFERENCES orders,
  attempt_count INTEGER NOT NULL DEFAULT 0,
  expires_at TEXT,
  is_unverified INTEGER NOT NULL DEFAULT 0 CONSTRAINT orders_is_unverified_check CHECK (is_unverified IN (0, 1)),
  CONSTRAINT orders_total_cents_check CHECK (
    total_cents >= 0 AND total_cents = subtotal_cents - discount_cents + delivery_cents
  ),
  UNIQUE (user_id, idempotency_key)
) STRICT;

INSERT INTO new_orders
SELECT *, 0, NULL, 0, NULL, EXISTS (SELECT 1 FROM users WHERE users.id = user_id AND users.phone IS NULL) FROM orders;
DROP TABLE orders;
ALTER TABLE new_orders RENAME TO orders;

CREATE INDEX orders_user_id_index ON orders (user_id);
CREATE INDEX orders_status_index ON orders (status);
CREATE INDEX orders_governorate_index ON orders (governorate);
CREATE INDEX orders_status_governorate_index ON orders (status, governorate);
CREATE INDEX orders_phone_index ON orders (phone);
CREATE INDEX orders_created_at_index ON orders (created_at, status, total_cents);
CREATE INDEX orders_link_id_index ON orders (link_id) WHERE link_id IS NOT NULL;
CREATE INDEX orders_expires_at_index ON orders (expires_at) WHERE status = 'placed' AND expires_at IS NOT NULL;
CREATE INDEX orders_ended_phone_index ON orders (phone, status)
  WHERE status IN ('delivered', 'cancelled', 'delivery_failed');
CREATE INDEX orders_open_arrival_index ON orders (latest_arrival_at, earliest_arrival_at, attempt_count, status)
  WHERE status NOT IN ('delivered', 'cancelled', 'delivery_failed');

-- Every checkout by an unverified account reads this count, so triggers keep it.
CREATE TABLE order_counters (
  id INTEGER PRIMARY KEY CONSTRAINT order_counters_id_check CHECK (id = 1),
  unverified_placed_count INTEGER NOT NULL
) STRICT;
INSERT INTO order_counters SELECT 1, count(*) FROM orders WHERE status = 'placed' AND is_unverified = 1;

CREATE TRIGGER orders_insert_counter_trigger AFTER INSERT ON orders
WHEN new.status = 'placed' AND new.is_unverified BEGIN
  UPDATE order_counters SET unverified_placed_count = unverified_placed_count + 1;
END;

CREATE TRIGGER orders_update_counter_trigger AFTER UPDATE OF status, is_unverified ON orders
WHEN (old.status = 'placed' AND old.is_unverified) <> (new.status = 'placed' AND new.is_unverified) BEGIN
  UPDATE order_counters
  SET unverified_placed_count = unverified_placed_count + iif(new.status = 'placed' AND new.is_unverified, 1, -1);
END;

-- quantity and discount_cents are the current ones. A line whose units are all cancelled has quantity 0.
ALTER TABLE order_lines DROP CONSTRAINT order_lines_quantity_check;
ALTER TABLE order_lines ADD CONSTRAINT order_lines_quantity_check CHECK (quantity >= 0);
ALTER TABLE order_lines ADD COLUMN discount_cents INTEGER NOT NULL DEFAULT 0
  CONSTRAINT order_lines_discount_cents_check CHECK (discount_cents BETWEEN 0 AND quantity * unit_price_cents);
ALTER TABLE order_lines ADD COLUMN is_local INTEGER NOT NULL DEFAULT 0
  CONSTRAINT order_lines_is_local_check CHECK (is_local IN (0, 1));
ALTER TABLE order_lines ADD COLUMN purchased_at TEXT;
ALTER TABLE order_lines ADD COLUMN unit_cost_cents INTEGER;
ALTER TABLE order_lines ADD COLUMN supplier_reference TEXT NOT NULL DEFAULT '';
-- What became of the goods of a failed delivery. NULL in any other order.
ALTER TABLE order_lines ADD COLUMN disposition TEXT
  CONSTRAINT order_lines_disposition_check CHECK (disposition IN ('pending', 'restocked', 'written_off'));
CREATE INDEX order_lines_pending_disposition_index ON order_lines (order_id) WHERE disposition = 'pending';

UPDATE order_lines SET
  is_local = (SELECT is_local FROM stores WHERE stores.id = store_id),
  purchased_at = (
    SELECT created_at FROM order_status_changes AS changes
    WHERE changes.order_id = order_lines.order_id AND status = 'purchased_from_supplier'
  ),
  disposition = (SELECT 'pending' FROM orders WHERE orders.id = order_id AND status = 'delivery_failed');

-- An order's timeline. status is the order's status after the event, and details is JSON that depends on kind.
CREATE TABLE order_events (
  id INTEGER PRIMARY KEY,
  order_id INTEGER NOT NULL REFERENCES orders,
  kind TEXT NOT NULL,
  status TEXT NOT NULL,
  reason_code TEXT,
  note TEXT,
  details TEXT NOT NULL DEFAULT '{}',
  created_at TEXT NOT NULL
) STRICT;
INSERT INTO order_events (id, order_id, kind, status, note, created_at)
SELECT id, order_id, 'status_changed', status, reason, created_at FROM order_status_changes;
DROP TABLE order_status_changes;
CREATE INDEX order_events_order_id_index ON order_events (order_id);

ALTER TABLE invoices ADD COLUMN discount_cents INTEGER NOT NULL DEFAULT 0;
ALTER TABLE invoices DROP CONSTRAINT invoices_total_cents_check;
ALTER TABLE invoices ADD CONSTRAINT invoices_total_cents_check
  CHECK (total_cents = subtotal_cents - discount_cents + delivery_cents);

-- id is the credit note's sequence: rows are never changed or deleted. lines has the form of invoices.lines.
CREATE TABLE credit_notes (
  id INTEGER PRIMARY KEY,
  order_id INTEGER NOT NULL REFERENCES orders,
  cause TEXT NOT NULL,
  issued_at TEXT NOT NULL,
  subtotal_cents INTEGER NOT NULL,
  discount_cents INTEGER NOT NULL,
  delivery_cents INTEGER NOT NULL,
  total_cents INTEGER NOT NULL CONSTRAINT credit_notes_total_cents_check CHECK (
    total_cents >= 0 AND total_cents = subtotal_cents - discount_cents + delivery_cents
  ),
  lines TEXT NOT NULL CONSTRAINT credit_notes_lines_check CHECK (json_valid(lines))
) STRICT;
CREATE INDEX credit_notes_order_id_index ON credit_notes (order_id);

-- A variant's stock equals the sum of its quantity_change values.
CREATE TABLE new_stock_movements (
  id INTEGER PRIMARY KEY,
  variant_id INTEGER NOT NULL REFERENCES variants,
  quantity_change INTEGER NOT NULL CONSTRAINT stock_movements_quantity_change_check CHECK (quantity_change <> 0),
  reason TEXT NOT NULL CONSTRAINT stock_movements_reason_check CHECK (
    reason IN ('import', 'operator', 'sale', 'cancellation', 'supplier_unavailable', 'restock')
  ),
  order_id INTEGER REFERENCES orders,
  created_at TEXT NOT NULL
) STRICT;
INSERT INTO new_stock_movements SELECT * FROM stock_movements;
DROP TABLE stock_movements;
ALTER TABLE new_stock_movements RENAME TO stock_movements;

-- A private note about one order or one shopper.
CREATE TABLE operator_notes (
  id INTEGER PRIMARY KEY AUTOINCREMENT,
  order_id INTEGER REFERENCES orders,
  shopper_id INTEGER REFERENCES users ON DELETE CASCADE,
  author_id INTEGER REFERENCES users ON DELETE SET NULL,
  created_at TEXT NOT NULL,
  text TEXT NOT NULL,
  CONSTRAINT operator_notes_subject_check CHECK ((order_id IS NULL) <> (shopper_id IS NULL))
) STRICT;
CREATE INDEX operator_notes_order_id_index ON operator_notes (order_id);
CREATE INDEX operator_notes_shopper_id_index ON operator_notes (shopper_id);
CREATE INDEX operator_notes_author_id_index ON operator_notes (author_id);

-- phone_hash is an HMAC of the phone. No row references a user, so a block outlives the account.
CREATE TABLE phone_blocks (phone_hash TEXT PRIMARY KEY) STRICT, WITHOUT ROWID;

-- NULL stands for the setting of the same name.
ALTER TABLE users ADD COLUMN max_open_order_value_cents INTEGER;

ALTER TABLE settings ADD COLUMN max_open_order_value_cents INTEGER NOT NULL DEFAULT 150000;
ALTER TABLE settings ADD COLUMN max_unverified_order_value_cents INTEGER NOT NULL DEFAULT 20000;
ALTER TABLE settings ADD COLUMN max_unverified_order_count INTEGER NOT NULL DEFAULT 30;
ALTER TABLE settings ADD COLUMN unverified_order_expiry_days INTEGER NOT NULL DEFAULT 7;
