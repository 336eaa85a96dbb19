import { readFile } from 'node:fs/promises';
import { describe, expect, it } from 'vitest';
import { getListPath } from '../src/domain/paths';
import { advanceOrder, createProduct, guest, operator, placeOrder, registerShopper } from './support/api';
import { clickButton, openConsole, selectOption, waitForText } from './support/browser';

async function createOrderFixture() {
  const shopper = await registerShopper();
  const [variant] = (await createProduct()).variants;
  return { shopper, variant, order: await placeOrder(shopper, variant.id) };
}

describe('an operator', () => {
  it('sets a delivery rate with Arabic-Indic digits and a decimal comma', async () => {
    const page = await openConsole('/delivery-rates');
    const row = page.getByRole('group', { name: 'Akkar' });

    await row.getByLabel('Akkar').check();
    await row.getByLabel('Base charge').fill('٤٫٥');
    await row.getByLabel('Per kg').fill('1,05');
    await clickButton(page, 'Save rates');

    await waitForText(page, 'Delivery rates saved.');
    expect((await guest.get('/delivery-rates')).data.items).toContainEqual({
      governorate: 'akkar',
      baseUsd: 4.5,
      perKgUsd: 1.05,
      available: true,
    });
  });

  it("copies one governorate's rate to the others", async () => {
    const page = await openConsole('/delivery-rates');
    const row = page.getByRole('group', { name: 'Beirut' });

    await row.getByLabel('Base charge').fill('7');
    await clickButton(row, 'Copy to all');

    expect(await page.getByRole('group', { name: 'South' }).getByLabel('Base charge').inputValue()).toBe(
      '7.00',
    );
  });

  it('opens the next placed order after confirming one', async () => {
    const { shopper, variant, order } = await createOrderFixture();
    await placeOrder(shopper, variant.id);
    const page = await openConsole(`/orders/${order.id}`);

    await clickButton(page, 'Mark as confirmed');
    await page.getByRole('link', { name: 'Next to confirm' }).click();

    await waitForText(page, 'Mark as confirmed');
  });

  it('takes an order from placed to delivered', async () => {
    const { shopper, order } = await createOrderFixture();
    await operator.post('/operator/couriers', { name: 'Mountain route' });
    const page = await openConsole('/orders');

    await page.getByRole('link', { name: order.number }).click();
    for (const status of ['confirmed', 'purchased', 'in transit', 'arrived in Lebanon', 'out for delivery']) {
      await clickButton(page, `Mark as ${status}`);
    }
    await selectOption(page, 'Courier', 'Mountain route');
    await clickButton(page, 'Send out');
    await clickButton(page, 'Mark as delivered');

    await waitForText(page, /^Delivered$/);
    expect((await shopper.get(`/orders/${order.id}`)).data.status).toBe('delivered');
  });

  it('confirms several orders at once', async () => {
    const { shopper, variant } = await createOrderFixture();
    await placeOrder(shopper, variant.id);
    const page = await openConsole(getListPath('orders', { userId: shopper.id }));

    await page.getByRole('checkbox', { name: 'Select all' }).click();
    await clickButton(page, 'Mark as confirmed');

    await waitForText(page, '2 orders updated.');
  });

  it('is told when the shopper cancelled first', async () => {
    const { shopper, order } = await createOrderFixture();
    const page = await openConsole(`/orders/${order.id}`);
    await waitForText(page, 'Cash at the door');
    await shopper.post(`/orders/${order.id}/cancel`);

    await clickButton(page, 'Mark as confirmed');

    await waitForText(page, 'Someone else has just changed this order.');
    await waitForText(page, 'The invoice is void.');
  });

  it('downloads the courier sheet with its byte order mark', async () => {
    const { order } = await createOrderFixture();
    await advanceOrder(order.id, 'arrived_lebanon');
    const page = await openConsole('/orders');

    const [download] = await Promise.all([page.waitForEvent('download'), clickButton(page, 'Courier sheet')]);

    expect(await readFile(await download.path(), 'utf8')).toMatch(
      new RegExp(`^\ufeff.*${order.number}`, 's'),
    );
  });

  it('is told why the courier sheet of an unconfirmed order is empty', async () => {
    const { shopper } = await createOrderFixture();
    const page = await openConsole(getListPath('orders', { userId: shopper.id }));

    await clickButton(page, 'Courier sheet');

    await waitForText(page, 'The sheet would be empty.');
  });
});
