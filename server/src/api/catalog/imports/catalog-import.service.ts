import { randomUUID } from 'node:crypto';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { DAY_MS, getTimestamp } from '#clock.js';
import type { Database } from '#database/database.js';
import { ApiError, type ErrorCode, requireFound } from '#http/api-error.js';
import type { UploadedFile } from '#http/route.js';
import { enqueueJob } from '#jobs/job.js';
import type { StorageContext } from '#storage.js';
import { defineWorkerTask, type WorkerModule } from '#workers/worker-task.js';
import { assertCategoryExists } from '../categories/categories.service.js';
import { getStorePricing, updateStorePricing } from '../stores/store-settings.repository.js';
import { findOrCreateStore } from '../stores/stores.service.js';
import { cleanUpCatalogImportJob, runCatalogImportJob } from './catalog-import.jobs.js';
import {
  findCatalogImport,
  getStagingKey,
  hasRunningImport,
  insertCatalogImport,
  markImportRunning,
  updateColumnMapping,
  updateImportProgress,
} from './catalog-import.repository.js';
import type { CatalogImport, ImportOptions, ImportOptionsInput } from './catalog-import.schema.js';
import type * as importExports from './catalog-import.worker.js';
import type { StagedCatalog } from './catalog-import.worker.js';
import { createFileError } from './import-limits.js';
import { NO_CHANGES } from './planning/plan.js';
import { deleteStagingDirectory, getStagingDirectory } from './staged-products.js';

const importWorker: WorkerModule<typeof importExports> = {
  url: new URL('./catalog-import.worker.js', import.meta.url),
  threadLifetime: 'temporary',
};
const runStagingTask = defineWorkerTask(importWorker, 'stageCatalog');

export function getCatalogImport(database: Database, importId: string): CatalogImport {
  return requireFound(findCatalogImport(database, importId), `catalogue import ${importId}`);
}

/** An ApiError loses its class between threads. */
function restoreStagingError(error: Error & { code?: string; extensions?: Record<string, unknown> }): Error {
  if (error.code === 'ERR_WORKER_OUT_OF_MEMORY') {
    return createFileError(
      'One product or worksheet of the file is too large to read. Split it, or save it as "CSV UTF-8".',
    );
  }
  return error.extensions === undefined
    ? error
    : new ApiError(error.code as ErrorCode, error.message, error.extensions);
}

/** Parses a file and forecasts its import. Its products stay staged for a day, and the catalogue stays as it is. */
export async function stageCatalogFile(
  context: StorageContext,
  source: { filePath: string } | { content: Buffer },
  input: ImportOptionsInput,
): Promise<StagedCatalog & { stagingKey: string }> {
  const { database, dataDirectory, workerPools, clock } = context;
  assertCategoryExists(database, input.categoryId);
  const stagingKey = randomUUID();
  const stagingDirectory = getStagingDirectory(dataDirectory, stagingKey);
  // Queued first, so that a crash during staging leaves no files behind.
  enqueueJob(context, cleanUpCatalogImportJob, { stagingKey }, { delayMs: DAY_MS });
  try {
    await mkdir(stagingDirectory, { recursive: true });
    const isUpload = 'content' in source;
    const filePath = isUpload ? path.join(stagingDirectory, 'upload') : source.filePath;
    if (isUpload) {
      await writeFile(filePath, source.content);
    }
    const request = {
      filePath,
      stagingDirectory,
      input,
      allowsImagePaths: !isUpload,
      now: getTimestamp(clock),
    };
    return { ...(await runStagingTask(workerPools, request)), stagingKey };
  } catch (error) {
    await deleteStagingDirectory(stagingDirectory);
    throw restoreStagingError(error as Error);
  }
}

export async function previewCatalogImport(
  context: StorageContext,
  file: UploadedFile,
  input: ImportOptionsInput,
): Promise<CatalogImport> {
  const { database, clock } = context;
  const stagedCatalog = await stageCatalogFile(context, file, input);
  await database.waitUntilWritable();
  const importId = insertCatalogImport(database, {
    ...stagedCatalog,
    fileName: file.name,
    createdAt: getTimestamp(clock),
  });
  return getCatalogImport(database, importId);
}

/** Refuses to undo a change of pricing that was made after the preview. */
function applyPricing(database: Database, storeId: string, options: ImportOptions): void {
  const stored = getStorePricing(database, storeId);
  const isExpected = [options, options.storePricing].some(
    (pricing) =>
      pricing?.priceMultiplier === stored.priceMultiplier && pricing.priceRounding === stored.priceRounding,
  );
  if (stored.priceMultiplier !== null && !isExpected) {
    throw new ApiError(
      'price_changed',
      "the store's pricing has changed since the preview; preview the file again",
    );
  }
  updateStorePricing(database, storeId, {
    ...stored,
    priceMultiplier: options.priceMultiplier,
    priceRounding: options.priceRounding,
  });
}

/** Creates the store if need be, and makes it remember the file's pricing and columns. Returns how many products to write. */
export function prepareImport(
  database: Database,
  { options, report, totalCount }: StagedCatalog,
  deactivatesMissingProducts: boolean,
): number {
  return database.runTransaction(() => {
    if (hasRunningImport(database, options.storeName)) {
      throw new ApiError('invalid_state', `another import into store "${options.storeName}" is running`);
    }
    const storeId = findOrCreateStore(database, options.storeName);
    if (report.format !== 'wislet') {
      applyPricing(database, storeId, options);
    }
    if (options.columnMapping !== undefined) {
      updateColumnMapping(database, storeId, options.columnMapping);
    }
    return totalCount + (deactivatesMissingProducts ? report.missingProductCount : 0);
  });
}

export function startCatalogImport(
  context: StorageContext,
  importId: string,
  deactivatesMissingProducts: boolean,
): CatalogImport {
  const { database } = context;
  return database.runTransaction(() => {
    const preview = getCatalogImport(database, importId);
    if (preview.status !== 'previewed') {
      throw new ApiError(
        'invalid_state',
        `catalogue import ${importId} has status ${preview.status}, expected previewed`,
      );
    }
    markImportRunning(database, importId, prepareImport(database, preview, deactivatesMissingProducts));
    updateImportProgress(database, importId, { processedCount: 0, changes: NO_CHANGES });
    enqueueJob(context, runCatalogImportJob, { importId, stagingKey: getStagingKey(database, importId) });
    return getCatalogImport(database, importId);
  });
}
