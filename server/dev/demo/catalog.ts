import { readFileSync } from 'node:fs';
import { createProduct } from '#api/catalog/product-writer/product-writer.service.js';
import type { VariantChange } from '#api/catalog/product-writer/variant-fields.js';
import type { VariantOptions } from '#api/catalog/products/products.schema.js';
import type { Measurements } from '#api/catalog/products/variants.repository.js';
import { insertStore } from '#api/catalog/stores/stores.repository.js';
import type { StoreFields } from '#api/catalog/stores/stores.schema.js';
import { storeImage } from '#api/platform/media/media.service.js';
import { restrictedSharp as sharp } from '#api/platform/media/restricted-sharp.js';
import { convertUsdToCents } from '#money.js';
import type { StorageContext } from '#storage.js';
import type { LocalizedText } from '#text/localized-text.js';
import { readDemoImage } from '../demo-images.js';

const PRODUCT_FILE_NAMES = ['beauty', 'accessories', 'fashion', 'lifestyle', 'home', 'electronics'];
// Storing the images is most of the first start, and takes time in proportion to their area.
const DRAWING_SIDE_PIXELS = 560;
const PHOTO_SIDE_PIXELS = 720;
// The size of libuv's thread pool. A longer queue would delay the supplier import, which runs at the same time.
const IMAGE_CONCURRENCY = 4;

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
  return JSON.parse(readFileSync(new URL(`../demo-catalog/${name}.json`, import.meta.url), 'utf8')) as Item[];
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

export async function readCatalogImage(reference: string): Promise<Buffer> {
  const content = await readDemoImage(reference, DRAWING_SIDE_PIXELS);
  return reference.startsWith('photo:')
    ? sharp(content)
        .resize(PHOTO_SIDE_PIXELS, PHOTO_SIDE_PIXELS, { fit: 'inside' })
        .jpeg({ quality: 92, optimiseCoding: false })
        .toBuffer()
    : content;
}

/** Stores the demo images, and returns the demo products with media URLs in place of image references. */
export async function prepareDemoProducts(context: StorageContext): Promise<DemoProduct[]> {
  const products = PRODUCT_FILE_NAMES.flatMap((name) => readDemoFile<DemoProduct>(name));
  const remainingProducts = products.values();

  async function storeReference(reference: string): Promise<string> {
    return storeImage(context, { ownerId: null, purpose: 'product' }, await readCatalogImage(reference));
  }

  async function storeRemainingImages(): Promise<void> {
    for (const product of remainingProducts) {
      product.images = await Promise.all(product.images.map(storeReference));
    }
  }

  await Promise.all(Array.from({ length: IMAGE_CONCURRENCY }, storeRemainingImages));
  return products;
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
