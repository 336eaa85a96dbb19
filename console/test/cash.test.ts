import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { advanceOrder, createProduct, operator, placeOrder, registerShopper } from './support/api';
import { clickButton, openConsole, submitDialog, waitForText } from './support/browser';

/** A courier who holds the $13 of each of two orders. */
async function createCourierWithCash() {
  const { data: courier } = await operator.post('/operator/couriers', { name: `Route ${randomUUID()}` });
  const shopper = await registerShopper();
  const [variant] = (await createProduct()).variants;
  const orders = [await placeOrder(shopper, variant.id), await placeOrder(shopper, variant.id)];
  for (const { id } of orders) {
    await advanceOrder(id, 'delivered');
    await operator.put(`/operator/orders/${id}/courier`, { courierId: courier.id });
  }
  return {
    orders,
    path: `/couriers/${courier.id}`,
    readCourier: async () => (await operator.get(`/operator/couriers/${courier.id}`)).data,
    settleFirstOrder: () =>
      operator.post('/operator/settlements', {
        courierId: courier.id,
        orderIds: [orders[0].id],
        receivedUsd: 13,
        receivedLbp: 0,
      }),
  };
}

it('shows the difference while the cash is counted, and keeps it on the balance', async () => {
  const { orders, path, readCourier } = await createCourierWithCash();
  const page = await openConsole(path);
  await page.getByRole('checkbox', { name: orders[1].number }).uncheck();
  await page.getByLabel('Dollars received').fill('١٠');
  await page.getByLabel("Courier's fee").fill('2');
  await waitForText(page, '$1.00 short.');

  await clickButton(page, 'Record settlement');

  await waitForText(page, /^Settlement S-\d+ recorded/);
  expect(await readCourier()).toMatchObject({ heldOrderCount: 1, shortfall: { usd: 1, lbp: 0 } });
});

it('keeps the count, and records nothing, after another operator has settled', async () => {
  const { path, readCourier, settleFirstOrder } = await createCourierWithCash();
  const page = await openConsole(path);
  await page.getByLabel('Dollars received').fill('26');
  await settleFirstOrder();

  await clickButton(page, 'Record settlement');

  await waitForText(page, 'Expected for 1 order');
  expect(await page.getByLabel('Dollars received').inputValue()).toBe('26.00');
  expect((await readCourier()).settlementCount).toBe(1);
});

it('reverses a settlement', async () => {
  const { path, readCourier, settleFirstOrder } = await createCourierWithCash();
  await settleFirstOrder();
  const page = await openConsole(path);

  await submitDialog(page, 'Reverse');

  await waitForText(page, /^Reversed$/);
  expect((await readCourier()).heldOrderCount).toBe(2);
});

it("shows this month's report, and downloads its workbook", async () => {
  const { orders } = await createCourierWithCash();
  const page = await openConsole('/sales-report');
  await waitForText(page.getByRole('row', { name: orders[0].lines[0].storeName }), '$20.00');

  const [download] = await Promise.all([page.waitForEvent('download'), clickButton(page, 'Download XLSX')]);

  expect(download.suggestedFilename()).toMatch(/^wislet-sales-.*-01-to-.*\.xlsx$/);
});
