import { randomUUID } from 'node:crypto';
import { toFormData } from 'axios';
import { expect, it } from 'vitest';
import { getListPath } from '../src/domain/paths';
import { createProduct, getProduct, guest, operator, patchProduct } from './support/api';
import { chooseOption, clickButton, openConsole, waitForText } from './support/browser';

async function listProducts(storeName: string) {
  const [store] = (await operator.get('/operator/stores', { params: { q: storeName } })).data.items;
  return (await guest.get('/products', { params: { storeId: store.id, limit: 100 } })).data.items;
}

async function importStore(csv: string) {
  const storeName = randomUUID();
  const form = toFormData({ storeName, categoryId: 'home', priceMultiplier: '2' }, new FormData());
  form.append('file', new File([csv], 'products.csv'));
  const importPath = `/operator/catalog-imports/${(await operator.post('/operator/catalog-imports', form)).data.id}`;
  await operator.post(`${importPath}/start`);
  await expect
    .poll(async () => (await operator.get(importPath)).data.status, { timeout: 20_000 })
    .toBe('completed');
  const [product] = await listProducts(storeName);
  return { storeName, storeId: product.store.id, productId: product.id };
}

async function previewFile(storeName: string, csv: string) {
  const page = await openConsole('/catalog-imports/create');
  await page
    .locator('input[type=file]')
    .setInputFiles({ name: 'products.csv', mimeType: 'text/csv', buffer: Buffer.from(csv) });
  await page.getByRole('combobox', { name: 'Store' }).fill(storeName);
  await chooseOption(page, 'Category', 'Home › Kitchen');
  await clickButton(page, 'Preview');
  return page;
}

it("maps unknown columns, and uses the store's multiplier", async () => {
  const { storeName } = await importStore('Name,Price\nJug,4');
  const page = await previewFile(storeName, 'Name,Preis\nJug,5');

  await page.getByRole('combobox', { name: 'Preis holds' }).click();
  await page.getByRole('option', { name: 'Price', exact: true }).click();
  await clickButton(page, 'Preview');

  expect(await page.getByRole('row', { name: /\$8\.00/ }).textContent()).toContain('$10.00');
});

it('switches off the products that a file lacks', async () => {
  const { storeName } = await importStore('Name,Price\nJug,4\nCup,3');
  const page = await previewFile(storeName, 'Name,Price\nJug,4');

  await clickButton(page, 'Start import');
  await page.getByLabel('Switch off what the file lacks').check();
  await clickButton(page.getByRole('dialog'), 'Start import');

  await waitForText(page, 'The import is complete.');
  expect(await listProducts(storeName)).toMatchObject([{ title: { en: 'Jug' } }]);
});

it("uses the supplier's value", async () => {
  const { productId } = await importStore('Name,Price\nJug,4');
  await patchProduct(productId, { title: { en: 'Our jug' } });
  const page = await openConsole(`/products/${productId}`);

  await clickButton(page, "Use the supplier's value");

  await expect.poll(() => page.getByLabel('Title in English').inputValue(), { timeout: 20_000 }).toBe('Jug');
});

it('previews and reprices a store', async () => {
  const { storeId, productId } = await importStore('Name,Price\nJug,4');
  const page = await openConsole(`/stores/${storeId}`);

  await clickButton(page, 'Change prices');
  await page.getByLabel('Price multiplier').fill('2,5');
  await waitForText(page, '$10.00');
  await clickButton(page, 'Save and reprice');

  await waitForText(page, 'Saved.');
  expect((await getProduct(productId)).priceUsd).toBe(10);
});

it('pastes a size guide', async () => {
  const product = await createProduct();
  await operator.post(`/operator/stores/${product.storeId}/standard-size-guides`);
  const page = await openConsole(`/stores/${product.storeId}`);

  await clickButton(page.getByRole('row', { name: /Fashion Everyone/ }), 'Edit');
  await page.getByLabel('Paste from a spreadsheet').fill('Size\tBust\tWaist\nMedium\t90-94\t74');
  await clickButton(page, 'Save');

  await waitForText(page, 'Size guide saved.');
  expect((await getProduct(product.id)).sizeChart).toMatchObject([{ chestCm: 92, waistCm: 74 }]);
});

it('replaces text in the products of every page', async () => {
  const rows = Array.from({ length: 60 }, (_, index) => `Jug ${index},4,Buy at supplier.test`);
  const { storeId } = await importStore(['Name,Price,Description', ...rows].join('\n'));
  const page = await openConsole(getListPath('products', { storeId }));

  await page.getByRole('checkbox').first().check();
  await clickButton(page, 'Select all pages');
  await waitForText(page, '60 selected');
  await clickButton(page, 'Replace text');
  await page.getByLabel('Find').fill('supplier.test');
  await clickButton(page, 'Replace');

  expect(await page.getByText(/products changed/).textContent()).toBe('60 products changed.');
});

it('starts a sale today', async () => {
  const product = await createProduct();
  const page = await openConsole(getListPath('products', { storeId: product.storeId }));

  await page.getByRole('checkbox').first().check();
  await clickButton(page, 'Sale');
  await page.getByLabel('Discount').fill('20');
  await clickButton(page, 'Save');

  await waitForText(page, 'Sale set for 1 product.');
  expect(await getProduct(product.id)).toMatchObject({ priceUsd: 8, compareAtPriceUsd: 10 });
});
