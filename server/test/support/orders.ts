import { randomUUID } from 'node:crypto';
import type { VariantChange } from '#api/catalog/product-writer/variant-fields.js';
import type { Variant } from '#api/catalog/products/products.schema.js';
import { parseDeliveryRate } from '#api/sales/delivery/delivery.mapper.js';
import { updateDeliveryRate } from '#api/sales/delivery/delivery.repository.js';
import type { DeliveryRateResponse } from '#api/sales/delivery/delivery.schema.js';
import type { OrderResponse, OrderStatus } from '#api/sales/orders/orders.schema.js';
import { createTestProduct, createTestStore, createTestVariant } from './catalog.js';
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

export type TestLine = Partial<VariantChange> & { quantity?: number; isLocal?: boolean };

/** Gives each line its own store: a foreign one takes 10 to 14 days, and a local one 1 to 2. */
export async function fillCart(server: TestServer, shopper: TestUser, lines: TestLine[]) {
  const variants = [];
  for (const { quantity = 1, isLocal = false, ...fields } of lines) {
    const storeId = createTestStore(
      server,
      isLocal ? { isLocal, country: 'LB', minLeadTimeDays: 1, maxLeadTimeDays: 2 } : {},
    );
    const [variant] = createTestProduct(server, { storeId, variants: [fields] }).variants;
    await shopper.post('/cart/lines').send({ variantId: variant.id, quantity }).expect(200);
    variants.push(variant);
  }
  return variants;
}

/** Delivery is $3 plus $2 a kilogram. By default a line is one unit of $10 and 500 g. */
export async function placeMultiLineOrder(
  server: TestServer,
  lines: TestLine[],
  shopper = createShopper(server),
) {
  setDeliveryRate(server, { governorate: 'north', perKgUsd: 2 });
  const { body: address } = await shopper.post('/addresses').send({ ...TEST_ADDRESS, governorate: 'north' });
  const variants = await fillCart(server, shopper, lines);
  const { body: cart } = await shopper.get('/cart');
  const { body } = await shopper
    .post('/orders')
    .set('Idempotency-Key', randomUUID())
    .send({ addressId: address.id, expectedTotalUsd: cart.subtotalUsd + 3 + cart.totalWeightGrams / 500 })
    .expect(200);
  return { shopper, variants, order: body as OrderResponse };
}

export function changeStatus(
  operator: TestUser,
  orderId: string,
  expectedStatus: OrderStatus,
  status: OrderStatus,
  reason?: string,
) {
  return operator.post(`/operator/orders/${orderId}/status`).send({ expectedStatus, status, reason });
}

/** Cancels units of the order's first line. */
export function cancelUnits(
  operator: TestUser,
  order: OrderResponse,
  { quantity = 1, ...fields }: Record<string, unknown> = {},
) {
  return operator
    .post(`/operator/orders/${order.id}/line-cancellations`)
    .send({ lines: [{ lineId: order.lines[0].id, quantity }], reason: 'shopper_request', ...fields });
}

/** Moves a placed order, step by step, to a status on the way to delivered. */
export async function advanceOrder(operator: TestUser, orderId: string, targetStatus: OrderStatus) {
  for (let index = 0; index < DELIVERY_PATH.indexOf(targetStatus); index++) {
    await changeStatus(operator, orderId, DELIVERY_PATH[index], DELIVERY_PATH[index + 1]).expect(200);
  }
}
