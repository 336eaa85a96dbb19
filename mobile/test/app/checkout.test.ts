import { screen, waitFor } from '@testing-library/react-native';
import { fillFields, pickOption, pressButtons, pressButtonTwice } from '../support/actions';
import { addToCart, createProduct } from '../support/api';
import { createCart } from '../support/createCart';
import { countRequests, holdRequests, interceptRequests, rejectWithNetworkError } from '../support/network';
import { sellOutVariant, setVariantPrice } from '../support/variants';

describe('Checkout', () => {
  it('charges 5.00 for 2 × 0.5 kg at base 3 and 2 per kg', async () => {
    await (await createCart({ quantity: 2 })).openCart();

    await pressButtons('Go to checkout');

    expect(await screen.findByLabelText('Delivery, 1 kg: $5.00')).toBeOnTheScreen();
    expect(screen.getByLabelText('Total: $25.00')).toBeOnTheScreen();
  });

  it('asks for an address in place of the delivery charge', async () => {
    await (await createCart({ governorate: null })).openCart();

    await pressButtons('Go to checkout');

    expect(await screen.findByLabelText(/^Delivery.*: Add an address first$/)).toBeOnTheScreen();
  });

  it('shows an address that was edited on another device before it orders to it', async () => {
    const { shopper, openCart } = await createCart();
    const [address] = (await shopper.get('/addresses')).items;
    await openCart();
    const releaseOrder = holdRequests('POST /orders');
    await pressButtons('Go to checkout', /^Place order/);
    await shopper.put(`/addresses/${address.id}`, { ...address, street: 'Makdisi Street' });

    releaseOrder();
    await screen.findByText('This address was edited. Check it, then place your order.');
    await screen.findByText(/Makdisi Street/);
    await pressButtons(/^Place order/);

    await screen.findByText('Order placed');
    expect((await shopper.get('/orders')).items).toMatchObject([
      { addressSnapshot: { street: 'Makdisi Street' } },
    ]);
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

  it('stays in the cart and flags the lines that changed while it was open', async () => {
    const { shopper, product, openCart } = await createCart();
    const lamp = await createProduct({ title: { en: 'Desk lamp' } });
    await addToCart(shopper, lamp);
    await openCart();
    await screen.findByText('Desk lamp');
    await Promise.all([setVariantPrice(product, 12), sellOutVariant(lamp)]);

    await pressButtons('Go to checkout');

    expect(await screen.findByText('The price changed from $10.00 to $12.00.')).toBeOnTheScreen();
    expect(screen.getByText('Out of stock')).toBeOnTheScreen();
  });

  it('names a line that sold out during checkout', async () => {
    const { product, openCart } = await createCart();
    await openCart();
    await pressButtons('Go to checkout');
    await screen.findByText('Place order · $14.00');
    await sellOutVariant(product);

    await pressButtons(/^Place order/);

    expect(await screen.findByText(/The price or stock of these items has changed/)).toBeOnTheScreen();
    expect(screen.getByText('Linen shirt')).toBeOnTheScreen();
  });

  it('shows the new cash amount instead of ordering when the pound rate has changed', async () => {
    const removeInterceptor = interceptRequests('GET /exchange-rate', async (sendRequest) => ({
      ...(await sendRequest()),
      data: { lbpPerUsd: 50_000 },
    }));
    await (await createCart({ governorate: 'north' })).openCart();
    await pressButtons('Go to checkout');
    await screen.findByText(/\$13 \+ 25,000 LBP/);
    removeInterceptor();

    await pressButtons(/^Place order/);

    expect(await screen.findByText(/pound rate has changed/)).toBeOnTheScreen();
    expect(screen.getByText(/At the door: \$13 \+ 45,000 LBP/)).toBeOnTheScreen();
  });

  it('offers a retry instead of Place order while the pound rate cannot be loaded', async () => {
    const removeInterceptor = interceptRequests('GET /exchange-rate', rejectWithNetworkError);
    await (await createCart({ governorate: 'north' })).openCart();
    await pressButtons('Go to checkout');
    await screen.findByText('Load the cash amount');
    expect(screen.queryByText(/Place order|At the door/)).not.toBeOnTheScreen();
    removeInterceptor();

    await pressButtons('Load the cash amount');

    expect(await screen.findByText(/At the door: \$13 \+ 45,000 LBP/)).toBeOnTheScreen();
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
