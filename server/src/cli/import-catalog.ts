import { stat } from 'node:fs/promises';
import path from 'node:path';
import {
  type FileColumn,
  type ImportChanges,
  type ImportOptionsInput,
  importOptionsInputSchema,
} from '#api/catalog/imports/catalog-import.schema.js';
import { prepareImport, stageCatalogFile } from '#api/catalog/imports/catalog-import.service.js';
import { MAX_IMPORT_BYTES } from '#api/catalog/imports/import-limits.js';
import { continueImport } from '#api/catalog/imports/import-writing.service.js';
import type { WritingRequest } from '#api/catalog/imports/import-writing.worker.js';
import { copyLocalImages } from '#api/catalog/imports/local-images.service.js';
import { NO_CHANGES } from '#api/catalog/imports/planning/plan.js';
import {
  deleteStagingDirectory,
  getStagingDirectory,
  iterateStagedProducts,
} from '#api/catalog/imports/staged-products.js';
import { findOrCreateStore } from '#api/catalog/stores/stores.service.js';
import { ApiError } from '#http/api-error.js';
import { parseInput } from '#http/parse-input.js';
import type { StorageContext } from '#storage.js';
import { formatImportReport } from './import-report.js';

export interface ImportFlags {
  store: string;
  category: string;
  priceMultiplier?: string;
  priceRounding?: string;
  /** Each is `FIELD=HEADER`. */
  column?: string[];
  deactivateMissing?: boolean;
  defaultStock: string;
  dryRun?: boolean;
}

async function assertWithinSizeLimit(filePath: string): Promise<void> {
  const { size } = await stat(filePath);
  if (size > MAX_IMPORT_BYTES) {
    throw new Error(`${filePath} has ${size} bytes; the limit is ${MAX_IMPORT_BYTES} (100 MB)`);
  }
}

function parseFlags({ store, category, column, ...flags }: ImportFlags): ImportOptionsInput {
  const columnMapping =
    column && JSON.stringify(Object.fromEntries(column.map((flag) => flag.split(/=(.*)/, 2))));
  return parseInput(importOptionsInputSchema, {
    ...flags,
    storeName: store,
    categoryId: category,
    columnMapping,
  });
}

function explainColumnFlag(error: unknown): never {
  if (error instanceof ApiError && 'columns' in error.extensions) {
    const names = (error.extensions.columns as FileColumn[]).map(({ name }) => name);
    error.message += ` Its columns are: ${names.join(', ')}. Assign them with --column name=HEADER price=HEADER.`;
  }
  throw error;
}

async function writeCatalog(
  context: StorageContext,
  request: Pick<WritingRequest, 'stagingKey' | 'options' | 'totalCount'>,
): Promise<ImportChanges> {
  let progress = { processedCount: 0, changes: NO_CHANGES };
  while (progress.processedCount < request.totalCount) {
    progress = await continueImport(context, { ...request, progress });
    console.error(`Processed ${progress.processedCount} of ${request.totalCount} products`);
  }
  return progress.changes;
}

export async function importCatalog(
  context: StorageContext,
  filePath: string,
  flags: ImportFlags,
): Promise<void> {
  const { database, dataDirectory } = context;
  await assertWithinSizeLimit(filePath);
  const staged = await stageCatalogFile(context, { filePath }, parseFlags(flags)).catch(explainColumnFlag);
  const { options, report } = staged;
  const stagingDirectory = getStagingDirectory(dataDirectory, staged.stagingKey);
  try {
    if (flags.dryRun) {
      console.log(formatImportReport(report, staged.changes, flags.deactivateMissing));
      console.log('Dry run: nothing was written.');
      return;
    }
    const totalCount = prepareImport(database, staged, flags.deactivateMissing ?? false);
    const changes = await writeCatalog(context, { stagingKey: staged.stagingKey, options, totalCount });
    const products = iterateStagedProducts(stagingDirectory, 0, totalCount);
    const imageFailures = await copyLocalImages(
      context,
      findOrCreateStore(database, options.storeName),
      products,
      path.dirname(filePath),
    );
    console.log([formatImportReport(report, changes, flags.deactivateMissing), ...imageFailures].join('\n'));
  } finally {
    await deleteStagingDirectory(stagingDirectory);
  }
}
