import { expect, it } from 'vitest';
import { defineWorkerTask } from '#workers/worker-task.js';
import { createTestServer } from '../support/test-server.js';

it("rejects with the message and code of a worker thread's error", async () => {
  const { context } = await createTestServer();
  const source = `export function writeFile() { throw Object.assign(new Error('no space'), { code: 'ENOSPC' }); }`;

  const runTask = defineWorkerTask(
    { url: new URL(`data:text/javascript,${source}`), threadLifetime: 'temporary' },
    'writeFile',
  );

  await expect(runTask(context.workerPools, null)).rejects.toMatchObject({
    message: 'no space',
    code: 'ENOSPC',
  });
});
