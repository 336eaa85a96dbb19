import { getCourier } from '#api/sales/couriers/couriers.service.js';
import {
  type Collection,
  findCollection,
  setCollectionSettlement,
} from '#api/sales/payments/collections.repository.js';
import {
  insertPayment,
  listSettlementPayments,
  reversePayment,
} from '#api/sales/payments/payments.repository.js';
import { getTimestamp } from '#clock.js';
import type { Database } from '#database/database.js';
import { ApiError, createValidationError, requireFound } from '#http/api-error.js';
import { convertUsdToCents, formatCents } from '#money.js';
import type { StorageContext } from '#storage.js';
import {
  countSettlements,
  findSettlement,
  insertSettlement,
  markSettlementReversed,
  type Settlement,
  sumShortfall,
} from './settlements.repository.js';
import type { SettlementInput } from './settlements.schema.js';

export function getSettlement(database: Database, settlementId: string): Settlement {
  return requireFound(findSettlement(database, settlementId), `settlement ${settlementId}`);
}

function getHeldCollection(database: Database, courierId: string, orderId: string): Collection {
  const collection = findCollection(database, orderId);
  if (collection?.courierId !== courierId || collection.settlementId !== null) {
    throw new ApiError('cash_changed', `courier ${courierId} does not hold the cash of order ${orderId}`);
  }
  return collection;
}

function assertSettlementIsValid(database: Database, input: SettlementInput): void {
  const { courierId, orderIds, receivedUsd, receivedLbp, feeUsd, expectedSettlementCount } = input;
  const settlementCount = countSettlements(database, getCourier(database, courierId).id);
  if (expectedSettlementCount !== undefined && expectedSettlementCount !== settlementCount) {
    throw new ApiError(
      'cash_changed',
      `courier ${courierId} has ${settlementCount} settlements, expected ${expectedSettlementCount}`,
    );
  }
  if (orderIds.length === 0 && receivedUsd === 0 && receivedLbp === 0 && feeUsd === 0) {
    throw createValidationError('orderIds', 'must not be empty when every amount is 0');
  }
}

/** The courier keeps the fee out of the dollars that they hold: these orders', and any earlier shortfall. */
function assertFeeIsCovered(
  database: Database,
  { courierId, feeUsd }: SettlementInput,
  expectedCents: number,
): void {
  const heldCents = expectedCents + Math.max(0, sumShortfall(database, courierId).cents);
  if (convertUsdToCents(feeUsd) > heldCents) {
    throw createValidationError(
      'feeUsd',
      `must not exceed the ${formatCents(heldCents)} that it is kept out of`,
    );
  }
}

function recordSettlementPayments(database: Database, settlement: Settlement): void {
  const { id: settlementId, courierId, receivedCents, receivedLbp, feeCents, createdAt } = settlement;
  const common = { method: 'cash', reference: '', createdAt } as const;
  const links = { settlementId, courierId };
  insertPayment(
    database,
    { ...common, kind: 'handover', cents: receivedCents, lbp: receivedLbp, valueCents: null },
    links,
  );
  if (feeCents > 0) {
    insertPayment(
      database,
      { ...common, kind: 'courier_fee', cents: feeCents, lbp: 0, valueCents: feeCents },
      links,
    );
  }
}

export function createSettlement({ database, clock }: StorageContext, input: SettlementInput): Settlement {
  return database.runTransaction(() => {
    assertSettlementIsValid(database, input);
    const orderIds = [...new Set(input.orderIds)];
    const collections = orderIds.map((orderId) => getHeldCollection(database, input.courierId, orderId));
    const expectedCents = collections.reduce((sum, { cents }) => sum + cents, 0);
    assertFeeIsCovered(database, input, expectedCents);
    const settlementId = insertSettlement(database, {
      ...input,
      orderIds,
      expectedCents,
      expectedLbp: collections.reduce((sum, { lbp }) => sum + lbp, 0),
      receivedCents: convertUsdToCents(input.receivedUsd),
      feeCents: convertUsdToCents(input.feeUsd),
      createdAt: getTimestamp(clock),
    });
    orderIds.forEach((orderId) => setCollectionSettlement(database, orderId, settlementId));
    const settlement = getSettlement(database, settlementId);
    recordSettlementPayments(database, settlement);
    return settlement;
  });
}

/** Corrects a mistake: the payments get reversing rows, and the courier holds the orders' cash again. */
export function reverseSettlement({ database, clock }: StorageContext, settlementId: string): Settlement {
  return database.runTransaction(() => {
    const settlement = getSettlement(database, settlementId);
    if (settlement.reversedAt !== null) {
      throw new ApiError(
        'cash_changed',
        `settlement ${settlementId} was reversed at ${settlement.reversedAt}`,
      );
    }
    const reversedAt = getTimestamp(clock);
    markSettlementReversed(database, settlementId, reversedAt);
    listSettlementPayments(database, settlementId).forEach(({ id }) =>
      reversePayment(database, id, reversedAt),
    );
    settlement.orderIds.forEach((orderId) => setCollectionSettlement(database, orderId, null));
    return { ...settlement, reversedAt };
  });
}
