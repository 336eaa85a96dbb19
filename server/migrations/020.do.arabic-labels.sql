-- A short generated description of a product that has no Arabic title. An order line keeps the one that was shown.
ALTER TABLE products ADD COLUMN label_ar TEXT;
ALTER TABLE order_lines ADD COLUMN label_ar TEXT;

INSERT INTO jobs (type, payload, run_at)
SELECT DISTINCT 'republish_store_products', json_object('storeId', CAST(store_id AS TEXT), 'afterId', '0'),
  '1970-01-01T00:00:00.000Z'
FROM products WHERE title_ar = '';
