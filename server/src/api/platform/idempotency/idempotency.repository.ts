import type { Database } from '#database/database.js';

export interface StoredKey {
  keyHash: string;
  requestHash: string;
  recordId: string;
  expiresAt: string;
}

export function findStoredKey(database: Database, keyHash: string, now: string): StoredKey | undefined {
  return database.findRow(
    `SELECT key_hash AS keyHash, request_hash AS requestHash, record_id AS recordId, expires_at AS expiresAt
     FROM idempotency_keys WHERE key_hash = @keyHash AND expires_at > @now`,
    { keyHash, now },
  );
}

/** Replaces an expired row with the same keyHash. */
export function upsertStoredKey(database: Database, key: StoredKey): void {
  database.runStatement(
    `INSERT OR REPLACE INTO idempotency_keys (key_hash, request_hash, record_id, expires_at)
     VALUES (@keyHash, @requestHash, @recordId, @expiresAt)`,
    key,
  );
}

export function deleteExpiredKeys(database: Database, now: string): void {
  database.runStatement('DELETE FROM idempotency_keys WHERE expires_at <= @now', { now });
}
