import { screen, waitFor } from '@testing-library/react-native';
import { fillFields, pickOption, pressButtons, pressButtonTwice } from '../support/actions';
import { operator } from '../support/api';
import { createCart } from '../support/createCart';
import { countRequests, holdRequests, interceptRequests, rejectWithNetworkError } from '../support/network';
import { restartApp } from '../support/renderApp';

function setVariantPrice(product, priceUsd: number) {
  return operator.patch(`/operator/products/${product.id}/variants`, {
    variants: [{ id: product.variants[0].id, priceUsd }],
  });
}

async function placeOrderWithLostResponse() {
  const restoreWrites = interceptRequests('POST /orders', (sendRequest) =>
    sendRequest().then(rejectWithNetworkError),
  );
  const restoreReads = interceptRequests('GET /orders', rejectWithNetworkError);
  await pressButtons('Go to checkout', /^Place order/);
  await screen.findByText(/We can't reach Wislet/);
  restoreWrites();
  restoreReads();
}

describe('Checkout', () => {
  it('charges 5.00 for 2 × 0.5 kg at base 3 and 2 per kg', async () => {
    await (await createCart({ quantity: 2 })).openCart();

    await pressButtons('Go to checkout');

    expect(await screen.findByLabelText('Delivery, 1 kg: $5.00')).toBeOnTheScreen();
    expect(screen.getByLabelText('Total: $25.00')).toBeOnTheScreen();
  });

  it('blocks an unavailable governorate with the area message', async () => {
    await (await createCart({ governorate: 'akkar' })).openCart();

    await pressButtons('Go to checkout');

    expect(await screen.findByText('Delivery not available to this area')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Place order' })).toBeDisabled();
  });

  it('places an order to a new address, at the delivery charge of 3.53 that it showed', async () => {
    const { shopper, openCart } = await createCart({ governorate: null });
    await openCart();
    await pressButtons('Go to checkout', 'Add an address');

    await pickOption('Governorate', 'north');
    await fillFields({
      'Phone number': '٠٣١٢٣٤٥٦',
      'City or village': 'Tripoli',
      Street: 'Azmi Street',
      Building: 'Corner building',
    });
    await pressButtons('Save address', 'Place order · $13.53');

    expect(await screen.findByText('Have $13 + 45,000 LBP ready')).toBeOnTheScreen();
    expect((await shopper.get('/orders')).items).toMatchObject([
      { deliveryUsd: 3.53, addressSnapshot: { phone: '+9613123456' } },
    ]);
  });

  it('places the order at a risen price only after the shopper accepts it', async () => {
    const { shopper, product, openCart } = await createCart();
    await openCart();
    await pressButtons('Go to checkout');
    await screen.findByText('Place order · $14.00');
    await setVariantPrice(product, 12);

    await pressButtons('Place order · $14.00', 'View cart');
    await screen.findByText('The price changed from $10.00 to $12.00.');
    await pressButtons('Accept new price', 'Go to checkout', 'Place order · $16.00');

    await screen.findByText('Order placed');
    expect((await shopper.get('/orders')).items).toMatchObject([{ totalUsd: 16 }]);
  });

  it('shows the confirmation of the one order after a lost response and a restart', async () => {
    const { shopper, openCart } = await createCart();
    const { device } = await openCart();
    await placeOrderWithLostResponse();

    await restartApp(device);

    expect(await screen.findByText('Order placed')).toBeOnTheScreen();
    expect((await shopper.get('/orders')).items).toHaveLength(1);
  });

  it('places a new order for a cart that was filled again after a lost response', async () => {
    const { shopper, openCart } = await createCart();
    await openCart();
    await placeOrderWithLostResponse();

    await pressButtons('Back', 'Linen shirt', 'Add to cart', 'View cart', 'Go to checkout', /^Place order/);

    await screen.findByText('Order placed');
    expect((await shopper.get('/orders')).items).toHaveLength(2);
  });

  it('sends one request for a double tap', async () => {
    await (await createCart()).openCart();
    await pressButtons('Go to checkout');

    await pressButtonTwice(/^Place order/);

    await screen.findByText('Order placed');
    expect(countRequests('POST /orders')).toBe(1);
  });

  it('shows the confirmation although the shopper went back while waiting', async () => {
    await (await createCart()).openCart();
    const releaseRequests = holdRequests('POST /orders');
    await pressButtons('Go to checkout', /^Place order/, 'Back');
    await waitFor(() => expect(screen.queryByText('Deliver to', { includeHiddenElements: true })).toBeNull());

    releaseRequests();

    expect(await screen.findByText('Order placed')).toBeOnTheScreen();
  });

  it('asks for the notification permission only once an order is placed', async () => {
    const { device } = await (await createCart()).openCart();
    await pressButtons('Go to checkout');
    expect(device.localNotifier.requestPermission).not.toHaveBeenCalled();

    await pressButtons(/^Place order/);

    await waitFor(() => expect(device.localNotifier.requestPermission).toHaveBeenCalled());
  });

  it('asks before it discards a half-typed address', async () => {
    await (await createCart({ governorate: null })).openCart();
    await pressButtons('Go to checkout', 'Add an address');
    await fillFields({ Street: 'Azmi Street' });

    await pressButtons('Back', 'Keep editing');

    expect(screen.getByLabelText('Street')).toHaveDisplayValue('Azmi Street');
  });
});
