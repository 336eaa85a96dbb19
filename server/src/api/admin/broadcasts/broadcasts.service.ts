import { isProductListed } from '#api/catalog/products/products.repository.js';
import { findStoreById } from '#api/catalog/stores/stores.repository.js';
import { getTimestamp } from '#clock.js';
import type { Database } from '#database/database.js';
import { createValidationError } from '#http/api-error.js';
import { enqueueJob } from '#jobs/job.js';
import type { StorageContext } from '#storage.js';
import { sendBroadcastJob } from './broadcasts.jobs.js';
import { getBroadcast, insertBroadcast } from './broadcasts.repository.js';
import type { Broadcast, BroadcastInput } from './broadcasts.schema.js';

function assertStoreExists(database: Database, storeId: string, fieldPath: string): void {
  if (findStoreById(database, storeId) === undefined) {
    throw createValidationError(fieldPath, `store ${storeId} does not exist`);
  }
}

function assertTargetExists(database: Database, target: string): void {
  const [resource, id = ''] = target.split('/');
  if (resource === 'stores') {
    assertStoreExists(database, id, 'target');
  }
  if (resource === 'products' && !isProductListed(database, id)) {
    throw createValidationError('target', `product ${id} is not for sale`);
  }
}

export function createBroadcast(context: StorageContext, input: BroadcastInput): Broadcast {
  const { database, clock } = context;
  return database.runTransaction(() => {
    if (input.storeId !== null) {
      assertStoreExists(database, input.storeId, 'storeId');
    }
    assertTargetExists(database, input.target);
    const broadcastId = insertBroadcast(database, input, getTimestamp(clock));
    enqueueJob(context, sendBroadcastJob, { broadcastId });
    return getBroadcast(database, broadcastId);
  });
}
