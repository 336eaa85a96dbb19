import { addDays, getBeirutDayStart } from '#beirut-days.js';
import { formatBeirutDate, getTimestamp } from '#clock.js';
import { writeInBatches } from '#database/write-batches.js';
import { createValidationError } from '#http/api-error.js';
import type { StorageContext } from '#storage.js';
import { assertCategoryExists } from '../categories/categories.service.js';
import { type ProductChange, updateProduct } from '../product-writer/product-writer.service.js';
import { findStoredProduct, type StoredProduct } from '../product-writer/stored-products.repository.js';
import { listStoredVariants } from '../products/variants.repository.js';
import { planSizeLabelRows } from '../size-guides/size-charts.service.js';
import { listStoreMembers } from '../stores/store-members.repository.js';
import { getOperatorScope } from './operator-products.service.js';
import type { BulkSale, BulkSizeChart } from './product-input.schema.js';

const MAX_SALE_DAY_COUNT = 730;

/** Returns undefined to skip the product. */
type ChangePlanner = (product: StoredProduct) => ProductChange | undefined;

/** Returns whether the product was changed. */
function editProduct(context: StorageContext, productId: string, planChange: ChangePlanner): boolean {
  const product = findStoredProduct(context.database, productId);
  const change = product && planChange(product);
  if (product === undefined || change === undefined) {
    return false;
  }
  updateProduct(context, getOperatorScope(product), productId, change);
  return true;
}

/** Returns the count of changed products. */
export function editProducts(
  context: StorageContext,
  productIds: string[],
  planChange: ChangePlanner,
): Promise<number> {
  return writeInBatches(context.database, productIds, (productId) =>
    Number(editProduct(context, productId, planChange)),
  );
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

/**
 * Replaces the operator's earlier sale. A supplier's sale stays, and the lower price applies.
 * A new sale skips sellers' products, because it would reduce the seller's earnings.
 */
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
    if (discount !== null && listStoreMembers(context.database, product.storeId).length > 0) {
      return undefined;
    }
    const variants = listStoredVariants(context.database, product.id)
      .filter(({ fields }) => discount !== null || fields.discount !== null)
      .map(({ id }) => ({ id, discount }));
    return variants.length === 0 ? undefined : { variants };
  });
}
