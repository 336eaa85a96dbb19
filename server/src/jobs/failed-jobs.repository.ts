import type { Database } from '#database/database.js';
import { createPage, getPageBounds, type Page, type PageQuery } from '#database/pages.js';

export interface FailedJobRow {
  id: number;
  type: string;
  payload: string;
  error: string;
  failedAt: string;
}

/** A job that fails again, as a recurring one can, replaces its earlier row. */
export function upsertFailedJob(database: Database, job: Omit<FailedJobRow, 'id'>): string {
  return database.insertRow(
    'INSERT OR REPLACE INTO failed_jobs (type, payload, error, failed_at) VALUES (@type, @payload, @error, @failedAt)',
    job,
  );
}

export function listFailedJobs(database: Database, query: PageQuery): Page<FailedJobRow> {
  const rows = database.listRows<FailedJobRow>(
    `SELECT id, type, payload, error, failed_at AS failedAt FROM failed_jobs
     WHERE id < @beforeId ORDER BY id DESC LIMIT @limit + 1`,
    getPageBounds(query),
  );
  return createPage(rows, query.limit, (row) => row);
}

export function countFailedJobs(database: Database): number {
  return database.countRows('SELECT count(*) AS rowCount FROM failed_jobs');
}

/** Returns the deleted job, or undefined if there is none with that id. */
export function deleteFailedJob(
  database: Database,
  id: string,
): Pick<FailedJobRow, 'type' | 'payload'> | undefined {
  return database.findRow('DELETE FROM failed_jobs WHERE id = @id RETURNING type, payload', { id });
}
