import { enqueueJob, type JobDefinition } from '#jobs/job.js';
import type { StorageContext } from '#storage.js';
import {
  deleteImportPreview,
  findCatalogImport,
  isImportRunning,
  updateImportProgress,
  updateImportStatus,
} from './catalog-import.repository.js';
import { writeProducts } from './import-batches.service.js';
import { deleteStagedProducts, getStagingDirectory, readStagedProducts } from './staged-products.js';

interface ImportPayload {
  importId: string;
  stagingKey: string;
}

/** Discards a preview that was never started, and the staged products of any import that is not running. */
export const cleanUpCatalogImportJob: JobDefinition<{ stagingKey: string }> = {
  type: 'clean_up_catalog_import',
  async runJob({ database, dataDirectory }, { stagingKey }) {
    deleteImportPreview(database, stagingKey);
    if (!isImportRunning(database, stagingKey)) {
      await deleteStagedProducts(getStagingDirectory(dataDirectory, stagingKey));
    }
  },
};

function endImport(context: StorageContext, payload: ImportPayload, status: 'completed' | 'failed'): void {
  context.database.runTransaction(() => {
    updateImportStatus(context.database, payload.importId, status);
    enqueueJob(context, cleanUpCatalogImportJob, payload);
  });
}

/** Imports one staged file and queues itself for the next, so a shutdown never waits for a whole import. */
export const runCatalogImportJob: JobDefinition<ImportPayload> = {
  type: 'run_catalog_import',
  maxAttemptCount: 4,
  isFailureShownElsewhere: true,
  async runJob(context, payload) {
    const { database, dataDirectory } = context;
    const catalogImport = findCatalogImport(database, payload.importId);
    if (catalogImport?.status !== 'running') {
      return;
    }
    const { options, processedCount, totalCount, changes } = catalogImport;
    if (processedCount === totalCount) {
      endImport(context, payload, 'completed');
      return;
    }
    const products = await readStagedProducts(
      getStagingDirectory(dataDirectory, payload.stagingKey),
      processedCount,
    );
    await writeProducts(context, products, {
      options,
      progress: { processedCount, changes },
      onProgress: (progress) => updateImportProgress(database, payload.importId, progress),
    });
    await database.waitUntilWritable();
    enqueueJob(context, runCatalogImportJob, payload);
  },
  handleFinalFailure: (context, payload) => endImport(context, payload, 'failed'),
};
