import { hash as hashPassword, verify as verifyPassword } from '@node-rs/argon2';
import { getTimestamp } from '#clock.js';
import type { AppContext } from '#context.js';
import { ApiError } from '#http/api-error.js';
import type { Role } from '#roles.js';
import type { StorageContext } from '#storage.js';
import { findCredentialsByEmail, insertUser, updatePasswordHash } from '../users/users.repository.js';
import { createPasswordResetEmail } from './auth.messages.js';
import type {
  PasswordReset,
  PasswordResetRequest,
  PasswordSignIn,
  Registration,
  Session,
} from './auth.schema.js';
import { hashWithSecretKey } from './hashes.js';
import { deleteUserSessions } from './sessions.repository.js';
import { assertNotSuspended, startSession } from './sessions.service.js';
import { deleteEmailSignInFailures, insertSignInFailure } from './sign-in-failures.repository.js';
import { assertBelowFailureLimit } from './sign-in-limits.js';
import {
  consumeVerifiedCode,
  createInvalidCodeError,
  issueVerificationCode,
  verifyCode,
} from './verification-codes.service.js';

/** Returns the new user's id. */
export async function createEmailUser(
  { database, clock }: StorageContext,
  role: Role,
  { email, password, displayName, locale }: Registration,
): Promise<string> {
  const passwordHash = await hashPassword(password);
  await database.waitUntilWritable();
  return database.runTransaction(() => {
    if (findCredentialsByEmail(database, email) !== undefined) {
      throw new ApiError('email_taken', 'an account with this email already exists');
    }
    return insertUser(database, {
      role,
      displayName,
      locale,
      email,
      phone: null,
      passwordHash,
      createdAt: getTimestamp(clock),
    });
  });
}

/** Without a passwordHash it still hashes once, so an unknown email takes as long as a known one. */
async function isPasswordCorrect(passwordHash: string | null, password: string): Promise<boolean> {
  if (passwordHash === null) {
    await hashPassword(password);
    return false;
  }
  return verifyPassword(passwordHash, password);
}

export async function signInWithPassword(
  context: AppContext,
  { email, password }: PasswordSignIn,
  clientAddress: string,
): Promise<Session> {
  const { database, clock } = context;
  const source = {
    emailHash: hashWithSecretKey(context, email),
    addressHash: hashWithSecretKey(context, clientAddress),
  };
  const passwordHash = findCredentialsByEmail(database, email)?.passwordHash ?? null;
  assertBelowFailureLimit(context, source, passwordHash !== null);
  const isCorrect = await isPasswordCorrect(passwordHash, password);
  await database.waitUntilWritable();

  // Parallel guesses, a password reset or a suspension may have been committed during the hash.
  assertBelowFailureLimit(context, source, passwordHash !== null);
  const credentials = findCredentialsByEmail(database, email);
  if (!isCorrect || credentials?.passwordHash !== passwordHash) {
    insertSignInFailure(database, source, getTimestamp(clock));
    throw new ApiError('invalid_credentials', 'email or password is wrong');
  }
  assertNotSuspended(credentials);
  return startSession(context, credentials.userId);
}

/** Issues a code for unknown emails too, and does not await SMTP, so that its timing reveals no account. */
export function sendPasswordResetCode(
  context: AppContext,
  { email, locale }: PasswordResetRequest,
  clientAddress: string,
): void {
  const hasAccount = findCredentialsByEmail(context.database, email) !== undefined;
  const { code } = issueVerificationCode(
    context,
    { channel: 'email', recipient: email, hasAccount },
    clientAddress,
  );
  if (hasAccount) {
    context.emailSender
      .sendEmail({ to: email, ...createPasswordResetEmail(locale, code) })
      .catch((error: unknown) => context.logger.error({ error }, 'password reset email failed'));
  }
}

export async function resetPassword(
  context: AppContext,
  { email, code, password }: PasswordReset,
  clientAddress: string,
): Promise<Session> {
  const { database } = context;
  const codeId = verifyCode(context, { recipient: email, code }, clientAddress);
  const passwordHash = await hashPassword(password);
  await database.waitUntilWritable();
  return database.runTransaction(() => {
    consumeVerifiedCode(database, codeId);
    const credentials = findCredentialsByEmail(database, email);
    if (credentials === undefined) {
      throw createInvalidCodeError();
    }
    assertNotSuspended(credentials);
    updatePasswordHash(database, credentials.userId, passwordHash);
    deleteUserSessions(database, credentials.userId);
    deleteEmailSignInFailures(database, hashWithSecretKey(context, email));
    return startSession(context, credentials.userId);
  });
}
