CREATE TABLE wishlist_collections (
  id INTEGER PRIMARY KEY AUTOINCREMENT,
  user_id INTEGER NOT NULL REFERENCES users ON DELETE CASCADE,
  name TEXT NOT NULL COLLATE NOCASE,
  is_default INTEGER NOT NULL CHECK (is_default IN (0, 1)),
  UNIQUE (user_id, name)
) STRICT;
CREATE UNIQUE INDEX wishlist_collections_default_user_id_index ON wishlist_collections (user_id)
  WHERE is_default = 1;

CREATE TABLE wishlist_items (
  id INTEGER PRIMARY KEY AUTOINCREMENT,
  user_id INTEGER NOT NULL REFERENCES users ON DELETE CASCADE,
  collection_id INTEGER NOT NULL REFERENCES wishlist_collections ON DELETE CASCADE,
  product_id INTEGER NOT NULL REFERENCES products,
  variant_id INTEGER REFERENCES variants,
  added_at TEXT NOT NULL,
  UNIQUE (user_id, product_id)
) STRICT;
CREATE INDEX wishlist_items_collection_id_index ON wishlist_items (collection_id);

CREATE TABLE store_follows (
  id INTEGER PRIMARY KEY,
  user_id INTEGER NOT NULL REFERENCES users ON DELETE CASCADE,
  store_id INTEGER NOT NULL REFERENCES stores,
  UNIQUE (store_id, user_id)
) STRICT;
CREATE INDEX store_follows_user_id_index ON store_follows (user_id);

-- Triggers maintain every counter, because they also run when erasing a user cascades.
CREATE TRIGGER store_follows_insert_trigger AFTER INSERT ON store_follows BEGIN
  UPDATE stores SET follower_count = follower_count + 1 WHERE id = new.store_id;
END;
CREATE TRIGGER store_follows_delete_trigger AFTER DELETE ON store_follows BEGIN
  UPDATE stores SET follower_count = follower_count - 1 WHERE id = old.store_id;
END;

CREATE TABLE product_views (
  user_id INTEGER NOT NULL REFERENCES users ON DELETE CASCADE,
  product_id INTEGER NOT NULL REFERENCES products,
  viewed_at TEXT NOT NULL,
  PRIMARY KEY (user_id, product_id)
) STRICT, WITHOUT ROWID;

-- score uses forward decay: an event's weight doubles every 30 days, so older scores are never rewritten.
-- A view weighs 1, a save 3 and an order line 5.
CREATE TABLE product_popularity (
  product_id INTEGER PRIMARY KEY REFERENCES products,
  score REAL NOT NULL
) STRICT;
CREATE INDEX product_popularity_score_index ON product_popularity (score);

CREATE TRIGGER product_views_popularity_trigger AFTER INSERT ON product_views BEGIN
  INSERT INTO product_popularity (product_id, score)
  VALUES (new.product_id, pow(2, (julianday(new.viewed_at) - julianday('2027-01-01')) / 30))
  ON CONFLICT DO UPDATE SET score = score + excluded.score;
END;
CREATE TRIGGER wishlist_items_popularity_trigger AFTER INSERT ON wishlist_items BEGIN
  INSERT INTO product_popularity (product_id, score)
  VALUES (new.product_id, 3 * pow(2, (julianday(new.added_at) - julianday('2027-01-01')) / 30))
  ON CONFLICT DO UPDATE SET score = score + excluded.score;
END;
CREATE TRIGGER order_lines_popularity_trigger AFTER INSERT ON order_lines BEGIN
  INSERT INTO product_popularity (product_id, score)
  SELECT new.product_id, 5 * pow(2, (julianday(created_at) - julianday('2027-01-01')) / 30)
  FROM orders WHERE id = new.order_id
  ON CONFLICT DO UPDATE SET score = score + excluded.score;
END;

-- The expression must equal SHUFFLE_KEY_SQL in feed.repository.ts.
CREATE INDEX products_shuffle_key_index ON products (id * 2654435761 % 4294967296) WHERE is_listed = 1;

CREATE TABLE body_profiles (
  user_id INTEGER PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  height_cm REAL NOT NULL,
  weight_kg REAL NOT NULL,
  chest_cm REAL,
  waist_cm REAL,
  hips_cm REAL,
  inseam_cm REAL,
  foot_cm REAL,
  unit_pref TEXT NOT NULL CHECK (unit_pref IN ('metric', 'imperial')),
  updated_at TEXT NOT NULL
) STRICT;
