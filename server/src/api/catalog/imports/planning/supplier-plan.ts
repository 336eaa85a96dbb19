import { mergeSupplierVariant } from '#api/catalog/supplier-values/supplier-values.js';
import type { Database } from '#database/database.js';
import type { ImportedProduct } from '../imported-product.js';
import { overlayVariantValues } from './imported-values.js';
import type { PlanSettings, StockPlan, VariantPlan } from './plan.js';
import { planStock } from './stock-plan.js';
import { type KnownVariant, matchVariants, type VariantMatch } from './variant-matching.js';

function planListedVariant(
  { imported, stored }: VariantMatch,
  stockPlan: StockPlan,
  settings: PlanSettings,
): VariantPlan {
  const previous = stored?.supplierVariant;
  const values = overlayVariantValues(previous?.values, imported, settings);
  const isSoldOut = imported.stock === undefined ? previous?.isSoldOut === true : imported.stock === 0;
  return {
    // A variant that was added by hand has no previous values, and so keeps the operator's.
    ...(stored
      ? mergeSupplierVariant(stored.values, previous?.values ?? values, values)
      : { result: values, conflicts: [] }),
    ...stockPlan,
    stored,
    supplierVariant: { values, price: imported.price, isSoldOut },
  };
}

/** A variant that an operator switched off keeps its record, so it stays off when the supplier has it again. */
function planDroppedVariant(stored: KnownVariant, { hasUnreadableRows }: ImportedProduct): VariantPlan {
  const { values, stock, supplierVariant } = stored;
  if (hasUnreadableRows || supplierVariant?.values.active !== true || !values.active) {
    return { stored, stock, result: values, conflicts: [], supplierVariant };
  }
  return {
    stored,
    stock,
    result: { ...values, active: false },
    conflicts: [],
    supplierVariant: { ...supplierVariant, values: { ...supplierVariant.values, active: false } },
  };
}

/** Plans a supplier's variants, and deactivates those that the supplier no longer lists. */
export function planSupplierVariants(
  database: Database,
  product: ImportedProduct,
  storedVariants: KnownVariant[],
  settings: PlanSettings,
): VariantPlan[] {
  const matches = matchVariants(product.variants, storedVariants);
  const getStockPlan = planStock(database, matches, settings.options.defaultStock);
  const matchedVariants = new Set(matches.map(({ stored }) => stored));
  return [
    ...matches.map((match) => planListedVariant(match, getStockPlan(match), settings)),
    ...storedVariants
      .filter((stored) => !matchedVariants.has(stored))
      .map((stored) => planDroppedVariant(stored, product)),
  ];
}
