import { wishlistAlertJobType } from '#api/catalog/products/saved-products.service.js';
import { sendNotification } from '#api/platform/notifications/notifications.service.js';
import { DAY_MS, getTimestamp, MINUTE_MS } from '#clock.js';
import { enqueueJob, type JobDefinition } from '#jobs/job.js';
import { hasJob } from '#jobs/jobs.repository.js';
import type { StorageContext } from '#storage.js';
import { createAlertMessage } from './wishlist-alerts.messages.js';
import {
  type DueAlert,
  findDueAlert,
  resetAlertBaseline,
  updateAlertDueAt,
  updateLastAlertAt,
} from './wishlist-alerts.repository.js';

const BATCH_SIZE = 100;

/** A shopper gets one alert in 24 hours. A later one waits, and is dropped if its change no longer holds. */
function handleDueAlert(context: StorageContext, alert: DueAlert): void {
  const { database, clock } = context;
  const { userId, productId, lastAlertAt } = alert;
  const remainingMs = lastAlertAt === null ? 0 : Date.parse(lastAlertAt) + DAY_MS - clock.getTimeMs();
  if (!alert.isSendable) {
    updateAlertDueAt(database, alert, null);
  } else if (remainingMs > 0) {
    updateAlertDueAt(database, alert, getTimestamp(clock, remainingMs));
  } else {
    sendNotification(context, {
      userId,
      kind: 'offer',
      target: `products/${productId}`,
      ...createAlertMessage(alert),
    });
    updateLastAlertAt(database, userId, getTimestamp(clock));
    resetAlertBaseline(database, alert);
  }
}

/** Each run handles one batch and queues the next. */
export const sendWishlistAlertsJob: JobDefinition = {
  type: wishlistAlertJobType.type,
  runJob(context) {
    const { database, clock } = context;
    database.runTransaction(() => {
      for (let count = 0; count < BATCH_SIZE; count++) {
        const alert = findDueAlert(database, getTimestamp(clock));
        if (alert === undefined) {
          return;
        }
        handleDueAlert(context, alert);
      }
      enqueueJob(context, sendWishlistAlertsJob, null);
    });
  },
};

export const checkWishlistAlertsJob: JobDefinition = {
  type: 'check_wishlist_alerts',
  intervalMs: 5 * MINUTE_MS,
  runJob(context) {
    const { database, clock } = context;
    if (findDueAlert(database, getTimestamp(clock)) && !hasJob(database, sendWishlistAlertsJob.type)) {
      enqueueJob(context, sendWishlistAlertsJob, null);
    }
  },
};
