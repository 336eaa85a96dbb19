import { isDeepStrictEqual } from 'node:util';
import { calculateCurrentPrice, type Price, type Sale } from '../products/price-schedules.js';
import type { ProductAttribute, VariantOptions } from '../products/products.schema.js';
import type { SupplierPrice } from './supplier-prices.js';

// Each member of these two types is one unit of the merge: it is the supplier's or the operator's as a whole.
export interface ProductValues {
  titleEn: string;
  titleAr: string;
  descriptionEn: string;
  descriptionAr: string;
  categoryId: string;
  attributes: ProductAttribute[];
  /** The sources of the imported images. */
  images: string[];
}

export interface VariantValues {
  options: VariantOptions;
  price: Price;
  sale: Sale | null;
  sku: string;
  weightGrams: number | null;
  active: boolean;
}

export interface SupplierVariant {
  values: VariantValues;
  /** What values.price and values.sale were converted from. Absent if no file has had the variant since these records exist. */
  price?: SupplierPrice;
  isSoldOut: boolean;
}

export interface SupplierMerge<Values> {
  result: Values;
  /** The fields that both changed. They keep the operator's value. */
  conflicts: (keyof Values)[];
}

export function listDifferentFields<Values extends object>(first: Values, second: Values): (keyof Values)[] {
  return (Object.keys(first) as (keyof Values)[]).filter(
    (field) => !isDeepStrictEqual(first[field], second[field]),
  );
}

export function pickFields<Values extends object>(
  values: Values,
  fields: readonly PropertyKey[],
): Partial<Values> {
  return Object.fromEntries(
    Object.entries(values).filter(([field]) => fields.includes(field)),
  ) as Partial<Values>;
}

/** Applies to stored what the supplier changed from previous to next, except where an operator edited that field too. */
export function mergeSupplierValues<Values extends object>(
  stored: Values,
  previous: Values,
  next: Values,
): SupplierMerge<Values> {
  const changedFields = listDifferentFields(previous, next).filter(
    (field) => !isDeepStrictEqual(stored[field], next[field]),
  );
  const conflicts = changedFields.filter((field) => !isDeepStrictEqual(stored[field], previous[field]));
  const appliedFields = changedFields.filter((field) => !conflicts.includes(field));
  return { result: { ...stored, ...pickFields(next, appliedFields) }, conflicts };
}

/** A supplier's sale never undercuts a price that an operator has set. */
export function mergeSupplierVariant(
  stored: VariantValues,
  previous: VariantValues,
  next: VariantValues,
): SupplierMerge<VariantValues> {
  const { result, conflicts } = mergeSupplierValues(stored, previous, next);
  const isSaleRefused =
    result.sale !== null && result.sale !== stored.sale && result.price.priceCents !== next.price.priceCents;
  return isSaleRefused
    ? { result: { ...result, sale: stored.sale }, conflicts: [...conflicts, 'sale'] }
    : { result, conflicts };
}

/** The price at now, without any sale of an operator's. */
export function calculatePriceCents({ price, sale }: VariantValues, now: string): number {
  return calculateCurrentPrice({ ...price, sale, discount: null }, now).priceCents;
}
