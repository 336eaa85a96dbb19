import escapeHtml from 'escape-html';
import type { Product } from '#api/catalog/products/products.schema.js';
import { formatUsd } from '#money.js';

const LOGO_SVG = `<svg width="40" height="40" viewBox="0 0 64 64" aria-hidden="true">
  <rect width="64" height="64" rx="16" fill="#14604B"/>
  <path d="M32 9l7 7H25zM32 13l11 9H21zM32 18l15 10H17zM30 27h4v6h-4z" fill="#FAF7F0"/>
  <rect x="16" y="33" width="32" height="21" rx="4" fill="#FAF7F0"/>
  <path d="M28.5 33h7v10l-3.5-2.4L28.5 43z" fill="#B8392B"/>
</svg>`;

const STYLESHEET = `
  * { box-sizing: border-box; margin: 0; }
  body { max-width: 440px; margin: auto; padding: 20px; background: #FAF7F0; color: #17201C;
    font: 15px/22px 'IBM Plex Sans Arabic', system-ui, sans-serif; overflow-wrap: anywhere; }
  header { display: flex; align-items: center; gap: 12px; color: #14604B; font-size: 24px; font-weight: 700; }
  header [lang=ar] { margin-left: auto; }
  main { margin: 20px 0; overflow: hidden; border-radius: 16px; background: #FFF; box-shadow: 0 4px 16px #17201C14; }
  img { display: block; width: 100%; aspect-ratio: 1; max-height: 45vh; object-fit: cover; }
  section { display: grid; gap: 12px; padding: 20px; }
  h1 { display: grid; gap: 4px; font-size: 18px; line-height: 26px; }
  p { display: flex; align-items: baseline; justify-content: space-between; gap: 12px; color: #59665F; }
  strong { flex: none; color: #17201C; font-size: 24px; line-height: 32px; }
  a { display: flex; align-items: center; justify-content: center; gap: 12px; min-height: 52px;
    border-radius: 14px; background: #14604B; color: #FFF; font-weight: 700; text-decoration: none; }
  a:active { opacity: 0.85; }
  footer { display: grid; color: #59665F; text-align: center; }`;

function renderOpenGraphTags(properties: Record<string, string | undefined>): string {
  return Object.entries(properties)
    .flatMap(([name, content]) =>
      content === undefined ? [] : `<meta property="og:${name}" content="${escapeHtml(content)}">`,
    )
    .join('\n  ');
}

function renderDocument(title: string, headHtml: string, mainHtml: string): string {
  return `<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="twitter:card" content="summary_large_image">
  ${headHtml}
  <title>${escapeHtml(title)} | Wislet</title>
  <style>${STYLESHEET}</style>
</head>
<body>
  <header>${LOGO_SVG} Wislet <span lang="ar" dir="rtl">وصلت</span></header>
  <main>${mainHtml}</main>
  <footer>Shop the world. Pay at your door. <span lang="ar" dir="rtl">من العالم إلى باب بيتك</span></footer>
</body>
</html>`;
}

/** origin makes the preview's URLs absolute, as Open Graph requires. */
export function renderProductPage({ id, title, images, priceUsd, store }: Product, origin: string): string {
  const [imageUrl] = images;
  const bilingualTitle = [title.en, title.ar].filter((text) => text !== '').join(' · ');
  const openGraphTags = renderOpenGraphTags({
    type: 'website',
    site_name: 'Wislet',
    title: bilingualTitle,
    description: `${formatUsd(priceUsd)} · ${store.name} · Pay at your door · الدفع عند الاستلام`,
    url: `${origin}/share/products/${id}`,
    image: imageUrl && `${origin}${imageUrl}`,
  });

  return renderDocument(
    bilingualTitle,
    openGraphTags,
    `${imageUrl === undefined ? '' : `<img src="${escapeHtml(imageUrl)}" alt="">`}
    <section>
      <h1><span>${escapeHtml(title.en)}</span><span lang="ar" dir="rtl">${escapeHtml(title.ar)}</span></h1>
      <p><strong>${formatUsd(priceUsd)}</strong><bdi>${escapeHtml(store.name)}</bdi></p>
      <a href="wislet://products/${id}">Open in Wislet <span lang="ar" dir="rtl">افتح في وصلت</span></a>
    </section>`,
  );
}

export function renderUnavailablePage(): string {
  return renderDocument(
    'No longer available',
    '',
    `<section>
      <h1><span>This product is no longer available</span><span lang="ar" dir="rtl">هذا المنتج لم يعد متوفّراً</span></h1>
      <a href="wislet://">Browse Wislet <span lang="ar" dir="rtl">تصفّح وصلت</span></a>
    </section>`,
  );
}
