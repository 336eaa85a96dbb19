import { randomUUID } from 'node:crypto';
import { createProduct, type ProductCreation } from '#api/catalog/product-writer/product-writer.service.js';
import type { VariantChange } from '#api/catalog/product-writer/variant-fields.js';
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

export type TestProductFields = Partial<ProductCreation> & { storeId?: string };

/** Returns the product as `GET /products/:id` does. By default it has one $10 variant with stock 100. */
export function createTestProduct(
  server: TestServer,
  { storeId = createTestStore(server), variants = [{}], ...fields }: TestProductFields = {},
) {
  const { database } = server.context;
  const product = {
    handle: randomUUID(),
    categoryId: 'tops',
    title: { en: 'Linen shirt', ar: 'قميص كتان' },
    description: { en: '', ar: '' },
    attributes: [],
    active: true,
    ...fields,
    variants: variants.map((variant) => ({ priceCents: 1000, stock: 100, ...variant })),
  };
  const productId = database.runTransaction(() =>
    createProduct(server.context, { storeId, source: 'operator' }, product),
  );
  return getProduct(database, productId);
}

export function createTestVariant(server: TestServer, variant: Partial<VariantChange> = {}) {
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
