import { setTimeout as sleep } from 'node:timers/promises';
import { isLockHeld } from '#storage-locks.js';
import type { StorageContext } from '#storage.js';
import { createProduct, updateProduct, type WriteScope } from '../product-writer/product-writer.service.js';
import { findOrCreateStore } from '../stores/stores.service.js';
import type { ImportOptions, ImportProgress } from './catalog-import.schema.js';
import type { ImportedProduct } from './imported-product.js';
import { addPlanToChanges, planProduct, type ProductPlan } from './product-plan.js';

const BATCH_DURATIONS_MS = { withServer: 12, withoutServer: 500 };
// SQLite's busy handler polls at most 20 ms apart in its first 53 ms, so a writer in another process gets the lock.
const BATCH_PAUSE_MS = 20;

interface ImportRun {
  options: ImportOptions;
  progress: ImportProgress;
  /** Runs inside each batch's transaction. */
  onProgress: (progress: ImportProgress) => void;
}

function upsertProduct(
  context: StorageContext,
  storeId: string,
  product: ImportedProduct,
  options: ImportOptions,
): ProductPlan {
  const plan = planProduct(context.database, storeId, product, options);
  if (plan.outcome === 'unchanged' || plan.outcome === 'skipped') {
    return plan;
  }
  const scope: WriteScope = { storeId, source: 'import' };
  const parts = {
    variants: plan.variantChanges,
    imageSources: plan.hasImageChanges ? product.imageSources : undefined,
  };
  if (plan.productId === undefined) {
    createProduct(context, scope, { ...plan.fields, ...parts, handle: product.handle });
  } else {
    updateProduct(context, scope, plan.productId, { fields: plan.fields, ...parts });
  }
  return plan;
}

/** Upserts products in short transactions, pausing after each for other requests. Returns the new progress. */
export async function writeProducts(
  context: StorageContext,
  products: ImportedProduct[],
  run: ImportRun,
): Promise<ImportProgress> {
  const { database } = context;
  await database.waitUntilWritable();
  const storeId = findOrCreateStore(database, run.options.storeName);
  const remainingProducts = products.values();
  const finalCount = run.progress.processedCount + products.length;
  let { processedCount, changes } = run.progress;

  while (processedCount < finalCount) {
    const isServerRunning = isLockHeld(context.dataDirectory, 'server');
    await database.waitUntilWritable();
    database.runTransaction(() => {
      const deadlineMs =
        performance.now() + BATCH_DURATIONS_MS[isServerRunning ? 'withServer' : 'withoutServer'];
      for (const product of remainingProducts) {
        changes = addPlanToChanges(changes, upsertProduct(context, storeId, product, run.options));
        processedCount += 1;
        if (performance.now() >= deadlineMs) {
          break;
        }
      }
      run.onProgress({ processedCount, changes });
    });
    await sleep(BATCH_PAUSE_MS);
  }
  return { processedCount, changes };
}
