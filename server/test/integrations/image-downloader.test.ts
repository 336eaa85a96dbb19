import { expect, it } from 'vitest';
import { systemClock } from '#clock.js';
import { HttpImageDownloader } from '#integrations/image-downloader.js';
import { startLoopbackServer } from './loopback-server.js';

it.each(['127.0.0.1', 'localhost'])('sends no request to the loopback host %s', async (host) => {
  const { port, receivedQueries } = await startLoopbackServer(200);

  const download = new HttpImageDownloader(systemClock).downloadImage(`http://${host}:${port}/photo.jpg`);

  await expect(download).rejects.toThrow('is not allowed');
  expect(receivedQueries).toEqual([]);
});
