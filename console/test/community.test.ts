import { openAsBlob } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';
import { describe, expect, it } from 'vitest';
import { TEST_OPERATOR } from '../../server/dev/test-logins';
import { createProduct, guest, registerShopper } from './support/api';
import { clickButton, openConsole, waitForText } from './support/browser';
import { loseNextResponse } from './support/network';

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

  it("opens a ticket's product", async () => {
    const shopper = await registerShopper();
    const product = await createProduct();
    const { data: ticket } = await shopper.post('/tickets', {
      message: 'Is it warm?',
      productId: product.id,
    });
    const page = await openConsole(`/tickets/${ticket.id}`);

    await page.getByRole('link', { name: 'View product' }).click();

    expect(page.url()).toContain(`/products/${product.id}`);
  });

  it('sends an offer, and leaves its form although the reload is slow', async () => {
    const shopper = await registerShopper();
    const page = await openConsole('/broadcasts/create');
    await page.route('**/operator/dashboard', (route) => sleep(1000).then(() => route.fallback()));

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

describe('a ticket page', async () => {
  const { accessToken } = (await guest.post('/auth/password', TEST_OPERATOR)).data;

  function postAsOperator(path: string, body: object) {
    return guest.post(`/operator${path}`, body, { headers: { Authorization: `Bearer ${accessToken}` } });
  }

  async function openTicket(replyCount = 0) {
    const shopper = await registerShopper();
    const path = `/tickets/${(await shopper.post('/tickets', { message: 'It is torn' })).data.id}`;
    for (let index = 0; index < replyCount; index++) {
      await postAsOperator(`${path}/replies`, { text: `Message ${index}.` });
    }
    const page = await openConsole(path);
    await waitForText(page, 'It is torn');
    return { shopper, path, page, replyInput: page.getByRole('textbox', { name: 'Reply' }) };
  }

  it('shows a new message before it answers, and keeps the typed answer', async () => {
    const { shopper, path, page, replyInput } = await openTicket();
    await replyInput.fill('We will replace it');
    await shopper.post(`${path}/replies`, { text: 'And stained' });

    await clickButton(page, 'Send reply');
    await waitForText(page, 'A new message has just arrived');
    await waitForText(page, 'And stained');
    await clickButton(page, 'Send reply');

    await page.getByText('Answered', { exact: true }).waitFor();
    expect((await shopper.get(path)).data.replies).toMatchObject([
      { text: 'And stained' },
      { text: 'We will replace it' },
    ]);
  });

  it('asks before it drops an answer that a new message held back', async () => {
    const { shopper, path, page, replyInput } = await openTicket();
    await replyInput.fill('We will replace it');
    await shopper.post(`${path}/replies`, { text: 'And stained' });
    await clickButton(page, 'Send reply');
    await waitForText(page, 'A new message has just arrived');
    await waitForText(page, 'And stained');
    const question = page.waitForEvent('dialog').then((dialog) => dialog.dismiss());

    await page.getByRole('link', { name: 'Back to the list' }).click();

    await question;
    expect(await replyInput.inputValue()).toBe('We will replace it');
  });

  it('shows a new message instead of closing', async () => {
    const { shopper, path, page } = await openTicket();
    await clickButton(page, 'Close ticket');
    await shopper.post(`${path}/replies`, { text: 'And stained' });

    await clickButton(page.getByRole('dialog'), 'Close ticket');

    await waitForText(page, 'And stained');
    await page.getByRole('dialog').waitFor({ state: 'hidden' });
    expect((await shopper.get(path)).data.status).toBe('open');
  });

  it('reopens a ticket that another operator closed, and sends the typed answer', async () => {
    const { shopper, path, page, replyInput } = await openTicket();
    await replyInput.fill('We will replace it');
    await postAsOperator(`${path}/close`, {});
    await clickButton(page, 'Send reply');

    await clickButton(page, 'Reopen ticket');
    await clickButton(page.getByRole('dialog'), 'Reopen ticket');
    await clickButton(page, 'Send reply');

    await page.getByText('Answered', { exact: true }).waitFor();
    expect((await shopper.get(path)).data.replies).toMatchObject([{ text: 'We will replace it' }]);
  });

  it('does not confirm a retried close of a ticket that was reopened meanwhile', async () => {
    const { shopper, path, page } = await openTicket();
    await loseNextResponse(page, `**${path}/close`);
    await clickButton(page, 'Close ticket');
    await clickButton(page.getByRole('dialog'), 'Close ticket');
    await waitForText(page, 'The server did not answer');
    await postAsOperator(`${path}/reopen`, {});

    await clickButton(page.getByRole('dialog'), 'Close ticket');

    await waitForText(page, 'This ticket was reopened after your first attempt');
    expect((await shopper.get(path)).data.status).toBe('open');
  });

  it("enlarges a reply's photo", async () => {
    const { shopper, path, page } = await openTicket();
    const form = new FormData();
    form.append('purpose', 'support');
    form.append('file', await openAsBlob(new URL('../../mobile/assets/logo.png', import.meta.url)));
    const { data: media } = await shopper.post('/media', form);
    await shopper.post(`${path}/replies`, { text: '', photos: [media.url] });
    await page.reload();

    await clickButton(page, 'Enlarge the photo');

    expect(await page.getByAltText("The shopper's photo").getAttribute('src')).toMatch(/^data:image\/webp/);
  });

  it('loads the replies before the latest 100 on request', async () => {
    const { page } = await openTicket(102);

    await clickButton(page, 'Show earlier messages');

    await waitForText(page, 'Message 0.');
    expect(await page.getByText(/^Message \d+\.$/).allTextContents()).toEqual(
      Array.from({ length: 102 }, (_, index) => `Message ${index}.`),
    );
  });
});
