-- patches comes last, so reading a descriptor stops before most of the row's overflow pages.
CREATE TABLE image_features (
  id INTEGER PRIMARY KEY AUTOINCREMENT,
  media_url TEXT NOT NULL UNIQUE REFERENCES media ON DELETE CASCADE,
  descriptor BLOB NOT NULL,
  patches BLOB NOT NULL
) STRICT;

-- HashIndex reads all the hashes, so they have a narrow table of their own. It relies on ids never being reused.
CREATE TABLE image_hashes (
  image_id INTEGER PRIMARY KEY REFERENCES image_features ON DELETE CASCADE,
  hash BLOB NOT NULL
) STRICT;

-- The first product to use an image queues its indexing, whatever wrote the row.
CREATE TRIGGER product_images_insert_indexing_trigger AFTER INSERT ON product_images
WHEN NOT EXISTS (SELECT 1 FROM product_images WHERE media_url = new.media_url AND id <> new.id) BEGIN
  INSERT INTO jobs (type, payload, run_at)
  SELECT 'index_product_image', json_object('url', url), created_at FROM media WHERE url = new.media_url;
END;

CREATE TRIGGER product_images_update_indexing_trigger AFTER UPDATE OF media_url ON product_images
WHEN new.media_url IS NOT old.media_url
  AND NOT EXISTS (SELECT 1 FROM product_images WHERE media_url = new.media_url AND id <> new.id) BEGIN
  INSERT INTO jobs (type, payload, run_at)
  SELECT 'index_product_image', json_object('url', url), created_at FROM media WHERE url = new.media_url;
END;

INSERT INTO jobs (type, payload, run_at)
SELECT 'index_product_image', json_object('url', url), created_at FROM media
WHERE url IN (SELECT media_url FROM product_images);
