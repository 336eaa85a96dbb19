import { getTimestamp, MINUTE_MS } from '#clock.js';
import type { JobDefinition } from '#jobs/job.js';
import { deleteExpiredKeys } from './idempotency.repository.js';

export const deleteExpiredKeysJob: JobDefinition = {
  type: 'delete_expired_idempotency_keys',
  intervalMs: 10 * MINUTE_MS,
  runJob: ({ database, clock }) => deleteExpiredKeys(database, getTimestamp(clock)),
};
