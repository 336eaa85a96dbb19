import { DAY_MS, getTimestamp, HOUR_MS } from '#clock.js';
import type { JobDefinition } from '#jobs/job.js';
import { deleteExpiredTokenPairs } from './sessions.repository.js';
import { deleteSignInFailuresBefore } from './sign-in-failures.repository.js';
import { deleteVerificationCodesBefore } from './verification-codes.repository.js';

export const deleteExpiredCredentialsJob: JobDefinition = {
  type: 'delete_expired_credentials',
  intervalMs: HOUR_MS,
  runJob({ database, clock }) {
    deleteExpiredTokenPairs(database, getTimestamp(clock));
    deleteVerificationCodesBefore(database, getTimestamp(clock, -DAY_MS));
    deleteSignInFailuresBefore(database, getTimestamp(clock, -HOUR_MS));
  },
};
