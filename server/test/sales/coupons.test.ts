import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { updateSettings } from '#api/accounts/settings/settings.repository.js';
import { readNotifications } from '../support/notifications.js';
import {
  advanceOrder,
  cancelUnits,
  fillCart,
  setDeliveryRate,
  TEST_ADDRESS,
  type TestLine,
} from '../support/orders.js';
import { createTestServer } from '../support/test-server.js';
import { createOperator, createShopper } from '../support/users.js';

/** Delivery is $3 plus $2 a kilogram. By default a line is one unit of $10 and 500 g, in its own store. */
async function createFixture(couponFields: object = {}) {
  const server = await createTestServer();
  const operator = createOperator(server);
  setDeliveryRate(server, { perKgUsd: 2 });
  await operator
    .post('/operator/coupons')
    .send({ code: 'AHLA10', kind: 'percent', value: 10, ...couponFields })
    .expect(200);

  async function prepareCart(lines: TestLine[] = [{}], { shopper = createShopper(server), phone = '' } = {}) {
    const { body: address } = await shopper
      .post('/addresses')
      .send({ ...TEST_ADDRESS, phone: phone || `71${shopper.id.padStart(6, '0')}` });
    await fillCart(server, shopper, lines);
    const request = { addressId: address.id, couponCode: 'AHLA10' };
    return {
      shopper,
      previewCoupon: async (fields = {}) =>
        (
          await shopper
            .post('/cart/coupon-preview')
            .send({ ...request, ...fields })
            .expect(200)
        ).body,
      placeOrder: (expectedTotalUsd = 13, fields = {}) =>
        shopper
          .post('/orders')
          .set('Idempotency-Key', randomUUID())
          .send({ ...request, expectedTotalUsd, ...fields }),
    };
  }
  return { server, operator, prepareCart };
}

describe('the discount', () => {
  it.each([
    [
      { kind: 'percent', value: 12.5 },
      { discountUsd: 2.5, deliveryUsd: 5 },
    ],
    [
      { kind: 'amount', value: 7 },
      { discountUsd: 7, deliveryUsd: 5 },
    ],
    [
      { kind: 'amount', value: 50 },
      { discountUsd: 20, deliveryUsd: 5 },
    ],
    [
      { kind: 'percent', value: 10, storeId: '1' },
      { discountUsd: 1, deliveryUsd: 5 },
    ],
    [{ kind: 'free_delivery' }, { discountUsd: 0, deliveryUsd: 0 }],
    [
      { kind: 'free_delivery', storeId: '1' },
      { discountUsd: 0, deliveryUsd: 4 },
    ],
  ])('of %o on two $10 lines is %o', async (fields, expectedAmounts) => {
    const { operator, prepareCart } = await createFixture();
    const { placeOrder } = await prepareCart([{}, {}]);
    await operator
      .post('/operator/coupons')
      .send({ code: 'OTHER', ...fields })
      .expect(200);

    const { body } = await placeOrder(20 - expectedAmounts.discountUsd + expectedAmounts.deliveryUsd, {
      couponCode: 'OTHER',
    });

    expect(body).toMatchObject(expectedAmounts);
  });

  it('is divided over the lines to the cent', async () => {
    const { placeOrder } = await (
      await createFixture({ kind: 'amount', value: 10 })
    ).prepareCart([{}, {}, {}]);

    const { body } = await placeOrder(26);

    expect(body.lines.map((line) => line.discountUsd)).toEqual([3.34, 3.33, 3.33]);
  });

  it('is shared by two linked orders', async () => {
    const { previewCoupon } = await (
      await createFixture({ kind: 'amount', value: 5 })
    ).prepareCart([{ isLocal: true }, {}]);

    expect((await previewCoupon()).localFirst).toMatchObject([{ discountUsd: 2.5 }, { discountUsd: 2.5 }]);
  });

  it('is not refunded with a return', async () => {
    const { operator, prepareCart } = await createFixture();
    const { shopper, placeOrder } = await prepareCart();
    await advanceOrder(operator, (await placeOrder()).body.id, 'delivered');

    const { body } = await shopper
      .post('/orders/1/returns')
      .send({ lines: [{ lineId: '1', quantity: 1 }], reason: 'wrong_size' });

    expect(body.refundUsd).toBe(9);
  });
});

