import type { TimeWindow } from '#clock.js';
import type { Database } from '#database/database.js';

export interface SignInSource {
  emailHash: string;
  addressHash: string;
}

interface FailureCounts {
  emailCount: number;
  addressCount: number;
  /** For the email from the address. */
  pairCount: number;
}

export function insertSignInFailure(database: Database, source: SignInSource, createdAt: string): void {
  database.insertRow(
    'INSERT INTO sign_in_failures (email_hash, address_hash, created_at) VALUES (@emailHash, @addressHash, @createdAt)',
    { ...source, createdAt },
  );
}

export function countSignInFailures(
  database: Database,
  source: SignInSource,
  window: TimeWindow,
): FailureCounts {
  const countSql = 'SELECT count(*) FROM sign_in_failures WHERE created_at > @since AND created_at <= @until';
  return database.getRow<FailureCounts>(
    `SELECT (${countSql} AND email_hash = @emailHash) AS emailCount,
       (${countSql} AND address_hash = @addressHash) AS addressCount,
       (${countSql} AND email_hash = @emailHash AND address_hash = @addressHash) AS pairCount`,
    { ...source, ...window },
  );
}

export function deleteEmailSignInFailures(database: Database, emailHash: string): void {
  database.runStatement('DELETE FROM sign_in_failures WHERE email_hash = @emailHash', { emailHash });
}

export function deleteSignInFailuresOutside(database: Database, window: TimeWindow): void {
  database.runStatement(
    'DELETE FROM sign_in_failures WHERE created_at <= @since OR created_at > @until',
    window,
  );
}
