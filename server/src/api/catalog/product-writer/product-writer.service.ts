import { isDeepStrictEqual } from 'node:util';
import { getTimestamp } from '#clock.js';
import type { Database } from '#database/database.js';
import { assertFound, createValidationError, requireFound } from '#http/api-error.js';
import type { StorageContext } from '#storage.js';
import { assertCategoryExists } from '../categories/categories.service.js';
import { publishProductChange } from '../products/product-publishing.service.js';
import type { ProductFields } from '../products/products.repository.js';
import { findSearchableText, replaceIndexedTitle } from '../search-index/search-indexing.repository.js';
import { getStore } from '../stores/stores.service.js';
import { replaceImportedImages, replaceProductImages } from './gallery-writer.service.js';
import {
  findStoredProduct,
  insertProduct,
  type ProductClassification,
  type StoredProduct,
  updateProductClassification,
  updateProductFields,
  updateProductTakenDown,
} from './stored-products.repository.js';
import type { VariantChange } from './variant-fields.js';
import { writeVariants } from './variant-writer.service.js';

/** Who writes, and the one store whose products the write can reach. */
export interface WriteScope {
  storeId: string;
  source: 'operator' | 'seller' | 'import';
}

interface ProductParts {
  variants?: VariantChange[];
  /** Media URLs. They replace the gallery. */
  images?: string[];
  /** A supplier's image URLs or file paths. They replace the images of earlier imports. */
  imageSources?: string[];
  classification?: ProductClassification;
}

export interface ProductCreation extends ProductFields, ProductParts {
  /** Unique within the store. An import matches products by it. */
  handle: string;
}

/** An absent member stays as it is. */
export interface ProductChange extends ProductParts {
  fields?: Partial<ProductFields>;
}

export function getStoredProduct(database: Database, productId: string): StoredProduct {
  return requireFound(findStoredProduct(database, productId), `product ${productId}`);
}

export function assertValidFields(database: Database, { title, categoryId }: ProductFields): void {
  if (title.ar === '' && title.en === '') {
    throw createValidationError('title', 'must be given in Arabic or English');
  }
  assertCategoryExists(database, categoryId);
}

function writeProductParts(
  context: StorageContext,
  scope: WriteScope,
  productId: string,
  { variants, images, imageSources, classification }: ProductParts,
): void {
  if (classification !== undefined) {
    updateProductClassification(context.database, productId, classification);
  }
  if (variants !== undefined) {
    writeVariants(context, productId, variants, scope.source);
  }
  if (images !== undefined) {
    replaceProductImages(context, productId, images);
  }
  if (imageSources !== undefined) {
    replaceImportedImages(context, productId, imageSources);
  }
}

/** Returns the new product's id. */
export function createProduct(context: StorageContext, scope: WriteScope, product: ProductCreation): string {
  const { database, clock } = context;
  database.assertInTransaction();
  assertValidFields(database, product);
  const productId = insertProduct(
    database,
    { ...product, storeId: getStore(database, scope.storeId).id },
    getTimestamp(clock),
  );
  replaceIndexedTitle(database, productId, product.title);
  writeProductParts(context, scope, productId, product);
  publishProductChange(database, productId);
  return productId;
}

/** Throws a 404 for a product of any store but the scope's. */
export function updateProduct(
  context: StorageContext,
  scope: WriteScope,
  productId: string,
  change: ProductChange,
): void {
  const { database } = context;
  database.assertInTransaction();
  const stored = findStoredProduct(database, productId);
  assertFound(stored?.storeId === scope.storeId, `product ${productId}`);
  const previousText = findSearchableText(database, productId);
  if (change.fields !== undefined) {
    const fields = { ...stored.fields, ...change.fields };
    assertValidFields(database, fields);
    updateProductFields(database, productId, fields);
    if (fields.active !== stored.fields.active) {
      updateProductTakenDown(database, productId, !fields.active && scope.source !== 'seller');
    }
    if (!isDeepStrictEqual(fields.title, stored.fields.title)) {
      replaceIndexedTitle(database, productId, fields.title);
    }
  }
  writeProductParts(context, scope, productId, change);
  publishProductChange(database, productId, previousText);
}
