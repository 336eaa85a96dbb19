import { z } from 'zod';
import { getTimestamp } from '#clock.js';
import { defineRoute, type Route } from '#http/route.js';
import { getJobConcurrency, type JobDefinition } from '#jobs/job.js';
import { countDueJobs } from '#jobs/jobs.repository.js';

export function createHealthRoutes(jobDefinitions: JobDefinition[]): Route[] {
  return [
    defineRoute({
      method: 'get',
      path: '/health',
      operationId: 'getHealth',
      summary: 'Check that the database answers, and count the jobs that are due and not paused',
      access: 'public',
      isRateLimitExempt: true,
      response: z.object({ pendingJobCount: z.int() }),
      handler: ({ context }) => {
        const activeTypes = jobDefinitions
          .filter((definition) => getJobConcurrency(context, definition) > 0)
          .map((definition) => definition.type);
        return { pendingJobCount: countDueJobs(context.database, activeTypes, getTimestamp(context.clock)) };
      },
    }),
  ];
}
