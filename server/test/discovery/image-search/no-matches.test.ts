import sharp from 'sharp';
import { expect, it } from 'vitest';
import { readDemoImage } from '../../../dev/demo-images.js';
import {
  drawNonProductImage,
  NON_PRODUCT_KINDS,
  TRAINING_SEED_COUNT,
} from '../../../dev/non-product-images.js';
import { createTestProduct } from '../../support/catalog.js';
import { createTestImage, uploadTestImage } from '../../support/images.js';
import { createTestServer } from '../../support/test-server.js';
import { createOperator } from '../../support/users.js';

const laptop = await readDemoImage('photo:derick-david-409858-unsplash.jpg');

/** Searches a catalogue of one product. */
async function searchCatalog(productImage: Buffer, photo: Buffer) {
  const server = await createTestServer();
  server.runWorkerTasksInline();
  createTestProduct(server, {
    images: [await uploadTestImage(createOperator(server), 'product', productImage)],
  });
  await server.runDueJobs();
  const { body } = await server.guest.post('/search/image').attach('file', photo, 'photo.jpg').expect(200);
  return body;
}

it.each(NON_PRODUCT_KINDS)('finds nothing for a drawing of kind %s', async (kind) => {
  const { items } = await searchCatalog(laptop, await drawNonProductImage(kind, TRAINING_SEED_COUNT));

  expect(items).toEqual([]);
});

it.each([
  { width: 1024, height: 768, background: 'black' },
  { width: 1, height: 1, background: 'white' },
  { width: 2000, height: 1, background: 'black' },
])('finds nothing for the featureless image %o', async (fields) => {
  const { items } = await searchCatalog(laptop, await createTestImage(fields).toBuffer());

  expect(items).toEqual([]);
});

it('finds a product in an underexposed photo', async () => {
  const { items } = await searchCatalog(laptop, await sharp(laptop).linear(0.25).toBuffer());

  expect(items).toHaveLength(1);
});

it('recognises a stocked product', async () => {
  expect(await searchCatalog(laptop, laptop)).toMatchObject({ isRecognized: true });
});

it('does not recognise an unstocked product', async () => {
  const dress = await readDemoImage('drawing:dress');

  expect(await searchCatalog(laptop, dress)).toMatchObject({ isRecognized: false });
});

it('does not match a product whose image is blank', async () => {
  const { items } = await searchCatalog(await createTestImage({ background: 'white' }).toBuffer(), laptop);

  expect(items).toEqual([]);
});
