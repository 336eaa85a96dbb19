import { describe, expect, it } from 'vitest';
import { createProduct, createSizedProduct, getProduct, patchProduct } from './support/api';
import { clickButton, waitForText } from './support/browser';
import { holdRequests } from './support/network';
import {
  createImageFile,
  fillNewProduct,
  getSizeRow,
  getVariantRow,
  openProduct,
  saveProduct,
} from './support/products';

const UNREADABLE_FILE = { name: 'broken.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('text') };

async function saveDuringUpload(files: (typeof UNREADABLE_FILE)[]) {
  const form = await fillNewProduct();
  const releaseUploads = await holdRequests(form.page, '**/media');
  await form.page.locator('input[type=file]').setInputFiles(files);
  await clickButton(form.page, 'Save product');
  await waitForText(form.page, 'Waiting for images');
  releaseUploads();
  return form;
}

describe('a new product', () => {
  it('is saved with all the photos that were still uploading', async () => {
    const { page, listCreatedProducts } = await saveDuringUpload(
      ['a.gif', 'b.gif', 'c.gif'].map(createImageFile),
    );

    await waitForText(page, 'Product created.');
    expect((await listCreatedProducts())[0].images).toHaveLength(3);
  });

  it('is not saved if a photo that it waited for fails', async () => {
    const { page, listCreatedProducts } = await saveDuringUpload([UNREADABLE_FILE]);

    await waitForText(page, 'Not saved yet');
    expect(await listCreatedProducts()).toEqual([]);
  });

  it('names an unreadable photo, and takes those after it', async () => {
    const { page } = await fillNewProduct();

    await page
      .locator('input[type=file]')
      .setInputFiles([createImageFile('a.gif'), UNREADABLE_FILE, createImageFile('c.gif')]);

    await waitForText(page, 'broken.jpg was not added.');
    await page.getByRole('img', { name: 'Image 2' }).waitFor();
  });

  it('is not published by Enter', async () => {
    const { page } = await fillNewProduct();
    const firstRequest = page.waitForRequest('**/operator/products');

    await page.getByLabel('Price ($)').press('Enter');
    await page.getByLabel('SKU').fill('A1');
    await clickButton(page, 'Save product');

    expect((await firstRequest).postDataJSON().variants).toMatchObject([{ sku: 'A1' }]);
  });

  it('is saved with its size chart', async () => {
    const { page, listCreatedProducts } = await fillNewProduct();
    await clickButton(page, 'Add variant');
    await getVariantRow(page, 1).getByLabel('Size').fill('S');
    await getVariantRow(page, 2).getByLabel('Size').fill('M');

    await getSizeRow(page, 'S').getByLabel('Chest').fill('90');
    await getSizeRow(page, 'M').getByLabel('Chest').fill('96');
    await saveProduct(page);

    expect((await listCreatedProducts())[0].sizeChart).toMatchObject([{ chestCm: 90 }, { chestCm: 96 }]);
  });

  it("keeps a size's measurements when the variants before it are removed", async () => {
    const { page, listCreatedProducts } = await fillNewProduct();
    await getVariantRow(page, 1).getByLabel('Size').fill('S');
    for (const number of [2, 3]) {
      await clickButton(page, 'Add variant');
      await getVariantRow(page, number).getByLabel('Size').fill('M');
    }
    await getSizeRow(page, 'M').getByLabel('Chest').fill('96');

    await clickButton(getVariantRow(page, 1), 'Remove the variant');
    await clickButton(getVariantRow(page, 1), 'Remove the variant');
    await saveProduct(page);

    expect(await listCreatedProducts()).toMatchObject([
      { variants: [{ options: { size: 'M' } }], sizeChart: [{ chestCm: 96 }] },
    ]);
  });
});

describe("a product's variants", () => {
  it('mark a blank price on another page', async () => {
    const variants = Array.from({ length: 65 }, (_, index) => ({
      options: { colour: String(index) },
      priceUsd: 10,
    }));
    const page = await openProduct((await createProduct({ variants })).id);
    await clickButton(page, 'Go to page 2');
    await getVariantRow(page, 25).getByLabel('Price ($)').fill('');
    await clickButton(page, 'Go to page 1');

    await clickButton(page, 'Save product');

    await waitForText(getVariantRow(page, 25), 'Enter a number');
  });

  it('mark the one that the server refused', async () => {
    const product = await createSizedProduct(['S', 'M']);
    const page = await openProduct(product.id);
    await patchProduct(product.id, { variants: [{ id: product.variants[1].id, priceUsd: 30 }] });

    await getVariantRow(page, 2).getByLabel('Was ($)').fill('25');
    await clickButton(page, 'Save product');

    await waitForText(getVariantRow(page, 2), 'Must be above the price, now $30.00');
  });

  it('mark a new one that another operator has also added', async () => {
    const product = await createProduct();
    const page = await openProduct(product.id);
    await patchProduct(product.id, { variants: [{ options: { size: 'L' }, priceUsd: 14 }] });

    await clickButton(page, 'Add variant');
    await getVariantRow(page, 2).getByLabel('Size').fill('L');
    await clickButton(page, 'Save product');

    await waitForText(getVariantRow(page, 2), 'Already saved elsewhere');
  });

  it('refuse a "Was" price below the price', async () => {
    const { page } = await fillNewProduct();

    await page.getByLabel('Was ($)').fill('15');
    await clickButton(page, 'Save product');

    await waitForText(getVariantRow(page, 1), 'Must be above the price');
  });

  it('are renamed from S to M and from M to L in one save', async () => {
    const product = await createSizedProduct(['S', 'M']);
    const page = await openProduct(product.id);

    await getVariantRow(page, 1).getByLabel('Size').fill('M');
    await getVariantRow(page, 2).getByLabel('Size').fill('L');
    await saveProduct(page);

    expect((await getProduct(product.id)).variants).toMatchObject([
      { options: { size: 'M' } },
      { options: { size: 'L' } },
    ]);
  });

  it("keep M in the shopper's chart when another colour replaces its first", async () => {
    const product = await createProduct({
      variants: [{ options: { size: 'M', colour: 'Red' }, priceUsd: 10, measurements: { chestCm: 96 } }],
    });
    const page = await openProduct(product.id);

    await clickButton(page, 'Add variant');
    await getVariantRow(page, 2).getByLabel('Size').fill('M');
    await getVariantRow(page, 2).getByLabel('Colour').fill('Green');
    await getVariantRow(page, 1).getByLabel('Active').uncheck();
    await saveProduct(page);

    const { variants, sizeChart } = await getProduct(product.id);
    expect(variants).toMatchObject([{ options: { colour: 'Green' } }]);
    expect(sizeChart).toEqual([{ variantId: variants[0].id, chestCm: 96 }]);
  });
});
