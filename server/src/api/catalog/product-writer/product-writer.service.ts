import { attachMedia } from '#api/platform/media/media.service.js';
import { getTimestamp } from '#clock.js';
import type { StorageContext } from '#storage.js';
import { insertProductImage } from '../product-images/product-images.repository.js';
import { publishProductChange } from '../products/product-publishing.service.js';
import { insertProduct, type NewProduct } from '../products/products.repository.js';
import { adjustStock } from '../inventory/stock.repository.js';
import {
  insertVariant,
  type Measurements,
  updateVariantMeasurements,
  type VariantFields,
} from '../products/variants.repository.js';

export interface NewVariant extends VariantFields {
  stock: number;
  measurements?: Measurements;
}

export interface ProductCreation extends NewProduct {
  images: string[];
  variants: NewVariant[];
}

/** Returns the new product's id. */
export function createProduct({ database, clock }: StorageContext, product: ProductCreation): string {
  const createdAt = getTimestamp(clock);
  return database.runTransaction(() => {
    const productId = insertProduct(database, product, createdAt);
    for (const { stock, measurements, ...fields } of product.variants) {
      const variantId = insertVariant(database, productId, fields);
      adjustStock(database, {
        variantId,
        quantityChange: stock,
        reason: 'operator',
        orderId: null,
        createdAt,
      });
      if (measurements !== undefined) {
        updateVariantMeasurements(database, variantId, measurements);
      }
    }
    for (const [position, url] of product.images.entries()) {
      attachMedia(database, { url, ownerId: null, purpose: 'product' }, `images.${position}`);
      insertProductImage(database, { productId, position, mediaUrl: url, sourceUrl: null });
    }
    publishProductChange(database, productId);
    return productId;
  });
}
