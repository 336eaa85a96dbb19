import { randomUUID } from 'node:crypto';
import axios, { AxiosError } from 'axios';
import { expect, it, onTestFinished, vi } from 'vitest';
import { addIdempotencyKeys } from '../src/idempotency';
import { MINUTE_MS } from '../src/time';

/** Returns a function that sends a POST with the given outcome, and resolves to the key that it carried. */
function createKeyRecorder() {
  const httpClient = axios.create();
  addIdempotencyKeys(httpClient, randomUUID);

  return async (path: string, body: object, outcome: number | 'lost' = 200) => {
    let key;
    const adapter = async (config) => {
      key = config.headers.get('Idempotency-Key');
      const response = outcome === 'lost' ? undefined : { status: outcome, config };
      return outcome === 200
        ? response
        : Promise.reject(new AxiosError('failed', '', config, null, response));
    };
    await Promise.allSettled([httpClient.post(path, body, { adapter })]);
    return key;
  };
}

it.each(['lost', 401, 429, 502] as const)('repeats the key after the outcome %s', async (outcome) => {
  const sendPost = createKeyRecorder();
  const firstKey = await sendPost('/cart/lines', { variantId: '1' }, outcome);

  expect(firstKey).toBeTypeOf('string');
  expect(await sendPost('/cart/lines', { variantId: '1' })).toBe(firstKey);
});

it.each([200, 404, 409])('sends a new key after the status %d', async (status) => {
  const sendPost = createKeyRecorder();
  const firstKey = await sendPost('/cart/lines', { variantId: '1' }, status);

  expect(await sendPost('/cart/lines', { variantId: '1' })).not.toBe(firstKey);
});

it('keeps a pending key across an add of another variant', async () => {
  const sendPost = createKeyRecorder();
  const firstKey = await sendPost('/cart/lines', { variantId: '1' }, 'lost');

  const otherKey = await sendPost('/cart/lines', { variantId: '2' });

  expect(otherKey).not.toBe(firstKey);
  expect(await sendPost('/cart/lines', { variantId: '1' })).toBe(firstKey);
});

it("repeats a form's key after its text was edited", async () => {
  const sendPost = createKeyRecorder();
  const firstKey = await sendPost('/posts', { caption: 'Fits wel' }, 'lost');

  expect(await sendPost('/posts', { caption: 'Fits well' })).toBe(firstKey);
});

it.each(['/posts/1/comments', '/tickets/1/replies'])(
  'sends a new key with another text to %s',
  async (path) => {
    const sendPost = createKeyRecorder();
    const firstKey = await sendPost(path, { text: 'Which size?' }, 'lost');

    expect(await sendPost(path, { text: 'Thank you' })).not.toBe(firstKey);
  },
);

it('sends a new key 30 minutes after a lost response', async () => {
  const sendPost = createKeyRecorder();
  const firstKey = await sendPost('/posts', {}, 'lost');
  vi.setSystemTime(Date.now() + 30 * MINUTE_MS);
  onTestFinished(() => void vi.useRealTimers());

  expect(await sendPost('/posts', {})).not.toBe(firstKey);
});
