import type { StorageContext } from '#storage.js';
import { defineWorkerTask, type WorkerModule } from '#workers/worker-task.js';
import { getStore } from '../stores/stores.service.js';
import type * as coverageExports from './size-coverage.worker.js';
import type { SizeCoverage } from './size-guides.schema.js';

const coverageWorker: WorkerModule<typeof coverageExports> = {
  url: new URL('./size-coverage.worker.js', import.meta.url),
  threadLifetime: 'temporary',
};
const runCoverageTask = defineWorkerTask(coverageWorker, 'measureSizeCoverage');

export function getSizeCoverage(
  { database, workerPools }: StorageContext,
  storeId: string,
): Promise<SizeCoverage> {
  return runCoverageTask(workerPools, getStore(database, storeId).id);
}
