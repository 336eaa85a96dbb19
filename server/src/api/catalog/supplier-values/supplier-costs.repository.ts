import type { Database } from '#database/database.js';
import { calculateCostCents, type SupplierPrice } from './supplier-prices.js';

/** Returns null unless the variant was imported with a price and its store has a cost multiplier. */
export function estimateUnitCostCents(database: Database, variantId: string, now: string): number | null {
  const row = database.findRow<{ price: string; costMultiplier: number }>(
    `SELECT content ->> 'price' AS price, cost_multiplier AS costMultiplier
     FROM supplier_variants
       CROSS JOIN variants ON variants.id = variant_id
       CROSS JOIN products ON products.id = product_id
       CROSS JOIN stores ON stores.id = store_id
     WHERE variant_id = @variantId AND cost_multiplier IS NOT NULL AND price IS NOT NULL`,
    { variantId },
  );
  return row === undefined
    ? null
    : calculateCostCents(JSON.parse(row.price) as SupplierPrice, row.costMultiplier, now);
}
