import type { Database } from '#database/database.js';

export interface JobRow {
  id: number;
  payload: string;
  failureCount: number;
}

export function insertJob(database: Database, job: { type: string; payload: string; runAt: string }): void {
  database.insertRow('INSERT INTO jobs (type, payload, run_at) VALUES (@type, @payload, @runAt)', job);
}

export function hasJob(database: Database, type: string): boolean {
  return database.findRow('SELECT 1 FROM jobs WHERE type = @type', { type }) !== undefined;
}

export function listDueJobs(
  database: Database,
  query: { type: string; now: string; limit: number },
): JobRow[] {
  return database.listRows<JobRow>(
    `SELECT id, payload, failure_count AS failureCount FROM jobs
     WHERE type = @type AND run_at <= @now ORDER BY run_at, id LIMIT @limit`,
    query,
  );
}

export function countDueJobs(database: Database, types: string[], now: string): number {
  return database.countRows(
    `SELECT count(*) AS rowCount FROM jobs WHERE type IN (SELECT value FROM json_each(@types)) AND run_at <= @now`,
    { types: JSON.stringify(types), now },
  );
}

export function rescheduleJob(
  database: Database,
  job: { id: number; runAt: string; failureCount: number },
): void {
  database.runStatement('UPDATE jobs SET run_at = @runAt, failure_count = @failureCount WHERE id = @id', job);
}

export function deleteJob(database: Database, id: number): void {
  database.runStatement('DELETE FROM jobs WHERE id = @id', { id });
}
