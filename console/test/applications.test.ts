import { expect, it } from 'vitest';
import { registerShopper } from './support/api';
import { clickButton, openConsole, waitForText } from './support/browser';

it("explains why a deleted shopper's application was not approved", async () => {
  const shopper = await registerShopper();
  const { data: application } = await shopper.post('/seller-applications', {
    businessName: 'Cedar Candles',
    category: 'home',
    governorate: 'north',
    phone: '03 123 456',
    description: '',
  });
  const page = await openConsole(`/seller-applications/${application.id}`);
  await clickButton(page, 'Approve');
  await shopper.delete('/me');

  await clickButton(page.getByRole('dialog'), 'Approve');

  await waitForText(page, "This shopper's account was deleted");
  expect(await page.getByRole('button', { name: 'Approve' }).count()).toBe(0);
});
