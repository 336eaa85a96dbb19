-- Among the due jobs of one type, the lowest priority value runs first.
ALTER TABLE jobs ADD COLUMN priority INTEGER NOT NULL DEFAULT 1 CONSTRAINT jobs_priority_check CHECK (priority IN (0, 1));

UPDATE jobs SET priority = 0
WHERE type = 'download_product_image'
  AND CAST(payload ->> 'imageId' AS INTEGER) IN (SELECT id FROM product_images WHERE position = 0);

DROP INDEX jobs_type_run_at_index;
CREATE INDEX jobs_type_priority_run_at_index ON jobs (type, priority, run_at);

-- The server queues image indexing and scores popularity itself.
DROP TRIGGER product_images_insert_indexing_trigger;
DROP TRIGGER product_images_update_indexing_trigger;
DROP TRIGGER product_views_popularity_trigger;
DROP TRIGGER wishlist_items_popularity_trigger;
DROP TRIGGER order_lines_popularity_trigger;
