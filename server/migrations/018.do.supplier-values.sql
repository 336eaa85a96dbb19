-- A supplier's price is multiplied by price_multiplier for the shop's price, and by cost_multiplier for its cost.
-- column_mapping is JSON: the header that an operator chose for each field of a plain sheet.
ALTER TABLE stores ADD COLUMN price_multiplier REAL CONSTRAINT stores_price_multiplier_check CHECK (price_multiplier > 0);
ALTER TABLE stores ADD COLUMN cost_multiplier REAL CONSTRAINT stores_cost_multiplier_check CHECK (cost_multiplier > 0);
ALTER TABLE stores ADD COLUMN price_rounding TEXT NOT NULL DEFAULT 'none'
  CONSTRAINT stores_price_rounding_check CHECK (price_rounding IN ('none', 'ninety_nine', 'whole_dollar'));
ALTER TABLE stores ADD COLUMN is_paused INTEGER NOT NULL DEFAULT 0
  CONSTRAINT stores_is_paused_check CHECK (is_paused IN (0, 1));
ALTER TABLE stores ADD COLUMN column_mapping TEXT;
UPDATE stores SET price_multiplier = (
  SELECT options ->> 'priceMultiplier' FROM catalog_imports
  WHERE status = 'completed' AND stores.name = options ->> 'storeName' ORDER BY id DESC LIMIT 1
);

-- The supplier's own words for the kind of product: its type and category paths, and its tags.
ALTER TABLE products ADD COLUMN product_type TEXT NOT NULL DEFAULT '';
ALTER TABLE products ADD COLUMN tags TEXT NOT NULL DEFAULT '';

-- price_cents and compare_at_price_cents are what a shopper sees now. While a dated sale has not ended,
-- price_schedule holds the regular prices and the sale as JSON, and price_changes_at its next start or end.
ALTER TABLE variants ADD COLUMN price_schedule TEXT;
ALTER TABLE variants ADD COLUMN price_changes_at TEXT;
CREATE INDEX variants_price_changes_at_index ON variants (price_changes_at) WHERE price_changes_at IS NOT NULL;

-- The stock that the supplier last reported. NULL if it is untracked, or an operator has set the stock since.
ALTER TABLE variants ADD COLUMN supplier_stock INTEGER;
CREATE INDEX order_lines_variant_id_index ON order_lines (variant_id);

-- content is JSON: the record as it would be if no operator had edited it.
CREATE TABLE supplier_products (
  product_id INTEGER PRIMARY KEY REFERENCES products,
  content TEXT NOT NULL
) STRICT;

CREATE TABLE supplier_variants (
  variant_id INTEGER PRIMARY KEY REFERENCES variants,
  content TEXT NOT NULL
) STRICT;

-- A product's price becomes that of its cheapest variant in stock.
INSERT INTO jobs (type, payload, run_at)
SELECT DISTINCT 'republish_store_products', json_object('storeId', CAST(store_id AS TEXT), 'afterId', '0'),
  '1970-01-01T00:00:00.000Z'
FROM products
WHERE is_listed = 1
  AND price_cents < (SELECT min(price_cents) FROM variants WHERE product_id = products.id AND active = 1 AND stock > 0);
