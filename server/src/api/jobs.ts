import type { JobDefinition } from '#jobs/job.js';
import { eraseAccountJob } from './account-deletion/account-deletion.jobs.js';
import { truncateWriteAheadLogJob, vacuumDatabaseJob } from './account-deletion/vacuum.jobs.js';
import { deleteExpiredCredentialsJob } from './auth/auth.jobs.js';
import { sendBroadcastJob } from './broadcasts/broadcasts.jobs.js';
import { cleanUpCatalogImportJob, runCatalogImportJob } from './catalog-import/catalog-import.jobs.js';
import { republishCategoryProductsJob } from './categories/categories.jobs.js';
import { indexProductImageJob } from './image-search/image-search.jobs.js';
import { deleteImageFilesJob, deleteUnusedMediaJob } from './media/media.jobs.js';
import { sendDeliverySmsJob } from './orders/orders.jobs.js';
import { downloadProductImageJob } from './products/product-images.jobs.js';

export const jobDefinitions: JobDefinition[] = [
  deleteExpiredCredentialsJob,
  deleteImageFilesJob,
  deleteUnusedMediaJob,
  sendDeliverySmsJob,
  eraseAccountJob,
  vacuumDatabaseJob,
  truncateWriteAheadLogJob,
  indexProductImageJob,
  sendBroadcastJob,
  runCatalogImportJob,
  cleanUpCatalogImportJob,
  downloadProductImageJob,
  republishCategoryProductsJob,
];
