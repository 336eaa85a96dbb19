import { getUser } from '#api/accounts/users/users.repository.js';
import { getTimestamp, MINUTE_MS } from '#clock.js';
import { ApiError } from '#http/api-error.js';
import { enqueueJob } from '#jobs/job.js';
import type { StorageContext } from '#storage.js';
import { deactivateAccount } from '../shopper-accounts/deactivation.service.js';
import { eraseAccountJob } from './account-deletion.jobs.js';
import { markDeletionRequested } from './pending-deletions.repository.js';

// Longer than Node's 5-minute request timeout, so that a request authorised before the deletion has ended.
const ERASURE_DELAY_MS = 10 * MINUTE_MS;

/** Closes the account at once and queues its erasure. A repeated request changes nothing. */
export function requestAccountDeletion(context: StorageContext, userId: string): void {
  const { database, clock } = context;
  // Erasure would remove the operator's name from the audit log.
  if (getUser(database, userId).role === 'operator') {
    throw new ApiError('forbidden', "an operator's account can be deleted only after remove-operator");
  }
  database.runTransaction(() => {
    if (markDeletionRequested(database, userId, getTimestamp(clock))) {
      deactivateAccount(context, userId);
      enqueueJob(context, eraseAccountJob, { userId }, { delayMs: ERASURE_DELAY_MS });
    }
  });
}
