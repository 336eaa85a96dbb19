import sharp from 'sharp';
import { expect, it } from 'vitest';
import { createTestProduct } from '../../support/catalog.js';
import { uploadTestImage } from '../../support/images.js';
import { deactivateProduct, listAllIds } from '../../support/listings.js';
import { createTestServer, type TestServer } from '../../support/test-server.js';
import { createOperator } from '../../support/users.js';
import { createCatalog, createPicturedProduct, dress, handbag } from './pictured-catalog.js';

function listSimilarIds(server: TestServer, productId: string) {
  return listAllIds(server.guest, `/products/${productId}/similar`);
}

function changeProduct(server: TestServer, productId: string, fields: object) {
  return createOperator(server).patch(`/operator/products/${productId}`).send(fields).expect(200);
}

/** Adds a copy of the handbag, after the index has been loaded. */
async function createCatalogWithCopy() {
  const { server, handbagId } = await createCatalog();
  const copyId = await createPicturedProduct(server, handbag);
  const otherIds = await listSimilarIds(server, handbagId);
  await server.runDueJobs();
  const firstIds = await listSimilarIds(server, handbagId);
  return { server, handbagId, copyId, firstIds, otherIds };
}

it('lists the most similar products first, without the product itself', async () => {
  const { server, handbagId } = await createCatalog();
  const mirroredId = await createPicturedProduct(server, await sharp(handbag).flop().toBuffer());
  await server.runDueJobs();

  const productIds = await listSimilarIds(server, handbagId);

  expect(productIds[0]).toBe(mirroredId);
  expect(productIds).not.toContain(handbagId);
});

it('lists nothing similar for a product without an image', async () => {
  const server = await createTestServer();

  expect(await listSimilarIds(server, createTestProduct(server).id)).toEqual([]);
});

it('does not list a look-alike from an unrelated category as similar', async () => {
  const { server, handbagId } = await createCatalog();
  const furnitureId = await createPicturedProduct(server, handbag, 'furniture');
  await server.runDueJobs();

  expect(await listSimilarIds(server, handbagId)).not.toContain(furnitureId);
});

it('lists a product once its cover is indexed', async () => {
  const { copyId, firstIds, otherIds } = await createCatalogWithCopy();

  expect(firstIds).toEqual([copyId, ...otherIds]);
});

it('stops listing a withdrawn product', async () => {
  const { server, handbagId, copyId, otherIds } = await createCatalogWithCopy();

  deactivateProduct(server, copyId);

  expect(await listSimilarIds(server, handbagId)).toEqual(otherIds);
});

it('stops listing a product that moves to an unrelated category', async () => {
  const { server, handbagId, copyId, otherIds } = await createCatalogWithCopy();

  await changeProduct(server, copyId, { categoryId: 'furniture' });

  expect(await listSimilarIds(server, handbagId)).toEqual(otherIds);
});

it("compares a product's new cover", async () => {
  const { server, handbagId, copyId } = await createCatalogWithCopy();

  await changeProduct(server, copyId, {
    images: [await uploadTestImage(createOperator(server), 'product', dress)],
  });
  await server.runDueJobs();

  expect((await listSimilarIds(server, copyId))[0]).not.toBe(handbagId);
});
