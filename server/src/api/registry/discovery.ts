import type { Route } from '../../http/route.js';
import type { JobDefinition } from '../../jobs/job.js';
import { assistantRoutes } from '../assistant/assistant.routes.js';
import { searchRoutes } from '../search/search.routes.js';

export const discoveryRoutes: Route[] = [...searchRoutes, ...assistantRoutes];

export const discoveryJobs: JobDefinition[] = [];
