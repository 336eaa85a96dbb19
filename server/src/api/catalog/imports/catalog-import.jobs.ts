import { enqueueJob, type JobDefinition } from '#jobs/job.js';
import type { StorageContext } from '#storage.js';
import {
  deleteImportPreview,
  findCatalogImport,
  isImportRunning,
  updateImportStatus,
} from './catalog-import.repository.js';
import { continueImport } from './import-writing.service.js';
import { deleteStagingDirectory, getStagingDirectory } from './staged-products.js';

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
      await deleteStagingDirectory(getStagingDirectory(dataDirectory, stagingKey));
    }
  },
};

function endImport(context: StorageContext, payload: ImportPayload, status: 'completed' | 'failed'): void {
  context.database.runTransaction(() => {
    updateImportStatus(context.database, payload.importId, status);
    enqueueJob(context, cleanUpCatalogImportJob, payload);
  });
}

/** Writes a few batches and queues itself for the next, so a shutdown never waits for a whole import. */
export const runCatalogImportJob: JobDefinition<ImportPayload> = {
  type: 'run_catalog_import',
  maxAttemptCount: 4,
  isFailureShownElsewhere: true,
  async runJob(context, payload) {
    const { database } = context;
    const catalogImport = findCatalogImport(database, payload.importId);
    if (catalogImport?.status !== 'running') {
      return;
    }
    const { options, totalCount, processedCount, changes } = catalogImport;
    const progress = await continueImport(context, {
      ...payload,
      options,
      totalCount,
      progress: { processedCount, changes },
    });
    await database.waitUntilWritable();
    if (progress.processedCount === totalCount) {
      endImport(context, payload, 'completed');
    } else {
      enqueueJob(context, runCatalogImportJob, payload);
    }
  },
  handleFinalFailure: (context, payload) => endImport(context, payload, 'failed'),
};
