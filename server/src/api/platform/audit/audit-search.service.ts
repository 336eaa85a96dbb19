import type { Page } from '#database/pages.js';
import type { StorageContext } from '#storage.js';
import { defineWorkerTask, type WorkerModule } from '#workers/worker-task.js';
import type * as searchExports from './audit-search.worker.js';
import { listAuditEntries } from './audit.repository.js';
import type { AuditEntry, AuditListQuery } from './audit.schema.js';

const searchWorker: WorkerModule<typeof searchExports> = {
  url: new URL('./audit-search.worker.js', import.meta.url),
  threadLifetime: 'temporary',
};
const runSearchTask = defineWorkerTask(searchWorker, 'listAuditEntries');

export function isAuditSearch({ q, resource, fromDate, toDate }: AuditListQuery): boolean {
  return [q, resource, fromDate, toDate].some(Boolean);
}

/** No filter has an index, so a search can read the whole log. It has its own thread, where it delays no other list. */
export async function searchAuditEntries(
  { database, workerPools }: StorageContext,
  query: AuditListQuery,
): Promise<Page<AuditEntry>> {
  return isAuditSearch(query) ? runSearchTask(workerPools, query) : listAuditEntries(database, query);
}
