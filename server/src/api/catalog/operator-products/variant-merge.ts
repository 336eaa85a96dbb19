import { isDeepStrictEqual } from 'node:util';
import { createValidationError } from '#http/api-error.js';
import { type Merge, mergeFields, mergeValues } from '#merging/merge-values.js';
import { normalizeOptions } from '../products/variant-options.js';
import { getOptionsKey, type Measurements } from '../products/variants.repository.js';
import type { OperatorProduct } from './operator-products.schema.js';
import type { ProductBase, ProductUpdate, VariantChangeInput } from './product-input.schema.js';

type SizeChart = Exclude<ProductUpdate['sizeChart'], undefined>;

function completeMeasurements(measurements: Measurements = {}): Required<Measurements> {
  const { chestCm = null, waistCm = null, hipsCm = null, footCm = null } = measurements;
  return { chestCm, waistCm, hipsCm, footCm };
}

/** Returns the measurements of every variant of product, by its id. */
function keyByVariantId(product: OperatorProduct, chart: SizeChart): Record<string, Required<Measurements>> {
  const rowsById = new Map(chart?.map((row) => [row.variantId, row]));
  return Object.fromEntries(product.variants.map(({ id }) => [id, completeMeasurements(rowsById.get(id))]));
}

export function mergeSizeChart(
  product: OperatorProduct,
  submitted: SizeChart,
  base: SizeChart,
): Merge<SizeChart> {
  const { value, conflicts } = mergeValues(
    {
      base: keyByVariantId(product, base),
      submitted: keyByVariantId(product, submitted),
      stored: keyByVariantId(product, product.sizeChart),
    },
    'sizeChart',
  );
  // The submitted rows stay first, so that an error about one of them names its index. A later row replaces it.
  const rows = Object.entries(value).map(([variantId, measurements]) => ({ variantId, ...measurements }));
  return { value: [...(submitted ?? []), ...rows], conflicts };
}

/** Gives options and measurements the form in which they are stored, so that equal values compare as equal. */
function normalizeVariant({ options, measurements, ...fields }: VariantChangeInput): VariantChangeInput {
  return {
    ...fields,
    ...(options && { options: normalizeOptions(Object.entries(options)) }),
    ...(measurements && { measurements: completeMeasurements(measurements) }),
  };
}

function mergeVariant(
  stored: VariantChangeInput,
  change: VariantChangeInput,
  base: VariantChangeInput & { id: string },
  index: number,
): Merge<VariantChangeInput> {
  const path = `variants.${base.id}`;
  const { value, conflicts } = mergeFields(stored, normalizeVariant(change), normalizeVariant(base), path);
  const { priceUsd = 0, compareAtPriceUsd, measurements } = value;
  // The writer would drop this compare-at price, although its editor may not have seen the price that it fails.
  const isCompareAtEdited = compareAtPriceUsd && compareAtPriceUsd !== stored.compareAtPriceUsd;
  if (conflicts.length === 0 && isCompareAtEdited && compareAtPriceUsd <= priceUsd) {
    throw createValidationError(
      `variants.${index}.compareAtPriceUsd`,
      `must be above the price, now $${priceUsd.toFixed(2)}`,
    );
  }
  return {
    value: {
      ...value,
      ...(base.stock === undefined
        ? { stock: change.stock }
        : { expectedStock: change.expectedStock ?? stored.stock }),
      measurements: isDeepStrictEqual(measurements, stored.measurements) ? undefined : measurements,
    },
    conflicts,
  };
}

/** Returns one change for each of changes. A variant that base does not name is written without a check. */
export function mergeVariantChanges(
  product: OperatorProduct,
  changes: VariantChangeInput[],
  base: ProductBase['variants'] = [],
): Merge<VariantChangeInput[]> {
  const chart = keyByVariantId(product, product.sizeChart);
  const storedVariants = product.variants.map((variant) => ({ ...variant, measurements: chart[variant.id] }));
  const storedById = new Map(storedVariants.map((variant) => [variant.id, variant]));
  const baseById = new Map(base.map((variant) => [variant.id, variant]));
  const changedIds = new Set(changes.map(({ id }) => id));
  const unchangedByOptions = new Map(
    storedVariants
      .filter(({ id }) => !changedIds.has(id))
      .map((variant) => [getOptionsKey(variant.options), variant]),
  );

  const merges = changes.map((change, index): Merge<VariantChangeInput> => {
    if (change.id === undefined) {
      // A repeated request finds the variant that it added.
      const fields = normalizeVariant(change);
      const existing = unchangedByOptions.get(getOptionsKey(fields.options ?? {}));
      const isAdded = existing !== undefined && isDeepStrictEqual(existing, { ...existing, ...fields });
      return { value: isAdded ? { id: existing.id } : change, conflicts: [] };
    }
    const stored = storedById.get(change.id);
    const baseVariant = baseById.get(change.id);
    return stored && baseVariant
      ? mergeVariant(stored, change, baseVariant, index)
      : { value: change, conflicts: [] };
  });
  return { value: merges.map(({ value }) => value), conflicts: merges.flatMap(({ conflicts }) => conflicts) };
}
