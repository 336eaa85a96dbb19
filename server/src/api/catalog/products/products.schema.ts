import { z } from 'zod';
import { pageQuerySchema } from '#http/pagination.js';
import { idSchema, localizedTextSchema, timestampSchema } from '#http/schemas.js';
import { MAX_PRICE_USD } from '#money.js';
import { categoryIdSchema } from '../categories/categories.schema.js';
import { storeSchema } from '../stores/stores.schema.js';
import { MAX_LABEL_LENGTH } from './product-limits.js';

export const variantOptionsSchema = z
  .record(z.string(), z.string())
  .meta({ id: 'VariantOptions', description: '`size`, `colour` and any other option, by lower-case name.' });
export type VariantOptions = z.infer<typeof variantOptionsSchema>;

export const variantSchema = z
  .object({
    id: idSchema,
    productId: idSchema,
    options: variantOptionsSchema,
    priceUsd: z.number(),
    compareAtPriceUsd: z.number().nullable(),
    stock: z.int(),
    sku: z.string(),
    weightGrams: z.int().nullable().describe('null when unknown; delivery then counts 500 g.'),
  })
  .meta({ id: 'Variant' });
export type Variant = z.infer<typeof variantSchema>;

export const attributeSchema = z
  .object({ name: localizedTextSchema, value: localizedTextSchema })
  .meta({ id: 'ProductAttribute' });
export type ProductAttribute = z.infer<typeof attributeSchema>;

export const sizeChartRowSchema = z
  .object({
    variantId: idSchema,
    chestCm: z.number().optional(),
    waistCm: z.number().optional(),
    hipsCm: z.number().optional(),
    footCm: z.number().optional(),
  })
  .meta({ id: 'SizeChartRow' });
export type SizeChartRow = z.infer<typeof sizeChartRowSchema>;

export const arabicLabelSchema = z
  .string()
  .nullable()
  .describe(
    'A generated Arabic label to show with a title that has no Arabic. null otherwise, or when unsure.',
  );

export const ratingShape = {
  ratingAverage: z.number().nullable().describe('From 1 to 5, to one decimal place. null without reviews.'),
  reviewCount: z.int(),
};

export const productSummarySchema = z
  .object({
    id: idSchema,
    title: localizedTextSchema,
    labelAr: arabicLabelSchema,
    priceUsd: z.number().describe('The price of the cheapest variant that is in stock, if any is.'),
    compareAtPriceUsd: z.number().nullable(),
    imageUrl: z.string().nullable(),
    active: z.boolean().describe('false only where a wishlist item or a post refers to a withdrawn product.'),
    inStock: z.boolean(),
    ...ratingShape,
    store: z.object({ id: idSchema, name: z.string(), country: z.string() }),
  })
  .meta({ id: 'ProductSummary' });
export type ProductSummary = z.infer<typeof productSummarySchema>;

export const productSchema = z
  .object({
    id: idSchema,
    storeId: idSchema,
    categoryId: categoryIdSchema,
    title: localizedTextSchema,
    labelAr: arabicLabelSchema,
    description: localizedTextSchema,
    images: z.array(z.string()),
    priceUsd: z.number(),
    compareAtPriceUsd: z.number().nullable(),
    active: z.boolean(),
    sizeSupported: z.boolean().describe("The category's flag."),
    sizeChart: z.array(sizeChartRowSchema).nullable(),
    attributes: z.array(attributeSchema),
    variants: z.array(variantSchema),
    ...ratingShape,
    store: storeSchema,
    returnWindowDays: z.int().describe('Counted from delivery. 0 means no returns.'),
    returnsOnlyIfFaulty: z.boolean().describe('It is returnable only when damaged or wrong.'),
    createdAt: timestampSchema,
  })
  .meta({ id: 'Product' });
export type Product = z.infer<typeof productSchema>;

const priceFilterSchema = z.coerce.number().min(0).max(MAX_PRICE_USD).optional();

const flagSchema = z.stringbool().meta({ type: 'boolean' }).optional();

export const searchTextSchema = z.string().trim().max(200);

export const productListQuerySchema = pageQuerySchema.extend({
  q: searchTextSchema
    .optional()
    .describe('Words in Arabic, English, French or Arabizi, the name of a store, or a SKU.'),
  categoryId: categoryIdSchema.optional().describe('Includes its subcategories.'),
  storeId: idSchema.optional(),
  minPriceUsd: priceFilterSchema,
  maxPriceUsd: priceFilterSchema,
  size: z
    .string()
    .trim()
    .max(MAX_LABEL_LENGTH)
    .optional()
    .describe('In stock in this size, however it is spelled.'),
  audience: z
    .enum(['women', 'men', 'kids'])
    .meta({ id: 'Audience' })
    .optional()
    .describe('Unisex products are for women and for men.'),
  isLocal: flagSchema.describe('If true, only stores in Lebanon.'),
  isOnSale: flagSchema.describe('If true, only products with a compareAtPriceUsd.'),
  sort: z
    .enum(['relevance', 'price_asc', 'price_desc', 'newest', 'rating'])
    .meta({ id: 'ProductSort' })
    .default('relevance'),
});
export type ProductListQuery = z.infer<typeof productListQuerySchema>;

export const productListSchema = z
  .object({
    items: z.array(productSummarySchema),
    nextCursor: z.string().nullable(),
    interpretation: z
      .object({ ar: z.string(), en: z.string() })
      .nullable()
      .describe('What q was understood as, when it was corrected, transliterated or translated.'),
    stores: z.array(storeSchema).describe('The stores whose name matches q.'),
  })
  .meta({ id: 'ProductList' });
export type ProductList = z.infer<typeof productListSchema>;

export const sizeListQuerySchema = productListQuerySchema.pick({ q: true, categoryId: true, storeId: true });
export type SizeListQuery = z.infer<typeof sizeListQuerySchema>;

export const sizeOptionSchema = z.object({ size: z.string() }).meta({ id: 'SizeOption' });
