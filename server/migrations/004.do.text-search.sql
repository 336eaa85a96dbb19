-- One row per listed product; rowid is the product's id. The columns hold the words that splitWords
-- returns, separated by spaces. The table stores the index, not the text.
CREATE VIRTUAL TABLE product_search USING fts5(
  title_en, title_ar, details, description,
  content = '', contentless_delete = 1, tokenize = "ascii tokenchars './'"
);
CREATE VIRTUAL TABLE product_search_words USING fts5vocab(product_search, col);
CREATE VIRTUAL TABLE product_search_occurrences USING fts5vocab(product_search, instance);

-- Each change to a product gives its row a higher revision, so a reader can find what changed since
-- the last revision that it saw. head_position is the index of the English title's head noun.
CREATE TABLE product_search_documents (
  revision INTEGER PRIMARY KEY AUTOINCREMENT,
  product_id INTEGER NOT NULL UNIQUE REFERENCES products,
  title_en_word_count INTEGER NOT NULL,
  title_ar_word_count INTEGER NOT NULL,
  head_position INTEGER NOT NULL
) STRICT;
