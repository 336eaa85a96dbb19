import type { FileResponse } from '#http/route.js';
import type { Locale, LocalizedText } from '#text/localized-text.js';
import { Html, html } from './html.js';
import { STYLE_ELEMENT } from './stylesheet.js';

const SITE_NAME: LocalizedText = { en: 'Wislet', ar: 'وصلت' };

export const FOOTER_PAGES = {
  privacy: { path: '/privacy', title: { en: 'Privacy', ar: 'الخصوصية' } },
  terms: { path: '/terms', title: { en: 'Terms', ar: 'الشروط' } },
  returns: { path: '/returns-policy', title: { en: 'Returns', ar: 'الإرجاع' } },
  contact: { path: '/contact', title: { en: 'Contact', ar: 'اتصل بنا' } },
  deletion: { path: '/delete-account', title: { en: 'Delete account', ar: 'حذف الحساب' } },
};

const LANGUAGE_NAMES: LocalizedText = { en: 'English', ar: 'العربية' };

// A page has images, fonts, an inline style sheet and forms, but no script.
const CONTENT_SECURITY_POLICY =
  "default-src 'none'; base-uri 'none'; frame-ancestors 'none'; form-action 'self'; font-src 'self'; " +
  "img-src 'self' data:; style-src 'unsafe-inline'";

const LOGO_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="40" height="40" viewBox="0 0 64 64" aria-hidden="true">
<rect width="64" height="64" rx="16" fill="#14604B"/>
<path d="M32 9l7 7H25zM32 13l11 9H21zM32 18l15 10H17zM30 27h4v6h-4z" fill="#FAF7F0"/>
<rect x="16" y="33" width="32" height="21" rx="4" fill="#FAF7F0"/>
<path d="M28.5 33h7v10l-3.5-2.4L28.5 43z" fill="#B8392B"/>
</svg>`;

export interface SitePage {
  title: string;
  content: Html;
  /** Open Graph properties, for the preview of a link. */
  preview?: Record<string, string | undefined>;
  /** The query that the language link keeps. */
  query?: Record<string, string>;
  status?: number;
}

export function localizePath(path: string, locale: Locale): string {
  return `${path}?lang=${locale}`;
}

function renderPreviewTags(preview: SitePage['preview']): (Html | false)[] {
  return Object.entries<string | undefined>({ type: 'website', site_name: SITE_NAME.en, ...preview }).map(
    ([name, content]) => content !== undefined && html`<meta property="og:${name}" content="${content}" />`,
  );
}

function renderHeader(locale: Locale, query: SitePage['query']): Html {
  const otherLocale = locale === 'ar' ? 'en' : 'ar';
  const otherQuery = new URLSearchParams({ ...query, lang: otherLocale }).toString();
  return html`<header>
    <a class="brand" href="${localizePath('/', locale)}">${new Html(LOGO_SVG)} ${SITE_NAME[locale]}</a>
    <a href="?${otherQuery}" lang="${otherLocale}" hreflang="${otherLocale}"
      >${LANGUAGE_NAMES[otherLocale]}</a
    >
  </header>`;
}

export function renderPage(
  locale: Locale,
  { title, content, preview, query, status }: SitePage,
): FileResponse {
  const footerLinks = Object.values(FOOTER_PAGES).map(
    (page) => html`<a href="${localizePath(page.path, locale)}">${page.title[locale]}</a>`,
  );
  const document = html`<!doctype html>
    <html lang="${locale}" dir="${locale === 'ar' ? 'rtl' : 'ltr'}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="twitter:card" content="summary_large_image" />
        ${renderPreviewTags({ title, ...preview })}
        <title>${title} | ${SITE_NAME[locale]}</title>
        <link rel="icon" href="data:image/svg+xml,${encodeURIComponent(LOGO_SVG)}" />
        ${STYLE_ELEMENT}
      </head>
      <body>
        ${renderHeader(locale, query)}
        <main>${content}</main>
        <footer><nav>${footerLinks}</nav></footer>
      </body>
    </html>`;
  return {
    content: document.markup,
    status,
    headers: { 'Content-Security-Policy': CONTENT_SECURITY_POLICY },
  };
}
