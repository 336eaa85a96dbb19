import { DAY_MS, getRecentWindow, getTimestamp, HOUR_MS } from '#clock.js';
import type { JobDefinition } from '#jobs/job.js';
import { deleteExpiredTokenPairs } from './sessions.repository.js';
import { deleteSignInFailuresOutside } from './sign-in-failures.repository.js';
import { deleteVerificationCodesOutside } from './verification-codes.repository.js';

export const deleteExpiredCredentialsJob: JobDefinition = {
  type: 'delete_expired_credentials',
  intervalMs: HOUR_MS,
  runJob({ database, clock }) {
    deleteExpiredTokenPairs(database, getTimestamp(clock));
    deleteVerificationCodesOutside(database, getRecentWindow(clock, DAY_MS));
    deleteSignInFailuresOutside(database, getRecentWindow(clock, HOUR_MS));
  },
};
