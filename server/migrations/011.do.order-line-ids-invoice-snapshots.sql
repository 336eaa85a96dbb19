-- The governorate's rate at checkout. Both are NULL for an order placed before this migration.
ALTER TABLE orders ADD COLUMN delivery_base_cents INTEGER;
ALTER TABLE orders ADD COLUMN delivery_per_kg_cents INTEGER;

CREATE TABLE new_order_lines (
  id INTEGER PRIMARY KEY,
  order_id INTEGER NOT NULL REFERENCES orders,
  position INTEGER NOT NULL,
  variant_id INTEGER NOT NULL REFERENCES variants,
  product_id INTEGER NOT NULL REFERENCES products,
  store_id INTEGER NOT NULL REFERENCES stores,
  quantity INTEGER NOT NULL CONSTRAINT order_lines_quantity_check CHECK (quantity > 0),
  unit_price_cents INTEGER NOT NULL CONSTRAINT order_lines_unit_price_cents_check CHECK (unit_price_cents > 0),
  weight_grams INTEGER NOT NULL,
  store_name TEXT NOT NULL,
  title_en TEXT NOT NULL,
  title_ar TEXT NOT NULL,
  options TEXT NOT NULL CONSTRAINT order_lines_options_check CHECK (json_valid(options)),
  sku TEXT NOT NULL,
  image_url TEXT REFERENCES media,
  UNIQUE (order_id, position)
) STRICT;

INSERT INTO new_order_lines SELECT NULL, * FROM order_lines ORDER BY order_id, position;
DROP TABLE order_lines;
ALTER TABLE new_order_lines RENAME TO order_lines;
CREATE INDEX order_lines_image_url_index ON order_lines (image_url) WHERE image_url IS NOT NULL;

-- id is the invoice's sequence: rows are inserted with their order and never changed or deleted.
-- lines is a JSON array of {title: {ar, en}, storeName, options, sku, quantity, unitPriceCents}.
CREATE TABLE new_invoices (
  id INTEGER PRIMARY KEY,
  order_id INTEGER NOT NULL UNIQUE REFERENCES orders,
  issued_at TEXT NOT NULL,
  subtotal_cents INTEGER NOT NULL,
  delivery_cents INTEGER NOT NULL,
  total_cents INTEGER NOT NULL
    CONSTRAINT invoices_total_cents_check CHECK (total_cents = subtotal_cents + delivery_cents),
  lbp_per_usd INTEGER,
  business_name TEXT NOT NULL,
  business_address TEXT NOT NULL,
  business_phone TEXT NOT NULL,
  business_registration_number TEXT NOT NULL,
  lines TEXT NOT NULL CONSTRAINT invoices_lines_check CHECK (json_valid(lines))
) STRICT;

-- An existing invoice keeps the business details that it shows now; no earlier ones were stored.
INSERT INTO new_invoices
SELECT invoices.id, order_id, issued_at, subtotal_cents, delivery_cents, total_cents, orders.lbp_per_usd,
  business_name, business_address, business_phone, business_registration_number,
  (
    SELECT json_group_array(json_object(
      'title', json_object('ar', title_ar, 'en', title_en), 'storeName', store_name, 'options', json(options),
      'sku', sku, 'quantity', quantity, 'unitPriceCents', unit_price_cents
    ) ORDER BY position)
    FROM order_lines WHERE order_lines.order_id = orders.id
  )
FROM invoices JOIN orders ON orders.id = order_id CROSS JOIN settings;

DROP TABLE invoices;
ALTER TABLE new_invoices RENAME TO invoices;
