import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import type { Database } from '#database/database.js';
import { assertCategoryExists } from '../categories/categories.service.js';
import { findStoredProduct, updateProductFields } from '../product-writer/stored-products.repository.js';
import { publishProductChange } from '../products/product-publishing.service.js';
import { applySizeLabelRows } from '../size-guides/size-charts.service.js';
import type { BulkSizeChart } from './product-input.schema.js';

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
