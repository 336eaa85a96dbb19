import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import * as api from 'wislet-client/api';
import { client } from 'wislet-client/apiClient';
import type { Order, OrderStatus, Product, Session } from 'wislet-client/types';
import { TEST_OPERATOR, TEST_SHOPPER } from '../../server/dev/test-logins.js';

const JOB_POLL_INTERVAL_MS = 500;

export interface Fixtures {
  /** Has the demo's history, and also a cart, a body profile, two new orders and a ticket. */
  shopper: Session;
  operatorToken: string;
  shirtId: string;
  shoesId: string;
  placedOrderId: string;
  shippedOrderId: string;
  ticketId: string;
  photo: Buffer;
  registerShopper: () => Promise<Session>;
  /** Returns a new shopper with an address and a cart. */
  prepareCheckout: () => Promise<Session>;
}

export async function findProduct(title: string): Promise<Product> {
  const [summary] = (await api.listProducts({ query: { q: title } })).data.items;
  return (await api.getProduct({ path: { id: summary?.id ?? '' } })).data;
}

async function registerShopper(): Promise<Session> {
  const body = {
    email: `${randomUUID().slice(0, 8)}@wislet.test`,
    password: randomUUID(),
    displayName: 'New Shopper',
  };
  return (await api.registerShopper({ body })).data;
}

export async function createAddress({ accessToken: auth, user }: Session): Promise<string> {
  const location = {
    governorate: 'beirut',
    city: 'Mar Mikhael',
    street: 'Armenia Street',
    building: 'Olive building',
  } as const;
  return (
    await api.createAddress({
      auth,
      body: { ...location, recipientName: user.displayName, floor: '3', phone: '03 123 456' },
    })
  ).data.id;
}

export async function fillCart({ accessToken: auth }: Session, products: Product[]): Promise<void> {
  for (const { variants } of products) {
    await api.addCartLine({
      auth,
      body: { variantId: variants.find(({ stock }) => stock > 0)?.id ?? '', quantity: 1 },
    });
  }
}

export async function placeOrder(session: Session, addressId: string, products: Product[]): Promise<Order> {
  const auth = session.accessToken;
  await fillCart(session, products);
  const cart = (await api.getCart({ auth })).data;
  const rate = (await api.listDeliveryRates()).data.items.find(({ governorate }) => governorate === 'beirut');
  const deliveryUsd =
    (rate?.baseUsd ?? 0) + Math.round(((rate?.perKgUsd ?? 0) * cart.totalWeightGrams) / 10) / 100;
  const body = { addressId, expectedTotalUsd: cart.subtotalUsd + deliveryUsd };
  return (await api.placeOrder({ auth, body, headers: { 'idempotency-key': randomUUID() } })).data;
}

/** Takes the usual next status until the order is in targetStatus. */
export async function advanceOrder(auth: string, id: string, targetStatus: OrderStatus): Promise<void> {
  const { status, nextStatuses } = (await api.getOperatorOrder({ auth, path: { id } })).data;
  if (status !== targetStatus) {
    const body = { expectedStatus: status, status: nextStatuses[0] ?? targetStatus };
    await api.changeOrderStatus({ auth, path: { id }, body });
    await advanceOrder(auth, id, targetStatus);
  }
}

async function waitForJobs(): Promise<void> {
  while ((await api.getHealth()).data.pendingJobCount > 0) {
    await sleep(JOB_POLL_INTERVAL_MS);
  }
}

export async function createFixtures(apiUrl: string): Promise<Fixtures> {
  client.setConfig({ baseURL: apiUrl });
  // Photo search and similar products need the demo images indexed.
  await waitForJobs();
  const shopper = (await api.signInWithPassword({ body: TEST_SHOPPER })).data;
  const operatorToken = (await api.signInWithPassword({ body: TEST_OPERATOR })).data.accessToken;
  const [shirt, shoes, cactus] = await Promise.all([
    findProduct('Linen shirt'),
    findProduct('Knit running shoes'),
    findProduct('Cactus'),
  ]);
  const addressId = (await api.listAddresses({ auth: shopper.accessToken })).data.items[0]?.id ?? '';

  const placedOrder = await placeOrder(shopper, addressId, [shirt]);
  const shippedOrder = await placeOrder(shopper, addressId, [shoes, cactus]);
  await advanceOrder(operatorToken, shippedOrder.id, 'in_transit');

  const auth = shopper.accessToken;
  await fillCart(shopper, [shoes, cactus]);
  await api.saveBodyProfile({
    auth,
    body: { heightCm: 176, weightKg: 72, chestCm: 96, waistCm: 82, footCm: 26.5 },
  });
  const ticket = (
    await api.createTicket({
      auth,
      body: { orderId: shippedOrder.id, message: 'Can the courier come after 5 pm?' },
    })
  ).data;
  await api.answerTicket({
    auth: operatorToken,
    path: { id: ticket.id },
    body: { text: 'Of course. The courier will call you first.' },
  });

  return {
    shopper,
    operatorToken,
    shirtId: shirt.id,
    shoesId: shoes.id,
    placedOrderId: placedOrder.id,
    shippedOrderId: shippedOrder.id,
    ticketId: ticket.id,
    photo: Buffer.from(await (await fetch(`${apiUrl}${shoes.images[0] ?? ''}?size=medium`)).arrayBuffer()),
    registerShopper,
    async prepareCheckout() {
      const session = await registerShopper();
      await createAddress(session);
      await fillCart(session, [shirt]);
      return session;
    },
  };
}
