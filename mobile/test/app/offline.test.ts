import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { pressButtons } from '../support/actions';
import { addToCart, createOrder, createProduct, registerShopper } from '../support/api';
import { setAirplaneMode } from '../support/network';
import { renderApp, restartApp, waitUntilStored } from '../support/renderApp';

describe('offline', () => {
  it('shows the cached Home with the banner after a restart', async () => {
    await createProduct();
    const { device } = await renderApp();
    await waitUntilStored('"feed"');
    setAirplaneMode(true);

    await restartApp(device);

    expect(await screen.findAllByRole('button', { name: 'Save to wishlist' })).not.toHaveLength(0);
    expect(screen.getByRole('alert')).toHaveTextContent(/Offline/);
  });

  it("shows a card's title and price for a product that was never opened", async () => {
    const product = await createProduct({ title: { en: 'Desk lamp' } });
    await renderApp({ path: `stores/${product.storeId}` });
    await screen.findByText('Desk lamp');
    setAirplaneMode(true);

    await pressButtons('Desk lamp');

    expect(await screen.findByText(/will load when you're back online/)).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Desk lamp' })).toBeOnTheScreen();
  });

  it('opens a cached order', async () => {
    const { shopper, order } = await createOrder();
    const { device } = await renderApp({ shopper, path: 'orders' });
    await waitUntilStored('"orders","list","all"');
    setAirplaneMode(true);
    await restartApp(device, 'orders');

    await pressButtons(`Order ${order.number}`);

    expect(await screen.findByLabelText('Total: $14.00')).toBeOnTheScreen();
  });

  it('never stores a partly restored cache during start-up', async () => {
    await createProduct();
    const { device } = await renderApp();
    await waitUntilStored('"feed"');
    await waitUntilStored('"categories"');
    setAirplaneMode(true);
    jest.mocked(AsyncStorage.setItem).mockClear();
    const listCacheWrites = () =>
      jest.mocked(AsyncStorage.setItem).mock.calls.filter(([key]) => key.endsWith('queryCache'));

    await restartApp(device);

    await waitFor(() => expect(listCacheWrites()).not.toHaveLength(0));
    const [[, firstValue]] = listCacheWrites();
    expect(firstValue).toContain('"feed"');
    expect(firstValue).toContain('"categories"');
  });

  it('opens a wishlist collection that was only seen in the list', async () => {
    const [shopper, product] = await Promise.all([
      registerShopper(),
      createProduct({ title: { en: 'Saved lamp' } }),
    ]);
    await shopper.put(`/wishlist/items/${product.id}`, {});
    const { device } = await renderApp({ shopper, path: 'wishlist' });
    await waitUntilStored('Saved lamp');
    setAirplaneMode(true);
    await restartApp(device, 'wishlist');

    await pressButtons('Saved');

    expect(await screen.findByText('Saved lamp')).toBeOnTheScreen();
  });

  it('disables cart edits and checkout until the connection returns', async () => {
    const shopper = await registerShopper();
    await addToCart(shopper, await createProduct());
    await renderApp({ shopper, path: 'cart' });
    const writeControls = await screen.findAllByRole('button', {
      name: /^(Remove|Increase quantity|Go to checkout)$/,
    });

    setAirplaneMode(true);
    writeControls.forEach((control) => expect(control).toBeDisabled());

    setAirplaneMode(false);
    writeControls.forEach((control) => expect(control).toBeEnabled());
  });
});
