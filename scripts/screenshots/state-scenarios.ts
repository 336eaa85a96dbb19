import * as api from 'wislet-client/api';
import { chainSteps, openScreen, type Scenario } from './scenario.js';

const PATHS_BY_SCREEN = {
  home: '/',
  product: '/products/:shoesId',
  store: '/stores/7',
  cart: '/cart',
  orders: '/orders',
  order: '/orders/:shippedOrderId',
  notifications: '/notifications',
  wishlist: '/wishlist',
  social: '/social',
  support: '/tickets',
};
const SCREENS_WITH_EMPTY_STATE = ['cart', 'orders', 'notifications', 'wishlist', 'support'];
const SERVER_ERROR = {
  status: 500,
  headers: { 'Access-Control-Allow-Origin': '*' },
  json: { status: 500, code: 'internal_error' },
};

const disconnectNetwork: Scenario = async (app) => {
  await app.waitForLoading();
  await app.page.context().setOffline(true);
  await app.waitForText('offline.banner');
};

const endSession: Scenario = async (app, fixtures) => {
  const session = await fixtures.registerShopper();
  await app.openPath('/profile', session);
  await app.waitForLoading();
  await api.endSession({ auth: session.accessToken, body: { refreshToken: session.refreshToken } });
  await app.pressButtons('address.title');
  await app.waitForText('signIn.sessionEnded');
};

function createStateScenarios(screen: string, path: string): [string, Scenario][] {
  const openPath = openScreen('shopper', path);
  // The reachability probe must succeed, or the app would show its offline state instead.
  const isDataRequest = (apiUrl: string) => (url: URL) => url.origin === apiUrl && url.pathname !== '/health';
  const holdRequests: Scenario = (app) => app.page.route(isDataRequest(app.apiUrl), () => undefined);
  const failRequests: Scenario = (app) =>
    app.page.route(isDataRequest(app.apiUrl), (route) => route.fulfill(SERVER_ERROR));

  const scenarios: [string, Scenario][] = [
    [`loading-${screen}`, chainSteps(holdRequests, openPath)],
    [`error-${screen}`, chainSteps(failRequests, openPath, (app) => app.waitForText('common.loadFailed'))],
    [`offline-${screen}`, chainSteps(openPath, disconnectNetwork)],
  ];
  return SCREENS_WITH_EMPTY_STATE.includes(screen)
    ? [...scenarios, [`empty-${screen}`, openScreen('newShopper', path)]]
    : scenarios;
}

export const stateScenarios: Record<string, Scenario> = {
  ...Object.fromEntries(
    Object.entries(PATHS_BY_SCREEN).flatMap(([screen, path]) => createStateScenarios(screen, path)),
  ),
  'session-ended': endSession,
  'session-ended-leave': chainSteps(endSession, (app) => app.pressButtons('common.close')),
  'write-unconfirmed': chainSteps(
    (app) => app.page.route(`${app.apiUrl}/cart/lines`, (route) => route.abort()),
    openScreen('newShopper', '/products/:shoesId', 'colours.black', '42', 'product.addToCart'),
    (app) => app.waitForText('errors.unconfirmed'),
  ),
  'offline-unopened-product': chainSteps(
    openScreen('shopper', '/'),
    disconnectNetwork,
    (app) => app.page.getByText('$').first().click(),
    (app) => app.waitForText('product.offlineMessage'),
  ),
};
