import type { Database } from '#database/database.js';
import { requireFound } from '#http/api-error.js';
import { convertCentsToUsd } from '#money.js';
import { findStoreById } from '../stores/stores.repository.js';
import { findGuideChart } from './guide-charts.js';
import { findListedProductRow, listProductImageUrls } from './products.repository.js';
import type { Product, ProductAttribute, Variant, VariantOptions } from './products.schema.js';
import { decodeRatingRank } from './ratings.js';
import { buildSizeChart } from './size-chart.js';
import { listActiveVariantRows, type VariantRow } from './variants.repository.js';

function mapVariantRow(productId: string, row: VariantRow): Variant {
  return {
    id: String(row.id),
    productId,
    options: JSON.parse(row.options) as VariantOptions,
    priceUsd: convertCentsToUsd(row.priceCents),
    compareAtPriceUsd: convertCentsToUsd(row.compareAtPriceCents),
    stock: row.stock,
    sku: row.sku,
    weightGrams: row.weightGrams,
  };
}

function readProduct(database: Database, productId: string): Product {
  const row = requireFound(findListedProductRow(database, productId), `product ${productId}`);
  const storeId = String(row.storeId);
  const variantRows = listActiveVariantRows(database, productId);
  const variants = variantRows.map((variantRow) => mapVariantRow(productId, variantRow));
  return {
    id: productId,
    storeId,
    categoryId: row.categoryId,
    title: { ar: row.titleAr, en: row.titleEn },
    labelAr: row.labelAr,
    description: { ar: row.descriptionAr, en: row.descriptionEn },
    images: listProductImageUrls(database, productId),
    priceUsd: convertCentsToUsd(row.priceCents),
    compareAtPriceUsd: convertCentsToUsd(row.compareAtPriceCents),
    active: true,
    sizeSupported: row.sizeSupported === 1,
    sizeChart:
      buildSizeChart(variantRows) ??
      (row.sizeSupported === 1 ? findGuideChart(database, { ...row, id: productId }, variants) : null),
    attributes: JSON.parse(row.attributes) as ProductAttribute[],
    variants,
    ...decodeRatingRank(row.ratingRank),
    store: requireFound(findStoreById(database, storeId), `store ${storeId}`),
    returnWindowDays: row.returnWindowDays,
    returnsOnlyIfFaulty: row.returnsOnlyIfFaulty === 1,
    createdAt: row.createdAt,
  };
}

/** Returns the public form of a product, or throws a 404 if it is not listed. */
export function getProduct(database: Database, productId: string): Product {
  return database.runReadTransaction(() => readProduct(database, productId));
}
