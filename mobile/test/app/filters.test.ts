import { screen, waitFor } from '@testing-library/react-native';
import { pressButtons, pressControl, submitField } from '../support/actions';
import { createProduct, createUniqueWord, operator } from '../support/api';
import { renderApp } from '../support/renderApp';

/** Creates a plain shirt and a jacket that has fields, and searches for both. */
async function searchGarments(fields: object = {}) {
  const word = createUniqueWord();
  await createProduct({ title: { en: `${word} shirt` } });
  await createProduct({ title: { en: `${word} men's jacket` }, ...fields });
  await renderApp({ path: 'search' });
  await submitField('Search products', word);
  await screen.findByText(`${word} shirt`);

  function listGarments() {
    return screen
      .queryAllByText(new RegExp(`^${word} `))
      .map((text) => text.props.children.split(' ').at(-1))
      .sort();
  }
  return { word, listGarments };
}

it.each([
  ['size', { variants: [{ options: { size: 'M' } }] }, ['Size', 'M']],
  ['audience', {}, ['For whom', 'Men']],
  ['sale', { variants: [{ compareAtPriceUsd: 20 }] }, ['On sale']],
])('filters search results by %s', async (_name, fields, buttonNames) => {
  const { listGarments } = await searchGarments(fields);

  await pressButtons(...buttonNames);

  await waitFor(() => expect(listGarments()).toEqual(['jacket']));
});

it('filters search results to stores in Lebanon', async () => {
  const store = await operator.post('/operator/stores', {
    name: createUniqueWord(),
    country: 'LB',
    isLocal: true,
  });
  const { listGarments } = await searchGarments({ storeId: store.id });

  await pressButtons('In Lebanon');

  await waitFor(() => expect(listGarments()).toEqual(['jacket']));
});

it.each(['Kids', 'Clear filters'])('restores emptied results with "%s"', async (buttonName) => {
  const { listGarments } = await searchGarments();
  await pressButtons('For whom', 'Kids');
  await screen.findByText('Nothing fits these filters');
  await waitFor(() => expect(screen.queryByTestId('sheet')).not.toBeOnTheScreen());

  await pressButtons(buttonName);

  await waitFor(() => expect(listGarments()).toEqual(['jacket', 'shirt']));
});

it('counts the active filters under the chips, and clears them', async () => {
  const { listGarments } = await searchGarments({ variants: [{ compareAtPriceUsd: 20 }] });
  await pressButtons('On sale');
  await screen.findByText('1 filter applied');

  await pressButtons('Clear filters');

  await waitFor(() => expect(listGarments()).toEqual(['jacket', 'shirt']));
});

it('starts the next search without the filters of the last one', async () => {
  const { word } = await searchGarments();
  await pressButtons('On sale');
  await screen.findByText('Nothing fits these filters');

  await submitField('Search products', `shirt ${word}`);

  expect(await screen.findByText(`${word} shirt`)).toBeOnTheScreen();
});

it('offers to clear a store that empties a search', async () => {
  const store = await operator.post('/operator/stores', { name: createUniqueWord() });
  await createProduct({ storeId: store.id });
  const { listGarments } = await searchGarments();
  await pressButtons('Store');
  await pressControl(store.name, 'radio');
  await screen.findByText('Nothing fits these filters');

  await pressButtons('Clear filters');

  await waitFor(() => expect(listGarments()).toEqual(['jacket', 'shirt']));
});

it('filters a category on Home', async () => {
  const { title } = await createProduct({ title: { en: createUniqueWord() } });
  const discounted = await createProduct({
    title: { en: createUniqueWord() },
    variants: [{ compareAtPriceUsd: 20 }],
  });
  await renderApp();

  await pressButtons('Fashion', 'On sale');

  await screen.findByText(discounted.title.en);
  expect(screen.queryByText(title.en)).not.toBeOnTheScreen();
});

it('offers no size filter in a store without sizes', async () => {
  const { storeId } = await createProduct();
  await renderApp({ path: `stores/${storeId}` });

  await pressButtons('On sale');

  await screen.findByText('Nothing fits these filters');
  expect(screen.queryByRole('button', { name: 'Size' })).not.toBeOnTheScreen();
});
