import { z } from 'zod';
import { idSchema } from '#http/schemas.js';

const supplierFieldSchema = z
  .enum([
    'titleEn',
    'titleAr',
    'descriptionEn',
    'descriptionAr',
    'categoryId',
    'attributes',
    'images',
    'options',
    'price',
    'sale',
    'sku',
    'weightGrams',
    'active',
  ])
  .meta({ id: 'SupplierField' });

const variantNameSchema = z
  .string()
  .describe("The variant's option values. Empty for a field of the product, or a variant without options.");

export const valueChangeSchema = z
  .object({
    productId: idSchema,
    productTitle: z.string(),
    variantName: variantNameSchema,
    field: z.enum([...supplierFieldSchema.options, 'stock']).meta({ id: 'ChangedField' }),
    oldValue: z.string(),
    newValue: z.string(),
  })
  .meta({ id: 'ValueChange', description: 'Values are formatted for display, and long ones are shortened.' });
export type ValueChange = z.infer<typeof valueChangeSchema>;

export const supplierDifferenceSchema = z
  .object({
    field: supplierFieldSchema,
    variantId: idSchema.nullable(),
    variantName: variantNameSchema,
    currentValue: z.string(),
    supplierValue: z.string(),
  })
  .meta({
    id: 'SupplierDifference',
    description: 'Values are formatted for display, and long ones are shortened.',
  });
export type SupplierDifference = z.infer<typeof supplierDifferenceSchema>;

export const supplierValueSelectionSchema = z.object({
  fields: z
    .array(z.object({ field: supplierFieldSchema, variantId: idSchema.nullable().default(null) }))
    .min(1)
    .max(20_000),
});
export type SupplierValueSelection = z.infer<typeof supplierValueSelectionSchema>;
