import { expect, it } from 'vitest';
import { createTestProduct, createTestStore, createTestVariant } from '../support/catalog.js';
import { uploadTestImage } from '../support/images.js';
import { createTestProducts, deactivateProduct } from '../support/listings.js';
import { listAllItems } from '../support/pages.js';
import { createTestServer } from '../support/test-server.js';
import { createOperator, createShopper } from '../support/users.js';

async function saveProductToSummer() {
  const server = await createTestServer();
  const shopper = createShopper(server);
  const product = createTestProduct(server);
  const { body: summer } = await shopper.post('/wishlist/collections').send({ name: 'Summer' }).expect(200);
  await shopper.put(`/wishlist/items/${product.id}`).send({ collectionId: summer.id }).expect(204);
  const getWishlist = async () => (await shopper.get('/wishlist').expect(200)).body;
  return { server, shopper, product, summer, getWishlist };
}

it('starts with an empty default collection', async () => {
  const { body } = await createShopper(await createTestServer()).get('/wishlist');

  expect(body).toMatchObject({
    collections: [{ name: 'Saved', isDefault: true, itemCount: 0, coverImageUrls: [] }],
    savedProductIds: [],
  });
});

it.each([
  ['keep', 1],
  ['delete', 0],
])('deleting a collection with items=%s leaves %i items in Saved', async (items, expectedItemCount) => {
  const { shopper, summer, getWishlist } = await saveProductToSummer();

  await shopper.delete(`/wishlist/collections/${summer.id}`).query({ items }).expect(204);

  expect((await getWishlist()).collections).toMatchObject([{ name: 'Saved', itemCount: expectedItemCount }]);
});

it('keeps an item in its collection when it is saved again without one', async () => {
  const { shopper, product, getWishlist } = await saveProductToSummer();

  await shopper.put(`/wishlist/items/${product.id}`).expect(204);

  expect(await getWishlist()).toMatchObject({
    collections: [{ itemCount: 0 }, { itemCount: 1 }],
    savedProductIds: [product.id],
  });
});

it('moves and lists an item whose product is withdrawn', async () => {
  const { server, shopper, product, getWishlist } = await saveProductToSummer();
  const collectionId = (await getWishlist()).collections[0].id;
  deactivateProduct(server, product.id);

  await shopper.put(`/wishlist/items/${product.id}`).send({ collectionId }).expect(204);

  expect(await listAllItems(shopper, `/wishlist/collections/${collectionId}/items`)).toMatchObject([
    { collectionId, productId: product.id, variantId: null, product: { active: false } },
  ]);
});

it('removes an item idempotently', async () => {
  const { shopper, product, getWishlist } = await saveProductToSummer();

  await shopper.delete(`/wishlist/items/${product.id}`).expect(204);
  await shopper.delete(`/wishlist/items/${product.id}`).expect(204);

  expect((await getWishlist()).savedProductIds).toEqual([]);
});

it('covers a collection with at most 3 images', async () => {
  const { server, shopper, getWishlist } = await saveProductToSummer();
  const imageUrl = await uploadTestImage(createOperator(server), 'product');

  for (const product of createTestProducts(server, 4, { images: [imageUrl] })) {
    await shopper.put(`/wishlist/items/${product.id}`).expect(204);
  }

  expect((await getWishlist()).collections[0].coverImageUrls).toEqual([imageUrl, imageUrl, imageUrl]);
});

it('renames a collection unless the name is taken', async () => {
  const { shopper, summer, getWishlist } = await saveProductToSummer();

  await shopper.patch(`/wishlist/collections/${summer.id}`).send({ name: 'SUMMER' }).expect(200);
  await shopper.patch(`/wishlist/collections/${summer.id}`).send({ name: 'saved' }).expect(409);

  expect((await getWishlist()).collections[1].name).toBe('SUMMER');
});

it('refuses to rename or delete the default collection', async () => {
  const { shopper, getWishlist } = await saveProductToSummer();
  const path = `/wishlist/collections/${(await getWishlist()).collections[0].id}`;

  await shopper.patch(path).send({ name: 'Mine' }).expect(409);
  await shopper.delete(path).expect(409);
});

it("returns 404 for another shopper's collection", async () => {
  const { server, product, summer } = await saveProductToSummer();
  const otherShopper = createShopper(server);

  await otherShopper.get(`/wishlist/collections/${summer.id}/items`).expect(404);
  await otherShopper.delete(`/wishlist/collections/${summer.id}`).expect(404);
  await otherShopper.put(`/wishlist/items/${product.id}`).send({ collectionId: summer.id }).expect(404);
});

it("refuses another product's variant", async () => {
  const { server, shopper, product } = await saveProductToSummer();

  await shopper
    .put(`/wishlist/items/${product.id}`)
    .send({ variantId: createTestVariant(server).id })
    .expect(400);
});

it('refuses a 51st collection', async () => {
  const shopper = createShopper(await createTestServer());
  for (let index = 2; index <= 50; index++) {
    await shopper
      .post('/wishlist/collections')
      .send({ name: `List ${index}` })
      .expect(200);
  }

  const { body } = await shopper.post('/wishlist/collections').send({ name: 'List 51' });

  expect(body.code).toBe('collection_limit_reached');
});

it('refuses a 1,001st item', async () => {
  const { server, shopper } = await saveProductToSummer();
  for (const product of createTestProducts(server, 999, { storeId: createTestStore(server) })) {
    await shopper.put(`/wishlist/items/${product.id}`).expect(204);
  }

  const { body } = await shopper.put(`/wishlist/items/${createTestProduct(server).id}`);

  expect(body.code).toBe('wishlist_limit_reached');
});

it.each(['Saved', 'المحفوظات'])(
  "refuses the default collection's name %s for a new collection",
  async (name) => {
    const { body } = await createShopper(await createTestServer())
      .post('/wishlist/collections')
      .send({ name });

    expect(body).toMatchObject({ status: 409, code: 'name_taken' });
  },
);

it("refuses a rename to the default collection's Arabic name", async () => {
  const { shopper, summer } = await saveProductToSummer();

  const { body } = await shopper.patch(`/wishlist/collections/${summer.id}`).send({ name: 'المحفوظات' });

  expect(body).toMatchObject({ status: 409, code: 'name_taken' });
});
