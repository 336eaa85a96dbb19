import type { Locator, Page } from 'playwright-core';
import { describe, expect, it } from 'vitest';
import {
  createProduct,
  createSizedProduct,
  getProduct,
  patchProduct,
  placeOrder,
  registerShopper,
} from './support/api';
import { clickButton, waitForText } from './support/browser';
import { getSizeRow, getVariantRow, openProduct, saveProduct, uploadProductImage } from './support/products';

const createAttribute = (name: string, value: string) => ({
  name: { en: name, ar: '' },
  value: { en: value, ar: '' },
});

const MATERIAL = createAttribute('Material', 'Linen');
const FIT = createAttribute('Fit', 'Slim');

function waitForSavedValue(scope: Page | Locator, value: string) {
  return scope.getByRole('button', { name: `Use saved ${value}`, exact: true }).waitFor();
}

/** The operator types 15 after another has saved 12. */
async function createPriceConflict() {
  const product = await createProduct();
  const page = await openProduct(product.id);
  const setStoredPrice = (priceUsd: number) =>
    patchProduct(product.id, { variants: [{ id: product.variants[0].id, priceUsd }] });
  await setStoredPrice(12);
  await page.getByLabel('Price ($)').fill('15');
  await page.getByLabel('SKU').fill('A1');
  await clickButton(page, 'Save product');
  await waitForSavedValue(getVariantRow(page, 1), '12.00');
  return { page, product, setStoredPrice };
}

describe('two operators who edit one product', () => {
  it('both keep their language, photo, attribute and size chart cell', async () => {
    const [firstUrl, secondUrl, addedUrl] = await Promise.all([1, 2, 3].map(uploadProductImage));
    const product = await createProduct({ images: [firstUrl, secondUrl], attributes: [MATERIAL, FIT] });
    const page = await openProduct(product.id);
    await patchProduct(product.id, {
      title: { en: 'Tunic' },
      images: [firstUrl, secondUrl, addedUrl],
      attributes: [createAttribute('Material', 'Cotton'), FIT],
      sizeChart: [{ variantId: product.variants[0].id, chestCm: 96 }],
    });

    await page.getByLabel('Title in Arabic').fill('تونيك');
    await page.getByRole('button', { name: 'Remove the image' }).first().click();
    await page.getByLabel('Value in English').last().fill('Loose');
    await getSizeRow(page, 'M').getByLabel('Waist').fill('80');
    await saveProduct(page);

    expect(await getProduct(product.id)).toMatchObject({
      title: { en: 'Tunic', ar: 'تونيك' },
      images: [secondUrl, addedUrl],
      attributes: [createAttribute('Material', 'Cotton'), createAttribute('Fit', 'Loose')],
      sizeChart: [{ chestCm: 96, waistCm: 80 }],
    });
  });

  it.each([
    ['Keep mine 15.00', 15],
    ['Use saved 12.00', 12],
  ])('settle two prices with "%s", and keep the other edits', async (choice, priceUsd) => {
    const { page, product } = await createPriceConflict();

    await clickButton(page, choice);
    await saveProduct(page);

    expect((await getProduct(product.id)).variants).toMatchObject([{ priceUsd, sku: 'A1' }]);
  });

  it('overwrite nothing by saving again without a choice', async () => {
    const { page } = await createPriceConflict();

    const [response] = await Promise.all([
      page.waitForResponse((response) => response.request().method() === 'PATCH'),
      clickButton(page, 'Save product'),
    ]);

    expect(response.status()).toBe(409);
  });

  it('choose again if the price changes after the choice', async () => {
    const { page, setStoredPrice } = await createPriceConflict();
    await clickButton(page, 'Keep mine 15.00');
    await setStoredPrice(13);

    await clickButton(page, 'Save product');

    await waitForSavedValue(page, '13.00');
  });

  it('settle an attribute whose index has changed', async () => {
    const product = await createProduct({ attributes: [MATERIAL, FIT] });
    const page = await openProduct(product.id);
    await patchProduct(product.id, { attributes: [MATERIAL, createAttribute('Fit', 'Regular')] });
    await page.getByRole('button', { name: 'Remove the attribute' }).first().click();
    await page.getByLabel('Value in English').fill('Loose');
    await clickButton(page, 'Save product');

    await clickButton(page, 'Keep mine Loose');
    await saveProduct(page);

    expect((await getProduct(product.id)).attributes).toEqual([createAttribute('Fit', 'Loose')]);
  });

  it("keep an attribute that one removed and the other edited, with the first's addition", async () => {
    const product = await createProduct({ attributes: [FIT] });
    const page = await openProduct(product.id);
    await patchProduct(product.id, { attributes: [MATERIAL] });
    await page.getByLabel('Value in English').fill('Loose');
    await clickButton(page, 'Save product');

    await clickButton(page, /^Keep mine/);
    await saveProduct(page);

    expect((await getProduct(product.id)).attributes).toEqual([MATERIAL, createAttribute('Fit', 'Loose')]);
  });

  it('settle two covers without losing an added photo', async () => {
    const [first, second, third, added] = await Promise.all([1, 2, 3, 4].map(uploadProductImage));
    const product = await createProduct({ images: [first, second, third] });
    const page = await openProduct(product.id);
    await patchProduct(product.id, { images: [second, first, third, added] });
    await page.getByRole('button', { name: 'Use as the cover' }).last().click();
    await clickButton(page, 'Save product');

    await clickButton(page, /^Keep mine/);
    await saveProduct(page);

    expect((await getProduct(product.id)).images).toEqual([third, first, second, added]);
  });

  it('are shown a conflict in the option of a variant on another page', async () => {
    const product = await createSizedProduct(Array.from({ length: 21 }, (_, index) => String(index)));
    const page = await openProduct(product.id);
    await patchProduct(product.id, { variants: [{ id: product.variants[20].id, options: { size: 'XL' } }] });
    await clickButton(page, 'Go to page 2');
    await getVariantRow(page, 21).getByLabel('Size').fill('XXL');
    await clickButton(page, 'Go to page 1');

    await clickButton(page, 'Save product');

    await waitForSavedValue(getVariantRow(page, 21), 'XL');
  });
});

