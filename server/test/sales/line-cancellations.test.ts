import { expect, it } from 'vitest';
import { getVariantStock } from '../support/catalog.js';
import { readInvoiceText, readPdfText } from '../support/invoices.js';
import { readNotifications } from '../support/notifications.js';
import { createMultiLineFixture } from '../support/order-fixture.js';
import { cancelUnits, placeTestOrder, setDeliveryRate } from '../support/orders.js';

// $20 + $30, and $3 + 2 kg × $2 of delivery: $57.
const LINES = [{ quantity: 2 }, { priceCents: 3000, weightGrams: 1000 }];

it('lowers the quantity, subtotal, delivery and total', async () => {
  const { operator, order } = await createMultiLineFixture(LINES);

  const { body } = await cancelUnits(operator, order).expect(200);

  expect(body).toMatchObject({
    lines: [{ qty: 1 }, { qty: 1 }],
    subtotalUsd: 40,
    deliveryUsd: 6,
    totalUsd: 46,
  });
});

it("recomputes delivery at the order's own rate", async () => {
  const { server, operator, order } = await createMultiLineFixture(LINES);
  setDeliveryRate(server, { governorate: 'north', baseUsd: 1, perKgUsd: 0 });

  expect((await cancelUnits(operator, order)).body.deliveryUsd).toBe(6);
});

it('leaves out a line with no units', async () => {
  const { operator, order } = await createMultiLineFixture(LINES);

  const { body } = await cancelUnits(operator, order, { quantity: 2 });

  expect(body.lines).toEqual([order.lines[1]]);
});

it('previews the amounts without changing the order', async () => {
  const { order, changeOrder, readOrder } = await createMultiLineFixture(LINES);

  const { body } = await changeOrder('line-cancellations/preview', {
    lines: [{ lineId: order.lines[0].id, quantity: 1 }],
  });

  expect(body).toMatchObject({ amounts: { deliveryUsd: 6, totalUsd: 46 }, cancelsOrder: false });
  expect((await readOrder()).totalUsd).toBe(57);
});

it.each([
  ['shopper_request', 99],
  ['supplier_unavailable', 0],
  ['lost_or_damaged', 98],
])('for reason %s leaves a stock of %i', async (reason, expectedStock) => {
  const { server, operator, order, variants } = await createMultiLineFixture(LINES);

  await cancelUnits(operator, order, { reason }).expect(200);

  expect(getVariantStock(server, variants[0].id)).toBe(expectedStock);
});

it('does not restock a variant that the supplier lacks when another order is cancelled', async () => {
  const { server, operator, order, variants } = await createMultiLineFixture(LINES);
  const other = await placeTestOrder(server, { variant: variants[0] });
  await cancelUnits(operator, order, { reason: 'supplier_unavailable' }).expect(200);

  await other.shopper.post(`/orders/${other.order.id}/cancel`).expect(200);

  expect(getVariantStock(server, variants[0].id)).toBe(0);
});

it('tells the shopper what was cancelled, why, and what to hand over', async () => {
  const { operator, shopper, order } = await createMultiLineFixture(LINES);

  await cancelUnits(operator, order, { reason: 'supplier_unavailable', note: 'Sorry!' });

  expect((await readNotifications(shopper))[0].body).toEqual({
    en: 'Cancelled from order W-10001: Linen shirt. The supplier no longer has it. The total is now $46.00: hand over $46. Sorry!',
    ar: 'ألغينا من الطلب W-10001: قميص كتان. نفدت الكمية لدى المورّد. صار المجموع $46.00، فجهّز $46. Sorry!',
  });
});

it('adds a timeline entry and no status change', async () => {
  const { operator, order } = await createMultiLineFixture(LINES);

  const { body } = await cancelUnits(operator, order);

  expect(body.statusHistory).toHaveLength(2);
  expect(body.timeline.at(-1)).toMatchObject({
    kind: 'lines_cancelled',
    lines: [{ quantity: 1 }],
    previousTotalUsd: 57,
    totalUsd: 46,
  });
});

it('issues a numbered credit note for each reduction', async () => {
  const { operator, order } = await createMultiLineFixture(LINES);
  await cancelUnits(operator, order);

  const { body } = await cancelUnits(operator, order);

  expect(body.creditNotes).toMatchObject([
    { number: 'CN-000001', amountUsd: 11 },
    { number: 'CN-000002', amountUsd: 11 },
  ]);
});

it('leaves the invoice as it was issued', async () => {
  const { server, operator, shopper, order } = await createMultiLineFixture(LINES);
  server.runWorkerTasksInline();
  const issuedText = await readInvoiceText(shopper, order.id);

  const { body } = await cancelUnits(operator, order);

  expect(body.invoice).toEqual(order.invoice);
  expect(await readInvoiceText(shopper, order.id)).toBe(issuedText);
});

it('renders the credit note with its invoice, lines and amounts', async () => {
  const { operator, shopper, order } = await createMultiLineFixture(LINES);
  const { body } = await cancelUnits(operator, order);

  const text = await readPdfText(shopper, body.creditNotes[0].pdfUrl);

  expect(text).toMatch(/Credit note.*CN-000001.*INV-000001.*Linen shirt.*\$10\.00.*\$1\.00.*\$11\.00/s);
});

it("returns 404 for another order's credit note", async () => {
  const { server, operator, order } = await createMultiLineFixture(LINES);
  await cancelUnits(operator, order);
  const other = await placeTestOrder(server);

  await other.shopper.get(`/orders/${other.order.id}/credit-notes/1`).expect(404);
});

it('cancels the order when no unit remains', async () => {
  const { operator, order } = await createMultiLineFixture([{}]);

  const { body } = await cancelUnits(operator, order);

  expect(body).toMatchObject({ status: 'cancelled', invoice: { isVoid: true }, creditNotes: [] });
});

it('returns 409 for the last unit of an order in transit', async () => {
  const { operator, order } = await createMultiLineFixture([{}], 'in_transit');

  expect((await cancelUnits(operator, order).expect(409)).body.code).toBe('invalid_transition');
});

it.each([
  ['arrived_lebanon', 200],
  ['out_for_delivery', 409],
  ['delivered', 409],
] as const)('in status %s returns %i', async (status, expectedStatusCode) => {
  const { operator, order } = await createMultiLineFixture(LINES, status);

  await cancelUnits(operator, order).expect(expectedStatusCode);
});

it('returns 409 when quantity exceeds the line', async () => {
  const { operator, order } = await createMultiLineFixture(LINES);

  await cancelUnits(operator, order, { quantity: 3 }).expect(409);
});

it('returns 400 for a line that is named twice', async () => {
  const { operator, order } = await createMultiLineFixture(LINES);
  const units = { lineId: order.lines[0].id, quantity: 2 };

  await cancelUnits(operator, order, { lines: [units, units] }).expect(400);
});

it('refuses the second of two operators who saw the same revision', async () => {
  const { operator, order, readOrder } = await createMultiLineFixture(LINES);
  const expectedRevision = (await readOrder()).revision;
  await cancelUnits(operator, order, { expectedRevision }).expect(200);

  expect((await cancelUnits(operator, order, { expectedRevision }).expect(409)).body.code).toBe(
    'order_changed',
  );
});
