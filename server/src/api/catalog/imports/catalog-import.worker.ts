import type { Database } from '#database/database.js';
import { createValidationError } from '#http/api-error.js';
import {
  findStoredProductByHandle,
  listImportedProductTitles,
} from '../product-writer/stored-products.repository.js';
import { listStoredVariants } from '../products/variants.repository.js';
import { getStorePricing } from '../stores/store-settings.repository.js';
import type { StorePricing } from '../stores/store-settings.schema.js';
import { findStoreIdByName } from '../stores/stores.repository.js';
import { getStore } from '../stores/stores.service.js';
import { findColumnMapping } from './catalog-import.repository.js';
import type { CatalogImport, ImportOptions, ImportOptionsInput } from './catalog-import.schema.js';
import type { ImportedProduct } from './imported-product.js';
import { describeColumns, locateTable, type Table } from './parsing/locate-table.js';
import { type FileSummary, parseCatalog } from './parsing/parse-catalog.js';
import { ImportWarnings } from './planning/import-warnings.js';
import { PlanSummary } from './planning/plan-summary.js';
import type { PlanSettings } from './planning/plan.js';
import { planProduct } from './planning/product-plan.js';
import { iterateStagedProducts, StagedProductWriter } from './staged-products.js';

export interface StagingRequest {
  filePath: string;
  stagingDirectory: string;
  input: ImportOptionsInput;
  allowsImagePaths: boolean;
  now: string;
}

export type StagedCatalog = Pick<CatalogImport, 'options' | 'report' | 'changes' | 'totalCount'>;

const MAX_MISSING_TITLE_COUNT = 100;

function resolveOptions(
  input: ImportOptionsInput,
  pricing: StorePricing | undefined,
  { format }: Table,
): ImportOptions {
  // Our own export holds final prices.
  if (format.name === 'wislet') {
    return { ...input, priceMultiplier: 1, priceRounding: 'none' };
  }
  const priceMultiplier = input.priceMultiplier ?? pricing?.priceMultiplier ?? undefined;
  if (priceMultiplier === undefined) {
    throw createValidationError('priceMultiplier', 'is required, because the store has none yet');
  }
  return {
    ...input,
    priceMultiplier,
    priceRounding: input.priceRounding ?? pricing?.priceRounding ?? 'none',
    storePricing: pricing,
  };
}

/** A plain sheet's handle can be the product's name. A new name with the SKU of a missing product is that product. */
function matchRenamedProduct(
  database: Database,
  storeId: string,
  writer: StagedProductWriter,
  product: { id: string; handle: string },
): void {
  const handle = writer.findHandleByFirstSku(
    listStoredVariants(database, product.id).map(({ fields }) => fields.sku),
  );
  if (handle !== undefined && findStoredProductByHandle(database, storeId, handle) === undefined) {
    writer.replaceHandle(handle, product.handle);
  }
}

/** Stages the products that the file lacks, without variants, so that importing them switches them off. Returns their titles. */
function stageMissingProducts(
  database: Database,
  storeId: string,
  writer: StagedProductWriter,
  { format }: Table,
): string[] {
  const isMissing = ({ handle }: { handle: string }): boolean => !writer.hasHandle(handle);
  let products = listImportedProductTitles(database, storeId).filter(isMissing);
  if (format.name === 'sheet') {
    products.forEach((product) => matchRenamedProduct(database, storeId, writer, product));
    products = products.filter(isMissing);
  }
  products.forEach(({ handle }) => writer.addProduct({ handle, values: {}, attributes: [], variants: [] }));
  return products.map(({ title }) => title);
}

function summarizePlans(
  database: Database,
  products: Iterable<ImportedProduct>,
  table: Table,
  settings: PlanSettings,
): PlanSummary {
  const warnings = new ImportWarnings(settings);
  const summary = new PlanSummary(warnings, settings.now);
  for (const product of products) {
    summary.addPlan(planProduct(database, product, settings));
  }
  warnings.checkTable(table);
  warnings.checkStore(settings.storeId === undefined ? undefined : getStore(database, settings.storeId));
  return summary;
}

/** Parses the file into stagingDirectory, and forecasts its import. The missing products follow the first totalCount. */
export async function stageCatalog(database: Database, request: StagingRequest): Promise<StagedCatalog> {
  const { filePath, stagingDirectory, input, now } = request;
  const storeId = findStoreIdByName(database, input.storeName);
  const table = await locateTable(filePath, {
    chosen: input.columnMapping,
    remembered: findColumnMapping(database, input.storeName),
  });
  const format = table.format.name;
  const options = resolveOptions(
    input,
    storeId === undefined ? undefined : getStorePricing(database, storeId),
    table,
  );

  const writer = new StagedProductWriter(stagingDirectory);
  let fileSummary: FileSummary;
  let missingTitles: string[];
  try {
    fileSummary = await parseCatalog(database, table, { ...request, ...options }, (product) =>
      writer.addProduct(product),
    );
    missingTitles =
      storeId === undefined || format === 'wislet'
        ? []
        : stageMissingProducts(database, storeId, writer, table);
  } finally {
    writer.closeFile();
  }

  const totalCount = writer.productCount - missingTitles.length;
  const summary = summarizePlans(database, iterateStagedProducts(stagingDirectory, 0, totalCount), table, {
    storeId,
    options,
    now,
  });
  const report = {
    format,
    columns: table.format.sheetColumns ? describeColumns(table, table.format.sheetColumns) : [],
    isMapped: table.isMapped,
    ...fileSummary,
    ...summary.buildReport(),
    missingProductCount: missingTitles.length,
    missingProductTitles: missingTitles.slice(0, MAX_MISSING_TITLE_COUNT),
  };
  return { options, report, changes: summary.changes, totalCount };
}
