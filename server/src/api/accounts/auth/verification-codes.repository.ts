import type { TimeWindow } from '#clock.js';
import type { Database } from '#database/database.js';

export type CodeChannel = 'sms' | 'email';

export interface VerificationCodeRow {
  id: number;
  codeHash: string | null;
  addressHash: string;
  attemptCount: number;
  foreignAttemptCount: number;
  createdAt: string;
}

const WINDOW_CONDITION = 'created_at > @since AND created_at <= @until';

export function insertVerificationCode(
  database: Database,
  code: {
    channel: CodeChannel;
    recipientHash: string;
    addressHash: string;
    codeHash: string;
    createdAt: string;
  },
): string {
  return database.insertRow(
    `INSERT INTO verification_codes (channel, recipient_hash, address_hash, code_hash, created_at)
     VALUES (@channel, @recipientHash, @addressHash, @codeHash, @createdAt)`,
    code,
  );
}

/** Newest first. */
export function listRecipientCodes(
  database: Database,
  recipientHash: string,
  window: TimeWindow,
): VerificationCodeRow[] {
  return database.listRows<VerificationCodeRow>(
    `SELECT id, code_hash AS codeHash, address_hash AS addressHash, attempt_count AS attemptCount,
       foreign_attempt_count AS foreignAttemptCount, created_at AS createdAt
     FROM verification_codes WHERE recipient_hash = @recipientHash AND ${WINDOW_CONDITION} ORDER BY id DESC`,
    { recipientHash, ...window },
  );
}

export function countSmsCodes(database: Database, window: TimeWindow): number {
  return database.countRows(
    `SELECT count(*) AS rowCount FROM verification_codes WHERE ${WINDOW_CONDITION} AND channel = 'sms'`,
    window,
  );
}

export function countUnusedCodes(database: Database, addressHash: string, window: TimeWindow): number {
  return database.countRows(
    `SELECT count(*) AS rowCount FROM verification_codes
     WHERE address_hash = @addressHash AND code_hash IS NOT NULL AND ${WINDOW_CONDITION}`,
    { addressHash, ...window },
  );
}

export function incrementCodeAttemptCount(database: Database, id: number, addressHash: string): void {
  database.runStatement(
    `UPDATE verification_codes SET attempt_count = attempt_count + (address_hash = @addressHash),
       foreign_attempt_count = foreign_attempt_count + (address_hash <> @addressHash)
     WHERE id = @id`,
    { id, addressHash },
  );
}

/** Returns false if the code was already used. */
export function markCodeUsed(database: Database, id: number): boolean {
  return (
    database.runStatement(
      'UPDATE verification_codes SET code_hash = NULL WHERE id = @id AND code_hash IS NOT NULL',
      { id },
    ) === 1
  );
}

export function deleteVerificationCode(database: Database, id: string): void {
  database.runStatement('DELETE FROM verification_codes WHERE id = @id', { id });
}

export function deleteVerificationCodesOutside(database: Database, window: TimeWindow): void {
  database.runStatement(`DELETE FROM verification_codes WHERE NOT (${WINDOW_CONDITION})`, window);
}
