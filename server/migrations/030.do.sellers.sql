ALTER TABLE settings ADD COLUMN commission_percent REAL NOT NULL DEFAULT 15;

ALTER TABLE stores ADD COLUMN description TEXT NOT NULL DEFAULT '';
-- NULL if the setting applies.
ALTER TABLE stores ADD COLUMN commission_percent REAL;
ALTER TABLE stores ADD COLUMN pickup_address TEXT NOT NULL DEFAULT '';
ALTER TABLE stores ADD COLUMN pickup_phone TEXT NOT NULL DEFAULT '';

CREATE TABLE store_members (
  user_id INTEGER PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  store_id INTEGER NOT NULL REFERENCES stores
) STRICT;
CREATE INDEX store_members_store_id_index ON store_members (store_id);

-- An applicant who was approved more than once joins the latest store.
INSERT INTO store_members
SELECT user_id, max(store_id) FROM seller_applications JOIN users ON users.id = user_id
WHERE status = 'approved' AND store_id IS NOT NULL AND deletion_requested_at IS NULL GROUP BY user_id;

UPDATE stores SET pickup_phone = phone
FROM seller_applications JOIN store_members USING (user_id, store_id) WHERE store_id = stores.id;

-- An operator or an import took the product off sale, so its seller needs approval to put it back.
ALTER TABLE products ADD COLUMN is_taken_down INTEGER NOT NULL DEFAULT 0;
UPDATE products SET is_taken_down = 1 WHERE is_listed = 0 AND active = 0;

-- A seller's edit replaces the row, so id identifies what an operator saw. Approval deletes the row.
CREATE TABLE product_submissions (
  id INTEGER PRIMARY KEY AUTOINCREMENT,
  product_id INTEGER NOT NULL UNIQUE REFERENCES products,
  is_new INTEGER NOT NULL CONSTRAINT product_submissions_is_new_check CHECK (is_new IN (0, 1)),
  submitted_at TEXT NOT NULL,
  -- NULL until it is rejected.
  rejection_note TEXT,
  -- That of a submission which this one replaced.
  earlier_rejection_note TEXT,
  changes TEXT NOT NULL CONSTRAINT product_submissions_changes_check CHECK (json_valid(changes))
) STRICT;
CREATE INDEX product_submissions_pending_index ON product_submissions (id) WHERE rejection_note IS NULL;

-- Keeps the images that changes names from being deleted as unused.
CREATE TABLE submission_images (
  submission_id INTEGER NOT NULL REFERENCES product_submissions ON DELETE CASCADE,
  media_url TEXT NOT NULL REFERENCES media,
  PRIMARY KEY (submission_id, media_url)
) STRICT, WITHOUT ROWID;
CREATE INDEX submission_images_media_url_index ON submission_images (media_url);

ALTER TABLE stock_movements DROP CONSTRAINT stock_movements_reason_check;
ALTER TABLE stock_movements ADD CONSTRAINT stock_movements_reason_check CHECK (
  reason IN ('import', 'operator', 'seller', 'sale', 'cancellation', 'supplier_unavailable', 'restock')
);

-- NULL unless the store had a member at checkout.
ALTER TABLE order_lines ADD COLUMN commission_percent REAL;
ALTER TABLE order_lines ADD COLUMN is_ready INTEGER NOT NULL DEFAULT 0;
CREATE INDEX order_lines_seller_index ON order_lines (store_id) WHERE commission_percent IS NOT NULL;
-- purchased_at makes the query planner prefer this index to the one above.
CREATE INDEX order_lines_uncollected_seller_index ON order_lines (store_id, purchased_at)
  WHERE commission_percent IS NOT NULL AND purchased_at IS NULL;

CREATE TABLE earning_entries (
  id INTEGER PRIMARY KEY,
  store_id INTEGER NOT NULL REFERENCES stores,
  line_id INTEGER NOT NULL REFERENCES order_lines,
  -- NULL for a sale. A return's quantity and amounts are negative.
  return_id INTEGER REFERENCES returns,
  quantity INTEGER NOT NULL,
  commission_cents INTEGER NOT NULL,
  earnings_cents INTEGER NOT NULL,
  payable_at TEXT NOT NULL,
  created_at TEXT NOT NULL
) STRICT;
CREATE UNIQUE INDEX earning_entries_line_id_index ON earning_entries (line_id, coalesce(return_id, 0));
CREATE INDEX earning_entries_store_id_index ON earning_entries (store_id);
CREATE INDEX earning_entries_payable_at_index ON earning_entries (store_id, payable_at, earnings_cents);

-- The sum of the store's earning entries.
ALTER TABLE stores ADD COLUMN earned_cents INTEGER NOT NULL DEFAULT 0;
CREATE TRIGGER earning_entries_insert_trigger AFTER INSERT ON earning_entries BEGIN
  UPDATE stores SET earned_cents = earned_cents + new.earnings_cents WHERE id = new.store_id;
END;
CREATE TRIGGER earning_entries_update_trigger AFTER UPDATE ON earning_entries BEGIN
  UPDATE stores SET earned_cents = earned_cents + new.earnings_cents - old.earnings_cents WHERE id = new.store_id;
END;
CREATE TRIGGER earning_entries_delete_trigger AFTER DELETE ON earning_entries BEGIN
  UPDATE stores SET earned_cents = earned_cents - old.earnings_cents WHERE id = old.store_id;
END;

ALTER TABLE payments ADD COLUMN store_id INTEGER REFERENCES stores;
ALTER TABLE payments DROP CONSTRAINT payments_kind_check;
ALTER TABLE payments ADD CONSTRAINT payments_kind_check CHECK (
  kind IN ('collection', 'handover', 'courier_fee', 'refund', 'payout')
);
CREATE INDEX payments_store_id_index ON payments (store_id) WHERE store_id IS NOT NULL;
