import { randomUUID } from 'node:crypto';
import type { Database } from '#database/database.js';
import { convertCentsToUsd, convertUsdToCents } from '#money.js';
import type { StorageContext } from '#storage.js';
import { listProductImages } from '../product-images/product-images.repository.js';
import {
  createProduct,
  getStoredProduct,
  updateProduct,
  type WriteScope,
} from '../product-writer/product-writer.service.js';
import type { VariantChange } from '../product-writer/variant-fields.js';
import { convertDiscountToSale, type Sale } from '../products/price-schedules.js';
import { buildSizeChart } from '../products/size-chart.js';
import { normalizeOptions } from '../products/variant-options.js';
import { listStoredVariants } from '../products/variants.repository.js';
import { planSizeChart } from '../size-guides/size-charts.service.js';
import { getStore } from '../stores/stores.service.js';
import type { OperatorProduct } from './operator-products.schema.js';
import type { ProductInput, ProductUpdate, VariantChangeInput } from './product-input.schema.js';
import { mergeProductUpdate } from './product-merge.js';

function mapSale(sale: Sale | null): OperatorProduct['variants'][number]['sale'] {
  return (
    sale && { priceUsd: convertCentsToUsd(sale.priceCents), startsAt: sale.startsAt, endsAt: sale.endsAt }
  );
}

export function getOperatorProduct(database: Database, productId: string): OperatorProduct {
  const { fields, handle, ...product } = getStoredProduct(database, productId);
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
    variants: variants.map(({ id, active, stock, fields: variant }) => ({
      id,
      productId,
      active,
      stock,
      options: variant.options,
      sku: variant.sku,
      weightGrams: variant.weightGrams,
      priceUsd: convertCentsToUsd(variant.priceCents),
      compareAtPriceUsd: convertCentsToUsd(variant.compareAtPriceCents),
      sale: mapSale(convertDiscountToSale(variant)),
      supplierSale: mapSale(variant.sale),
    })),
  };
}

function mapVariantChangeInput({
  options,
  priceUsd,
  compareAtPriceUsd,
  ...fields
}: VariantChangeInput): VariantChange {
  return {
    ...fields,
    options: options && normalizeOptions(Object.entries(options)),
    priceCents: priceUsd && convertUsdToCents(priceUsd),
    compareAtPriceCents: compareAtPriceUsd && convertUsdToCents(compareAtPriceUsd),
  };
}

/** An operator can write in every store, so the scope is the product's own store. */
export function getOperatorScope({ storeId }: { storeId: string }): WriteScope {
  return { storeId, source: 'operator' };
}

export function createOperatorProduct(
  context: StorageContext,
  input: ProductInput,
  source: WriteScope['source'] = 'operator',
): OperatorProduct {
  const { database } = context;
  return database.runTransaction(() => {
    const productId = createProduct(
      context,
      { storeId: input.storeId, source },
      {
        ...input,
        // A random handle matches no imported product.
        handle: randomUUID(),
        variants: input.variants.map(mapVariantChangeInput),
      },
    );
    return getOperatorProduct(database, productId);
  });
}

export function updateOperatorProduct(
  context: StorageContext,
  productId: string,
  update: ProductUpdate,
  source: WriteScope['source'] = 'operator',
): OperatorProduct {
  const { database } = context;
  return database.runTransaction(() => {
    const stored = getStoredProduct(database, productId);
    const scope = { storeId: stored.storeId, source };
    const { title, description, images, sizeChart, variants, base, ...otherFields } = update.base
      ? mergeProductUpdate(getOperatorProduct(database, productId), update)
      : update;
    if (sizeChart !== undefined) {
      updateProduct(context, scope, productId, {
        variants: planSizeChart(database, productId, sizeChart ?? []),
      });
    }
    updateProduct(context, scope, productId, {
      fields: {
        ...otherFields,
        title: { ...stored.fields.title, ...title },
        description: { ...stored.fields.description, ...description },
      },
      images,
      variants: variants?.map(mapVariantChangeInput),
    });
    return getOperatorProduct(database, productId);
  });
}

export function changeVariants(
  context: StorageContext,
  productId: string,
  changes: VariantChangeInput[],
): OperatorProduct {
  const { database } = context;
  return database.runTransaction(() => {
    const scope = getOperatorScope(getStoredProduct(database, productId));
    updateProduct(context, scope, productId, { variants: changes.map(mapVariantChangeInput) });
    return getOperatorProduct(database, productId);
  });
}
