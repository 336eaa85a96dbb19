ALTER TABLE audit_entries ADD COLUMN subject TEXT NOT NULL DEFAULT '';
ALTER TABLE audit_entries ADD COLUMN changes TEXT NOT NULL DEFAULT '[]'
  CONSTRAINT audit_entries_changes_check CHECK (json_valid(changes));

-- CAST reads the leading digits of the rest of the path.
UPDATE audit_entries SET subject = 'W-' || (10000 + CAST(substr(path, length('/operator/orders/') + 1) AS INTEGER))
WHERE path GLOB '/operator/orders/[1-9]*';
UPDATE audit_entries SET subject = 'Post ' || CAST(substr(path, length('/operator/posts/') + 1) AS INTEGER)
WHERE path GLOB '/operator/posts/[1-9]*';

-- create-operator restores an account that remove-operator demoted, and never promotes any other shopper.
ALTER TABLE users ADD COLUMN was_operator INTEGER NOT NULL DEFAULT 0
  CONSTRAINT users_was_operator_check CHECK (was_operator IN (0, 1));
UPDATE users SET was_operator = 1 WHERE role = 'shopper' AND id IN (SELECT operator_id FROM audit_entries);
