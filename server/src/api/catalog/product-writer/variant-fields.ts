import type { Measurements, VariantFields } from '../products/variants.repository.js';

/** An undefined field keeps its stored value, or takes its default in a new variant. */
export interface VariantChange extends Partial<VariantFields> {
  /** Absent for a new variant, which needs priceCents. */
  id?: string;
  active?: boolean;
  stock?: number;
  /** The stock that the caller read. Required to change an existing variant's stock. */
  expectedStock?: number;
  measurements?: Measurements;
}

export function createDefaultVariantFields(priceCents: number): VariantFields {
  return {
    options: {},
    priceCents,
    compareAtPriceCents: null,
    sale: null,
    discount: null,
    sku: '',
    weightGrams: null,
  };
}

/** compareAtPriceCents is kept only while it exceeds priceCents. */
export function mergeVariantFields(fields: VariantFields, change: Partial<VariantFields>): VariantFields {
  const {
    options = fields.options,
    priceCents = fields.priceCents,
    compareAtPriceCents = fields.compareAtPriceCents,
    // The supplier's sale belongs to the price that it came with.
    sale = priceCents === fields.priceCents ? fields.sale : null,
    discount = fields.discount,
    sku = fields.sku,
    weightGrams = fields.weightGrams,
  } = change;
  const isDiscounted = compareAtPriceCents !== null && compareAtPriceCents > priceCents;
  return {
    options,
    priceCents,
    compareAtPriceCents: isDiscounted ? compareAtPriceCents : null,
    sale,
    discount,
    sku,
    weightGrams,
  };
}
