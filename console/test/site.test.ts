import { expect, inject, it } from 'vitest';
import { createProduct, readLatestCode, registerShopper } from './support/api';
import { clickButton, createPage, openConsole, waitForText } from './support/browser';

const MAX_PAGE_BYTES = 160_000;

async function openSite(path: string, locale = 'en-GB') {
  const page = await createPage({ viewport: { width: 320, height: 568 }, locale });
  const errors: string[] = [];
  page.on('console', (message) => errors.push(message.text()));
  await page.goto(inject('serverUrl') + path);
  await page.evaluate(() => document.fonts.ready);
  return { page, errors };
}

it.each(['/', '/privacy', '/terms', '/returns-policy', '/contact', '/delete-account'])(
  'fits %s in 320 pixels in Arabic, with no blocked or missing resource',
  async (path) => {
    const { page, errors } = await openSite(path, 'ar-LB');

    expect(await page.evaluate(() => [document.dir, document.documentElement.scrollWidth])).toEqual([
      'rtl',
      320,
    ]);
    expect(errors).toEqual([]);
  },
);

it('loads the privacy page, with its fonts, in under 160 KB', async () => {
  const { page } = await openSite('/privacy', 'ar-LB');

  const byteCounts = await page.evaluate(() =>
    performance.getEntries().map((entry) => entry.transferSize ?? 0),
  );

  expect(byteCounts.reduce((sum, byteCount) => sum + byteCount)).toBeLessThan(MAX_PAGE_BYTES);
});

it('keeps the chosen language from page to page', async () => {
  const { page } = await openSite('/');

  await page.getByRole('link', { name: 'العربية' }).click();
  await page.getByRole('link', { name: 'الشروط' }).click();

  await page.getByRole('heading', { name: 'الأسعار والدفع' }).waitFor();
});

it("shows a product's description as text, with its sizes", async () => {
  const description = { en: '<img src=x> Breathable', ar: '' };
  const { id } = await createProduct({ description });

  const { page } = await openSite(`/share/products/${id}`);

  expect(await page.getByRole('main').innerText()).toMatch(/Sizes\s+M\s.*<img src=x> Breathable/s);
});

it('deletes an account', async () => {
  const shopper = await registerShopper();
  const { page } = await openSite('/delete-account');
  await page.getByLabel("Your account's phone or email").fill(shopper.credentials.email);
  await clickButton(page, 'Send me a code');
  await page.getByLabel('6-digit code').waitFor();

  await page.getByLabel('6-digit code').fill(await readLatestCode(shopper.credentials.email));
  await clickButton(page, 'Delete my account for good');

  await waitForText(page, 'Your account has been deleted');
  await expect(shopper.get('/me')).rejects.toMatchObject({ status: 401 });
});

it('shows the text that an operator publishes', async () => {
  const consolePage = await openConsole('/policies/contact');
  await consolePage.getByLabel('Text in English').fill('Open from 9 to 5');
  await clickButton(consolePage, 'Publish');
  await waitForText(consolePage, 'is published.');

  const { page } = await openSite('/contact');

  await waitForText(page, 'Open from 9 to 5');
});
