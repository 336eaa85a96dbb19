import type { Database } from '#database/database.js';
import { calculateCurrentPrice, type PriceSchedule, removeEndedSale } from './price-schedules.js';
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

export interface VariantFields extends PriceSchedule {
  options: VariantOptions;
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

type StoredVariantRow = VariantRow & { active: number; priceSchedule: string | null };
type WrittenVariant = Pick<StoredVariant, 'fields' | 'active'>;

const VARIANT_COLUMNS_SQL = `
  id, options, price_cents AS priceCents, compare_at_price_cents AS compareAtPriceCents, stock, sku,
  weight_grams AS weightGrams, chest_cm AS chestCm, waist_cm AS waistCm, hips_cm AS hipsCm, foot_cm AS footCm`;

/** Two variants of a product are the same if their options differ only in order or letter case. */
export function getOptionsKey(options: VariantOptions): string {
  return JSON.stringify(Object.entries(options).sort()).toLowerCase();
}

/** Returns the parameters of the statements that write a variant. */
function encodeVariant({ fields, active }: WrittenVariant, now: string): object {
  const { priceCents, compareAtPriceCents, sale, discount } = fields;
  const schedule: PriceSchedule = { priceCents, compareAtPriceCents, sale, discount };
  return {
    priceSchedule: (removeEndedSale(sale, now) ?? removeEndedSale(discount, now)) && JSON.stringify(schedule),
    options: JSON.stringify(fields.options),
    optionsKey: getOptionsKey(fields.options),
    sku: fields.sku,
    weightGrams: fields.weightGrams,
    active: Number(active),
    ...calculateCurrentPrice(schedule, now),
  };
}

function decodeVariant(row: StoredVariantRow): StoredVariant {
  const { priceCents, compareAtPriceCents, sku, weightGrams, chestCm, waistCm, hipsCm, footCm } = row;
  return {
    id: String(row.id),
    active: row.active === 1,
    stock: row.stock,
    fields: {
      priceCents,
      compareAtPriceCents,
      sku,
      weightGrams,
      options: JSON.parse(row.options) as VariantOptions,
      sale: null,
      discount: null,
      ...(row.priceSchedule !== null && (JSON.parse(row.priceSchedule) as PriceSchedule)),
    },
    measurements: { chestCm, waistCm, hipsCm, footCm },
  };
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
  variant: WrittenVariant,
  now: string,
): string {
  return database.insertRow(
    `INSERT INTO variants (product_id, active, price_cents, compare_at_price_cents, price_schedule, price_changes_at,
       weight_grams, sku, options, options_key)
     VALUES (@productId, @active, @priceCents, @compareAtPriceCents, @priceSchedule, @changesAt, @weightGrams, @sku,
       @options, @optionsKey)`,
    { productId, ...encodeVariant(variant, now) },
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
    .listRows<StoredVariantRow>(
      `SELECT ${VARIANT_COLUMNS_SQL}, active, price_schedule AS priceSchedule
       FROM variants WHERE product_id = @productId ORDER BY id`,
      { productId },
    )
    .map(decodeVariant);
}

/** SQLite checks a UNIQUE constraint row by row, so a key is released before another variant can take it. */
export function releaseOptionsKey(database: Database, variantId: string): void {
  database.runStatement('UPDATE variants SET options_key = id WHERE id = @variantId', { variantId });
}

export function updateVariant(
  database: Database,
  variantId: string,
  variant: WrittenVariant,
  now: string,
): void {
  database.runStatement(
    `UPDATE variants SET active = @active, price_cents = @priceCents, compare_at_price_cents = @compareAtPriceCents,
       price_schedule = @priceSchedule, price_changes_at = @changesAt, weight_grams = @weightGrams, sku = @sku,
       options = @options, options_key = @optionsKey
     WHERE id = @variantId`,
    { variantId, ...encodeVariant(variant, now) },
  );
}

/** Returns a product with a sale that has started or ended since its prices were written. */
export function findProductWithDuePrice(
  database: Database,
  now: string,
): { id: string; storeId: string } | undefined {
  return database.findRow(
    `SELECT CAST(product_id AS TEXT) AS id, CAST(store_id AS TEXT) AS storeId
     FROM variants CROSS JOIN products ON products.id = product_id WHERE price_changes_at <= @now LIMIT 1`,
    { now },
  );
}

export function getVariantIdByOptions(
  database: Database,
  productId: string,
  options: VariantOptions,
): string {
  return database.getRow<{ id: string }>(
    'SELECT CAST(id AS TEXT) AS id FROM variants WHERE product_id = @productId AND options_key = @optionsKey',
    { productId, optionsKey: getOptionsKey(options) },
  ).id;
}
