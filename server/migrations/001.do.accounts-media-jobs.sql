-- In every table, a timestamp is ISO 8601 text in UTC and an amount is in integer cents.

CREATE TABLE users (
  id INTEGER PRIMARY KEY AUTOINCREMENT,
  auth_id TEXT NOT NULL,
  role TEXT NOT NULL CHECK (role IN ('shopper', 'operator')),
  display_name TEXT NOT NULL,
  locale TEXT NOT NULL CHECK (locale IN ('ar', 'en')),
  email TEXT UNIQUE,
  phone TEXT UNIQUE,
  password_hash TEXT,
  notify_orders INTEGER NOT NULL DEFAULT 1 CHECK (notify_orders IN (0, 1)),
  notify_offers INTEGER NOT NULL DEFAULT 1 CHECK (notify_offers IN (0, 1)),
  notify_social INTEGER NOT NULL DEFAULT 1 CHECK (notify_social IN (0, 1)),
  suspended_at TEXT,
  deletion_requested_at TEXT,
  created_at TEXT NOT NULL
) STRICT;
CREATE INDEX users_deletion_requested_at_index ON users (deletion_requested_at)
  WHERE deletion_requested_at IS NOT NULL;
CREATE INDEX users_suspended_index ON users (id) WHERE suspended_at IS NOT NULL;

-- A session is one sign-in; each refresh adds a token pair to it.
CREATE TABLE token_pairs (
  id INTEGER PRIMARY KEY,
  user_id INTEGER NOT NULL REFERENCES users ON DELETE CASCADE,
  session_id TEXT NOT NULL,
  access_token_hash TEXT NOT NULL UNIQUE,
  refresh_token_hash TEXT NOT NULL UNIQUE,
  access_expires_at TEXT NOT NULL,
  refresh_expires_at TEXT NOT NULL,
  is_rotation_pending INTEGER NOT NULL CHECK (is_rotation_pending IN (0, 1))
) STRICT;
CREATE INDEX token_pairs_user_id_index ON token_pairs (user_id);
CREATE INDEX token_pairs_session_id_index ON token_pairs (session_id);
CREATE INDEX token_pairs_refresh_expires_at_index ON token_pairs (refresh_expires_at);

-- recipient_hash is an HMAC of the phone or email. code_hash is NULL once the code is used.
CREATE TABLE verification_codes (
  id INTEGER PRIMARY KEY,
  channel TEXT NOT NULL CHECK (channel IN ('sms', 'email')),
  recipient_hash TEXT NOT NULL,
  code_hash TEXT,
  attempt_count INTEGER NOT NULL DEFAULT 0,
  created_at TEXT NOT NULL
) STRICT;
CREATE INDEX verification_codes_recipient_hash_index ON verification_codes (recipient_hash);
CREATE INDEX verification_codes_created_at_channel_index ON verification_codes (created_at, channel);

CREATE TABLE sign_in_failures (
  email_hash TEXT NOT NULL,
  created_at TEXT NOT NULL
) STRICT;
CREATE INDEX sign_in_failures_email_hash_created_at_index ON sign_in_failures (email_hash, created_at);

-- is_attached is 0 while no record uses the image.
CREATE TABLE media (
  url TEXT PRIMARY KEY,
  owner_id INTEGER REFERENCES users ON DELETE SET NULL,
  purpose TEXT NOT NULL CHECK (purpose IN ('post', 'support', 'logo', 'product')),
  is_attached INTEGER NOT NULL DEFAULT 0 CHECK (is_attached IN (0, 1)),
  created_at TEXT NOT NULL
) STRICT;
CREATE INDEX media_owner_id_index ON media (owner_id) WHERE owner_id IS NOT NULL;
CREATE INDEX media_unattached_created_at_index ON media (created_at) WHERE is_attached = 0;

CREATE TABLE jobs (
  id INTEGER PRIMARY KEY AUTOINCREMENT,
  type TEXT NOT NULL,
  payload TEXT NOT NULL CHECK (json_valid(payload)),
  run_at TEXT NOT NULL,
  failure_count INTEGER NOT NULL DEFAULT 0
) STRICT;
CREATE INDEX jobs_type_run_at_index ON jobs (type, run_at);

CREATE TABLE audit_entries (
  id INTEGER PRIMARY KEY,
  operator_id INTEGER REFERENCES users ON DELETE SET NULL,
  operation_id TEXT NOT NULL,
  summary TEXT NOT NULL,
  path TEXT NOT NULL,
  details TEXT NOT NULL CHECK (json_valid(details)),
  created_at TEXT NOT NULL
) STRICT;
CREATE INDEX audit_entries_operator_id_index ON audit_entries (operator_id);

CREATE TABLE settings (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  lbp_per_usd INTEGER CHECK (lbp_per_usd > 0),
  max_placed_order_count INTEGER NOT NULL DEFAULT 5 CHECK (max_placed_order_count > 0),
  daily_sms_code_limit INTEGER NOT NULL DEFAULT 2000 CHECK (daily_sms_code_limit >= 0),
  business_name TEXT NOT NULL DEFAULT 'Wislet',
  business_address TEXT NOT NULL DEFAULT '',
  business_phone TEXT NOT NULL DEFAULT '',
  business_registration_number TEXT NOT NULL DEFAULT ''
) STRICT;
INSERT INTO settings (id) VALUES (1);
