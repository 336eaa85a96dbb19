import type { LocalizedText } from 'wislet-client/types';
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

export const catalogScenarios: Record<string, Scenario> = {
  'labels-cards': openFashion,
  'labels-product': chainSteps(removeTranslations, openScreen('guest', '/products/:shirtId')),
  'labels-cart': chainSteps(removeTranslations, openScreen('shopper', '/cart')),
  'labels-order': chainSteps(removeTranslations, openScreen('shopper', '/orders/:placedOrderId'), (app) =>
    app.scrollToEnd(),
  ),
  'filters-sizes': chainSteps(openFashion, (app) => app.pressButtons('filters.size')),
  'filters-empty': chainSteps(openFashion, (app) =>
    app.pressButtons('filters.size', 'M', 'filters.audience', 'filters.audiences.kids'),
  ),
};
