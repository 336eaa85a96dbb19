import readExcelFile from 'read-excel-file/node';
import { describe, expect, it } from 'vitest';
import { calculateIncludedVatCents } from '#api/sales/totals/vat.js';
import { readInvoiceText, readPdfText } from '../support/invoices.js';
import { advanceOrder, cancelUnits, changeStatus, placeMultiLineOrder } from '../support/orders.js';
import { completeReturn } from '../support/returns.js';
import { createTestServer, type TestServer } from '../support/test-server.js';
import { createOperator, signInAs } from '../support/users.js';

const JANUARY = { from: '2027-01-01', to: '2027-01-31' };

/** $20 from one store at a cost of $12, $30 from another with no cost, and $6 of delivery. VAT is 11%. */
async function createReportFixture() {
  const server = await createTestServer();
  server.runWorkerTasksInline();
  const operator = createOperator(server);
  await operator
    .patch('/operator/settings')
    .send({ lbpPerUsd: 89_500, vatRatePercent: 11, vatNumber: '123-601' })
    .expect(200);
  const { shopper, order } = await placeMultiLineOrder(server, [{ quantity: 2 }, { priceCents: 3000 }]);

  async function dispatchOrder() {
    await advanceOrder(operator, order.id, 'out_for_delivery');
    await operator
      .patch(`/operator/order-lines/${order.lines[0].id}/purchase`)
      .send({ unitCostUsd: 6 })
      .expect(204);
  }

  async function deliverOrderAt(timestamp: string) {
    await dispatchOrder();
    server.clock.setTime(timestamp);
    await changeStatus(createOperator(server), order.id, 'out_for_delivery', 'delivered').expect(200);
  }

  /** Delivers on the 10th. On the 12th one unit is returned and restocked, and the courier keeps a $2 fee. */
  async function runMonth() {
    await deliverOrderAt('2027-01-10T10:00:00Z');
    server.clock.setTime('2027-01-12T10:00:00Z');
    const lines = [{ lineId: order.lines[0].id, quantity: 1 }];
    await signInAs(server, shopper.id)
      .post(`/orders/${order.id}/returns`)
      .send({ lines, reason: 'wrong_size' });
    await completeReturn(createOperator(server), '1', { refundMethod: 'omt', reference: '=SUM(A1)' });
    const settlement = { courierId: '1', orderIds: [order.id], receivedUsd: 54, receivedLbp: 0, feeUsd: 2 };
    await createOperator(server).post('/operator/settlements').send(settlement).expect(200);
  }

  return { server, operator, shopper, order, dispatchOrder, deliverOrderAt, runMonth };
}

async function readReport(server: TestServer, period = JANUARY) {
  return (await createOperator(server).get('/operator/sales-report').query(period).expect(200)).body;
}

