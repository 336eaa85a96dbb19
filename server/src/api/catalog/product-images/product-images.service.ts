import { markMediaAttached } from '#api/platform/media/media.repository.js';
import { storeImage } from '#api/platform/media/media.service.js';
import type { Database } from '#database/database.js';
import { enqueueJob, type JobType } from '#jobs/job.js';
import type { JobPriority } from '#jobs/jobs.repository.js';
import type { StorageContext } from '#storage.js';
import { publishProductChange } from '../products/product-publishing.service.js';
import { type ProductImage, updateProductImageDownload } from './product-images.repository.js';

/** Photo search runs this job, which skips an image that is already indexed. */
export const imageIndexingJobType: JobType<{ url: string }> = { type: 'index_product_image' };

/** Every product's cover, at position 0, is downloaded and indexed before any product's second image. */
export function getImageJobPriority(position: number): JobPriority {
  return position === 0 ? 'high' : 'normal';
}

export function enqueueImageIndexing(context: StorageContext, url: string, position: number): void {
  enqueueJob(context, imageIndexingJobType, { url }, { priority: getImageJobPriority(position) });
}

/** Stores content as the copy of an imported image. */
export async function copyProductImage(
  context: StorageContext,
  image: ProductImage,
  content: Buffer,
): Promise<void> {
  const { database } = context;
  const mediaUrl = await storeImage(context, { ownerId: null, purpose: 'product' }, content);
  await database.waitUntilWritable();
  database.runTransaction(() => {
    if (updateProductImageDownload(database, { id: image.id, mediaUrl, downloadError: null })) {
      markMediaAttached(database, mediaUrl);
      enqueueImageIndexing(context, mediaUrl, image.position);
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
