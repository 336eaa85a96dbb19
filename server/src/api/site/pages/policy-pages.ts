import { getSettings } from '#api/accounts/settings/settings.repository.js';
import { listCategories } from '#api/catalog/categories/categories.repository.js';
import { findPolicy } from '#api/trust/policies/policies.repository.js';
import type { PolicyName } from '#api/trust/policies/policies.schema.js';
import { getPolicy } from '#api/trust/policies/policies.service.js';
import type { Database } from '#database/database.js';
import { normalizePhoneNumber } from '#phone-number.js';
import type { Locale } from '#text/localized-text.js';
import { type Html, html } from '../layout/html.js';
import { FOOTER_PAGES, type SitePage } from '../layout/layout.js';
import { renderFacts } from './components.js';

// A run of list items, or any other line.
const BLOCK_PATTERN = /^- .*(?:\r?\n- .*)*|^.*\S.*/gm;

const TEXTS = {
  en: {
    intlLocale: 'en-GB',
    describeVersion: (version: number, date: string): string => `Version ${version}, of ${date}`,
    business: 'Business',
    address: 'Address',
    phone: 'Phone',
    email: 'Email',
    registration: 'Registration',
    returnWindow: 'Return period',
    describeWindow: (days: string): string => `${days} from delivery`,
    noReturns: 'We are not taking returns on new orders.',
    onlyIfFaulty: 'Only if damaged or wrong',
    listSeparator: ', ',
  },
  ar: {
    intlLocale: 'ar-LB-u-nu-latn',
    describeVersion: (version: number, date: string): string => `النسخة ${version}، بتاريخ ${date}`,
    business: 'الشركة',
    address: 'العنوان',
    phone: 'الهاتف',
    email: 'البريد',
    registration: 'السجل التجاري',
    returnWindow: 'مهلة الإرجاع',
    describeWindow: (days: string): string => `${days} من الاستلام`,
    noReturns: 'لا نقبل الإرجاع حالياً للطلبات الجديدة.',
    onlyIfFaulty: 'فقط عند الضرر أو الخطأ',
    listSeparator: '، ',
  },
};

function renderBlock(block: string): Html {
  if (block.startsWith('- ')) {
    const items = block.split(/\r?\n/).map((line) => html`<li>${line.slice(2)}</li>`);
    return html`<ul>
      ${items}
    </ul>`;
  }
  return block.startsWith('# ') ? html`<h2>${block.slice(2)}</h2>` : html`<p>${block}</p>`;
}

function renderBusinessFacts(database: Database, locale: Locale): Html | false {
  const texts = TEXTS[locale];
  const settings = getSettings(database);
  const { businessPhone: phone, businessEmail: email } = settings;
  return renderFacts([
    [texts.business, settings.businessName],
    [texts.address, settings.businessAddress],
    [texts.phone, phone && html`<a href="tel:${normalizePhoneNumber(phone)}">${phone}</a>`],
    [texts.email, email && html`<a href="mailto:${email}">${email}</a>`],
    [texts.registration, settings.businessRegistrationNumber],
  ]);
}

function renderReturnFacts(database: Database, locale: Locale): Html | false {
  const texts = TEXTS[locale];
  const { returnWindowDays } = getSettings(database);
  if (returnWindowDays === 0) {
    return html`<strong>${texts.noReturns}</strong>`;
  }
  const days = returnWindowDays.toLocaleString(texts.intlLocale, {
    style: 'unit',
    unit: 'day',
    unitDisplay: 'long',
  });
  const restrictedCategories = listCategories(database).filter((category) => category.returnsOnlyIfFaulty);
  return renderFacts([
    [texts.returnWindow, texts.describeWindow(days)],
    [texts.onlyIfFaulty, restrictedCategories.map(({ name }) => name[locale]).join(texts.listSeparator)],
  ]);
}

/** The facts come from the settings, so that the operators' text need not repeat them. */
export function buildPolicyPage(
  database: Database,
  locale: Locale,
  name: PolicyName,
  termsVersion?: number,
): SitePage {
  const texts = TEXTS[locale];
  const title = FOOTER_PAGES[name].title[locale];
  const requestedPolicy = name === 'terms' ? findPolicy(database, name, termsVersion) : undefined;
  const { version, publishedAt, text } = requestedPolicy ?? getPolicy(database, name);
  const date = new Date(publishedAt).toLocaleDateString(texts.intlLocale, {
    dateStyle: 'long',
    timeZone: 'Asia/Beirut',
  });
  const facts =
    name === 'returns' ? renderReturnFacts(database, locale) : renderBusinessFacts(database, locale);
  return {
    title,
    query: termsVersion === undefined ? {} : { version: String(version) },
    content: html`<h1>${title}</h1>
      <section class="card">${facts}</section>
      <article class="card">${text[locale].match(BLOCK_PATTERN)?.map(renderBlock)}</article>
      ${name !== 'contact' && html`<p class="muted">${texts.describeVersion(version, date)}</p>`}`,
  };
}
