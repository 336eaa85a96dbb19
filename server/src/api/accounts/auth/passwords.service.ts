import { hash as hashPassword, verify as verifyPassword } from '@node-rs/argon2';
import { getTimestamp } from '#clock.js';
import type { AppContext } from '#context.js';
import { ApiError } from '#http/api-error.js';
import type { AuthenticatedUser, Role } from '#roles.js';
import type { StorageContext } from '#storage.js';
import {
  findCredentialsByEmail,
  getCredentials,
  insertUser,
  updatePasswordHash,
} from '../users/users.repository.js';
import { screenDisplayName } from '../users/users.service.js';
import type { PasswordChange, PasswordReset, PasswordSignIn, Registration, Session } from './auth.schema.js';
import { hashWithSecretKey } from './hashes.js';
import { deleteOtherSessions, deleteUserSessions } from './sessions.repository.js';
import { authorizeSignIn, startSession } from './sessions.service.js';
import { deleteEmailSignInFailures, insertSignInFailure } from './sign-in-failures.repository.js';
import { assertBelowFailureLimit } from './sign-in-limits.js';
import { consumeVerifiedCode, createInvalidCodeError, verifyCode } from './verification-codes.service.js';

/** Returns the new user's id. */
export async function createEmailUser(
  context: StorageContext,
  role: Role,
  { email, password, displayName, locale }: Registration,
): Promise<string> {
  const { database, clock } = context;
  const passwordHash = await hashPassword(password);
  await database.waitUntilWritable();
  return database.runTransaction(() => {
    if (findCredentialsByEmail(database, email) !== undefined) {
      throw new ApiError('email_taken', 'an account with this email already exists');
    }
    const userId = insertUser(database, {
      role,
      displayName,
      locale,
      email,
      phone: null,
      passwordHash,
      createdAt: getTimestamp(clock),
    });
    if (role === 'shopper') {
      screenDisplayName(context, userId, displayName);
    }
    return userId;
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
  { email, password, secondFactorCode }: PasswordSignIn,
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
  authorizeSignIn(context, credentials, secondFactorCode);
  return startSession(context, credentials.userId);
}

export async function resetPassword(
  context: AppContext,
  { email, code, password, secondFactorCode }: PasswordReset,
  clientAddress: string,
): Promise<Session> {
  const { database } = context;
  const codeId = verifyCode(context, { purpose: 'sign_in', recipient: email, code }, clientAddress);
  const passwordHash = await hashPassword(password);
  await database.waitUntilWritable();
  const credentials = findCredentialsByEmail(database, email);
  if (credentials === undefined) {
    throw createInvalidCodeError();
  }
  authorizeSignIn(context, credentials, secondFactorCode);
  return database.runTransaction(() => {
    consumeVerifiedCode(database, codeId);
    updatePasswordHash(database, credentials.userId, passwordHash);
    deleteUserSessions(database, credentials.userId);
    deleteEmailSignInFailures(database, hashWithSecretKey(context, email));
    return startSession(context, credentials.userId);
  });
}

/** Sets or changes the password, and ends the account's other sessions. */
export async function changePassword(
  context: AppContext,
  user: AuthenticatedUser,
  { password, currentPassword }: PasswordChange,
): Promise<void> {
  const { database, clock } = context;
  // Only a session of the account can guess here, so failures are counted per account, from any address.
  const userHash = hashWithSecretKey(context, `user:${user.id}`);
  const source = { emailHash: userHash, addressHash: userHash };
  assertBelowFailureLimit(context, source, true);
  const currentHash = getCredentials(database, user.id).passwordHash;
  const isCorrect = currentHash === null || (await verifyPassword(currentHash, currentPassword));
  const passwordHash = await hashPassword(password);
  await database.waitUntilWritable();

  // A password reset may have been committed during the hashes.
  if (!isCorrect || getCredentials(database, user.id).passwordHash !== currentHash) {
    insertSignInFailure(database, source, getTimestamp(clock));
    throw new ApiError('wrong_current_password', 'currentPassword is wrong');
  }
  database.runTransaction(() => {
    updatePasswordHash(database, user.id, passwordHash);
    deleteOtherSessions(database, user);
  });
}
