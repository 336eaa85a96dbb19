import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import {
  advanceOrder,
  createProduct,
  getProduct,
  operator,
  placeOrder,
  registerShopper,
} from './support/api';
import { clickButton, openConsole, submitDialog, waitForText } from './support/browser';

async function createSeller() {
  const [seller, product] = await Promise.all([registerShopper(), createProduct()]);
  await operator.post(`/operator/stores/${product.storeId}/members`, { email: seller.credentials.email });
  return { seller, product };
}

async function openSubmittedChange() {
  const { seller, product } = await createSeller();
  const title = `Shirt ${randomUUID()}`;
  const renameProduct = (en: string) => seller.patch(`/seller/products/${product.id}`, { title: { en } });
  await renameProduct(title);
  const page = await openConsole('/product-submissions');
  const submission = page.getByRole('article').filter({ hasText: title });
  await waitForText(submission, product.title.en);
  return { page, submission, product, title, renameProduct };
}

it("approves a seller's change", async () => {
  const { page, submission, product, title } = await openSubmittedChange();

  await clickButton(submission, 'Approve');

  await waitForText(page, `Approved: ${title}`);
  expect((await getProduct(product.id)).title.en).toBe(title);
});

it('does not approve text that the operator has not seen', async () => {
  const { page, submission, product, renameProduct } = await openSubmittedChange();
  await renameProduct('Unseen');

  await clickButton(submission, 'Approve');

  await waitForText(page, 'its seller has changed it');
  expect((await getProduct(product.id)).title.en).toBe(product.title.en);
});

it('adds a member to a store', async () => {
  const [shopper, { storeId }] = await Promise.all([registerShopper(), createProduct()]);
  const page = await openConsole(`/stores/${storeId}`);

  await submitDialog(page, 'Add member', (dialog) =>
    dialog.getByRole('textbox').fill(shopper.credentials.email),
  );

  await waitForText(page, '15%, as for every seller');
  expect((await shopper.get('/me')).data.storeId).toBe(storeId);
});

it('moves an order on when its item is picked up', async () => {
  const { seller, product } = await createSeller();
  const order = await placeOrder(await registerShopper(), product.variants[0].id);
  await advanceOrder(order.id, 'confirmed');
  await seller.put(`/seller/order-lines/${order.lines[0].id}/readiness`, { isReady: true });
  const page = await openConsole('/pickup-list');
  await clickButton(page.locator('section').filter({ hasText: product.storeName }), 'Record pickup');

  await clickButton(page.getByRole('dialog'), 'Record pickup');

  await waitForText(page, 'Pickup recorded.');
  expect((await operator.get(`/operator/orders/${order.id}`)).data.status).toBe('purchased_from_supplier');
});

it('takes down a product that its seller paused', async () => {
  const { seller, product } = await createSeller();
  await seller.patch(`/seller/products/${product.id}`, { active: false });
  const page = await openConsole(`/products/${product.id}`);

  await clickButton(page, 'Take down');

  await waitForText(page, 'Its seller needs your approval');
  await seller.patch(`/seller/products/${product.id}`, { active: true });
  expect((await operator.get(`/operator/products/${product.id}`)).data.active).toBe(false);
});

it('warns that approving a change puts a taken-down product back on sale', async () => {
  const { seller, product } = await createSeller();
  const title = `Shirt ${randomUUID()}`;
  await operator.put(`/operator/products/${product.id}/takedown`);
  await seller.patch(`/seller/products/${product.id}`, { title: { en: title }, active: true });

  const page = await openConsole('/product-submissions');

  const submission = page.getByRole('article').filter({ hasText: title });
  expect(await submission.innerText()).toContain('It was taken down. Approving puts it back on sale.');
});
