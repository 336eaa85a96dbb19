import { z } from 'zod';
import { productSummarySchema, ratingShape } from '#api/catalog/products/products.schema.js';
import { mediaUrlSchema } from '#api/platform/media/media.schema.js';
import { createTextSchema, idSchema, timestampSchema } from '#http/schemas.js';
import { shopperSummarySchema } from '../profiles/profiles.schema.js';

const MAX_PHOTO_COUNT = 3;

const ratingSchema = z.int().min(1).max(5);
const fitSchema = z.enum(['runs_small', 'true_to_size', 'runs_large']);
export type Fit = z.infer<typeof fitSchema>;

export const reviewInputSchema = z
  .object({
    rating: ratingSchema,
    text: createTextSchema(0, 1000).default(''),
    photos: z
      .array(mediaUrlSchema)
      .max(MAX_PHOTO_COUNT)
      .default([])
      .describe('Uploaded with purpose `post`.'),
    fit: fitSchema.nullable().default(null).describe('Only for a product that comes in sizes.'),
  })
  .meta({ id: 'ReviewInput' });
export type ReviewInput = z.infer<typeof reviewInputSchema>;

export const reviewSchema = z
  .object({
    id: idSchema,
    productId: idSchema,
    author: shopperSummarySchema,
    rating: ratingSchema,
    text: z.string(),
    photos: z.array(z.string()),
    fit: fitSchema.nullable(),
    hidden: z.boolean().describe('Only its author sees it, until an operator has decided.'),
    createdAt: timestampSchema,
  })
  .meta({ id: 'Review' });
export type Review = z.infer<typeof reviewSchema>;

export const reviewListSchema = z
  .object({
    items: z.array(reviewSchema),
    nextCursor: z.string().nullable(),
    product: productSummarySchema,
    ...ratingShape,
    ratingCounts: z.array(z.int()).describe('The number of reviews with 1 star, up to 5.'),
    fitCounts: z
      .object({ runs_small: z.int(), true_to_size: z.int(), runs_large: z.int() })
      .meta({ id: 'FitCounts' }),
    acceptsFit: z.boolean(),
    canReview: z.boolean().describe('The viewer has received the product.'),
    ownReview: reviewSchema.optional(),
  })
  .meta({ id: 'ReviewList' });
export type ReviewList = z.infer<typeof reviewListSchema>;
