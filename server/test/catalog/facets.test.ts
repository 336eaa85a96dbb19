import { afterAll, describe, expect, it } from 'vitest';
import { findAudience } from '#api/catalog/products/audiences.js';
import { normalizeSizeLabel } from '#api/catalog/products/size-labels.js';
import { createImportFixture } from './imports/import-helpers.js';

it.each([
  ['XX-Large', 'XXL'],
  ['2xl', 'XXL'],
  ['XXXL', '3XL'],
  ['Extra Small', 'XS'],
  ['Medium/Large', 'M/L'],
  ['42 1/2', '42.5'],
  ['EU ٣٨', '38'],
  ['Italian 40', 'IT 40'],
  ['O/S', 'ONE SIZE'],
])('normalises the size %s to %s', (label, expectedLabel) => {
  expect([label, expectedLabel].map(normalizeSizeLabel)).toEqual([expectedLabel, expectedLabel]);
});

it.each([
  [{ productType: "Women's shoes", tags: 'male' }, 'women'],
  [{ productType: 'Erkek > Gömlek' }, 'men'],
  [{ title: 'حذاء رجالي' }, 'men'],
  [{ tags: 'man, woman' }, 'unisex'],
  [{ categoryId: 'dresses', tags: 'male' }, 'women'],
  [{ categoryId: 'dresses', tags: 'female, kids' }, 'kids'],
  [{ title: 'Baby blue scarf' }, undefined],
])('finds that %o is for %s', (sources, expectedAudience) => {
  expect(
    findAudience({ productType: '', title: '', categoryId: 'tops', categoryName: '', tags: '', ...sources }),
  ).toBe(expectedAudience);
});

const { server, operator, importCsv } = await createImportFixture({}, afterAll);
server.runWorkerTasksInline();
await importCsv(
  [
    'Name,Category,Size,Stock,Price,Compare-at price',
    "Shoes A,Women's shoes,Medium,1,10,15",
    "Shoes B,Men's shoes,M,0,10,",
    "Shoes B,Men's shoes,42,1,10,",
    'Shoes C,Unisex shoes,X-Small,1,10,',
  ].join('\n'),
);
await importCsv('Name,Price\nShoes D,10', { storeName: 'Local Store' });
await operator.put('/operator/stores/2').send({ name: 'Local Store', isLocal: true }).expect(200);

async function listLetters(query: string) {
  const { body } = await server.guest.get(`/products?${query}`).expect(200);
  return body.items.map(({ title }) => title.en.at(-1));
}

describe.each(['sort=newest', 'sort=price_asc', 'q=shoes'])('with %s', (baseQuery) => {
  it.each([
    ['size=m', 'A'],
    ['audience=men', 'BC'],
    ['audience=kids', ''],
    ['isLocal=true', 'D'],
    ['isOnSale=true', 'A'],
    ['isOnSale=false', 'ABCD'],
    ['audience=women&size=XS', 'C'],
  ])('filters by %s', async (filter, expectedLetters) => {
    expect((await listLetters(`${baseQuery}&${filter}`)).sort().join('')).toBe(expectedLetters);
  });
});

it('ranks the audience that a search names first', async () => {
  expect((await listLetters(encodeURI('q=صباط رجالي'))).slice(0, 2).sort()).toEqual(['B', 'C']);
});

it('lists the sizes in stock in order', async () => {
  const { body } = await server.guest.get('/sizes?categoryId=fashion');

  expect(body.items).toEqual([{ size: 'XS' }, { size: 'M' }, { size: '42' }]);
});

it("lists only the sizes of a search's best matches", async () => {
  const { body } = await server.guest.get('/sizes?q=men+shoes');

  expect(body.items).toEqual([{ size: 'XS' }, { size: '42' }]);
});
