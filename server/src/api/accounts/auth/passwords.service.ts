import { hash as hashPassword, verify as verifyPassword } from '@node-rs/argon2';
import { getTimestamp, MINUTE_MS } from '#clock.js';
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
import {
  countSignInFailures,
  deleteEmailSignInFailures,
  insertSignInFailure,
} from './sign-in-failures.repository.js';
import {
  consumeVerifiedCode,
  createInvalidCodeError,
  issueVerificationCode,
  verifyCode,
} from './verification-codes.service.js';

const MAX_FAILURE_COUNT = 10;
const FAILURE_WINDOW_MINUTES = 15;

/** Returns the new user's id. */
export async function createEmailUser(
  { database, clock }: StorageContext,
  role: Role,
  { email, password, displayName, locale }: Registration,
): Promise<string> {
  const passwordHash = await hashPassword(password);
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

function assertBelowFailureLimit({ database, clock }: StorageContext, emailHash: string): void {
  const windowStart = getTimestamp(clock, -FAILURE_WINDOW_MINUTES * MINUTE_MS);
  if (countSignInFailures(database, emailHash, windowStart) >= MAX_FAILURE_COUNT) {
    throw new ApiError(
      'rate_limited',
      `email has ${MAX_FAILURE_COUNT} failed sign-ins in ${FAILURE_WINDOW_MINUTES} minutes`,
    );
  }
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
): Promise<Session> {
  const { database, clock } = context;
  const emailHash = hashWithSecretKey(context, email);
  assertBelowFailureLimit(context, emailHash);
  const passwordHash = findCredentialsByEmail(database, email)?.passwordHash ?? null;
  const isCorrect = await isPasswordCorrect(passwordHash, password);

  // Parallel guesses, a password reset or a suspension may have been committed during the hash.
  assertBelowFailureLimit(context, emailHash);
  const credentials = findCredentialsByEmail(database, email);
  if (!isCorrect || credentials?.passwordHash !== passwordHash) {
    insertSignInFailure(database, emailHash, getTimestamp(clock));
    throw new ApiError('invalid_credentials', 'email or password is wrong');
  }
  assertNotSuspended(credentials);
  return startSession(context, credentials.userId);
}

/** Issues a code for unknown emails too, and does not await SMTP, so that limits and timing reveal no account. */
export function sendPasswordResetCode(context: AppContext, { email, locale }: PasswordResetRequest): void {
  const { code } = issueVerificationCode(context, 'email', email);
  if (findCredentialsByEmail(context.database, email) !== undefined) {
    context.emailSender
      .sendEmail({ to: email, ...createPasswordResetEmail(locale, code) })
      .catch((error: unknown) => context.logger.error({ error }, 'password reset email failed'));
  }
}

export async function resetPassword(
  context: AppContext,
  { email, code, password }: PasswordReset,
): Promise<Session> {
  const { database } = context;
  const codeId = verifyCode(context, email, code);
  const passwordHash = await hashPassword(password);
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
