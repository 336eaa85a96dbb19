import type { Database } from '#database/database.js';

export type CodeChannel = 'sms' | 'email';

export interface VerificationCodeRow {
  id: number;
  codeHash: string | null;
  attemptCount: number;
  createdAt: string;
}

export function insertVerificationCode(
  database: Database,
  code: { channel: CodeChannel; recipientHash: string; codeHash: string; createdAt: string },
): string {
  return database.insertRow(
    `INSERT INTO verification_codes (channel, recipient_hash, code_hash, created_at)
     VALUES (@channel, @recipientHash, @codeHash, @createdAt)`,
    code,
  );
}

/** Newest first. */
export function listRecipientCodes(
  database: Database,
  recipientHash: string,
  since: string,
): VerificationCodeRow[] {
  return database.listRows<VerificationCodeRow>(
    `SELECT id, code_hash AS codeHash, attempt_count AS attemptCount, created_at AS createdAt
     FROM verification_codes WHERE recipient_hash = @recipientHash AND created_at > @since ORDER BY id DESC`,
    { recipientHash, since },
  );
}

export function countSmsCodes(database: Database, since: string): number {
  return database.countRows(
    `SELECT count(*) AS rowCount FROM verification_codes WHERE created_at > @since AND channel = 'sms'`,
    { since },
  );
}

export function incrementCodeAttemptCount(database: Database, id: number): void {
  database.runStatement('UPDATE verification_codes SET attempt_count = attempt_count + 1 WHERE id = @id', {
    id,
  });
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

export function deleteVerificationCodesBefore(database: Database, cutoff: string): void {
  database.runStatement('DELETE FROM verification_codes WHERE created_at <= @cutoff', { cutoff });
}
