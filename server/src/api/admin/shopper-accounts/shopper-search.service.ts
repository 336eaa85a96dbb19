import type { Page } from '#database/pages.js';
import type { StorageContext } from '#storage.js';
import { defineWorkerTask, type WorkerModule } from '#workers/worker-task.js';
import type * as searchExports from './shopper-search.worker.js';
import { listOperatorShoppers } from './shopper-accounts.repository.js';
import type { OperatorShopper, ShopperListQuery } from './shopper-accounts.schema.js';

const searchWorker: WorkerModule<typeof searchExports> = {
  url: new URL('./shopper-search.worker.js', import.meta.url),
  threadLifetime: 'temporary',
};
const runSearchTask = defineWorkerTask(searchWorker, 'listOperatorShoppers');

/** A search by text can read every account, so it runs in a worker thread. */
export async function searchShoppers(
  { database, workerPools }: StorageContext,
  query: ShopperListQuery,
): Promise<Page<OperatorShopper>> {
  return query.q === '' ? listOperatorShoppers(database, query) : runSearchTask(workerPools, query);
}
