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

/** A search by text can read the whole log, so it runs in a worker thread. */
export async function searchAuditEntries(
  { database, workerPools }: StorageContext,
  query: AuditListQuery,
): Promise<Page<AuditEntry>> {
  return query.q === '' ? listAuditEntries(database, query) : runSearchTask(workerPools, query);
}
