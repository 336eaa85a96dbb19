import { writeFile } from 'node:fs/promises';
import { exportStoreProducts, readImportTemplate } from '#api/catalog/imports/product-export.service.js';
import { repricingQuerySchema } from '#api/catalog/store-pricing/store-pricing.schema.js';
import {
  changeStorePricing,
  previewStoreRepricing,
  setStorePaused,
} from '#api/catalog/store-pricing/store-pricing.service.js';
import { getStorePricing } from '#api/catalog/stores/store-settings.repository.js';
import { storePricingSchema } from '#api/catalog/stores/store-settings.schema.js';
import { findStoreIdByName } from '#api/catalog/stores/stores.repository.js';
import type { Database } from '#database/database.js';
import { requireFound } from '#http/api-error.js';
import { parseInput } from '#http/parse-input.js';
import { parseDecimal } from '#numbers.js';
import type { StorageContext } from '#storage.js';
import { formatValueChange } from './import-report.js';

export interface RepriceFlags {
  priceMultiplier?: string;
  costMultiplier?: string;
  priceRounding?: string;
  dryRun?: boolean;
}

function getStoreId(database: Database, storeName: string): string {
  return requireFound(findStoreIdByName(database, storeName), `store "${storeName}"`);
}

export async function writeProductExport(
  context: StorageContext,
  storeName: string,
  filePath: string,
): Promise<void> {
  await writeFile(filePath, await exportStoreProducts(context, getStoreId(context.database, storeName)), {
    flag: 'wx',
  });
  console.log(`Wrote ${filePath}.`);
}

export async function writeImportTemplate(filePath: string): Promise<void> {
  await writeFile(filePath, await readImportTemplate(), { flag: 'wx' });
  console.log(`Wrote ${filePath}.`);
}

export async function repriceStore(
  context: StorageContext,
  storeName: string,
  flags: RepriceFlags,
): Promise<void> {
  const storeId = getStoreId(context.database, storeName);
  const stored = getStorePricing(context.database, storeId);
  const pricing = parseInput(storePricingSchema, {
    priceMultiplier:
      flags.priceMultiplier === undefined ? stored.priceMultiplier : parseDecimal(flags.priceMultiplier),
    costMultiplier:
      flags.costMultiplier === undefined ? stored.costMultiplier : parseDecimal(flags.costMultiplier),
    priceRounding: flags.priceRounding ?? stored.priceRounding,
  });
  const preview = await previewStoreRepricing(context, storeId, parseInput(repricingQuerySchema, pricing));
  if (!flags.dryRun) {
    changeStorePricing(context, storeId, pricing);
  }
  console.log(
    [
      `Variants repriced: ${preview.changedVariantCount}`,
      ...preview.changes.map((change) => formatValueChange(change)),
      `Variants that keep an operator's price: ${preview.keptVariantCount}`,
      `Products without a supplier's price: ${preview.unpricedProductCount}`,
      flags.dryRun ? 'Dry run: nothing was written.' : 'The server applies the new prices in the background.',
    ].join('\n'),
  );
}

export function changeStorePause(context: StorageContext, storeName: string, isPaused: boolean): void {
  setStorePaused(context, getStoreId(context.database, storeName), isPaused);
  console.log(
    `${storeName} is ${isPaused ? 'paused' : 'open'}. The server updates its products in the background.`,
  );
}
