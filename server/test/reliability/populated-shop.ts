import { onTestFinished } from 'vitest';
import { getProduct } from '#api/catalog/products/products.service.js';
import { insertStoreMember } from '#api/catalog/stores/store-members.repository.js';
import { sendNotification } from '#api/platform/notifications/notifications.service.js';
import type { OrderResponse, OrderStatus } from '#api/sales/orders/orders.schema.js';
import { getTimestamp } from '#clock.js';
import { upsertFailedJob } from '#jobs/failed-jobs.repository.js';
import { buildShopifyCsv, createImportFixture } from '../catalog/imports/import-helpers.js';
import { createTestProduct } from '../support/catalog.js';
import { uploadTestImage } from '../support/images.js';
import {
  advanceOrder,
  cancelUnits,
  changeStatus,
  placeMultiLineOrder,
  placeTestOrder,
  prepareCheckout,
} from '../support/orders.js';
import { createTestComment, createTestPost, reportTestPost } from '../support/posts.js';
import { completeReturn } from '../support/returns.js';
import type { TestServer } from '../support/test-server.js';
import { createShopper, type TestUser } from '../support/users.js';

export const SELLER_APPLICATION = {
  businessName: 'Cedar Soap',
  category: 'beauty',
  governorate: 'north',
  phone: '03 123 456',
  description: 'Olive oil soap',
};

async function createShopperRecords(server: TestServer, shopper: TestUser) {
  const [variant] = createTestProduct(server, { variants: [{ options: { size: 'M' } }] }).variants;
  const { submitOrder } = await prepareCheckout(server, { shopper, variant });
  const idempotencyKey = `key-${shopper.id}`;
  const { body: order } = await submitOrder({ idempotencyKey }).expect(200);
  const { body: collection } = await shopper
    .post('/wishlist/collections')
    .send({ name: 'Summer' })
    .expect(200);
  await shopper.put(`/wishlist/items/${variant.productId}`).send({ collectionId: collection.id }).expect(204);
  await shopper.put('/stores/1/follow').expect(204);
  await shopper.put('/body-profile').send({ heightCm: 180, weightKg: 75 }).expect(200);
  await shopper.post('/products/1/ask').send({ text: 'How much is it?' }).expect(200);
  const deviceToken = `device-${shopper.id}`;
  await shopper.post('/device-tokens').send({ token: deviceToken, platform: 'ios' }).expect(204);

  const [photoUrl, supportPhotoUrl, logoUrl] = await Promise.all(
    (['post', 'support', 'logo'] as const).map((purpose) => uploadTestImage(shopper, purpose)),
  );
  const { post } = await createTestPost(server, shopper, { photoUrl });
  await createTestComment(shopper, post.id);
  await shopper
    .post('/tickets')
    .send({ orderId: order.id, message: 'Where is it?', photos: [supportPhotoUrl] })
    .expect(200);
  return {
    idempotencyKey,
    deviceToken,
    collectionId: collection.id,
    photoUrl,
    supportPhotoUrl,
    logoUrl,
  };
}

/** Returns an order in each state that some change of an order needs. */
async function createChangeableOrders(server: TestServer, operator: TestUser, shopper: TestUser) {
  async function placeOrderInStatus(status: OrderStatus) {
    const { order } = await placeMultiLineOrder(server, [{ quantity: 3 }, {}], shopper);
    await advanceOrder(operator, order.id, status);
    return order;
  }
  const reducedOrder = await placeOrderInStatus('confirmed');
  await cancelUnits(operator, reducedOrder).expect(200);
  const dispatchedOrder = await placeOrderInStatus('out_for_delivery');
  const failedOrder = await placeOrderInStatus('in_transit');
  await changeStatus(operator, failedOrder.id, 'in_transit', 'delivery_failed', 'Refused').expect(200);
  const deliveredOrder = await placeOrderInStatus('delivered');
  return { reducedOrder, dispatchedOrder, failedOrder, deliveredOrder };
}

/** Return 1 is requested, return 2 is refunded, and one more unit can be returned. */
async function createReturns(operator: TestUser, shopper: TestUser, { id, lines: [line] }: OrderResponse) {
  const returnRequest = { lines: [{ lineId: line.id, quantity: 1 }], reason: 'damaged' };
  await shopper.post(`/orders/${id}/returns`).send(returnRequest).expect(200);
  await shopper.post(`/orders/${id}/returns`).send(returnRequest).expect(200);
  const { payments } = await completeReturn(operator, '2');
  await operator
    .post('/operator/settlements')
    .send({ courierId: '1', orderIds: [], receivedUsd: 1, receivedLbp: 0 })
    .expect(200);
  return { returnInput: { path: { id }, body: returnRequest }, refundPaymentId: payments[0].id };
}

