import { describe, expect, it } from 'vitest';
import { preloadSearchIndex } from '#api/discovery/search/search.tasks.js';
import { createOperator } from '../../support/users.js';
import { createServerWithTitles, createTitledProduct, editProduct, searchTitles } from './search-helpers.js';

// One change reloads the in-memory index of a small catalogue, and patches that of a larger one.
describe.each([2, 50])('after a search among %i products', (productCount) => {
  async function createSearchedCatalog() {
    const server = await createServerWithTitles(Array(productCount).fill('Mug'), { usesWorkerThread: true });
    const lamp = createTitledProduct(server, 'Lamp');
    await searchTitles(server, 'lamp');
    return { server, lamp };
  }

  it('finds a new product', async () => {
    const { server } = await createSearchedCatalog();

    createTitledProduct(server, 'Reading lamp');

    expect(await searchTitles(server, 'lamp')).toEqual(['Lamp', 'Reading lamp']);
  });

  it('finds a renamed product by its new title only', async () => {
    const { server, lamp } = await createSearchedCatalog();

    editProduct(server, lamp.id, "title_en = 'Samovar'");

    expect(await searchTitles(server, 'samovar')).toEqual(['Samovar']);
    expect(await searchTitles(server, 'lamp')).toEqual([]);
  });

  it('applies only the last of the edits made between two searches for a word', async () => {
    const { server, lamp } = await createSearchedCatalog();
    await searchTitles(server, 'mug');

    for (const title of ['Mug', 'Samovar']) {
      editProduct(server, lamp.id, `title_en = '${title}'`);
      await searchTitles(server, 'lamp');
    }

    expect(await searchTitles(server, 'mug')).toEqual(Array(productCount).fill('Mug'));
  });

  it('omits a deactivated product', async () => {
    const { server, lamp } = await createSearchedCatalog();

    editProduct(server, lamp.id, 'active = 0');

    expect(await searchTitles(server, 'lamp')).toEqual([]);
  });
});

it.each([
  ['an option value', 'burgundy', { variants: [{ options: { colour: 'Burgundy' } }] }],
  [
    'an attribute',
    'acme',
    { attributes: [{ name: { en: 'Brand', ar: '' }, value: { en: 'Acme', ar: '' } }] },
  ],
  ['its category', 'shoes', { categoryId: 'shoes' }],
])('finds a product by %s', async (_description, q, fields) => {
  const server = await createServerWithTitles(['Mug']);
  createTitledProduct(server, 'Pegasus 41', fields);

  expect(await searchTitles(server, q)).toEqual(['Pegasus 41']);
});

it('sorts by a price that changed after the index was preloaded', async () => {
  const server = await createServerWithTitles([]);
  const [deskLamp] = ['Desk lamp', 'Floor lamp'].map((title) => createTitledProduct(server, title));
  await preloadSearchIndex(server.context.workerPools);

  await createOperator(server)
    .patch(`/operator/products/${deskLamp.id}`)
    .send({ variants: [{ id: deskLamp.variants[0].id, options: {}, priceUsd: 1 }] })
    .expect(200);

  const { body } = await server.guest.get('/products?q=lamp&sort=price_asc').expect(200);
  expect(body.items.map((item) => item.title.en)).toEqual(['Desk lamp', 'Floor lamp']);
});
