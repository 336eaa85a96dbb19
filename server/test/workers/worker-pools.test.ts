import { expect, it } from 'vitest';
import { createTestServer } from '../support/test-server.js';

it("rejects with the message and code of a worker thread's error", async () => {
  const { context } = await createTestServer();
  const source = `export function writeFile() { throw Object.assign(new Error('no space'), { code: 'ENOSPC' }); }`;

  const task = context.workerPools.runTask(
    new URL(`data:text/javascript,${source}`),
    'writeFile',
    null as never,
  );

  await expect(task).rejects.toMatchObject({ message: 'no space', code: 'ENOSPC' });
});
