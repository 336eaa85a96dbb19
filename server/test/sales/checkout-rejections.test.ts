import { describe, expect, it } from 'vitest';
import { setVariantColumn } from '../support/catalog.js';
import { placeTestOrder, prepareCheckout, setDeliveryRate } from '../support/orders.js';
import { createTestServer } from '../support/test-server.js';
import { createShopper } from '../support/users.js';

describe('a rejected order', () => {
  it('lists the line whose price rose', async () => {
    const server = await createTestServer();
    const { variant, submitOrder } = await prepareCheckout(server);
    setVariantColumn(server, variant.id, 'price_cents', 1200);

    const { body } = await submitOrder({ expectedTotalUsd: 15 });

    expect(body).toMatchObject({ status: 409, lines: [{ variantId: variant.id, issue: 'price_changed' }] });
  });

  it('is placed at the new price once the shopper accepts it', async () => {
    const server = await createTestServer();
    const { shopper, variant, cart, submitOrder } = await prepareCheckout(server);
    setVariantColumn(server, variant.id, 'price_cents', 1200);
    await shopper.patch(`/cart/lines/${cart.lines[0].id}`).send({ acceptedPriceUsd: 12 });

    const { body } = await submitOrder({ expectedTotalUsd: 15 });

    expect(body).toMatchObject({ status: 'placed', lines: [{ unitPriceUsd: 12 }] });
  });

  it('names an unavailable governorate', async () => {
    const server = await createTestServer();
    const { submitOrder } = await prepareCheckout(server);
    setDeliveryRate(server, { available: false });

    expect((await submitOrder()).body).toMatchObject({ status: 409, code: 'delivery_unavailable' });
  });

  it('reports a total that the shopper did not see', async () => {
    const server = await createTestServer();
    const { submitOrder } = await prepareCheckout(server);
    setDeliveryRate(server, { baseUsd: 4 });

    expect((await submitOrder()).body).toMatchObject({ status: 409, code: 'total_changed' });
  });

  it('is the sixth unconfirmed order of a shopper', async () => {
    const server = await createTestServer();
    const shopper = createShopper(server);
    for (let index = 0; index < 5; index++) {
      await placeTestOrder(server, { shopper });
    }
    const { submitOrder } = await prepareCheckout(server, { shopper });

    expect((await submitOrder()).body.code).toBe('placed_order_limit_reached');
  });

  it('leaves no gap in the invoice numbers', async () => {
    const server = await createTestServer();
    await placeTestOrder(server);
    const { submitOrder } = await prepareCheckout(server);
    await submitOrder({ expectedTotalUsd: 1 }).expect(409);

    expect((await submitOrder()).body.invoice.number).toBe('INV-000002');
  });
});
