-- key_hash is an HMAC of the user's id and the key, and request_hash one of the request, so a row holds no personal data.
CREATE TABLE idempotency_keys (
  key_hash TEXT PRIMARY KEY,
  request_hash TEXT NOT NULL,
  record_id TEXT NOT NULL,
  expires_at TEXT NOT NULL
) STRICT, WITHOUT ROWID;

CREATE INDEX idempotency_keys_expires_at_index ON idempotency_keys (expires_at);
