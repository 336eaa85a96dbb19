import { TOTP } from 'otpauth';
import { type Clock, DAY_MS, getTimestamp, MINUTE_MS } from '#clock.js';
import type { AppContext } from '#context.js';
import type { Database } from '#database/database.js';
import { ApiError, createLimitError, createValidationError } from '#http/api-error.js';
import type { StorageContext } from '#storage.js';
import { getUser } from '../users/users.repository.js';
import { findSecondFactor, saveSecondFactor } from './second-factors.repository.js';

// From this many consecutive failures on, each locks the factor for twice as long, starting at a minute.
const LOCKING_FAILURE_COUNT = 5;

/** Returns the time step of code, which may be one before or after the current one. */
function findTimeStep(clock: Clock, secret: string, code: string): number | undefined {
  const totp = new TOTP({ secret });
  const timestamp = clock.getTimeMs();
  const stepOffset = totp.validate({ token: code, timestamp, window: 1 });
  return stepOffset === null ? undefined : totp.counter({ timestamp }) + stepOffset;
}

function getLockExpiry(clock: Clock, failureCount: number): string | null {
  const lockDurationMs = Math.min(DAY_MS, MINUTE_MS * 2 ** (failureCount - LOCKING_FAILURE_COUNT));
  return failureCount < LOCKING_FAILURE_COUNT ? null : getTimestamp(clock, lockDurationMs);
}

export function isSecondFactorMissing({ database, config }: AppContext, userId: string): boolean {
  const isExempt = config.secondFactorExemptEmails.includes(getUser(database, userId).email ?? '');
  return !isExempt && findSecondFactor(database, userId) === undefined;
}

/** Stores nothing, so that no other session of the account can read a secret before it is enabled. */
export function generateSecondFactorSecret(
  database: Database,
  userId: string,
): { secret: string; uri: string } {
  const totp = new TOTP({ issuer: 'Wislet', label: getUser(database, userId).email ?? userId });
  return { secret: totp.secret.base32, uri: totp.toString() };
}

/** Enabling the same secret again changes nothing. Only the reset-second-factor command replaces a secret. */
export function enableSecondFactor(
  { database, clock }: StorageContext,
  userId: string,
  { secret, code }: { secret: string; code: string },
): void {
  database.assertInTransaction();
  const storedSecret = findSecondFactor(database, userId)?.secret;
  if (storedSecret === secret) {
    return;
  }
  if (storedSecret !== undefined) {
    throw new ApiError('invalid_state', 'this operator already has another second factor');
  }
  const lastTimeStep = findTimeStep(clock, secret, code);
  if (lastTimeStep === undefined) {
    throw createValidationError(
      'code',
      'the code does not match this key; if the page was reloaded, scan the key again',
    );
  }
  saveSecondFactor(database, userId, { secret, lastTimeStep, failureCount: 0, lockedUntil: null });
}

/** Passes for a user without a second factor. Call it outside a transaction, so that a failure stays counted. */
export function verifySecondFactor(
  { database, clock }: StorageContext,
  userId: string,
  code: string | undefined,
): void {
  const factor = findSecondFactor(database, userId);
  if (factor === undefined) {
    return;
  }
  if (code === undefined) {
    throw new ApiError('second_factor_required', 'this account needs secondFactorCode');
  }
  const remainingLockMs =
    factor.lockedUntil === null ? 0 : Date.parse(factor.lockedUntil) - clock.getTimeMs();
  if (remainingLockMs > 0) {
    throw createLimitError('rate_limited', 'secondFactorCode was wrong too often', remainingLockMs);
  }
  const timeStep = findTimeStep(clock, factor.secret, code);
  if (timeStep === undefined || timeStep <= factor.lastTimeStep) {
    const failureCount = factor.failureCount + 1;
    saveSecondFactor(database, userId, {
      ...factor,
      failureCount,
      lockedUntil: getLockExpiry(clock, failureCount),
    });
    throw new ApiError('invalid_second_factor', 'secondFactorCode is wrong or already used');
  }
  saveSecondFactor(database, userId, {
    ...factor,
    lastTimeStep: timeStep,
    failureCount: 0,
    lockedUntil: null,
  });
}
