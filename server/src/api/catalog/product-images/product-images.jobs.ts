import { ApiError } from '#http/api-error.js';
import { enqueueJob, type JobDefinition } from '#jobs/job.js';
import type { StorageContext } from '#storage.js';
import { isHttpUrl } from './image-sources.js';
import {
  findProductImage,
  listProductImages,
  updateProductImageDownload,
} from './product-images.repository.js';
import { copyProductImage, recordImageFailure } from './product-images.service.js';

export const downloadProductImageJob: JobDefinition<{ imageId: string }> = {
  type: 'download_product_image',
  getConcurrency: ({ config }) => config.imageDownloadConcurrency,
  async runJob(context, { imageId }) {
    const image = findProductImage(context.database, imageId);
    if (image === undefined || image.sourceUrl === null || image.mediaUrl !== null) {
      return;
    }
    try {
      await copyProductImage(context, image, await context.imageDownloader.downloadImage(image.sourceUrl));
    } catch (error) {
      recordImageFailure(context.database, imageId, error);
      const isPermanent = error instanceof ApiError && error.code === 'invalid_image';
      if (!isPermanent) {
        throw error;
      }
    }
  },
};

/** Every product's cover, at position 0, downloads before any product's second image. */
export function enqueueImageDownload(context: StorageContext, imageId: string, position: number): void {
  enqueueJob(context, downloadProductImageJob, { imageId }, { priority: position === 0 ? 'high' : 'normal' });
}

/** Returns the number of downloads queued. */
export function retryFailedImageDownloads(context: StorageContext, productIds: string[]): number {
  const { database } = context;
  return database.runTransaction(() => {
    const failedImages = productIds
      .flatMap((productId) => [...listProductImages(database, productId).entries()])
      .filter(([, image]) => image.downloadError !== null && isHttpUrl(image.sourceUrl ?? ''));
    for (const [position, { id }] of failedImages) {
      updateProductImageDownload(database, { id, mediaUrl: null, downloadError: null });
      enqueueImageDownload(context, id, position);
    }
    return failedImages.length;
  });
}
