import type { Route } from '../../http/route.js';
import type { JobDefinition } from '../../jobs/job.js';

export const communityRoutes: Route[] = [];

export const communityJobs: JobDefinition[] = [];
