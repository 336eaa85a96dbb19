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
const runFrequentWordsTask = defineWorkerTask(searchWorker, 'listFrequentWords');
const runOccurrenceCachingTask = defineWorkerTask(searchWorker, 'cacheOccurrences');

/** Loads the index, and then caches one frequent word at a time, so that searches are served in between. */
export async function preloadSearchIndex(workerPools: WorkerPools): Promise<void> {
  for (const word of await runFrequentWordsTask(workerPools, undefined)) {
    if (workerPools.isDestroyed) {
      return;
    }
    await runOccurrenceCachingTask(workerPools, word);
  }
}
