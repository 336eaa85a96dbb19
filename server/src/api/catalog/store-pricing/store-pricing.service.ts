import { getTimestamp } from '#clock.js';
import { applyEdit, type Edit } from '#merging/edit-conflicts.js';
import type { StorageContext } from '#storage.js';
import { defineWorkerTask, type WorkerModule } from '#workers/worker-task.js';
import { updateStorePaused, updateStorePricing } from '../stores/store-settings.repository.js';
import type { StorePricing } from '../stores/store-settings.schema.js';
import type { OperatorStore } from '../stores/stores.schema.js';
import { getOperatorStore, getStore } from '../stores/stores.service.js';
import type { PriceRule } from '../supplier-values/supplier-prices.js';
import type * as repricingExports from './repricing.worker.js';
import { repriceStoreBatch, republishStoreBatch } from './store-pricing.jobs.js';
import type { RepricingPreview } from './store-pricing.schema.js';

const repricingWorker: WorkerModule<typeof repricingExports> = {
  url: new URL('./repricing.worker.js', import.meta.url),
  threadLifetime: 'temporary',
};
const runPreviewTask = defineWorkerTask(repricingWorker, 'previewRepricing');

export function previewStoreRepricing(
  { database, workerPools, clock }: StorageContext,
  storeId: string,
  rule: PriceRule,
): Promise<RepricingPreview> {
  return runPreviewTask(workerPools, {
    storeId: getStore(database, storeId).id,
    rule,
    now: getTimestamp(clock),
  });
}

/** The first products are repriced at once, and the rest by a job. */
export function changeStorePricing(
  context: StorageContext,
  storeId: string,
  edit: Edit<StorePricing>,
): OperatorStore {
  const { database } = context;
  return database.runTransaction(() => {
    updateStorePricing(database, storeId, applyEdit(getOperatorStore(database, storeId).pricing, edit));
    repriceStoreBatch(context, { storeId, afterId: '0' });
    return getOperatorStore(database, storeId);
  });
}

/** A paused store's products are not listed. The first change at once, and the rest by a job. */
export function setStorePaused(context: StorageContext, storeId: string, isPaused: boolean): OperatorStore {
  const { database } = context;
  return database.runTransaction(() => {
    if (getOperatorStore(database, storeId).isPaused !== isPaused) {
      updateStorePaused(database, storeId, isPaused);
      republishStoreBatch(context, { storeId, afterId: '0' });
    }
    return getOperatorStore(database, storeId);
  });
}
