-- What the shopper last knew of a saved product: when they saved it, or were alerted.
ALTER TABLE wishlist_items ADD COLUMN known_price_cents INTEGER NOT NULL DEFAULT 0;
ALTER TABLE wishlist_items ADD COLUMN was_sold_out INTEGER NOT NULL DEFAULT 0;
-- NULL unless an alert waits to be sent.
ALTER TABLE wishlist_items ADD COLUMN alert_due_at TEXT;
CREATE INDEX wishlist_items_product_id_index ON wishlist_items (product_id);
CREATE INDEX wishlist_items_alert_due_at_index ON wishlist_items (alert_due_at) WHERE alert_due_at IS NOT NULL;

UPDATE wishlist_items SET
  known_price_cents = coalesce(
    (SELECT price_cents FROM variants WHERE variants.id = variant_id),
    (SELECT price_cents FROM products WHERE products.id = product_id)),
  was_sold_out = NOT EXISTS (
    SELECT 1 FROM variants WHERE variants.product_id = wishlist_items.product_id
      AND variants.id = coalesce(variant_id, variants.id) AND active = 1 AND stock > 0);

ALTER TABLE users ADD COLUMN last_alert_at TEXT;

CREATE TABLE product_requests (
  id INTEGER PRIMARY KEY AUTOINCREMENT,
  user_id INTEGER NOT NULL REFERENCES users ON DELETE CASCADE,
  status TEXT NOT NULL CONSTRAINT product_requests_status_check CHECK (status IN ('open', 'answered', 'declined')),
  product_id INTEGER REFERENCES products,
  photo_url TEXT REFERENCES media,
  created_at TEXT NOT NULL,
  link TEXT,
  note TEXT NOT NULL,
  decline_reason TEXT
) STRICT;
CREATE INDEX product_requests_user_id_index ON product_requests (user_id);
CREATE INDEX product_requests_status_index ON product_requests (status);
CREATE INDEX product_requests_photo_url_index ON product_requests (photo_url) WHERE photo_url IS NOT NULL;
