import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { updateSettings } from '#api/accounts/settings/settings.repository.js';
import type { OrderStatus } from '#api/sales/orders/orders.schema.js';
import { createTestProduct, createTestStore } from '../../support/catalog.js';
import { setDeliveryRate, TEST_ADDRESS } from '../../support/orders.js';
import { createSeller } from '../../support/sellers.js';
import { createTestServer } from '../../support/test-server.js';
import { createOperator, createShopper, type TestUser } from '../../support/users.js';

const BASE_CENTS = 300;
const PER_KG_CENTS = 105;
export const COMMISSION_PERCENT = 12.5;

export interface ModelVariant {
  id: string;
  productId: string;
  isLocal: boolean;
  weightGrams: number;
  priceCents: number;
  stock: number;
  /** Set once the supplier lacks the variant. A cancellation never lifts the stock above it. */
  supplierStock?: number;
}

export interface ModelLine {
  id: string;
  variant: ModelVariant;
  quantity: number;
  priceCents: number;
  discountCents?: number;
  isPurchased?: boolean;
  isDisposed?: boolean;
}

export interface ModelOrder {
  id: string;
  owner: TestUser;
  /** Shared by the orders that come from one checkout. */
  agreement: { totalCents: number };
  lines: ModelLine[];
  deliveryCents: number;
  /** The status changes that are not reverted. */
  changes: { status: OrderStatus; isAttempt?: boolean; purchasedLines?: ModelLine[] }[];
  settlementId?: string;
  exchangedReturn?: ModelReturn;
}

/** A return of one unit. */
export interface ModelReturn {
  id: string;
  order: ModelOrder;
  line: ModelLine;
  isExchange: boolean;
  /** The unit's share of the coupon that paid for it. */
  discountCents: number;
  status: string;
  /** Stays set if a failed exchange reopens the return. */
  wasCompleted?: boolean;
}

/** variants and orders are the model: the stock, prices, statuses and totals that the server must have. */
export async function createShop() {
  const server = await createTestServer({ config: { rateLimitPerMinute: 1_000_000 } });
  setDeliveryRate(server, { baseUsd: BASE_CENTS / 100, perKgUsd: PER_KG_CENTS / 100 });
  updateSettings(server.context.database, {
    lbpPerUsd: 89_500,
    vatRatePercent: 11,
    commissionPercent: COMMISSION_PERCENT,
    maxPlacedOrderCount: 1000,
    maxOpenOrderValueUsd: 10_000_000,
    maxUnverifiedOrderValueUsd: 10_000_000,
    maxUnverifiedOrderCount: 1000,
  });
  const variants = [500, 333, 1250].map((weightGrams, index): ModelVariant => {
    const fields = { weightGrams, priceCents: 1999, stock: 30 };
    const isLocal = index === 0;
    const storeId = createTestStore(server, { isLocal });
    const [{ id, productId }] = createTestProduct(server, { storeId, variants: [fields] }).variants;
    return { id, productId, isLocal, ...fields };
  });
  const shoppers = await Promise.all(
    [createShopper(server), createShopper(server)].map(async (client) => ({
      client,
      addressId: (await client.post('/addresses').send(TEST_ADDRESS)).body.id,
    })),
  );
  return {
    server,
    operator: createOperator(server),
    seller: createSeller(server, '1'),
    variants,
    shoppers,
    orders: [] as ModelOrder[],
    returns: [] as ModelReturn[],
    payouts: [] as { id: string; cents: number; isReversed: boolean }[],
    settlementIds: [] as string[],
  };
}

export type Shop = Awaited<ReturnType<typeof createShop>>;

export interface Step extends Shop {
  shopper: Shop['shoppers'][number];
  variant: ModelVariant;
  /** The source of the step's other choices. */
  amount: number;
  /** Notes that the step's request was accepted or refused. */
  recordOutcome: (isAccepted: boolean) => void;
}

export interface OrderStep extends Step {
  order: ModelOrder;
  line: ModelLine;
}

export function sumBy<Item>(items: Item[], getValue: (item: Item) => number) {
  return items.reduce((sum, item) => sum + getValue(item), 0);
}

export function getWeightGrams(lines: Pick<ModelLine, 'variant' | 'quantity'>[]) {
  return sumBy(lines, (line) => line.quantity * line.variant.weightGrams);
}

export function getDeliveryCents(lines: Pick<ModelLine, 'variant' | 'quantity'>[]) {
  return BASE_CENTS + Math.round((PER_KG_CENTS * getWeightGrams(lines)) / 1000);
}

export function getTotalCents({
  lines,
  deliveryCents,
  exchangedReturn,
}: Pick<ModelOrder, 'lines' | 'deliveryCents' | 'exchangedReturn'>) {
  return exchangedReturn
    ? 0
    : sumBy(lines, (line) => line.quantity * line.priceCents - (line.discountCents ?? 0)) + deliveryCents;
}

/** Returns the share of discountCents that leaves with takenCount of unitCount units. */
export function getTakenDiscountCents(discountCents: number, unitCount: number, takenCount: number) {
  return discountCents - Math.round((discountCents * (unitCount - takenCount)) / unitCount);
}

export function getStatus(order: ModelOrder) {
  return order.changes.at(-1)!.status;
}

/** Sends the request twice at once under one key. A forbidden request must get 409 and write nothing. */
export async function sendTwice(
  step: Step,
  client: TestUser,
  path: string,
  body: object,
  isAllowed: boolean,
) {
  const { connection } = step.server.context.database;
  const contentBefore = isAllowed ? undefined : connection.serialize();
  const key = randomUUID();
  const sendRequest = () => client.post(path).set('Idempotency-Key', key).send(body);

  const [first, second] = await Promise.all([sendRequest(), sendRequest()]);

  expect(first.status, `${path}: ${first.text}`).toBeOneOf(isAllowed ? [200, 204] : [409]);
  expect(second.body).toEqual(first.body);
  expect(contentBefore?.equals(connection.serialize())).not.toBe(false);
  step.recordOutcome(isAllowed);
  return first.body;
}
