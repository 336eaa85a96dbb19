import type { Route } from '../../http/route.js';
import type { JobDefinition } from '../../jobs/job.js';

export const operationsRoutes: Route[] = [];

export const operationsJobs: JobDefinition[] = [];
