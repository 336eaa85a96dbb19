import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { expect, it } from 'vitest';
import { DAY_MS } from '#clock.js';
import { uploadTestImage } from '../../support/images.js';
import { readInvoiceText } from '../../support/invoices.js';
import { advanceOrder, prepareCheckout } from '../../support/orders.js';
import { createTestComment, createTestPost } from '../../support/posts.js';
import { createTestServer, type TestServer } from '../../support/test-server.js';
import { createOperator, createShopper, type TestUser } from '../../support/users.js';

const MARKER = 'zqxmarker';
const MARKER_PHONE = '+96171987654';
const MARKER_HEIGHT_CM = 177.654321;

async function placeFailedOrder(server: TestServer, shopper: TestUser) {
  const textFields = ['recipientName', 'city', 'street', 'building', 'floor', 'landmark'];
  const address = { ...Object.fromEntries(textFields.map((field) => [field, MARKER])), phone: MARKER_PHONE };
  const { submitOrder } = await prepareCheckout(server, { shopper, address });
  const { body: order } = await submitOrder({ idempotencyKey: MARKER }).expect(200);
  const operator = createOperator(server);
  await advanceOrder(operator, order.id, 'in_transit');
  await operator.post(`/operator/orders/${order.id}/notes`).send({ text: MARKER }).expect(204);
  await operator.post(`/operator/shoppers/${shopper.id}/notes`).send({ text: MARKER }).expect(204);
  await operator.put('/operator/phone-blocks').send({ phone: MARKER_PHONE, isBlocked: true }).expect(200);
  await operator
    .post(`/operator/orders/${order.id}/arrival-revisions`)
    .send({ arrival: { earliestDate: '2027-02-01', latestDate: '2027-02-01' }, note: MARKER })
    .expect(200);
  await operator
    .post(`/operator/orders/${order.id}/status`)
    .send({ expectedStatus: 'in_transit', status: 'delivery_failed', reason: MARKER })
    .expect(200);
  return order;
}

async function useShoppingFeatures(
  shopper: TestUser,
  { productId, variantId, storeId }: Record<string, string>,
) {
  await shopper.post('/cart/lines').send({ variantId, quantity: 1 }).expect(200);
  await shopper.post('/device-tokens').send({ token: MARKER, platform: 'ios' }).expect(204);
  await shopper.put('/body-profile').send({ heightCm: MARKER_HEIGHT_CM, weightKg: 70 }).expect(200);
  await shopper.post('/wishlist/collections').send({ name: MARKER }).expect(200);
  await shopper.put(`/wishlist/items/${productId}`).expect(204);
  await shopper.put(`/stores/${storeId}/follow`).expect(204);
  await shopper.post(`/products/${productId}/views`).expect(204);
  await shopper.post(`/products/${productId}/ask`).send({ text: MARKER }).expect(200);
  await shopper.get('/products').query({ q: MARKER }).expect(200);
}

async function useSocialFeatures(server: TestServer, shopper: TestUser) {
  const { author, post } = await createTestPost(server);
  const photoUrl = await uploadTestImage(shopper, 'post');
  const { post: ownPost } = await createTestPost(server, shopper, { caption: MARKER, photoUrl });
  await createTestComment(author, ownPost.id);
  await createTestComment(shopper, post.id, MARKER);
  await shopper.put(`/posts/${post.id}/like`).expect(204);
  await shopper.post(`/posts/${post.id}/reports`).send({ reason: MARKER }).expect(204);
  await shopper.put(`/shoppers/${author.id}/follow`).expect(204);
  await shopper.put(`/shoppers/${createShopper(server).id}/block`).expect(204);
}

