import type { WorkerPools } from '#workers/worker-pools.js';
import { defineWorkerTask, type WorkerModule } from '#workers/worker-task.js';
import type * as searchExports from './search.worker.js';

const searchWorker: WorkerModule<typeof searchExports> = {
  url: new URL('./search.worker.js', import.meta.url),
  threadLifetime: 'permanent',
};

export const runSearchTask = defineWorkerTask(searchWorker, 'searchProducts');
export const runSizesTask = defineWorkerTask(searchWorker, 'listResultSizes');
export const runSuggestionTask = defineWorkerTask(searchWorker, 'suggestQueries');
const runPreloadTask = defineWorkerTask(searchWorker, 'runPreloadStep');

/** Loads the index, and then fills its caches in short steps, so that searches are served in between. */
export async function preloadSearchIndex(workerPools: WorkerPools): Promise<void> {
  let stepIndex = 0;
  while (!workerPools.isDestroyed && (await runPreloadTask(workerPools, stepIndex))) {
    stepIndex += 1;
  }
}
