import { notifyStoreMembers } from '#api/catalog/stores/store-members.service.js';
import { getStore } from '#api/catalog/stores/stores.service.js';
import { insertPayment, reversePayment } from '#api/sales/payments/payments.repository.js';
import { getTimestamp } from '#clock.js';
import type { Database } from '#database/database.js';
import { ApiError, requireFound } from '#http/api-error.js';
import { convertUsdToCents } from '#money.js';
import type { StorageContext } from '#storage.js';
import { getEarnings } from './earnings.repository.js';
import type { Payout, PayoutInput } from './earnings.schema.js';
import { createPayoutMessage } from './payouts.messages.js';
import { findPayout } from './payouts.repository.js';

export function getPayout(database: Database, payoutId: string): Payout {
  return requireFound(findPayout(database, payoutId), `payout ${payoutId}`);
}

function announcePayout(context: StorageContext, payoutId: string): Payout {
  const payout = getPayout(context.database, payoutId);
  notifyStoreMembers(context, payout.storeId, { target: 'seller/earnings', ...createPayoutMessage(payout) });
  return payout;
}

export function recordPayout(context: StorageContext, storeId: string, input: PayoutInput): Payout {
  const { database, clock } = context;
  return database.runTransaction(() => {
    const createdAt = getTimestamp(clock);
    const { payableUsd, paidUsd } = getEarnings(database, getStore(database, storeId).id, createdAt);
    const { amountUsd, method, reference, expectedPaidUsd = paidUsd } = input;
    const cents = convertUsdToCents(amountUsd);
    if (convertUsdToCents(expectedPaidUsd) !== convertUsdToCents(paidUsd)) {
      throw new ApiError(
        'balance_changed',
        `store ${storeId} has paidUsd ${paidUsd}, expected ${expectedPaidUsd}`,
      );
    }
    if (cents > convertUsdToCents(payableUsd)) {
      throw new ApiError('balance_changed', `amountUsd ${amountUsd} exceeds payableUsd ${payableUsd}`);
    }
    const payment = {
      kind: 'payout',
      method,
      cents,
      lbp: 0,
      valueCents: cents,
      reference,
      createdAt,
    } as const;
    return announcePayout(context, insertPayment(database, payment, { storeId }));
  });
}

export function reversePayout(context: StorageContext, payoutId: string): Payout {
  const { database, clock } = context;
  return database.runTransaction(() => {
    if (getPayout(database, payoutId).isReversed) {
      throw new ApiError('balance_changed', `payout ${payoutId} is already reversed`);
    }
    reversePayment(database, payoutId, getTimestamp(clock));
    return announcePayout(context, payoutId);
  });
}
