import type { Database } from '#database/database.js';
import type { JobType } from '#jobs/job.js';
import { hasJob, insertJob } from '#jobs/jobs.repository.js';
import { flagSavedItems } from './saved-products.repository.js';

// A product change has no clock, and any past time is due.
const PAST_TIME = new Date(0).toISOString();

export const wishlistAlertJobType: JobType<null> = { type: 'send_wishlist_alerts' };

export function queueWishlistAlerts(database: Database, productId: string): void {
  const { type } = wishlistAlertJobType;
  if (flagSavedItems(database, productId, PAST_TIME) > 0 && !hasJob(database, type)) {
    insertJob(database, { type, payload: 'null', priority: 'normal', runAt: PAST_TIME });
  }
}
