import { isDeepStrictEqual } from 'node:util';
import type { Database } from '#database/database.js';
import { findStoredProduct } from '../product-writer/stored-products.repository.js';
import { listAllStoreProductIds } from '../products/products.repository.js';
import type { PriceRule } from '../supplier-values/supplier-prices.js';
import { describeDifferences, formatVariantName } from '../supplier-values/value-differences.js';
import { planRepricing } from './repricing.js';
import type { RepricingPreview } from './store-pricing.schema.js';

const MAX_LISTED_CHANGE_COUNT = 100;

export function previewRepricing(
  database: Database,
  { storeId, rule, now }: { storeId: string; rule: PriceRule; now: string },
): RepricingPreview {
  const preview: RepricingPreview = {
    changedVariantCount: 0,
    keptVariantCount: 0,
    unpricedProductCount: 0,
    changes: [],
  };
  for (const productId of listAllStoreProductIds(database, storeId)) {
    const repricings = planRepricing(database, productId, rule, now);
    const changed = repricings.filter(({ stored, result }) => !isDeepStrictEqual(stored, result));
    preview.changedVariantCount += changed.length;
    preview.keptVariantCount += repricings.filter(({ conflicts }) => conflicts.length > 0).length;
    preview.unpricedProductCount += Number(repricings.length === 0);

    const [example] = changed;
    if (example !== undefined && preview.changes.length < MAX_LISTED_CHANGE_COUNT) {
      const { en = '', ar = '' } = findStoredProduct(database, productId)?.fields.title ?? {};
      const subject = {
        productId,
        productTitle: en || ar,
        variantName: formatVariantName(example.stored.options),
      };
      preview.changes.push(
        ...describeDifferences(example.stored, example.result).map((difference) => ({
          ...subject,
          ...difference,
        })),
      );
    }
  }
  return preview;
}
