-- A job that used up its attempts, until an operator retries or dismisses it.
CREATE TABLE failed_jobs (
  id INTEGER PRIMARY KEY AUTOINCREMENT,
  type TEXT NOT NULL,
  payload TEXT NOT NULL,
  error TEXT NOT NULL,
  failed_at TEXT NOT NULL,
  UNIQUE (type, payload)
) STRICT;

-- With price_cents in each newest-first index, a price filter reads no row that it rejects.
DROP INDEX products_listed_index;
DROP INDEX products_store_id_index;
DROP INDEX products_category_id_index;
DROP INDEX products_root_category_id_index;
CREATE INDEX products_listed_index ON products (id, price_cents) WHERE is_listed = 1;
CREATE INDEX products_store_id_index ON products (store_id, id, price_cents, category_id, root_category_id)
  WHERE is_listed = 1;
CREATE INDEX products_category_id_index ON products (category_id, id, price_cents) WHERE is_listed = 1;
CREATE INDEX products_root_category_id_index ON products (root_category_id, id, price_cents) WHERE is_listed = 1;

DROP INDEX products_store_id_price_cents_index;
CREATE INDEX products_store_id_price_cents_index ON products (store_id, price_cents, id, category_id, root_category_id)
  WHERE is_listed = 1;
