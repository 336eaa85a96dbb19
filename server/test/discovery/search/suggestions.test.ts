import { expect, it } from 'vitest';
import { createServerWithTitles } from './search-helpers.js';

async function listSuggestions(q: string) {
  const server = await createServerWithTitles(['Red dress', 'Summer dress', 'Cordless drill']);
  const { body } = await server.guest.get('/search/suggestions').query({ q }).expect(200);
  return body.items.map((item: { text: string }) => item.text);
}

it('lists the most frequent completion first, and then its titles', async () => {
  expect(await listSuggestions('dr')).toEqual(['dress', 'drill', 'Red dress', 'Summer dress']);
});

it('omits a completion that has no results with the preceding words', async () => {
  expect(await listSuggestions('red dr')).toEqual(['red dress']);
});

it('completes an Arabic word for products with English text', async () => {
  expect((await listSuggestions('فست'))[0]).toBe('فستان');
});

it('suggests titles for an Arabizi word', async () => {
  expect(await listSuggestions('fostan')).toEqual(['Red dress', 'Summer dress']);
});

it('suggests nothing for empty text', async () => {
  expect(await listSuggestions('')).toEqual([]);
});
