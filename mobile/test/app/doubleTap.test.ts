import { fireEvent, screen } from '@testing-library/react-native';
import { MINUTE_MS } from 'wislet-client/time';
import { pressButtons } from '../support/actions';
import { createOrder } from '../support/api';
import { advanceClock, freezeClock } from '../support/clock';
import { createCart } from '../support/createCart';
import { countRequests } from '../support/network';
import { renderApp } from '../support/renderApp';

let timestamp = 0;

/** Every tap is on the same spot, delayMs after the previous one, on a button enabled for at least enabledMs. */
async function tapButton(name: string | RegExp, delayMs = MINUTE_MS, enabledMs = delayMs) {
  const button = await screen.findByRole('button', { name, disabled: false });
  timestamp += delayMs;
  advanceClock(enabledMs);
  fireEvent.press(button, { nativeEvent: { pageX: 160, pageY: 500, timestamp } });
}

describe('a second tap on the same spot', () => {
  it('does not place the order that the first one revealed', async () => {
    await (await createCart()).openCart();

    await tapButton('Go to checkout');
    await tapButton(/^Place order/, 250);

    await pressButtons('Back');
    expect(await screen.findByText('Go to checkout')).toBeOnTheScreen();
    expect(countRequests('POST /orders')).toBe(0);
  });

  it('does not place the order when a slow checkout has only just appeared', async () => {
    await (await createCart()).openCart();
    await tapButton('Go to checkout');
    freezeClock();

    await tapButton(/^Place order/, 3000, 100);

    await pressButtons('Back');
    expect(await screen.findByText('Go to checkout')).toBeOnTheScreen();
    expect(countRequests('POST /orders')).toBe(0);
  });

  it('does not confirm the dialog that the first one opened, nor does a third', async () => {
    const { shopper, order } = await createOrder();
    await renderApp({ shopper, path: `orders/${order.id}` });

    await tapButton('Cancel order');
    await tapButton('Yes, cancel it', 300);
    await tapButton('Yes, cancel it', 300);

    expect(screen.getByText('Cancel this order?')).toBeOnTheScreen();
  });

  it('counts after a pause', async () => {
    await (await createCart()).openCart();

    await tapButton('Go to checkout');
    await tapButton(/^Place order/, 500);

    expect(await screen.findByText('Order placed')).toBeOnTheScreen();
  });

  it('counts on the same control', async () => {
    await (await createCart()).openCart();
    await tapButton('Increase quantity');
    await screen.findByLabelText('Quantity 2');

    await tapButton('Increase quantity', 100);

    expect(await screen.findByLabelText('Quantity 3')).toBeOnTheScreen();
  });

  it("counts on the previous screen's Back", async () => {
    await (await createCart()).openCart();
    await pressButtons('Go to checkout');
    await screen.findByText('Deliver to');

    await tapButton('Back');
    await tapButton('Back', 250);

    expect(await screen.findByText('For you')).toBeOnTheScreen();
  });
});
