import { addDays, getBeirutDayStart } from '#beirut-days.js';
import { formatBeirutDate, getTimestamp, HOUR_MS } from '#clock.js';
import { enqueueJob, type JobDefinition } from '#jobs/job.js';
import { hasJob } from '#jobs/jobs.repository.js';
import type { StorageContext } from '#storage.js';
import { defineWorkerTask, type WorkerModule } from '#workers/worker-task.js';
import type * as vacuumExports from './vacuum.worker.js';

// Writes wait while VACUUM runs, so it starts at 04:00 in Beirut.
const VACUUM_TIME_OF_DAY_MS = 4 * HOUR_MS;

const vacuumWorker: WorkerModule<typeof vacuumExports> = {
  url: new URL('./vacuum.worker.js', import.meta.url),
  threadLifetime: 'temporary',
};
const runVacuumTask = defineWorkerTask(vacuumWorker, 'vacuumDatabase');
const runTruncationTask = defineWorkerTask(vacuumWorker, 'truncateWriteAheadLog');

/** A job of its own, so that its retries do not repeat the VACUUM. */
export const truncateWriteAheadLogJob: JobDefinition = {
  type: 'truncate_write_ahead_log',
  maxAttemptCount: Infinity,
  runJob: ({ workerPools }) => runTruncationTask(workerPools, undefined),
};

export const vacuumDatabaseJob: JobDefinition = {
  type: 'vacuum_database',
  // A failure, such as a full disk, is retried the next night instead of during the day.
  maxAttemptCount: 1,
  async runJob(context) {
    await runVacuumTask(context.workerPools, undefined);
    await context.database.waitUntilWritable();
    enqueueJob(context, truncateWriteAheadLogJob, null);
  },
  handleFinalFailure: enqueueVacuum,
};

function enqueueVacuum(context: StorageContext): void {
  const previousDate = formatBeirutDate(getTimestamp(context.clock, -VACUUM_TIME_OF_DAY_MS));
  const runAtMs = Date.parse(getBeirutDayStart(addDays(previousDate, 1))) + VACUUM_TIME_OF_DAY_MS;
  enqueueJob(context, vacuumDatabaseJob, null, { delayMs: runAtMs - context.clock.getTimeMs() });
}

/** One VACUUM serves all the erasures of a day. */
export function scheduleVacuum(context: StorageContext): void {
  if (!hasJob(context.database, vacuumDatabaseJob.type)) {
    enqueueVacuum(context);
  }
}
