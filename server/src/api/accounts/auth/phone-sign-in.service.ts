import { getTimestamp } from '#clock.js';
import type { AppContext } from '#context.js';
import { findCredentialsByPhone, insertUser } from '../users/users.repository.js';
import type { PhoneSignIn, Session } from './auth.schema.js';
import { authorizeSignIn, startSession } from './sessions.service.js';
import { consumeVerifiedCode, createInvalidCodeError, verifyCode } from './verification-codes.service.js';

export function signInWithPhone(
  context: AppContext,
  { phone, code, locale, secondFactorCode }: PhoneSignIn,
  clientAddress: string,
): Session {
  const { database, clock } = context;
  const codeId = verifyCode(context, { purpose: 'sign_in', recipient: phone, code }, clientAddress);
  const credentials = findCredentialsByPhone(database, phone);
  if (credentials !== undefined) {
    authorizeSignIn(context, credentials, secondFactorCode);
  }

  return database.runTransaction(() => {
    consumeVerifiedCode(database, codeId);
    if (credentials !== undefined) {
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
export function repeatPhoneSignIn(
  context: AppContext,
  { phone, secondFactorCode }: PhoneSignIn,
  userId: string,
): Session {
  const credentials = findCredentialsByPhone(context.database, phone);
  if (credentials?.userId !== userId) {
    throw createInvalidCodeError();
  }
  authorizeSignIn(context, credentials, secondFactorCode);
  return startSession(context, userId);
}