it("warns about a second variant's sale after the first's warning", async () => {
  const product = await createSizedProduct(['S', 'M']);
  const page = await openProduct(product.id);
  await placeOrder(await registerShopper(), product.variants[0].id, 2);
  await placeOrder(await registerShopper(), product.variants[1].id, 3);
  await getVariantRow(page, 2).getByLabel('Stock').fill('20');
  await clickButton(page, 'Save product');
  await clickButton(page, 'Keep mine 20');

  await getVariantRow(page, 1).getByLabel('Stock').fill('11');
  await clickButton(page, 'Save product');

  await waitForSavedValue(getVariantRow(page, 1), '8');
});

describe('the Refresh button', () => {
  async function refreshOutdatedProduct(typedSku: string) {
    const product = await createProduct();
    const page = await openProduct(product.id);
    await page.getByLabel('SKU').fill(typedSku);
    await patchProduct(product.id, { title: { en: 'Tunic' } });
    await clickButton(page, 'Refresh');
    await page.getByRole('heading', { name: 'Tunic' }).waitFor();
    return { page, product };
  }

  it('loads the newer version into a form without edits', async () => {
    const { page } = await refreshOutdatedProduct('');

    await page.locator('input[value=Tunic]').waitFor();
  });

  it('asks, and keeps unsaved edits', async () => {
    const { page, product } = await refreshOutdatedProduct('A1');

    await waitForText(page, 'There is a newer version.');
    await saveProduct(page);

    expect(await getProduct(product.id)).toMatchObject({ title: { en: 'Tunic' }, variants: [{ sku: 'A1' }] });
  });

  it('discards unsaved edits on request', async () => {
    const { page } = await refreshOutdatedProduct('A1');

    await clickButton(page, 'Discard my edits');

    await page.locator('input[value=Tunic]').waitFor();
    expect(await page.getByLabel('SKU').inputValue()).toBe('');
  });
});
