import { randomUUID } from 'node:crypto';
import type { Variant } from '#api/catalog/products/products.schema.js';
import { parseDeliveryRate } from '#api/sales/delivery/delivery.mapper.js';
import { updateDeliveryRate } from '#api/sales/delivery/delivery.repository.js';
import type { DeliveryRateResponse } from '#api/sales/delivery/delivery.schema.js';
import type { OrderResponse, OrderStatus } from '#api/sales/orders/orders.schema.js';
import { createTestVariant } from './catalog.js';
import type { TestServer } from './test-server.js';
import { createShopper, type TestUser } from './users.js';

export const TEST_ADDRESS = {
  recipientName: 'Test Recipient',
  governorate: 'beirut',
  city: 'Mar Mikhael',
  street: 'Armenia Street',
  building: 'Olive building',
  floor: '3',
  phone: '03 123 456',
};

const DELIVERY_PATH: OrderStatus[] = [
  'placed',
  'confirmed',
  'purchased_from_supplier',
  'in_transit',
  'arrived_lebanon',
  'out_for_delivery',
  'delivered',
];

export function setDeliveryRate(server: TestServer, rate: Partial<DeliveryRateResponse> = {}) {
  updateDeliveryRate(
    server.context.database,
    parseDeliveryRate({
      governorate: 'beirut',
      baseUsd: 3,
      perKgUsd: 0,
      available: true,
      ...rate,
    }),
  );
}

interface CheckoutOptions {
  shopper?: TestUser;
  variant?: Variant;
  quantity?: number;
  address?: Record<string, string>;
}

/** Fills a cart and adds an address whose delivery is a flat $3. submitOrder sends the total that the shopper saw. */
export async function prepareCheckout(server: TestServer, options: CheckoutOptions = {}) {
  const { shopper = createShopper(server), variant = createTestVariant(server), quantity = 1 } = options;
  const { body: address } = await shopper
    .post('/addresses')
    .send({ ...TEST_ADDRESS, ...options.address })
    .expect(200);
  setDeliveryRate(server, { governorate: address.governorate });
  const { body: cart } = await shopper
    .post('/cart/lines')
    .send({ variantId: variant.id, quantity })
    .expect(200);

  function submitOrder({
    expectedTotalUsd = cart.subtotalUsd + 3,
    idempotencyKey = randomUUID() as string,
  } = {}) {
    return shopper
      .post('/orders')
      .set('Idempotency-Key', idempotencyKey)
      .send({ addressId: address.id, expectedTotalUsd });
  }

  return { shopper, variant, address, cart, submitOrder };
}

export async function placeTestOrder(server: TestServer, options: CheckoutOptions = {}) {
  const { shopper, variant, submitOrder } = await prepareCheckout(server, options);
  const { body } = await submitOrder().expect(200);
  return { shopper, variant, order: body as OrderResponse };
}

/** Moves a placed order, step by step, to a status on the way to delivered. */
export async function advanceOrder(operator: TestUser, orderId: string, targetStatus: OrderStatus) {
  for (let index = 0; index < DELIVERY_PATH.indexOf(targetStatus); index++) {
    await operator
      .post(`/operator/orders/${orderId}/status`)
      .send({ expectedStatus: DELIVERY_PATH[index], status: DELIVERY_PATH[index + 1] })
      .expect(200);
  }
}
