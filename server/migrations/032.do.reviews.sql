CREATE TABLE reviews (
  id INTEGER PRIMARY KEY AUTOINCREMENT,
  product_id INTEGER NOT NULL REFERENCES products,
  author_id INTEGER NOT NULL REFERENCES users ON DELETE CASCADE,
  rating INTEGER NOT NULL CONSTRAINT reviews_rating_check CHECK (rating BETWEEN 1 AND 5),
  -- Empty if the author gave none.
  fit TEXT NOT NULL CONSTRAINT reviews_fit_check CHECK (fit IN ('', 'runs_small', 'true_to_size', 'runs_large')),
  hidden INTEGER NOT NULL DEFAULT 0 CONSTRAINT reviews_hidden_check CHECK (hidden IN (0, 1)),
  is_author_active INTEGER NOT NULL DEFAULT 1,
  is_counted INTEGER AS (is_author_active AND NOT hidden),
  created_at TEXT NOT NULL,
  text TEXT NOT NULL,
  UNIQUE (author_id, product_id)
) STRICT;
CREATE INDEX reviews_product_id_index ON reviews (product_id);

CREATE TABLE review_photos (
  review_id INTEGER NOT NULL REFERENCES reviews ON DELETE CASCADE,
  position INTEGER NOT NULL,
  url TEXT NOT NULL REFERENCES media,
  PRIMARY KEY (review_id, position)
) STRICT, WITHOUT ROWID;
CREATE INDEX review_photos_url_index ON review_photos (url);

ALTER TABLE moderation_cases DROP CONSTRAINT kind_check;
ALTER TABLE moderation_cases ADD CONSTRAINT kind_check CHECK (kind IN ('post', 'comment', 'review', 'profile', 'answer'));

-- The counted reviews of each product, by rating and fit. The triggers below keep it, and the product's columns, current.
CREATE TABLE review_counts (
  product_id INTEGER NOT NULL REFERENCES products,
  rating INTEGER NOT NULL,
  fit TEXT NOT NULL,
  review_count INTEGER NOT NULL DEFAULT 0,
  PRIMARY KEY (product_id, rating, fit)
) STRICT, WITHOUT ROWID;

-- rating_rank is the average in tenths, times 1,000,000, plus the number of reviews: it orders by the one, then the other.
ALTER TABLE products ADD COLUMN rating_rank INTEGER NOT NULL DEFAULT 0;
CREATE INDEX products_rating_rank_index
  ON products (rating_rank, id, price_cents, store_id, category_id, root_category_id, facets) WHERE is_listed = 1;

CREATE TRIGGER users_review_visibility_trigger AFTER UPDATE OF suspended_at, deletion_requested_at ON users BEGIN
  UPDATE reviews SET is_author_active = new.suspended_at IS NULL AND new.deletion_requested_at IS NULL
  WHERE author_id = new.id;
END;

CREATE TRIGGER reviews_insert_trigger AFTER INSERT ON reviews BEGIN
  INSERT INTO review_counts VALUES (new.product_id, new.rating, new.fit, 0) ON CONFLICT DO NOTHING;
  UPDATE review_counts SET review_count = review_count + new.is_counted
  WHERE (product_id, rating, fit) = (new.product_id, new.rating, new.fit);
END;

CREATE TRIGGER reviews_update_trigger AFTER UPDATE ON reviews BEGIN
  UPDATE review_counts SET review_count = review_count - old.is_counted
  WHERE (product_id, rating, fit) = (old.product_id, old.rating, old.fit);
  INSERT INTO review_counts VALUES (new.product_id, new.rating, new.fit, 0) ON CONFLICT DO NOTHING;
  UPDATE review_counts SET review_count = review_count + new.is_counted
  WHERE (product_id, rating, fit) = (new.product_id, new.rating, new.fit);
END;

CREATE TRIGGER reviews_delete_trigger AFTER DELETE ON reviews BEGIN
  UPDATE review_counts SET review_count = review_count - old.is_counted
  WHERE (product_id, rating, fit) = (old.product_id, old.rating, old.fit);
  DELETE FROM moderation_cases WHERE content_id = old.id AND kind = 'review';
END;

-- A new revision makes text search read the product again.
CREATE TRIGGER review_counts_update_trigger AFTER UPDATE ON review_counts BEGIN
  UPDATE products SET rating_rank = (
    SELECT coalesce(CAST(round(10.0 * sum(rating * review_count) / sum(review_count)) AS INTEGER), 0) * 1000000
      + sum(review_count)
    FROM review_counts WHERE product_id = new.product_id
  ) WHERE id = new.product_id;
  UPDATE product_search_documents SET revision = (SELECT max(revision) + 1 FROM product_search_documents)
  WHERE product_id = new.product_id;
END;
