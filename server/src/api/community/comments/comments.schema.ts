import { z } from 'zod';
import { createTextSchema, idSchema, timestampSchema } from '#http/schemas.js';
import { shopperSummarySchema } from '../profiles/profiles.schema.js';

export const commentSchema = z
  .object({
    id: idSchema,
    postId: idSchema,
    authorId: idSchema,
    text: z.string(),
    hidden: z.boolean().describe('Only its author sees the comment, pending review.'),
    createdAt: timestampSchema,
    author: shopperSummarySchema,
  })
  .meta({ id: 'Comment' });
export type Comment = z.infer<typeof commentSchema>;

export const commentInputSchema = z.object({ text: createTextSchema(1, 300) }).meta({ id: 'CommentInput' });
