import { expect, it } from 'vitest';
import { advanceOrder, createProduct, placeOrder, registerShopper } from './support/api';
import { openConsole } from './support/browser';

it('opens the orders on their way, without an unconfirmed one', async () => {
  const [shopper, product] = await Promise.all([registerShopper(), createProduct()]);
  const unconfirmedOrder = await placeOrder(shopper, product.variants[0].id);
  const confirmedOrder = await placeOrder(shopper, product.variants[0].id);
  await advanceOrder(confirmedOrder.id, 'confirmed');
  const page = await openConsole('/');

  await page.getByRole('link', { name: 'Orders on their way' }).click();

  await page.getByRole('link', { name: confirmedOrder.number, exact: true }).waitFor();
  expect(await page.getByRole('link', { name: unconfirmedOrder.number, exact: true }).count()).toBe(0);
});
