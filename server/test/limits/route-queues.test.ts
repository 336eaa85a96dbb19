import { expect, it, vi } from 'vitest';
import { createTestImage } from '../support/images.js';
import { createLimitedServer } from './limited-server.js';

it('answers a burst of photo searches with 429, and serves another address', async () => {
  const server = await createLimitedServer();
  let finishSearch: (matches: unknown) => void;
  vi.spyOn(server.context.workerPools, 'runCall').mockReturnValue(
    new Promise((resolve) => (finishSearch = resolve)),
  );
  const photo = await createTestImage().toBuffer();
  const searchFrom = async (clientAddress: string) =>
    server.guest
      .post('/search/image')
      .set('X-Forwarded-For', clientAddress)
      .attach('file', photo, 'photo.jpg');
  const burst = Array.from({ length: 10 }, () => searchFrom('192.0.2.1'));
  const otherSearch = searchFrom('192.0.2.2');

  const refusal = await Promise.race(burst);
  finishSearch({ productIds: [], isRecognized: false });
  await Promise.all(burst);

  expect(refusal).toMatchObject({ status: 429, headers: { 'retry-after': '5' } });
  expect((await otherSearch).status).toBe(200);
});

it('lists products while the same client waits for a search', async () => {
  const server = await createLimitedServer();
  const runCall = vi
    .spyOn(server.context.workerPools, 'runCall')
    .mockReturnValue(new Promise(() => undefined));
  server.guest.get('/products?q=dress').catch(() => undefined);
  await vi.waitFor(() => expect(runCall).toHaveBeenCalled());

  await server.guest.get('/products').expect(200);
});

it.each([
  ['an AVIF', () => createTestImage({ width: 2600, height: 2600 }).avif({ effort: 0 })],
  ['an interlaced PNG', () => createTestImage({ width: 4700, height: 4700 }).png({ progressive: true })],
])('refuses %s that needs too much memory to decode', async (_name, createImage) => {
  const server = await createLimitedServer();

  await server.guest
    .post('/search/image')
    .attach('file', await createImage().toBuffer(), 'photo')
    .expect(413);
});
