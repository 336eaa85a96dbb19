import { describe, expect, it } from 'vitest';
import { createTestStore } from '../../support/catalog.js';
import { createServerWithTitles, createTitledProduct, searchTitles } from './search-helpers.js';

it('ranks a product that matches every word first', async () => {
  const server = await createServerWithTitles(['Shirt', 'Paisley scarf']);
  createTitledProduct(server, 'Holiday top', { description: { en: 'A paisley shirt.', ar: '' } });

  expect((await searchTitles(server, 'paisley shirt'))[0]).toBe('Holiday top');
});

it('ranks a product above its accessories', async () => {
  const server = await createServerWithTitles(['Classic steel diving watch', 'Watch strap']);

  expect(await searchTitles(server, 'watch')).toEqual(['Classic steel diving watch', 'Watch strap']);
});

it('takes the first noun of an Arabic query for the product', async () => {
  const server = await createServerWithTitles(['Wall charger', 'Smartphone']);

  expect((await searchTitles(server, 'شاحن تلفون'))[0]).toBe('Wall charger');
});

it('ranks a product with the word after "without" last', async () => {
  const expectedTitles = ['Bottle, no straw', 'Glass bottle', 'Bottle with straw'];
  const server = await createServerWithTitles(expectedTitles);

  expect(await searchTitles(server, 'bottle without straw')).toEqual(expectedTitles);
});

it('omits a product that matches only the colour', async () => {
  const server = await createServerWithTitles(['Red mug']);

  expect(await searchTitles(server, 'red dress')).toEqual([]);
});

it('falls back to descriptions if no title names the requested kind', async () => {
  const server = await createServerWithTitles([]);
  createTitledProduct(server, 'Cedar Nights', { description: { en: 'A woody perfume.', ar: '' } });

  expect(await searchTitles(server, 'perfume')).toEqual(['Cedar Nights']);
});

it("matches a broader concept only as a title's head noun", async () => {
  const server = await createServerWithTitles(['Retro console', 'Wooden console table']);

  expect(await searchTitles(server, 'ps5')).toEqual(['Retro console']);
});

describe.each(['relevance', 'price_asc', 'price_desc', 'newest'])('sorted by %s', (sort) => {
  it('lists partial matches beside a few full ones', async () => {
    const server = await createServerWithTitles(['Red dress', 'Blue dress']);

    expect((await searchTitles(server, 'red dress', { sort })).sort()).toEqual(['Blue dress', 'Red dress']);
  });

  it('omits another kind of product whose description has the query', async () => {
    const server = await createServerWithTitles(['Blue dress']);
    createTitledProduct(server, 'Belt', { description: { en: 'Goes with a red dress.', ar: '' } });

    expect(await searchTitles(server, 'fostan a7mar', { sort })).toEqual(['Blue dress']);
  });

  it('omits the rest of the broader category', async () => {
    const server = await createServerWithTitles(['Leather sofa']);
    createTitledProduct(server, 'Bar stool', { categoryId: 'furniture' });

    expect(await searchTitles(server, 'sofa', { sort })).toEqual(['Leather sofa']);
  });

  it('lists nothing if a filter excludes every product of the requested kind', async () => {
    const server = await createServerWithTitles(['Pleated skirt']);
    const storeId = createTestStore(server);
    createTitledProduct(server, 'Belt', { storeId, description: { en: 'Goes with a skirt.', ar: '' } });

    expect(await searchTitles(server, 'skirt', { sort, storeId })).toEqual([]);
  });

  it('omits partial matches beside 20 full ones', async () => {
    const expectedTitles = Array(20).fill('Red dress');
    const server = await createServerWithTitles([...expectedTitles, 'Blue dress']);

    expect(await searchTitles(server, 'red dress', { sort, limit: 7 })).toEqual(expectedTitles);
  });

  it("lists one store's partial matches although another store has full ones", async () => {
    const server = await createServerWithTitles(Array(20).fill('Cotton shirt'));
    const storeId = createTestStore(server);
    const expectedTitles = ['Denim shirt', 'Linen shirt', 'Oxford shirt', 'Silk shirt', 'Wool shirt'];
    expectedTitles.forEach((title) => createTitledProduct(server, title, { storeId }));

    expect((await searchTitles(server, 'cotton shirt', { sort, storeId })).sort()).toEqual(expectedTitles);
  });
});

it.each([
  ['price_asc', ['Lamp 5', 'Lamp 12', 'Lamp 30']],
  ['price_desc', ['Lamp 30', 'Lamp 12', 'Lamp 5']],
  ['newest', ['Lamp 5', 'Lamp 30', 'Lamp 12']],
])('orders matches by %s', async (sort, expectedTitles) => {
  const server = await createServerWithTitles([]);
  for (const priceUsd of [12, 30, 5]) {
    createTitledProduct(server, `Lamp ${priceUsd}`, { variants: [{ priceCents: priceUsd * 100 }] });
  }

  expect(await searchTitles(server, 'lamp', { sort, limit: 1 })).toEqual(expectedTitles);
});

it.each(['relevance', 'price_asc', 'price_desc', 'newest'])(
  'lists each of 100 equal matches once, by %s',
  async (sort) => {
    const titles = Array.from({ length: 100 }, (_, index) => `Lamp ${index}`);
    const server = await createServerWithTitles(titles);

    expect((await searchTitles(server, 'lamp', { sort, limit: 7 })).sort()).toEqual(titles.sort());
  },
);

it('continues a page correctly after the catalogue changes', async () => {
  const server = await createServerWithTitles(['Lamp 1', 'Lamp 2', 'Mug']);
  const firstPage = await server.guest.get('/products?q=lamp&limit=1');
  createTitledProduct(server, 'Lamp 3');

  const { body } = await server.guest.get('/products?q=lamp').query({ cursor: firstPage.body.nextCursor });

  expect(body.items).toMatchObject([{ title: { en: 'Lamp 1' } }]);
});

it.each([{ categoryId: 'home' }, { categoryId: 'decor' }, { minPriceUsd: 20, maxPriceUsd: 20 }])(
  'applies the filter %o',
  async (filter) => {
    const server = await createServerWithTitles(['Other lamp']);
    createTitledProduct(server, 'Lamp', { categoryId: 'decor', variants: [{ priceCents: 2000 }] });

    expect(await searchTitles(server, 'lamp', filter)).toEqual(['Lamp']);
  },
);

it('applies the store filter', async () => {
  const server = await createServerWithTitles(['Other lamp']);
  const storeId = createTestStore(server);
  createTitledProduct(server, 'Lamp', { storeId });

  expect(await searchTitles(server, 'lamp', { storeId })).toEqual(['Lamp']);
});
