import { randomUUID } from 'node:crypto';
import type { Database } from '#database/database.js';
import { createValidationError, requireFound } from '#http/api-error.js';
import { convertCentsToUsd } from '#money.js';
import type { StorageContext } from '#storage.js';
import { assertCategoryExists } from '../categories/categories.service.js';
import { listProductImages } from '../product-images/product-images.repository.js';
import { replaceProductImages } from '../product-images/product-images.service.js';
import { createProduct } from '../product-writer/product-writer.service.js';
import {
  findStoredProduct,
  type StoredProduct,
  updateProductFields,
} from '../product-writer/stored-products.repository.js';
import { writeVariantChanges } from '../product-writer/variant-writer.service.js';
import { publishProductChange } from '../products/product-publishing.service.js';
import { buildSizeChart } from '../products/size-chart.js';
import { listStoredVariants } from '../products/variants.repository.js';
import { replaceSizeChart } from '../size-guides/size-charts.service.js';
import { getStore } from '../stores/stores.service.js';
import type { OperatorProduct } from './operator-products.schema.js';
import type { ProductInput, ProductUpdate, VariantChange } from './product-input.schema.js';

function getStoredProduct(database: Database, productId: string): StoredProduct {
  return requireFound(findStoredProduct(database, productId), `product ${productId}`);
}

export function getOperatorProduct(database: Database, productId: string): OperatorProduct {
  const { fields, ...product } = getStoredProduct(database, productId);
  const images = listProductImages(database, productId);
  const variants = listStoredVariants(database, productId);
  return {
    ...product,
    ...fields,
    storeName: getStore(database, product.storeId).name,
    images: images.flatMap(({ mediaUrl }) => mediaUrl ?? []),
    pendingImages: images.flatMap(({ mediaUrl, sourceUrl, downloadError }) =>
      mediaUrl === null && sourceUrl !== null ? { sourceUrl, downloadError } : [],
    ),
    sizeChart: buildSizeChart(variants.map(({ id, measurements }) => ({ id, ...measurements }))),
    variants: variants.map(
      ({ id, active, stock, fields: { priceCents, compareAtPriceCents, ...otherFields } }) => ({
        ...otherFields,
        id,
        productId,
        active,
        stock,
        priceUsd: convertCentsToUsd(priceCents),
        compareAtPriceUsd: convertCentsToUsd(compareAtPriceCents),
      }),
    ),
  };
}

export function createOperatorProduct(context: StorageContext, input: ProductInput): OperatorProduct {
  const { database } = context;
  return database.runTransaction(() => {
    assertCategoryExists(database, input.categoryId);
    const storeId = getStore(database, input.storeId).id;
    // The random handle keeps an import from matching the product.
    const productId = createProduct(context, { ...input, storeId, handle: randomUUID(), variants: [] });
    return changeVariants(context, productId, input.variants);
  });
}

export function updateProduct(database: Database, productId: string, update: ProductUpdate): OperatorProduct {
  const { title, description, images, sizeChart, ...otherFields } = update;
  return database.runTransaction(() => {
    const stored = getStoredProduct(database, productId).fields;
    const fields = {
      ...stored,
      ...otherFields,
      title: { ...stored.title, ...title },
      description: { ...stored.description, ...description },
    };
    if (fields.title.ar === '' && fields.title.en === '') {
      throw createValidationError('title', 'must be given in Arabic or English');
    }
    assertCategoryExists(database, fields.categoryId);
    updateProductFields(database, productId, fields);
    if (images !== undefined) {
      replaceProductImages(database, productId, images);
    }
    if (sizeChart !== undefined) {
      replaceSizeChart(database, productId, sizeChart ?? []);
    }
    publishProductChange(database, productId);
    return getOperatorProduct(database, productId);
  });
}

export function changeVariants(
  context: StorageContext,
  productId: string,
  changes: VariantChange[],
): OperatorProduct {
  const { database } = context;
  return database.runTransaction(() => {
    writeVariantChanges(context, getStoredProduct(database, productId).id, changes);
    publishProductChange(database, productId);
    return getOperatorProduct(database, productId);
  });
}
