import { z } from 'zod';
import { mediaUrlSchema } from '#api/platform/media/media.schema.js';
import { createTextSchema, createUsdSchema, idSchema, localizedTextSchema } from '#http/schemas.js';
import { createBaseSchema } from '#merging/edit-conflicts.js';
import { MAX_PRICE_USD } from '#money.js';
import type { LocalizedText } from '#text/localized-text.js';
import { categoryIdSchema } from '../categories/categories.schema.js';
import * as limits from '../products/product-limits.js';
import { attributeSchema, variantSchema } from '../products/products.schema.js';
import { measurementsShape, sizeLabelRowsSchema } from '../size-guides/size-guides.schema.js';
import { valueChangeSchema } from '../supplier-values/supplier-values.schema.js';

const MAX_BULK_PRODUCT_COUNT = 1000;
const MAX_ATTRIBUTE_COUNT = 100;

function createTextUpdateSchema(maxLength: number): z.ZodType<Partial<LocalizedText>> {
  const textSchema = createTextSchema(0, maxLength).optional();
  return z.object({ ar: textSchema, en: textSchema });
}

function createTextInputSchema(maxLength: number): z.ZodType<LocalizedText> {
  const textSchema = createTextSchema(0, maxLength).default('');
  return z.object({ ar: textSchema, en: textSchema });
}

function createRequiredTextSchema(maxLength: number): z.ZodType<LocalizedText> {
  return createTextInputSchema(maxLength).refine(
    ({ ar, en }) => ar !== '' || en !== '',
    'must be given in Arabic or English',
  );
}

export const attributesSchema = z
  .array(
    z.object({
      name: createRequiredTextSchema(limits.MAX_LABEL_LENGTH),
      value: createRequiredTextSchema(limits.MAX_ATTRIBUTE_VALUE_LENGTH),
    }),
  )
  .max(MAX_ATTRIBUTE_COUNT);
const imagesSchema = z.array(mediaUrlSchema).max(limits.MAX_IMAGE_COUNT);
const labelSchema = createTextSchema(1, limits.MAX_LABEL_LENGTH);
const priceSchema = createUsdSchema(0.01, MAX_PRICE_USD);
const stockSchema = z.int().min(0).max(limits.MAX_STOCK);

const measurementsSchema = z.object(measurementsShape).meta({
  id: 'VariantMeasurements',
  description: "The size chart's row for this variant and the others of its size.",
});
const sizeChartSchema = z
  .array(z.object({ variantId: idSchema, ...measurementsShape }))
  .max(limits.MAX_VARIANT_COUNT)
  .nullable();

const variantInputSchema = z
  .object({
    options: z.record(labelSchema, labelSchema).optional(),
    priceUsd: priceSchema,
    compareAtPriceUsd: priceSchema.nullish().describe('Kept only while it is higher than the price.'),
    sku: createTextSchema(0, limits.MAX_LABEL_LENGTH).optional(),
    weightGrams: z.int().min(1).max(limits.MAX_WEIGHT_GRAMS).nullish(),
    stock: stockSchema.optional(),
    active: z.boolean().optional(),
    measurements: measurementsSchema.optional(),
  })
  .meta({ id: 'VariantInput' });

const variantChangeSchema = z
  .object({
    id: idSchema.describe('Absent for a new variant, which needs priceUsd.'),
    ...variantInputSchema.shape,
    expectedStock: z
      .int()
      .describe(
        "The stock that the operator saw. Required to change an existing variant's, unless base has it.",
      ),
  })
  .partial()
  .meta({ id: 'VariantChange' });
export type VariantChangeInput = z.infer<typeof variantChangeSchema>;

export const variantChangesSchema = z.object({
  variants: z.array(variantChangeSchema).max(limits.MAX_VARIANT_COUNT),
});

export const productInputSchema = z
  .object({
    storeId: idSchema,
    categoryId: categoryIdSchema,
    title: createRequiredTextSchema(limits.MAX_TITLE_LENGTH),
    description: createTextInputSchema(limits.MAX_DESCRIPTION_LENGTH).default({ ar: '', en: '' }),
    attributes: attributesSchema.default([]),
    images: imagesSchema.default([]),
    active: z.boolean().default(true),
    variants: z.array(variantInputSchema).min(1).max(limits.MAX_VARIANT_COUNT),
  })
  .meta({ id: 'ProductInput' });
export type ProductInput = z.infer<typeof productInputSchema>;

const textBaseSchema = z.object(localizedTextSchema.shape).partial();
const variantBaseSchema = z
  .object({ ...variantSchema.shape, active: z.boolean(), measurements: measurementsSchema })
  .omit({ productId: true })
  .partial()
  .extend({ id: idSchema });

const productBaseSchema = createBaseSchema({
  title: textBaseSchema,
  description: textBaseSchema,
  attributes: z.array(attributeSchema),
  sizeChart: sizeChartSchema,
  images: imagesSchema,
  categoryId: categoryIdSchema,
  active: z.boolean(),
  variants: z.array(variantBaseSchema),
});
export type ProductBase = NonNullable<z.infer<typeof productBaseSchema>>;

export const productUpdateSchema = z
  .object({
    title: createTextUpdateSchema(limits.MAX_TITLE_LENGTH),
    description: createTextUpdateSchema(limits.MAX_DESCRIPTION_LENGTH),
    attributes: attributesSchema,
    sizeChart: sizeChartSchema,
    images: imagesSchema,
    categoryId: categoryIdSchema,
    active: z.boolean(),
    ...variantChangesSchema.shape,
    base: productBaseSchema,
  })
  .partial()
  .meta({
    id: 'ProductUpdate',
    description: 'An omitted field, variant, or language of the title or description stays.',
  });
export type ProductUpdate = z.infer<typeof productUpdateSchema>;

export const productSelectionSchema = z.object({
  productIds: z.array(idSchema).min(1).max(MAX_BULK_PRODUCT_COUNT),
});

export const bulkCategorySchema = productSelectionSchema.extend({ categoryId: categoryIdSchema });

export const bulkSizeChartSchema = productSelectionSchema.extend({
  rows: sizeLabelRowsSchema,
});
export type BulkSizeChart = z.infer<typeof bulkSizeChartSchema>;

export const bulkActivationSchema = productSelectionSchema.extend({ active: z.boolean() });

export const bulkSaleSchema = productSelectionSchema.extend({
  sale: z
    .object({ percentOff: z.number().min(1).max(95), firstDate: z.iso.date(), lastDate: z.iso.date() })
    .refine(({ firstDate, lastDate }) => firstDate <= lastDate, {
      path: ['lastDate'],
      error: 'must not be before the first date',
    })
    .nullable()
    .describe('Dates are in Asia/Beirut, and both are included. null removes the sale.'),
});
export type BulkSale = z.infer<typeof bulkSaleSchema>;

export const bulkReplacementSchema = productSelectionSchema.extend({
  find: z.string().min(1).max(1000).describe('Literal text. Letter case is ignored.'),
  replacement: z.string().max(1000),
  replacesWholeLine: z
    .boolean()
    .default(false)
    .describe('Replaces each line that holds the text, instead of the text.'),
});
export type BulkReplacement = z.infer<typeof bulkReplacementSchema>;

export const replacementPreviewSchema = z
  .object({ changedCount: z.int(), changes: z.array(valueChangeSchema).describe('The first 20.') })
  .meta({ id: 'ReplacementPreview' });
export type ReplacementPreview = z.infer<typeof replacementPreviewSchema>;
