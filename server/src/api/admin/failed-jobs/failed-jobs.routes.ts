import { mapPage } from '#database/pages.js';
import { createPageSchema, pageQuerySchema } from '#http/pagination.js';
import { defineRoute, NO_CONTENT_IDEMPOTENCY } from '#http/route.js';
import { idParamsSchema } from '#http/schemas.js';
import { listFailedJobs } from '#jobs/failed-jobs.repository.js';
import { failedJobSchema } from './failed-jobs.schema.js';
import { dismissFailedJob, mapFailedJob, retryFailedJob } from './failed-jobs.service.js';

export const failedJobRoutes = [
  defineRoute({
    method: 'get',
    path: '/operator/failed-jobs',
    operationId: 'listFailedJobs',
    summary: 'List the background jobs that used up their attempts, newest first',
    access: 'operator',
    query: pageQuerySchema,
    response: createPageSchema(failedJobSchema),
    handler: ({ context, query }) =>
      mapPage(listFailedJobs(context.database, query), (row) => mapFailedJob(context.database, row)),
  }),
  defineRoute({
    method: 'post',
    path: '/operator/failed-jobs/:id/retry',
    operationId: 'retryFailedJob',
    summary: 'Retry a failed job',
    access: 'operator',
    params: idParamsSchema,
    handler: ({ context, params }) => retryFailedJob(context, params.id),
    idempotency: NO_CONTENT_IDEMPOTENCY,
  }),
  defineRoute({
    method: 'delete',
    path: '/operator/failed-jobs/:id',
    operationId: 'dismissFailedJob',
    summary: 'Dismiss a failed job',
    access: 'operator',
    params: idParamsSchema,
    handler: ({ context, params }) => dismissFailedJob(context.database, params.id),
    idempotency: NO_CONTENT_IDEMPOTENCY,
  }),
];
