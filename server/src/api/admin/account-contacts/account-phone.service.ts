import type { PhoneVerification } from '#api/accounts/auth/auth.schema.js';
import { consumeVerifiedCode, verifyCode } from '#api/accounts/auth/verification-codes.service.js';
import { findCredentialsByPhone, getUser, updateUserPhone } from '#api/accounts/users/users.repository.js';
import type { User } from '#api/accounts/users/users.schema.js';
import { markUserOrdersVerified } from '#api/sales/orders/order-writes.repository.js';
import type { AppContext } from '#context.js';
import { ApiError } from '#http/api-error.js';
import { requestAccountDeletion } from '../account-deletion/account-deletion.service.js';
import { isAccountInUse } from './account-contacts.repository.js';

/** Takes the phone from an unused account. One that is then left with no way to sign in is deleted. */
function releasePhone(context: AppContext, ownerId: string): void {
  const { database } = context;
  if (isAccountInUse(database, ownerId)) {
    throw new ApiError('phone_taken', 'phone belongs to another account; the same code signs in to it');
  }
  updateUserPhone(database, ownerId, null);
  if (getUser(database, ownerId).email === null) {
    requestAccountDeletion(context, ownerId);
  }
}

/** Makes phone the account's. Only a correct code reveals that another account has it. */
export function verifyAccountPhone(
  context: AppContext,
  userId: string,
  { phone, code }: PhoneVerification,
  clientAddress: string,
): User {
  const { database } = context;
  const codeId = verifyCode(context, { recipient: phone, code }, clientAddress);
  return database.runTransaction(() => {
    consumeVerifiedCode(database, codeId);
    const ownerId = findCredentialsByPhone(database, phone)?.userId;
    if (ownerId !== undefined && ownerId !== userId) {
      releasePhone(context, ownerId);
    }
    updateUserPhone(database, userId, phone);
    markUserOrdersVerified(database, userId);
    return getUser(database, userId);
  });
}
