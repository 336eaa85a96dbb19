import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { MINUTE_MS } from 'wislet-client/time';
import { pressButtons } from '../support/actions';
import { createOrder } from '../support/api';
import { advanceClock } from '../support/clock';
import { createCart } from '../support/createCart';
import { loseWriteResponses } from '../support/lostResponse';
import {
  countRequests,
  interceptRequests,
  loseNextResponse,
  rejectWithNetworkError,
  setOutage,
  startOutageAfter,
} from '../support/network';
import { renderApp, restartApp, waitUntilStored } from '../support/renderApp';

const CHECKING = 'Checking whether your order went through';

async function submitOrder() {
  const cart = await createCart();
  const { device } = await cart.openCart();
  await pressButtons('Go to checkout', /^Place order/);
  return { ...cart, device };
}

/** The order exists, and only the request for its outcome keeps failing, until allowResolution is called. */
async function placeUnresolvedOrder() {
  loseNextResponse('POST /orders');
  const allowResolution = interceptRequests('POST /orders/resolve', rejectWithNetworkError);
  const checkout = await submitOrder();
  await screen.findByText(CHECKING);
  const [order] = (await checkout.shopper.get('/orders')).items;
  return { ...checkout, order, allowResolution };
}

function waitUntilResolved() {
  return waitFor(async () =>
    expect((await AsyncStorage.getAllKeys()).join()).not.toContain('pendingIdempotencyKey'),
  );
}

describe('an order whose response is lost', () => {
  it('is confirmed without a tap once the outage ends', async () => {
    startOutageAfter('POST /orders', { isResponseLost: true });
    const { shopper } = await submitOrder();
    await waitFor(() => expect(countRequests('POST /orders/resolve')).toBeGreaterThan(2));
    expect(screen.getByText(CHECKING)).toBeOnTheScreen();

    setOutage(false);

    expect(await screen.findByText('Order placed')).toBeOnTheScreen();
    expect((await shopper.get('/orders')).items).toHaveLength(1);
  });

  it('cannot be placed again, or sent to another address, while it is being checked', async () => {
    await placeUnresolvedOrder();

    expect(screen.queryByRole('button', { name: /^(Place order|Change)/ })).not.toBeOnTheScreen();
  });

  it('is announced as already placed, with its address', async () => {
    loseNextResponse('POST /orders');

    await submitOrder();

    expect(await screen.findByText(/already placed.* Test Street · Test City/)).toBeOnTheScreen();
  });

  it('is still being checked in the cart that it emptied', async () => {
    await placeUnresolvedOrder();
    advanceClock(MINUTE_MS);

    await pressButtons('Back');
    await waitUntilStored('"lines":[]');

    expect(screen.getByText(CHECKING)).toBeOnTheScreen();
    expect(screen.queryByText('Your cart is empty')).not.toBeOnTheScreen();
  });

  it.each(['', 'cart', 'orders'])('is still being checked at wislet://%s after a restart', async (path) => {
    const { device } = await placeUnresolvedOrder();

    await restartApp(device, path);

    // A card replaces the full-screen notice once a list has loaded, so the element is found and checked in one step.
    await waitFor(() => expect(screen.getByText(CHECKING)).toBeOnTheScreen());
  });

  it('is confirmed after a restart and an add to the cart', async () => {
    const { device, product, allowResolution } = await placeUnresolvedOrder();
    await restartApp(device, `products/${product.id}`);
    await pressButtons('Add to cart');
    await screen.findByText('Added to your cart');

    allowResolution();

    expect(await screen.findByText('Order placed')).toBeOnTheScreen();
  });

  it('is not announced at restart once it is cancelled', async () => {
    const { device, shopper, order, allowResolution } = await placeUnresolvedOrder();
    await shopper.post(`/orders/${order.id}/cancel`);
    await restartApp(device);

    allowResolution();
    await waitUntilResolved();

    expect(screen.queryByText('Order placed')).not.toBeOnTheScreen();
  });

  it('is not announced at restart once the shopper has opened it', async () => {
    const { device, order, allowResolution } = await placeUnresolvedOrder();
    await restartApp(device, `orders/${order.id}`);
    await waitUntilStored('"orders","detail"');
    await restartApp(device);

    allowResolution();
    await waitUntilResolved();

    expect(screen.queryByText('Order placed')).not.toBeOnTheScreen();
  });
});

describe('an order whose request times out before it reaches the server', () => {
  async function submitDelayedOrder() {
    let deliverRequest;
    const removeInterceptor = interceptRequests('POST /orders', (sendRequest) => {
      removeInterceptor();
      deliverRequest = sendRequest;
      return rejectWithNetworkError();
    });
    const { shopper } = await submitOrder();
    await screen.findByText('Your order was not placed');
    return { shopper, deliverRequest };
  }

  it('stays not placed when the request arrives late', async () => {
    const { shopper, deliverRequest } = await submitDelayedOrder();

    await expect(deliverRequest()).rejects.toMatchObject({ status: 409 });

    expect((await shopper.get('/orders')).items).toEqual([]);
  });

  it('can be placed again', async () => {
    await submitDelayedOrder();

    await pressButtons('Close', /^Place order/);

    expect(await screen.findByText('Order placed')).toBeOnTheScreen();
  });
});

it('shows an order as cancelled when a cancellation with a lost response is retried', async () => {
  const { shopper, order } = await createOrder();
  await renderApp({ shopper, path: `orders/${order.id}` });
  await pressButtons('Cancel order');
  loseWriteResponses(`POST /orders/${order.id}/cancel`);
  interceptRequests(`GET /orders/${order.id}`, rejectWithNetworkError);
  await pressButtons('Yes, cancel it');
  await screen.findByText(/We couldn't confirm that/);

  await pressButtons('Cancel order', 'Yes, cancel it');

  expect(await screen.findByText('Cancelled')).toBeOnTheScreen();
});
