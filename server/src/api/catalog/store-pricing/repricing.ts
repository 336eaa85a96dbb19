import type { Database } from '#database/database.js';
import { listStoredVariants } from '../products/variants.repository.js';
import { applySupplierPrice, type PriceRule } from '../supplier-values/supplier-prices.js';
import {
  mergeSupplierVariant,
  type SupplierMerge,
  type SupplierVariant,
  type VariantValues,
} from '../supplier-values/supplier-values.js';
import { mapToVariantValues } from '../supplier-values/supplier-values.mapper.js';
import { getSupplierVariants } from '../supplier-values/supplier-values.repository.js';

export interface VariantRepricing extends SupplierMerge<VariantValues> {
  id: string;
  stored: VariantValues;
  supplierVariant: SupplierVariant;
}

/** Returns an entry for each variant that has a supplier's price. */
export function planRepricing(
  database: Database,
  productId: string,
  rule: PriceRule,
  now: string,
): VariantRepricing[] {
  const supplierVariantsById = getSupplierVariants(database, productId, now);
  return listStoredVariants(database, productId).flatMap((variant) => {
    const previous = supplierVariantsById.get(variant.id);
    if (previous?.price === undefined) {
      return [];
    }
    const stored = mapToVariantValues(variant, now);
    const values = applySupplierPrice(previous.values, previous.price, rule, now);
    return {
      id: variant.id,
      stored,
      supplierVariant: { ...previous, values },
      ...mergeSupplierVariant(stored, previous.values, values),
    };
  });
}
