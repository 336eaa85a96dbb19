// Codes bypass the job queue, which would store them in clear text.
import { DAY_MS, getRecentWindow } from '#clock.js';
import type { AppContext } from '#context.js';
import { ApiError } from '#http/api-error.js';
import type { Locale } from '#text/localized-text.js';
import { getSettings } from '../settings/settings.repository.js';
import { findCredentialsByEmail, findCredentialsByPhone } from '../users/users.repository.js';
import { createCodeEmail, createCodeSms } from './auth.messages.js';
import { countSmsCodes, deleteVerificationCode } from './verification-codes.repository.js';
import { type CodePurpose, issueVerificationCode } from './verification-codes.service.js';

// Half of a code's lifetime, so that a code that arrives can still be typed.
const SMS_VALIDITY_MINUTES = 5;

interface CodeMessage {
  purpose: CodePurpose;
  locale: Locale;
}

/** A code that was never sent must not count against the recipient's limits. */
async function discardUnsentCode(
  { database, logger }: AppContext,
  codeId: string,
  error: unknown,
): Promise<void> {
  await database.waitUntilWritable();
  deleteVerificationCode(database, codeId);
  logger.error({ error }, 'sending a verification code failed');
}

export async function sendPhoneCode(
  context: AppContext,
  { phone, purpose, locale }: CodeMessage & { phone: string },
  clientAddress: string,
): Promise<void> {
  const { database, clock, smsSender } = context;
  const { dailySmsCodeLimit } = getSettings(database);
  const hasAccount = findCredentialsByPhone(database, phone) !== undefined;
  // Strangers can reach the cap, so it does not apply to accounts. A cap of 0 turns SMS sign-in off.
  const isCapped = !hasAccount || dailySmsCodeLimit === 0;
  if (isCapped && countSmsCodes(database, getRecentWindow(clock, DAY_MS)) >= dailySmsCodeLimit) {
    throw new ApiError('sms_unavailable', `the daily cap of ${dailySmsCodeLimit} SMS codes is reached`);
  }

  const { id, code } = issueVerificationCode(
    context,
    { channel: 'sms', purpose, recipient: phone, hasAccount },
    clientAddress,
  );
  const outcome = await smsSender
    .sendSms(phone, createCodeSms(purpose, locale, code), SMS_VALIDITY_MINUTES)
    .catch(async (error: unknown) => {
      await discardUnsentCode(context, id, error);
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

export async function sendEmailCode(
  context: AppContext,
  { email, purpose, locale }: CodeMessage & { email: string },
  clientAddress: string,
): Promise<void> {
  const { id, code } = issueVerificationCode(
    context,
    { channel: 'email', purpose, recipient: email, hasAccount: false },
    clientAddress,
  );
  await context.emailSender
    .sendEmail({ to: email, ...createCodeEmail(purpose, locale, code) })
    .catch(async (error: unknown) => {
      await discardUnsentCode(context, id, error);
      throw new ApiError('email_unavailable', 'the SMTP server did not accept the message');
    });
}

/** Emails only an account. It issues a code for any email, and does not await SMTP, so that its timing reveals none. */
export function sendAccountEmailCode(
  context: AppContext,
  { email, purpose, locale }: CodeMessage & { email: string },
  clientAddress: string,
): void {
  const hasAccount = findCredentialsByEmail(context.database, email) !== undefined;
  const { code } = issueVerificationCode(
    context,
    { channel: 'email', purpose, recipient: email, hasAccount },
    clientAddress,
  );
  if (hasAccount) {
    context.emailSender
      .sendEmail({ to: email, ...createCodeEmail(purpose, locale, code) })
      .catch((error: unknown) => context.logger.error({ error }, 'sending a verification code failed'));
  }
}
