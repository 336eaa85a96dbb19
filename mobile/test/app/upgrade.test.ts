import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { pressButtons } from '../support/actions';
import releasedCache from '../support/cacheVersion1.json';
import { createFakeDevice } from '../support/device';
import { setAirplaneMode } from '../support/network';
import { renderApp } from '../support/renderApp';

const USER_ID = '2';

/** Starts offline, so that the stored cache is the only source of data. */
async function renderWithStoredCache(
  path: string,
  json = JSON.stringify({ ...releasedCache, timestamp: Date.now() }),
) {
  await AsyncStorage.setItem(`user:${USER_ID}:queryCache`, json);
  setAirplaneMode(true);
  return renderApp({
    path,
    device: createFakeDevice({ accessToken: 'access', refreshToken: 'refresh', userId: USER_ID }),
  });
}

describe('with the offline cache of release 1.0.0', () => {
  it.each([
    ['', 'Your order is confirmed'],
    ['cart', 'Saved lamp'],
    ['orders', 'Order W-10001'],
    ['orders/1', 'Linen shirt'],
    ['notifications', 'Order confirmed'],
    ['profile', 'Test Shopper'],
  ])('wislet://%s shows "%s"', async (path, expectedText) => {
    await renderWithStoredCache(path);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it("opens an order's invoice", async () => {
    await renderWithStoredCache('orders/1');

    await pressButtons('Invoice');

    await screen.findByText('Billed to');
    expect(screen.getByLabelText(/^Total: \$\d/)).toBeOnTheScreen();
  });

  it('opens a wishlist collection', async () => {
    await renderWithStoredCache('wishlist');

    await pressButtons('Saved');

    expect(await screen.findByText('Saved lamp')).toBeOnTheScreen();
  });
});

it('starts with an unreadable offline cache', async () => {
  await renderWithStoredCache('orders', '{"clientState":');

  expect(await screen.findByRole('alert')).toHaveTextContent(/Offline/);
});
