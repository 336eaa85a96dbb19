import { z } from 'zod';
import { idSchema, timestampSchema } from '#http/schemas.js';
import { parseDecimal } from '#numbers.js';
import { categoryIdSchema } from '../categories/categories.schema.js';
import { MAX_STOCK } from '../products/product-limits.js';
import { storeNameSchema } from '../stores/stores.schema.js';

export const DEFAULT_STOCK = 100;
export const MAX_IMPORT_BYTES = 100 * 1024 * 1024;

const decimalTextSchema = z.string().transform(parseDecimal);

/** Numbers are text, because they come from multipart fields or command-line options. */
export const importOptionsInputSchema = z.object({
  storeName: storeNameSchema.describe('The store is created if no store has this name.'),
  categoryId: categoryIdSchema.describe('For a new product whose type or category column names no category.'),
  priceMultiplier: decimalTextSchema
    .pipe(z.number('must be a number, such as 1.25').positive())
    .describe("US dollars charged per unit of the file's currency."),
  defaultStock: decimalTextSchema
    .pipe(z.int('must be a whole number').min(0).max(MAX_STOCK))
    .prefault(String(DEFAULT_STOCK))
    .describe('For a new variant whose stock the file does not track.'),
});

const importOptionsSchema = z.object({
  storeName: z.string(),
  categoryId: categoryIdSchema,
  priceMultiplier: z.number(),
  defaultStock: z.int(),
});
export type ImportOptions = z.infer<typeof importOptionsSchema>;

const importChangesSchema = z
  .object({
    createdProductCount: z.int(),
    updatedProductCount: z.int(),
    unchangedProductCount: z.int(),
    deactivatedVariantCount: z.int(),
  })
  .meta({ id: 'ImportChanges' });
export type ImportChanges = z.infer<typeof importChangesSchema>;

const importReportSchema = z
  .object({
    format: z.enum(['shopify', 'woocommerce']),
    rowCount: z.int(),
    productCount: z.int(),
    variantCount: z.int(),
    sellableProductCount: z.int(),
    sellableVariantCount: z.int(),
    skippedRows: z
      .array(z.object({ cause: z.string(), rowNumbers: z.array(z.int()) }))
      .describe('Rows are numbered as a spreadsheet numbers them.'),
    ignoredImageCount: z
      .int()
      .describe('Image cells that hold a file path, which only the command line reads.'),
    missingProductCount: z.int().describe("The store's products for sale that the file does not hold."),
    missingProductTitles: z.array(z.string()).describe('The first 100 of them.'),
    sampleProducts: z.array(
      z.object({
        title: z.string(),
        categoryId: categoryIdSchema,
        priceUsd: z.number(),
        variantCount: z.int(),
      }),
    ),
  })
  .meta({ id: 'ImportReport' });
export type ImportReport = z.infer<typeof importReportSchema>;

export const catalogImportSummarySchema = z
  .object({
    id: idSchema,
    status: z.enum(['previewed', 'running', 'completed', 'failed']).meta({ id: 'CatalogImportStatus' }),
    fileName: z.string(),
    options: importOptionsSchema,
    processedCount: z.int(),
    totalCount: z.int(),
    changes: importChangesSchema,
    createdAt: timestampSchema,
  })
  .meta({ id: 'CatalogImportSummary' });
export type CatalogImportSummary = z.infer<typeof catalogImportSummarySchema>;
export type ImportProgress = Pick<CatalogImportSummary, 'processedCount' | 'changes'>;

export const catalogImportSchema = z
  .object({ ...catalogImportSummarySchema.shape, report: importReportSchema })
  .meta({ id: 'CatalogImport' });
export type CatalogImport = z.infer<typeof catalogImportSchema>;
