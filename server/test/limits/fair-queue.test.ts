import { setImmediate } from 'node:timers/promises';
import { expect, it } from 'vitest';
import { FairQueue, type QueueLimits } from '#http/limits/fair-queue.js';

function createQueue(limits: Partial<QueueLimits> = {}) {
  const queue = new FairQueue({ concurrency: 1, clientConcurrency: 1, maxClientWaitingCount: 3, ...limits });
  const startedKeys: string[] = [];
  let runningCount = 0;
  let peakRunningCount = 0;

  /** Queues one operation per key, all at once, and returns their outcomes. */
  function runOperations(clientKeys: string) {
    return Promise.all(
      clientKeys.split('').map((clientKey) =>
        queue
          .runOperation(clientKey, async () => {
            startedKeys.push(clientKey);
            peakRunningCount = Math.max(peakRunningCount, ++runningCount);
            await setImmediate();
            runningCount--;
            return 'served';
          })
          .catch((error) => error.code),
      ),
    );
  }

  return { queue, startedKeys, runOperations, getPeakRunningCount: () => peakRunningCount };
}

it('serves clients in turn', async () => {
  const { runOperations, startedKeys } = createQueue();

  await runOperations('aaaabbc');

  expect(startedKeys.join('')).toBe('abcabaa');
});

it('runs at most concurrency operations at once', async () => {
  const { runOperations, getPeakRunningCount } = createQueue({ concurrency: 2 });

  await runOperations('abcd');

  expect(getPeakRunningCount()).toBe(2);
});

it('leaves slots free while one client has a backlog', async () => {
  const { runOperations, getPeakRunningCount } = createQueue({ concurrency: 4, clientConcurrency: 2 });

  await runOperations('aaaaa');

  expect(getPeakRunningCount()).toBe(2);
});

it('refuses only the client whose backlog is full', async () => {
  const { runOperations } = createQueue({ maxClientWaitingCount: 1 });

  expect(await runOperations('aaab')).toEqual(['served', 'served', 'rate_limited', 'served']);
});

it('admits a new client to a full queue by refusing from the longest backlog', async () => {
  const { runOperations } = createQueue({ maxClientWaitingCount: 2 });

  const outcomes = await runOperations('aaabcdefghijklmnop');

  expect(outcomes).toEqual(outcomes.map((_, index) => (index === 2 ? 'server_busy' : 'served')));
});

it('frees the slot of an operation that fails', async () => {
  const { queue, runOperations } = createQueue();
  await expect(queue.runOperation('a', () => Promise.reject(new Error('failure')))).rejects.toThrow(
    'failure',
  );

  expect(await runOperations('a')).toEqual(['served']);
});
