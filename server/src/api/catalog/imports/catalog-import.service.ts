import { randomUUID } from 'node:crypto';
import { DAY_MS, getTimestamp } from '#clock.js';
import type { Database } from '#database/database.js';
import { ApiError, requireFound } from '#http/api-error.js';
import type { UploadedFile } from '#http/route.js';
import { enqueueJob } from '#jobs/job.js';
import type { StorageContext } from '#storage.js';
import { defineWorkerTask, type WorkerModule } from '#workers/worker-task.js';
import { assertCategoryExists } from '../categories/categories.service.js';
import { cleanUpCatalogImportJob, runCatalogImportJob } from './catalog-import.jobs.js';
import {
  findCatalogImport,
  getStagingKey,
  hasRunningImport,
  insertCatalogImport,
  updateImportProgress,
  updateImportStatus,
} from './catalog-import.repository.js';
import type { CatalogImport, ImportOptions } from './catalog-import.schema.js';
import type * as importExports from './catalog-import.worker.js';
import { NO_CHANGES } from './product-plan.js';
import { getStagingDirectory } from './staged-products.js';

const importWorker: WorkerModule<typeof importExports> = {
  url: new URL('./catalog-import.worker.js', import.meta.url),
  threadLifetime: 'temporary',
};
const runStagingTask = defineWorkerTask(importWorker, 'stageCatalog');

export function getCatalogImport(database: Database, importId: string): CatalogImport {
  return requireFound(findCatalogImport(database, importId), `catalogue import ${importId}`);
}

/** The dry run: it stages the file's products for a day and leaves the catalogue as it is. */
export async function previewCatalogImport(
  context: StorageContext,
  file: UploadedFile,
  options: ImportOptions,
): Promise<CatalogImport> {
  const { database, dataDirectory, workerPools, clock } = context;
  assertCategoryExists(database, options.categoryId);
  const stagingKey = randomUUID();
  // Queued first, so that a crash during staging leaves no files behind.
  enqueueJob(context, cleanUpCatalogImportJob, { stagingKey }, { delayMs: DAY_MS });
  const result = await runStagingTask(workerPools, {
    content: file.content,
    options,
    stagingDirectory: getStagingDirectory(dataDirectory, stagingKey),
  });
  if ('fileError' in result) {
    throw new ApiError('invalid_import_file', result.fileError);
  }
  await database.waitUntilWritable();
  const importId = insertCatalogImport(database, {
    ...result,
    options,
    stagingKey,
    fileName: file.name,
    createdAt: getTimestamp(clock),
  });
  return getCatalogImport(database, importId);
}

export function startCatalogImport(context: StorageContext, importId: string): CatalogImport {
  const { database } = context;
  return database.runTransaction(() => {
    const { status, options } = getCatalogImport(database, importId);
    if (status !== 'previewed') {
      throw new ApiError(
        'invalid_state',
        `catalogue import ${importId} has status ${status}, expected previewed`,
      );
    }
    if (hasRunningImport(database, options.storeName)) {
      throw new ApiError('invalid_state', `another import into store "${options.storeName}" is running`);
    }
    updateImportStatus(database, importId, 'running');
    updateImportProgress(database, importId, { processedCount: 0, changes: NO_CHANGES });
    enqueueJob(context, runCatalogImportJob, { importId, stagingKey: getStagingKey(database, importId) });
    return getCatalogImport(database, importId);
  });
}
