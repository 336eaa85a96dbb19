import { z } from 'zod';
import { categoryIdSchema } from '#api/catalog/categories/categories.schema.js';
import { governorateSchema } from '#api/sales/delivery/delivery.schema.js';
import { mediaUrlSchema } from '#api/platform/media/media.schema.js';
import { pageQuerySchema } from '#http/pagination.js';
import { createTextSchema, idSchema, phoneSchema, timestampSchema } from '#http/schemas.js';

const URL_SCHEME_PATTERN = /^[a-z]+:/i;

const applicationStatusSchema = z
  .enum(['submitted', 'under_review', 'approved', 'rejected'])
  .meta({ id: 'SellerApplicationStatus' });

const businessNameSchema = createTextSchema(1, 80);

const socialLinkSchema = createTextSchema(1, 300)
  .overwrite((link) => (URL_SCHEME_PATTERN.test(link) ? link : `https://${link}`))
  .refine((link) => z.httpUrl().safeParse(link).success, 'must be a web address, such as instagram.com/name');

export const applicationInputSchema = z
  .object({
    businessName: businessNameSchema,
    category: categoryIdSchema,
    governorate: governorateSchema,
    phone: phoneSchema,
    socialLink: socialLinkSchema.nullable().default(null),
    description: createTextSchema(0, 1000),
    logoUrl: mediaUrlSchema.nullable().default(null),
  })
  .meta({ id: 'SellerApplicationInput' });
export type SellerApplicationInput = z.infer<typeof applicationInputSchema>;

export const applicationSchema = z
  .object({
    id: idSchema,
    userId: idSchema,
    businessName: z.string(),
    category: categoryIdSchema,
    governorate: governorateSchema,
    phone: z.string(),
    socialLink: z.string().nullable(),
    description: z.string(),
    logoUrl: z.string().nullable(),
    status: applicationStatusSchema,
    reviewerNote: z.string().nullable(),
    storeId: idSchema.nullable().describe('The store that the approval created.'),
    createdAt: timestampSchema,
    decidedAt: timestampSchema.nullable(),
    reapplyAt: timestampSchema.nullable().describe('When a rejected applicant may apply again.'),
  })
  .meta({ id: 'SellerApplication' });
export type SellerApplication = z.infer<typeof applicationSchema>;

export const applicationListQuerySchema = pageQuerySchema.extend({
  status: z
    .enum([...applicationStatusSchema.options, 'undecided'])
    .optional()
    .describe('undecided: submitted or under_review.'),
  userId: idSchema.optional(),
});
export type ApplicationListQuery = z.infer<typeof applicationListQuerySchema>;

export const approvalSchema = z
  .object({
    reviewerNote: createTextSchema(0, 500).optional().describe('The applicant sees it.'),
    storeName: businessNameSchema.optional().describe('Defaults to businessName.'),
  })
  .meta({ id: 'Approval' });
export type Approval = z.infer<typeof approvalSchema>;

export const rejectionSchema = z.object({
  reviewerNote: createTextSchema(1, 500).describe('The applicant sees it.'),
});
