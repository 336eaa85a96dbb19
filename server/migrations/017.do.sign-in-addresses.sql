-- address_hash is a keyed hash of the client's IP address. It is empty on a row from before this migration.
ALTER TABLE sign_in_failures ADD COLUMN address_hash TEXT NOT NULL DEFAULT '';
CREATE INDEX sign_in_failures_address_hash_created_at_index ON sign_in_failures (address_hash, created_at);

-- attempt_count counts the wrong codes from that address, and foreign_attempt_count those from any other.
ALTER TABLE verification_codes ADD COLUMN address_hash TEXT NOT NULL DEFAULT '';
ALTER TABLE verification_codes ADD COLUMN foreign_attempt_count INTEGER NOT NULL DEFAULT 0;
UPDATE verification_codes SET foreign_attempt_count = attempt_count;
CREATE INDEX verification_codes_address_hash_created_at_index ON verification_codes (address_hash, created_at)
  WHERE code_hash IS NOT NULL;
