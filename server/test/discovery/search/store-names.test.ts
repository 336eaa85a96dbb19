import { expect, it } from 'vitest';
import { createTestStore } from '../../support/catalog.js';
import type { TestServer } from '../../support/test-server.js';
import { createServerWithTitles, createTitledProduct, editProduct, searchTitles } from './search-helpers.js';

async function createServerWithStore(name = 'Khayt Atelier') {
  const server = await createServerWithTitles(['Wool yarn', 'Atelier easel', 'Red dress', 'Laurel soap']);
  const storeId = createTestStore(server, { name });
  createTitledProduct(server, 'Wrap dress', { storeId });
  createTitledProduct(server, 'Silk scarf', { storeId });
  return { server, storeId };
}

async function searchStoreNames(server: TestServer, q: string) {
  const { body } = await server.guest.get('/products').query({ q });
  return body.stores.map((store: { name: string }) => store.name);
}

it.each(['Khayt Atelier', 'atelier khayt', 'khayt atelir'])("lists a store's products for %s", async (q) => {
  const { server } = await createServerWithStore();

  expect(await searchTitles(server, q)).toEqual(['Silk scarf', 'Wrap dress']);
});

it("does not translate a store's name", async () => {
  const { server } = await createServerWithStore();

  const { body } = await server.guest.get('/products').query({ q: 'Khayt Atelier' });

  expect(body.interpretation).toBeNull();
});

it.each(['Khayt Atelier', 'khayt', 'khayt atelier dress'])('offers the store for %s', async (q) => {
  const { server } = await createServerWithStore();

  expect(await searchStoreNames(server, q)).toEqual(['Khayt Atelier']);
});

it("ranks the named store's product first, and omits its other products", async () => {
  const { server } = await createServerWithStore();

  expect(await searchTitles(server, 'khayt atelier dress')).toEqual(['Wrap dress', 'Red dress']);
});

it("lists a store's products for a word that only its name has", async () => {
  const { server } = await createServerWithStore('Mavera Moda');

  expect(await searchTitles(server, 'mavera')).toEqual(['Silk scarf', 'Wrap dress']);
});

it.each([
  ['Saboun Corner', 'saboun'],
  ['Soap Corner', 'soap'],
])('keeps the meaning of a word of the name %s', async (name, q) => {
  const { server } = await createServerWithStore(name);

  expect(await searchTitles(server, q)).toEqual(['Laurel soap']);
});

it('offers a renamed store by its new name', async () => {
  const { server, storeId } = await createServerWithStore();
  await searchTitles(server, 'khayt');

  server.context.database.runStatement("UPDATE stores SET name = 'Ibra' WHERE id = @storeId", { storeId });

  expect(await searchStoreNames(server, 'ibra')).toEqual(['Ibra']);
});

it('does not offer a store that has nothing for sale', async () => {
  const server = await createServerWithTitles(['Red dress']);
  const { id } = createTitledProduct(server, 'Scarf', {
    storeId: createTestStore(server, { name: 'Mavera' }),
  });

  editProduct(server, id, 'active = 0');

  expect(await searchStoreNames(server, 'mavera')).toEqual([]);
});

it("suggests a store's name", async () => {
  const { server } = await createServerWithStore();

  const { body } = await server.guest.get('/search/suggestions').query({ q: 'khayt at' });

  expect(body.items).toContainEqual({ text: 'Khayt Atelier' });
});
