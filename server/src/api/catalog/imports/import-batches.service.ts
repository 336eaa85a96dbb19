import { setTimeout as sleep } from 'node:timers/promises';
import { getTimestamp } from '#clock.js';
import { isLockHeld } from '#storage-locks.js';
import type { StorageContext } from '#storage.js';
import { findOrCreateStore } from '../stores/stores.service.js';
import type { ImportOptions, ImportProgress } from './catalog-import.schema.js';
import { addPlanToChanges } from './planning/plan.js';
import { planProduct } from './planning/product-plan.js';
import { writePlan } from './planning/write-plan.js';
import { iterateStagedProducts } from './staged-products.js';

const BATCH_DURATIONS_MS = { withServer: 12, withoutServer: 500 };
// Longer than the interval at which the server polls for the write lock.
const BATCH_PAUSE_MS = 3;
const MAX_PAUSE_COUNT = 20;
const MAX_IDLE_UTILIZATION = 0.25;

export interface ImportRun {
  stagingDirectory: string;
  options: ImportOptions;
  totalCount: number;
  /** Runs inside each batch's transaction. */
  onProgress: (progress: ImportProgress) => void;
}

/** Pauses again for as long as requests use the pause. */
async function pauseForRequests(): Promise<void> {
  for (let pauseCount = 0; pauseCount < MAX_PAUSE_COUNT; pauseCount++) {
    const start = performance.eventLoopUtilization();
    await sleep(BATCH_PAUSE_MS);
    if (performance.eventLoopUtilization(start).utilization < MAX_IDLE_UTILIZATION) {
      return;
    }
  }
}

/** Writes the next staged products in one short transaction, then pauses for other requests. Returns the new progress. */
export async function writeProductBatch(
  context: StorageContext,
  run: ImportRun,
  progress: ImportProgress,
): Promise<ImportProgress> {
  const { database, dataDirectory, clock } = context;
  const durationMs = BATCH_DURATIONS_MS[isLockHeld(dataDirectory, 'server') ? 'withServer' : 'withoutServer'];
  let { processedCount, changes } = progress;

  await database.waitUntilWritable();
  database.runTransaction(() => {
    const deadlineMs = performance.now() + durationMs;
    const settings = {
      storeId: findOrCreateStore(database, run.options.storeName),
      options: run.options,
      now: getTimestamp(clock),
    };
    for (const product of iterateStagedProducts(run.stagingDirectory, processedCount, run.totalCount)) {
      const plan = planProduct(database, product, settings);
      writePlan(context, settings.storeId, product, plan);
      changes = addPlanToChanges(changes, plan);
      processedCount += 1;
      if (performance.now() >= deadlineMs) {
        break;
      }
    }
    run.onProgress({ processedCount, changes });
  });
  await pauseForRequests();
  return { processedCount, changes };
}
