import type { Database } from '../../database/database.js';
import type { VariantOptions } from './products.schema.js';

export interface VariantRow {
  id: number;
  options: string;
  priceCents: number;
  compareAtPriceCents: number | null;
  stock: number;
  sku: string;
  weightGrams: number | null;
  chestCm: number | null;
  waistCm: number | null;
  hipsCm: number | null;
  footCm: number | null;
}

export interface VariantFields {
  options: VariantOptions;
  priceCents: number;
  compareAtPriceCents: number | null;
  sku: string;
  weightGrams: number | null;
}

export interface Measurements {
  chestCm?: number | null;
  waistCm?: number | null;
  hipsCm?: number | null;
  footCm?: number | null;
}

/** Two variants of a product are the same if their options differ only in order or letter case. */
export function getOptionsKey(options: VariantOptions): string {
  return JSON.stringify(Object.entries(options).sort()).toLowerCase();
}

export function listActiveVariantRows(database: Database, productId: string): VariantRow[] {
  return database.listRows<VariantRow>(
    `SELECT id, options, price_cents AS priceCents, compare_at_price_cents AS compareAtPriceCents, stock, sku,
       weight_grams AS weightGrams, chest_cm AS chestCm, waist_cm AS waistCm, hips_cm AS hipsCm, foot_cm AS footCm
     FROM variants WHERE product_id = @productId AND active = 1 ORDER BY id`,
    { productId },
  );
}

/** The variant starts with stock 0; adjustStock is the only writer of stock. */
export function insertVariant(database: Database, productId: string, variant: VariantFields): string {
  return database.insertRow(
    `INSERT INTO variants (product_id, active, price_cents, compare_at_price_cents, weight_grams, sku, options, options_key)
     VALUES (@productId, 1, @priceCents, @compareAtPriceCents, @weightGrams, @sku, @options, @optionsKey)`,
    {
      ...variant,
      productId,
      options: JSON.stringify(variant.options),
      optionsKey: getOptionsKey(variant.options),
    },
  );
}

export function updateVariantMeasurements(
  database: Database,
  variantId: string,
  measurements: Measurements,
): void {
  const { chestCm, waistCm, hipsCm, footCm } = measurements;
  database.runStatement(
    `UPDATE variants SET chest_cm = @chestCm, waist_cm = @waistCm, hips_cm = @hipsCm, foot_cm = @footCm
     WHERE id = @variantId`,
    { variantId, chestCm, waistCm, hipsCm, footCm },
  );
}
