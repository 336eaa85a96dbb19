import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import {
  importOptionsInputSchema,
  type ImportProgress,
  MAX_IMPORT_BYTES,
} from '#api/catalog/imports/catalog-import.schema.js';
import { copyLocalImages } from '#api/catalog/imports/local-images.service.js';
import { parseCatalog } from '#api/catalog/imports/parsing/parse-catalog.js';
import { calculateImportChanges, NO_CHANGES } from '#api/catalog/imports/product-plan.js';
import { writeProducts } from '#api/catalog/imports/import-batches.service.js';
import { assertCategoryExists } from '#api/catalog/categories/categories.service.js';
import { findOrCreateStore } from '#api/catalog/stores/stores.service.js';
import { parseInput } from '#http/parse-input.js';
import type { StorageContext } from '#storage.js';
import { formatImportReport } from './import-report.js';

const PROGRESS_STEP_COUNT = 10;

export interface ImportFlags {
  store: string;
  category: string;
  priceMultiplier: string;
  defaultStock: string;
  dryRun?: boolean;
}

async function readCatalogFile(filePath: string): Promise<Buffer> {
  const { size } = await stat(filePath);
  if (size > MAX_IMPORT_BYTES) {
    throw new Error(`${filePath} has ${size} bytes; the limit is ${MAX_IMPORT_BYTES} (100 MB)`);
  }
  return readFile(filePath);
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

export async function importCatalog(
  context: StorageContext,
  filePath: string,
  flags: ImportFlags,
): Promise<void> {
  const { database } = context;
  const options = parseInput(importOptionsInputSchema, {
    ...flags,
    storeName: flags.store,
    categoryId: flags.category,
  });
  assertCategoryExists(database, options.categoryId);
  const content = await readCatalogFile(filePath);
  const { products, report } = parseCatalog(database, { content, options, allowsImagePaths: true });

  if (flags.dryRun) {
    console.log(formatImportReport(report, calculateImportChanges(database, products, options)));
    console.log('Dry run: nothing was written.');
    return;
  }
  const { changes } = await writeProducts(context, products, {
    options,
    progress: { processedCount: 0, changes: NO_CHANGES },
    onProgress: createProgressPrinter(products.length),
  });
  const storeId = findOrCreateStore(database, options.storeName);
  const imageFailures = await copyLocalImages(context, storeId, products, path.dirname(filePath));
  console.log([formatImportReport(report, changes), ...imageFailures].join('\n'));
}
