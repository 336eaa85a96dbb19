import { setTimeout as sleep } from 'node:timers/promises';
import { screen, waitFor } from '@testing-library/react-native';
import { pressButtons } from '../support/actions';
import { addToCart, createProduct, operator } from '../support/api';
import { createCart } from '../support/createCart';
import { holdRequests, interceptRequests, rejectWithNetworkError } from '../support/network';
import { sellOutVariant } from '../support/variants';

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
    let responseCount = 0;
    interceptRequests(`PATCH /cart/lines/${cart.lines[0].id}`, async (sendRequest, request) => {
      await sleep(JSON.parse(request.data).quantity === 2 ? 500 : 0);
      return sendRequest().finally(() => responseCount++);
    });
    await openCart();

    await pressButtons('Increase quantity');
    await screen.findByLabelText('Quantity 2');
    await pressButtons('Increase quantity');

    await waitFor(() => expect(responseCount).toBe(2));
    expect(screen.getByLabelText('Quantity 3')).toBeOnTheScreen();
    expect((await shopper.get('/cart')).lines).toMatchObject([{ quantity: 3 }]);
  });

  it('updates the total before a quantity change is answered', async () => {
    const { cart, openCart } = await createCart();
    holdRequests(`PATCH /cart/lines/${cart.lines[0].id}`);
    await openCart();

    await pressButtons('Increase quantity');

    expect(await screen.findByLabelText('Total: $25.00')).toBeOnTheScreen();
  });

  it('asks before the stepper removes a line', async () => {
    await (await createCart()).openCart();

    await pressButtons('Remove');

    expect(screen.getByText('Remove from your cart?')).toBeOnTheScreen();
  });

  it('rolls a failed quantity change back with a message', async () => {
    const { cart, openCart } = await createCart();
    interceptRequests(`PATCH /cart/lines/${cart.lines[0].id}`, rejectWithNetworkError);
    await openCart();

    await pressButtons('Increase quantity');

    expect(await screen.findByText(/We couldn't confirm that/)).toBeOnTheScreen();
    expect(await screen.findByLabelText('Quantity 1')).toBeOnTheScreen();
  });

  it('leaves a sold-out line out of the totals', async () => {
    const { shopper, product, openCart } = await createCart({ quantity: 2 });
    await addToCart(shopper, await createProduct());
    await sellOutVariant(product);

    await openCart();

    expect(await screen.findByLabelText('Total: $14.00')).toBeOnTheScreen();
  });

  it('lets the shopper remove a deactivated product', async () => {
    const { product, openCart } = await createCart();
    await operator.patch(`/operator/products/${product.id}`, { active: false });
    await openCart();
    await screen.findByText('This item is no longer available.');

    await pressButtons('Remove');

    expect(await screen.findByText('Your cart is empty')).toBeOnTheScreen();
  });

  it('lists a line that is not for sale first', async () => {
    const { shopper, openCart } = await createCart();
    const scarf = await createProduct({ title: { en: 'Wool scarf' } });
    await addToCart(shopper, scarf);
    await operator.patch(`/operator/products/${scarf.id}`, { active: false });

    await openCart();

    const titles = await screen.findAllByText(/^(Linen shirt|Wool scarf)$/);
    expect(titles.map((title) => title.props.children)).toEqual(['Wool scarf', 'Linen shirt']);
  });

  it('shows no totals when no line is for sale', async () => {
    const { product, openCart } = await createCart();
    await operator.patch(`/operator/products/${product.id}`, { active: false });

    await openCart();

    await screen.findByText('This item is no longer available.');
    expect(screen.queryByText('Subtotal')).not.toBeOnTheScreen();
  });
});
