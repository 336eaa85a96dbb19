import { z } from 'zod';
import { pageQuerySchema } from '#http/pagination.js';
import { createTextSchema, idSchema, timestampSchema } from '#http/schemas.js';

const auditChangeSchema = z
  .object({
    part: z.string().nullable().describe("Names a part of the subject, such as a product's variant."),
    field: z.string(),
    from: z.unknown().optional(),
    to: z.unknown().optional(),
  })
  .meta({ id: 'AuditChange', description: 'Personal data, lists and long text have no from and to.' });
export type AuditChange = z.infer<typeof auditChangeSchema>;

export const auditEntrySchema = z
  .object({
    id: idSchema,
    operatorEmail: z.string().nullable().describe('Who wrote. A seller without an email is named by phone.'),
    operationId: z.string(),
    summary: z.string(),
    path: z.string(),
    subject: z.string().describe('Names the records that were written, or is empty.'),
    changes: z.array(auditChangeSchema),
    details: z.record(z.string(), z.unknown()).describe('Fields of the request.'),
    createdAt: timestampSchema,
  })
  .meta({ id: 'AuditEntry' });
export type AuditEntry = z.infer<typeof auditEntrySchema>;

export const auditListQuerySchema = pageQuerySchema.extend({
  q: createTextSchema(0, 200)
    .default('')
    .describe("Part of the subject, the summary, a changed part's name or the operator's email."),
  resource: z
    .string()
    .regex(/^[a-z-]{1,40}$/, 'must be a path segment, such as orders')
    .optional()
    .describe('The segment of the path after /operator/.'),
  fromDate: z.iso.date().optional().describe('The first day, in Asia/Beirut.'),
  toDate: z.iso.date().optional().describe('The last day, in Asia/Beirut.'),
});
export type AuditListQuery = z.infer<typeof auditListQuerySchema>;
