import { screen, waitFor } from '@testing-library/react-native';
import { fillFields, pressButtons, pressControl } from '../support/actions';
import { advanceOrder, createProduct, operator, orderProducts } from '../support/api';
import { loseNextResponse } from '../support/network';
import { renderApp } from '../support/renderApp';

/** A delivered $10 shirt in size M, with $4 of delivery. It also comes in L. */
async function createDeliveredOrder() {
  const product = await createProduct({ variants: [{ options: { size: 'M' } }, { options: { size: 'L' } }] });
  const { shopper, order } = await orderProducts([product]);
  await advanceOrder(order, 'delivered');
  return { shopper, order, product };
}

async function startReturn(reason: string) {
  const fixture = await createDeliveredOrder();
  await renderApp({ shopper: fixture.shopper, path: `orders/${fixture.order.id}` });
  await pressButtons('Return or exchange', reason);
  await pressControl('Linen shirt', 'checkbox');
  const listReturns = async () => (await fixture.shopper.get(`/orders/${fixture.order.id}`)).returns;
  return { ...fixture, listReturns };
}

async function openReturn(...statuses: string[]) {
  const { shopper, order } = await createDeliveredOrder();
  const lines = [{ lineId: order.lines[0].id, quantity: 1 }];
  let orderReturn = await shopper.post(`/orders/${order.id}/returns`, { lines, reason: 'wrong_size' });
  for (const status of statuses) {
    const update = { status, expectedStatus: orderReturn.status, refundMethod: 'whish' };
    orderReturn = await operator.post(`/operator/returns/${orderReturn.id}/status`, update);
  }
  return renderApp({ shopper, path: `returns/${orderReturn.id}` });
}

it('states the policy on a product', async () => {
  await renderApp({ path: `products/${(await createProduct()).id}` });

  expect(await screen.findByText('Within 14 days of delivery')).toBeOnTheScreen();
});

it.each([
  ['Wrong size', 'You get $10.00 back.'],
  ['Arrived damaged', 'You get $14.00 back, delivery included.'],
])('shows the refund for "%s" before it is sent', async (reason, expectedText) => {
  const { listReturns } = await startReturn(reason);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  expect(await listReturns()).toEqual([]);
});

it('stops promising a refund once the request is refused', async () => {
  const { shopper, order } = await startReturn('Wrong size');
  await screen.findByText('You get $10.00 back.');
  await shopper.post(`/orders/${order.id}/returns`, {
    lines: [{ lineId: order.lines[0].id, quantity: 1 }],
    reason: 'damaged',
  });

  await pressButtons('Send request');

  await screen.findByRole('button', { name: "See this order's returns" });
  expect(screen.queryByText('You get $10.00 back.')).not.toBeOnTheScreen();
});

it('requests one return, with its note, although the response is lost', async () => {
  const { order, listReturns } = await startReturn('Wrong size');
  await fillFields({ 'Tell us more (optional)': 'Too tight' });
  loseNextResponse(`POST /orders/${order.id}/returns`);

  await pressButtons('Send request');

  expect(await screen.findByText('You asked for $10.00 back')).toBeOnTheScreen();
  expect(screen.getByText('Too tight')).toBeOnTheScreen();
  expect(await listReturns()).toHaveLength(1);
});

it('exchanges for another size', async () => {
  const { shopper, product, listReturns } = await startReturn('Wrong size');
  await pressButtons('L');
  await screen.findByText(/^An exchange/);

  await pressButtons('Send request');

  await screen.findByRole('button', { name: 'Cancel return' });
  const { lines } = await shopper.get(`/returns/${(await listReturns())[0].id}`);
  expect(lines[0].exchange.variantId).toBe(product.variants[1].id);
});

it('cancels a return', async () => {
  await openReturn('approved');

  await pressButtons('Cancel return', 'Yes, cancel it');

  expect(await screen.findByText('Cancelled')).toBeOnTheScreen();
});

it("shares a completed return's credit note as a PDF", async () => {
  const { device } = await openReturn('approved', 'completed');

  await pressButtons('PDF');

  await waitFor(() => expect(device.sharer.sharePdf).toHaveBeenCalled());
  expect(device.sharer.sharePdf.mock.lastCall[0].fileName).toMatch(/^CN-\d+\.pdf$/);
});
