import type { Database } from '#database/database.js';
import { removeEndedSale } from '../products/price-schedules.js';
import type { ProductValues, SupplierVariant } from './supplier-values.js';

/** Returns undefined for a product that was made by hand, or last imported before these records existed. */
export function findSupplierProduct(database: Database, productId: string): ProductValues | undefined {
  const row = database.findRow<{ content: string }>(
    'SELECT content FROM supplier_products WHERE product_id = @productId',
    { productId },
  );
  return row && (JSON.parse(row.content) as ProductValues);
}

export function upsertSupplierProduct(database: Database, productId: string, values: ProductValues): void {
  database.runStatement(
    `INSERT INTO supplier_products (product_id, content) VALUES (@productId, @content)
     ON CONFLICT DO UPDATE SET content = excluded.content WHERE content <> excluded.content`,
    {
      productId,
      content: JSON.stringify(values),
    },
  );
}

/** Keyed by variant id. A sale that has ended by now is left out. */
export function getSupplierVariants(
  database: Database,
  productId: string,
  now: string,
): Map<string, SupplierVariant> {
  const rows = database.listRows<{ id: number; content: string }>(
    'SELECT id, content FROM variants CROSS JOIN supplier_variants ON variant_id = id WHERE product_id = @productId',
    { productId },
  );
  return new Map(
    rows.map(({ id, content }) => {
      const variant = JSON.parse(content) as SupplierVariant;
      variant.values.sale = removeEndedSale(variant.values.sale, now);
      return [String(id), variant];
    }),
  );
}

export function upsertSupplierVariant(database: Database, variantId: string, variant: SupplierVariant): void {
  database.runStatement(
    `INSERT INTO supplier_variants (variant_id, content) VALUES (@variantId, @content)
     ON CONFLICT DO UPDATE SET content = excluded.content WHERE content <> excluded.content`,
    { variantId, content: JSON.stringify(variant) },
  );
}
