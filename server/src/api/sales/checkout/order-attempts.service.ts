import { hash } from 'node:crypto';
import { findStoredKey, upsertStoredKey } from '#api/platform/idempotency/idempotency.repository.js';
import { DAY_MS, getTimestamp } from '#clock.js';
import { ApiError } from '#http/api-error.js';
import type { StorageContext } from '#storage.js';
import type { Order } from '../orders/order.js';
import { findIdempotentRequest } from '../orders/orders.repository.js';
import { getOrder } from '../orders/orders.service.js';

// Far longer than a request can stay in flight.
const VOIDED_KEY_LIFETIME_MS = DAY_MS;

export interface OrderAttempt {
  userId: string;
  idempotencyKey: string;
}

function hashVoidedKey({ userId, idempotencyKey }: OrderAttempt): string {
  return hash('sha256', `voided-order:${userId}:${idempotencyKey}`);
}

function isKeyVoided({ database, clock }: StorageContext, attempt: OrderAttempt): boolean {
  return findStoredKey(database, hashVoidedKey(attempt), getTimestamp(clock)) !== undefined;
}

export function assertKeyIsNotVoided(context: StorageContext, attempt: OrderAttempt): void {
  if (isKeyVoided(context, attempt)) {
    throw new ApiError('invalid_state', 'Idempotency-Key was voided by POST /orders/resolve');
  }
}

/** Returns the attempt's order. If there is none it voids the key, so a request still in flight cannot create one. */
export function resolveOrderAttempt(context: StorageContext, attempt: OrderAttempt): Order | null {
  const { database, clock } = context;
  return database.runTransaction(() => {
    const request = findIdempotentRequest(database, attempt.userId, attempt.idempotencyKey);
    if (request !== undefined) {
      return getOrder(database, request.orderId);
    }
    if (!isKeyVoided(context, attempt)) {
      upsertStoredKey(database, {
        keyHash: hashVoidedKey(attempt),
        requestHash: '',
        recordId: '',
        expiresAt: getTimestamp(clock, VOIDED_KEY_LIFETIME_MS),
      });
    }
    return null;
  });
}
