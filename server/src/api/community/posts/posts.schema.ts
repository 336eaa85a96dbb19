import { z } from 'zod';
import { productSummarySchema } from '#api/catalog/products/products.schema.js';
import { mediaUrlSchema } from '#api/platform/media/media.schema.js';
import { pageQuerySchema } from '#http/pagination.js';
import { createTextSchema, idSchema, timestampSchema } from '#http/schemas.js';
import { shopperSummarySchema } from '../profiles/profiles.schema.js';

export const postSchema = z
  .object({
    id: idSchema,
    authorId: idSchema,
    productId: idSchema,
    photoUrl: z.string().nullable(),
    caption: z.string(),
    likeCount: z.int(),
    commentCount: z.int(),
    isLiked: z.boolean(),
    hidden: z.boolean().describe('Only its author sees the post, pending review.'),
    createdAt: timestampSchema,
    author: z.object({ ...shopperSummarySchema.shape, isFollowed: z.boolean() }).meta({ id: 'PostAuthor' }),
    product: productSummarySchema,
  })
  .meta({ id: 'Post' });
export type Post = z.infer<typeof postSchema>;

export const postInputSchema = z
  .object({
    productId: idSchema,
    caption: createTextSchema(0, 500).default(''),
    photoUrl: mediaUrlSchema.nullable().default(null),
  })
  .meta({ id: 'PostInput' });
export type PostInput = z.infer<typeof postInputSchema>;

export const postListQuerySchema = pageQuerySchema.extend({
  feed: z
    .enum(['discover', 'following'])
    .meta({ id: 'PostFeed', description: 'following needs a token.' })
    .default('discover'),
  authorId: idSchema.optional(),
});
export type PostListQuery = z.infer<typeof postListQuerySchema>;
