import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createProduct, getProduct, operator, placeOrder, registerShopper } from './support/api';
import { clickButton, openConsole, waitForText } from './support/browser';
import { loseNextResponse } from './support/network';
import { fillNewProduct, getVariantRow, openProduct, saveProduct } from './support/products';

const UNKNOWN_OUTCOME_MESSAGE =
  'The server did not answer, so this may already have gone through. Try again: it will not be done twice.';

async function createProductAndLoseResponse(proxyStatus?: number) {
  const form = await fillNewProduct();
  await loseNextResponse(form.page, '**/operator/products', proxyStatus);
  await clickButton(form.page, 'Save product');
  await waitForText(form.page, UNKNOWN_OUTCOME_MESSAGE);
  return form;
}

describe('a retry after a lost response', () => {
  it.each([
    ['a network error', undefined],
    ["a proxy's 502", 502],
  ])('creates one product after %s', async (_cause, proxyStatus) => {
    const { page, listCreatedProducts } = await createProductAndLoseResponse(proxyStatus);

    await saveProduct(page);

    expect(await listCreatedProducts()).toHaveLength(1);
  });

  it('says that the first product was saved if the form has changed since', async () => {
    const { page, listCreatedProducts } = await createProductAndLoseResponse();

    await page.getByLabel('Price ($)').fill('25');
    await clickButton(page, 'Save product');

    await waitForText(page, 'Your first attempt was saved');
    expect(await listCreatedProducts()).toHaveLength(1);
  });

  it('sends one offer', async () => {
    await registerShopper();
    const title = randomUUID();
    const page = await openConsole('/broadcasts/create');
    for (const label of ['Title in English', 'Title in Arabic', 'Text in English', 'Text in Arabic']) {
      await page.getByLabel(label).fill(title);
    }
    await loseNextResponse(page, '**/operator/broadcasts');
    await clickButton(page, /^Send to/);
    await waitForText(page, UNKNOWN_OUTCOME_MESSAGE);

    await clickButton(page, /^Send to/);

    await waitForText(page, 'The message is on its way.');
    const { items } = (await operator.get('/operator/broadcasts')).data;
    expect(items.filter((item: { title: { en: string } }) => item.title.en === title)).toHaveLength(1);
  });

  it('does not repeat or conflict with an edit, even after a sale', async () => {
    const product = await createProduct();
    const page = await openProduct(product.id);
    await page.getByLabel('Stock').fill('20');
    await clickButton(page, 'Add variant');
    await getVariantRow(page, 2).getByLabel('Size').fill('L');
    await loseNextResponse(page, `**/operator/products/${product.id}`);
    await clickButton(page, 'Save product');
    await waitForText(page, UNKNOWN_OUTCOME_MESSAGE);
    await placeOrder(await registerShopper(), product.variants[0].id, 3);

    await saveProduct(page);

    expect((await getProduct(product.id)).variants).toMatchObject([
      { stock: 17 },
      { options: { size: 'L' } },
    ]);
  });
});

it('shows the saved values when the reload after a save fails', async () => {
  const product = await createProduct();
  const page = await openProduct(product.id);
  await page.route(`**/operator/products/${product.id}`, (route) =>
    route.request().method() === 'GET' ? route.abort() : route.fallback(),
  );
  await page.getByLabel('Price ($)').fill('12');

  await saveProduct(page);

  expect(await page.getByLabel('Price ($)').inputValue()).toBe('12.00');
});

it('saves a price that is typed back after the response to its change was lost', async () => {
  const product = await createProduct();
  const page = await openProduct(product.id);
  await page.getByLabel('Price ($)').fill('12');
  await page.getByLabel('SKU').fill('A1');
  await loseNextResponse(page, `**/operator/products/${product.id}`);
  await clickButton(page, 'Save product');
  await waitForText(page, UNKNOWN_OUTCOME_MESSAGE);

  await page.getByLabel('Price ($)').fill('10');
  await saveProduct(page);

  expect((await getProduct(product.id)).variants).toMatchObject([{ priceUsd: 10, sku: 'A1' }]);
});
