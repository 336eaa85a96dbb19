import type { RequestListener } from 'node:http';
import { expect, it, vi } from 'vitest';
import { MINUTE_MS, SECOND_MS } from '#clock.js';
import { HttpImageDownloader } from '#integrations/image-downloader.js';
import { startLoopbackServer } from '../integrations/loopback-server.js';
import { createTestImage } from '../support/images.js';
import { buildWooCommerceCsv, createImportFixture } from './imports/import-helpers.js';

const IMAGE = await createTestImage().toBuffer();

/** Imports a product whose two images are on a loopback host. The host sends IMAGE unless listener has answered. */
async function importFromHost(listener: RequestListener, timeoutMs?: number) {
  const requestListener = vi.fn<RequestListener>((request, response) => {
    listener(request, response);
    return response.headersSent || response.end(IMAGE);
  });
  const { port } = await startLoopbackServer(requestListener);
  const { server, operator, importCsv } = await createImportFixture({
    config: { imageDownloadConcurrency: 1 },
  });
  server.runWorkerTasksInline();
  server.context.imageDownloader = new HttpImageDownloader(server.clock, {
    allowsPrivateAddresses: true,
    timeoutMs,
  });
  await importCsv(
    buildWooCommerceCsv({ Images: `http://127.0.0.1:${port}/a.jpg, http://127.0.0.1:${port}/b.jpg` }),
  );

  async function getProductAfter(delayMs: number) {
    server.clock.advanceTime(delayMs);
    await server.runDueJobs();
    return (await operator.get('/operator/products/1')).body;
  }
  return { requestListener, getProductAfter };
}

it('follows a redirect', async () => {
  const { getProductAfter } = await importFromHost(
    ({ url }, response) => url === '/a.jpg' && response.writeHead(302, { location: '/moved.jpg' }).end(),
  );

  expect((await getProductAfter(0)).images).toHaveLength(2);
});

it('names Wislet as its user agent', async () => {
  const { requestListener } = await importFromHost(() => undefined);

  expect(requestListener.mock.lastCall[0].headers['user-agent']).toMatch(/^Wislet\//);
});

it('does not retry a 404', async () => {
  const { requestListener, getProductAfter } = await importFromHost((_request, response) =>
    response.writeHead(404).end(),
  );

  const { pendingImages } = await getProductAfter(10 * MINUTE_MS);

  expect(pendingImages[0].downloadError).toBe('the image host responded with status 404');
  expect(requestListener).toHaveBeenCalledTimes(2);
});

it.each(['120', 'Fri, 08 Jan 2027 08:02:00 GMT'])(
  'requests nothing from a host until its Retry-After of %s',
  async (retryAfter) => {
    const listener = vi
      .fn()
      .mockImplementationOnce((_request, response) =>
        response.writeHead(429, { 'retry-after': retryAfter }).end(),
      );
    const { requestListener, getProductAfter } = await importFromHost(listener);

    await getProductAfter(119 * SECOND_MS);
    expect(requestListener).toHaveBeenCalledOnce();

    expect((await getProductAfter(SECOND_MS)).images).toHaveLength(2);
  },
);

it('times out on a body that never ends', async () => {
  const { getProductAfter } = await importFromHost(
    (_request, response) => response.writeHead(200).write(IMAGE.subarray(0, 10)),
    100,
  );

  expect((await getProductAfter(0)).pendingImages[0].downloadError).toBe(
    'the download took more than 100 ms',
  );
});
