import { screen } from '@testing-library/react-native';
import { pressButtons, pressControl } from '../support/actions';
import {
  addToCart,
  advanceOrder,
  createLocalProduct,
  createProduct,
  operator,
  orderProducts,
} from '../support/api';
import { createCart } from '../support/createCart';
import { interceptRequests } from '../support/network';
import { renderApp } from '../support/renderApp';

/** A confirmed $25 order of a shirt and a dress. */
async function createTwoLineOrder() {
  const products = [await createProduct(), await createProduct({ title: { en: 'Wrap dress', ar: 'فستان' } })];
  const { shopper, order } = await orderProducts(products);
  await advanceOrder(order, 'confirmed');
  return { shopper, order, dressLineId: order.lines[1].id, path: `orders/${order.id}` };
}

async function cancelDress() {
  const fixture = await createTwoLineOrder();
  await operator.post(`/operator/${fixture.path}/line-cancellations`, {
    lines: [{ lineId: fixture.dressLineId, quantity: 1 }],
    reason: 'supplier_unavailable',
  });
  return fixture;
}

describe('a changed order', () => {
  it('says that a failed delivery costs nothing', async () => {
    const { shopper, order, path } = await createTwoLineOrder();
    await advanceOrder(order, 'in_transit');
    await operator.post(`/operator/${path}/status`, {
      expectedStatus: 'in_transit',
      status: 'delivery_failed',
      reason: 'lost_or_damaged',
    });

    await renderApp({ shopper, path });

    expect(await screen.findByText('It was lost or damaged on the way. Nothing to pay')).toBeOnTheScreen();
  });

  it('says what was cancelled, why, and what to hand over', async () => {
    const { shopper, path } = await cancelDress();

    await renderApp({ shopper, path });

    expect(await screen.findByText('The supplier no longer has it.')).toBeOnTheScreen();
    expect(screen.getByText(/Wrap dress/)).toBeOnTheScreen();
    expect(screen.getByText('Have $14 ready')).toBeOnTheScreen();
  });

  it("does not call a split order's zero share of delivery free", async () => {
    const products = await Promise.all(
      [749, 750, 1].map((weightGrams) => createProduct({ variants: [{ weightGrams }] })),
    );
    const { shopper, order } = await orderProducts(products);
    await advanceOrder(order, 'confirmed');
    const lightLine = order.lines.find(({ productId }) => productId === products[2].id);
    const newOrder = await operator.post(`/operator/orders/${order.id}/split`, { lineIds: [lightLine.id] });

    await renderApp({ shopper, path: `orders/${newOrder.id}` });

    expect(await screen.findByLabelText('Delivery: $0.00')).toBeOnTheScreen();
  });

  it('keeps its invoice as issued, beside the credit note', async () => {
    const { shopper, path } = await cancelDress();
    await renderApp({ shopper, path });

    await pressButtons('Invoice');

    expect(await screen.findByLabelText('Total: $25.00')).toBeOnTheScreen();
    expect(screen.getByText('Credit note of $11.00')).toBeOnTheScreen();
  });

  it('opens the order that it was split into', async () => {
    const { shopper, order, path, dressLineId } = await createTwoLineOrder();
    const newOrder = await operator.post(`/operator/${path}/split`, { lineIds: [dressLineId] });
    await renderApp({ shopper, path });

    await pressButtons(`Order ${newOrder.number}`);

    expect(await screen.findByText(`Split from order ${order.number}`)).toBeOnTheScreen();
  });

  it('says that a missed delivery will be tried again', async () => {
    const { shopper, order } = await orderProducts([await createProduct()]);
    await advanceOrder(order, 'out_for_delivery');
    await operator.post(`/operator/orders/${order.id}/delivery-attempts`, { outcome: 'absent' });

    await renderApp({ shopper, path: `orders/${order.id}` });

    expect(await screen.findByText('Nobody was at the address.')).toBeOnTheScreen();
    expect(screen.getByText(/We'll call you to agree on a new day/)).toBeOnTheScreen();
  });

  it('says that it is late in place of its old date', async () => {
    const { shopper, path } = await createTwoLineOrder();
    interceptRequests(`GET /${path}`, async (sendRequest) => {
      const response = await sendRequest();
      return { ...response, data: response.data.replace('"isLate":false', '"isLate":true') };
    });

    await renderApp({ shopper, path });

    expect(await screen.findByText('Your order is late')).toBeOnTheScreen();
    expect(screen.queryByText(/^Arrives/)).not.toBeOnTheScreen();
  });
});

describe('local items', () => {
  it('have no journey to Lebanon in their timeline', async () => {
    const { shopper, order } = await orderProducts([await createLocalProduct()]);

    await renderApp({ shopper, path: `orders/${order.id}` });

    await screen.findByText('Out for delivery');
    expect(screen.queryByText(/Lebanon|In transit/)).not.toBeOnTheScreen();
  });

  it.each([
    ['One delivery · $25.00', [25]],
    ['Local items first · $28.00', [14, 14]],
  ])('in a mixed cart are ordered by "%s" with totals %j', async (choice, expectedTotals) => {
    const { shopper, openCart } = await createCart();
    await addToCart(shopper, await createLocalProduct());
    await openCart();
    await pressButtons('Go to checkout');

    await pressControl(choice, 'radio');
    await pressButtons(/^Place order/);

    await screen.findByText('Order placed');
    expect((await shopper.get('/orders')).items.map(({ totalUsd }) => totalUsd)).toEqual(expectedTotals);
  });
});
