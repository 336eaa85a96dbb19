import { z } from 'zod';
import { codeSchema, mobilePhoneSchema } from '#api/accounts/auth/auth.schema.js';
import {
  deleteAccountWithCode,
  sendDeletionCode,
} from '#api/admin/account-deletion/deletion-codes.service.js';
import type { AppContext } from '#context.js';
import { ApiError, STATUS_BY_ERROR_CODE } from '#http/api-error.js';
import { emailSchema } from '#http/schemas.js';
import type { Locale } from '#text/localized-text.js';
import { type Html, html } from '../layout/html.js';
import { FOOTER_PAGES, localizePath, type SitePage } from '../layout/layout.js';
import { DELETION_TEXTS, INVALID_RECIPIENT_TEXT, TEXTS_BY_ERROR_CODE } from './deletion-page.messages.js';

// The page validates the fields itself, so that a mistake gets the form again instead of a JSON error.
export const deletionFormSchema = z.object({
  recipient: z.string().default('').describe('A phone or an email.'),
  code: z.string().optional().describe('Without it, a code is sent to recipient.'),
});
type DeletionForm = z.infer<typeof deletionFormSchema>;

const recipientSchema = z.union([emailSchema, mobilePhoneSchema]);

function buildFormPage(locale: Locale, fields: Html, errorText: string | undefined): SitePage {
  const { title, effects } = DELETION_TEXTS[locale];
  return {
    title,
    content: html`<h1>${title}</h1>
      <form class="card" method="post" action="${localizePath(FOOTER_PAGES.deletion.path, locale)}">
        ${errorText && html`<p class="error" role="alert">${errorText}</p>`} ${fields}
      </form>
      <section class="card">
        <ul>
          ${effects.map((effect) => html`<li>${effect}</li>`)}
        </ul>
      </section>`,
  };
}

export function buildRecipientPage(locale: Locale, recipient = '', errorText?: string): SitePage {
  const texts = DELETION_TEXTS[locale];
  const fields = html`<label for="recipient">${texts.recipient}</label>
    <input
      id="recipient"
      name="recipient"
      value="${recipient}"
      dir="ltr"
      inputmode="email"
      autocomplete="username"
      autocapitalize="none"
      required
    />
    <button class="button">${texts.sendCode}</button>`;
  return buildFormPage(locale, fields, errorText);
}

function buildCodePage(locale: Locale, recipient: string, errorText?: string): SitePage {
  const texts = DELETION_TEXTS[locale];
  const fields = html`<p>${texts.codeSent} <bdi dir="ltr">${recipient}</bdi></p>
    <input type="hidden" name="recipient" value="${recipient}" />
    <label for="code">${texts.code}</label>
    <input id="code" name="code" dir="ltr" inputmode="numeric" autocomplete="one-time-code" required />
    <button class="button destructive">${texts.deleteAccount}</button>
    <a class="button secondary" href="${localizePath(FOOTER_PAGES.deletion.path, locale)}"
      >${texts.startAgain}</a
    >`;
  return buildFormPage(locale, fields, errorText);
}

function buildResultPage(locale: Locale, wasDeleted: boolean): SitePage {
  const texts = DELETION_TEXTS[locale];
  const title = wasDeleted ? texts.deletedTitle : texts.missingTitle;
  const message = wasDeleted ? texts.deletedMessage : texts.missingMessage;
  return {
    title,
    content: html`<section class="card">
      <h1>${title}</h1>
      <p>${message}</p>
    </section>`,
  };
}

function buildErrorPage(locale: Locale, recipient: string, error: unknown): SitePage {
  const errorText = error instanceof ApiError ? TEXTS_BY_ERROR_CODE[error.code] : undefined;
  if (!(error instanceof ApiError) || errorText === undefined) {
    throw error;
  }
  const hasCode = error.code === 'invalid_code' || error.code === 'code_requested_too_soon';
  const buildPage = hasCode ? buildCodePage : buildRecipientPage;
  return { ...buildPage(locale, recipient, errorText[locale]), status: STATUS_BY_ERROR_CODE[error.code] };
}

/** Sends a code, or with a code deletes the account. Returns the page of the next step. */
export async function submitDeletionForm(
  context: AppContext,
  locale: Locale,
  form: DeletionForm,
  clientAddress: string,
): Promise<SitePage> {
  const recipient = recipientSchema.safeParse(form.recipient).data;
  if (recipient === undefined) {
    return { ...buildRecipientPage(locale, form.recipient, INVALID_RECIPIENT_TEXT[locale]), status: 400 };
  }
  try {
    if (form.code === undefined) {
      await sendDeletionCode(context, { recipient, locale }, clientAddress);
      return buildCodePage(locale, recipient);
    }
    const code = codeSchema.safeParse(form.code).data ?? '';
    return buildResultPage(locale, deleteAccountWithCode(context, { recipient, code }, clientAddress));
  } catch (error) {
    return buildErrorPage(locale, recipient, error);
  }
}
