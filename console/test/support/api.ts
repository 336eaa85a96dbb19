import { randomUUID } from 'node:crypto';
import axios, { type AxiosInstance } from 'axios';
import { inject } from 'vitest';
import { TEST_OPERATOR } from '../../../server/dev/test-logins';

function createClient(accessToken?: string) {
  return axios.create({
    baseURL: inject('serverUrl'),
    headers: accessToken ? { Authorization: `Bearer ${accessToken}` } : {},
    proxy: false,
  });
}

export const guest = createClient();

export const operator = createClient((await guest.post('/auth/password', TEST_OPERATOR)).data.accessToken);

// The tests share one server, and leave many orders of unverified shoppers unconfirmed.
await operator.patch('/operator/settings', { maxUnverifiedOrderCount: 100_000 });

export async function registerShopper() {
  const credentials = { email: `${randomUUID()}@wislet.test`, password: 'test-password' };
  const { data: session } = await guest.post('/auth/register', {
    ...credentials,
    displayName: 'Test Shopper',
  });
  return Object.assign(createClient(session.accessToken), { id: session.user.id, credentials });
}

export async function readLatestCode(recipient: string) {
  const { data: messages } = await guest.get('/dev/sent-messages');
  return messages.findLast((message) => message.to === recipient).text.match(/\d{6}/)[0];
}

/** By default the product has its own store and one $10 variant, size M, with stock 10. */
export async function createProduct(fields: object = {}) {
  const { data: store } = await operator.post('/operator/stores', { name: `Store ${randomUUID()}` });
  const { data: product } = await operator.post('/operator/products', {
    storeId: store.id,
    categoryId: 'tops',
    title: { en: 'Linen shirt', ar: 'قميص كتان' },
    variants: [{ options: { size: 'M' }, priceUsd: 10, stock: 10 }],
    ...fields,
  });
  return product;
}

/** The product has a $10 variant with stock 10 in each size. */
export function createSizedProduct(sizes: string[]) {
  return createProduct({ variants: sizes.map((size) => ({ options: { size }, priceUsd: 10, stock: 10 })) });
}

export function patchProduct(productId: string, update: object) {
  return operator.patch(`/operator/products/${productId}`, update);
}

export async function getProduct(productId: string) {
  return (await guest.get(`/products/${productId}`)).data;
}

export async function placeOrder(shopper: AxiosInstance, variantId: string, quantity = 1) {
  await operator.put('/operator/delivery-rates/beirut', { baseUsd: 3, perKgUsd: 0, available: true });
  const { data: address } = await shopper.post('/addresses', {
    recipientName: 'Test Recipient',
    governorate: 'beirut',
    city: 'Mar Mikhael',
    street: 'Armenia Street',
    building: 'Olive building',
    phone: '03 123 456',
  });
  const { data: cart } = await shopper.post('/cart/lines', { variantId, quantity });
  const body = { addressId: address.id, expectedTotalUsd: cart.subtotalUsd + 3 };
  return (await shopper.post('/orders', body, { headers: { 'Idempotency-Key': randomUUID() } })).data;
}

const DELIVERY_PATH = [
  'placed',
  'confirmed',
  'purchased_from_supplier',
  'in_transit',
  'arrived_lebanon',
  'out_for_delivery',
  'delivered',
];

/** Moves a placed order, step by step, to targetStatus. */
export async function advanceOrder(orderId: string, targetStatus: string) {
  for (let index = 0; index < DELIVERY_PATH.indexOf(targetStatus); index++) {
    await operator.post(`/operator/orders/${orderId}/status`, {
      expectedStatus: DELIVERY_PATH[index],
      status: DELIVERY_PATH[index + 1],
    });
  }
}
