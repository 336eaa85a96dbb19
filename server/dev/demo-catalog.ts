import { readFileSync } from 'node:fs';
import { createProduct } from '#api/catalog/product-writer/product-writer.service.js';
import type { VariantChange } from '#api/catalog/product-writer/variant-fields.js';
import type { VariantOptions } from '#api/catalog/products/products.schema.js';
import type { Measurements } from '#api/catalog/products/variants.repository.js';
import { insertStore } from '#api/catalog/stores/stores.repository.js';
import type { StoreFields } from '#api/catalog/stores/stores.schema.js';
import { storeImage } from '#api/platform/media/media.service.js';
import { convertUsdToCents } from '#money.js';
import type { StorageContext } from '#storage.js';
import type { LocalizedText } from '#text/localized-text.js';
import { readDemoImage } from './demo-images.js';

const PRODUCT_FILE_NAMES = ['beauty', 'accessories', 'fashion', 'lifestyle', 'home', 'electronics'];

interface DemoStore extends Omit<StoreFields, 'logoUrl'> {
  key: string;
}

interface DemoProduct {
  handle: string;
  storeKey: string;
  categoryId: string;
  title: LocalizedText;
  description: LocalizedText;
  attributes: [nameEn: string, nameAr: string, valueEn: string, valueAr: string][];
  images: string[];
  priceUsd: number;
  compareAtPriceUsd?: number;
  weightGrams: number;
  stock: number;
  options?: Record<string, string[]>;
  soldOutSizes?: string[];
  sizeChart?: (Measurements & { size: string })[];
}

function readDemoFile<Item>(name: string): Item[] {
  return JSON.parse(readFileSync(new URL(`demo-catalog/${name}.json`, import.meta.url), 'utf8')) as Item[];
}

function createVariants(product: DemoProduct): VariantChange[] {
  let combinations: VariantOptions[] = [{}];
  for (const [name, values] of Object.entries(product.options ?? {})) {
    combinations = combinations.flatMap((options) => values.map((value) => ({ ...options, [name]: value })));
  }
  return combinations.map((options) => ({
    options,
    sku: [product.handle, ...Object.values(options)].join('-').toUpperCase(),
    priceCents: convertUsdToCents(product.priceUsd),
    compareAtPriceCents:
      product.compareAtPriceUsd === undefined ? null : convertUsdToCents(product.compareAtPriceUsd),
    weightGrams: product.weightGrams,
    stock: product.soldOutSizes?.some((size) => size === options.size) ? 0 : product.stock,
    measurements: product.sizeChart?.find(({ size }) => size === options.size),
  }));
}

/** Stores the demo images, and returns the demo products with media URLs in place of image references. */
export async function prepareDemoProducts(context: StorageContext): Promise<DemoProduct[]> {
  const pendingProducts: Promise<DemoProduct>[] = [];
  for (const product of PRODUCT_FILE_NAMES.flatMap((name) => readDemoFile<DemoProduct>(name))) {
    const pendingUrls: Promise<string>[] = [];
    for (const reference of product.images) {
      pendingUrls.push(
        storeImage(context, { ownerId: null, purpose: 'product' }, await readDemoImage(reference)),
      );
    }
    pendingProducts.push(Promise.all(pendingUrls).then((images) => ({ ...product, images })));
  }
  return Promise.all(pendingProducts);
}

/** Returns the product ids by handle. */
export function createDemoCatalog(context: StorageContext, products: DemoProduct[]): Map<string, string> {
  const productIdsByHandle = new Map<string, string>();
  for (const { key, ...store } of readDemoFile<DemoStore>('stores').reverse()) {
    const storeId = insertStore(context.database, { ...store, logoUrl: null });
    for (const product of products.filter(({ storeKey }) => storeKey === key)) {
      const productId = createProduct(
        context,
        { storeId, source: 'operator' },
        {
          ...product,
          active: true,
          attributes: product.attributes.map(([nameEn, nameAr, valueEn, valueAr]) => ({
            name: { ar: nameAr, en: nameEn },
            value: { ar: valueAr, en: valueEn },
          })),
          variants: createVariants(product),
        },
      );
      productIdsByHandle.set(product.handle, productId);
    }
  }
  return productIdsByHandle;
}
