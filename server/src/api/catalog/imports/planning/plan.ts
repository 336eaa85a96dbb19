import { isDeepStrictEqual } from 'node:util';
import type {
  ProductValues,
  SupplierMerge,
  SupplierVariant,
  VariantValues,
} from '#api/catalog/supplier-values/supplier-values.js';
import type { ImportChanges, ImportOptions } from '../catalog-import.schema.js';

export interface PlanSettings {
  /** undefined if the store does not exist yet. */
  storeId: string | undefined;
  options: ImportOptions;
  now: string;
}

export interface StockPlan {
  stock: number;
  /** undefined leaves the stored one. */
  supplierStock?: number | null;
  /** The file gives no count, so stock is the default. */
  isAssumed?: boolean;
}

export interface VariantPlan extends SupplierMerge<VariantValues>, StockPlan {
  /** undefined for a new variant. */
  stored: { id: string; values: VariantValues; stock: number } | undefined;
  /** undefined leaves the stored one. */
  supplierVariant?: SupplierVariant;
}

/** What importing one product changes. A preview describes it; an import writes it. */
export interface ProductPlan extends SupplierMerge<ProductValues> {
  outcome: 'created' | 'updated' | 'unchanged' | 'skipped';
  /** undefined for a new product. */
  stored: { id: string; values: ProductValues } | undefined;
  /** undefined leaves the stored ones. */
  supplierValues?: ProductValues;
  variants: VariantPlan[];
}

export const NO_CHANGES: ImportChanges = {
  createdProductCount: 0,
  updatedProductCount: 0,
  unchangedProductCount: 0,
  deactivatedVariantCount: 0,
};

export function isVariantChanged({ stored, result, stock }: VariantPlan): boolean {
  return stored?.stock !== stock || !isDeepStrictEqual(stored.values, result);
}

export function addPlanToChanges(changes: ImportChanges, { outcome, variants }: ProductPlan): ImportChanges {
  return {
    createdProductCount: changes.createdProductCount + Number(outcome === 'created'),
    updatedProductCount: changes.updatedProductCount + Number(outcome === 'updated'),
    unchangedProductCount: changes.unchangedProductCount + Number(outcome === 'unchanged'),
    deactivatedVariantCount:
      changes.deactivatedVariantCount +
      variants.filter(({ stored, result }) => stored?.values.active && !result.active).length,
  };
}
