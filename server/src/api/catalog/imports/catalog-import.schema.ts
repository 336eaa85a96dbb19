import { z } from 'zod';
import { createTextSchema, idSchema, timestampSchema } from '#http/schemas.js';
import { parseDecimal } from '#numbers.js';
import { categoryIdSchema } from '../categories/categories.schema.js';
import { MAX_LABEL_LENGTH, MAX_STOCK } from '../products/product-limits.js';
import { MAX_MULTIPLIER, priceRoundingSchema, storePricingSchema } from '../stores/store-settings.schema.js';
import { storeNameSchema } from '../stores/stores.schema.js';
import { valueChangeSchema } from '../supplier-values/supplier-values.schema.js';

export const DEFAULT_STOCK = 100;

/** The fields of a plain sheet that an operator can assign a column to. */
export const MAPPED_FIELDS = [
  'name',
  'price',
  'nameAr',
  'description',
  'descriptionAr',
  'compareAtPrice',
  'salePrice',
  'saleStart',
  'saleEnd',
  'stock',
  'availability',
  'published',
  'id',
  'sku',
  'productCode',
  'category',
  'brand',
  'material',
  'gender',
  'size',
  'colour',
  'weight',
  'weightKg',
  'weightGrams',
  'images',
] as const;
const mappedFieldSchema = z.enum(MAPPED_FIELDS);

const columnMappingSchema = z
  .partialRecord(mappedFieldSchema, createTextSchema(0, MAX_LABEL_LENGTH))
  .refine(({ name, price }) => Boolean(name && price), 'must name a column for name and for price');
export type ColumnMapping = z.infer<typeof columnMappingSchema>;

export const fileColumnSchema = z
  .object({
    name: z.string(),
    samples: z.array(z.string()),
    field: mappedFieldSchema.nullable().describe('The field that the column is read as.'),
  })
  .meta({ id: 'FileColumn' });
export type FileColumn = z.infer<typeof fileColumnSchema>;

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return text;
  }
}

const decimalTextSchema = z.string().transform(parseDecimal);

/** Numbers are text, because they come from multipart fields or command-line options. */
export const importOptionsInputSchema = z.object({
  storeName: storeNameSchema.describe('The store is created if no store has this name.'),
  categoryId: categoryIdSchema.describe('For a new product whose type or category column names no category.'),
  priceMultiplier: decimalTextSchema
    .pipe(z.number('must be a number, such as 1.25').positive().max(MAX_MULTIPLIER))
    .optional()
    .describe(
      "US dollars charged per unit of the file's currency. Defaults to the store's, which remembers it.",
    ),
  priceRounding: priceRoundingSchema.optional(),
  columnMapping: z
    .string()
    .transform(parseJson)
    .pipe(columnMappingSchema)
    .optional()
    .describe(
      "A JSON object of headers, by FileColumn's field. An absent field has its usual header, and an empty one is not read. The store remembers it.",
    ),
  defaultStock: decimalTextSchema
    .pipe(z.int('must be a whole number').min(0).max(MAX_STOCK))
    .prefault(String(DEFAULT_STOCK))
    .describe('For a new variant whose stock the file does not track.'),
});

export type ImportOptionsInput = z.infer<typeof importOptionsInputSchema>;

const importOptionsSchema = z.object({
  storeName: z.string(),
  categoryId: categoryIdSchema,
  priceMultiplier: z.number(),
  priceRounding: priceRoundingSchema,
  storePricing: storePricingSchema.optional().describe("The store's, when the file was previewed."),
  columnMapping: z.record(z.string(), z.string()).optional(),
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

const importWarningSchema = z
  .object({
    kind: z.enum([
      'price_change',
      'unusual_price',
      'multiplier_change',
      'heavy_weight',
      'assumed_stock',
      'no_lead_time',
      'currency',
      'ignored_column',
      'ignored_sheet',
    ]),
    message: z.string(),
    count: z.int(),
    examples: z.array(z.string()).describe('The first 20.'),
  })
  .meta({ id: 'ImportWarning' });
export type ImportWarning = z.infer<typeof importWarningSchema>;

export const importStartSchema = z.object({
  deactivateMissingProducts: z
    .boolean()
    .default(false)
    .describe('Switches off their variants, until a later file has them.'),
});

const importReportSchema = z
  .object({
    format: z.enum(['shopify', 'woocommerce', 'feed', 'sheet', 'wislet']),
    columns: z.array(fileColumnSchema).describe('Only for a plain sheet.'),
    isMapped: z.boolean().describe("The columns were read by an operator's mapping."),
    rowCount: z.int(),
    productCount: z.int(),
    variantCount: z.int(),
    sellableProductCount: z.int(),
    sellableVariantCount: z.int(),
    skippedRowCount: z.int(),
    skippedRows: z
      .array(z.object({ cause: z.string(), rowNumbers: z.array(z.int()) }))
      .describe('At most 10,000 rows, numbered as a spreadsheet numbers them.'),
    ignoredImageCount: z
      .int()
      .describe('Image cells that hold a file path, which only the command line reads.'),
    missingProductCount: z
      .int()
      .describe("The store's imported products for sale that the file does not hold."),
    missingProductTitles: z.array(z.string()).describe('The first 100 of them.'),
    warnings: z.array(importWarningSchema),
    valueChangeCount: z.int(),
    valueChanges: z
      .array(valueChangeSchema)
      .describe('The first 500 changes to existing products, with stock last.'),
    keptEditCount: z.int(),
    keptEdits: z
      .array(valueChangeSchema)
      .describe("The first 500 fields that keep an operator's oldValue instead of the supplier's newValue."),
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
