import type { StorageContext } from '#storage.js';
import { defineWorkerTask, type WorkerModule } from '#workers/worker-task.js';
import type { ImportProgress } from './catalog-import.schema.js';
import type * as writingExports from './import-writing.worker.js';
import type { WritingRequest } from './import-writing.worker.js';

const writingWorker: WorkerModule<typeof writingExports> = {
  url: new URL('./import-writing.worker.js', import.meta.url),
  threadLifetime: 'temporary',
};
const runWritingTask = defineWorkerTask(writingWorker, 'writeStagedProducts');

/** Writes staged products for about a second, off the request thread. Returns the new progress. */
export function continueImport(
  { workerPools, dataDirectory, clock }: StorageContext,
  request: Omit<WritingRequest, 'dataDirectory' | 'timeMs'>,
): Promise<ImportProgress> {
  return runWritingTask(workerPools, { ...request, dataDirectory, timeMs: clock.getTimeMs() });
}
