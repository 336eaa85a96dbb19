import { markMediaAttached, releaseMedia } from '#api/platform/media/media.repository.js';
import { attachMedia, storeImage } from '#api/platform/media/media.service.js';
import type { Database } from '#database/database.js';
import type { StorageContext } from '#storage.js';
import {
  deleteProductImage,
  insertProductImage,
  listProductImages,
  type ProductImage,
  updateProductImageDownload,
  updateProductImagePosition,
} from './product-images.repository.js';
import { publishProductChange } from '../products/product-publishing.service.js';

export function removeProductImage(database: Database, image: ProductImage): void {
  deleteProductImage(database, image.id);
  if (image.mediaUrl !== null) {
    releaseMedia(database, image.mediaUrl);
  }
}

/** Makes mediaUrls the gallery. Pending downloads follow it; failed downloads are dismissed. */
export function replaceProductImages(database: Database, productId: string, mediaUrls: string[]): void {
  const images = listProductImages(database, productId);
  for (const [index, image] of images.entries()) {
    if (image.mediaUrl === null && image.downloadError === null) {
      updateProductImagePosition(database, image.id, mediaUrls.length + index);
    } else if (image.mediaUrl === null || !mediaUrls.includes(image.mediaUrl)) {
      removeProductImage(database, image);
    }
  }
  for (const [position, mediaUrl] of [...new Set(mediaUrls)].entries()) {
    const image = images.find((candidate) => candidate.mediaUrl === mediaUrl);
    if (image === undefined) {
      attachMedia(database, { url: mediaUrl, ownerId: null, purpose: 'product' }, `images.${position}`);
      insertProductImage(database, { productId, position, mediaUrl, sourceUrl: null });
    } else {
      updateProductImagePosition(database, image.id, position);
    }
  }
}

/** Stores content as the copy of an imported image. */
export async function copyProductImage(
  context: StorageContext,
  image: ProductImage,
  content: Buffer,
): Promise<void> {
  const { database } = context;
  const mediaUrl = await storeImage(context, { ownerId: null, purpose: 'product' }, content);
  database.runTransaction(() => {
    if (updateProductImageDownload(database, { id: image.id, mediaUrl, downloadError: null })) {
      markMediaAttached(database, mediaUrl);
      publishProductChange(database, image.productId);
    }
  });
}

export function recordImageFailure(database: Database, imageId: string, error: unknown): void {
  updateProductImageDownload(database, {
    id: imageId,
    mediaUrl: null,
    downloadError: (error as Error).message,
  });
}
