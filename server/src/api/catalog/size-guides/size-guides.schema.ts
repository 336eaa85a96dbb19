import { z } from 'zod';
import { pageQuerySchema } from '#http/pagination.js';
import { createTextSchema, idSchema } from '#http/schemas.js';
import { createBaseSchema } from '#merging/edit-conflicts.js';
import { categoryIdSchema } from '../categories/categories.schema.js';
import { MAX_LABEL_LENGTH } from '../products/product-limits.js';
import { normalizeSizeLabel } from '../products/size-labels.js';

const measurementSchema = z.number().positive().max(500).nullish();
export const measurementsShape = {
  chestCm: measurementSchema,
  waistCm: measurementSchema,
  hipsCm: measurementSchema,
  footCm: measurementSchema,
};

const sizeLabelRowSchema = z
  .object({ size: createTextSchema(1, MAX_LABEL_LENGTH), ...measurementsShape })
  .meta({ id: 'SizeLabelRow' });
export type SizeLabelRow = z.infer<typeof sizeLabelRowSchema>;

export const sizeLabelRowsSchema = z.array(sizeLabelRowSchema).min(1).max(100);

const guideRowsSchema = sizeLabelRowsSchema.superRefine((rows, context) => {
  const sizes = rows.map(({ size }) => normalizeSizeLabel(size));
  const repeatedSize = sizes.find((size, index) => sizes.indexOf(size) !== index);
  if (repeatedSize !== undefined) {
    context.addIssue({ code: 'custom', message: `must have one row for size ${repeatedSize}` });
  }
});

const guideShape = {
  categoryId: categoryIdSchema.describe('Includes its subcategories.'),
  audience: z.enum(['women', 'men', 'kids', 'all']).meta({ id: 'GuideAudience' }),
  rows: guideRowsSchema,
};

export const standardSizeGuideSchema = z.object(guideShape).meta({ id: 'StandardSizeGuide' });
export type SizeGuideFields = z.infer<typeof standardSizeGuideSchema>;

export const sizeGuideInputSchema = z.object({ storeId: idSchema, ...guideShape });
export type SizeGuideInput = z.infer<typeof sizeGuideInputSchema>;

export const sizeGuideEditSchema = z.object({ ...guideShape, base: createBaseSchema(guideShape) });

export const sizeGuideSchema = z
  .object({ id: idSchema, storeId: idSchema, storeName: z.string(), ...guideShape })
  .meta({ id: 'SizeGuide' });
export type SizeGuide = z.infer<typeof sizeGuideSchema>;

export const sizeGuideListQuerySchema = pageQuerySchema.extend({ storeId: idSchema.optional() });
export type SizeGuideListQuery = z.infer<typeof sizeGuideListQuerySchema>;

export const sizeCoverageSchema = z
  .object({
    sizedProductCount: z.int().describe('Products for sale that have sizes, in a sizeSupported category.'),
    chartedProductCount: z.int().describe("Those of them that have a size chart, their own or a guide's."),
    missingSizes: z.array(z.string()).describe('The 20 commonest sizes of the others.'),
  })
  .meta({ id: 'SizeCoverage' });
export type SizeCoverage = z.infer<typeof sizeCoverageSchema>;

export const sizeNumberingSchema = z.object({
  smallNumbers: z
    .enum(['US', 'UK'])
    .nullish()
    .describe("The system of the store's bare women's sizes up to 18."),
  largeNumbers: z.enum(['FR', 'IT', 'DE']).nullish().describe('The system of those from 30.'),
});
export type SizeNumbering = z.infer<typeof sizeNumberingSchema>;
