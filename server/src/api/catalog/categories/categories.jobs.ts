import { enqueueJob, type JobDefinition } from '#jobs/job.js';
import { indexProduct } from '../search-index/search-indexing.service.js';
import { listCategoryProductIds } from './categories.repository.js';

const BATCH_SIZE = 25;

/** The search index holds each product's category names. Each run reindexes one batch and queues the next. */
export const reindexCategoryProductsJob: JobDefinition<{ categoryId: string; afterId: string }> = {
  type: 'republish_category_products',
  runJob(context, { categoryId, afterId }) {
    const { database } = context;
    database.runTransaction(() => {
      const productIds = listCategoryProductIds(database, { categoryId, afterId, limit: BATCH_SIZE });
      for (const productId of productIds) {
        indexProduct(database, productId);
      }
      const lastId = productIds[BATCH_SIZE - 1];
      if (lastId !== undefined) {
        enqueueJob(context, reindexCategoryProductsJob, { categoryId, afterId: lastId });
      }
    });
  },
};