/** Makes owner the seller of store 1, with a line to prepare, a submitted change, a payout and more that is payable. */
async function createSellerRecords(server: TestServer, operator: TestUser, owner: TestUser) {
  const { database } = server.context;
  insertStoreMember(database, '1', owner.id);
  const [variant] = getProduct(database, '1').variants;
  async function placeOrderInStatus(status: OrderStatus) {
    const { order } = await placeTestOrder(server, { variant });
    await advanceOrder(operator, order.id, status);
    return order;
  }
  await placeOrderInStatus('delivered');
  database.runStatement('UPDATE earning_entries SET payable_at = created_at');
  const { body: payout } = await operator
    .post('/operator/stores/1/payouts')
    .send({ amountUsd: 1, method: 'cash' })
    .expect(200);
  await owner
    .patch('/seller/products/1')
    .send({ title: { en: 'Linen top' } })
    .expect(200);
  return {
    payoutId: payout.id,
    sellerLineId: (await placeOrderInStatus('confirmed')).lines[0].id,
    sellerImageUrl: await uploadTestImage(owner, 'product'),
  };
}

/** Gives owner a review, a product request and an offer with a coupon. */
async function createReviewAndOffer(
  server: TestServer,
  operator: TestUser,
  owner: TestUser,
  order: OrderResponse,
) {
  const text = { en: '10% off', ar: 'حسم 10%' };
  await owner.put(`/products/${order.lines[0].productId}/review`).send({ rating: 4 }).expect(200);
  await owner.post('/product-requests').send({ link: 'example.com/shoes' }).expect(200);
  await operator.post('/operator/coupons').send({ code: 'TEN', kind: 'percent', value: 10 }).expect(200);
  sendNotification(server.context, {
    userId: owner.id,
    kind: 'offer',
    target: 'coupons/1',
    title: text,
    body: text,
  });
}

async function addCartLine(shopper: TestUser) {
  const { body: cart } = await shopper.post('/cart/lines').send({ variantId: '1', quantity: 1 }).expect(200);
  return cart.lines[0].id;
}

async function fillOperatorQueues(server: TestServer, operator: TestUser) {
  await createShopper(server).post('/seller-applications').send(SELLER_APPLICATION).expect(200);
  await reportTestPost(server, (await createTestPost(server)).post.id, 3);
  await createShopper(server).delete('/me').expect(204);
  upsertFailedJob(server.context.database, {
    type: 'send_delivery_sms',
    payload: '{"orderId":"1"}',
    error: 'timeout',
    failedAt: getTimestamp(server.clock),
  });
  await operator.post('/operator/stores/1/standard-size-guides').expect(200);
  const text = { en: 'Sale', ar: 'تخفيضات' };
  await operator.post('/operator/broadcasts').send({ kind: 'offer', title: text, body: text }).expect(200);
}

/** A shop with records of every kind. `owner` has the returned identifiers, and record 1 of any other kind. */
export async function createPopulatedShop(registerCleanup = onTestFinished) {
  const { server, operator, previewCsv } = await createImportFixture({}, registerCleanup);
  const [owner, otherShopper] = [createShopper(server), createShopper(server)];
  const ownerRecords = await createShopperRecords(server, owner);
  await createShopperRecords(server, otherShopper);
  const orders = await createChangeableOrders(server, operator, owner);
  const returns = await createReturns(operator, owner, orders.deliveredOrder);
  const sellerRecords = await createSellerRecords(server, operator, owner);
  insertStoreMember(server.context.database, '2', otherShopper.id);
  await createReviewAndOffer(server, operator, owner, orders.deliveredOrder);
  const cartLineId = await addCartLine(owner);
  await addCartLine(otherShopper);
  await fillOperatorQueues(server, operator);
  await previewCsv(buildShopifyCsv({})).expect(200);
  const productImageUrl = await uploadTestImage(operator, 'product');

  /** Undoes the writes of sendRequests. The server's own transactions become savepoints meanwhile. */
  async function runAndRollBack<Result>(sendRequests: () => Promise<Result>) {
    const { connection } = server.context.database;
    connection.exec('BEGIN');
    try {
      return await sendRequests();
    } finally {
      connection.exec('ROLLBACK');
    }
  }

  return {
    server,
    operator,
    owner,
    otherShopper,
    ...ownerRecords,
    ...orders,
    ...returns,
    ...sellerRecords,
    cartLineId,
    productImageUrl,
    runAndRollBack,
  };
}

export type PopulatedShop = Awaited<ReturnType<typeof createPopulatedShop>>;
