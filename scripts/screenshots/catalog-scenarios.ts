import * as api from 'wislet-client/api';
import type { LocalizedText, Product, Session } from 'wislet-client/types';
import { fillCart, type Fixtures } from './fixtures.js';
import { chainSteps, openScreen, type Scenario } from './scenario.js';

function moveArabicTitleToLabel(_key: string, value: unknown): unknown {
  if (typeof value !== 'object' || value === null || !('labelAr' in value && 'title' in value)) {
    return value;
  }
  const { ar, en } = value.title as LocalizedText;
  return { ...value, title: { ar: '', en: `2-Pack ${en}, Classic Fit (New)` }, labelAr: ar };
}

// The scenarios share one translated catalogue, so the products are untranslated only in this page's responses.
const removeTranslations: Scenario = ({ page, apiUrl }) =>
  page.route(new RegExp(`^${apiUrl}/(?:products|cart|orders)`), async (route) => {
    const response = await route.fetch();
    const text = await response.text();
    await route.fulfill({
      status: response.status(),
      headers: { 'Access-Control-Allow-Origin': '*', 'Content-Type': 'application/json' },
      body: text && JSON.stringify(JSON.parse(text, moveArabicTitleToLabel)),
    });
  });

const openFashion = chainSteps(removeTranslations, openScreen('guest', '/'), (app) =>
  app.page.getByRole('button', { name: /^(?:Fashion|أزياء)$/ }).click(),
);

/** Creates a store and a shopper whose cart holds its product and another store's, then pauses the store. */
async function createPausedStore(
  fixtures: Fixtures,
  name: string,
): Promise<{ product: Product; shopper: Session }> {
  const auth = fixtures.operatorToken;
  const { data: store } = await api.createStore({
    auth,
    body: { name, country: 'LB', isLocal: true, minLeadTimeDays: 1, maxLeadTimeDays: 2 },
  });
  const {
    data: { id },
  } = await api.createProduct({
    auth,
    body: {
      storeId: store.id,
      categoryId: 'tops',
      title: { en: 'Cotton vest', ar: 'صدرية قطنية' },
      variants: [{ options: {}, priceUsd: 18, stock: 5 }],
    },
  });
  const { data: product } = await api.getProduct({ path: { id } });
  const shopper = await fixtures.prepareCheckout();
  await fillCart(shopper, [product]);
  await api.setStorePaused({ auth, path: { id: store.id }, body: { isPaused: true } });
  return { product, shopper };
}

/** Store names are unique, so each scenario passes its own storeNames. */
function openWithPausedStore(storeNames: LocalizedText, getPath: (product: Product) => string): Scenario {
  return async (app, fixtures) => {
    const { product, shopper } = await createPausedStore(fixtures, storeNames[app.locale]);
    await app.openPath(getPath(product), shopper);
  };
}

export const catalogScenarios: Record<string, Scenario> = {
  'labels-cards': openFashion,
  'labels-product': chainSteps(removeTranslations, openScreen('guest', '/products/:shirtId')),
  'labels-cart': chainSteps(removeTranslations, openScreen('shopper', '/cart')),
  'labels-order': chainSteps(removeTranslations, openScreen('shopper', '/orders/:placedOrderId'), (app) =>
    app.scrollToEnd(),
  ),
  'paused-store': openWithPausedStore(
    { en: 'Cedar Loom', ar: 'نول الأرز' },
    ({ storeId }) => `/stores/${storeId}`,
  ),
  'paused-store-product': openWithPausedStore(
    { en: 'Pine Loom', ar: 'نول الصنوبر' },
    ({ id }) => `/products/${id}`,
  ),
  'paused-store-cart': openWithPausedStore({ en: 'Olive Loom', ar: 'نول الزيتون' }, () => '/cart'),
  'filters-sizes': chainSteps(openFashion, (app) => app.pressButtons('filters.size')),
  'filters-empty': chainSteps(openFashion, (app) =>
    app.pressButtons('filters.size', 'M', 'filters.audience', 'filters.audiences.kids'),
  ),
};
