import { getTimestamp } from '#clock.js';
import { enqueueJob, type JobDefinition } from '#jobs/job.js';
import type { StorageContext } from '#storage.js';
import { updateProduct } from '../product-writer/product-writer.service.js';
import { publishProductChange } from '../products/product-publishing.service.js';
import { listStoreProductIds } from '../products/products.repository.js';
import { getStorePricing } from '../stores/store-settings.repository.js';
import { mapToVariantChange } from '../supplier-values/supplier-values.mapper.js';
import { upsertSupplierVariant } from '../supplier-values/supplier-values.repository.js';
import { planRepricing } from './repricing.js';

// A batch holds the request thread for about 2 ms a product.
const BATCH_SIZE = 5;

export interface StoreCursor {
  storeId: string;
  afterId: string;
}

/** Writes one batch of the store's products, and queues job for the next. */
function writeStoreBatch(
  context: StorageContext,
  job: JobDefinition<StoreCursor>,
  cursor: StoreCursor,
  writeProduct: (productId: string) => void,
): void {
  context.database.runTransaction(() => {
    const productIds = listStoreProductIds(context.database, { ...cursor, limit: BATCH_SIZE });
    productIds.forEach(writeProduct);
    const lastId = productIds[BATCH_SIZE - 1];
    if (lastId !== undefined) {
      enqueueJob(context, job, { ...cursor, afterId: lastId });
    }
  });
}

export function republishStoreBatch(context: StorageContext, cursor: StoreCursor): void {
  writeStoreBatch(context, republishStoreProductsJob, cursor, (productId) =>
    publishProductChange(context.database, productId),
  );
}

/** Each batch reads the store's pricing again, so the latest of two quick changes wins. */
export function repriceStoreBatch(context: StorageContext, cursor: StoreCursor): void {
  const { database, clock } = context;
  const { priceMultiplier, priceRounding } = getStorePricing(database, cursor.storeId);
  if (priceMultiplier === null) {
    return;
  }
  writeStoreBatch(context, repriceStoreProductsJob, cursor, (productId) => {
    const repricings = planRepricing(
      database,
      productId,
      { priceMultiplier, priceRounding },
      getTimestamp(clock),
    );
    repricings.forEach(({ id, supplierVariant }) => upsertSupplierVariant(database, id, supplierVariant));
    updateProduct(context, { storeId: cursor.storeId, source: 'import' }, productId, {
      variants: repricings.map(({ id, result }) => mapToVariantChange(id, result)),
    });
  });
}

export const republishStoreProductsJob: JobDefinition<StoreCursor> = {
  type: 'republish_store_products',
  runJob: republishStoreBatch,
};

export const repriceStoreProductsJob: JobDefinition<StoreCursor> = {
  type: 'reprice_store_products',
  runJob: repriceStoreBatch,
};
