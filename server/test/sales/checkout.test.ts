import { describe, expect, it } from 'vitest';
import { getOrder } from '#api/sales/orders/orders.service.js';
import {
  createTestProduct,
  createTestStore,
  createTestVariant,
  getVariantStock,
  setVariantColumn,
} from '../support/catalog.js';
import { placeTestOrder, prepareCheckout, setDeliveryRate, TEST_ADDRESS } from '../support/orders.js';
import { createTestServer, type TestServer } from '../support/test-server.js';
import { createOperator, createShopper } from '../support/users.js';

function createVariantWithLeadTime(
  server: TestServer,
  minLeadTimeDays: number | null,
  maxLeadTimeDays: number | null,
) {
  return createTestProduct(server, { storeId: createTestStore(server, { minLeadTimeDays, maxLeadTimeDays }) })
    .variants[0];
}

describe('a placed order', () => {
  it('decrements stock', async () => {
    const server = await createTestServer();

    const { variant } = await placeTestOrder(server, {
      variant: createTestVariant(server, { stock: 5 }),
      quantity: 2,
    });

    expect(getVariantStock(server, variant.id)).toBe(3);
  });

  it("goes to the chosen address, at that governorate's rate", async () => {
    const server = await createTestServer();
    const { shopper } = await prepareCheckout(server);
    setDeliveryRate(server, { governorate: 'north', baseUsd: 5 });
    const fields = {
      recipientName: 'Second Recipient',
      governorate: 'north',
      city: 'Tripoli',
      street: 'Mina Road',
      building: 'Cedar building',
      floor: '1',
      landmark: 'By the port',
      phone: '+96170123456',
    };
    const { body: address } = await shopper.post('/addresses').send(fields).expect(200);
    await shopper.post('/addresses').send(TEST_ADDRESS).expect(200);

    const { body } = await shopper
      .post('/orders')
      .set('Idempotency-Key', 'key')
      .send({ addressId: address.id, expectedTotalUsd: 15 });

    expect(body).toMatchObject({ addressSnapshot: fields, deliveryUsd: 5 });
  });

  it('charges the price and weight of every unit of every line', async () => {
    const server = await createTestServer();
    const { shopper, submitOrder } = await prepareCheckout(server, {
      variant: createTestVariant(server, { priceCents: 1999, weightGrams: 250 }),
      quantity: 2,
    });
    await shopper
      .post('/cart/lines')
      .send({ variantId: createTestVariant(server).id, quantity: 3 })
      .expect(200);
    setDeliveryRate(server, { perKgUsd: 2 });

    const { body } = await submitOrder({ expectedTotalUsd: 76.98 });

    expect(body).toMatchObject({ subtotalUsd: 69.98, deliveryUsd: 7, totalUsd: 76.98 });
  });

  it('keeps the delivery rate of its checkout', async () => {
    const server = await createTestServer();
    const { order } = await placeTestOrder(server);

    setDeliveryRate(server, { baseUsd: 9, perKgUsd: 9 });

    expect(getOrder(server.context.database, order.id).deliveryPricing).toEqual({
      baseCents: 300,
      perKgCents: 0,
    });
  });

  it('empties the cart', async () => {
    const { shopper } = await placeTestOrder(await createTestServer());

    expect((await shopper.get('/cart')).body.lines).toEqual([]);
  });

  it('keeps its price after the variant changes', async () => {
    const server = await createTestServer();
    const { shopper, variant, order } = await placeTestOrder(server);

    setVariantColumn(server, variant.id, 'price_cents', 9900);

    expect((await shopper.get(`/orders/${order.id}`)).body).toMatchObject({
      lines: [{ unitPriceUsd: 10 }],
      totalUsd: 13,
    });
  });

  it('rounds 3.00 + 1.05 × 0.5 kg half up to 3.53', async () => {
    const server = await createTestServer();
    const { submitOrder } = await prepareCheckout(server);
    setDeliveryRate(server, { baseUsd: 3, perKgUsd: 1.05 });

    const { body } = await submitOrder({ expectedTotalUsd: 13.53 });

    expect(body.deliveryUsd).toBe(3.53);
  });

  it('locks the cash amount at the rate of the day', async () => {
    const server = await createTestServer();
    const operator = createOperator(server);
    await operator.patch('/operator/settings').send({ lbpPerUsd: 89_500 });
    const { shopper, order } = await placeTestOrder(server, {
      variant: createTestVariant(server, { priceCents: 2040 }),
    });

    await operator.patch('/operator/settings').send({ lbpPerUsd: 150_000 });

    expect((await shopper.get(`/orders/${order.id}`)).body.cashDue).toEqual({ usd: 23, lbp: 35_000 });
  });

  it('asks for dollars only until the rate is set', async () => {
    const server = await createTestServer();

    const { order } = await placeTestOrder(server, {
      variant: createTestVariant(server, { priceCents: 2040 }),
    });

    expect(order.cashDue).toEqual({ usd: 23.4, lbp: 0 });
  });

  it("takes the slowest store's arrival window", async () => {
    const server = await createTestServer();
    const shopper = createShopper(server);
    await shopper
      .post('/cart/lines')
      .send({ variantId: createVariantWithLeadTime(server, 10, 14).id, quantity: 1 });

    const { order } = await placeTestOrder(server, {
      shopper,
      variant: createVariantWithLeadTime(server, 1, 2),
    });

    expect(order.arrivalWindow).toEqual({
      earliestAt: '2027-01-18T08:00:00.000Z',
      latestAt: '2027-01-22T08:00:00.000Z',
    });
  });

  it('has no arrival window when a store has no lead time', async () => {
    const server = await createTestServer();

    const { order } = await placeTestOrder(server, {
      variant: createVariantWithLeadTime(server, null, null),
    });

    expect(order.arrivalWindow).toBeNull();
  });
});
