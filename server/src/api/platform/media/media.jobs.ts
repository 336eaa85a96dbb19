import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { DAY_MS, getTimestamp, HOUR_MS, MINUTE_MS } from '#clock.js';
import { enqueueJob, type JobDefinition } from '#jobs/job.js';
import { isLockHeld } from '#storage-locks.js';
import type { StorageContext } from '#storage.js';
import { deleteMediaIfUnused, findUnattachedMediaUrl, markMediaAttached } from './media.repository.js';

export const deleteImageFilesJob: JobDefinition<{ url: string }> = {
  type: 'delete_image_files',
  maxAttemptCount: Infinity,
  async runJob(context, { url }) {
    // The snapshot of a running backup may still name the image.
    if (isLockHeld(context.dataDirectory, 'backup')) {
      enqueueJob(context, deleteImageFilesJob, { url }, { delayMs: MINUTE_MS });
    } else {
      await context.mediaStore.deleteImage(url);
    }
  },
};

/** Deletes the image unless a record uses it. The files go in a job, so a crash cannot orphan them. */
export function discardMedia(context: StorageContext, url: string): void {
  context.database.runTransaction(() => {
    if (deleteMediaIfUnused(context.database, url)) {
      enqueueJob(context, deleteImageFilesJob, { url });
    } else {
      markMediaAttached(context.database, url);
    }
  });
}

export const deleteUnusedMediaJob: JobDefinition = {
  type: 'delete_unused_media',
  intervalMs: HOUR_MS,
  async runJob(context) {
    const createdBefore = getTimestamp(context.clock, -DAY_MS);
    let url = findUnattachedMediaUrl(context.database, createdBefore);
    while (url !== undefined) {
      discardMedia(context, url);
      await yieldToEventLoop();
      await context.database.waitUntilWritable();
      url = findUnattachedMediaUrl(context.database, createdBefore);
    }
  },
};
