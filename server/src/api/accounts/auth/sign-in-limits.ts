import { type Clock, DAY_MS, getRecentWindow, HOUR_MS, MINUTE_MS } from '#clock.js';
import { createLimitError } from '#http/api-error.js';
import type { StorageContext } from '#storage.js';
import { countSignInFailures, type SignInSource } from './sign-in-failures.repository.js';
import {
  countUnusedCodes,
  listRecipientCodes,
  type VerificationCodeRow,
} from './verification-codes.repository.js';

const FAILURE_WINDOW_MS = 15 * MINUTE_MS;
const MAX_FAILURE_COUNT = 10;
// Past either threshold the failures are taken for an attack, and REDUCED_MAX_FAILURE_COUNT applies.
const EMAIL_FAILURE_THRESHOLD = 30;
const ADDRESS_FAILURE_THRESHOLD = 100;
const REDUCED_MAX_FAILURE_COUNT = 2;

const RESEND_DELAY_MS = MINUTE_MS;
const MAX_CODE_COUNT = 5;
// Past this threshold each address gets one code for the recipient.
const RECIPIENT_CODE_THRESHOLD = 10;
// This bounds the guesses at one account, from however many addresses.
const MAX_RECIPIENT_CODE_COUNT = 20;
const MAX_UNUSED_CODE_COUNTS = { withoutAccount: 50, withAccount: 200 };

export interface CodeRequest {
  recipientHash: string;
  addressHash: string;
  hasAccount: boolean;
}

/** Failures from other addresses reduce the attempts that an email has at this one, and never remove them. */
export function assertBelowFailureLimit(
  { database, clock }: StorageContext,
  source: SignInSource,
  hasAccount: boolean,
): void {
  const counts = countSignInFailures(database, source, getRecentWindow(clock, FAILURE_WINDOW_MS));
  const isAddressSuspect = counts.addressCount >= ADDRESS_FAILURE_THRESHOLD;
  const isSuspect = isAddressSuspect || counts.emailCount >= EMAIL_FAILURE_THRESHOLD;
  const maxFailureCount = isSuspect ? REDUCED_MAX_FAILURE_COUNT : MAX_FAILURE_COUNT;
  if (counts.pairCount >= maxFailureCount || (isAddressSuspect && !hasAccount)) {
    throw createLimitError('rate_limited', 'this IP address has too many failed sign-ins', FAILURE_WINDOW_MS);
  }
}

function getRemainingMs(clock: Clock, code: VerificationCodeRow | undefined, durationMs: number): number {
  return code === undefined ? 0 : Date.parse(code.createdAt) + durationMs - clock.getTimeMs();
}

/** recentCodes are newest first. */
function assertBelowCodeCount(clock: Clock, recentCodes: VerificationCodeRow[], maxCount: number): void {
  if (recentCodes.length >= maxCount) {
    throw createLimitError(
      'code_limit_reached',
      `the recipient has reached the limit of ${maxCount} codes a day`,
      getRemainingMs(clock, recentCodes[maxCount - 1], DAY_MS),
    );
  }
}

/** Codes are counted per recipient and address, so that a stranger's requests do not use up the recipient's own. */
export function assertBelowCodeLimits(
  { database, clock }: StorageContext,
  { recipientHash, addressHash, hasAccount }: CodeRequest,
): void {
  const window = getRecentWindow(clock, DAY_MS);
  const recipientCodes = listRecipientCodes(database, recipientHash, window);
  const ownCodes = recipientCodes.filter((code) => code.addressHash === addressHash);
  assertBelowCodeCount(clock, recipientCodes, MAX_RECIPIENT_CODE_COUNT);
  assertBelowCodeCount(
    clock,
    ownCodes,
    recipientCodes.length < RECIPIENT_CODE_THRESHOLD ? MAX_CODE_COUNT : 1,
  );

  const maxUnusedCount = MAX_UNUSED_CODE_COUNTS[hasAccount ? 'withAccount' : 'withoutAccount'];
  if (countUnusedCodes(database, addressHash, window) >= maxUnusedCount) {
    throw createLimitError(
      'quota_reached',
      `this IP address has ${maxUnusedCount} unused codes in a day`,
      HOUR_MS,
    );
  }
  const resendDelayMs = getRemainingMs(clock, ownCodes[0], RESEND_DELAY_MS);
  if (resendDelayMs > 0) {
    throw createLimitError(
      'code_requested_too_soon',
      `the next code can be requested in ${resendDelayMs} ms`,
      resendDelayMs,
    );
  }
}
