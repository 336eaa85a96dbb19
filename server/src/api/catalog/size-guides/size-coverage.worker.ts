import type { Database } from '#database/database.js';
import { isProductListed, listAllStoreProductIds } from '../products/products.repository.js';
import { getProduct } from '../products/products.service.js';
import { listCommonestSizes, normalizeSizeLabel, ONE_SIZE } from '../products/size-labels.js';
import type { SizeCoverage } from './size-guides.schema.js';

const MAX_MISSING_SIZE_COUNT = 20;

export function measureSizeCoverage(database: Database, storeId: string): SizeCoverage {
  const coverage = { sizedProductCount: 0, chartedProductCount: 0 };
  const countsBySize = new Map<string, number>();
  for (const productId of listAllStoreProductIds(database, storeId).filter((id) =>
    isProductListed(database, id),
  )) {
    const { sizeSupported, sizeChart, variants } = getProduct(database, productId);
    const sizes = variants.flatMap(({ options }) =>
      options.size === undefined ? [] : normalizeSizeLabel(options.size),
    );
    if (sizeSupported && sizes.some((size) => size !== ONE_SIZE)) {
      coverage.sizedProductCount++;
      if (sizeChart === null) {
        sizes.forEach((size) => countsBySize.set(size, (countsBySize.get(size) ?? 0) + 1));
      } else {
        coverage.chartedProductCount++;
      }
    }
  }
  return { ...coverage, missingSizes: listCommonestSizes(countsBySize, MAX_MISSING_SIZE_COUNT) };
}
