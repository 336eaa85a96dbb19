import { describe, expect, it } from 'vitest';
import { DAY_MS } from '#clock.js';
import { getVariantStock } from '../support/catalog.js';
import { uploadTestImage } from '../support/images.js';
import { readPdfText } from '../support/invoices.js';
import { readNotifications } from '../support/notifications.js';
import { advanceOrder, placeTestOrder } from '../support/orders.js';
import { advanceReturn, completeReturn, createReturnFixture } from '../support/returns.js';
import { createOperator, createShopper, signInAs } from '../support/users.js';

describe('a refund', () => {
  it.each([
    [[1], 'wrong_size', 10],
    [[2, 1], 'changed_mind', 50],
    [[2], 'damaged', 20],
    [[2, 1], 'damaged', 56],
    [[2, 1], 'wrong_item', 56],
  ])('for quantities %j returned as %s is $%i', async (quantities, reason, refundUsd) => {
    const { requestReturn } = await createReturnFixture();

    expect((await requestReturn(quantities, { reason })).body).toMatchObject({
      status: 'requested',
      refundUsd,
    });
  });

  it('is previewed without requesting the return', async () => {
    const { shopper, order, readOrder } = await createReturnFixture();
    const lines = [{ lineId: order.lines[0].id, quantity: 2 }];

    const { body } = await shopper
      .post(`/orders/${order.id}/returns/preview`)
      .send({ lines, reason: 'damaged' });

    expect([body.refundUsd, (await readOrder()).returns]).toEqual([20, []]);
  });

  it('includes delivery once a second return brings back the last damaged unit', async () => {
    const { operator, requestReturn } = await createReturnFixture();
    await completeReturn(operator, (await requestReturn([2], { reason: 'damaged' })).body.id);

    expect((await requestReturn([0, 1], { reason: 'damaged' })).body.refundUsd).toBe(36);
  });

  it('loses the delivery when the other return is rejected', async () => {
    const { operator, requestReturn } = await createReturnFixture();
    await requestReturn([2], { reason: 'damaged' });
    await requestReturn([0, 1], { reason: 'damaged' });

    await advanceReturn(operator, '1', ['rejected'], { reason: 'no_fault_found' });

    expect((await completeReturn(operator, '2')).refundUsd).toBe(30);
  });

  it('is recorded with its method, reference and credit note', async () => {
    const { operator, shopper, requestReturn } = await createReturnFixture();
    await requestReturn();

    const { payments, creditNotes } = await completeReturn(operator, '1', {
      refundMethod: 'whish',
      reference: 'WH-9',
    });

    expect(payments).toMatchObject([{ method: 'whish', reference: 'WH-9', amount: { usd: 10, lbp: 0 } }]);
    expect(await readPdfText(shopper, creditNotes[0].pdfUrl)).toMatch(/CN-000001.*\$10\.00.*Refunded/s);
  });

  it('needs a method', async () => {
    const { operator, requestReturn } = await createReturnFixture();
    await advanceReturn(operator, (await requestReturn()).body.id, ['approved']);

    await operator
      .post('/operator/returns/1/status')
      .send({ expectedStatus: 'approved', status: 'completed' })
      .expect(400);
  });

  it('is paid once when two operators complete the return', async () => {
    const { operator, requestReturn } = await createReturnFixture();
    await advanceReturn(operator, (await requestReturn()).body.id, ['approved']);
    const update = { expectedStatus: 'approved', status: 'completed', refundMethod: 'cash' };

    const responses = await Promise.all(
      [0, 1].map(() => operator.post('/operator/returns/1/status').send(update)),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  it('is corrected by a reversing row', async () => {
    const { server, operator, requestReturn } = await createReturnFixture();
    const { payments } = await completeReturn(operator, (await requestReturn()).body.id);

    await operator
      .post('/operator/returns/1/refund-corrections')
      .send({ paymentId: payments[0].id, refundMethod: 'omt' })
      .expect(200);

    expect(
      server.context.database.listRows(
        `SELECT method, cents FROM payments WHERE kind = 'refund' ORDER BY id`,
      ),
    ).toEqual([
      { method: 'cash', cents: 1000 },
      { method: 'cash', cents: -1000 },
      { method: 'omt', cents: 1000 },
    ]);
  });
});

describe('a return is refused', () => {
  it('for a unit that is already in a return', async () => {
    const { requestReturn } = await createReturnFixture();
    await requestReturn([2]);

    expect((await requestReturn().expect(409)).body.code).toBe('return_quantity_exceeded');
  });

  it.each([
    [14 * DAY_MS - 1, undefined],
    [14 * DAY_MS, 'return_window_closed'],
  ])('%i ms after delivery with code %s', async (ageMs, code) => {
    const { server, shopper, requestReturn } = await createReturnFixture();
    server.clock.advanceTime(ageMs);

    expect((await requestReturn([1], {}, signInAs(server, shopper.id))).body.code).toBe(code);
  });

  it("on another shopper's order", async () => {
    const { server, requestReturn } = await createReturnFixture();

    await requestReturn([1], {}, createShopper(server)).expect(404);
  });

  it('on an order that is not delivered', async () => {
    const { changeOrder, requestReturn } = await createReturnFixture();
    await changeOrder('revert-status', { expectedStatus: 'delivered', reason: 'marked_by_mistake' }).expect(
      200,
    );

    await requestReturn().expect(409);
  });
});

describe('the policy', () => {
  async function createStrictFixture() {
    const fixture = await createReturnFixture();
    const category = { name: { en: 'Fashion', ar: 'أزياء' }, sizeSupported: true, returnsOnlyIfFaulty: true };
    await fixture.operator.put('/operator/categories/fashion').send(category).expect(200);
    await fixture.operator.patch('/operator/settings').send({ returnWindowDays: 3 }).expect(200);
    return fixture;
  }

  it("is stated on a product, with its root category's flag", async () => {
    const { server } = await createStrictFixture();

    expect((await server.guest.get('/products/1')).body).toMatchObject({
      returnWindowDays: 3,
      returnsOnlyIfFaulty: true,
    });
  });

  it('stays as it was on an earlier order', async () => {
    const { readOrder, requestReturn } = await createStrictFixture();

    expect((await readOrder()).returnWindowDays).toBe(14);
    await requestReturn().expect(200);
  });

  it.each([
    ['changed_mind', 'return_reason_not_accepted'],
    ['damaged', undefined],
  ])('answers reason %s with code %s', async (reason, code) => {
    const { server, operator } = await createStrictFixture();
    const { shopper, order } = await placeTestOrder(server);
    await advanceOrder(operator, order.id, 'delivered');

    const { body } = await shopper
      .post(`/orders/${order.id}/returns`)
      .send({ lines: [{ lineId: order.lines[0].id, quantity: 1 }], reason });

    expect(body.code).toBe(code);
  });
});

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
