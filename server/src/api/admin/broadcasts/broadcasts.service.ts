import { findCategoryById } from '#api/catalog/categories/categories.repository.js';
import { isProductListed } from '#api/catalog/products/products.repository.js';
import { findStoreById } from '#api/catalog/stores/stores.repository.js';
import { findCouponById } from '#api/sales/coupons/coupons.repository.js';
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

function assertTargetExists({ database, clock }: StorageContext, target: string): void {
  const [resource, id = ''] = target.split('/');
  if (resource === 'stores') {
    assertStoreExists(database, id, 'target');
  }
  if (resource === 'products' && !isProductListed(database, id)) {
    throw createValidationError('target', `product ${id} is not for sale`);
  }
  if (resource === 'categories' && findCategoryById(database, id) === undefined) {
    throw createValidationError('target', `category ${id} does not exist`);
  }
  if (resource === 'coupons') {
    const status = findCouponById(database, id, getTimestamp(clock))?.status;
    if (status !== 'running' && status !== 'not_started') {
      throw createValidationError('target', `coupon ${id} can no longer be used`);
    }
  }
}

export function createBroadcast(context: StorageContext, input: BroadcastInput): Broadcast {
  const { database, clock } = context;
  return database.runTransaction(() => {
    if (input.storeId !== null) {
      assertStoreExists(database, input.storeId, 'storeId');
    }
    assertTargetExists(context, input.target);
    const broadcastId = insertBroadcast(database, input, getTimestamp(clock));
    enqueueJob(context, sendBroadcastJob, { broadcastId });
    return getBroadcast(database, broadcastId);
  });
}
