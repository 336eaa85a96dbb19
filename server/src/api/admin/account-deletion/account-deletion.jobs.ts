import { discardMedia } from '#api/platform/media/media.jobs.js';
import { listOwnedMediaUrls } from '#api/platform/media/media.repository.js';
import { erasePickupDetails } from '#api/sellers/seller-accounts/seller-accounts.repository.js';
import { HOUR_MS } from '#clock.js';
import { enqueueJob, type JobDefinition } from '#jobs/job.js';
import type { StorageContext } from '#storage.js';
import type { PendingDeletion } from './account-deletion.schema.js';
import {
  anonymizeOrders,
  deleteUserRow,
  eraseReturnContent,
  replaceUserWithTombstone,
} from './erasure.repository.js';
import { findPendingDeletion } from './pending-deletions.repository.js';
import { scheduleVacuum, truncateWriteAheadLogJob } from './vacuum.jobs.js';

const OPEN_ORDER_CHECK_INTERVAL_MS = HOUR_MS;

function eraseAccount(
  context: StorageContext,
  { id: userId, deadlineAt, openOrders }: PendingDeletion,
): void {
  const { database, clock } = context;
  const remainingMs = Date.parse(deadlineAt) - clock.getTimeMs();
  // An order keeps its address while it or one of its returns is open, until deadlineAt passes.
  const retainedOrderIds = remainingMs > 0 ? openOrders.map((order) => order.id) : [];
  const mediaUrls = listOwnedMediaUrls(database, userId);

  eraseReturnContent(database, userId);
  erasePickupDetails(database, userId);
  anonymizeOrders(database, userId, retainedOrderIds);
  if (retainedOrderIds.length === 0) {
    deleteUserRow(database, userId);
  } else {
    replaceUserWithTombstone(database, userId);
    enqueueJob(
      context,
      eraseAccountJob,
      { userId },
      { delayMs: Math.min(OPEN_ORDER_CHECK_INTERVAL_MS, remainingMs) },
    );
  }
  for (const url of mediaUrls) {
    discardMedia(context, url);
  }
  enqueueJob(context, truncateWriteAheadLogJob, null);
  scheduleVacuum(context);
}

export const eraseAccountJob: JobDefinition<{ userId: string }> = {
  type: 'erase_account',
  maxAttemptCount: Infinity,
  runJob(context, { userId }) {
    const { database } = context;
    const deletion = findPendingDeletion(database, userId);
    if (deletion !== undefined) {
      database.runTransaction(() => eraseAccount(context, deletion));
    }
  },
};
