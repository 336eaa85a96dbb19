import type { Settings } from '#api/accounts/settings/settings.schema.js';
import type { ProductSummary } from '#api/catalog/products/products.schema.js';
import { formatUsd } from '#money.js';
import type { Locale, LocalizedText } from '#text/localized-text.js';
import { type Html, html } from '../layout/html.js';
import { localizePath } from '../layout/layout.js';

export const GRID_PRODUCT_COUNT = 6;

const APP_STORE_LABEL = { en: 'Download on the App Store', ar: 'نزّله من App Store' };
const PLAY_STORE_LABEL = { en: 'Get it on Google Play', ar: 'نزّله من Google Play' };

export function localizeText(text: LocalizedText, locale: Locale): string {
  return text[locale] || text.en || text.ar;
}

/** Returns false while the settings name no store listing. */
export function renderStoreButtons({ appStoreUrl, playStoreUrl }: Settings, locale: Locale): Html | false {
  const buttons = [
    { url: appStoreUrl, label: APP_STORE_LABEL },
    { url: playStoreUrl, label: PLAY_STORE_LABEL },
  ]
    .filter(({ url }) => url !== '')
    .map(({ url, label }) => html`<a class="button secondary" href="${url}">${label[locale]}</a>`);
  return buttons.length > 0 && html`<div class="buttons">${buttons}</div>`;
}

export function renderProductGrid(products: ProductSummary[], locale: Locale): Html {
  const cards = products.map(
    ({ id, imageUrl, title, priceUsd }) =>
      html`<a class="card" href="${localizePath(`/share/products/${id}`, locale)}">
        ${imageUrl && html`<img src="${imageUrl}?size=medium" alt="" loading="lazy" />`}
        <span><bdi>${localizeText(title, locale)}</bdi></span>
        <span class="price"><bdi>${formatUsd(priceUsd)}</bdi></span>
      </a>`,
  );
  return html`<div class="products">${cards}</div>`;
}

/** Leaves out a fact whose value is empty, and returns false if none is left. */
export function renderFacts(facts: [label: string, value: Html | string][]): Html | false {
  const rows = facts
    .filter(([, value]) => value !== '')
    .map(
      ([label, value]) =>
        html`<dt>${label}</dt>
          <dd><bdi>${value}</bdi></dd>`,
    );
  return rows.length > 0 && html`<dl>${rows}</dl>`;
}
