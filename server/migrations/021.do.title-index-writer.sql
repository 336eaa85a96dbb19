-- The product writer updates product_titles, once per transaction instead of once per statement.
DROP TRIGGER product_titles_insert;
DROP TRIGGER product_titles_update;
