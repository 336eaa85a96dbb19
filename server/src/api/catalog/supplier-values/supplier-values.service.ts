import { getTimestamp } from '#clock.js';
import { requireFound } from '#http/api-error.js';
import type { StorageContext } from '#storage.js';
import { Multimap } from '#text/multimap.js';
import { getStoredProduct, updateProduct } from '../product-writer/product-writer.service.js';
import { listStoredVariants, type StoredVariant } from '../products/variants.repository.js';
import { pickFields } from './supplier-values.js';
import {
  mapToProductFields,
  mapToVariantChange,
  mapToVariantValues,
  readProductValues,
} from './supplier-values.mapper.js';
import { findSupplierProduct, getSupplierVariants } from './supplier-values.repository.js';
import type { SupplierDifference, SupplierValueSelection } from './supplier-values.schema.js';
import { describeDifferences, formatVariantName, type ValueDifference } from './value-differences.js';

function mapDifference(
  { field, oldValue, newValue }: ValueDifference<SupplierDifference['field']>,
  variant?: StoredVariant,
): SupplierDifference {
  return {
    field,
    variantId: variant?.id ?? null,
    variantName: formatVariantName(variant?.fields.options ?? {}),
    currentValue: oldValue,
    supplierValue: newValue,
  };
}

/** Lists the fields whose value is an operator's instead of the supplier's. */
export function listSupplierDifferences(
  { database, clock }: StorageContext,
  productId: string,
): SupplierDifference[] {
  const product = getStoredProduct(database, productId);
  const supplierValues = findSupplierProduct(database, productId);
  if (supplierValues === undefined) {
    return [];
  }
  const now = getTimestamp(clock);
  const supplierVariantsById = getSupplierVariants(database, productId, now);
  const variantDifferences = listStoredVariants(database, productId).flatMap((variant) => {
    const values = mapToVariantValues(variant, now);
    const differences = describeDifferences(values, supplierVariantsById.get(variant.id)?.values ?? values);
    return differences.map((difference) => mapDifference(difference, variant));
  });
  const productDifferences = describeDifferences(readProductValues(database, product), supplierValues).map(
    (difference) => mapDifference(difference),
  );
  // A translation or weight that the supplier never gave is an addition, and has no supplier's value to offer.
  return [...productDifferences, ...variantDifferences].filter(({ supplierValue }) => supplierValue !== '');
}

/** Gives the selected fields the supplier's values, so that later imports update them again. */
export function restoreSupplierValues(
  context: StorageContext,
  productId: string,
  selection: SupplierValueSelection,
): void {
  const { database, clock } = context;
  const fieldsByVariantId = new Multimap<string | null, string>();
  selection.fields.forEach(({ variantId, field }) => fieldsByVariantId.add(variantId, field));

  database.runTransaction(() => {
    const product = getStoredProduct(database, productId);
    const supplierValues = requireFound(
      findSupplierProduct(database, productId),
      `the supplier's record of product ${productId}`,
    );
    const restoredValues = pickFields(supplierValues, fieldsByVariantId.get(null));
    updateProduct(context, { storeId: product.storeId, source: 'operator' }, productId, {
      fields: mapToProductFields({ ...readProductValues(database, product), ...restoredValues }),
      imageSources: restoredValues.images,
      variants: [...getSupplierVariants(database, productId, getTimestamp(clock))].map(([id, { values }]) =>
        mapToVariantChange(id, pickFields(values, fieldsByVariantId.get(id))),
      ),
    });
  });
}