async function contactOperators(server: TestServer, shopper: TestUser, orderId: string) {
  const photos = [await uploadTestImage(shopper, 'support')];
  const { body: ticket } = await shopper
    .post('/tickets')
    .send({ orderId, message: MARKER, photos })
    .expect(200);
  await createOperator(server)
    .post(`/operator/tickets/${ticket.id}/replies`)
    .send({ text: MARKER })
    .expect(200);
  const logoUrl = await uploadTestImage(shopper, 'logo');
  const business = { businessName: MARKER, description: MARKER, phone: MARKER_PHONE, logoUrl };
  await shopper
    .post('/seller-applications')
    .send({ ...business, category: 'home', governorate: 'north' })
    .expect(200);
}

async function createMarkedShopper() {
  const server = await createTestServer();
  const shopper = createShopper(server, {
    displayName: MARKER,
    email: `${MARKER}@wislet.test`,
    phone: MARKER_PHONE,
  });
  const order = await placeFailedOrder(server, shopper);
  await useShoppingFeatures(shopper, order.lines[0]);
  await useSocialFeatures(server, shopper);
  await contactOperators(server, shopper, order.id);

  async function eraseAccount() {
    await shopper.delete('/me').expect(204);
    server.clock.advanceTime(DAY_MS);
    await server.runDueJobs();
  }

  return { server, order, eraseAccount };
}

function listDataFiles(server: TestServer) {
  return readdirSync(server.context.dataDirectory, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => path.join(entry.parentPath, entry.name));
}

/** Searches the bytes of every data file, which include every table and the write-ahead log. */
function countStoredMarkers(server: TestServer) {
  const heightBytes = Buffer.alloc(8);
  heightBytes.writeDoubleBE(MARKER_HEIGHT_CM);
  const storedBytes = Buffer.concat(listDataFiles(server).map((filePath) => readFileSync(filePath)));
  return [MARKER, MARKER_PHONE, heightBytes].filter((marker) => storedBytes.includes(marker)).length;
}

it('leaves no marker in the bytes of the data directory or in the log', async () => {
  const { server, eraseAccount } = await createMarkedShopper();
  expect(countStoredMarkers(server)).toBe(3);

  await eraseAccount();

  expect(countStoredMarkers(server)).toBe(0);
  expect(server.logLines.join()).not.toContain(MARKER);
});

it('leaves no uploaded file', async () => {
  const { server, eraseAccount } = await createMarkedShopper();

  await eraseAccount();

  expect(listDataFiles(server).filter((filePath) => filePath.endsWith('.webp'))).toEqual([]);
});

it("keeps the order's amounts without the marker", async () => {
  const { server, order, eraseAccount } = await createMarkedShopper();

  await eraseAccount();

  const operator = createOperator(server);
  const { body, text } = await operator.get(`/operator/orders/${order.id}`).expect(200);
  expect(body).toMatchObject({ userId: null, totalUsd: 13, lines: order.lines });
  expect(text).not.toContain(MARKER);
});

it("keeps the invoice's total without the marker", async () => {
  const { server, order, eraseAccount } = await createMarkedShopper();
  const markerPattern = new RegExp(`${MARKER}|${MARKER_PHONE.slice(1)}`);
  expect(await readInvoiceText(createOperator(server), order.id)).toMatch(markerPattern);

  await eraseAccount();

  const invoiceText = await readInvoiceText(createOperator(server), order.id);
  expect(invoiceText).toContain('$13.00');
  expect(invoiceText).not.toMatch(markerPattern);
});

it('cascades from users in every table but orders, coupon uses, media, the audit log and the authors of notes', async () => {
  const { context } = await createTestServer();

  const tables = context.database.listRows(
    `SELECT name FROM sqlite_schema, pragma_foreign_key_list(name)
     WHERE type = 'table' AND "table" = 'users' AND on_delete <> 'CASCADE' ORDER BY name`,
  );

  expect(tables).toEqual([
    { name: 'audit_entries' },
    { name: 'coupon_uses' },
    { name: 'media' },
    { name: 'operator_notes' },
    { name: 'orders' },
  ]);
});
