import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { getListPath } from '../src/domain/paths';
import { createProduct, guest, operator, placeOrder, registerShopper } from './support/api';
import { chooseOption, clickButton, openConsole, waitForText } from './support/browser';

const CORRECTED_PHONE = '+96170111222';

/** Opens an order's address dialog; then another operator corrects the phone. */
async function openAddressBeforeCorrection() {
  const order = await placeOrder(await registerShopper(), (await createProduct()).variants[0].id);
  const path = `/operator/orders/${order.id}`;
  const page = await openConsole(`/orders/${order.id}`);
  await clickButton(page, 'Edit address');
  await operator.put(`${path}/address`, { ...order.addressSnapshot, phone: CORRECTED_PHONE });

  async function saveAddress() {
    await clickButton(page, 'Save');
    await waitForText(page, 'Address corrected.');
    return (await operator.get(path)).data.addressSnapshot;
  }

  return { page, saveAddress };
}

describe('two operators', () => {
  it("keep one's phone and the other's floor", async () => {
    const { page, saveAddress } = await openAddressBeforeCorrection();

    await page.getByLabel('Floor').fill('4');

    expect(await saveAddress()).toMatchObject({ phone: CORRECTED_PHONE, floor: '4' });
  });

  it('choose between two phones', async () => {
    const { page, saveAddress } = await openAddressBeforeCorrection();
    await page.getByLabel('Phone').fill('71 333 444');
    await clickButton(page, 'Save');
    await page.getByRole('button', { name: `Use saved ${CORRECTED_PHONE}` }).waitFor();

    await clickButton(page, 'Keep mine 71 333 444');

    expect((await saveAddress()).phone).toBe('+96171333444');
  });

  it("keep one's lead time and the other's country", async () => {
    const { data: store } = await operator.post('/operator/stores', { name: randomUUID() });
    const page = await openConsole(getListPath('stores', { q: store.name }));
    await clickButton(page, 'Edit');
    const leadTime = { minLeadTimeDays: 5, maxLeadTimeDays: 9 };
    await operator.put(`/operator/stores/${store.id}`, { ...store, ...leadTime });

    await chooseOption(page, 'Country', 'France');
    await clickButton(page, 'Save');

    await waitForText(page, 'Store saved.');
    expect((await guest.get(`/stores/${store.id}`)).data).toMatchObject({ ...leadTime, country: 'FR' });
  });

  it("keep each language of a category's name", async () => {
    const name = { en: 'Garden', ar: 'حديقة' };
    const { data: category } = await operator.post('/operator/categories', { name, sizeSupported: false });
    const page = await openConsole('/categories');
    await clickButton(page.getByRole('link', { name: 'Garden', exact: true }).locator('..'), 'Edit');
    await operator.put(`/operator/categories/${category.id}`, {
      ...category,
      name: { ...name, en: 'Outdoors' },
    });

    await page.getByLabel('Name in Arabic').fill('جنينة');
    await clickButton(page, 'Save');

    await waitForText(page, 'Category saved.');
    expect((await guest.get('/categories')).data.items).toContainEqual({
      ...category,
      name: { en: 'Outdoors', ar: 'جنينة' },
    });
  });

  it("keep one's closed governorate and the other's charge", async () => {
    const rate = { governorate: 'nabatieh', baseUsd: 4, perKgUsd: 1, available: true };
    await operator.put('/operator/delivery-rates/nabatieh', rate);
    const page = await openConsole('/delivery-rates');
    await page.getByRole('group', { name: 'Nabatieh' }).getByLabel('Base charge').fill('6');
    await operator.put('/operator/delivery-rates/nabatieh', { ...rate, available: false });

    await clickButton(page, 'Save rates');

    await waitForText(page, 'Delivery rates saved.');
    expect((await guest.get('/delivery-rates')).data.items).toContainEqual({
      ...rate,
      baseUsd: 6,
      available: false,
    });
  });

  it('choose between two values of a setting', async () => {
    const page = await openConsole('/settings');
    await page.getByLabel('Registration number').fill('2222');
    await operator.patch('/operator/settings', { businessRegistrationNumber: '1111' });
    await clickButton(page, 'Save settings');

    await clickButton(page, 'Use saved 1111');

    expect(await page.getByLabel('Registration number').inputValue()).toBe('1111');
  });
});
