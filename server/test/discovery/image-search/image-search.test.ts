import { readdirSync } from 'node:fs';
import sharp from 'sharp';
import { expect, it } from 'vitest';
import {
  findProductImage,
  insertProductImage,
} from '#api/catalog/product-images/product-images.repository.js';
import {
  copyProductImage,
  enqueueImageIndexing,
  imageIndexingJobType,
} from '#api/catalog/product-images/product-images.service.js';
import { getTimestamp, HOUR_MS } from '#clock.js';
import { hasJob, listDueJobs } from '#jobs/jobs.repository.js';
import { createTestProduct } from '../../support/catalog.js';
import { createTestImage, uploadTestImage } from '../../support/images.js';
import { deactivateProduct } from '../../support/listings.js';
import { createTestServer, type TestServer } from '../../support/test-server.js';
import { createOperator } from '../../support/users.js';
import { briefcase, createCatalog, createPicturedProduct, dress, handbag } from './pictured-catalog.js';

function searchByImage(server: TestServer, content: Buffer) {
  return server.guest.post('/search/image').attach('file', content, 'photo.jpg');
}

async function searchProductIds(server: TestServer, content: Buffer) {
  const { body } = await searchByImage(server, content).expect(200);
  return body.items.map((product: { id: string }) => product.id);
}

async function createScreenshot(photo: Buffer) {
  const input = await sharp(photo).resize(240).toBuffer();
  return createTestImage({ width: 390, height: 844 })
    .composite([{ input, left: 20, top: 120 }])
    .toBuffer();
}

it.each<[string, (photo: Buffer) => Promise<Buffer>]>([
  ['a screenshot', createScreenshot],
  ['a tilted, dim photo', (photo) => sharp(photo).rotate(12).modulate({ brightness: 0.7 }).toBuffer()],
  [
    'a photo with an orientation tag',
    (photo) => sharp(photo).rotate(270).withMetadata({ orientation: 6 }).toBuffer(),
  ],
  ['a greyscale PNG with alpha', (photo) => sharp(photo).toColourspace('b-w').ensureAlpha().png().toBuffer()],
])('ranks the product first for %s', async (_description, createQuery) => {
  const { server, handbagId } = await createCatalog();

  const [firstId] = await searchProductIds(server, await createQuery(handbag));

  expect(firstId).toBe(handbagId);
});

it("lists a recognised product's category before other categories", async () => {
  const server = await createTestServer();
  server.runWorkerTasksInline();
  const handbagId = await createPicturedProduct(server, handbag);
  const furnitureId = await createPicturedProduct(server, dress, 'furniture');
  const otherBagId = await createPicturedProduct(server, dress);

  await server.runDueJobs();

  expect(await searchProductIds(server, handbag)).toEqual([handbagId, otherBagId, furnitureId]);
});

it("lists a recognised product's category before a much weaker match", async () => {
  const server = await createTestServer();
  server.runWorkerTasksInline();
  const dressId = await createPicturedProduct(server, dress, 'dresses');
  const sameCategoryId = await createPicturedProduct(server, briefcase, 'dresses');
  const wideDress = await sharp(dress).resize(480, 300, { fit: 'fill' }).modulate({ hue: 90 }).toBuffer();
  const weakMatchId = await createPicturedProduct(server, wideDress, 'furniture');

  await server.runDueJobs();

  expect(await searchProductIds(server, dress)).toEqual([dressId, sameCategoryId, weakMatchId]);
});

it('indexes and searches in worker threads', async () => {
  const server = await createTestServer();
  const handbagId = await createPicturedProduct(server, handbag);

  await server.runDueJobs();

  expect(await searchProductIds(server, handbag)).toEqual([handbagId]);
});

it('omits a withdrawn product', async () => {
  const { server, handbagId } = await createCatalog();

  deactivateProduct(server, handbagId);

  expect(await searchProductIds(server, handbag)).not.toContain(handbagId);
});

it('writes no file and no row for a search photo', async () => {
  const { server } = await createCatalog();
  const { database, dataDirectory } = server.context;
  const readState = () => [
    database.getRow('SELECT total_changes()'),
    readdirSync(dataDirectory, { recursive: true }),
  ];
  const expectedState = readState();

  await searchProductIds(server, handbag);

  expect(readState()).toEqual(expectedState);
});

it('counts a downloaded image as a pending job until it is indexed', async () => {
  const { server } = await createCatalog();
  const { database } = server.context;
  const productId = createTestProduct(server).id;
  const id = insertProductImage(database, { productId, position: 0, mediaUrl: null, sourceUrl: 'bag.jpg' });

  await copyProductImage(server.context, findProductImage(database, id), handbag);

  await server.guest.get('/health').expect({ pendingJobCount: 1 });
  await server.runDueJobs();
  expect(await searchProductIds(server, handbag)).toContain(productId);
});

it.each<[string, () => Buffer | Promise<Buffer>, string]>([
  ['a file that is not an image', () => Buffer.from('not an image'), 'invalid_image'],
  ['a file over 1 MB', () => Buffer.alloc(1024 * 1024 + 1), 'payload_too_large'],
  [
    'an image over the pixel limit',
    () => createTestImage({ width: 8000, height: 7000 }).toBuffer(),
    'invalid_image',
  ],
])('refuses %s', async (_description, createContent, expectedCode) => {
  const { body } = await searchByImage(await createTestServer(), await createContent());

  expect(body.code).toBe(expectedCode);
});

it("indexes every product's cover before any second image", async () => {
  const server = await createTestServer();
  const operator = createOperator(server);
  const urls = await Promise.all(
    [handbag, dress, briefcase].map((content) => uploadTestImage(operator, 'product', content)),
  );
  createTestProduct(server, { images: urls.slice(0, 2) });
  createTestProduct(server, { images: urls.slice(2) });

  const now = getTimestamp(server.clock);
  const jobs = listDueJobs(server.context.database, {
    type: imageIndexingJobType.type,
    now,
    latestRunAt: now,
    limit: 3,
  });

  expect(jobs.map(({ payload }) => JSON.parse(payload).url)).toEqual([urls[0], urls[2], urls[1]]);
});

it('stores one set of features for an image that is queued twice', async () => {
  const server = await createTestServer();
  server.runWorkerTasksInline();
  const url = await uploadTestImage(createOperator(server), 'product', handbag);
  enqueueImageIndexing(server.context, url, 0);
  enqueueImageIndexing(server.context, url, 0);

  await server.runDueJobs();

  expect(server.context.database.countRows('SELECT count(*) AS rowCount FROM image_hashes')).toBe(1);
  expect(hasJob(server.context.database, imageIndexingJobType.type)).toBe(false);
});

it('indexes the images again when their features are lost, as in a restore', async () => {
  const { server, handbagId } = await createCatalog();
  server.context.database.runStatement('DELETE FROM derived.image_features');

  server.clock.advanceTime(HOUR_MS);
  await server.runDueJobs();

  expect((await searchProductIds(server, handbag))[0]).toBe(handbagId);
});
