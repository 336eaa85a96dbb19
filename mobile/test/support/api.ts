import { randomInt, randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import axios from 'axios';
import type { Order, OrderStatus, Product } from 'wislet-client/types';

export const API_URL = process.env.TEST_API_URL;
export const TEST_PASSWORD = 'test-password';
export const TEST_PHOTO = readFileSync(path.join(__dirname, '../../assets/logo.png'));

/** The tests' own connection to the server, unaffected by the phone's. It resolves to response bodies. */
function createClient(accessToken?: string) {
  const client = axios.create({
    baseURL: API_URL,
    adapter: 'http',
    headers: { Authorization: accessToken && `Bearer ${accessToken}` },
  });
  client.interceptors.response.use(
    (response) => response.data,
    (error) =>
      Promise.reject(
        new Error(`${error.config.url}: ${JSON.stringify(error.response?.data ?? error.message)}`),
      ),
  );
  return client;
}

const guest = createClient();
export const operator = createClient(process.env.TEST_OPERATOR_TOKEN);

/** A word that no other test's data contains. */
export function createUniqueWord() {
  return Array.from({ length: 12 }, () => 'bcdfgjklmnpqrtvxz'[randomInt(17)]).join('');
}

export async function registerShopper(displayName = 'Test Shopper') {
  const email = `${randomUUID()}@wislet.test`;
  const { accessToken, refreshToken, user } = await guest.post('/auth/register', {
    email,
    password: TEST_PASSWORD,
    displayName,
  });
  return Object.assign(createClient(accessToken), {
    id: user.id,
    email,
    tokens: { accessToken, refreshToken, userId: user.id },
  });
}

export type TestShopper = Awaited<ReturnType<typeof registerShopper>>;

export async function readLatestCode(recipient: string) {
  const messages = await guest.get('/dev/sent-messages');
  return messages.findLast((message) => message.to === recipient).text.match(/\d{6}/)[0];
}

export function createUniquePhone() {
  return `+96176${randomInt(100_000, 1_000_000)}`;
}

export async function verifyPhone(shopper: TestShopper) {
  const phone = createUniquePhone();
  await shopper.post('/me/phone/request', { phone });
  await shopper.post('/me/phone/verify', { phone, code: await readLatestCode(phone) });
  return phone;
}

/** By default the product has one $10 variant of unknown weight. */
export async function createProduct({ variants = [{}], ...fields } = {}): Promise<Product> {
  const store = await operator.post('/operator/stores', {
    name: `Store ${createUniqueWord()}`,
    country: 'TR',
    isLocal: false,
    minLeadTimeDays: 10,
    maxLeadTimeDays: 14,
  });
  const { id } = await operator.post('/operator/products', {
    storeId: store.id,
    categoryId: 'tops',
    title: { en: 'Linen shirt', ar: 'قميص كتان' },
    variants: variants.map((variant) => ({ options: {}, priceUsd: 10, stock: 50, ...variant })),
    ...fields,
  });
  return guest.get(`/products/${id}`);
}

export async function createLocalProduct() {
  const store = await operator.post('/operator/stores', {
    name: `Store ${createUniqueWord()}`,
    country: 'LB',
    isLocal: true,
    minLeadTimeDays: 1,
    maxLeadTimeDays: 2,
  });
  return createProduct({ storeId: store.id });
}

export function addAddress(shopper: TestShopper, governorate = 'beirut') {
  return shopper.post('/addresses', {
    recipientName: 'Test Recipient',
    governorate,
    city: 'Test City',
    street: 'Test Street',
    building: 'Test Building',
    phone: '03123456',
  });
}

export function addToCart(shopper: TestShopper, product: Product, quantity = 1) {
  return shopper.post('/cart/lines', { variantId: product.variants[0].id, quantity });
}

/** Creates a shopper who orders one unit of each $10 product. */
export async function orderProducts(products: Product[]) {
  const shopper = await registerShopper();
  const address = await addAddress(shopper);
  for (const product of products) {
    await addToCart(shopper, product);
  }
  const order: Order = await shopper.post(
    '/orders',
    { addressId: address.id, expectedTotalUsd: 3 + 11 * products.length },
    { headers: { 'Idempotency-Key': randomUUID() } },
  );
  return { shopper, order };
}

/** Creates a shopper with one order of $14, moved through statuses by an operator. */
export async function createOrder(...statuses: OrderStatus[]) {
  const { shopper, order: placedOrder } = await orderProducts([await createProduct()]);
  let order = placedOrder;
  for (const status of statuses) {
    order = await changeOrderStatus(order, status);
  }
  return { shopper, order };
}

export function changeOrderStatus(order: Order, status: OrderStatus): Promise<Order> {
  return operator.post(`/operator/orders/${order.id}/status`, { status, expectedStatus: order.status });
}

/** Takes the usual next status until the order is in targetStatus. */
export async function advanceOrder({ id }: Order, targetStatus: OrderStatus) {
  let order = await operator.get(`/operator/orders/${id}`);
  while (order.status !== targetStatus) {
    await changeOrderStatus(order, order.nextStatuses[0]);
    order = await operator.get(`/operator/orders/${id}`);
  }
}
