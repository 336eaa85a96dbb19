import { expect, it } from 'vitest';
import { createProduct, placeOrder, registerShopper } from './support/api';
import { clickButton, openConsole, waitForText } from './support/browser';

/** Corrects an order's street while every read of the order fails. */
async function correctStreetDuringOutage() {
  const order = await placeOrder(await registerShopper(), (await createProduct()).variants[0].id);
  const page = await openConsole(`/orders/${order.id}`);
  const urlPattern = `**/operator/orders/${order.id}`;
  const warning = page.getByText('This may be out of date');
  await clickButton(page, 'Edit address');
  await page.getByLabel('Street').fill('Makdisi Street');
  await page.route(urlPattern, (route) => route.abort('connectionreset'));
  await clickButton(page, 'Save');
  await waitForText(page, 'Address corrected.');
  await warning.waitFor();

  async function endOutage() {
    await page.unroute(urlPattern);
    await warning.waitFor({ state: 'detached' });
  }

  return { page, endOutage };
}

it('warns until a failed reload succeeds, then shows the new street', async () => {
  const { page, endOutage } = await correctStreetDuringOutage();

  await endOutage();

  expect(await page.getByText('Makdisi Street').isVisible()).toBe(true);
});

it('keeps an unsaved edit when the warning ends', async () => {
  const { page, endOutage } = await correctStreetDuringOutage();
  await clickButton(page, 'Edit address');
  await page.getByLabel('Floor').fill('4');

  await endOutage();

  expect(await page.getByLabel('Floor').inputValue()).toBe('4');
});

it('keeps the sales report when the charts fail to download', async () => {
  const page = await openConsole('/settings');
  await page.route('**/assets/ReportCharts-*', (route) => route.abort('connectionreset'));
  await page.route('**/operator/sales-report?*', async (route) => {
    const report = await (await route.fetch()).json();
    await route.fulfill({ json: { ...report, days: [{ ...report, date: '2027-01-01' }] } });
  });

  await page.getByRole('menuitem', { name: 'Sales report' }).click();

  await waitForText(page, 'The charts could not be loaded.');
  expect(await page.getByText('Courier fees').first().isVisible()).toBe(true);
});
