import { describe, expect, it } from 'vitest';
import { prepareCheckout } from '../support/orders.js';
import { createTestServer } from '../support/test-server.js';

async function openCheckout() {
  const { shopper, address, cart } = await prepareCheckout(await createTestServer());
  const request = { addressId: address.id, expectedAddress: address, expectedTotalUsd: cart.subtotalUsd + 3 };
  return {
    editAddress: (fields: object) =>
      shopper
        .put(`/addresses/${address.id}`)
        .send({ ...address, ...fields })
        .expect(200),
    submitOrder: () => shopper.post('/orders').set('Idempotency-Key', 'key').send(request),
  };
}

describe('an order with expectedAddress', () => {
  it.each([{ street: 'Another Street' }, { phone: '+96171999888' }, { governorate: 'akkar' }])(
    'is refused after the edit %o',
    async (fields) => {
      const { editAddress, submitOrder } = await openCheckout();

      await editAddress(fields);

      expect((await submitOrder()).body).toMatchObject({ status: 409, code: 'address_changed' });
    },
  );

  it('is returned for its Idempotency-Key after a later edit', async () => {
    const { editAddress, submitOrder } = await openCheckout();
    const { body: order } = await submitOrder().expect(200);

    await editAddress({ street: 'Another Street' });

    expect((await submitOrder()).body).toEqual(order);
  });
});
