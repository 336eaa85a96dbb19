import { readFile } from 'node:fs/promises';
import { runCatalogImportJob } from '#api/catalog/imports/catalog-import.jobs.js';
import { previewCatalogImport, startCatalogImport } from '#api/catalog/imports/catalog-import.service.js';
import { downloadProductImageJob } from '#api/catalog/product-images/product-images.jobs.js';
import { findStoredProductByHandle } from '#api/catalog/product-writer/stored-products.repository.js';
import { findOrCreateStore } from '#api/catalog/stores/stores.service.js';
import type { AppContext } from '#context.js';
import type { Database } from '#database/database.js';
import { requireFound } from '#http/api-error.js';
import { JobRunner } from '#jobs/job-runner.js';
import { executeWorkerCall, type WorkerCall } from '#workers/worker-call.js';
import { WorkerPools } from '#workers/worker-pools.js';
import { readCatalogImage } from './catalog.js';
import type { DemoContext } from './context.js';
import { callAsOperator } from './route-calls.js';

const STORE_NAME = 'Bursa Basics';
// The second file renames this product too, and its report says that the operator's title stays.
const RENAMED_PRODUCT_HANDLE = 'BB-310';
// The files' prices are in Turkish lira.
const PRICING = { priceMultiplier: 0.04, priceRounding: 'ninety_nine' } as const;

/** Starting the import's two threads would take longer than importing this file. */
class InlineWorkerPools extends WorkerPools {
  constructor(private readonly callerDatabase: Database) {
    super(callerDatabase);
  }

  override runCall(call: WorkerCall): Promise<unknown> {
    return executeWorkerCall(this.callerDatabase, call);
  }
}

/** Each image URL of the file ends in the name of a drawing, which is rendered in place of a download. */
export async function importSupplierFile(appContext: AppContext, fileName: string): Promise<void> {
  const context: AppContext = {
    ...appContext,
    config: { ...appContext.config, imageDownloadConcurrency: 1 },
    imageDownloader: {
      downloadImage: (url) => readCatalogImage(`drawing:${new URL(url).pathname.slice(1)}`),
    },
    workerPools: new InlineWorkerPools(appContext.database),
  };
  const file = { name: fileName, content: await readFile(new URL(fileName, import.meta.url)) };
  const options = { ...PRICING, storeName: STORE_NAME, categoryId: 'fashion', defaultStock: 100 };
  startCatalogImport(context, (await previewCatalogImport(context, file, options)).id, false);
  await new JobRunner(context, [runCatalogImportJob, downloadProductImageJob]).runDueJobs();
}

/** What an operator does after a store's first import. */
export function setUpSupplierStore(context: DemoContext): void {
  const id = findOrCreateStore(context.database, STORE_NAME);
  const store = { name: STORE_NAME, country: 'TR', minLeadTimeDays: 7, maxLeadTimeDays: 12 };
  callAsOperator(context, 'updateStore', { id, body: store });
  callAsOperator(context, 'changeStorePricing', { id, body: { ...PRICING, costMultiplier: 0.025 } });
  callAsOperator(context, 'addStandardSizeGuides', { id });
  const product = requireFound(
    findStoredProductByHandle(context.database, id, RENAMED_PRODUCT_HANDLE),
    `product ${RENAMED_PRODUCT_HANDLE}`,
  );
  callAsOperator(context, 'updateProduct', {
    id: product.id,
    body: { title: { en: 'Knitted wool gloves' } },
  });
}
