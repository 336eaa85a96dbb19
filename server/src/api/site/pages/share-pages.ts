// A link's preview is in both languages, since a chat app fetches it once for every reader.
import { getSettings } from '#api/accounts/settings/settings.repository.js';
import { listProductSummaries } from '#api/catalog/products/product-summaries.repository.js';
import { isProductListed } from '#api/catalog/products/products.repository.js';
import type { Product } from '#api/catalog/products/products.schema.js';
import { getProduct } from '#api/catalog/products/products.service.js';
import { findStoreById } from '#api/catalog/stores/stores.repository.js';
import type { Database } from '#database/database.js';
import { formatUsd } from '#money.js';
import type { Locale } from '#text/localized-text.js';
import { type Html, html } from '../layout/html.js';
import type { SitePage } from '../layout/layout.js';
import {
  GRID_PRODUCT_COUNT,
  localizeText,
  renderFacts,
  renderProductGrid,
  renderStoreButtons,
} from './components.js';

const PREVIEW_TAGLINE = 'Pay at your door · الدفع عند الاستلام';

const TEXTS = {
  en: {
    openApp: 'Open in Wislet',
    browseApp: 'Browse Wislet',
    payment: 'Customs and tax included. You pay cash at your door.',
    soldOut: 'Sold out',
    sizes: 'Sizes',
    details: 'Details',
    missingProduct: 'This product is no longer available',
    missingStore: 'This store has nothing for sale right now',
  },
  ar: {
    openApp: 'افتح في وصلت',
    browseApp: 'تصفّح وصلت',
    payment: 'السعر يشمل الجمارك والضريبة، والدفع نقداً عند الاستلام.',
    soldOut: 'نفدت الكمية',
    sizes: 'المقاسات',
    details: 'التفاصيل',
    missingProduct: 'هذا المنتج لم يعد متوفّراً',
    missingStore: 'لا منتجات في هذا المتجر حالياً',
  },
};

interface ShareRequest {
  id: string;
  locale: Locale;
  /** Makes the preview's URLs absolute, as Open Graph requires. */
  origin: string;
}

function renderAppButtons(database: Database, locale: Locale, label: string, appPath: string): Html {
  return html`<a class="button" href="wislet://${appPath}">${label}</a>
    ${renderStoreButtons(getSettings(database), locale)}`;
}

export function buildMissingPage(database: Database, locale: Locale, title: string): SitePage {
  const buttons = renderAppButtons(database, locale, TEXTS[locale].browseApp, '');
  return {
    title,
    status: 404,
    content: html`<section class="card">
      <h1>${title}</h1>
      ${buttons}
    </section>`,
  };
}

function renderSizes({ variants }: Product, locale: Locale): Html | false {
  const sizesInStock = new Set(variants.filter(({ stock }) => stock > 0).map(({ options }) => options.size));
  const chips = [...new Set(variants.flatMap(({ options }) => options.size ?? []))].map((size) =>
    sizesInStock.has(size)
      ? html`<bdi>${size}</bdi>`
      : html`<s class="muted" dir="auto" title="${TEXTS[locale].soldOut}">${size}</s>`,
  );
  return (
    chips.length > 0 &&
    html`<h2>${TEXTS[locale].sizes}</h2>
      <div class="chips">${chips}</div>`
  );
}

function renderDetails({ description, attributes }: Product, locale: Locale): Html | false {
  const paragraphs = localizeText(description, locale)
    .match(/.*\S.*/g)
    ?.map((line) => html`<p dir="auto">${line}</p>`);
  const facts = renderFacts(
    attributes.map(({ name, value }) => [localizeText(name, locale), localizeText(value, locale)]),
  );
  const hasDetails = paragraphs !== undefined || facts !== false;
  return (
    hasDetails &&
    html`<section class="card">
      <h2>${TEXTS[locale].details}</h2>
      ${paragraphs} ${facts}
    </section>`
  );
}

export function buildProductPage(database: Database, { id, locale, origin }: ShareRequest): SitePage {
  const texts = TEXTS[locale];
  if (!isProductListed(database, id)) {
    return buildMissingPage(database, locale, texts.missingProduct);
  }
  const product = getProduct(database, id);
  const { store, compareAtPriceUsd, variants } = product;
  const [imageUrl] = product.images;
  const title = localizeText(product.title, locale);
  const price = formatUsd(product.priceUsd);
  const formerPrice = compareAtPriceUsd !== null && html`<s>${formatUsd(compareAtPriceUsd)}</s>`;
  return {
    title,
    preview: {
      title: [product.title.en, product.title.ar].filter((text) => text !== '').join(' · '),
      description: `${price} · ${store.name} · ${PREVIEW_TAGLINE}`,
      url: `${origin}/share/products/${id}`,
      image: imageUrl && `${origin}${imageUrl}`,
    },
    content: html`<section class="card">
        ${imageUrl && html`<img class="photo" src="${imageUrl}?size=medium" alt="" />`}
        <h1><bdi>${title}</bdi></h1>
        <p class="row">
          <bdi class="price">${price} ${formerPrice}</bdi>
          <bdi class="muted">${store.name}</bdi>
        </p>
        <p class="muted">${variants.some(({ stock }) => stock > 0) ? texts.payment : texts.soldOut}</p>
        ${renderSizes(product, locale)} ${renderAppButtons(database, locale, texts.openApp, `products/${id}`)}
      </section>
      ${renderDetails(product, locale)}`,
  };
}

export function buildStorePage(database: Database, { id, locale, origin }: ShareRequest): SitePage {
  const texts = TEXTS[locale];
  const store = findStoreById(database, id);
  const products = listProductSummaries(database, {
    storeId: id,
    sort: 'newest',
    limit: GRID_PRODUCT_COUNT,
  }).items;
  if (store === undefined || products.length === 0) {
    return buildMissingPage(database, locale, texts.missingStore);
  }
  const imageUrl = store.logoUrl ?? products[0]?.imageUrl ?? undefined;
  return {
    title: store.name,
    preview: {
      description: PREVIEW_TAGLINE,
      url: `${origin}/share/stores/${id}`,
      image: imageUrl && `${origin}${imageUrl}`,
    },
    content: html`<section class="card">
        <div class="row">
          <h1><bdi>${store.name}</bdi></h1>
          ${store.logoUrl && html`<img class="logo" src="${store.logoUrl}?size=small" alt="" />`}
        </div>
        ${store.description && html`<p dir="auto">${store.description}</p>`}
        <p class="muted">${texts.payment}</p>
        ${renderAppButtons(database, locale, texts.openApp, `stores/${id}`)}
      </section>
      ${renderProductGrid(products, locale)}`,
  };
}
