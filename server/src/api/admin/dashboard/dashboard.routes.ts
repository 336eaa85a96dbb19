import { getBeirutDate } from '#clock.js';
import { CONSOLE_READ_QUEUE } from '#http/limits/fair-queue.js';
import { defineRoute } from '#http/route.js';
import { defineConsoleRead } from '#workers/console-read.js';
import { dashboardSchema } from './dashboard.schema.js';
import { buildDashboard } from './dashboard.service.js';

const readDashboard = defineConsoleRead(new URL('./dashboard.service.js', import.meta.url), buildDashboard);

export const dashboardRoutes = [
  defineRoute({
    method: 'get',
    path: '/operator/dashboard',
    operationId: 'getDashboard',
    summary: 'Get what waits for an operator, and sales by day',
    access: 'operator',
    queue: CONSOLE_READ_QUEUE,
    response: dashboardSchema,
    handler: ({ context }) => readDashboard(context.workerPools, getBeirutDate(context.clock)),
  }),
];
