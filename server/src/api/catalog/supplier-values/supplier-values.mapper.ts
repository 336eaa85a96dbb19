import type { Database } from '#database/database.js';
import { listProductImages } from '../product-images/product-images.repository.js';
import type { StoredProduct } from '../product-writer/stored-products.repository.js';
import type { VariantChange } from '../product-writer/variant-fields.js';
import { removeEndedSale } from '../products/price-schedules.js';
import type { ProductFields } from '../products/products.repository.js';
import type { StoredVariant } from '../products/variants.repository.js';
import type { ProductValues, VariantValues } from './supplier-values.js';

export function readProductValues(database: Database, { id, fields }: StoredProduct): ProductValues {
  return {
    titleEn: fields.title.en,
    titleAr: fields.title.ar,
    descriptionEn: fields.description.en,
    descriptionAr: fields.description.ar,
    categoryId: fields.categoryId,
    attributes: fields.attributes,
    images: listProductImages(database, id).flatMap(({ sourceUrl }) => sourceUrl ?? []),
  };
}

export function mapToProductFields(values: ProductValues): Omit<ProductFields, 'active'> {
  return {
    title: { en: values.titleEn, ar: values.titleAr },
    description: { en: values.descriptionEn, ar: values.descriptionAr },
    categoryId: values.categoryId,
    attributes: values.attributes,
  };
}

export function mapToVariantValues({ fields, active }: StoredVariant, now: string): VariantValues {
  const { options, priceCents, compareAtPriceCents, sale, sku, weightGrams } = fields;
  return {
    options,
    price: { priceCents, compareAtPriceCents },
    sale: removeEndedSale(sale, now),
    sku,
    weightGrams,
    active,
  };
}

export function mapToVariantChange(
  id: string | undefined,
  { price, ...values }: Partial<VariantValues>,
): VariantChange {
  return { id, ...values, ...price };
}
