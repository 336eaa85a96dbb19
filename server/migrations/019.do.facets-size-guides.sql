-- Both are derived. facets lists what a shopper can filter by, each between bars: |women|size M|sale|.
ALTER TABLE products ADD COLUMN audience TEXT
  CONSTRAINT products_audience_check CHECK (audience IN ('women', 'men', 'kids', 'unisex'));
ALTER TABLE products ADD COLUMN facets TEXT NOT NULL DEFAULT '|';

-- Each list index covers every filter, so a filter with few matches reads no row that it rejects.
DROP INDEX products_listed_index;
CREATE INDEX products_listed_index
  ON products (id, price_cents, store_id, facets) WHERE is_listed = 1;
DROP INDEX products_price_cents_index;
CREATE INDEX products_price_cents_index
  ON products (price_cents, id, store_id, facets) WHERE is_listed = 1;
DROP INDEX products_store_id_index;
CREATE INDEX products_store_id_index
  ON products (store_id, id, price_cents, category_id, root_category_id, facets) WHERE is_listed = 1;
DROP INDEX products_store_id_price_cents_index;
CREATE INDEX products_store_id_price_cents_index
  ON products (store_id, price_cents, id, category_id, root_category_id, facets) WHERE is_listed = 1;
DROP INDEX products_category_id_index;
CREATE INDEX products_category_id_index
  ON products (category_id, id, price_cents, store_id, facets) WHERE is_listed = 1;
DROP INDEX products_category_id_price_cents_index;
CREATE INDEX products_category_id_price_cents_index
  ON products (category_id, price_cents, id, store_id, facets) WHERE is_listed = 1;
DROP INDEX products_root_category_id_index;
CREATE INDEX products_root_category_id_index
  ON products (root_category_id, id, price_cents, store_id, facets) WHERE is_listed = 1;
DROP INDEX products_root_category_id_price_cents_index;
CREATE INDEX products_root_category_id_price_cents_index
  ON products (root_category_id, price_cents, id, store_id, facets) WHERE is_listed = 1;

INSERT INTO jobs (type, payload, run_at)
SELECT 'republish_store_products', json_object('storeId', CAST(id AS TEXT), 'afterId', '0'), '1970-01-01T00:00:00.000Z'
FROM stores;

-- size_rows is JSON: [{size, chestCm?, waistCm?, hipsCm?, footCm?}].
CREATE TABLE size_guides (
  id INTEGER PRIMARY KEY AUTOINCREMENT,
  store_id INTEGER NOT NULL REFERENCES stores,
  category_id TEXT NOT NULL REFERENCES categories,
  audience TEXT NOT NULL CONSTRAINT size_guides_audience_check CHECK (audience IN ('women', 'men', 'kids', 'all')),
  size_rows TEXT NOT NULL,
  UNIQUE (store_id, category_id, audience)
) STRICT;
