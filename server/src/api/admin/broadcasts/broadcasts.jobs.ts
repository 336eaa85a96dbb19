import { getTimestamp } from '#clock.js';
import { enqueueJob, type JobDefinition } from '#jobs/job.js';
import { getBroadcast, markBroadcastCompleted } from './broadcasts.repository.js';
import { notifyNextRecipients } from './recipients.repository.js';

const BATCH_SIZE = 250;

/** Sends one batch and queues the next, so requests are served in between and a restart resumes without repeats. */
export const sendBroadcastJob: JobDefinition<{ broadcastId: string }> = {
  type: 'send_broadcast',
  runJob(context, { broadcastId }) {
    const { database, clock } = context;
    database.runTransaction(() => {
      const broadcast = getBroadcast(database, broadcastId);
      if (broadcast.completedAt !== null) {
        return;
      }
      const sentAt = getTimestamp(clock);
      if (notifyNextRecipients(database, broadcast, { sentAt, limit: BATCH_SIZE }) === BATCH_SIZE) {
        enqueueJob(context, sendBroadcastJob, { broadcastId });
      } else {
        markBroadcastCompleted(database, broadcastId, sentAt);
      }
    });
  },
};
