-- Finds a SKU that is typed without its hyphens or spaces.
CREATE INDEX variants_compact_sku_index ON variants (lower(replace(replace(sku, '-', ''), ' ', '')));

CREATE INDEX orders_recipient_name_index ON orders (recipient_name);

-- One row per product, listed or not; rowid is the product's id. It indexes what separateWords makes of both titles.
DROP TABLE product_titles;
CREATE VIRTUAL TABLE product_titles USING fts5 (words, content = '', contentless_delete = 1, tokenize = 'ascii');
INSERT INTO product_titles (rowid, words) SELECT id, separate_words(title_en || ' ' || title_ar) FROM products;

-- splitWords folds these letters and reads a decimal comma, so the stores that have them are indexed again.
INSERT INTO jobs (type, payload, run_at)
SELECT DISTINCT 'republish_store_products', json_object('storeId', CAST(store_id AS TEXT), 'afterId', '0'),
  '1970-01-01T00:00:00.000Z'
FROM (
  SELECT store_id, concat_ws(' ', title_en, title_ar, description_en, description_ar, attributes,
    (SELECT group_concat(options) FROM variants WHERE product_id = products.id)) AS text
  FROM products WHERE is_listed = 1
)
WHERE text GLOB '*[ıßẞæÆøØłŁđĐ]*' OR text GLOB '*,[0-9٠-٩۰-۹]*' OR text GLOB '*،[0-9٠-٩۰-۹]*';
