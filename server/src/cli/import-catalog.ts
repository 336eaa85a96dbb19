import { stat } from 'node:fs/promises';
import path from 'node:path';
import {
  type FileColumn,
  type ImportChanges,
  type ImportOptionsInput,
  importOptionsInputSchema,
  type ImportProgress,
} from '#api/catalog/imports/catalog-import.schema.js';
import { prepareImport, stageCatalogFile } from '#api/catalog/imports/catalog-import.service.js';
import { type ImportRun, writeProductBatch } from '#api/catalog/imports/import-batches.service.js';
import { MAX_IMPORT_BYTES } from '#api/catalog/imports/import-limits.js';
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

const PROGRESS_STEP_COUNT = 10;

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

function createProgressPrinter(totalCount: number): (progress: ImportProgress) => void {
  let printedStep = 0;
  return ({ processedCount }) => {
    const step = Math.floor((PROGRESS_STEP_COUNT * processedCount) / totalCount);
    if (step > printedStep) {
      printedStep = step;
      console.error(`Processed ${processedCount} of ${totalCount} products`);
    }
  };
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

async function writeCatalog(context: StorageContext, run: ImportRun): Promise<ImportChanges> {
  let progress = { processedCount: 0, changes: NO_CHANGES };
  while (progress.processedCount < run.totalCount) {
    progress = await writeProductBatch(context, run, progress);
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
    const changes = await writeCatalog(context, {
      stagingDirectory,
      options,
      totalCount,
      onProgress: createProgressPrinter(totalCount),
    });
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
