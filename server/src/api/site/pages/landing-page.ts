import { getSettings } from '#api/accounts/settings/settings.repository.js';
import { listProductSummaries } from '#api/catalog/products/product-summaries.repository.js';
import type { Database } from '#database/database.js';
import type { Locale } from '#text/localized-text.js';
import { html } from '../layout/html.js';
import type { SitePage } from '../layout/layout.js';
import { GRID_PRODUCT_COUNT, renderProductGrid, renderStoreButtons } from './components.js';

const TEXTS = {
  en: {
    headline: 'Shop the world. Pay\u00a0at\u00a0your door.',
    summary: 'Stores from abroad and from Lebanon in one app, delivered to you in Lebanon.',
    comingSoon: 'The app is coming soon to iPhone and Android.',
    newProducts: 'New in',
    benefits: [
      ['No card needed', 'You pay cash when your order arrives.'],
      ['No surprises', 'Prices include customs and tax, and you see the total before you order.'],
      ['Follow every step', 'The app shows where your order is, and when to expect it.'],
    ],
  },
  ar: {
    headline: 'من العالم إلى باب بيتك',
    summary: 'متاجر من الخارج ومن لبنان في تطبيق واحد، ونوصل طلبك داخل لبنان.',
    comingSoon: 'التطبيق قريباً على آيفون وأندرويد.',
    newProducts: 'وصل حديثاً',
    benefits: [
      ['بلا بطاقة', 'تدفع نقداً حين يصل طلبك.'],
      ['بلا مفاجآت', 'الأسعار تشمل الجمارك والضريبة، وترى المجموع قبل أن تطلب.'],
      ['تابِع كل خطوة', 'يخبرك التطبيق أين أصبح طلبك ومتى يصل.'],
    ],
  },
};

export function buildLandingPage(database: Database, locale: Locale): SitePage {
  const texts = TEXTS[locale];
  const products = listProductSummaries(database, { sort: 'newest', limit: GRID_PRODUCT_COUNT }).items;
  const benefits = texts.benefits.map(
    ([title, text]) =>
      html`<div>
        <h2>${title}</h2>
        <p class="muted">${text}</p>
      </div>`,
  );
  return {
    title: texts.headline,
    preview: { description: texts.summary },
    content: html`<section class="card hero">
        <h1>${texts.headline}</h1>
        <p>${texts.summary}</p>
        ${renderStoreButtons(getSettings(database), locale) || html`<strong>${texts.comingSoon}</strong>`}
      </section>
      <section class="card">${benefits}</section>
      ${products.length > 0 && [html`<h2>${texts.newProducts}</h2>`, renderProductGrid(products, locale)]}`,
  };
}
