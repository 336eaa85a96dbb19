import type { Database } from '#database/database.js';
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

export interface StoredVariant {
  id: string;
  active: boolean;
  stock: number;
  fields: VariantFields;
  measurements: Required<Measurements>;
}

const VARIANT_COLUMNS_SQL = `
  id, options, price_cents AS priceCents, compare_at_price_cents AS compareAtPriceCents, stock, sku,
  weight_grams AS weightGrams, chest_cm AS chestCm, waist_cm AS waistCm, hips_cm AS hipsCm, foot_cm AS footCm`;

/** Two variants of a product are the same if their options differ only in order or letter case. */
export function getOptionsKey(options: VariantOptions): string {
  return JSON.stringify(Object.entries(options).sort()).toLowerCase();
}

function encodeVariantFields(fields: VariantFields): object {
  return { ...fields, options: JSON.stringify(fields.options), optionsKey: getOptionsKey(fields.options) };
}

export function listActiveVariantRows(database: Database, productId: string): VariantRow[] {
  return database.listRows<VariantRow>(
    `SELECT ${VARIANT_COLUMNS_SQL} FROM variants WHERE product_id = @productId AND active = 1 ORDER BY id`,
    { productId },
  );
}

/** The variant starts with stock 0; adjustStock is the only writer of stock. */
export function insertVariant(
  database: Database,
  productId: string,
  variant: VariantFields,
  active: boolean,
): string {
  return database.insertRow(
    `INSERT INTO variants (product_id, active, price_cents, compare_at_price_cents, weight_grams, sku, options, options_key)
     VALUES (@productId, @active, @priceCents, @compareAtPriceCents, @weightGrams, @sku, @options, @optionsKey)`,
    { ...encodeVariantFields(variant), productId, active: Number(active) },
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

/** Includes the inactive variants. */
export function listStoredVariants(database: Database, productId: string): StoredVariant[] {
  return database
    .listRows<VariantRow & { active: number }>(
      `SELECT ${VARIANT_COLUMNS_SQL}, active FROM variants WHERE product_id = @productId ORDER BY id`,
      { productId },
    )
    .map(({ id, active, stock, options, chestCm, waistCm, hipsCm, footCm, ...fields }) => ({
      id: String(id),
      active: active === 1,
      stock,
      fields: { ...fields, options: JSON.parse(options) as VariantOptions },
      measurements: { chestCm, waistCm, hipsCm, footCm },
    }));
}

/** SQLite checks a UNIQUE constraint row by row, so a key is released before another variant can take it. */
export function releaseOptionsKey(database: Database, variantId: string): void {
  database.runStatement('UPDATE variants SET options_key = id WHERE id = @variantId', { variantId });
}

export function updateVariant(
  database: Database,
  variantId: string,
  fields: VariantFields,
  active: boolean,
): void {
  database.runStatement(
    `UPDATE variants SET active = @active, price_cents = @priceCents, compare_at_price_cents = @compareAtPriceCents,
       weight_grams = @weightGrams, sku = @sku, options = @options, options_key = @optionsKey
     WHERE id = @variantId`,
    { ...encodeVariantFields(fields), variantId, active: Number(active) },
  );
}
