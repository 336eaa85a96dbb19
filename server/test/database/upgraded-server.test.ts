import { mkdtempSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { describe, expect, it } from 'vitest';
import { cancelExpiredOrdersJob } from '#api/sales/order-limits/order-expiry.jobs.js';
import { DAY_MS } from '#clock.js';
import { DATABASE_FILE_NAME } from '#storage.js';
import { getVariantStock } from '../support/catalog.js';
import { readInvoiceText } from '../support/invoices.js';
import { createTestServer } from '../support/test-server.js';
import { createOperator, signInAs } from '../support/users.js';
import { createReleasedDatabase } from './released-database.js';

describe('a server that starts on a version 9 database', () => {
  async function startUpgradedServer(setupSql = '') {
    const dataDirectory = mkdtempSync(path.join(tmpdir(), 'wislet-test-'));
    (await createReleasedDatabase(path.join(dataDirectory, DATABASE_FILE_NAME))).connection
      .exec(setupSql)
      .close();
    const server = await createTestServer({ dataDirectory });
    server.runWorkerTasksInline();
    return { server, shopper: signInAs(server, '1') };
  }

  it('returns a stored order with its lines in order', async () => {
    const { shopper } = await startUpgradedServer();

    const { body } = await shopper.get('/orders/2').expect(200);

    expect(body).toMatchObject({
      lines: [
        { sku: 'SHIRT-L', qty: 1, unitPriceUsd: 12 },
        { sku: 'SHIRT-M', qty: 2, unitPriceUsd: 10.2 },
      ],
      totalUsd: 35.4,
      cashDue: { usd: 35, lbp: 35_000 },
    });
  });

  it('renders a stored invoice', async () => {
    const { shopper } = await startUpgradedServer();

    const text = await readInvoiceText(shopper, '2');

    expect(text).toMatch(
      /Wislet SAL.*L · SHIRT-L.*\$12\.00.*M · SHIRT-M.*\$20\.40.*\$35\.40.*\$35 \+ 35,000 LBP/s,
    );
  });

  it('restocks a stored order that is cancelled', async () => {
    const { server, shopper } = await startUpgradedServer();

    await shopper.post('/orders/2/cancel').expect(200);

    expect(getVariantStock(server, '1')).toBe(10);
  });

  it("keeps a stored order's delivery charge when a unit is cancelled", async () => {
    const { server, shopper } = await startUpgradedServer();
    const { lines } = (await shopper.get('/orders/2')).body;

    const { body } = await createOperator(server)
      .post('/operator/orders/2/line-cancellations')
      .send({ lines: [{ lineId: lines[0].id, quantity: 1 }], reason: 'shopper_request' });

    expect(body).toMatchObject({ deliveryUsd: 3, totalUsd: 23.4, creditNotes: [{ amountUsd: 12 }] });
  });

  it('never expires a stored order of an unverified account', async () => {
    const { server } = await startUpgradedServer();
    server.context.database.runStatement('UPDATE users SET phone = NULL');

    server.clock.advanceTime(30 * DAY_MS);
    await cancelExpiredOrdersJob.runJob(server.context, null);

    expect((await signInAs(server, '1').get('/orders/2')).body.status).toBe('placed');
  });

  it('returns a stored order for its Idempotency-Key', async () => {
    const { shopper } = await startUpgradedServer();

    const { body } = await shopper
      .post('/orders')
      .set('Idempotency-Key', 'order-key')
      .send({ addressId: '1', expectedTotalUsd: 35.4 });

    expect(body.id).toBe('2');
  });

  it('orders a stored cart under the next invoice number', async () => {
    const { shopper } = await startUpgradedServer();

    const { body } = await shopper
      .post('/orders')
      .set('Idempotency-Key', 'new-key')
      .send({ addressId: '1', expectedTotalUsd: 15 });

    expect(body.invoice.number).toBe('INV-000003');
  });

  it('finds a stored product in the console by a variant spelling', async () => {
    const { server } = await startUpgradedServer("UPDATE products SET title_ar = 'أحذية'");
    const operator = createOperator(server);

    const { body } = await operator.get('/operator/products').query({ q: 'احذيه' });

    expect(body.items).toMatchObject([{ id: '1' }]);
  });

  it.each([
    ['kirmizi', 'Kırmızı'],
    ['1.5l', 'Jug 1,5 L'],
  ])('finds by %s the stored title %s', async (q, title) => {
    const { server } = await startUpgradedServer(`UPDATE products SET title_en = '${title}'`);
    await server.runDueJobs();

    const { body } = await server.guest.get('/products').query({ q });

    expect(body.items).toMatchObject([{ id: '1' }]);
  });

  it('finds a stored product by text', async () => {
    const { server } = await startUpgradedServer();

    const { body } = await server.guest.get('/products').query({ q: 'linen' });

    expect(body.items).toMatchObject([{ id: '1' }]);
  });
});
