import { DAY_MS, getTimestamp } from '#clock.js';
import type { AppContext } from '#context.js';
import type { StorageContext } from '#storage.js';
import { insertJob, type JobPriority } from './jobs.repository.js';

/** The runner treats a job that is due later than this as overdue. */
export const MAX_JOB_DELAY_MS = 2 * DAY_MS;

/** A job runs again after a failure or a crash, so runJob must be safe to repeat. */
export interface JobDefinition<Payload = unknown> {
  /** Stored with each queued job: renaming it needs a migration. */
  type: string;
  /** Makes the job recurring: it runs at start-up and then at this interval, with a null payload. */
  intervalMs?: number;
  /** Defaults to 8, which with the doubling retry delay spans about an hour. */
  maxAttemptCount?: number;
  /** Keeps a final failure out of the console's failed jobs, because another page shows it. */
  isFailureShownElsewhere?: boolean;
  /** How many run at once. Defaults to 1; 0 pauses the type. */
  getConcurrency?(context: AppContext): number;
  runJob(context: AppContext, payload: Payload): void | Promise<void>;
  handleFinalFailure?(context: AppContext, payload: Payload, error: unknown): void;
}

/** The part of a definition that queueing needs. With it, a feature queues a job that a higher feature runs. */
export type JobType<Payload> = Pick<JobDefinition, 'type'> & Partial<JobDefinition<Payload>>;

interface JobOptions {
  delayMs?: number;
  /** Among the due jobs of one type, those of high priority run first. */
  priority?: JobPriority;
}

/** Call it in the transaction that makes the job necessary. payload holds identifiers, never personal data. */
export function enqueueJob<Payload>(
  { database, clock }: StorageContext,
  { type }: JobType<Payload>,
  payload: Payload,
  { delayMs = 0, priority = 'normal' }: JobOptions = {},
): void {
  if (delayMs > MAX_JOB_DELAY_MS) {
    throw new Error(`delayMs must be at most ${MAX_JOB_DELAY_MS}, received ${delayMs}`);
  }
  insertJob(database, {
    type,
    payload: JSON.stringify(payload),
    priority,
    runAt: getTimestamp(clock, delayMs),
  });
}

export function getJobConcurrency(context: AppContext, definition: JobDefinition): number {
  return definition.getConcurrency?.(context) ?? 1;
}
