import type { Page } from 'playwright-core';
import { createProduct, operator } from './api';
import { chooseOption, clickButton, openConsole, waitForText } from './browser';

// One green pixel.
const GIF_BYTES = Buffer.from(
  '4749463839610100010080000014604bffffff2c00000000010001000002024401003b',
  'hex',
);

export function createImageFile(name: string) {
  return { name, mimeType: 'image/gif', buffer: GIF_BYTES };
}

/** Returns the image's URL. */
export async function uploadProductImage() {
  const form = new FormData();
  form.set('purpose', 'product');
  form.set('file', new File([GIF_BYTES], 'photo.gif'));
  return (await operator.post('/media', form)).data.url;
}

export async function openProduct(productId: string) {
  const page = await openConsole(`/products/${productId}`);
  await waitForText(page, 'Variants and stock');
  return page;
}

/** Fills in all that a new product needs. listCreatedProducts returns those that the form has created. */
export async function fillNewProduct() {
  const { id, storeId } = await createProduct();
  const page = await openConsole(`/products/create?storeId=${storeId}`);
  await page.getByLabel('Title in English').fill('Wool jumper');
  await chooseOption(page, 'Category', 'Fashion');
  await page.getByLabel('Price ($)').fill('20');

  async function listCreatedProducts() {
    const { items } = (await operator.get('/operator/products', { params: { storeId } })).data;
    const createdItems = items.filter((item: { id: string }) => item.id !== id);
    return Promise.all(
      createdItems.map(
        async (item: { id: string }) => (await operator.get(`/operator/products/${item.id}`)).data,
      ),
    );
  }

  return { page, listCreatedProducts };
}

export function getVariantRow(page: Page, number: number) {
  return page.getByRole('group', { name: `Variant ${number}`, exact: true });
}

export function getSizeRow(page: Page, size: string) {
  return page.getByRole('group', { name: `Measurements of ${size}`, exact: true });
}

export async function saveProduct(page: Page) {
  await clickButton(page, 'Save product');
  await waitForText(page, /^Product (saved|created)\.$/);
}
