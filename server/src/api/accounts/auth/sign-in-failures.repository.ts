import type { Database } from '#database/database.js';

export function insertSignInFailure(database: Database, emailHash: string, createdAt: string): void {
  database.insertRow(
    'INSERT INTO sign_in_failures (email_hash, created_at) VALUES (@emailHash, @createdAt)',
    {
      emailHash,
      createdAt,
    },
  );
}

export function countSignInFailures(database: Database, emailHash: string, since: string): number {
  return database.countRows(
    'SELECT count(*) AS rowCount FROM sign_in_failures WHERE email_hash = @emailHash AND created_at > @since',
    { emailHash, since },
  );
}

export function deleteEmailSignInFailures(database: Database, emailHash: string): void {
  database.runStatement('DELETE FROM sign_in_failures WHERE email_hash = @emailHash', { emailHash });
}

export function deleteSignInFailuresBefore(database: Database, cutoff: string): void {
  database.runStatement('DELETE FROM sign_in_failures WHERE created_at <= @cutoff', { cutoff });
}
