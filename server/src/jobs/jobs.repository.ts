import type { Database } from '#database/database.js';

export interface JobRow {
  id: number;
  payload: string;
  failureCount: number;
}

export type JobPriority = keyof typeof RANK_BY_PRIORITY;

const RANK_BY_PRIORITY = { high: 0, normal: 1 };

export function insertJob(
  database: Database,
  job: { type: string; payload: string; priority: JobPriority; runAt: string },
): void {
  database.insertRow(
    'INSERT INTO jobs (type, payload, priority, run_at) VALUES (@type, @payload, @priority, @runAt)',
    { ...job, priority: RANK_BY_PRIORITY[job.priority] },
  );
}

export function hasJob(database: Database, type: string): boolean {
  return database.findRow('SELECT 1 FROM jobs WHERE type = @type', { type }) !== undefined;
}

/** A job whose run_at is after latestRunAt counts as due. */
export function listDueJobs(
  database: Database,
  query: { type: string; now: string; latestRunAt: string; limit: number },
): JobRow[] {
  // Listing the priorities lets SQLite seek within each, instead of scanning the delayed jobs.
  const listJobs = (condition: string): JobRow[] =>
    database.listRows(
      `SELECT id, payload, failure_count AS failureCount FROM jobs
       WHERE type = @type AND priority IN (${Object.values(RANK_BY_PRIORITY).join()}) AND ${condition}
       ORDER BY priority, run_at, id LIMIT @limit`,
      query,
    );
  return [...listJobs('run_at <= @now'), ...listJobs('run_at > @latestRunAt')];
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

export function deleteJobsOfType(database: Database, type: string): void {
  database.runStatement('DELETE FROM jobs WHERE type = @type', { type });
}
