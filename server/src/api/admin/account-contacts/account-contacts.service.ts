// Only a correct code reveals that another account has a phone or an email.
import { createEmailChangeNotice } from '#api/accounts/auth/auth.messages.js';
import type { EmailVerification, PhoneVerification } from '#api/accounts/auth/auth.schema.js';
import { consumeVerifiedCode, verifyCode } from '#api/accounts/auth/verification-codes.service.js';
import {
  findCredentialsByEmail,
  findCredentialsByPhone,
  getUser,
  updateUserEmail,
  updateUserPhone,
} from '#api/accounts/users/users.repository.js';
import type { User } from '#api/accounts/users/users.schema.js';
import { markUserOrdersVerified } from '#api/sales/orders/order-writes.repository.js';
import type { AppContext } from '#context.js';
import { ApiError } from '#http/api-error.js';
import { requestAccountDeletion } from '../account-deletion/account-deletion.service.js';
import { isAccountInUse } from './account-contacts.repository.js';

function deleteAccountWithoutContacts(context: AppContext, userId: string): void {
  const { email, phone } = getUser(context.database, userId);
  if (email === null && phone === null) {
    requestAccountDeletion(context, userId);
  }
}

/** Makes phone the account's, taking it from any unused account that has it. */
export function verifyAccountPhone(
  context: AppContext,
  userId: string,
  { phone, code }: PhoneVerification,
  clientAddress: string,
): User {
  const { database } = context;
  const codeId = verifyCode(context, { purpose: 'sign_in', recipient: phone, code }, clientAddress);
  return database.runTransaction(() => {
    consumeVerifiedCode(database, codeId);
    const ownerId = findCredentialsByPhone(database, phone)?.userId ?? userId;
    if (ownerId !== userId) {
      if (isAccountInUse(database, ownerId)) {
        throw new ApiError('phone_taken', 'phone belongs to another account; the same code signs in to it');
      }
      updateUserPhone(database, ownerId, null);
      deleteAccountWithoutContacts(context, ownerId);
    }
    updateUserPhone(database, userId, phone);
    markUserOrdersVerified(database, userId);
    return getUser(database, userId);
  });
}

function warnPreviousEmail({ emailSender, logger }: AppContext, { email, locale }: User): void {
  if (email !== null) {
    emailSender
      .sendEmail({ to: email, ...createEmailChangeNotice(locale) })
      .catch((error: unknown) => logger.error({ error }, 'sending an email change notice failed'));
  }
}

/** Makes email the account's, taking it from any unused account that has it. */
export function verifyAccountEmail(
  context: AppContext,
  userId: string,
  { email, code }: EmailVerification,
  clientAddress: string,
): User {
  const { database } = context;
  const previousUser = getUser(database, userId);
  // The audit log and the commands name an operator by email.
  if (previousUser.role === 'operator') {
    throw new ApiError('forbidden', "an operator's email cannot be changed");
  }
  const codeId = verifyCode(context, { purpose: 'email_change', recipient: email, code }, clientAddress);
  database.runTransaction(() => {
    consumeVerifiedCode(database, codeId);
    const ownerId = findCredentialsByEmail(database, email)?.userId ?? userId;
    if (ownerId !== userId) {
      if (isAccountInUse(database, ownerId)) {
        throw new ApiError('email_taken', 'email belongs to another account');
      }
      updateUserEmail(database, ownerId, null);
      deleteAccountWithoutContacts(context, ownerId);
    }
    updateUserEmail(database, userId, email);
  });
  if (previousUser.email !== email) {
    warnPreviousEmail(context, previousUser);
  }
  return getUser(database, userId);
}