describe("one store's free delivery", () => {
  it.each([
    { cancelledQuantity: 1, expectedDeliveryUsd: 4 },
    { cancelledQuantity: 2, expectedDeliveryUsd: 0 },
  ])(
    "stays free when $cancelledQuantity of another store's 2 units are cancelled",
    async ({ cancelledQuantity, expectedDeliveryUsd }) => {
      const { operator, prepareCart } = await createFixture();
      const { placeOrder } = await prepareCart([{ quantity: 2 }, {}]);
      await operator
        .post('/operator/coupons')
        .send({ code: 'FREE', kind: 'free_delivery', storeId: '2' })
        .expect(200);
      const { body: order } = await placeOrder(35, { couponCode: 'FREE' }).expect(200);

      const { body } = await cancelUnits(operator, order, { quantity: cancelledQuantity }).expect(200);

      expect(body.deliveryUsd).toBe(expectedDeliveryUsd);
    },
  );
});

describe('a code', () => {
  it('is read however it is typed', async () => {
    const { previewCoupon } = await (await createFixture()).prepareCart();

    expect((await previewCoupon({ couponCode: ' ahla ١٠\u200f' })).refusal).toBeNull();
  });

  it.each([
    [{ code: 'OTHER' }, 'unknown'],
    [{ startsAt: '2027-01-09' }, 'not_started'],
    [{ endsAt: '2027-01-07' }, 'ended'],
    [{ minSubtotalUsd: 10.01 }, 'below_minimum'],
  ])('with %o is refused as %s', async (fields, expectedRefusal) => {
    const { previewCoupon, placeOrder } = await (await createFixture(fields)).prepareCart();

    expect((await previewCoupon()).refusal).toBe(expectedRefusal);
    expect((await placeOrder()).body.code).toBe('coupon_not_applicable');
  });

  it('works to the end of its last day in Beirut', async () => {
    const { operator } = await createFixture({ endsAt: '2027-01-08' });

    expect((await operator.get('/operator/coupons/1')).body.endsAt).toBe('2027-01-08T21:59:59.999Z');
  });
});

describe('a use', () => {
  it('goes to 5 of 50 shoppers who race for the last 5', async () => {
    const { server, prepareCart } = await createFixture({ maxUseCount: 5 });
    updateSettings(server.context.database, { maxUnverifiedOrderCount: 100 });
    const carts = await Promise.all(Array.from({ length: 50 }, () => prepareCart()));

    const responses = await Promise.all(carts.map(({ placeOrder }) => placeOrder()));

    expect(responses.filter(({ ok }) => ok)).toHaveLength(5);
  });

  it('is one for each account', async () => {
    const { prepareCart } = await createFixture();
    const { shopper, placeOrder } = await prepareCart();
    await placeOrder().expect(200);

    await (await prepareCart([{}], { shopper, phone: '03 999 999' })).placeOrder().expect(409);
  });

  it('is one for each delivery phone', async () => {
    const { prepareCart } = await createFixture();
    await (await prepareCart([{}], { phone: '03 999 999' })).placeOrder().expect(200);

    await (await prepareCart([{}], { phone: '+961 3 999999' })).placeOrder().expect(409);
  });

  it('is not spent by a refused order', async () => {
    const { placeOrder } = await (await createFixture()).prepareCart();
    await placeOrder(99).expect(409);

    await placeOrder().expect(200);
  });

  it('comes back once both linked orders are cancelled', async () => {
    const { operator, prepareCart } = await createFixture();
    const { shopper, placeOrder } = await prepareCart([{ isLocal: true }, {}]);
    await placeOrder(26, { deliverLocalItemsFirst: true }).expect(200);
    await shopper.post('/orders/1/cancel').expect(200);
    expect((await operator.get('/operator/coupons/1')).body.useCount).toBe(1);

    await shopper.post('/orders/2/cancel').expect(200);

    expect((await operator.get('/operator/coupons/1')).body.useCount).toBe(0);
  });
});

it("shows an offer's recipient its coupon", async () => {
  const { server, operator } = await createFixture();
  const shopper = createShopper(server);
  const text = { en: 'Sale', ar: 'حسم' };
  await operator
    .post('/operator/broadcasts')
    .send({ kind: 'offer', title: text, body: text, target: 'coupons/1' })
    .expect(200);
  await server.runDueJobs();

  const [{ target }] = await readNotifications(shopper);

  expect((await shopper.get(`/${target}`)).body.code).toBe('AHLA10');
});
