import { setTimeout as sleep } from 'node:timers/promises';
import { getTimestamp } from '#clock.js';
import { isLockHeld } from '#storage-locks.js';
import type { StorageContext } from '#storage.js';
import { adjustStock } from '../inventory/stock.repository.js';
import { isHttpUrl } from '../product-images/image-sources.js';
import { enqueueImageDownload } from '../product-images/product-images.jobs.js';
import {
  insertProductImage,
  listProductImages,
  updateProductImagePosition,
} from '../product-images/product-images.repository.js';
import { removeProductImage } from '../product-images/product-images.service.js';
import { updateProductFields } from '../product-writer/stored-products.repository.js';
import { publishProductChange } from '../products/product-publishing.service.js';
import { insertProduct } from '../products/products.repository.js';
import { insertVariant, updateVariant } from '../products/variants.repository.js';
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

function writeVariants({ database, clock }: StorageContext, productId: string, plan: ProductPlan): void {
  const createdAt = getTimestamp(clock);
  for (const { variantId, fields, stockChange } of plan.variantWrites) {
    if (variantId !== undefined) {
      updateVariant(database, variantId, fields, true);
    }
    adjustStock(database, {
      variantId: variantId ?? insertVariant(database, productId, fields),
      quantityChange: stockChange,
      reason: 'import',
      orderId: null,
      createdAt,
    });
  }
  for (const { id, fields } of plan.deactivatedVariants) {
    updateVariant(database, id, fields, false);
  }
}

/** The images that an operator uploaded stay, ahead of the file's. */
function writeImages(context: StorageContext, productId: string, imageSources: string[]): void {
  const { database } = context;
  const storedImages = listProductImages(database, productId);
  let uploadCount = 0;
  for (const image of storedImages) {
    if (image.sourceUrl === null) {
      updateProductImagePosition(database, image.id, uploadCount);
      uploadCount += 1;
    } else if (!imageSources.includes(image.sourceUrl)) {
      removeProductImage(database, image);
    }
  }
  for (const [index, sourceUrl] of imageSources.entries()) {
    const position = uploadCount + index;
    const storedImage = storedImages.find((image) => image.sourceUrl === sourceUrl);
    if (storedImage !== undefined) {
      updateProductImagePosition(database, storedImage.id, position);
      continue;
    }
    const imageId = insertProductImage(database, { productId, position, mediaUrl: null, sourceUrl });
    if (isHttpUrl(sourceUrl)) {
      enqueueImageDownload(context, imageId, position);
    }
  }
}

function upsertProduct(
  context: StorageContext,
  storeId: string,
  product: ImportedProduct,
  options: ImportOptions,
): ProductPlan {
  const { database, clock } = context;
  const plan = planProduct(database, storeId, product, options);
  if (plan.outcome === 'unchanged' || plan.outcome === 'skipped') {
    return plan;
  }
  if (plan.productId !== undefined) {
    updateProductFields(database, plan.productId, plan.fields);
  }
  const productId =
    plan.productId ??
    insertProduct(database, { ...plan.fields, storeId, handle: product.handle }, getTimestamp(clock));
  writeVariants(context, productId, plan);
  if (plan.hasImageChanges) {
    writeImages(context, productId, product.imageSources);
  }
  publishProductChange(database, productId);
  return plan;
}

/** Upserts products in short transactions, pausing after each for other requests. Returns the new progress. */
export async function writeProducts(
  context: StorageContext,
  products: ImportedProduct[],
  run: ImportRun,
): Promise<ImportProgress> {
  const { database } = context;
  const storeId = findOrCreateStore(database, run.options.storeName);
  const remainingProducts = products.values();
  const finalCount = run.progress.processedCount + products.length;
  let { processedCount, changes } = run.progress;

  while (processedCount < finalCount) {
    const isServerRunning = isLockHeld(context.dataDirectory, 'server');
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
