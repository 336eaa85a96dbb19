import { markMediaAttached } from '#api/platform/media/media.repository.js';
import { storeImage } from '#api/platform/media/media.service.js';
import type { Database } from '#database/database.js';
import { enqueueJob, type JobType } from '#jobs/job.js';
import type { StorageContext } from '#storage.js';
import { publishProductChange } from '../products/product-publishing.service.js';
import { type ProductImage, updateProductImageDownload } from './product-images.repository.js';

/** Photo search runs this job, which skips an image that is already indexed. */
export const imageIndexingJobType: JobType<{ url: string }> = { type: 'index_product_image' };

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
      enqueueJob(context, imageIndexingJobType, { url: mediaUrl });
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
