import sharp from 'sharp';
import { expect, it } from 'vitest';
import { insertMedia } from '#api/platform/media/media.repository.js';
import { DAY_MS, getTimestamp } from '#clock.js';
import { createTestProduct } from '../support/catalog.js';
import { createTestImage, uploadTestImage } from '../support/images.js';
import { createTestServer } from '../support/test-server.js';
import { createOperator, createShopper } from '../support/users.js';

it('stores a portrait JPEG upright and without its GPS position', async () => {
  const server = await createTestServer();
  const photo = await createTestImage({ width: 64, height: 48 })
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '33/1 53/1 0/1' } })
    .toBuffer();

  const { body } = await server.guest.get(await uploadTestImage(createShopper(server), 'post', photo));

  const { width, height, exif } = await sharp(body).metadata();
  expect({ width, height, exif }).toEqual({ width: 48, height: 64, exif: undefined });
});

it('serves a public image as resized WebP with immutable caching', async () => {
  const server = await createTestServer();
  const url = await uploadTestImage(
    createShopper(server),
    'post',
    await createTestImage({ width: 2000, height: 1000 }).toBuffer(),
  );

  const { body } = await server.guest.get(`${url}?size=medium`).expect('Cache-Control', /immutable/);

  expect(await sharp(body).metadata()).toMatchObject({ format: 'webp', width: 520, height: 260 });
});

it('serves a support photo only to its owner and operators, uncached', async () => {
  const server = await createTestServer();
  const owner = createShopper(server);

  const url = await uploadTestImage(owner, 'support');

  await owner.get(url).expect(200).expect('Cache-Control', 'private, no-store');
  await createOperator(server).get(url).expect(200);
  await createShopper(server).get(url).expect(404);
  await server.guest.get(url).expect(401);
  await server.guest.get(url.replace('private', 'public')).expect(404);
});

it.each([
  ['text', Buffer.from('not an image'), 'invalid_image'],
  ['an empty file', Buffer.alloc(0), 'invalid_image'],
  ['an SVG', Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'), 'invalid_image'],
  ['a file over 10 MB', Buffer.alloc(11 * 1024 * 1024), 'payload_too_large'],
])('refuses %s', async (_description, content, expectedCode) => {
  const shopper = createShopper(await createTestServer());

  const { body } = await shopper.post('/media').field('purpose', 'post').attach('file', content, 'photo.jpg');

  expect(body.code).toBe(expectedCode);
});

it("refuses a shopper's 101st upload in a day", async () => {
  const server = await createTestServer();
  const shopper = createShopper(server);
  for (let index = 0; index < 100; index++) {
    insertMedia(server.context.database, {
      url: String(index),
      ownerId: shopper.id,
      purpose: 'post',
      createdAt: getTimestamp(server.clock),
    });
  }

  const { body } = await shopper
    .post('/media')
    .field('purpose', 'post')
    .attach('file', await createTestImage().toBuffer(), 'photo.jpg');

  expect(body).toMatchObject({ status: 429, code: 'upload_limit_reached' });
});

it('refuses a product image from a shopper', async () => {
  const shopper = createShopper(await createTestServer());

  await shopper
    .post('/media')
    .field('purpose', 'product')
    .attach('file', await createTestImage().toBuffer(), 'photo.jpg')
    .expect(403);
});

it('deletes an upload that nothing uses after a day', async () => {
  const server = await createTestServer();
  const url = await uploadTestImage(createShopper(server), 'post');

  server.clock.advanceTime(DAY_MS);
  await server.runDueJobs();

  await server.guest.get(url).expect(404);
});

it('keeps an upload that a record uses', async () => {
  const server = await createTestServer();
  const url = await uploadTestImage(createOperator(server), 'product');
  createTestProduct(server, { images: [url] });

  server.clock.advanceTime(DAY_MS);
  await server.runDueJobs();

  await server.guest.get(url).expect(200);
});
