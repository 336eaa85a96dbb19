import { setTimeout as sleep } from 'node:timers/promises';
import { screen, waitFor } from '@testing-library/react-native';
import { fillFields, pickOption, pressButtons } from '../support/actions';
import { addAddress, addToCart, createProduct, operator, registerShopper } from '../support/api';
import { interceptRequests, rejectWithNetworkError } from '../support/network';
import { renderApp, restartApp } from '../support/renderApp';

/** The cart holds a $10 product of 0.5 kg. A null governorate means no address. */
async function createCart({ quantity = 1, governorate = 'beirut' as string | null } = {}) {
  const [shopper, product] = await Promise.all([
    registerShopper(),
    createProduct({ variants: [{ weightGrams: 500 }] }),
  ]);
  const cart = await addToCart(shopper, product, quantity);
  if (governorate !== null) {
    await addAddress(shopper, governorate);
  }
  return { shopper, product, cart, openCart: () => renderApp({ shopper, path: 'cart' }) };
}

function setVariantPrice(product, priceUsd: number) {
  return operator.patch(`/operator/products/${product.id}/variants`, {
    variants: [{ id: product.variants[0].id, priceUsd }],
  });
}

describe('Cart', () => {
  it('says "Calculated at checkout" without an address', async () => {
    await (await createCart({ governorate: null })).openCart();

    expect(await screen.findByLabelText('Delivery: Calculated at checkout')).toBeOnTheScreen();
  });

  it('says "Unavailable" when the rates request fails', async () => {
    interceptRequests('GET /delivery-rates', rejectWithNetworkError);

    await (await createCart()).openCart();

    expect(await screen.findByLabelText('Delivery: Unavailable')).toBeOnTheScreen();
  });

  it('shows 3 after 1→2→3 when the request for 2 is the slowest', async () => {
    const { shopper, cart, openCart } = await createCart();
    interceptRequests(`PATCH /cart/lines/${cart.lines[0].id}`, async (sendRequest, request) => {
      await sleep(JSON.parse(request.data).quantity === 2 ? 500 : 0);
      return sendRequest();
    });
    await openCart();

    await pressButtons('Increase quantity');
    await screen.findByLabelText('Quantity 2');
    await pressButtons('Increase quantity');

    await screen.findByLabelText('Subtotal: $30.00');
    expect(screen.getByLabelText('Quantity 3')).toBeOnTheScreen();
    expect((await shopper.get('/cart')).lines).toMatchObject([{ quantity: 3 }]);
  });

  it('rolls a failed quantity change back with a message', async () => {
    const { cart, openCart } = await createCart();
    interceptRequests(`PATCH /cart/lines/${cart.lines[0].id}`, rejectWithNetworkError);
    await openCart();

    await pressButtons('Increase quantity');

    expect(await screen.findByText(/We can't reach Wislet/)).toBeOnTheScreen();
    expect(await screen.findByLabelText('Quantity 1')).toBeOnTheScreen();
  });

  it('lets the shopper remove a deactivated product', async () => {
    const { product, openCart } = await createCart();
    await operator.patch(`/operator/products/${product.id}`, { active: false });
    await openCart();
    await screen.findByText('This item is no longer available.');

    await pressButtons('Remove');

    expect(await screen.findByText('Your cart is empty')).toBeOnTheScreen();
  });
});

describe('Checkout', () => {
  it('acceptance check 5: charges 5.00 for 2 × 0.5 kg at base 3 and 2 per kg', async () => {
    await (await createCart({ quantity: 2 })).openCart();

    await pressButtons('Go to checkout');

    expect(await screen.findByLabelText('Delivery, 1 kg: $5.00')).toBeOnTheScreen();
    expect(screen.getByLabelText('Total: $25.00')).toBeOnTheScreen();
  });

  it('acceptance check 6: blocks an unavailable governorate with the area message', async () => {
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
    interceptRequests('POST /orders', (sendRequest) => sendRequest().then(rejectWithNetworkError));
    const restoreConnection = interceptRequests('GET /orders', rejectWithNetworkError);
    await pressButtons('Go to checkout', /^Place order/);
    await screen.findByText(/We can't reach Wislet/);

    restoreConnection();
    await restartApp(device);

    expect(await screen.findByText('Order placed')).toBeOnTheScreen();
    expect((await shopper.get('/orders')).items).toHaveLength(1);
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
