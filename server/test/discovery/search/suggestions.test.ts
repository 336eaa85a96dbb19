import { expect, it } from 'vitest';
import { createServerWithTitles, createTitledProduct } from './search-helpers.js';

async function listSuggestions(q: string, otherTitles: string[] = []) {
  const server = await createServerWithTitles([
    'Red dress',
    'Summer dress',
    'Cordless drill',
    ...otherTitles,
  ]);
  const { body } = await server.guest.get('/search/suggestions').query({ q }).expect(200);
  return body.items.map((item: { text: string }) => item.text);
}

it('lists the most frequent completion first, and then its titles', async () => {
  expect(await listSuggestions('dr')).toEqual(['dress', 'drill', 'Red dress', 'Summer dress']);
});

it('omits a completion that has no results with the preceding words', async () => {
  expect(await listSuggestions('red dr')).toEqual(['red dress']);
});

it('completes a word whose preceding word is outside the title', async () => {
  const server = await createServerWithTitles(['Summer dress', 'Evening dress']);
  createTitledProduct(server, 'Lace dress', { description: { en: 'Comes in red.', ar: '' } });

  const { body } = await server.guest.get('/search/suggestions').query({ q: 'red dr' });

  expect(body.items[0]).toMatchObject({ text: 'red dress' });
});

it("lists a word of the vocabulary before a more frequent model's name", async () => {
  expect((await listSuggestions('tab', ['Taban coat', 'Taban scarf', 'Oak table']))[0]).toBe('table');
});

it('completes an Arabic word for products with English text', async () => {
  expect((await listSuggestions('فست'))[0]).toBe('فستان');
});

it('suggests titles for an Arabizi word', async () => {
  expect(await listSuggestions('fostan')).toEqual(['Red dress', 'Summer dress']);
});

it('completes the start of an Arabizi word', async () => {
  expect(await listSuggestions('fost', ['Denim jacket'])).toEqual(['dress', 'Red dress', 'Summer dress']);
});

it('does not take the start of an English word for Arabizi', async () => {
  expect(await listSuggestions('shir', ['Linen shirt', 'USB cable', 'Network cable'])).toEqual([
    'shirt',
    'Linen shirt',
  ]);
});

it('suggests titles for a misspelt word', async () => {
  expect(await listSuggestions('tabel', ['Oak table', 'Hand drum', 'Kids tablet'])).toEqual(['Oak table']);
});

it('suggests nothing for empty text', async () => {
  expect(await listSuggestions('')).toEqual([]);
});