describe('the report', () => {
  it('counts nothing for an order on its way', async () => {
    const { server, dispatchOrder } = await createReportFixture();
    await dispatchOrder();

    expect(await readReport(server)).toMatchObject({ salesUsd: 0, days: [] });
  });

  it('gives every total', async () => {
    const { server, runMonth } = await createReportFixture();
    await runMonth();

    expect(await readReport(server)).toMatchObject({
      orderCount: 1,
      salesUsd: 56,
      refundsUsd: 10,
      deliveryUsd: 6,
      costUsd: 6,
      courierFeesUsd: 2,
      vatUsd: 4.56,
      marginUsd: 33.44,
      uncostedLineCount: 1,
    });
  });

  it('counts a sale on its delivery and a refund on its completion', async () => {
    const { server, runMonth } = await createReportFixture();
    await runMonth();

    expect((await readReport(server)).days).toMatchObject([
      { date: '2027-01-10', salesUsd: 56, refundsUsd: 0 },
      { date: '2027-01-12', salesUsd: 0, refundsUsd: 10 },
    ]);
  });

  it('gives each store a row, and delivery its own', async () => {
    const { server, runMonth } = await createReportFixture();
    await runMonth();

    expect((await readReport(server)).stores).toMatchObject([
      { salesUsd: 30, orderCount: 1, uncostedLineCount: 1 },
      { salesUsd: 20, refundsUsd: 10 },
      { storeId: null, salesUsd: 6, courierFeesUsd: 2 },
    ]);
  });

  it.each([
    ['2027-01-31T21:59:59Z', 56],
    ['2027-01-31T22:00:00Z', 0],
  ])('counts a delivery at %s as $%i in January', async (timestamp, salesUsd) => {
    const { server, deliverOrderAt } = await createReportFixture();
    await deliverOrderAt(timestamp);

    expect((await readReport(server)).salesUsd).toBe(salesUsd);
  });

  it('drops a delivery that is reverted', async () => {
    const { server, operator, deliverOrderAt } = await createReportFixture();
    await deliverOrderAt('2027-01-08T08:10:00Z');

    await operator
      .post('/operator/orders/1/revert-status')
      .send({ expectedStatus: 'delivered', reason: 'marked_by_mistake' })
      .expect(200);

    expect((await readReport(server)).salesUsd).toBe(0);
  });

  it('follows a cost that is entered after delivery', async () => {
    const { server, operator, order, deliverOrderAt } = await createReportFixture();
    await deliverOrderAt('2027-01-08T08:10:00Z');

    await operator
      .patch(`/operator/order-lines/${order.lines[1].id}/purchase`)
      .send({ unitCostUsd: 20 })
      .expect(204);

    expect(await readReport(server)).toMatchObject({ costUsd: 32, uncostedLineCount: 0 });
  });

  it('counts the cost of a written-off line of a failed delivery', async () => {
    const { server, operator, order, dispatchOrder } = await createReportFixture();
    await dispatchOrder();
    await changeStatus(operator, order.id, 'out_for_delivery', 'delivery_failed', 'lost_or_damaged');

    await operator
      .post('/operator/orders/1/dispositions')
      .send({ lines: [{ lineId: order.lines[0].id, disposition: 'written_off' }] });

    expect(await readReport(server)).toMatchObject({ orderCount: 0, costUsd: 12, marginUsd: -12 });
  });

  it('returns 400 for a period that ends before it starts', async () => {
    const { operator } = await createReportFixture();

    await operator.get('/operator/sales-report').query({ from: '2027-01-02', to: '2027-01-01' }).expect(400);
  });
});

describe('the workbook', () => {
  async function readWorkbook() {
    const { server, runMonth } = await createReportFixture();
    await runMonth();
    const { body } = await createOperator(server)
      .get('/operator/sales-report/workbook')
      .query(JANUARY)
      .responseType('blob')
      .expect(200);
    return readExcelFile(body);
  }

  it('has rows that add up to each total', async () => {
    const [{ data: days }, , ...rowSheets] = await readWorkbook();
    const sumColumn = (header: unknown) =>
      rowSheets
        .flatMap(({ data: [headers, ...rows] }) =>
          rows.map((row) => Number(row[headers.indexOf(header as string)] ?? 0)),
        )
        .reduce((sum, value) => sum + value);

    for (const [index, header] of days[0].entries()) {
      if (!['Day', 'Orders', 'Margin (USD)'].includes(String(header))) {
        expect(sumColumn(header), String(header)).toBeCloseTo(Number(days.at(-1)![index]), 3);
      }
    }
  });

  it('keeps a reference that looks like a formula as text', async () => {
    const payments = (await readWorkbook()).find(({ sheet }) => sheet === 'Payments')!;

    expect(payments.data.flat()).toContain('=SUM(A1)');
  });
});

describe('VAT', () => {
  it.each([
    [11_100, 11, 1100],
    [5600, 11, 555],
    [1000, 7.5, 70],
    [1000, null, 0],
  ])('in %i cents at %s percent is %i cents', (amountCents, ratePercent, expectedCents) => {
    expect(calculateIncludedVatCents(amountCents, ratePercent)).toBe(expectedCents);
  });

  it('is on the invoice in dollars and pounds', async () => {
    const { shopper, order } = await createReportFixture();

    expect(await readInvoiceText(shopper, order.id)).toMatch(/123-601.*11% VAT.*\$5\.55.*496,725 LBP/s);
  });

  it("is on a credit note at the order's rate, after the setting has changed", async () => {
    const { operator, shopper, order } = await createReportFixture();
    await operator.patch('/operator/settings').send({ vatRatePercent: 12 }).expect(200);

    const { body } = await cancelUnits(operator, order);

    expect(await readPdfText(shopper, body.creditNotes[0].pdfUrl)).toMatch(/11% VAT.*\$1\.09/s);
  });

  it('needs a number with its rate', async () => {
    const { operator } = await createReportFixture();

    await operator.patch('/operator/settings').send({ vatNumber: '' }).expect(400);
  });
});
