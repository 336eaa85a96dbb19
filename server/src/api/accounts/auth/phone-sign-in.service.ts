import { DAY_MS, getRecentWindow, getTimestamp } from '#clock.js';
import type { AppContext } from '#context.js';
import { ApiError } from '#http/api-error.js';
import { getSettings } from '../settings/settings.repository.js';
import { findCredentialsByPhone, insertUser } from '../users/users.repository.js';
import { createSignInSms } from './auth.messages.js';
import type { PhoneCodeRequest, PhoneSignIn, Session } from './auth.schema.js';
import { assertNotSuspended, startSession } from './sessions.service.js';
import { countSmsCodes, deleteVerificationCode } from './verification-codes.repository.js';
import {
  consumeVerifiedCode,
  createInvalidCodeError,
  issueVerificationCode,
  verifyCode,
} from './verification-codes.service.js';

// Half of a code's lifetime, so that a code that arrives can still be typed.
const SMS_VALIDITY_MINUTES = 5;

/** The SMS bypasses the job queue, which would store the code in clear text. */
export async function sendPhoneCode(
  context: AppContext,
  { phone, locale }: PhoneCodeRequest,
  clientAddress: string,
): Promise<void> {
  const { database, clock, logger, smsSender } = context;
  const { dailySmsCodeLimit } = getSettings(database);
  const hasAccount = findCredentialsByPhone(database, phone) !== undefined;
  // Strangers can reach the cap, so it does not apply to accounts. A cap of 0 turns SMS sign-in off.
  const isCapped = !hasAccount || dailySmsCodeLimit === 0;
  if (isCapped && countSmsCodes(database, getRecentWindow(clock, DAY_MS)) >= dailySmsCodeLimit) {
    throw new ApiError('sms_unavailable', `the daily cap of ${dailySmsCodeLimit} SMS codes is reached`);
  }

  const { id, code } = issueVerificationCode(
    context,
    { channel: 'sms', recipient: phone, hasAccount },
    clientAddress,
  );
  const outcome = await smsSender
    .sendSms(phone, createSignInSms(locale, code), SMS_VALIDITY_MINUTES)
    .catch(async (error: unknown) => {
      await database.waitUntilWritable();
      // A code that was never sent must not count against the recipient's limits.
      deleteVerificationCode(database, id);
      logger.error({ error }, 'sign-in SMS failed');
      throw new ApiError('sms_unavailable', 'the SMS gateway did not accept the message');
    });
  // The SMS may still arrive, so its code stays valid and counts against the limits.
  if (outcome !== 'sent') {
    throw new ApiError(
      'sms_unavailable',
      `the SMS gateway did not confirm the message; its outcome is ${outcome}`,
    );
  }
}

export function signInWithPhone(
  context: AppContext,
  { phone, code, locale }: PhoneSignIn,
  clientAddress: string,
): Session {
  const { database, clock } = context;
  const codeId = verifyCode(context, { recipient: phone, code }, clientAddress);

  return database.runTransaction(() => {
    consumeVerifiedCode(database, codeId);
    const credentials = findCredentialsByPhone(database, phone);
    if (credentials !== undefined) {
      assertNotSuspended(credentials);
      return startSession(context, credentials.userId);
    }
    const userId = insertUser(database, {
      role: 'shopper',
      displayName: '',
      locale,
      email: null,
      phone,
      passwordHash: null,
      createdAt: getTimestamp(clock),
    });
    return startSession(context, userId);
  });
}

/** Starts another session for a sign-in that succeeded, if phone still belongs to that account. */
export function repeatPhoneSignIn(context: AppContext, phone: string, userId: string): Session {
  const credentials = findCredentialsByPhone(context.database, phone);
  if (credentials?.userId !== userId) {
    throw createInvalidCodeError();
  }
  assertNotSuspended(credentials);
  return startSession(context, userId);
}
