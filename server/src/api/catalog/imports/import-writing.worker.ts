import { setTimeout as sleep } from 'node:timers/promises';
import { getTimestamp } from '#clock.js';
import { Database } from '#database/database.js';
import { isLockHeld } from '#storage-locks.js';
import { createStorageContext, type StorageContext } from '#storage.js';
import { findOrCreateStore } from '../stores/stores.service.js';
import { updateImportProgress } from './catalog-import.repository.js';
import type { ImportOptions, ImportProgress } from './catalog-import.schema.js';
import { addPlanToChanges } from './planning/plan.js';
import { planProduct } from './planning/product-plan.js';
import { writePlan } from './planning/write-plan.js';
import { getStagingDirectory, iterateStagedProducts } from './staged-products.js';

const BATCH_DURATIONS_MS = { withServer: 45, withoutServer: 500 };
// Longer than the interval at which the server polls for the write lock.
const BATCH_PAUSE_MS = 5;
// A shutdown waits for one call.
const CALL_DURATION_MS = 1000;

export interface WritingRequest {
  dataDirectory: string;
  stagingKey: string;
  options: ImportOptions;
  totalCount: number;
  progress: ImportProgress;
  timeMs: number;
  /** If given, its progress is stored in each batch's transaction. */
  importId?: string;
}

function writeBatch(
  context: StorageContext,
  request: WritingRequest,
  progress: ImportProgress,
): ImportProgress {
  const { database, dataDirectory, clock } = context;
  const { stagingKey, options, totalCount, importId } = request;
  const deadlineMs =
    performance.now() +
    BATCH_DURATIONS_MS[isLockHeld(dataDirectory, 'server') ? 'withServer' : 'withoutServer'];
  const settings = {
    storeId: findOrCreateStore(database, options.storeName),
    options,
    now: getTimestamp(clock),
  };
  let { processedCount, changes } = progress;

  for (const product of iterateStagedProducts(
    getStagingDirectory(dataDirectory, stagingKey),
    processedCount,
    totalCount,
  )) {
    const plan = planProduct(database, product, settings);
    writePlan(context, settings.storeId, product, plan);
    changes = addPlanToChanges(changes, plan);
    processedCount += 1;
    if (performance.now() >= deadlineMs) {
      break;
    }
  }
  if (importId !== undefined) {
    updateImportProgress(database, importId, { processedCount, changes });
  }
  return { processedCount, changes };
}

/** Writes the next staged products in short transactions, and returns the new progress. */
export async function writeStagedProducts(
  threadDatabase: Database,
  request: WritingRequest,
): Promise<ImportProgress> {
  const { connection } = threadDatabase;
  const database = connection.readonly ? new Database(connection.name) : threadDatabase;
  const context = createStorageContext(database, request.dataDirectory, { getTimeMs: () => request.timeMs });
  const deadlineMs = performance.now() + CALL_DURATION_MS;
  let { progress } = request;
  try {
    while (progress.processedCount < request.totalCount && performance.now() < deadlineMs) {
      await database.waitUntilWritable();
      progress = database.runTransaction(() => writeBatch(context, request, progress));
      await sleep(BATCH_PAUSE_MS);
    }
    return progress;
  } finally {
    if (database !== threadDatabase) {
      database.connection.close();
    }
  }
}
