import { expect, it, vi } from 'vitest';
import { DAY_MS, HOUR_MS, SECOND_MS } from '#clock.js';
import { JobRunner } from '#jobs/job-runner.js';
import { enqueueJob, type JobDefinition } from '#jobs/job.js';
import { createTestServer } from '../support/test-server.js';

async function enqueueTestJob(fields: Partial<JobDefinition>) {
  const { context, clock } = await createTestServer();
  const definition = { type: 'test', runJob: vi.fn(), ...fields };
  enqueueJob(context, definition, { id: '7' });
  const runner = new JobRunner(context, [definition]);

  async function runJobsAfter(delayMs: number) {
    clock.advanceTime(delayMs);
    await runner.runDueJobs();
  }

  return { runJob: definition.runJob, runJobsAfter };
}

it('runs a job once, with its payload', async () => {
  const { runJob, runJobsAfter } = await enqueueTestJob({});

  await runJobsAfter(0);
  await runJobsAfter(HOUR_MS);

  expect(runJob).toHaveBeenCalledExactlyOnceWith(expect.anything(), { id: '7' });
});

it('doubles the delay between retries', async () => {
  const { runJob, runJobsAfter } = await enqueueTestJob({
    runJob: vi.fn().mockRejectedValue(new Error('failure')),
  });
  await runJobsAfter(0);
  await runJobsAfter(30 * SECOND_MS);

  await runJobsAfter(59 * SECOND_MS);
  expect(runJob).toHaveBeenCalledTimes(2);

  await runJobsAfter(SECOND_MS);
  expect(runJob).toHaveBeenCalledTimes(3);
});

it('reports the final failure once', async () => {
  const handleFinalFailure = vi.fn();
  const { runJobsAfter } = await enqueueTestJob({
    runJob: vi.fn().mockRejectedValue(new Error('failure')),
    maxAttemptCount: 1,
    handleFinalFailure,
  });

  await runJobsAfter(0);
  await runJobsAfter(HOUR_MS);

  expect(handleFinalFailure).toHaveBeenCalledOnce();
});

it('does not run a type whose concurrency is 0', async () => {
  const { runJob, runJobsAfter } = await enqueueTestJob({ getConcurrency: () => 0 });

  await runJobsAfter(0);

  expect(runJob).not.toHaveBeenCalled();
});

it('repeats a recurring job at its interval', async () => {
  const { runJob, runJobsAfter } = await enqueueTestJob({ intervalMs: HOUR_MS });

  await runJobsAfter(0);
  await runJobsAfter(HOUR_MS);

  expect(runJob).toHaveBeenCalledTimes(2);
});

it('runs the due jobs of high priority first, and each priority in order', async () => {
  const { context } = await createTestServer();
  const definition = { type: 'test', runJob: vi.fn() };
  enqueueJob(context, definition, 'normal');
  enqueueJob(context, definition, 'delayed', { priority: 'high', delayMs: HOUR_MS });
  enqueueJob(context, definition, 'first', { priority: 'high' });
  enqueueJob(context, definition, 'second', { priority: 'high' });

  await new JobRunner(context, [definition]).runDueJobs();

  expect(definition.runJob.mock.calls.map(([, payload]) => payload)).toEqual(['first', 'second', 'normal']);
});

it('runs a recurring job that was scheduled while the clock was a year ahead', async () => {
  const { runJob, runJobsAfter } = await enqueueTestJob({ intervalMs: HOUR_MS });
  await runJobsAfter(365 * DAY_MS);

  await runJobsAfter(-365 * DAY_MS);

  expect(runJob).toHaveBeenCalledTimes(2);
});
