import type { Route } from '../../http/route.js';
import type { JobDefinition } from '../../jobs/job.js';

export const discoveryRoutes: Route[] = [];

export const discoveryJobs: JobDefinition[] = [];
