import type { JobDefinition } from '#jobs/job.js';
import { insertImageFeatures, isImageIndexed } from './image-features.repository.js';
import type { describeCatalogImage } from './image-search.worker.js';
import { decodeRgbImage } from './rgb-image.js';
import { IMAGE_SEARCH_WORKER_URL } from './worker-urls.js';

/** Triggers on product_images queue it. One runs at a time, so a search waits for at most one image. */
export const indexProductImageJob: JobDefinition<{ url: string }> = {
  type: 'index_product_image',
  async runJob({ database, mediaStore, workerPools }, { url }) {
    if (isImageIndexed(database, url)) {
      return;
    }
    const content = await mediaStore.readImage(url, 'medium');
    if (content === undefined) {
      return;
    }
    const image = await decodeRgbImage(content);
    const features = await workerPools.runTask<typeof describeCatalogImage>(
      IMAGE_SEARCH_WORKER_URL,
      'describeCatalogImage',
      image,
    );
    insertImageFeatures(database, url, features);
  },
};
