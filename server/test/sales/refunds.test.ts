import { describe, expect, it } from 'vitest';
import { readPdfText } from '../support/invoices.js';
import { advanceReturn, completeReturn, createReturnFixture } from '../support/returns.js';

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

  it('keeps a paid delivery, and never pays it again, when the other return is rejected', async () => {
    const { operator, requestReturn } = await createReturnFixture();
    await requestReturn([2], { reason: 'damaged' });
    await requestReturn([0, 1], { reason: 'damaged' });
    await completeReturn(operator, '2');

    await advanceReturn(operator, '1', ['rejected'], { reason: 'photos_needed' });

    expect((await operator.get('/operator/returns/2')).body).toMatchObject({
      refundUsd: 36,
      payments: [{ amount: { usd: 36 } }],
      creditNotes: [{ amountUsd: 36 }],
    });
    expect((await requestReturn([2], { reason: 'damaged' })).body.refundUsd).toBe(20);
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

  it('names its return on the credit note', async () => {
    const { operator, shopper, requestReturn } = await createReturnFixture();
    await requestReturn();

    const { creditNotes } = await completeReturn(operator, '1');

    expect(await readPdfText(shopper, creditNotes[0].pdfUrl)).toContain('R-1001');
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
