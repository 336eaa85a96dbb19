import { describe, expect, it } from 'vitest';
import { getListPath } from '../src/domain/paths';
import { createProduct, getProduct, guest, placeOrder, registerShopper } from './support/api';
import { chooseOption, clickButton, openConsole, waitForText } from './support/browser';

async function searchProducts(q: string) {
  return (await guest.get('/products', { params: { q } })).data.items;
}

/** Opens a product at stock 10, then sells 3. */
async function openProductBeforeSale() {
  const product = await createProduct();
  const page = await openConsole(`/products/${product.id}`);
  await waitForText(page, 'Variants and stock');
  await placeOrder(await registerShopper(), product.variants[0].id, 3);
  return { page, product };
}

describe('an operator', () => {
  it('previews and imports a file', async () => {
    const page = await openConsole('/catalog-imports/create');
    const buffer = Buffer.from('Handle,Title,Variant Price\nmug,Stoneware mug,8');

    await page
      .locator('input[type=file]')
      .setInputFiles({ name: 'products.csv', mimeType: 'text/csv', buffer });
    await page.getByRole('combobox', { name: 'Store' }).fill('Imported Store');
    await chooseOption(page, 'Category', 'Home › Kitchen');
    await page.getByLabel('Price multiplier').fill('1.25');
    await clickButton(page, 'Preview');
    await clickButton(page, 'Start import');

    await waitForText(page, 'The import is complete.');
    expect(await searchProducts('Stoneware mug')).toMatchObject([{ priceUsd: 10 }]);
  });

  it('creates a product', async () => {
    const { storeName } = await createProduct();
    const page = await openConsole('/products/create');

    await page.getByLabel('Title in Arabic').fill('صابون غار');
    await chooseOption(page, 'Store', storeName);
    await chooseOption(page, 'Category', 'Beauty › Skincare');
    await page.getByLabel('Price ($)').fill('4,50');
    await clickButton(page, 'Save product');

    await page.getByRole('heading', { name: 'صابون غار' }).waitFor();
    expect(await searchProducts('صابون غار')).toMatchObject([{ priceUsd: 4.5 }]);
  });

  it('is told when a new variant repeats the options of another', async () => {
    const page = await openConsole(`/products/${(await createProduct()).id}`);

    await clickButton(page, 'Add variant');
    await page.getByRole('group', { name: 'Variant 2' }).getByLabel('Size').fill('m');
    await clickButton(page, 'Save product');

    await waitForText(page, 'Variants 1 and 2 have the same options.');
  });

  it('applies a size chart to the selected products', async () => {
    const product = await createProduct();
    const page = await openConsole(getListPath('products', { storeId: product.storeId }));
    const dialog = page.getByRole('dialog');

    await page.getByRole('checkbox', { name: 'Select all' }).click();
    await clickButton(page, 'Apply size chart');
    await dialog.getByLabel('Chest').nth(2).fill('96');
    await clickButton(dialog, 'Apply size chart');

    await waitForText(page, 'The sizes matched 1 product.');
    expect((await getProduct(product.id)).sizeChart).toMatchObject([{ chestCm: 96 }]);
  });
});

describe('a product form opened before a sale', () => {
  it('saves a new title and leaves the stock at 7', async () => {
    const { page, product } = await openProductBeforeSale();

    await page.getByLabel('Title in English').fill('Summer shirt');
    await clickButton(page, 'Save product');

    await waitForText(page, 'Product saved.');
    expect(await getProduct(product.id)).toMatchObject({
      title: { en: 'Summer shirt' },
      variants: [{ stock: 7 }],
    });
  });

  it('saves a new stock only after it has shown the current one', async () => {
    const { page, product } = await openProductBeforeSale();

    await page.getByLabel('Stock').fill('20');
    await clickButton(page, 'Save product');
    await page.getByRole('button', { name: 'Use saved 7' }).waitFor();
    await clickButton(page, 'Keep mine 20');
    await clickButton(page, 'Save product');

    await waitForText(page, 'Product saved.');
    expect((await getProduct(product.id)).variants).toMatchObject([{ stock: 20 }]);
  });
});
