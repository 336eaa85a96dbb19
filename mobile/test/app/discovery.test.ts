import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import * as money from 'wislet-client/money';
import * as wishlistQueries from '../../src/queries/wishlist';
import {
  fillFields,
  openTab,
  pressButtons,
  pressControl,
  submitField,
  waitUntilTextIsGone,
} from '../support/actions';
import { createProduct, createUniqueWord, operator, registerShopper } from '../support/api';
import { TEST_PHOTO_URI } from '../support/device';
import { countRequests, interceptRequests, rejectWithNetworkError } from '../support/network';
import { renderApp, restartApp, waitUntilStored } from '../support/renderApp';

const SEARCH_FIELD = 'Search products';

/** Searches for a word that only a $10 lamp and a $90 chair contain. */
async function searchTwoProducts(shopper?) {
  const word = createUniqueWord();
  const lamp = await createProduct({ title: { en: `${word} lamp` }, variants: [{ priceUsd: 10 }] });
  await createProduct({ title: { en: `${word} chair` }, variants: [{ priceUsd: 90 }] });
  await renderApp({ shopper, path: 'search' });
  await submitField(SEARCH_FIELD, word);
  await screen.findByText(`${word} lamp`);
  return { word, lamp };
}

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

describe('photo search', () => {
  it('explains a denied camera with a Settings link, and text search still works', async () => {
    const product = await createProduct({ title: { en: `${createUniqueWord()} lamp` } });
    const { device } = await renderApp({ path: 'search' });
    device.photoPicker.pickPhoto.mockResolvedValue({ status: 'denied' });

    await pressButtons('Search by photo', 'Take a photo', 'Open Settings');
    await submitField(SEARCH_FIELD, product.title.en);

    expect(screen.getByText(/isn't allowed to use your camera/)).toBeOnTheScreen();
    expect(device.deviceSystem.openSettings).toHaveBeenCalled();
    expect(await screen.findByRole('button', { name: product.title.en })).toBeOnTheScreen();
  });

  it('keeps the photo after a failed upload and retries it', async () => {
    const restoreConnection = interceptRequests('POST /search/image', rejectWithNetworkError);
    await renderApp({ path: 'search' });
    await pressButtons('Search by photo', 'Choose from gallery', 'Find it');
    await screen.findByText("That didn't load");
    const failedRequestCount = countRequests('POST /search/image');

    restoreConnection();
    await pressButtons('Try again');

    await waitFor(() => expect(countRequests('POST /search/image')).toBe(failedRequestCount + 1));
    expect(screen.getByLabelText('Your photo')).toBeOnTheScreen();
  });

  it('recovers the photo after Android destroyed the app', async () => {
    const { device } = await renderApp({ path: 'search' });
    device.photoPicker.pickPhoto.mockReturnValue(new Promise(() => undefined));
    await pressButtons('Search by photo', 'Take a photo');
    await waitFor(() => expect(device.photoPicker.pickPhoto).toHaveBeenCalled());
    device.photoPicker.recoverPendingPhoto.mockResolvedValueOnce({ status: 'picked', uri: TEST_PHOTO_URI });

    await restartApp(device);

    expect(await screen.findByLabelText('Photo to search with')).toBeOnTheScreen();
  });
});

describe('Wishlist', () => {
  it('moves the items of a deleted collection to Saved', async () => {
    const [shopper, product] = await Promise.all([registerShopper(), createProduct()]);
    await renderApp({ shopper, path: `products/${product.id}` });
    await pressButtons('Save to wishlist', 'Choose collection', 'New collection');
    await fillFields({ 'Collection name': 'Summer' });
    await pressButtons('Create');
    await screen.findByText('Now in Summer');
    await pressButtons('Back');
    await openTab('Wishlist');
    expect(await screen.findByRole('button', { name: 'Saved' })).toHaveTextContent(/0 items/);

    await pressButtons('Summer', 'Delete collection', 'Delete, but keep the items');
    await waitUntilTextIsGone('Summer');
    await pressButtons('Saved');

    expect(await screen.findByRole('button', { name: 'Linen shirt' })).toBeOnTheScreen();
  });

  it('marks a product that is no longer sold', async () => {
    const [shopper, product] = await Promise.all([registerShopper(), createProduct()]);
    await shopper.put(`/wishlist/items/${product.id}`, {});
    await operator.patch(`/operator/products/${product.id}`, { active: false });
    await renderApp({ shopper, path: 'wishlist' });

    await pressButtons('Saved');

    const card = await screen.findByRole('button', { name: 'Linen shirt' });
    expect(within(card).getByText('Unavailable')).toBeOnTheScreen();
  });

  it('shows a product that was saved while the wishlist was loading', async () => {
    const restoreConnection = interceptRequests('GET /wishlist', () => new Promise(() => undefined));
    await searchTwoProducts(await registerShopper());
    await waitFor(() => expect(countRequests('GET /wishlist')).toBe(1));
    restoreConnection();

    await pressButtons('Save to wishlist');

    expect(await screen.findByLabelText('Remove from wishlist')).toBeOnTheScreen();
  });

  it("re-renders only the tapped card's toggle", async () => {
    await searchTwoProducts(await registerShopper());
    await waitUntilStored('savedProductIds');
    await pressButtons('Save to wishlist');
    await screen.findByRole('button', { name: 'Remove from wishlist' });
    const formatSpy = jest.spyOn(money, 'formatUsd');
    const toggleSpy = jest.spyOn(wishlistQueries, 'useIsProductSaved');

    await pressButtons('Remove from wishlist');

    await waitFor(() => expect(screen.queryByLabelText('Remove from wishlist')).not.toBeOnTheScreen());
    expect(new Set(toggleSpy.mock.calls.flat()).size).toBe(1);
    expect(formatSpy).not.toHaveBeenCalled();
  });
});

it('shows a followed store on Home', async () => {
  const [shopper, { store }] = await Promise.all([registerShopper(), createProduct()]);
  await renderApp({ shopper, path: `stores/${store.id}` });

  await pressButtons('Follow');
  await screen.findByText(/1 follower$/);
  await pressButtons('Back');

  await screen.findByText('Stores you follow');
  expect(screen.getByRole('button', { name: store.name })).toBeOnTheScreen();
});
