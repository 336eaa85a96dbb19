import { normalizeSizeLabel } from '#api/catalog/products/size-labels.js';
import { normalizeOptions } from '#api/catalog/products/variant-options.js';
import { getOptionsKey } from '#api/catalog/products/variants.repository.js';
import type { SupplierVariant, VariantValues } from '#api/catalog/supplier-values/supplier-values.js';
import type { ImportedVariant } from '../imported-product.js';

export interface KnownVariant {
  id: string;
  values: VariantValues;
  stock: number;
  /** undefined for a variant that was added by hand. */
  supplierVariant: SupplierVariant | undefined;
}

export interface VariantMatch {
  imported: ImportedVariant;
  stored: KnownVariant | undefined;
}

type Identity = Pick<VariantValues, 'options'>;

/** Ignores how option names and sizes are spelled. */
function getLooseKey({ options }: Identity): string {
  const { size = '', ...otherOptions } = normalizeOptions(Object.entries(options));
  return getOptionsKey({ ...otherOptions, size: normalizeSizeLabel(size) });
}

function getExactKey({ options }: Identity): string {
  return getOptionsKey(options);
}

function getSupplierValues({ supplierVariant, values }: KnownVariant): VariantValues {
  return supplierVariant?.values ?? values;
}

/**
 * Matches by the supplier's options, which an operator may have renamed, then by the stored ones, and then despite a new
 * spelling. An imported variant is dropped if an operator has given its options to a variant that matches another.
 */
export function matchVariants(
  importedVariants: ImportedVariant[],
  storedVariants: KnownVariant[],
): VariantMatch[] {
  const matches = importedVariants.map((imported): VariantMatch => ({ imported, stored: undefined }));
  const unmatchedVariants = new Set(storedVariants);

  function matchByKey(
    getKey: (variant: Identity) => string,
    getValues: (stored: KnownVariant) => Identity,
  ): void {
    const variantsByKey = new Map(
      [...unmatchedVariants].map((stored) => [getKey(getValues(stored)), stored]),
    );
    for (const match of variantsByKey.size === 0
      ? []
      : matches.filter(({ stored }) => stored === undefined)) {
      const stored = variantsByKey.get(getKey(match.imported));
      match.stored = stored && unmatchedVariants.delete(stored) ? stored : undefined;
    }
  }

  matchByKey(getExactKey, getSupplierValues);
  matchByKey(getExactKey, ({ values }) => values);
  matchByKey(getLooseKey, getSupplierValues);
  const storedKeys = new Set(storedVariants.map(({ values }) => getExactKey(values)));
  return matches.filter(
    ({ imported, stored }) => stored !== undefined || !storedKeys.has(getExactKey(imported)),
  );
}
