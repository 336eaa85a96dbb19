import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { addDays, getBeirutDayStart } from '#beirut-days.js';
import { formatBeirutDate, getTimestamp } from '#clock.js';
import { createValidationError } from '#http/api-error.js';
import type { StorageContext } from '#storage.js';
import { assertCategoryExists } from '../categories/categories.service.js';
import { type ProductChange, updateProduct } from '../product-writer/product-writer.service.js';
import { findStoredProduct, type StoredProduct } from '../product-writer/stored-products.repository.js';
import { listStoredVariants } from '../products/variants.repository.js';
import { planSizeLabelRows } from '../size-guides/size-charts.service.js';
import { getOperatorScope } from './operator-products.service.js';
import type { BulkSale, BulkSizeChart } from './product-input.schema.js';

const BATCH_SIZE = 25;
const MAX_SALE_DAY_COUNT = 730;

/** planChange returns undefined to skip a product. Requests are served between batches. Returns the changed count. */
export async function editProducts(
  context: StorageContext,
  productIds: string[],
  planChange: (product: StoredProduct) => ProductChange | undefined,
): Promise<number> {
  const { database } = context;
  let changedCount = 0;
  for (let index = 0; index < productIds.length; index += BATCH_SIZE) {
    database.runTransaction(() => {
      const products = productIds
        .slice(index, index + BATCH_SIZE)
        .flatMap((productId) => findStoredProduct(database, productId) ?? []);
      for (const product of products) {
        const change = planChange(product);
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
  return editProducts(context, productIds, ({ id }) => {
    const variants = planSizeLabelRows(context.database, id, rows);
    return variants.length === 0 ? undefined : { variants };
  });
}

export function setProductsActive(
  context: StorageContext,
  productIds: string[],
  active: boolean,
): Promise<number> {
  return editProducts(context, productIds, ({ fields }) =>
    fields.active === active ? undefined : { fields: { active } },
  );
}

/** Replaces the operator's earlier sale. A supplier's sale stays, and the lower price applies. */
export function setProductsSale(context: StorageContext, { productIds, sale }: BulkSale): Promise<number> {
  const today = formatBeirutDate(getTimestamp(context.clock));
  if (sale !== null && (sale.lastDate < today || sale.lastDate > addDays(today, MAX_SALE_DAY_COUNT))) {
    throw createValidationError('sale.lastDate', `must be from today to ${MAX_SALE_DAY_COUNT} days ahead`);
  }
  const discount = sale && {
    percentOff: sale.percentOff,
    startsAt: getBeirutDayStart(sale.firstDate),
    endsAt: getBeirutDayStart(addDays(sale.lastDate, 1)),
  };
  return editProducts(context, productIds, (product) => {
    const variants = listStoredVariants(context.database, product.id)
      .filter(({ fields }) => discount !== null || fields.discount !== null)
      .map(({ id }) => ({ id, discount }));
    return variants.length === 0 ? undefined : { variants };
  });
}
