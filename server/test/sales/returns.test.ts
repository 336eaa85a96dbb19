import { describe, expect, it } from 'vitest';
import { DAY_MS } from '#clock.js';
import { getVariantStock } from '../support/catalog.js';
import { uploadTestImage } from '../support/images.js';
import { readNotifications } from '../support/notifications.js';
import { advanceReturn, completeReturn, createReturnFixture } from '../support/returns.js';
import { createOperator } from '../support/users.js';

describe('a return', () => {
  it('notifies at each step', async () => {
    const { operator, shopper, requestReturn } = await createReturnFixture();

    await completeReturn(operator, (await requestReturn()).body.id);

    expect((await readNotifications(shopper)).slice(0, 4)).toMatchObject([
      { target: 'returns/1', body: { en: 'Return R-1001 is complete. We refunded $10 in cash.' } },
      { title: { en: 'We have your return' } },
      { title: { en: 'Return approved' } },
      { body: { ar: 'نراجع الآن طلب الإرجاع R-1001. المبلغ المسترد $10.00.' } },
    ]);
  });

  it.each([
    ['wrong_size', undefined, 99],
    ['wrong_size', false, 98],
    ['damaged', undefined, 98],
    ['damaged', true, 99],
  ])('for %s, received with restock %s, leaves stock %i', async (reason, restock, expectedStock) => {
    const { server, operator, variants, requestReturn } = await createReturnFixture();

    await completeReturn(operator, (await requestReturn([1], { reason })).body.id, { restock });

    expect(getVariantStock(server, variants[0].id)).toBe(expectedStock);
  });

  it('restocks nothing when the shopper keeps the item', async () => {
    const { server, operator, variants, requestReturn } = await createReturnFixture();

    await advanceReturn(operator, (await requestReturn()).body.id, ['approved', 'completed'], {
      restock: true,
    });

    expect(getVariantStock(server, variants[0].id)).toBe(98);
  });

  it('needs a reason to be rejected', async () => {
    const { operator, requestReturn } = await createReturnFixture();
    await requestReturn();

    await operator
      .post('/operator/returns/1/status')
      .send({ expectedStatus: 'requested', status: 'rejected' })
      .expect(400);
  });

  it('frees its units when the shopper cancels it', async () => {
    const { shopper, requestReturn } = await createReturnFixture();
    await requestReturn([2]);

    await shopper.post('/returns/1/cancel').expect(200);

    await requestReturn([2]).expect(200);
  });

  it('cannot be cancelled once it is received', async () => {
    const { operator, shopper, requestReturn } = await createReturnFixture();
    await advanceReturn(operator, (await requestReturn()).body.id, ['approved', 'received']);

    await shopper.post('/returns/1/cancel').expect(409);
  });

  it("stops its order's delivery from being reverted", async () => {
    const { changeOrder, requestReturn } = await createReturnFixture();
    await requestReturn();

    await changeOrder('revert-status', { expectedStatus: 'delivered', reason: 'marked_by_mistake' }).expect(
      409,
    );
  });
});

describe('erasing an account', () => {
  async function eraseAfter(statuses: string[]) {
    const { server, operator, shopper, requestReturn } = await createReturnFixture();
    await requestReturn([1], {
      note: 'Too tight',
      photos: [await uploadTestImage(shopper, 'support')],
    }).expect(200);
    await advanceReturn(operator, '1', statuses, { note: 'Call the shopper' });
    await shopper.delete('/me').expect(204);
    server.clock.advanceTime(DAY_MS);
    await server.runDueJobs();
    return (await createOperator(server).get('/operator/returns/1')).body;
  }

  it("removes a return's notes and photos, and keeps its refund", async () => {
    const erasedReturn = await eraseAfter(['approved', 'completed']);

    expect(erasedReturn).toMatchObject({
      note: '',
      photos: [],
      userId: null,
      creditNotes: [{ amountUsd: 10 }],
    });
    expect(JSON.stringify(erasedReturn)).not.toContain('Call the shopper');
  });

  it('keeps the phone while a refund is still owed', async () => {
    expect(await eraseAfter(['approved'])).toMatchObject({
      note: '',
      photos: [],
      addressSnapshot: { phone: '+9613123456' },
    });
  });
});
