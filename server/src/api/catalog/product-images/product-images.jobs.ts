import { writeInBatches } from '#database/write-batches.js';
import { ApiError } from '#http/api-error.js';
import { HostPausedError, PermanentDownloadError } from '#integrations/image-downloader.js';
import { enqueueJob, type JobDefinition } from '#jobs/job.js';
import type { StorageContext } from '#storage.js';
import { isHttpUrl } from './image-sources.js';
import {
  findProductImage,
  listProductImages,
  type ProductImage,
  updateProductImageDownload,
} from './product-images.repository.js';
import { copyProductImage, getImageJobPriority, recordImageFailure } from './product-images.service.js';

export const downloadProductImageJob: JobDefinition<{ imageId: string }> = {
  type: 'download_product_image',
  isFailureShownElsewhere: true,
  getConcurrency: ({ config }) => config.imageDownloadConcurrency,
  async runJob(context, { imageId }) {
    const image = findProductImage(context.database, imageId);
    if (image === undefined || image.sourceUrl === null || image.mediaUrl !== null) {
      return;
    }
    try {
      await copyProductImage(context, image, await context.imageDownloader.downloadImage(image.sourceUrl));
    } catch (error) {
      await context.database.waitUntilWritable();
      if (error instanceof HostPausedError) {
        enqueueImageDownload(context, image, error.delayMs);
        return;
      }
      recordImageFailure(context.database, imageId, error);
      // An ApiError means that the content is not an acceptable image.
      if (!(error instanceof PermanentDownloadError || error instanceof ApiError)) {
        throw error;
      }
    }
  },
};

export function enqueueImageDownload(
  context: StorageContext,
  { id, position }: Pick<ProductImage, 'id' | 'position'>,
  delayMs = 0,
): void {
  enqueueJob(
    context,
    downloadProductImageJob,
    { imageId: id },
    { delayMs, priority: getImageJobPriority(position) },
  );
}

/** Returns the number of downloads queued. */
export function retryFailedImageDownloads(context: StorageContext, productIds: string[]): Promise<number> {
  const { database } = context;
  return writeInBatches(database, productIds, (productId) => {
    const failedImages = listProductImages(database, productId).filter(
      (image) => image.downloadError !== null && isHttpUrl(image.sourceUrl ?? ''),
    );
    for (const image of failedImages) {
      updateProductImageDownload(database, { id: image.id, mediaUrl: null, downloadError: null });
      enqueueImageDownload(context, image);
    }
    return failedImages.length;
  });
}
