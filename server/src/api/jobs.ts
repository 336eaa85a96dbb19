import type { JobDefinition } from '../jobs/job.js';
import { deleteExpiredCredentialsJob } from './auth/auth.jobs.js';
import { deleteImageFilesJob, deleteUnusedMediaJob } from './media/media.jobs.js';
import { sendDeliverySmsJob } from './orders/orders.jobs.js';
import { communityJobs } from './registry/community.js';
import { discoveryJobs } from './registry/discovery.js';
import { operationsJobs } from './registry/operations.js';

export const jobDefinitions: JobDefinition[] = [
  deleteExpiredCredentialsJob,
  deleteImageFilesJob,
  deleteUnusedMediaJob,
  sendDeliverySmsJob,
  ...discoveryJobs,
  ...communityJobs,
  ...operationsJobs,
];
