import fc from 'fast-check';
import { expect, it } from 'vitest';
import { createServerWithTitles, searchTitles } from './search-helpers.js';

const ENGLISH_TITLES = [
  'Red dress',
  'Blue dress',
  'Red mug',
  'Leather bag',
  'Canvas shoes',
  'Wool sweater',
  'Linen trousers',
  'Steel watch',
  'USB charger',
  'Hair dryer',
  "Men's T-shirt",
];

it.each([
  ['احذية', 'أحذية'],
  ['حقيبه', 'حقيبة'],
  ['قميص', 'القميص'],
  ['فستان', 'فُسْتَان'],
  ['فساتين', 'فستان'],
  ['dresses', 'فستان'],
  ['batteries', 'Battery'],
  ['firestick', 'Fire Stick'],
  ['128gb', 'Tablet 128 GB'],
  ['soap', 'Savon'],
  ['kirmizi', 'Kırmızı havlu'],
  ['KIRMIZI', 'Kırmızı havlu'],
  ['weiss', 'Weiß'],
  ['ma3moul', 'معمول'],
])('matches %s to the title %s', async (q, title) => {
  const server = await createServerWithTitles([title, 'Table lamp']);

  expect(await searchTitles(server, q)).toEqual([title]);
});

it.each([
  ['fostan a7mar', 'Red dress'],
  ['فستان أحمر', 'Red dress'],
  ['robe rouge', 'Red dress'],
  ['shanta', 'Leather bag'],
  ['chanta', 'Leather bag'],
  ['sobbat', 'Canvas shoes'],
  ['kanze', 'Wool sweater'],
  ['bantalon', 'Linen trousers'],
  ['se3a', 'Steel watch'],
  ['chargeur', 'USB charger'],
  ['seshwar', 'Hair dryer'],
  ['swaeter', 'Wool sweater'],
  ['t-shirt', "Men's T-shirt"],
  ["men's", "Men's T-shirt"],
])('ranks first for %s the product %s', async (q, expectedTitle) => {
  const server = await createServerWithTitles(ENGLISH_TITLES);

  expect((await searchTitles(server, q))[0]).toBe(expectedTitle);
});

it.each([
  ['sobbat', { en: 'shoes', ar: 'حذاء' }],
  ['shanta 7amra', { en: 'red bag', ar: 'حقيبة حمراء' }],
  ['swaeter', { en: 'sweater', ar: 'كنزة' }],
  ['red dresses', null],
])('states what it understood by %s', async (q, expectedInterpretation) => {
  const server = await createServerWithTitles(ENGLISH_TITLES);

  const { body } = await server.guest.get('/products').query({ q });

  expect(body.interpretation).toEqual(expectedInterpretation);
});

it.each(['5G', '3XL', '128GB'])('does not read %s as Arabizi', async (q) => {
  const server = await createServerWithTitles([`Item ${q}`, ...ENGLISH_TITLES]);

  const { body } = await server.guest.get('/products').query({ q });

  expect(body).toMatchObject({ items: [{ title: { en: `Item ${q}` } }], interpretation: null });
});

it.each([
  ['sneakers', 'Canvas sneakers', 'Wicker baskets'],
  ['سبدرين', 'Canvas sneakers', 'Wicker basket'],
  ['flip flops', 'Beach flip flops', 'Salad tongs'],
  ['dress', 'Red dress', 'Waffle robe'],
  ['phone', 'Android phone', 'Portable fan'],
  ['oven', 'Pizza oven', 'Four coasters'],
  ['tea', 'Green tea', 'Map of the world'],
  ['door', 'Door stop', 'Hub with a port'],
  ['maternity', 'Maternity jeans', 'حبل غسيل'],
  ['game console', 'Retro game console', 'كونسول خشبي'],
  ['storage baskets', 'Storage basket', 'Canvas sneakers'],
])('for %s lists %s, but not the homograph in %s', async (q, expectedTitle, otherTitle) => {
  const server = await createServerWithTitles([expectedTitle, otherTitle]);

  expect(await searchTitles(server, q)).toEqual([expectedTitle]);
});

it('reads a homograph as French in a French query', async () => {
  const server = await createServerWithTitles(['White sneakers', 'White baskets']);

  expect((await searchTitles(server, 'baskets blanches'))[0]).toBe('White sneakers');
});

it('lists both senses of a homograph that stands alone', async () => {
  const server = await createServerWithTitles(['White sneakers', 'White baskets']);

  expect(await searchTitles(server, 'baskets')).toEqual(['White baskets', 'White sneakers']);
});

it.each([
  ['clothes', 'Cleaning cloth'],
  ['pampers', 'Grips that pamper your hands'],
])('does not read %s as the plural of a word in %s', async (q, title) => {
  const server = await createServerWithTitles([title]);

  expect(await searchTitles(server, q)).toEqual([]);
});

it('does not read an unstocked brand of the vocabulary as Arabizi', async () => {
  const server = await createServerWithTitles(ENGLISH_TITLES);

  expect(await searchTitles(server, 'zara')).toEqual([]);
});

it('treats AND as a word', async () => {
  const server = await createServerWithTitles(['Salt and pepper', 'Table lamp']);

  expect(await searchTitles(server, 'AND')).toEqual(['Salt and pepper']);
});

it.each(['/products', '/search/suggestions'])('answers 200 at %s for any query text', async (path) => {
  const server = await createServerWithTitles([...ENGLISH_TITLES, 'قميص كتان']);
  const syntaxExamples = ['"', 'AND', '*', '15"', 'NEAR(', '-', ':', '\0', 'without', 'ال', '7', 'a', ' '];
  const queryText = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 100 }),
    fc.string({ maxLength: 200 }),
    fc.string({ unit: fc.constantFrom(...syntaxExamples), maxLength: 25 }),
  );

  await fc.assert(
    fc.asyncProperty(queryText, async (q) => {
      await server.guest.get(path).query({ q }).expect(200);
    }),
    { seed: 1, numRuns: 300, examples: syntaxExamples.map((example) => [example]) },
  );
});

it('reads a word with a long run of vowels', async () => {
  const server = await createServerWithTitles(ENGLISH_TITLES);

  expect(await searchTitles(server, 'shantaaaaaaaaaaaaaaa')).toEqual(['Leather bag']);
});

it('returns 400 for more than 200 characters', async () => {
  const server = await createServerWithTitles([]);

  await server.guest
    .get('/products')
    .query({ q: 'a'.repeat(201) })
    .expect(400);
});
