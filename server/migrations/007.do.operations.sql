-- An import that the console uploaded. changes is the forecast while previewed, then the running total.
CREATE TABLE catalog_imports (
  id INTEGER PRIMARY KEY AUTOINCREMENT,
  status TEXT NOT NULL CHECK (status IN ('previewed', 'running', 'completed', 'failed')),
  file_name TEXT NOT NULL,
  staging_key TEXT NOT NULL,
  processed_count INTEGER NOT NULL DEFAULT 0,
  total_count INTEGER NOT NULL,
  created_at TEXT NOT NULL,
  options TEXT NOT NULL CHECK (json_valid(options)),
  changes TEXT NOT NULL CHECK (json_valid(changes)),
  report TEXT NOT NULL CHECK (json_valid(report))
) STRICT;

CREATE INDEX orders_status_index ON orders (status);
CREATE INDEX orders_governorate_index ON orders (governorate);
CREATE INDEX orders_status_governorate_index ON orders (status, governorate);
CREATE INDEX orders_phone_index ON orders (phone);
-- Covers the dashboard's daily totals.
CREATE INDEX orders_created_at_index ON orders (created_at, status, total_cents);

-- Operators also list the products that are not for sale, which the shoppers' indexes leave out.
CREATE INDEX products_all_store_id_index ON products (store_id);
CREATE INDEX products_all_category_id_index ON products (category_id);
CREATE INDEX products_all_root_category_id_index ON products (root_category_id);
CREATE INDEX products_inactive_index ON products (is_listed) WHERE is_listed = 0;
CREATE INDEX products_missing_image_index ON products (is_listed) WHERE image_url IS NULL;
CREATE INDEX products_missing_translation_index ON products (is_listed)
  WHERE title_en = '' OR title_ar = '' OR (description_en = '') <> (description_ar = '');
CREATE INDEX product_images_failed_product_id_index ON product_images (product_id)
  WHERE download_error IS NOT NULL;
CREATE INDEX variants_sku_index ON variants (sku COLLATE NOCASE);

CREATE VIRTUAL TABLE product_titles USING fts5 (
  title_en, title_ar, content = 'products', content_rowid = 'id', columnsize = 0
);
INSERT INTO product_titles (product_titles) VALUES ('rebuild');

CREATE TRIGGER product_titles_insert AFTER INSERT ON products BEGIN
  INSERT INTO product_titles (rowid, title_en, title_ar) VALUES (new.id, new.title_en, new.title_ar);
END;

CREATE TRIGGER product_titles_update AFTER UPDATE OF title_en, title_ar ON products
WHEN old.title_en <> new.title_en OR old.title_ar <> new.title_ar BEGIN
  INSERT INTO product_titles (product_titles, rowid, title_en, title_ar)
    VALUES ('delete', old.id, old.title_en, old.title_ar);
  INSERT INTO product_titles (rowid, title_en, title_ar) VALUES (new.id, new.title_en, new.title_ar);
END;
