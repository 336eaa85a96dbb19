import { describe, expect, it } from 'vitest';
import { DAY_MS } from '#clock.js';
import { createTestVariant, getVariantStock } from '../support/catalog.js';
import { readNotifications } from '../support/notifications.js';
import { createOrderFixture } from '../support/order-fixture.js';
import { advanceOrder, placeTestOrder, prepareCheckout } from '../support/orders.js';
import { createTestServer } from '../support/test-server.js';
import { createOperator, createShopper, signInAs, verifyPhone } from '../support/users.js';

const PHONE = '+96171111222';

async function createLimitFixture(phone: string | null = null) {
  const server = await createTestServer();
  const shopper = createShopper(server, { phone });
  async function prepareOrder(totalUsd: number) {
    const variant = createTestVariant(server, { priceCents: Math.round(totalUsd * 100) - 300 });
    return (await prepareCheckout(server, { shopper, variant })).submitOrder;
  }
  const submitOrder = async (totalUsd: number) => (await (await prepareOrder(totalUsd))()).body;
  return { server, shopper, operator: createOperator(server), prepareOrder, submitOrder };
}

describe('an account with no verified phone', () => {
  it('can order $200', async () => {
    const { submitOrder } = await createLimitFixture();

    expect((await submitOrder(200)).status).toBe('placed');
  });

  it('is asked for a code when its open orders would pass $200', async () => {
    const { submitOrder } = await createLimitFixture();
    await submitOrder(150);

    expect((await submitOrder(50.01)).code).toBe('phone_verification_required');
  });

  it('does not count its ended orders', async () => {
    const { operator, submitOrder } = await createLimitFixture();
    await advanceOrder(operator, (await submitOrder(150)).id, 'delivered');

    expect((await submitOrder(150)).status).toBe('placed');
  });

  it('places the same order once it has verified a phone', async () => {
    const { server, shopper, prepareOrder } = await createLimitFixture();
    const submitOrder = await prepareOrder(300);
    await submitOrder({ idempotencyKey: 'key' }).expect(409);

    await verifyPhone(server, shopper, PHONE);

    await submitOrder({ idempotencyKey: 'key' }).expect(200);
  });

  it('is asked for a code while too many unverified orders await confirmation', async () => {
    const { server, operator, prepareOrder } = await createLimitFixture();
    await operator.patch('/operator/settings').send({ maxUnverifiedOrderCount: 1 }).expect(200);
    const { order } = await placeTestOrder(server);
    const submitOrder = await prepareOrder(13);
    expect((await submitOrder()).body.code).toBe('phone_verification_required');

    await advanceOrder(operator, order.id, 'confirmed');

    await submitOrder().expect(200);
  });
});

describe('the limit on open orders', () => {
  it.each([PHONE, null])(
    'refuses $1,500.01 from an account with phone %s, and names the limit',
    async (phone) => {
      const { submitOrder } = await createLimitFixture(phone);

      expect(await submitOrder(1500.01)).toMatchObject({
        status: 409,
        code: 'open_order_limit_reached',
        limitUsd: 1500,
      });
    },
  );

  it.each([
    [5000, 2000, 'placed'],
    [50, 60, 409],
  ])(
    'of $%i for one shopper answers an order of $%i with status %s',
    async (maxOpenOrderValueUsd, totalUsd, expectedStatus) => {
      const { operator, shopper, submitOrder } = await createLimitFixture(PHONE);
      await operator
        .put(`/operator/shoppers/${shopper.id}/order-limit`)
        .send({ maxOpenOrderValueUsd })
        .expect(200);

      expect((await submitOrder(totalUsd)).status).toBe(expectedStatus);
    },
  );
});

describe("an unverified account's placed order", () => {
  async function createExpiryFixture() {
    const fixture = await createOrderFixture();
    const { server, order } = fixture;
    async function readStatusAfter(durationMs: number) {
      server.clock.advanceTime(durationMs);
      await server.runDueJobs();
      return (await createOperator(server).get(`/operator/orders/${order.id}`)).body.status;
    }
    return { ...fixture, readStatusAfter };
  }

  it('stays until the seventh day ends', async () => {
    const { readStatusAfter } = await createExpiryFixture();

    expect(await readStatusAfter(7 * DAY_MS - 1)).toBe('placed');
  });

  it('is then cancelled and restocked, and the shopper is told why', async () => {
    const { server, shopper, variant, readStatusAfter } = await createExpiryFixture();

    expect(await readStatusAfter(7 * DAY_MS)).toBe('cancelled');
    expect(getVariantStock(server, variant.id)).toBe(100);
    expect((await readNotifications(signInAs(server, shopper.id)))[0].body.en).toContain(
      "We couldn't confirm it",
    );
  });

  it('stays once it is confirmed', async () => {
    const { operator, order, readStatusAfter } = await createExpiryFixture();
    await advanceOrder(operator, order.id, 'confirmed');

    expect(await readStatusAfter(8 * DAY_MS)).toBe('confirmed');
  });

  it('stays once the account verifies a phone', async () => {
    const { server, shopper, readStatusAfter } = await createExpiryFixture();
    await verifyPhone(server, shopper, PHONE);

    expect(await readStatusAfter(8 * DAY_MS)).toBe('placed');
  });
});
