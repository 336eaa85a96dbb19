-- One row per listed product; rowid is the product's id. The columns hold terms that src/text has
-- already normalised and stemmed, separated by spaces. The table stores the index, not the text.
CREATE VIRTUAL TABLE product_search USING fts5(
  product_type, title, details, description,
  content = '', contentless_delete = 1, tokenize = 'ascii'
);
CREATE VIRTUAL TABLE product_search_terms USING fts5vocab(product_search, row);

-- One row per product that was ever published. Each publication gives the row a new, higher revision,
-- so a reader finds what changed since the last revision that it saw.
CREATE TABLE product_search_revisions (
  revision INTEGER PRIMARY KEY AUTOINCREMENT,
  product_id INTEGER NOT NULL UNIQUE REFERENCES products
) STRICT;
