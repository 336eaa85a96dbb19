import { imageIndexingJobType } from '#api/catalog/product-images/product-images.service.js';
import type { JobDefinition } from '#jobs/job.js';
import { insertImageFeatures, isImageIndexed } from './image-features.repository.js';
import { INDEXING_THREAD_COUNT, runFeatureExtractionTask } from './image-search.tasks.js';
import { decodeRgbImage } from './rgb-image.js';

export const indexProductImageJob: JobDefinition<{ url: string }> = {
  ...imageIndexingJobType,
  // One more image is decoded meanwhile, so that a thread that finishes does not wait for it.
  getConcurrency: () => INDEXING_THREAD_COUNT + 1,
  async runJob({ database, mediaStore, workerPools }, { url }) {
    if (isImageIndexed(database, url)) {
      return;
    }
    const content = await mediaStore.readImage(url, 'medium');
    if (content === undefined) {
      return;
    }
    const image = await decodeRgbImage(content);
    const features = await runFeatureExtractionTask(workerPools, image);
    await database.waitUntilWritable();
    insertImageFeatures(database, url, features);
  },
};
