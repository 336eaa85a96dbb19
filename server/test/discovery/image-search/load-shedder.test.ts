import { expect, it } from 'vitest';
import { LoadShedder } from '#api/discovery/image-search/load-shedder.js';

it('refuses an operation beyond the limit with server_busy', async () => {
  const shedder = new LoadShedder(2);

  const results = await Promise.allSettled([1, 2, 3].map((value) => shedder.runOperation(async () => value)));

  expect(results).toMatchObject([{ value: 1 }, { value: 2 }, { reason: { code: 'server_busy' } }]);
});

it('accepts an operation again after one fails', async () => {
  const shedder = new LoadShedder(1);
  await expect(shedder.runOperation(() => Promise.reject(new Error('failed')))).rejects.toThrow('failed');

  await expect(shedder.runOperation(async () => 1)).resolves.toBe(1);
});
