-- A review that an operator removed, or that its author deleted while it was reported. The next one waits for an operator.
CREATE TABLE review_removals (
  author_id INTEGER NOT NULL REFERENCES users ON DELETE CASCADE,
  product_id INTEGER NOT NULL REFERENCES products,
  PRIMARY KEY (author_id, product_id)
) STRICT, WITHOUT ROWID;
