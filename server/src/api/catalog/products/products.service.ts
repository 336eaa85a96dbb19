import type { Database } from '#database/database.js';
import { requireFound } from '#http/api-error.js';
import { convertCentsToUsd } from '#money.js';
import { findStoreById } from '../stores/stores.repository.js';
import { listFacetSizes } from './facets.js';
import { findGuideChart } from './guide-charts.js';
import { countFacets } from './product-summaries.repository.js';
import { findListedProductRow, listProductImageUrls } from './products.repository.js';
import type { Product, ProductAttribute, SizeListQuery, Variant, VariantOptions } from './products.schema.js';
import { buildSizeChart } from './size-chart.js';
import { listCommonestSizes, ONE_SIZE } from './size-labels.js';
import { listActiveVariantRows, type VariantRow } from './variants.repository.js';

const SIZE_SAMPLE_PRODUCT_COUNT = 5000;
const MAX_SIZE_OPTION_COUNT = 60;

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

/** Returns the public form of a product, or throws a 404 if it is not listed. */
export function getProduct(database: Database, productId: string): Product {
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
    store: requireFound(findStoreById(database, storeId), `store ${storeId}`),
    createdAt: row.createdAt,
  };
}

/** Lists the commonest sizes in stock, in display order. */
export function listSizeOptions(database: Database, query: SizeListQuery): { size: string }[] {
  const countsBySize = new Map<string, number>();
  for (const { facets, productCount } of countFacets(database, query, SIZE_SAMPLE_PRODUCT_COUNT)) {
    for (const size of listFacetSizes(facets)) {
      countsBySize.set(size, (countsBySize.get(size) ?? 0) + productCount);
    }
  }
  countsBySize.delete(ONE_SIZE);
  return listCommonestSizes(countsBySize, MAX_SIZE_OPTION_COUNT).map((size) => ({ size }));
}
