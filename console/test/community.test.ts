import { describe, expect, it } from 'vitest';
import { createProduct, guest, registerShopper } from './support/api';
import { clickButton, openConsole, waitForText } from './support/browser';

async function createHiddenPost() {
  const author = await registerShopper();
  const { data: post } = await author.post('/posts', {
    productId: (await createProduct()).id,
    caption: 'Fits well',
  });
  for (let reportCount = 0; reportCount < 3; reportCount++) {
    const reporter = await registerShopper();
    await reporter.post(`/posts/${post.id}/reports`, { reason: 'Spam' });
  }
  return post;
}

describe('an operator', () => {
  it('approves a seller application', async () => {
    const applicant = await registerShopper();
    await applicant.post('/seller-applications', {
      businessName: 'Test Soap Works',
      category: 'beauty',
      governorate: 'north',
      phone: '70 123 456',
      description: 'Olive oil soap',
    });
    const page = await openConsole('/seller-applications');

    await page.getByRole('link', { name: 'Test Soap Works' }).click();
    await clickButton(page, 'Approve');
    await clickButton(page.getByRole('dialog'), 'Approve');

    await waitForText(page, 'Store created.');
    expect((await applicant.get('/seller-applications')).data.items).toMatchObject([{ status: 'approved' }]);
  });

  it('replies to a ticket', async () => {
    const shopper = await registerShopper();
    const { data: ticket } = await shopper.post('/tickets', { message: 'Where is my parcel?' });
    const page = await openConsole('/tickets');

    await page.getByText('Where is my parcel?').click();
    await page.getByRole('textbox', { name: 'Reply' }).fill('يصل غداً');
    await clickButton(page, 'Send reply');

    await waitForText(page, 'Reply sent.');
    expect((await shopper.get(`/tickets/${ticket.id}`)).data.replies).toMatchObject([
      { from: 'operator', text: 'يصل غداً' },
    ]);
  });

  it('restores a hidden post', async () => {
    const post = await createHiddenPost();
    const page = await openConsole('/reported-posts');

    await clickButton(page, 'Restore post');

    await waitForText(page, 'No post is waiting for review.');
    expect((await guest.get('/posts')).data.items).toMatchObject([{ id: post.id }]);
  });

  it('sends an offer', async () => {
    const shopper = await registerShopper();
    const page = await openConsole('/broadcasts/create');

    await page.getByLabel('Title in English').fill('Winter sale');
    await page.getByLabel('Title in Arabic').fill('تنزيلات الشتاء');
    await page.getByLabel('Text in English').fill('Coats cost less this week.');
    await page.getByLabel('Text in Arabic').fill('المعاطف أرخص هذا الأسبوع.');
    await clickButton(page, /^Send to \d+ shoppers?$/);

    await page.getByRole('cell', { name: /^\d+ shopper/ }).waitFor();
    expect((await shopper.get('/notifications')).data.items).toMatchObject([
      { title: { en: 'Winter sale' } },
    ]);
  });
});
