import { defineRoute } from '#http/route.js';
import { dashboardSchema } from './dashboard.schema.js';
import { getDashboard } from './dashboard.service.js';

export const dashboardRoutes = [
  defineRoute({
    method: 'get',
    path: '/operator/dashboard',
    operationId: 'getDashboard',
    summary: 'Get what waits for an operator, and sales by day',
    access: 'operator',
    queue: { concurrency: 2, clientConcurrency: 1, maxClientWaitingCount: 16 },
    response: dashboardSchema,
    handler: ({ context }) => getDashboard(context),
  }),
];
