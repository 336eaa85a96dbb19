CREATE TABLE delivery_rates (
  governorate TEXT PRIMARY KEY,
  base_cents INTEGER NOT NULL DEFAULT 0 CHECK (base_cents >= 0),
  per_kg_cents INTEGER NOT NULL DEFAULT 0 CHECK (per_kg_cents >= 0),
  available INTEGER NOT NULL DEFAULT 0 CHECK (available IN (0, 1))
) STRICT;
INSERT INTO delivery_rates (governorate) VALUES
  ('akkar'), ('baalbek_hermel'), ('beirut'), ('beqaa'), ('mount_lebanon'), ('nabatieh'), ('north'), ('south');

CREATE TABLE addresses (
  id INTEGER PRIMARY KEY AUTOINCREMENT,
  user_id INTEGER NOT NULL REFERENCES users ON DELETE CASCADE,
  recipient_name TEXT NOT NULL,
  governorate TEXT NOT NULL REFERENCES delivery_rates,
  city TEXT NOT NULL,
  street TEXT NOT NULL,
  building TEXT NOT NULL,
  floor TEXT NOT NULL,
  landmark TEXT NOT NULL,
  phone TEXT NOT NULL,
  is_default INTEGER NOT NULL DEFAULT 0 CHECK (is_default IN (0, 1))
) STRICT;
CREATE INDEX addresses_user_id_index ON addresses (user_id);
CREATE UNIQUE INDEX addresses_default_user_id_index ON addresses (user_id) WHERE is_default = 1;

CREATE TABLE cart_lines (
  id INTEGER PRIMARY KEY AUTOINCREMENT,
  user_id INTEGER NOT NULL REFERENCES users ON DELETE CASCADE,
  variant_id INTEGER NOT NULL REFERENCES variants,
  quantity INTEGER NOT NULL CHECK (quantity BETWEEN 1 AND 10),
  added_price_cents INTEGER NOT NULL,
  added_at TEXT NOT NULL,
  UNIQUE (user_id, variant_id)
) STRICT;

-- user_id is NULL once the order is anonymised.
CREATE TABLE orders (
  id INTEGER PRIMARY KEY,
  user_id INTEGER REFERENCES users,
  idempotency_key TEXT,
  request_fingerprint TEXT NOT NULL,
  status TEXT NOT NULL CHECK (status IN (
    'placed', 'confirmed', 'purchased_from_supplier', 'in_transit', 'arrived_lebanon', 'out_for_delivery',
    'delivered', 'cancelled', 'delivery_failed'
  )),
  subtotal_cents INTEGER NOT NULL CHECK (subtotal_cents > 0),
  delivery_cents INTEGER NOT NULL CHECK (delivery_cents >= 0),
  total_cents INTEGER NOT NULL CHECK (total_cents = subtotal_cents + delivery_cents),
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
  UNIQUE (user_id, idempotency_key)
) STRICT;
CREATE INDEX orders_user_id_index ON orders (user_id);
CREATE INDEX orders_placed_user_id_index ON orders (user_id, status) WHERE status = 'placed';

CREATE TABLE order_lines (
  order_id INTEGER NOT NULL REFERENCES orders,
  position INTEGER NOT NULL,
  variant_id INTEGER NOT NULL REFERENCES variants,
  product_id INTEGER NOT NULL REFERENCES products,
  store_id INTEGER NOT NULL REFERENCES stores,
  quantity INTEGER NOT NULL CHECK (quantity > 0),
  unit_price_cents INTEGER NOT NULL CHECK (unit_price_cents > 0),
  weight_grams INTEGER NOT NULL,
  store_name TEXT NOT NULL,
  title_en TEXT NOT NULL,
  title_ar TEXT NOT NULL,
  options TEXT NOT NULL CHECK (json_valid(options)),
  sku TEXT NOT NULL,
  image_url TEXT REFERENCES media,
  PRIMARY KEY (order_id, position)
) STRICT, WITHOUT ROWID;
CREATE INDEX order_lines_image_url_index ON order_lines (image_url) WHERE image_url IS NOT NULL;

-- An order reaches each status at most once.
CREATE TABLE order_status_changes (
  id INTEGER PRIMARY KEY,
  order_id INTEGER NOT NULL REFERENCES orders,
  status TEXT NOT NULL,
  reason TEXT,
  created_at TEXT NOT NULL,
  UNIQUE (order_id, status)
) STRICT;

-- id is the invoice's sequence: rows are inserted with their order and never deleted, so it has no gaps.
CREATE TABLE invoices (
  id INTEGER PRIMARY KEY,
  order_id INTEGER NOT NULL UNIQUE REFERENCES orders,
  issued_at TEXT NOT NULL
) STRICT;

-- A variant's stock equals the sum of its quantity_change values.
CREATE TABLE stock_movements (
  id INTEGER PRIMARY KEY,
  variant_id INTEGER NOT NULL REFERENCES variants,
  quantity_change INTEGER NOT NULL CHECK (quantity_change <> 0),
  reason TEXT NOT NULL CHECK (reason IN ('import', 'operator', 'sale', 'cancellation')),
  order_id INTEGER REFERENCES orders,
  created_at TEXT NOT NULL
) STRICT;

-- content is {title: {ar, en}, body: {ar, en}}. store_id limits the audience to that store's followers.
CREATE TABLE broadcasts (
  id INTEGER PRIMARY KEY,
  kind TEXT NOT NULL CHECK (kind IN ('offer', 'update')),
  store_id INTEGER REFERENCES stores,
  content TEXT NOT NULL CHECK (json_valid(content)),
  target TEXT NOT NULL,
  recipient_count INTEGER NOT NULL DEFAULT 0,
  last_recipient_id INTEGER NOT NULL DEFAULT 0,
  completed_at TEXT,
  created_at TEXT NOT NULL
) STRICT;

-- A notification has its own content, or its broadcast's. actor_id is the shopper that the content names.
CREATE TABLE notifications (
  id INTEGER PRIMARY KEY AUTOINCREMENT,
  user_id INTEGER NOT NULL REFERENCES users ON DELETE CASCADE,
  actor_id INTEGER REFERENCES users ON DELETE CASCADE,
  kind TEXT NOT NULL CHECK (kind IN ('order', 'offer', 'update', 'social')),
  target TEXT NOT NULL,
  is_silent INTEGER NOT NULL CHECK (is_silent IN (0, 1)),
  read_at TEXT,
  sent_at TEXT NOT NULL,
  broadcast_id INTEGER REFERENCES broadcasts,
  content TEXT,
  CHECK ((broadcast_id IS NULL) <> (content IS NULL))
) STRICT;
CREATE INDEX notifications_user_id_index ON notifications (user_id);
CREATE INDEX notifications_unread_user_id_index ON notifications (user_id) WHERE read_at IS NULL;
CREATE INDEX notifications_actor_id_index ON notifications (actor_id) WHERE actor_id IS NOT NULL;

CREATE TABLE device_tokens (
  token TEXT PRIMARY KEY,
  user_id INTEGER NOT NULL REFERENCES users ON DELETE CASCADE,
  platform TEXT NOT NULL CHECK (platform IN ('ios', 'android'))
) STRICT;
CREATE INDEX device_tokens_user_id_index ON device_tokens (user_id);
