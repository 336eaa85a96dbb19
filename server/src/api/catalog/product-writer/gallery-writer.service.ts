import { releaseMedia } from '#api/platform/media/media.repository.js';
import { attachMedia } from '#api/platform/media/media.service.js';
import type { Database } from '#database/database.js';
import type { StorageContext } from '#storage.js';
import { isHttpUrl } from '../product-images/image-sources.js';
import { enqueueImageDownload } from '../product-images/product-images.jobs.js';
import {
  deleteProductImage,
  insertProductImage,
  listProductImages,
  type ProductImage,
  updateProductImagePosition,
} from '../product-images/product-images.repository.js';
import { enqueueImageIndexing } from '../product-images/product-images.service.js';

type GalleryEntry = Pick<ProductImage, 'mediaUrl' | 'sourceUrl'> & { id?: string };

function addImage(
  context: StorageContext,
  productId: string,
  position: number,
  { mediaUrl, sourceUrl }: GalleryEntry,
): void {
  const { database } = context;
  if (mediaUrl !== null) {
    attachMedia(database, { url: mediaUrl, ownerId: null, purpose: 'product' }, `images.${position}`);
    enqueueImageIndexing(context, mediaUrl, position);
  }
  const imageId = insertProductImage(database, { productId, position, mediaUrl, sourceUrl });
  if (sourceUrl !== null && isHttpUrl(sourceUrl)) {
    enqueueImageDownload(context, { id: imageId, position });
  }
}

function removeImage(database: Database, { id, mediaUrl }: ProductImage): void {
  deleteProductImage(database, id);
  if (mediaUrl !== null) {
    releaseMedia(database, mediaUrl);
  }
}

/** selectEntries returns the new gallery, in order: the stored images to keep, and new entries without an id. */
function writeGallery(
  context: StorageContext,
  productId: string,
  selectEntries: (storedImages: ProductImage[]) => GalleryEntry[],
): void {
  const { database } = context;
  const storedImages = listProductImages(database, productId);
  const entries = selectEntries(storedImages);
  for (const image of storedImages.filter((storedImage) => !entries.includes(storedImage))) {
    removeImage(database, image);
  }
  for (const [position, entry] of entries.entries()) {
    if (entry.id === undefined) {
      addImage(context, productId, position, entry);
    } else {
      updateProductImagePosition(database, entry.id, position);
    }
  }
}

/** Makes mediaUrls the gallery. Pending downloads follow it; failed downloads are removed. */
export function replaceProductImages(context: StorageContext, productId: string, mediaUrls: string[]): void {
  writeGallery(context, productId, (images) => [
    ...[...new Set(mediaUrls)].map(
      (mediaUrl) => images.find((image) => image.mediaUrl === mediaUrl) ?? { mediaUrl, sourceUrl: null },
    ),
    ...images.filter((image) => image.mediaUrl === null && image.downloadError === null),
  ]);
}

/** Uploaded images stay, ahead of those from sourceUrls. */
export function replaceImportedImages(
  context: StorageContext,
  productId: string,
  sourceUrls: string[],
): void {
  writeGallery(context, productId, (images) => [
    ...images.filter((image) => image.sourceUrl === null),
    ...sourceUrls.map(
      (sourceUrl) => images.find((image) => image.sourceUrl === sourceUrl) ?? { mediaUrl: null, sourceUrl },
    ),
  ]);
}
