import { updateShopperOrderLimit } from '#api/sales/order-limits/order-limits.repository.js';
import { getTimestamp } from '#clock.js';
import type { Database } from '#database/database.js';
import { requireFound } from '#http/api-error.js';
import { applyEdit, type Edit } from '#merging/edit-conflicts.js';
import { convertUsdToCents } from '#money.js';
import type { StorageContext } from '#storage.js';
import { deactivateAccount } from './deactivation.service.js';
import { findOperatorShopper, setSuspendedAt } from './shopper-accounts.repository.js';
import type { OperatorShopper, OrderLimit } from './shopper-accounts.schema.js';

export function getOperatorShopper(database: Database, shopperId: string): OperatorShopper {
  return requireFound(findOperatorShopper(database, shopperId), `shopper ${shopperId}`);
}

export function suspendShopper(context: StorageContext, shopperId: string): OperatorShopper {
  const { database, clock } = context;
  return database.runTransaction(() => {
    if (getOperatorShopper(database, shopperId).suspendedAt === null) {
      setSuspendedAt(database, shopperId, getTimestamp(clock));
      deactivateAccount(context, shopperId);
    }
    return getOperatorShopper(database, shopperId);
  });
}

export function reinstateShopper(database: Database, shopperId: string): OperatorShopper {
  return database.runTransaction(() => {
    const shopper = getOperatorShopper(database, shopperId);
    setSuspendedAt(database, shopperId, null);
    return { ...shopper, suspendedAt: null };
  });
}

export function getOrderLimit(database: Database, shopperId: string): OrderLimit {
  return { maxOpenOrderValueUsd: getOperatorShopper(database, shopperId).maxOpenOrderValueUsd };
}

export function editOrderLimit(
  database: Database,
  shopperId: string,
  edit: Edit<OrderLimit>,
): OperatorShopper {
  return database.runTransaction(() => {
    const { maxOpenOrderValueUsd } = applyEdit(getOrderLimit(database, shopperId), edit);
    updateShopperOrderLimit(database, shopperId, convertUsdToCents(maxOpenOrderValueUsd));
    return getOperatorShopper(database, shopperId);
  });
}
