import { describe, expect, it } from 'vitest';
import { createTestVariant, getVariantStock } from '../support/catalog.js';
import { prepareCheckout } from '../support/orders.js';
import { createTestServer } from '../support/test-server.js';

describe('concurrent and repeated requests', () => {
  it('sells the last 5 units to 5 of 50 shoppers', async () => {
    const server = await createTestServer();
    const variant = createTestVariant(server, { stock: 5 });
    const checkouts = await Promise.all(
      Array.from({ length: 50 }, () => prepareCheckout(server, { variant })),
    );

    const responses = await Promise.all(checkouts.map((checkout) => checkout.submitOrder()));

    expect(responses.map((response) => response.status).sort()).toEqual([
      ...Array(5).fill(200),
      ...Array(45).fill(409),
    ]);
    expect(getVariantStock(server, variant.id)).toBe(0);
  });

  it('returns the same order for a repeated Idempotency-Key', async () => {
    const { submitOrder } = await prepareCheckout(await createTestServer());
    const first = await submitOrder({ idempotencyKey: 'key' }).expect(200);

    const second = await submitOrder({ idempotencyKey: 'key' });

    expect(second.body).toEqual(first.body);
  });

  it('refuses an Idempotency-Key that was used with another total', async () => {
    const { submitOrder } = await prepareCheckout(await createTestServer());
    await submitOrder({ idempotencyKey: 'key' });

    const { body } = await submitOrder({ idempotencyKey: 'key', expectedTotalUsd: 99 });

    expect(body.code).toBe('idempotency_key_reused');
  });

  it('scopes an Idempotency-Key to its shopper', async () => {
    const server = await createTestServer();
    await (await prepareCheckout(server)).submitOrder({ idempotencyKey: 'key' });
    const { shopper, submitOrder } = await prepareCheckout(server);

    const { body } = await submitOrder({ idempotencyKey: 'key' });

    expect(body.userId).toBe(shopper.id);
  });
});
