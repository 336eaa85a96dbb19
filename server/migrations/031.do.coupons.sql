CREATE TABLE coupons (
  id INTEGER PRIMARY KEY,
  code TEXT NOT NULL UNIQUE,
  kind TEXT NOT NULL CONSTRAINT coupons_kind_check CHECK (kind IN ('percent', 'amount', 'free_delivery')),
  -- Hundredths of a percent or of a dollar. NULL for free delivery.
  value_hundredths INTEGER,
  min_subtotal_cents INTEGER,
  store_id INTEGER REFERENCES stores,
  max_use_count INTEGER,
  use_count INTEGER NOT NULL DEFAULT 0,
  starts_at TEXT NOT NULL,
  ends_at TEXT,
  active INTEGER NOT NULL DEFAULT 1 CONSTRAINT coupons_active_check CHECK (active IN (0, 1))
) STRICT;

-- One checkout's use. phone_hash is keyed, and outlives an erased account so that erasure gives no second use.
CREATE TABLE coupon_uses (
  id INTEGER PRIMARY KEY,
  coupon_id INTEGER NOT NULL REFERENCES coupons,
  user_id INTEGER REFERENCES users ON DELETE SET NULL,
  phone_hash TEXT NOT NULL UNIQUE,
  UNIQUE (user_id, coupon_id)
) STRICT;
CREATE TRIGGER coupon_uses_insert_trigger AFTER INSERT ON coupon_uses BEGIN
  UPDATE coupons SET use_count = use_count + 1 WHERE id = new.coupon_id;
END;
CREATE TRIGGER coupon_uses_delete_trigger AFTER DELETE ON coupon_uses BEGIN
  UPDATE coupons SET use_count = use_count - 1 WHERE id = old.coupon_id;
END;

ALTER TABLE orders ADD COLUMN coupon_code TEXT;
ALTER TABLE orders ADD COLUMN coupon_use_id INTEGER REFERENCES coupon_uses ON DELETE SET NULL;
CREATE INDEX orders_coupon_use_id_index ON orders (coupon_use_id) WHERE coupon_use_id IS NOT NULL;
