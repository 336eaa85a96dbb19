import { getBeirutDate } from '#clock.js';
import type { Page } from '#database/pages.js';
import type { StorageContext } from '#storage.js';
import { defineWorkerTask, type WorkerModule } from '#workers/worker-task.js';
import type { Order } from '../orders/order.js';
import { isNameSearch, listOperatorOrders } from './operator-orders.repository.js';
import type { OperatorOrderListQuery } from './operator-orders.schema.js';
import type * as searchExports from './order-search.worker.js';

const searchWorker: WorkerModule<typeof searchExports> = {
  url: new URL('./order-search.worker.js', import.meta.url),
  threadLifetime: 'temporary',
};
const runSearchTask = defineWorkerTask(searchWorker, 'listOrders');

/** A search by name reads every name, so it runs in a worker thread. */
export async function searchOrders(
  { database, clock, workerPools }: StorageContext,
  query: OperatorOrderListQuery,
): Promise<Page<Order>> {
  const today = getBeirutDate(clock);
  return isNameSearch(query)
    ? runSearchTask(workerPools, { query, today })
    : listOperatorOrders(database, query, today);
}
