import { randomInt } from 'node:crypto';
import { getRecentWindow, getTimestamp, MINUTE_MS } from '#clock.js';
import type { AppContext } from '#context.js';
import type { Database } from '#database/database.js';
import { ApiError } from '#http/api-error.js';
import { hashWithSecretKey } from './hashes.js';
import { assertBelowCodeLimits } from './sign-in-limits.js';
import {
  type CodeChannel,
  incrementCodeAttemptCount,
  insertVerificationCode,
  listRecipientCodes,
  markCodeUsed,
  type VerificationCodeRow,
} from './verification-codes.repository.js';

const CODE_DIGIT_COUNT = 6;
const CODE_LIFETIME_MS = 10 * MINUTE_MS;
const MAX_ATTEMPT_COUNT = 5;

/** A code works only for its purpose. sign_in covers adding a phone and resetting a password. */
export type CodePurpose = 'sign_in' | 'email_change' | 'deletion';

interface CodeScope {
  purpose: CodePurpose;
  recipient: string;
}

function hashCode(context: AppContext, { purpose, recipient }: CodeScope, code: string): string {
  return hashWithSecretKey(context, `${purpose}:${recipient}:${code}`);
}

/** Creates a code for recipient, a phone or an email. It replaces the code that clientAddress requested before. */
export function issueVerificationCode(
  context: AppContext,
  { channel, hasAccount, ...scope }: CodeScope & { channel: CodeChannel; hasAccount: boolean },
  clientAddress: string,
): { id: string; code: string } {
  const { database, clock } = context;
  const recipientHash = hashWithSecretKey(context, scope.recipient);
  const addressHash = hashWithSecretKey(context, clientAddress);
  const code = String(randomInt(10 ** CODE_DIGIT_COUNT)).padStart(CODE_DIGIT_COUNT, '0');
  const codeHash = hashCode(context, scope, code);
  return database.runTransaction(() => {
    assertBelowCodeLimits(context, { recipientHash, addressHash, hasAccount });
    const createdAt = getTimestamp(clock);
    return {
      id: insertVerificationCode(database, { channel, recipientHash, addressHash, codeHash, createdAt }),
      code,
    };
  });
}

/**
 * A phone's address can change between the request and the sign-in, so any address may try a code. Those attempts are
 * counted apart, and a stranger cannot use up the requester's.
 */
function countRemainingAttempts(code: VerificationCodeRow, addressHash: string): number {
  return (
    MAX_ATTEMPT_COUNT - (code.addressHash === addressHash ? code.attemptCount : code.foreignAttemptCount)
  );
}

/** Lists the latest code of each requesting address, if it is unused and addressHash may still try it. */
function listOpenCodes(
  { database, clock }: AppContext,
  recipientHash: string,
  addressHash: string,
): VerificationCodeRow[] {
  const codes = listRecipientCodes(database, recipientHash, getRecentWindow(clock, CODE_LIFETIME_MS));
  return codes
    .filter((code) => code === codes.find((other) => other.addressHash === code.addressHash))
    .filter((code) => code.codeHash !== null && countRemainingAttempts(code, addressHash) > 0);
}

/** Returns the id of recipient's code, or throws. Call it outside a transaction, so that a failed attempt stays counted. */
export function verifyCode(
  context: AppContext,
  { code, ...scope }: CodeScope & { code: string },
  clientAddress: string,
): number {
  const addressHash = hashWithSecretKey(context, clientAddress);
  const codeHash = hashCode(context, scope, code);
  const openCodes = listOpenCodes(context, hashWithSecretKey(context, scope.recipient), addressHash);
  const matchingCode = openCodes.find((openCode) => openCode.codeHash === codeHash);
  if (matchingCode === undefined) {
    openCodes.forEach(({ id }) => incrementCodeAttemptCount(context.database, id, addressHash));
    const remainingCounts = openCodes.map((openCode) => countRemainingAttempts(openCode, addressHash) - 1);
    throw createInvalidCodeError(Math.max(0, ...remainingCounts));
  }
  return matchingCode.id;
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
