import type { Database } from '#database/database.js';
import { requireFound } from '#http/api-error.js';
import { listProductSummariesByIds } from './product-summaries.repository.js';
import type { ProductSummary } from './products.schema.js';

/** Adds each row's product summary, with one query for all rows. */
export function joinProductSummaries<Row extends { productId: number }>(
  database: Database,
  rows: Row[],
): (Row & { product: ProductSummary })[] {
  const productIds = rows.map((row) => row.productId);
  const productsById = new Map(
    listProductSummariesByIds(database, productIds).map((product) => [Number(product.id), product]),
  );
  return rows.map((row) => ({
    ...row,
    product: requireFound(productsById.get(row.productId), `product ${row.productId}`),
  }));
}
