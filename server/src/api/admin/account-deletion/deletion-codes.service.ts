import { sendAccountEmailCode, sendPhoneCode } from '#api/accounts/auth/code-delivery.service.js';
import { verifyCode } from '#api/accounts/auth/verification-codes.service.js';
import { findCredentialsByEmail, findCredentialsByPhone } from '#api/accounts/users/users.repository.js';
import type { AppContext } from '#context.js';
import type { Locale } from '#text/localized-text.js';
import { requestAccountDeletion } from './account-deletion.service.js';

/** recipient is a normalised phone or email. */
export async function sendDeletionCode(
  context: AppContext,
  { recipient, locale }: { recipient: string; locale: Locale },
  clientAddress: string,
): Promise<void> {
  if (recipient.includes('@')) {
    sendAccountEmailCode(context, { purpose: 'deletion', email: recipient, locale }, clientAddress);
  } else {
    await sendPhoneCode(context, { purpose: 'deletion', phone: recipient, locale }, clientAddress);
  }
}

/** Returns whether recipient had an account. The code is not used up, so that a form can be sent again after a lost response. */
export function deleteAccountWithCode(
  context: AppContext,
  { recipient, code }: { recipient: string; code: string },
  clientAddress: string,
): boolean {
  const { database } = context;
  verifyCode(context, { purpose: 'deletion', recipient, code }, clientAddress);
  const credentials =
    findCredentialsByEmail(database, recipient) ?? findCredentialsByPhone(database, recipient);
  if (credentials !== undefined) {
    requestAccountDeletion(context, credentials.userId);
  }
  return credentials !== undefined;
}
