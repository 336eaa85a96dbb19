import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { getTimestamp, HOUR_MS, SECOND_MS } from '#clock.js';
import type { AppContext } from '#context.js';
import { upsertFailedJob } from './failed-jobs.repository.js';
import { enqueueJob, getJobConcurrency, type JobDefinition, MAX_JOB_DELAY_MS } from './job.js';
import { deleteJob, deleteJobsOfType, type JobRow, listDueJobs, rescheduleJob } from './jobs.repository.js';

const POLL_INTERVAL_MS = 250;
const DEFAULT_MAX_ATTEMPT_COUNT = 8;
const FIRST_RETRY_DELAY_MS = 30 * SECOND_MS;
const MAX_RETRY_DELAY_MS = HOUR_MS;

interface RunningJob {
  type: string;
  completion: Promise<void>;
}

type JobOutcome = { status: 'succeeded' } | { status: 'failed'; error: unknown };

/** Runs queued jobs in the one server process. A row is deleted only after its job ends, so a crash repeats it. */
export class JobRunner {
  private readonly runningJobsById = new Map<number, RunningJob>();
  /** On a full disk a finished job keeps its row. Each poll then retries the write, not the job. */
  private readonly unstoredOutcomesByJobId = new Map<number, JobOutcome>();
  private pollTimer: NodeJS.Timeout | undefined;
  private isStopped = false;

  constructor(
    private readonly context: AppContext,
    private readonly definitions: JobDefinition[],
  ) {
    context.database.runTransaction(() => {
      for (const definition of definitions.filter(({ intervalMs }) => intervalMs !== undefined)) {
        deleteJobsOfType(context.database, definition.type);
        enqueueJob(context, definition, null);
      }
    });
  }

  /** Polling also finds the jobs that a command-line import queued. */
  startPolling(): void {
    this.pollTimer = setInterval(() => this.startDueJobs(this.definitions), POLL_INTERVAL_MS);
    this.startDueJobs(this.definitions);
  }

  async stopPolling(): Promise<void> {
    this.isStopped = true;
    clearInterval(this.pollTimer);
    await this.waitForRunningJobs();
  }

  /** Resolves when no job is due or running. */
  async runDueJobs(): Promise<void> {
    this.startDueJobs(this.definitions);
    while (this.runningJobsById.size > 0) {
      await this.waitForRunningJobs();
      this.startDueJobs(this.definitions);
    }
  }

  private async waitForRunningJobs(): Promise<void> {
    await Promise.all([...this.runningJobsById.values()].map((job) => job.completion));
  }

  private startDueJobs(definitions: JobDefinition[]): void {
    if (this.isStopped) {
      return;
    }
    const now = getTimestamp(this.context.clock);
    for (const definition of definitions) {
      const { type } = definition;
      const concurrency = getJobConcurrency(this.context, definition);
      const runningCount = [...this.runningJobsById.values()].filter((job) => job.type === type).length;
      // A later run_at was written while the system clock was ahead.
      const latestRunAt = getTimestamp(
        this.context.clock,
        (definition.intervalMs ?? MAX_JOB_DELAY_MS) + MAX_RETRY_DELAY_MS,
      );
      const startableJobs = listDueJobs(this.context.database, { type, now, latestRunAt, limit: concurrency })
        .filter((job) => !this.runningJobsById.has(job.id))
        .slice(0, concurrency - runningCount);
      for (const job of startableJobs) {
        this.runningJobsById.set(job.id, { type, completion: this.superviseJob(definition, job) });
      }
    }
  }

  private async superviseJob(definition: JobDefinition, job: JobRow): Promise<void> {
    // Requests are served between consecutive jobs.
    await yieldToEventLoop();
    const outcome = this.unstoredOutcomesByJobId.get(job.id) ?? (await this.attemptJob(definition, job));
    try {
      await this.context.database.waitUntilWritable();
      this.context.database.runTransaction(() => this.storeOutcome(definition, job, outcome));
    } catch (error) {
      if (!this.unstoredOutcomesByJobId.has(job.id)) {
        this.context.logger.error({ jobType: definition.type, error }, 'job outcome could not be stored');
      }
      this.unstoredOutcomesByJobId.set(job.id, outcome);
      return;
    } finally {
      this.runningJobsById.delete(job.id);
    }
    this.unstoredOutcomesByJobId.delete(job.id);
    this.startDueJobs([definition]);
  }

  private async attemptJob(definition: JobDefinition, job: JobRow): Promise<JobOutcome> {
    try {
      await this.context.database.waitUntilWritable();
      await definition.runJob(this.context, JSON.parse(job.payload));
      return { status: 'succeeded' };
    } catch (error) {
      const failureCount = job.failureCount + 1;
      this.context.logger.warn(
        { jobType: definition.type, jobId: job.id, failureCount, error },
        'job failed',
      );
      return { status: 'failed', error };
    }
  }

  private storeOutcome(definition: JobDefinition, job: JobRow, outcome: JobOutcome): void {
    const { database, clock } = this.context;
    if (outcome.status === 'failed') {
      const failureCount = job.failureCount + 1;
      if (failureCount < (definition.maxAttemptCount ?? DEFAULT_MAX_ATTEMPT_COUNT)) {
        const retryDelayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** job.failureCount, MAX_RETRY_DELAY_MS);
        rescheduleJob(database, { id: job.id, runAt: getTimestamp(clock, retryDelayMs), failureCount });
        return;
      }
      if (!definition.isFailureShownElsewhere) {
        const { message } = outcome.error as Error;
        upsertFailedJob(database, {
          type: definition.type,
          payload: job.payload,
          error: message,
          failedAt: getTimestamp(clock),
        });
      }
      definition.handleFinalFailure?.(this.context, JSON.parse(job.payload), outcome.error);
    }

    if (definition.intervalMs === undefined) {
      deleteJob(database, job.id);
    } else {
      rescheduleJob(database, {
        id: job.id,
        runAt: getTimestamp(clock, definition.intervalMs),
        failureCount: 0,
      });
    }
  }
}
