import { createPageSchema } from '#http/pagination.js';
import { defineRoute } from '#http/route.js';
import { listAuditEntries } from './audit.repository.js';
import { auditEntrySchema, auditListQuerySchema } from './audit.schema.js';

export const auditRoutes = [
  defineRoute({
    method: 'get',
    path: '/operator/audit-entries',
    operationId: 'listAuditEntries',
    summary: "List operators' writes, newest first",
    access: 'operator',
    query: auditListQuerySchema,
    response: createPageSchema(auditEntrySchema),
    handler: ({ context, query }) => listAuditEntries(context.database, query),
  }),
];
