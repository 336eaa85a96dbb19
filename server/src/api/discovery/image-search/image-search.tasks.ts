import { availableParallelism } from 'node:os';
import { defineWorkerTask, type WorkerModule } from '#workers/worker-task.js';
import type * as imageIndexingExports from './image-indexing.worker.js';
import type * as imageSearchExports from './image-search.worker.js';
import type * as similarProductsExports from './similar-products.worker.js';

// Each thread holds its own copy of the model.
const MAX_INDEXING_THREAD_COUNT = 4;
/** One core is left for requests. */
export const INDEXING_THREAD_COUNT = Math.max(
  1,
  Math.min(availableParallelism() - 1, MAX_INDEXING_THREAD_COUNT),
);

const imageIndexingWorker: WorkerModule<typeof imageIndexingExports> = {
  url: new URL('./image-indexing.worker.js', import.meta.url),
  threadLifetime: 'temporary',
  maxThreadCount: INDEXING_THREAD_COUNT,
};
const imageSearchWorker: WorkerModule<typeof imageSearchExports> = {
  url: new URL('./image-search.worker.js', import.meta.url),
  threadLifetime: 'permanent',
};
const similarProductsWorker: WorkerModule<typeof similarProductsExports> = {
  url: new URL('./similar-products.worker.js', import.meta.url),
  threadLifetime: 'permanent',
};

export const runFeatureExtractionTask = defineWorkerTask(imageIndexingWorker, 'describeCatalogImage');
export const runImageSearchTask = defineWorkerTask(imageSearchWorker, 'findImageMatches');
export const runSimilarProductsTask = defineWorkerTask(similarProductsWorker, 'findSimilarProductIds');
