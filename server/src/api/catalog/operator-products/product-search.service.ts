import type { Page } from '#database/pages.js';
import type { StorageContext } from '#storage.js';
import { defineWorkerTask, type WorkerModule } from '#workers/worker-task.js';
import type * as searchExports from './product-search.worker.js';
import { listOperatorProducts } from './operator-products.repository.js';
import type { OperatorProductListQuery, OperatorProductSummary } from './operator-products.schema.js';

const searchWorker: WorkerModule<typeof searchExports> = {
  url: new URL('./product-search.worker.js', import.meta.url),
  threadLifetime: 'temporary',
};
const runSearchTask = defineWorkerTask(searchWorker, 'listOperatorProducts');

/** A short prefix matches most titles, so a search by text runs in a worker thread. */
export async function searchOperatorProducts(
  { database, workerPools }: StorageContext,
  query: OperatorProductListQuery,
): Promise<Page<OperatorProductSummary>> {
  return query.q === '' ? listOperatorProducts(database, query) : runSearchTask(workerPools, query);
}
