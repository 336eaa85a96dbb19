import { z } from 'zod';
import { idSchema, timestampSchema } from '#http/schemas.js';

export const auditEntrySchema = z
  .object({
    id: idSchema,
    operatorEmail: z.string().nullable(),
    operationId: z.string(),
    summary: z.string(),
    path: z.string(),
    details: z.record(z.string(), z.unknown()),
    createdAt: timestampSchema,
  })
  .meta({ id: 'AuditEntry' });
export type AuditEntry = z.infer<typeof auditEntrySchema>;
