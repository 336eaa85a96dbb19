import type { JobDefinition } from '#jobs/job.js';
import { deleteExpiredCredentialsJob } from './accounts/auth/auth.jobs.js';
import { eraseAccountJob } from './admin/account-deletion/account-deletion.jobs.js';
import { truncateWriteAheadLogJob, vacuumDatabaseJob } from './admin/account-deletion/vacuum.jobs.js';
import { sendBroadcastJob } from './admin/broadcasts/broadcasts.jobs.js';
import { reindexCategoryProductsJob } from './catalog/categories/categories.jobs.js';
import { cleanUpCatalogImportJob, runCatalogImportJob } from './catalog/imports/catalog-import.jobs.js';
import { downloadProductImageJob } from './catalog/product-images/product-images.jobs.js';
import { applyDuePricesJob, checkDuePricesJob } from './catalog/product-writer/price-changes.jobs.js';
import {
  repriceStoreProductsJob,
  republishStoreProductsJob,
} from './catalog/store-pricing/store-pricing.jobs.js';
import { indexProductImageJob } from './discovery/image-search/image-search.jobs.js';
import { reconcileImageIndexJob } from './discovery/image-search/index-reconciliation.jobs.js';
import { deleteExpiredKeysJob } from './platform/idempotency/idempotency.jobs.js';
import { deleteImageFilesJob, deleteUnusedMediaJob } from './platform/media/media.jobs.js';
import { checkWishlistAlertsJob, sendWishlistAlertsJob } from './discovery/wishlist/wishlist-alerts.jobs.js';
import { cancelExpiredOrdersJob } from './sales/order-limits/order-expiry.jobs.js';
import { sendDeliverySmsJob } from './sales/order-status/delivery-sms.jobs.js';

export const jobDefinitions: JobDefinition[] = [
  deleteExpiredCredentialsJob,
  deleteExpiredKeysJob,
  deleteImageFilesJob,
  deleteUnusedMediaJob,
  sendDeliverySmsJob,
  cancelExpiredOrdersJob,
  eraseAccountJob,
  vacuumDatabaseJob,
  truncateWriteAheadLogJob,
  indexProductImageJob,
  reconcileImageIndexJob,
  sendBroadcastJob,
  checkWishlistAlertsJob,
  sendWishlistAlertsJob,
  runCatalogImportJob,
  cleanUpCatalogImportJob,
  downloadProductImageJob,
  reindexCategoryProductsJob,
  checkDuePricesJob,
  applyDuePricesJob,
  republishStoreProductsJob,
  repriceStoreProductsJob,
];
