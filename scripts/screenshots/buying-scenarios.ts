import type { Cart } from 'wislet-client/types';
import type { AppDriver } from './app-driver.js';
import { chainSteps, openScreen, type Scenario } from './scenario.js';

const openCheckout: Scenario = async (app, fixtures) => {
  await app.openPath('/cart', await fixtures.prepareCheckout());
  await app.pressButtons('cart.checkout');
  await app.waitForText('checkout.cashOnDelivery');
};

const placeOrder: Scenario = (app) => app.pressPlaceOrder();

const loseOrderResponse: Scenario = (app) =>
  app.page.route(`${app.apiUrl}/orders`, (route) => route.fetch().then(() => route.abort()), { times: 1 });

// The scenarios share one catalogue, so the rise exists only in this page's responses.
const raiseCartPrices: Scenario = async ({ page, apiUrl }) => {
  const headers = { 'Access-Control-Allow-Origin': '*' };
  await page.route(`${apiUrl}/orders`, (route) =>
    route.fulfill({ status: 409, headers, json: { status: 409, code: 'cart_changed' } }),
  );
  await page.route(`${apiUrl}/cart`, async (route) => {
    const cart = (await (await route.fetch()).json()) as Cart;
    const lines = cart.lines.map((line) => ({ ...line, unitPriceUsd: 49, issue: 'price_changed' }));
    await route.fulfill({ headers, json: { ...cart, lines } });
  });
};

function failRequests(path: string): Scenario {
  return (app) => app.page.route(app.apiUrl + path, (route) => route.abort());
}

function waitForText(key: string): Scenario {
  return (app) => app.waitForText(key);
}

async function openAddressForm(app: AppDriver): Promise<void> {
  await app.pressButtons('common.change', 'address.editSelected');
}

const placeUnresolvedOrder = chainSteps(
  openCheckout,
  loseOrderResponse,
  failRequests('/orders/resolve'),
  placeOrder,
  waitForText('checkout.checkingTitle'),
);

export const buyingScenarios: Record<string, Scenario> = {
  'order-checking': placeUnresolvedOrder,
  'order-checking-home': chainSteps(placeUnresolvedOrder, (app) =>
    app.pressButtons('common.back', 'common.back'),
  ),
  'order-checking-orders': chainSteps(
    placeUnresolvedOrder,
    (app) => app.page.goto('/orders'),
    waitForText('orderStatus.placed'),
  ),
  'order-recovered': chainSteps(
    openCheckout,
    loseOrderResponse,
    placeOrder,
    waitForText('checkout.trackOrder'),
  ),
  'order-not-placed': chainSteps(
    openCheckout,
    failRequests('/orders'),
    placeOrder,
    waitForText('checkout.notPlacedTitle'),
  ),
  'checkout-rate-failed': chainSteps(
    failRequests('/exchange-rate'),
    openCheckout,
    waitForText('checkout.retryCashAmount'),
  ),
  'checkout-lines-changed': chainSteps(
    openCheckout,
    raiseCartPrices,
    placeOrder,
    waitForText('checkout.linesChanged'),
  ),
  'address-closed-area': chainSteps(openCheckout, openAddressForm, (app) =>
    app.pickOption('address.governorate', 'baalbek_hermel'),
  ),
  'address-phone-check': chainSteps(
    openCheckout,
    openAddressForm,
    (app) => app.fillField('address.phone', '71 222 33'),
    (app) => app.pressButtons('address.save'),
  ),
  'product-option-missing': openScreen('shopper', '/products/:shirtId', 'product.addToCart'),
};
