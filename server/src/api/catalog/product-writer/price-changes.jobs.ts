import { getTimestamp, MINUTE_MS } from '#clock.js';
import { enqueueJob, type JobDefinition } from '#jobs/job.js';
import { hasJob } from '#jobs/jobs.repository.js';
import { findProductWithDuePrice, listStoredVariants } from '../products/variants.repository.js';
import { updateProduct } from './product-writer.service.js';

const BATCH_SIZE = 25;

/** Starts and ends dated sales. Each run writes one batch and queues the next. */
export const applyDuePricesJob: JobDefinition = {
  type: 'apply_due_prices',
  runJob(context) {
    const { database, clock } = context;
    database.runTransaction(() => {
      for (let count = 0; count < BATCH_SIZE; count++) {
        const product = findProductWithDuePrice(database, getTimestamp(clock));
        if (product === undefined) {
          return;
        }
        // Writing a variant recalculates its current price.
        const variants = listStoredVariants(database, product.id).map(({ id }) => ({ id }));
        updateProduct(context, { storeId: product.storeId, source: 'import' }, product.id, { variants });
      }
      enqueueJob(context, applyDuePricesJob, null);
    });
  },
};

export const checkDuePricesJob: JobDefinition = {
  type: 'check_due_prices',
  intervalMs: MINUTE_MS,
  runJob(context) {
    const { database, clock } = context;
    if (findProductWithDuePrice(database, getTimestamp(clock)) && !hasJob(database, applyDuePricesJob.type)) {
      enqueueJob(context, applyDuePricesJob, null);
    }
  },
};
