import type { VariantOptions } from '#api/catalog/products/products.schema.js';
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

/** An option name that a later release learnt to normalise still matches. */
function getMatchingKey(options: VariantOptions): string {
  return getOptionsKey(normalizeOptions(Object.entries(options)));
}

/**
 * Matches by the supplier's options, which an operator may have renamed, and else by the stored ones. An imported
 * variant is dropped if an operator has given its options to a variant that matches another.
 */
export function matchVariants(
  importedVariants: ImportedVariant[],
  storedVariants: KnownVariant[],
): VariantMatch[] {
  const byStoredKey = new Map(
    storedVariants.map((stored) => [getMatchingKey(stored.values.options), stored]),
  );
  const bySupplierKey = new Map(
    storedVariants.flatMap((stored) =>
      stored.supplierVariant ? [[getMatchingKey(stored.supplierVariant.values.options), stored]] : [],
    ),
  );
  const claimedVariants = new Set(
    importedVariants.flatMap(({ options }) => bySupplierKey.get(getOptionsKey(options)) ?? []),
  );
  return importedVariants.flatMap((imported) => {
    const key = getOptionsKey(imported.options);
    const stored = bySupplierKey.get(key) ?? byStoredKey.get(key);
    return stored !== undefined && !bySupplierKey.has(key) && claimedVariants.has(stored)
      ? []
      : { imported, stored };
  });
}
