import type { Page } from 'playwright-core';
import { describe, expect, it } from 'vitest';
import { getListPath } from '../src/domain/paths';
import {
  advanceOrder,
  createProduct,
  getProduct,
  operator,
  placeOrder,
  registerShopper,
} from './support/api';
import { chooseOption, clickButton, openConsole, waitForText } from './support/browser';

async function createOrder(status = 'placed', variantId?: string) {
  const order = await placeOrder(
    await registerShopper(),
    variantId ?? (await createProduct()).variants[0].id,
  );
  await advanceOrder(order.id, status);
  return order;
}

/** Shows only one store, because other test files have confirmed orders on the same server. */
async function openPurchaseList(storeId: string) {
  const page = await openConsole('/');
  await page.route('**/operator/purchase-list', async (route) => {
    const { items } = await (await route.fetch()).json();
    await route.fulfill({
      json: { items: items.filter((item: { storeId: string }) => item.storeId === storeId) },
    });
  });
  await page.getByRole('menuitem', { name: 'Purchase list' }).click();
  return page;
}

/** Returns the type of the browser's question that action raises, and declines it. */
async function declineQuestion(page: Page, action: () => Promise<unknown>) {
  const question = page.waitForEvent('dialog').then((dialog) => dialog.dismiss().then(() => dialog.type()));
  await action();
  return question;
}

describe('a dialog whose records have changed', () => {
  it('closes, and shows the new purchase list', async () => {
    const { storeId, variants } = await createProduct();
    const createConfirmedOrder = () => createOrder('confirmed', variants[0].id);
    await createConfirmedOrder();
    const cancelledOrder = await createConfirmedOrder();
    const page = await openPurchaseList(storeId);
    await clickButton(page, 'Mark 2 orders as purchased');
    await operator.post(`/operator/orders/${cancelledOrder.id}/status`, {
      expectedStatus: 'confirmed',
      status: 'cancelled',
    });
    const unseenOrder = await createConfirmedOrder();

    await clickButton(page.getByRole('dialog'), /as purchased$/);

    await waitForText(page, `Someone else had just changed ${cancelledOrder.number}.`);
    await page.getByRole('link', { name: unseenOrder.number }).waitFor();
    expect(await page.getByRole('dialog').count()).toBe(0);
  });

  /** The order is confirmed, and the page reloads it, behind the dialog. */
  async function cancelOrderAfterReload() {
    const order = await createOrder();
    const page = await openConsole(`/orders/${order.id}`);
    await clickButton(page, 'Cancel order');
    await page.getByLabel('Message to the shopper').fill('No answer');
    await advanceOrder(order.id, 'confirmed');
    await page.evaluate("window.dispatchEvent(new Event('visibilitychange'))");
    await waitForText(page, 'Mark as purchased');
    await clickButton(page.getByRole('dialog'), 'Cancel order');
    await waitForText(page, 'Someone else has just changed this order.');
    return { page, order };
  }

  it('does not act on what loaded behind it', async () => {
    const { order } = await cancelOrderAfterReload();

    expect((await operator.get(`/operator/orders/${order.id}`)).data.status).toBe('confirmed');
  });

  it('has the typed text when it is opened again', async () => {
    const { page } = await cancelOrderAfterReload();

    await clickButton(page, 'Cancel order');

    expect(await page.getByLabel('Message to the shopper').inputValue()).toBe('No answer');
  });
});

describe('a dialog with typed text', () => {
  async function typeStoreName() {
    const page = await openConsole('/stores');
    await clickButton(page, 'New store');
    await page.getByRole('textbox', { name: 'Name' }).fill('Cedar');
    return page;
  }

  it('asks before the browser reloads', async () => {
    const page = await typeStoreName();

    expect(await declineQuestion(page, () => page.evaluate('location.reload()'))).toBe('beforeunload');
  });

  it('stays open if the question after Escape is declined', async () => {
    const page = await typeStoreName();

    await declineQuestion(page, () => page.keyboard.press('Escape'));

    expect(await page.getByRole('textbox', { name: 'Name' }).inputValue()).toBe('Cedar');
  });
});

it('asks for the reason for a failed delivery', async () => {
  const page = await openConsole(`/orders/${(await createOrder('in_transit')).id}`);
  await clickButton(page, 'Delivery failed');

  await page.getByLabel('Message to the shopper').fill('Sorry');
  await clickButton(page.getByRole('dialog'), 'Delivery failed');

  await waitForText(page, /^Required$/);
});

it('sets the category of only the product that was ticked since the last change', async () => {
  const shirt = await createProduct();
  await createProduct({ storeId: shirt.storeId, title: { en: 'Face serum' } });
  const page = await openConsole(getListPath('products', { storeId: shirt.storeId }));

  for (const [title, parentName, name] of [
    ['Linen shirt', 'Home', 'Kitchen'],
    ['Face serum', 'Beauty', 'Skincare'],
  ]) {
    const row = page.getByRole('row', { name: title });
    await row.getByRole('checkbox').click();
    await clickButton(page, 'Set category');
    await chooseOption(page, 'Category', `${parentName} › ${name}`);
    await clickButton(page.getByRole('dialog'), 'Set category');
    await waitForText(row, name);
  }

  expect((await getProduct(shirt.id)).categoryId).toBe('kitchen');
});
