import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import type { StorageContext } from '#storage.js';
import { assertCategoryExists } from '../categories/categories.service.js';
import { type ProductChange, updateProduct } from '../product-writer/product-writer.service.js';
import { findStoredProduct } from '../product-writer/stored-products.repository.js';
import { planSizeLabelRows } from '../size-guides/size-charts.service.js';
import { getOperatorScope } from './operator-products.service.js';
import type { BulkSizeChart } from './product-input.schema.js';

const BATCH_SIZE = 25;

/** planChange returns undefined to skip a product. Requests are served between batches. Returns the changed count. */
async function editProducts(
  context: StorageContext,
  productIds: string[],
  planChange: (productId: string) => ProductChange | undefined,
): Promise<number> {
  const { database } = context;
  let changedCount = 0;
  for (let index = 0; index < productIds.length; index += BATCH_SIZE) {
    database.runTransaction(() => {
      const products = productIds
        .slice(index, index + BATCH_SIZE)
        .flatMap((productId) => findStoredProduct(database, productId) ?? []);
      for (const product of products) {
        const change = planChange(product.id);
        if (change !== undefined) {
          updateProduct(context, getOperatorScope(product), product.id, change);
          changedCount += 1;
        }
      }
    });
    await yieldToEventLoop();
    await context.database.waitUntilWritable();
  }
  return changedCount;
}

export function moveProductsToCategory(
  context: StorageContext,
  productIds: string[],
  categoryId: string,
): Promise<number> {
  assertCategoryExists(context.database, categoryId);
  return editProducts(context, productIds, () => ({ fields: { categoryId } }));
}

export function applySizeChart(
  context: StorageContext,
  { productIds, rows }: BulkSizeChart,
): Promise<number> {
  return editProducts(context, productIds, (productId) => {
    const variants = planSizeLabelRows(context.database, productId, rows);
    return variants.length === 0 ? undefined : { variants };
  });
}
