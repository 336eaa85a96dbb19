import type { Database } from '#database/database.js';
import type { AuditedPart } from '#http/route.js';
import type { LocalizedText } from '#text/localized-text.js';
import { listProductCategories } from './operator-products.repository.js';
import type { OperatorProduct } from './operator-products.schema.js';
import { getOperatorProduct } from './operator-products.service.js';

export function getProductSubject({ title }: { title: LocalizedText }): string {
  return title.en || title.ar;
}

/** Returns `3 products`, or undefined for a count of 0. */
export function getCountSubject(count: number, noun: string): string | undefined {
  return count === 0 ? undefined : `${count} ${noun}${count === 1 ? '' : 's'}`;
}

/** Returns the product's own fields, then each variant's. */
export function listProductParts(product: OperatorProduct): AuditedPart[] {
  const { title, description, categoryId, active, attributes, images, pendingImages } = product;
  const measurementsByVariantId = new Map(
    product.sizeChart?.map(({ variantId, ...measurements }) => [variantId, measurements]),
  );
  return [
    { values: { title, description, categoryId, active, attributes, images: [...images, ...pendingImages] } },
    ...product.variants.map(({ id, productId, ...fields }, index) => ({
      name: Object.values(fields.options).join(' / ') || fields.sku || `Variant ${index + 1}`,
      values: { ...fields, ...measurementsByVariantId.get(id) },
    })),
  ];
}

export function readProductParts(database: Database, productId: string): AuditedPart[] {
  return listProductParts(getOperatorProduct(database, productId));
}

export function readProductCategories(database: Database, productIds: string[]): AuditedPart[] {
  return listProductCategories(database, productIds).map(({ title, categoryId }) => ({
    name: title,
    values: { categoryId },
  }));
}
