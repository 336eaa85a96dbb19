import { readFile } from 'node:fs/promises';
import type { StorageContext } from '#storage.js';
import { defineWorkerTask, type WorkerModule } from '#workers/worker-task.js';
import { getStore } from '../stores/stores.service.js';
import type * as workerExports from './product-export.worker.js';

const exportWorker: WorkerModule<typeof workerExports> = {
  url: new URL('./product-export.worker.js', import.meta.url),
  threadLifetime: 'temporary',
};
const runExportTask = defineWorkerTask(exportWorker, 'buildProductExport');

const TEMPLATE_URL = new URL('../../../../assets/import-template.csv', import.meta.url);

/** Returns the store's products as a CSV file that an import reads back. */
export async function exportStoreProducts(
  { database, workerPools }: StorageContext,
  storeId: string,
): Promise<Buffer> {
  const content = await runExportTask(workerPools, getStore(database, storeId).id);
  return Buffer.from(content.buffer, content.byteOffset, content.byteLength);
}

export function readImportTemplate(): Promise<Buffer> {
  return readFile(TEMPLATE_URL);
}
