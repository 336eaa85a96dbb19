import { expect, it } from 'vitest';
import { getDateAfter } from '../src/domain/dates';
import {
  advanceOrder,
  createProduct,
  getProduct,
  operator,
  placeOrder,
  registerShopper,
} from './support/api';
import { clickButton, openConsole, selectOption, waitForText } from './support/browser';
import { loseNextResponse } from './support/network';

/** Opens an order of a $30 dress and two $10 shirts, with $3 of delivery. */
async function openOrder(status: string) {
  const shopper = await registerShopper();
  const dress = await createProduct({ title: { en: 'Wrap dress' }, variants: [{ priceUsd: 30, stock: 10 }] });
  const shirt = await createProduct();
  await shopper.post('/cart/lines', { variantId: dress.variants[0].id, quantity: 1 });
  const order = await placeOrder(shopper, shirt.variants[0].id, 2);
  await advanceOrder(order.id, status);
  const page = await openConsole(`/orders/${order.id}`);
  const readOrder = async () => (await operator.get(`/operator/orders/${order.id}`)).data;
  return { page, dialog: page.getByRole('dialog'), shopper, order, dress, readOrder };
}

async function prepareDressCancellation() {
  const fixture = await openOrder('confirmed');
  await clickButton(fixture.page, 'Cancel items');
  await fixture.dialog.getByRole('group', { name: 'Wrap dress' }).getByRole('textbox').fill('١');
  await selectOption(fixture.page, 'Reason', 'The supplier no longer has it.');
  return fixture;
}

it('shows the new total before it cancels an item', async () => {
  const { page, dialog, readOrder } = await prepareDressCancellation();
  await waitForText(dialog, '$23.00');

  await clickButton(dialog, 'Cancel items');

  await waitForText(page, /^Credit note CN-/);
  expect((await readOrder()).totalUsd).toBe(23);
});

it('cancels nothing after another operator changed the order', async () => {
  const { page, dialog, order, readOrder } = await prepareDressCancellation();
  const lines = [{ lineId: order.lines[1].id, quantity: 1 }];
  await operator.post(`/operator/orders/${order.id}/line-cancellations`, {
    lines,
    reason: 'shopper_request',
  });

  await clickButton(dialog, 'Cancel items');

  await waitForText(page, 'Someone else has just changed this order.');
  expect((await readOrder()).totalUsd).toBe(43);
});

it('shows both totals before it splits an order', async () => {
  const { page, dialog, readOrder } = await openOrder('in_transit');
  await clickButton(page, 'Split order');
  await dialog.getByRole('group', { name: 'Wrap dress' }).getByLabel('Comes later').check();
  await selectOption(page, 'Reason', 'It is held at customs.');
  await waitForText(dialog, '$31.00');

  await clickButton(dialog, 'Split order');

  await waitForText(page, 'Linked to 1 other order.');
  expect((await readOrder()).totalUsd).toBe(22);
});

it("records one store's purchase with its cost", async () => {
  const { page, dialog, readOrder } = await openOrder('confirmed');
  await page.getByRole('button', { name: 'Record purchase' }).first().click();
  await dialog.getByLabel('Cost each').fill('18,50');

  await clickButton(dialog, 'Record purchase');

  await waitForText(page, 'Purchased at $18.50 each');
  expect((await readOrder()).status).toBe('confirmed');
});

it('rebooks a delivery', async () => {
  const { page, dialog, readOrder } = await openOrder('out_for_delivery');
  await clickButton(page, 'Absent or postponed');
  await dialog.getByLabel('Next attempt').fill(getDateAfter(2));

  await clickButton(dialog, 'Record attempt');

  await waitForText(page, 'Send it out again on');
  expect((await readOrder()).arrivalWindow.latestAt).toContain(getDateAfter(2));
});

it('changes the arrival date', async () => {
  const { page, dialog, readOrder } = await openOrder('in_transit');
  await clickButton(page, 'Change date');
  await dialog.getByLabel('At the latest').fill(getDateAfter(30));
  await selectOption(page, 'Reason', 'It is held at customs.');

  await clickButton(dialog, 'Save and tell the shopper');

  await waitForText(page, 'Date changed');
  expect((await readOrder()).arrivalWindow.latestAt).toContain(getDateAfter(30));
});

it('undoes a mistaken delivery', async () => {
  const { page, dialog, readOrder } = await openOrder('delivered');
  await clickButton(page, 'Undo last step');

  await clickButton(dialog, 'Undo');

  await waitForText(page, 'Back to “Out for delivery”');
  expect((await readOrder()).status).toBe('out_for_delivery');
});

it('restocks an item of a failed delivery', async () => {
  const { page, dialog, dress } = await openOrder('out_for_delivery');
  await clickButton(page, 'Delivery failed');
  await selectOption(page, 'Reason', 'It was refused at the door.');
  await clickButton(dialog, 'Delivery failed');
  await clickButton(page, 'Restock or write off');
  await dialog.getByRole('group', { name: 'Wrap dress' }).getByLabel('Restock').check();

  await clickButton(dialog, 'Save');

  await waitForText(page, /^Restocked$/);
  expect((await getProduct(dress.id)).variants[0].stock).toBe(10);
});

it('adds a private note', async () => {
  const { page, dialog, order } = await openOrder('placed');
  await clickButton(page, 'Add note');
  await dialog.getByRole('textbox').fill('Call after 5');

  await clickButton(dialog, 'Add note');

  await page.getByRole('button', { name: 'Delete' }).waitFor();
  expect((await operator.get(`/operator/orders/${order.id}/notes`)).data.items).toMatchObject([
    { text: 'Call after 5' },
  ]);
});

it('blocks a phone that has no account', async () => {
  const page = await openConsole('/shoppers');
  await clickButton(page, 'Check a phone');
  await page.getByRole('dialog').getByRole('textbox').fill('٨١ ٩٩٩ ٨٨٨');
  await clickButton(page, 'Block phone');

  await clickButton(page.getByRole('dialog', { name: /^Block/ }), 'Block phone');

  await waitForText(page, /^Blocked$/);
  expect((await operator.get('/operator/phone-history?phone=81999888')).data.isBlocked).toBe(true);
});

it("raises one shopper's limit", async () => {
  const shopper = await registerShopper();
  const page = await openConsole(`/shoppers/${shopper.id}`);
  await clickButton(page, 'Change limit');
  await page.getByRole('textbox', { name: 'Limit' }).fill('5,000');

  await clickButton(page, 'Save');

  await waitForText(page, '$5,000.00, for this shopper');
});

it('does not offer the same cancellation again after its response was lost', async () => {
  const { page, dialog } = await openOrder('confirmed');
  const quantityInput = dialog.getByRole('group', { name: 'Linen shirt' }).getByRole('textbox');
  await loseNextResponse(page, '**/line-cancellations');
  await clickButton(page, 'Cancel items');
  await quantityInput.fill('1');
  await selectOption(page, 'Reason', 'At your request.');
  await waitForText(dialog, '$43.00');
  await clickButton(dialog, 'Cancel items');
  await waitForText(page, 'The server did not answer');
  await selectOption(page, 'Reason', 'The supplier no longer has it.');

  await clickButton(dialog, 'Cancel items');

  await waitForText(page, 'your first attempt went through');
  await clickButton(page, 'Cancel items');
  expect(await quantityInput.inputValue()).toBe('');
});
