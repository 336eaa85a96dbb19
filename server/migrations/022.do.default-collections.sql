-- Every user has a default collection from the start, so that reading a wishlist never needs the write lock.
INSERT INTO wishlist_collections (user_id, name, is_default)
SELECT id, 'Saved', 1 FROM users
WHERE id NOT IN (SELECT user_id FROM wishlist_collections WHERE is_default = 1);

CREATE TRIGGER users_default_collection_trigger AFTER INSERT ON users BEGIN
  INSERT INTO wishlist_collections (user_id, name, is_default) VALUES (new.id, 'Saved', 1);
END;
