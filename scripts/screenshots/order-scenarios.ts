import * as api from 'wislet-client/api';
import type { Order, OrderStatus, Session } from 'wislet-client/types';
import type { AppDriver } from './app-driver.js';
import { advanceOrder, createAddress, fillCart, findProduct, type Fixtures, placeOrder } from './fixtures.js';
import { chainSteps, type Scenario } from './scenario.js';

interface OrderFixture {
  order: Order;
  session: Session;
  /** An operator's request about the order. */
  request: { auth: string; path: { id: string } };
  lineIds: string[];
}

async function createOrder(fixtures: Fixtures, titles: string[], status: OrderStatus): Promise<OrderFixture> {
  const session = await fixtures.registerShopper();
  const order = await placeOrder(
    session,
    await createAddress(session),
    await Promise.all(titles.map(findProduct)),
  );
  await advanceOrder(fixtures.operatorToken, order.id, status);
  const request = { auth: fixtures.operatorToken, path: { id: order.id } };
  return { order, session, request, lineIds: order.lines.map(({ id }) => id) };
}

function openCheckout(...titles: string[]): Scenario {
  return async (app, fixtures) => {
    const session = await fixtures.prepareCheckout();
    await fillCart(session, await Promise.all(titles.map(findProduct)));
    await app.openPath('/cart', session);
    await app.pressButtons('cart.checkout');
  };
}

async function openOrder(app: AppDriver, { order, session }: OrderFixture): Promise<void> {
  await app.openPath(`/orders/${order.id}`, session);
  await app.waitForText('orderStatus.placed');
}

const chooseLocalFirst: Scenario = (app) => app.page.getByRole('radio').last().click();
const pressPlaceOrder: Scenario = (app) => app.pressPlaceOrder();

const openChangedOrder: Scenario = async (app, fixtures) => {
  const fixture = await createOrder(
    fixtures,
    ['Cotton T-shirt', 'Night cream', 'Satin lipstick'],
    'confirmed',
  );
  const { request, lineIds } = fixture;
  const lines = lineIds.slice(0, 1).map((lineId) => ({ lineId, quantity: 1 }));
  await api.cancelOrderLines({ ...request, body: { lines, reason: 'shopper_request' } });
  await api.splitOrder({ ...request, body: { lineIds: lineIds.slice(-1), reason: 'supplier_delay' } });
  await openOrder(app, fixture);
};

export const orderScenarios: Record<string, Scenario> = {
  'checkout-local-first': chainSteps(openCheckout('Night cream'), chooseLocalFirst),
  'confirmation-local-first': chainSteps(
    openCheckout('Night cream'),
    chooseLocalFirst,
    pressPlaceOrder,
    (app) => app.waitForText('deliveryPlans.secondOrder'),
  ),
  'checkout-phone': chainSteps(openCheckout('Grey buttoned sofa'), pressPlaceOrder, (app) =>
    app.waitForText('phoneVerification.message'),
  ),
  'order-changed': openChangedOrder,
  'invoice-credited': chainSteps(
    openChangedOrder,
    (app) => app.pressButtons('invoice.title'),
    (app) => app.scrollToEnd(),
  ),
  'order-attempted': async (app, fixtures) => {
    const fixture = await createOrder(fixtures, ['Rose soap bar'], 'out_for_delivery');
    await api.recordDeliveryAttempt({ ...fixture.request, body: { outcome: 'absent' } });
    await openOrder(app, fixture);
  },
  'review-prompt': async (app, fixtures) => {
    await openOrder(app, await createOrder(fixtures, ['Cotton T-shirt'], 'delivered'));
    await app.waitForText('reviews.prompt');
  },
  'review-form': async (app, fixtures) => {
    await openOrder(app, await createOrder(fixtures, ['Cotton T-shirt'], 'delivered'));
    await app.pressButtons('reviews.write', 'reviews.fits.true_to_size');
  },
  'return-new': async (app, fixtures) => {
    await openOrder(app, await createOrder(fixtures, ['Cotton T-shirt', 'Rose soap bar'], 'delivered'));
    await app.pressButtons('returns.start', 'returnReason.wrong_size');
    await app.page.getByRole('checkbox').first().click();
  },
  'return-completed': async (app, fixtures) => {
    const { session, request, lineIds } = await createOrder(fixtures, ['Cotton T-shirt'], 'delivered');
    const body = { lines: lineIds.map((lineId) => ({ lineId, quantity: 1 })), reason: 'damaged' as const };
    const { id } = (await api.requestReturn({ ...request, auth: session.accessToken, body })).data;
    const returnRequest = { ...request, path: { id } };
    await api.changeReturnStatus({
      ...returnRequest,
      body: { expectedStatus: 'requested', status: 'approved' },
    });
    await api.changeReturnStatus({
      ...returnRequest,
      body: { expectedStatus: 'approved', status: 'completed', refundMethod: 'whish', reference: '48213' },
    });
    await app.openPath(`/returns/${id}`, session);
    await app.waitForText('returnStatus.approved');
  },
};
