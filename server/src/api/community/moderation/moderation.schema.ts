import { z } from 'zod';
import { createTextSchema, idSchema, timestampSchema } from '#http/schemas.js';
import { postSchema } from '../posts/posts.schema.js';

export const reportInputSchema = z.object({ reason: createTextSchema(1, 300) });

const reportSchema = z
  .object({
    id: idSchema,
    postId: idSchema,
    reporterId: idSchema,
    reporterName: z.string(),
    reason: z.string(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'Report' });
export type Report = z.infer<typeof reportSchema>;

export const reportedPostSchema = z
  .object({ ...postSchema.shape, reports: z.array(reportSchema).describe('The reports that await review.') })
  .meta({ id: 'ReportedPost' });
export type ReportedPost = z.infer<typeof reportedPostSchema>;
