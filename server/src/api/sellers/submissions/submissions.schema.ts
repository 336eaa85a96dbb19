import { z } from 'zod';
import { operatorProductSchema } from '#api/catalog/operator-products/operator-products.schema.js';
import { createTextSchema, idSchema, timestampSchema } from '#http/schemas.js';

export const submissionStateSchema = z
  .object({
    id: idSchema,
    isNew: z.boolean().describe('The product has never been approved.'),
    rejectionNote: z.string().nullable().describe('null while it waits for an operator.'),
    submittedAt: timestampSchema,
  })
  .meta({ id: 'SubmissionState' });
export type SubmissionState = z.infer<typeof submissionStateSchema>;

export const productSubmissionSchema = z
  .object({
    id: idSchema,
    submittedAt: timestampSchema,
    earlierRejectionNote: z.string().nullable(),
    published: operatorProductSchema.optional().describe('Absent for a new product.'),
    proposed: operatorProductSchema,
  })
  .meta({ id: 'ProductSubmission' });
export type ProductSubmission = z.infer<typeof productSubmissionSchema>;

export const productApprovalSchema = z.object({
  expectedSubmissionId: idSchema.optional().describe('Refused if the seller has edited the product since.'),
});
export type ProductApproval = z.infer<typeof productApprovalSchema>;

export const productRejectionSchema = productApprovalSchema.extend({
  note: createTextSchema(1, 500).describe('The seller reads it untranslated.'),
});
export type ProductRejection = z.infer<typeof productRejectionSchema>;
