import { randomInt } from 'node:crypto';
import { DAY_MS, getTimestamp, MINUTE_MS, SECOND_MS } from '#clock.js';
import type { AppContext } from '#context.js';
import type { Database } from '#database/database.js';
import { ApiError } from '#http/api-error.js';
import { hashWithSecretKey } from './hashes.js';
import {
  type CodeChannel,
  incrementCodeAttemptCount,
  insertVerificationCode,
  listRecipientCodes,
  markCodeUsed,
} from './verification-codes.repository.js';

const CODE_DIGIT_COUNT = 6;
const CODE_LIFETIME_MS = 10 * MINUTE_MS;
const RESEND_DELAY_MS = 60 * SECOND_MS;
const MAX_ATTEMPT_COUNT = 5;
const MAX_DAILY_CODE_COUNT = 5;

/** Creates a code for recipient, a phone or an email. It replaces the recipient's earlier code. */
export function issueVerificationCode(
  context: AppContext,
  channel: CodeChannel,
  recipient: string,
): { id: string; code: string } {
  const { database, clock } = context;
  return database.runTransaction(() => {
    const recipientHash = hashWithSecretKey(context, recipient);
    const recentCodes = listRecipientCodes(database, recipientHash, getTimestamp(clock, -DAY_MS));
    if (recentCodes.length >= MAX_DAILY_CODE_COUNT) {
      throw new ApiError(
        'code_limit_reached',
        `at most ${MAX_DAILY_CODE_COUNT} codes a day are sent to one recipient`,
      );
    }
    const [latestCode] = recentCodes;
    const remainingDelayMs = latestCode
      ? Date.parse(latestCode.createdAt) + RESEND_DELAY_MS - clock.getTimeMs()
      : 0;
    if (remainingDelayMs > 0) {
      const retryAfterSeconds = Math.ceil(remainingDelayMs / SECOND_MS);
      throw new ApiError(
        'code_requested_too_soon',
        `the next code can be requested in ${retryAfterSeconds} s`,
        {
          retryAfterSeconds,
        },
      );
    }

    const code = String(randomInt(10 ** CODE_DIGIT_COUNT)).padStart(CODE_DIGIT_COUNT, '0');
    const codeHash = hashWithSecretKey(context, `${recipient}:${code}`);
    return {
      id: insertVerificationCode(database, {
        channel,
        recipientHash,
        codeHash,
        createdAt: getTimestamp(clock),
      }),
      code,
    };
  });
}

/** Returns the id of recipient's code, or throws. Call it outside a transaction, so that a failed attempt stays counted. */
export function verifyCode(context: AppContext, recipient: string, code: string): number {
  const { database, clock } = context;
  const recipientHash = hashWithSecretKey(context, recipient);
  const [latestCode] = listRecipientCodes(database, recipientHash, getTimestamp(clock, -CODE_LIFETIME_MS));
  if (
    latestCode === undefined ||
    latestCode.codeHash === null ||
    latestCode.attemptCount >= MAX_ATTEMPT_COUNT
  ) {
    throw createInvalidCodeError();
  }
  if (latestCode.codeHash !== hashWithSecretKey(context, `${recipient}:${code}`)) {
    incrementCodeAttemptCount(database, latestCode.id);
    throw createInvalidCodeError(MAX_ATTEMPT_COUNT - latestCode.attemptCount - 1);
  }
  return latestCode.id;
}

/** Commits with the write that the code authorises, so a failed write leaves the code valid. */
export function consumeVerifiedCode(database: Database, codeId: number): void {
  database.assertInTransaction();
  if (!markCodeUsed(database, codeId)) {
    throw createInvalidCodeError();
  }
}

/** With a remainingAttemptCount of 0, only a new code can succeed. */
export function createInvalidCodeError(remainingAttemptCount = 0): ApiError {
  return new ApiError('invalid_code', `code is wrong, expired, used, or past ${MAX_ATTEMPT_COUNT} attempts`, {
    remainingAttemptCount,
  });
}
