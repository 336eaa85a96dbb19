import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { fillFields, pressButtons, pressControl, submitField } from '../support/actions';
import { createProduct, createUniqueWord, operator } from '../support/api';
import { interceptRequests } from '../support/network';
import { SEARCH_FIELD, searchTwoProducts } from '../support/products';
import { renderApp } from '../support/renderApp';

function listShownPrices() {
  return screen.queryAllByText(/^\$\d+\.\d\d$/).map((text) => text.props.children);
}

describe('text search', () => {
  it('sorts by price', async () => {
    await searchTwoProducts();

    await pressButtons('Relevance');
    await pressControl('Price: low to high', 'radio');

    await waitFor(() => expect(listShownPrices()).toEqual(['$10.00', '$90.00']));
  });

  it('filters by a price typed in Arabic-Indic digits', async () => {
    await searchTwoProducts();

    await pressButtons('Price');
    await fillFields({ 'Highest, in USD': '٦٠' });
    await pressButtons('Apply');

    await waitFor(() => expect(listShownPrices()).toEqual(['$10.00']));
  });

  it('opens the store that a search names', async () => {
    const store = await operator.post('/operator/stores', { name: `${createUniqueWord()} Atelier` });
    await createProduct({ storeId: store.id });
    await renderApp({ path: 'search' });
    await submitField(SEARCH_FIELD, store.name);

    fireEvent.press(await screen.findByLabelText(store.name));

    expect(await screen.findByRole('button', { name: 'Follow' })).toBeOnTheScreen();
  });

  it('offers the last search again', async () => {
    const { word } = await searchTwoProducts();

    await pressButtons('Clear search');

    expect(await screen.findByRole('button', { name: word })).toBeOnTheScreen();
  });

  it('says what an Arabizi query was understood as', async () => {
    await createProduct({ title: { en: 'Running shoes' } });
    await renderApp({ path: 'search' });

    await submitField(SEARCH_FIELD, 'sobbat');

    expect(await screen.findByText(/^Showing results for shoes?$/)).toBeOnTheScreen();
  });

  it('links "No matches" to the categories', async () => {
    await renderApp({ path: 'search' });
    await submitField(SEARCH_FIELD, createUniqueWord());
    await screen.findByText('No matches');

    await pressButtons('Browse categories');

    expect(await screen.findByRole('heading', { name: 'Categories' })).toBeOnTheScreen();
  });

  it("opens a product with the card's data before its request is answered", async () => {
    const { lamp } = await searchTwoProducts();
    interceptRequests(`GET /products/${lamp.id}`, () => new Promise(() => undefined));

    await pressButtons(lamp.title.en);

    expect(await screen.findByRole('heading', { name: lamp.title.en })).toBeOnTheScreen();
  });
});
