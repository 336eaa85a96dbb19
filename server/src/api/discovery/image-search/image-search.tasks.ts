import { defineWorkerTask, type WorkerModule } from '#workers/worker-task.js';
import type * as imageSearchExports from './image-search.worker.js';
import type * as similarProductsExports from './similar-products.worker.js';

const imageSearchWorker: WorkerModule<typeof imageSearchExports> = {
  url: new URL('./image-search.worker.js', import.meta.url),
  threadLifetime: 'permanent',
};
const similarProductsWorker: WorkerModule<typeof similarProductsExports> = {
  url: new URL('./similar-products.worker.js', import.meta.url),
  threadLifetime: 'permanent',
};

export const runFeatureExtractionTask = defineWorkerTask(imageSearchWorker, 'describeCatalogImage');
export const runImageSearchTask = defineWorkerTask(imageSearchWorker, 'findImageMatches');
export const runSimilarProductsTask = defineWorkerTask(similarProductsWorker, 'findSimilarProductIds');
