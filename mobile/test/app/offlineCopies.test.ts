import { screen, waitFor } from '@testing-library/react-native';
import { fillFields, openTab, pressButtons, pressControl } from '../support/actions';
import { createOrder, createProduct, operator, registerShopper } from '../support/api';
import { createCart } from '../support/createCart';
import { loseWriteResponses } from '../support/lostResponse';
import {
  countRequests,
  interceptRequests,
  rejectWithNetworkError,
  setAirplaneMode,
  startOutageAfter,
} from '../support/network';
import { renderApp, restartApp, waitUntilStored } from '../support/renderApp';

function restartOffline(device, path: string) {
  setAirplaneMode(true);
  return restartApp(device, path);
}

async function createShopperAndLamp() {
  const [shopper, product] = await Promise.all([
    registerShopper(),
    createProduct({ title: { en: 'Desk lamp' } }),
  ]);
  const [collection] = (await shopper.get('/wishlist')).collections;
  return { shopper, product, collection };
}

describe('orders', () => {
  it('are readable offline although Orders was never opened', async () => {
    const { shopper, order } = await createOrder('cancelled');
    const { device } = await renderApp({ shopper });
    await waitUntilStored('"orders","list","all"');

    await restartOffline(device, 'orders');

    expect(await screen.findByRole('button', { name: `Order ${order.number}` })).toBeOnTheScreen();
  });

  it('include one that was placed just before the connection dropped', async () => {
    const { shopper, openCart } = await createCart();
    const { device } = await openCart();
    startOutageAfter('POST /orders');
    await pressButtons('Go to checkout', /^Place order/);
    await waitUntilStored('"lines":[]');
    const [order] = (await shopper.get('/orders')).items;

    await restartOffline(device, 'orders');

    expect(await screen.findByRole('button', { name: `Order ${order.number}` })).toBeOnTheScreen();
  });

  it('are still "No orders yet" after an offline restart', async () => {
    const { device } = await renderApp({ shopper: await registerShopper(), path: 'orders' });
    await screen.findByText('No orders yet');
    await waitUntilStored('"orders","list","all"');

    await restartOffline(device, 'orders');

    expect(await screen.findByText('No orders yet')).toBeOnTheScreen();
  });
});

describe('the wishlist', () => {
  it('holds a saved product offline although the wishlist was never opened', async () => {
    const { shopper, product } = await createShopperAndLamp();
    const { device } = await renderApp({ shopper, path: `stores/${product.storeId}` });
    await pressButtons('Save to wishlist');
    await waitUntilStored('"wishlist","items"');
    await restartOffline(device, 'wishlist');

    await pressButtons('Saved');

    expect(await screen.findByText('Desk lamp')).toBeOnTheScreen();
  });

  it('does not download an unchanged collection again after a save', async () => {
    const { shopper, product, collection } = await createShopperAndLamp();
    const summer = await shopper.post('/wishlist/collections', { name: 'Summer' });
    await shopper.put(`/wishlist/items/${(await createProduct()).id}`, { collectionId: summer.id });
    await renderApp({ shopper, path: `stores/${product.storeId}` });
    await waitUntilStored(`"wishlist","items","${summer.id}"`);

    await pressButtons('Save to wishlist');

    await waitUntilStored(`"wishlist","items","${collection.id}"`);
    expect(countRequests(`GET /wishlist/collections/${summer.id}/items`)).toBe(1);
  });

  it('is not "Nothing saved yet" in a collection that gained an item and cannot be fetched', async () => {
    const { shopper, product } = await createShopperAndLamp();
    const summer = await shopper.post('/wishlist/collections', { name: 'Summer' });
    await shopper.put(`/wishlist/items/${product.id}`, {});
    await renderApp({ shopper, path: 'wishlist' });
    await pressButtons('Summer');
    await screen.findByText('Nothing saved yet');
    interceptRequests(`GET /wishlist/collections/${summer.id}/items`, rejectWithNetworkError);
    await pressButtons('Back', 'Saved', 'Move');
    await pressControl('Summer', /button|radio/);
    await screen.findByText('Now in Summer');

    await pressButtons('Back', 'Summer');

    expect(await screen.findByText("That didn't load")).toBeOnTheScreen();
  });

  it('marks a product as unavailable as soon as its page finds it switched off', async () => {
    const { shopper, product } = await createShopperAndLamp();
    await shopper.put(`/wishlist/items/${product.id}`, {});
    await renderApp({ shopper, path: 'wishlist' });
    await pressButtons('Saved');
    await screen.findByText('Desk lamp');
    await operator.patch(`/operator/products/${product.id}`, { active: false });

    await pressButtons(/^Desk lamp/, 'Go back');

    expect(await screen.findByText('Unavailable')).toBeOnTheScreen();
  });

  it('creates a collection without an error when it is retried after a lost response', async () => {
    const shopper = await registerShopper();
    await renderApp({ shopper });
    await openTab('Wishlist');
    await pressButtons('New collection');
    await fillFields({ 'Collection name': 'Summer' });
    loseWriteResponses('POST /wishlist/collections');

    await pressButtons('Create', 'Try again');

    await waitFor(() => expect(screen.queryByLabelText('Collection name')).not.toBeOnTheScreen());
    expect((await shopper.get('/wishlist')).collections).toHaveLength(2);
  });
});

it('does not call the cart empty while an add has no known outcome', async () => {
  const { shopper, product } = await createShopperAndLamp();
  await renderApp({ shopper, path: `products/${product.id}` });
  await waitUntilStored('"lines":[]');
  startOutageAfter('POST /cart/lines', { isResponseLost: true });
  await pressButtons('Add to cart');
  await screen.findByText(/We couldn't confirm that/);

  await pressButtons('Cart');

  expect(await screen.findByText("That didn't load")).toBeOnTheScreen();
});

it('shows an empty cart with the offline banner after an offline restart', async () => {
  const { device } = await renderApp({ shopper: await registerShopper(), path: 'cart' });
  await waitUntilStored('"lines":[]');

  await restartOffline(device, 'cart');

  await screen.findByText('Your cart is empty');
  expect(screen.getByText('Offline. Only saved pages open.')).toBeOnTheScreen();
});
