import { randomUUID } from 'node:crypto';
import {
  createProduct,
  type NewVariant,
  type ProductCreation,
} from '#api/catalog/product-writer/product-writer.service.js';
import { getProduct } from '#api/catalog/products/products.service.js';
import { insertStore } from '#api/catalog/stores/stores.repository.js';
import type { StoreFields } from '#api/catalog/stores/stores.schema.js';
import type { TestServer } from './test-server.js';

export function createTestStore(server: TestServer, fields: Partial<StoreFields> = {}) {
  return insertStore(server.context.database, {
    name: `Store ${randomUUID()}`,
    logoUrl: null,
    country: 'TR',
    isLocal: false,
    minLeadTimeDays: 10,
    maxLeadTimeDays: 14,
    ...fields,
  });
}

export type TestProductFields = Partial<Omit<ProductCreation, 'variants'>> & {
  variants?: Partial<NewVariant>[];
};

/** Returns the product as `GET /products/:id` does. By default it has one $10 variant with stock 100. */
export function createTestProduct(
  server: TestServer,
  { variants = [{}], ...fields }: TestProductFields = {},
) {
  const productId = createProduct(server.context, {
    handle: randomUUID(),
    categoryId: 'tops',
    title: { en: 'Linen shirt', ar: 'قميص كتان' },
    description: { en: '', ar: '' },
    attributes: [],
    active: true,
    images: [],
    ...fields,
    storeId: fields.storeId ?? createTestStore(server),
    variants: variants.map((variant) => ({
      options: {},
      priceCents: 1000,
      compareAtPriceCents: null,
      sku: '',
      weightGrams: null,
      stock: 100,
      ...variant,
    })),
  });
  return getProduct(server.context.database, productId);
}

export function createTestVariant(server: TestServer, variant: Partial<NewVariant> = {}) {
  return createTestProduct(server, { variants: [variant] }).variants[0];
}

export function getVariantStock(server: TestServer, variantId: string) {
  return server.context.database.getRow<{ stock: number }>(
    'SELECT stock FROM variants WHERE id = @variantId',
    { variantId },
  ).stock;
}

export function setVariantColumn(
  server: TestServer,
  variantId: string,
  column: 'price_cents' | 'stock' | 'active',
  value: number,
) {
  server.context.database.runStatement(`UPDATE variants SET ${column} = @value WHERE id = @variantId`, {
    variantId,
    value,
  });
}
