import { z } from 'zod';
import { productSummarySchema } from '#api/catalog/products/products.schema.js';
import { createTextSchema, idSchema, timestampSchema } from '#http/schemas.js';

export const collectionSchema = z
  .object({
    id: idSchema,
    name: z.string().describe('"Saved" for the default collection, which clients translate.'),
    isDefault: z.boolean(),
    itemCount: z.int(),
    coverImageUrls: z.array(z.string()).describe('The images of up to 3 items, newest first.'),
  })
  .meta({ id: 'WishlistCollection' });
export type WishlistCollection = z.infer<typeof collectionSchema>;

export const wishlistSchema = z
  .object({
    collections: z.array(collectionSchema).describe('The default collection comes first.'),
    savedProductIds: z.array(idSchema),
  })
  .meta({ id: 'Wishlist' });
export type Wishlist = z.infer<typeof wishlistSchema>;

export const wishlistItemSchema = z
  .object({
    id: idSchema,
    collectionId: idSchema,
    productId: idSchema,
    variantId: idSchema.nullable(),
    addedAt: timestampSchema,
    product: productSummarySchema,
  })
  .meta({ id: 'WishlistItem' });
export type WishlistItem = z.infer<typeof wishlistItemSchema>;

export const collectionInputSchema = z
  .object({ name: createTextSchema(1, 40) })
  .meta({ id: 'CollectionInput' });

export const collectionDeletionQuerySchema = z.object({
  items: z
    .enum(['keep', 'delete'])
    .default('keep')
    .describe('keep moves the items to the default collection.'),
});
export type CollectionDeletionQuery = z.infer<typeof collectionDeletionQuerySchema>;

export const wishlistItemParamsSchema = z.object({ productId: idSchema });

export const wishlistItemInputSchema = z.object({
  collectionId: idSchema
    .optional()
    .describe('Without it a new item goes to the default collection, and a saved one stays where it is.'),
  variantId: idSchema.nullish().describe('Without it a saved item keeps its variant.'),
});
export type WishlistItemInput = z.infer<typeof wishlistItemInputSchema>;
