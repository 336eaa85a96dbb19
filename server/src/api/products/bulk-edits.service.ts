import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { assertCategoryExists } from '#api/categories/categories.service.js';
import type { Database } from '#database/database.js';
import type { BulkSizeChart } from './product-input.schema.js';
import { publishProductChange } from './product-publishing.service.js';
import { applySizeLabelRows } from './size-charts.service.js';
import { findStoredProduct, updateProductFields } from './stored-products.repository.js';

const BATCH_SIZE = 25;

/** editProduct returns whether it changed the product. Requests are served between batches. */
async function editProducts(
  database: Database,
  productIds: string[],
  editProduct: (productId: string) => boolean,
): Promise<number> {
  let changedCount = 0;
  for (let index = 0; index < productIds.length; index += BATCH_SIZE) {
    database.runTransaction(() => {
      for (const productId of productIds.slice(index, index + BATCH_SIZE)) {
        if (editProduct(productId)) {
          publishProductChange(database, productId);
          changedCount += 1;
        }
      }
    });
    await yieldToEventLoop();
  }
  return changedCount;
}

export function moveProductsToCategory(
  database: Database,
  productIds: string[],
  categoryId: string,
): Promise<number> {
  assertCategoryExists(database, categoryId);
  return editProducts(database, productIds, (productId) => {
    const product = findStoredProduct(database, productId);
    if (product !== undefined) {
      updateProductFields(database, productId, { ...product.fields, categoryId });
    }
    return product !== undefined;
  });
}

export function applySizeChart(database: Database, { productIds, rows }: BulkSizeChart): Promise<number> {
  return editProducts(database, productIds, (productId) => applySizeLabelRows(database, productId, rows));
}
