import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import {
  enqueueImageIndexing,
  imageIndexingJobType,
} from '#api/catalog/product-images/product-images.service.js';
import { HOUR_MS } from '#clock.js';
import type { Database } from '#database/database.js';
import type { JobDefinition } from '#jobs/job.js';
import { hasJob } from '#jobs/jobs.repository.js';
import {
  deleteImageFeatures,
  type ImageBatchRow,
  listIndexedImageBatch,
  listProductImageBatch,
} from './image-features.repository.js';

const BATCH_SIZE = 200;

/** Calls handleImage for each unmatched image. Requests are served between batches. */
async function visitUnmatchedImages<Row extends ImageBatchRow>(
  database: Database,
  listBatch: (database: Database, afterUrl: string, limit: number) => Row[],
  handleImage: (image: Row) => void,
): Promise<void> {
  let afterUrl: string | undefined = '';
  while (afterUrl !== undefined) {
    const batch: Row[] = listBatch(database, afterUrl, BATCH_SIZE);
    await database.waitUntilWritable();
    database.runTransaction(() => batch.filter(({ isUnmatched }) => isUnmatched).forEach(handleImage));
    afterUrl = batch.at(-1)?.url;
    await yieldToEventLoop();
  }
}

/** No foreign key reaches the derived file, and no backup holds it. This job rebuilds it after a restore. */
export const reconcileImageIndexJob: JobDefinition = {
  type: 'reconcile_image_index',
  intervalMs: HOUR_MS,
  async runJob(context) {
    const { database } = context;
    await visitUnmatchedImages(database, listIndexedImageBatch, ({ url }) =>
      deleteImageFeatures(database, url),
    );
    // While indexing is in progress, the images without features are mostly queued already.
    if (!hasJob(database, imageIndexingJobType.type)) {
      await visitUnmatchedImages(database, listProductImageBatch, ({ url, position }) =>
        enqueueImageIndexing(context, url, position),
      );
    }
  },
};
