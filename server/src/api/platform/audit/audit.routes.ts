import { OPERATOR_SEARCH_QUEUE } from '#http/limits/fair-queue.js';
import { createPageSchema } from '#http/pagination.js';
import { defineRoute } from '#http/route.js';
import { isAuditSearch, searchAuditEntries } from './audit-search.service.js';
import { auditEntrySchema, auditListQuerySchema } from './audit.schema.js';

export const auditRoutes = [
  defineRoute({
    method: 'get',
    path: '/operator/audit-entries',
    operationId: 'listAuditEntries',
    summary: "List operators' writes, newest first",
    access: 'operator',
    queue: OPERATOR_SEARCH_QUEUE,
    query: auditListQuerySchema,
    needsQueue: isAuditSearch,
    response: createPageSchema(auditEntrySchema),
    handler: ({ context, query }) => searchAuditEntries(context, query),
  }),
];
