import { expect, it } from 'vitest';
import { createServerWithTitles, searchTitles } from './search-helpers.js';

it.each([
  ['linen shrit', 'Linen shirt', 'Network cable'],
  ['shrit', 'Linen shirt', 'Network cable'],
  ['shrits', 'Linen shirt', 'Network cable'],
  ['tabel', 'Oak table', 'Hand drum'],
  ['latop', 'Gaming laptop', "Women's top"],
  ['bottel', 'Glass bottle', 'Ankle boots'],
])('reads %s as a typo of %s, not as Arabizi for %s', async (q, expectedTitle, otherTitle) => {
  const server = await createServerWithTitles([expectedTitle, otherTitle, otherTitle]);

  expect(await searchTitles(server, q)).toEqual([expectedTitle]);
});

it.each([
  ['shanta', 'Leather bag', 'Santa figurine'],
  ['sabon', 'Laurel soap', 'Salon mirror'],
  ['souf', 'Wool scarf', 'Soup bowl'],
  ['asfar', 'Yellow mug', 'Poster: as far as the sea'],
  ['tabe 7amra', 'Red ball', 'Oak table'],
])('reads %s as Arabizi for %s, not as a spelling of %s', async (q, expectedTitle, otherTitle) => {
  const server = await createServerWithTitles([expectedTitle, otherTitle]);

  expect((await searchTitles(server, q))[0]).toBe(expectedTitle);
});

it.each([
  ['a deletion', (rest: string) => rest.slice(1)],
  ['an insertion', (rest: string) => `e${rest}`],
  ['a substitution', (rest: string) => `s${rest.slice(1)}`],
  ['a transposition', (rest: string) => rest.charAt(1) + rest.charAt(0) + rest.slice(2)],
])('corrects %s at every position', async (_kind, applyEdit) => {
  const server = await createServerWithTitles(['Fleece blanket', 'Oak table']);
  const word = 'blanket';
  const typos = Array.from(word, (_, index) => word.slice(0, index) + applyEdit(word.slice(index)));

  const results = await Promise.all(typos.map((typo) => searchTitles(server, typo)));

  expect(results).toEqual(typos.map(() => ['Fleece blanket']));
});

it('corrects a four-letter word that lacks a letter', async () => {
  const server = await createServerWithTitles(['Desk lamp']);

  expect(await searchTitles(server, 'lmp')).toEqual(['Desk lamp']);
});

it('corrects an Arabic word', async () => {
  const server = await createServerWithTitles(['Red dress']);

  expect(await searchTitles(server, 'فتسان')).toEqual(['Red dress']);
});

it.each([
  ['pleated stirt', 'Pleated skirt'],
  ['oxford stirt', 'Oxford shirt'],
])('lets the other word of %s choose between two corrections', async (q, expectedTitle) => {
  const server = await createServerWithTitles(['Pleated skirt', 'Oxford shirt']);

  expect(await searchTitles(server, q)).toEqual([expectedTitle]);
});

it('does not correct a word that a product has', async () => {
  const server = await createServerWithTitles(['Tabel clock', 'Oak table', 'Pine table']);

  expect(await searchTitles(server, 'tabel')).toEqual(['Tabel clock']);
});
