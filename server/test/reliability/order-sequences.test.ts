import fc from 'fast-check';
import { expect, it } from 'vitest';
import type { Cart } from '#api/sales/cart/cart.js';
import type { Order } from '#api/sales/orders/order.js';
import { createTestVariant, getVariantStock } from '../support/catalog.js';
import { setDeliveryRate, TEST_ADDRESS } from '../support/orders.js';
import { createTestServer } from '../support/test-server.js';
import { createOperator, createShopper } from '../support/users.js';
import { expectBalancedLedger } from './ledger.js';
import { SEED, SEQUENCE_COUNT } from './settings.js';

const BASE_CENTS = 300;
const PER_KG_CENTS = 105;

/** variants and orders are the model: the stock, prices and totals that the server must have. */
async function createShop() {
  const server = await createTestServer();
  setDeliveryRate(server, { baseUsd: BASE_CENTS / 100, perKgUsd: PER_KG_CENTS / 100 });
  const variants = [500, 333, 1250].map((weightGrams) => {
    const fields = { weightGrams, priceCents: 1999, stock: 8 };
    const { id, productId } = createTestVariant(server, fields);
    return { id, productId, ...fields };
  });
  const shoppers = await Promise.all(
    [createShopper(server), createShopper(server)].map(async (client) => ({
      client,
      addressId: (await client.post('/addresses').send(TEST_ADDRESS)).body.id,
    })),
  );
  return { server, operator: createOperator(server), variants, shoppers, orders: [] as Order[] };
}

type Shop = Awaited<ReturnType<typeof createShop>>;
type Step = Shop & { shopper: Shop['shoppers'][number]; variant: Shop['variants'][number]; amount: number };

async function addToCart({ shopper, variant, amount }: Step) {
  const { status } = await shopper.client
    .post('/cart/lines')
    .send({ variantId: variant.id, quantity: 1 + (amount % 3) });
  expect(status).toBeOneOf([200, 409]);
}

async function resolveCartIssues({ shopper: { client } }: Step) {
  const cart: Cart = (await client.get('/cart')).body;
  for (const { id, issue, unitPriceUsd } of cart.lines) {
    if (issue === 'price_changed') {
      await client.patch(`/cart/lines/${id}`).send({ acceptedPriceUsd: unitPriceUsd }).expect(200);
    } else if (issue !== null) {
      await client.delete(`/cart/lines/${id}`).expect(200);
    }
  }
}

async function updateVariant({ operator, variant }: Step, fields: object) {
  await operator
    .patch(`/operator/products/${variant.productId}/variants`)
    .send({ variants: [{ id: variant.id, ...fields }] })
    .expect(200);
}

async function changePrice(step: Step) {
  await updateVariant(step, { priceUsd: step.amount / 100 });
  step.variant.priceCents = step.amount;
}

async function changeStock(step: Step) {
  const stock = step.amount % 10;
  await updateVariant(step, { stock, expectedStock: step.variant.stock });
  step.variant.stock = stock;
}

async function checkOut({ shopper: { client, addressId }, variants, orders }: Step) {
  const cart: Cart = (await client.get('/cart')).body;
  const lines = cart.lines.map((line) => ({
    ...line,
    variant: variants.find(({ id }) => id === line.variantId)!,
  }));
  const subtotalCents = lines.reduce((sum, line) => sum + line.quantity * line.variant.priceCents, 0);
  const weightGrams = lines.reduce((sum, line) => sum + line.quantity * line.variant.weightGrams, 0);
  const totalCents = subtotalCents + BASE_CENTS + Math.round((PER_KG_CENTS * weightGrams) / 1000);
  const hasChangedLine = lines.some(
    ({ quantity, addedPriceUsd, variant }) =>
      quantity > variant.stock || addedPriceUsd !== variant.priceCents / 100,
  );
  const submitOrder = () =>
    client
      .post('/orders')
      .set('Idempotency-Key', `order-${orders.length}`)
      .send({ addressId, expectedTotalUsd: totalCents / 100 });

  if (lines.length === 0 || hasChangedLine) {
    await submitOrder().expect(409);
    return;
  }
  const [first, repeated] = await Promise.all([submitOrder().expect(200), submitOrder().expect(200)]);
  expect(repeated.body).toEqual(first.body);
  orders.push({ ...first.body, totalUsd: totalCents / 100 });
  for (const { variant, quantity } of lines) {
    variant.stock -= quantity;
  }
}

/** In a third of the steps the shopper cancels at the same time as the operator acts. */
async function changeStatus({ operator, shoppers, variants, orders, amount }: Step) {
  if (orders.length === 0) {
    return;
  }
  const { id, userId, lines } = orders[amount % orders.length];
  const { status: expectedStatus, nextStatuses } = (await operator.get(`/operator/orders/${id}`)).body;
  const status = nextStatuses.at(amount % 5 === 0 ? -1 : 0) ?? 'cancelled';
  const owner = shoppers.find(({ client }) => client.id === userId)!.client;
  const responses = await Promise.all([
    ...(amount % 3 === 0 ? [owner.post(`/orders/${id}/cancel`)] : []),
    operator.post(`/operator/orders/${id}/status`).send({ status, expectedStatus, reason: 'Refused' }),
  ]);
  const acceptedResponses = responses.filter((response) => response.ok);
  expect(acceptedResponses).toHaveLength(nextStatuses.length === 0 ? 0 : 1);
  if (acceptedResponses[0]?.body.status === 'cancelled') {
    for (const { variantId, qty } of lines) {
      variants.find((variant) => variant.id === variantId)!.stock += qty;
    }
  }
}

const stepArbitrary = fc.record({
  runStep: fc.oneof(
    { weight: 2, arbitrary: fc.constantFrom(addToCart, checkOut, changeStatus) },
    fc.constantFrom(resolveCartIssues, changePrice, changeStock),
  ),
  shopperIndex: fc.nat(1),
  variantIndex: fc.nat(2),
  amount: fc.integer({ min: 1, max: 100_000 }),
});

it('keeps stock, money and invoice numbers balanced through any sequence of operations', async () => {
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { maxLength: 120, size: 'max' }),
    async (steps) => {
      const shop = await createShop();
      const { server, shoppers, variants, orders } = shop;
      const { database } = server.context;

      for (const { runStep, shopperIndex, variantIndex, amount } of steps) {
        await runStep({ ...shop, shopper: shoppers[shopperIndex], variant: variants[variantIndex], amount });

        expectBalancedLedger(database);
        expect(variants.map(({ id }) => getVariantStock(server, id))).toEqual(
          variants.map(({ stock }) => stock),
        );
        expect(database.listRows('SELECT total_cents / 100.0 AS totalUsd FROM orders ORDER BY id')).toEqual(
          orders.map(({ totalUsd }) => ({ totalUsd })),
        );
      }
    },
  );

  await fc.assert(property, { seed: SEED, numRuns: SEQUENCE_COUNT });
});
