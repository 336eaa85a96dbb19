import { z } from 'zod';
import { pageQuerySchema } from '#http/pagination.js';
import { createTextSchema, idSchema, localizedTextSchema, timestampSchema } from '#http/schemas.js';
import { categoryIdSchema } from '../categories/categories.schema.js';
import { attributeSchema, sizeChartRowSchema, variantSchema } from '../products/products.schema.js';

const productIssueSchema = z.enum(['missing_translation', 'missing_image', 'failed_image', 'inactive']).meta({
  id: 'ProductIssue',
  description: 'The two missing_ issues apply only to products for sale; inactive is any that is not.',
});
export type ProductIssue = z.infer<typeof productIssueSchema>;

export const operatorProductListQuerySchema = pageQuerySchema.extend({
  q: createTextSchema(0, 200).default('').describe('Words that begin words of the title, or a whole SKU.'),
  storeId: idSchema.optional(),
  categoryId: categoryIdSchema.optional().describe('Includes its subcategories.'),
  issue: productIssueSchema.optional(),
});
export type OperatorProductListQuery = z.infer<typeof operatorProductListQuerySchema>;

const commonShape = {
  id: idSchema,
  storeId: idSchema,
  storeName: z.string(),
  categoryId: categoryIdSchema,
  title: localizedTextSchema,
  isListed: z
    .boolean()
    .describe('For sale: it is active and approved, has an active variant, and its store is not paused.'),
};

export const operatorProductSummarySchema = z
  .object({
    ...commonShape,
    imageUrl: z.string().nullable(),
    priceUsd: z.number(),
    variantCount: z.int(),
    stock: z.int(),
  })
  .meta({ id: 'OperatorProductSummary' });
export type OperatorProductSummary = z.infer<typeof operatorProductSummarySchema>;

const saleSchema = z
  .object({ priceUsd: z.number(), startsAt: timestampSchema.nullable(), endsAt: timestampSchema.nullable() })
  .describe('From startsAt until endsAt, shoppers pay this priceUsd, unless another is lower.');

export const operatorProductSchema = z
  .object({
    ...commonShape,
    active: z.boolean(),
    description: localizedTextSchema,
    attributes: z.array(attributeSchema),
    images: z.array(z.string()),
    pendingImages: z
      .array(z.object({ sourceUrl: z.string(), downloadError: z.string().nullable() }))
      .describe('Imported images that are not yet in the media store.'),
    sizeChart: z.array(sizeChartRowSchema).nullable(),
    variants: z.array(
      z
        .object({
          ...variantSchema.shape,
          active: z.boolean(),
          sale: saleSchema.nullable(),
          supplierSale: saleSchema.nullable(),
        })
        .meta({ id: 'OperatorVariant' }),
    ),
  })
  .meta({ id: 'OperatorProduct' });
export type OperatorProduct = z.infer<typeof operatorProductSchema>;

export const bulkResultSchema = z.object({ changedCount: z.int() }).meta({ id: 'BulkResult' });
