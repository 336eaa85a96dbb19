import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { createProduct, operator, registerShopper } from './support/api';
import { chooseOption, clickButton, openConsole, submitDialog, waitForText } from './support/browser';

it('creates a coupon', async () => {
  const code = randomUUID().slice(0, 8);
  const page = await openConsole('/coupons');
  await clickButton(page, 'New coupon');
  await page.getByRole('textbox', { name: 'Code' }).fill(code);
  await page.getByRole('textbox', { name: 'Discount' }).fill('12,5');

  await clickButton(page, 'Save');

  await waitForText(page, 'Coupon created.');
  expect((await operator.get(`/operator/coupons?q=${code}`)).data.items).toMatchObject([
    { kind: 'percent', value: 12.5, status: 'running' },
  ]);
});

it('asks before it creates a coupon for 100% off', async () => {
  const page = await openConsole('/coupons');
  await clickButton(page, 'New coupon');
  await page.getByRole('textbox', { name: 'Code' }).fill(randomUUID().slice(0, 8));
  await page.getByRole('textbox', { name: 'Discount' }).fill('100');
  await clickButton(page, 'Save');
  await waitForText(page, 'Confirm this large discount');

  await page.getByLabel('I mean 100% off, not $100').check();
  await clickButton(page, 'Save');

  await waitForText(page, 'Coupon created.');
});

it('makes a product from a request in one form', async () => {
  const [shopper, { storeName }] = await Promise.all([registerShopper(), createProduct()]);
  const { data: request } = await shopper.post('/product-requests', { link: 'example.com/boots' });
  const page = await openConsole(`/product-requests/${request.id}`);
  await page.getByRole('textbox', { name: /Title.*English/ }).fill('Requested boots');
  await chooseOption(page, 'Store', storeName);
  await chooseOption(page, 'Category', 'Fashion › Shoes');
  await page.getByRole('textbox', { name: 'Price' }).fill('80');

  await clickButton(page, 'Create and send');

  await waitForText(page, 'the shopper has been told');
  expect((await shopper.get('/product-requests')).data.items).toMatchObject([
    { product: { priceUsd: 80, inStock: true } },
  ]);
});

it('says that a request was answered meanwhile when it is declined', async () => {
  const [shopper, product] = await Promise.all([registerShopper(), createProduct()]);
  const { data: request } = await shopper.post('/product-requests', { link: 'example.com/boots' });
  const page = await openConsole(`/product-requests/${request.id}`);

  await submitDialog(page, 'Decline', async (dialog) => {
    await dialog.getByRole('textbox', { name: 'Reason' }).fill('Not sold here');
    await operator.post(`/operator/product-requests/${request.id}/answer`, { productId: product.id });
  });

  expect(await page.getByRole('alert').textContent()).toContain('has just answered or declined this request');
});

it('keeps the confirmation switch out of the request', async () => {
  const page = await openConsole('/coupons');
  await clickButton(page, 'New coupon');
  await page.getByRole('textbox', { name: 'Code' }).fill(randomUUID().slice(0, 8));
  await page.getByRole('textbox', { name: 'Discount' }).fill('60');
  await page.getByLabel('I mean 60% off').check();

  const [request] = await Promise.all([
    page.waitForRequest((sentRequest) => sentRequest.method() === 'POST'),
    clickButton(page, 'Save'),
  ]);

  expect(request.postDataJSON()).not.toHaveProperty('isConfirmed');
});
