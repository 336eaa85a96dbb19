import { createPageSchema, pageQuerySchema } from '#http/pagination.js';
import { defineRoute, NO_CONTENT_IDEMPOTENCY } from '#http/route.js';
import { idParamsSchema } from '#http/schemas.js';
import { caseDecisionSchema, moderationCaseSchema, reportedPostSchema } from './moderation.schema.js';
import { approveContent, decideCase, removeContent } from './moderation.service.js';
import { listModerationCases, listReportedPosts } from './queue.service.js';

export const moderationRoutes = [
  defineRoute({
    method: 'get',
    path: '/operator/moderation-cases',
    operationId: 'listModerationCases',
    summary: 'List the content that is reported or held for review, oldest first',
    access: 'operator',
    query: pageQuerySchema,
    response: createPageSchema(moderationCaseSchema),
    handler: ({ context, query }) => listModerationCases(context.database, query),
  }),
  defineRoute({
    method: 'post',
    path: '/operator/moderation-cases/:id/decision',
    operationId: 'decideModerationCase',
    summary: 'Approve or remove content',
    access: 'operator',
    params: idParamsSchema,
    body: caseDecisionSchema,
    auditFields: ['decision'],
    handler: ({ context, params, body }) => decideCase(context, params.id, body),
    idempotency: NO_CONTENT_IDEMPOTENCY,
  }),
  defineRoute({
    method: 'get',
    path: '/operator/reported-posts',
    operationId: 'listReportedPosts',
    summary: 'List the posts in the moderation queue',
    access: 'operator',
    query: pageQuerySchema,
    response: createPageSchema(reportedPostSchema),
    handler: ({ context, query }) => listReportedPosts(context.database, query),
  }),
  defineRoute({
    method: 'post',
    path: '/operator/posts/:id/restore',
    operationId: 'restorePost',
    summary: 'Restore a post and dismiss its reports',
    access: 'operator',
    params: idParamsSchema,
    handler: ({ context, params }) => approveContent(context, { kind: 'post', contentId: params.id }),
    idempotency: NO_CONTENT_IDEMPOTENCY,
  }),
  defineRoute({
    method: 'delete',
    path: '/operator/posts/:id',
    operationId: 'removePost',
    summary: 'Remove a post',
    access: 'operator',
    params: idParamsSchema,
    handler: ({ context, params }) => removeContent(context, { kind: 'post', contentId: params.id }),
    idempotency: NO_CONTENT_IDEMPOTENCY,
  }),
];
