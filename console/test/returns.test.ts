import { expect, it } from 'vitest';
import { advanceOrder, createSizedProduct, getProduct, placeOrder, registerShopper } from './support/api';
import { openConsole, selectOption, submitDialog, waitForText } from './support/browser';

/** Opens the requested return of a $10 shirt in size M. */
async function openReturn({ isExchange = false } = {}) {
  const shopper = await registerShopper();
  const product = await createSizedProduct(['M', 'L']);
  const order = await placeOrder(shopper, product.variants[0].id);
  await advanceOrder(order.id, 'delivered');
  const lines = [
    {
      lineId: order.lines[0].id,
      quantity: 1,
      exchangeVariantId: isExchange ? product.variants[1].id : undefined,
    },
  ];
  const { id } = (await shopper.post(`/orders/${order.id}/returns`, { lines, reason: 'wrong_size' })).data;
  const readReturn = async () => (await shopper.get(`/returns/${id}`)).data;
  return { page: await openConsole(`/returns/${id}`), shopper, product, id, readReturn };
}

it('approves, restocks and refunds a return', async () => {
  const { page, product, readReturn } = await openReturn();
  await submitDialog(page, 'Approve');
  await submitDialog(page, 'Mark as received');

  await submitDialog(page, 'Record refund', async (dialog) => {
    await dialog.getByLabel('Whish').check();
    await dialog.getByRole('textbox', { name: 'Reference' }).fill('WH-9');
  });

  await waitForText(page, /^Credit note CN-/);
  expect((await readReturn()).payments).toMatchObject([
    { method: 'whish', reference: 'WH-9', amount: { usd: 10 } },
  ]);
  expect((await getProduct(product.id)).variants[0].stock).toBe(10);
});

it('orders the replacement of an exchange', async () => {
  const { page, readReturn } = await openReturn({ isExchange: true });

  await submitDialog(page, 'Approve');

  await waitForText(page, 'Replacement order');
  expect((await readReturn()).exchangeOrder.status).toBe('placed');
});

it('rejects a return with a translated reason', async () => {
  const { page, readReturn } = await openReturn();

  await submitDialog(page, 'Reject', () =>
    selectOption(page, 'Reason', 'The item has been used, washed or altered.'),
  );

  await waitForText(page, /^Rejected$/);
  expect((await readReturn()).timeline.at(-1).reason.ar).toContain('مستعمل');
});

it('says that the shopper cancelled first', async () => {
  const { page, shopper, id } = await openReturn();

  await submitDialog(page, 'Approve', () => shopper.post(`/returns/${id}/cancel`));

  await waitForText(page, 'This return has just changed.');
  await waitForText(page, /^Cancelled$/);
});
