import { findStoreById } from '#api/catalog/stores/stores.repository.js';
import { formatOrderNumber } from '#api/sales/orders/order-numbers.js';
import type { Database } from '#database/database.js';
import { requireFound } from '#http/api-error.js';
import { deleteFailedJob, type FailedJobRow } from '#jobs/failed-jobs.repository.js';
import { enqueueJob } from '#jobs/job.js';
import type { StorageContext } from '#storage.js';
import type { FailedJob } from './failed-jobs.schema.js';

export function mapFailedJob(database: Database, { id, payload, ...fields }: FailedJobRow): FailedJob {
  const { orderId, storeId } = (JSON.parse(payload) ?? {}) as { orderId?: string; storeId?: string };
  const store = storeId === undefined ? undefined : findStoreById(database, storeId);
  return {
    ...fields,
    id: String(id),
    order: orderId === undefined ? null : { id: orderId, number: formatOrderNumber(Number(orderId)) },
    store: store === undefined ? null : { id: store.id, name: store.name },
  };
}

/** Queues the job again, with all its attempts. */
export function retryFailedJob(context: StorageContext, jobId: string): void {
  context.database.runTransaction(() => {
    const { type, payload } = requireFound(deleteFailedJob(context.database, jobId), `failed job ${jobId}`);
    enqueueJob(context, { type }, JSON.parse(payload));
  });
}

export function dismissFailedJob(database: Database, jobId: string): void {
  requireFound(deleteFailedJob(database, jobId), `failed job ${jobId}`);
}
