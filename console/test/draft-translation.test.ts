import type { Page } from 'playwright-core';
import { expect, it } from 'vitest';
import { createProduct, getProduct } from './support/api';
import { clickButton, waitForText } from './support/browser';
import { holdRequests } from './support/network';
import { openProduct, saveProduct } from './support/products';

const BUTTON_NAME = 'Draft Arabic translation';
const DRAFTS_URL = '**/operator/translation-drafts';
const DRAFT = { title: 'قميص كتان', description: 'يُغسل في الغسالة.' };

/** The shared server has no model server, so the page is told that it has. Without draft, the server's 503 stands. */
async function openUntranslatedProduct(draft?: object) {
  const product = await createProduct({
    title: { en: 'Linen shirt' },
    description: { en: 'Machine washable.' },
  });
  const page = await openProduct(product.id);
  await page.route(`${DRAFTS_URL}/availability`, (route) => route.fulfill({ json: { isAvailable: true } }));
  await page.route(DRAFTS_URL, (route) => (draft ? route.fulfill({ json: draft }) : route.fallback()));
  await page.reload();
  return { page, product };
}

function readArabicTexts(page: Page) {
  return Promise.all(
    ['Title', 'Description'].map((name) => page.getByLabel(`${name} in Arabic`).inputValue()),
  );
}

it('offers no draft without a model server', async () => {
  const page = await openProduct((await createProduct()).id);

  await Promise.all([page.waitForResponse(`${DRAFTS_URL}/availability`), page.reload()]);

  expect(await page.getByRole('button', { name: BUTTON_NAME }).count()).toBe(0);
});

it('stores a draft only when the product is saved', async () => {
  const { page, product } = await openUntranslatedProduct(DRAFT);

  await clickButton(page, BUTTON_NAME);
  await waitForText(page, 'machine translation');
  expect((await getProduct(product.id)).title.ar).toBe('');
  await saveProduct(page);

  expect(await getProduct(product.id)).toMatchObject({
    title: { ar: DRAFT.title },
    description: { ar: DRAFT.description },
  });
});

it('restores the earlier text on Undo', async () => {
  const { page } = await openUntranslatedProduct(DRAFT);
  await page.getByLabel('Title in Arabic').fill('قميصي');

  await clickButton(page, BUTTON_NAME);
  await clickButton(page, 'Undo draft');

  expect(await readArabicTexts(page)).toEqual(['قميصي', '']);
});

it('keeps what is typed while the draft is on its way', async () => {
  const { page } = await openUntranslatedProduct(DRAFT);
  const releaseDraft = await holdRequests(page, DRAFTS_URL);

  await clickButton(page, BUTTON_NAME);
  await page.getByLabel('Title in Arabic').fill('قميصي');
  releaseDraft();

  await waitForText(page, 'machine translation');
  expect(await readArabicTexts(page)).toEqual(['قميصي', DRAFT.description]);
});

it('reports a failure and keeps the typed text', async () => {
  const { page } = await openUntranslatedProduct();
  await page.getByLabel('Title in Arabic').fill('قميصي');

  await clickButton(page, BUTTON_NAME);

  await waitForText(page, 'could not be drafted');
  expect(await readArabicTexts(page)).toEqual(['قميصي', '']);
});
