import { z } from 'zod';
import { productSummarySchema } from '#api/catalog/products/products.schema.js';
import { CONTENT_KINDS } from '#api/trust/cases/moderation-case.js';
import { holdSchema } from '#api/trust/screening/screening.schema.js';
import { createTextSchema, idSchema, timestampSchema } from '#http/schemas.js';
import { postSchema } from '../posts/posts.schema.js';
import { shopperSummarySchema } from '../profiles/profiles.schema.js';

export const reportInputSchema = z.object({ reason: createTextSchema(1, 300) });

const reportSchema = z
  .object({
    id: idSchema,
    reporterId: idSchema,
    reporterName: z.string(),
    reason: z.string(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'Report' });
export type Report = z.infer<typeof reportSchema>;

export const moderationCaseSchema = z
  .object({
    id: idSchema,
    kind: z.enum(CONTENT_KINDS).meta({ id: 'ContentKind' }),
    contentId: idSchema,
    author: shopperSummarySchema,
    text: z.string().describe('The caption, comment, display name or AI answer.'),
    contextText: z.string().describe("The caption of a comment's post, or the question before an answer."),
    photoUrl: z.string().nullable().describe("The photo of the post, or of a comment's post."),
    reviewPhotoUrls: z.array(z.string()),
    product: z.union([productSummarySchema, z.null()]),
    isHidden: z.boolean(),
    hold: z.union([holdSchema, z.null()]),
    reportCount: z.int(),
    reports: z.array(reportSchema).describe('The first 10.'),
    openedAt: timestampSchema,
  })
  .meta({ id: 'ModerationCase' });
export type ModerationCase = z.infer<typeof moderationCaseSchema>;

export const caseDecisionSchema = z.object({
  decision: z.enum(['approve', 'remove']),
  expectedText: z
    .string()
    .optional()
    .describe('The text that the operator read. A name can change under review.'),
});
export type CaseDecision = z.infer<typeof caseDecisionSchema>;

export const reportedPostSchema = z
  .object({ ...postSchema.shape, reports: z.array(z.object({ ...reportSchema.shape, postId: idSchema })) })
  .meta({ id: 'ReportedPost' });
export type ReportedPost = z.infer<typeof reportedPostSchema>;
