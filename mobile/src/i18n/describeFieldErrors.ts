import type { ErrorCode } from 'wislet-client/types';
import { findProblem } from '../api/problem';
import { describeError } from './describeError';
import { i18n } from './i18n';

/** The error codes that concern one field. */
const FIELD_NAMES_BY_CODE: Partial<Record<ErrorCode, string>> = {
  invalid_code: 'code',
  email_taken: 'email',
  wrong_current_password: 'currentPassword',
  name_reserved: 'displayName',
  text_not_allowed: 'description',
  name_taken: 'name',
  invalid_image: 'photoUris',
  payload_too_large: 'photoUris',
};

// A request holds uploaded photos under these paths; its form holds them in photoUris.
const PHOTO_PATH_PATTERN = /^((photos|images)\.\d+|photoUrl|logoUrl)$/;

interface FieldError {
  name: string;
  message: string;
}

/** The server's own message is for developers, and is in English. */
function describeInvalidField(path: string): FieldError {
  if (PHOTO_PATH_PATTERN.test(path)) {
    return { name: 'photoUris', message: i18n.t('errors.invalid_image') };
  }
  const messagesByPath: Partial<Record<string, string>> = {
    email: i18n.t('validation.email'),
    phone: i18n.t('validation.phone'),
    code: i18n.t('validation.code'),
    displayName: i18n.t('validation.name'),
    link: i18n.t('requests.invalidLink'),
    socialLink: i18n.t('validation.link'),
  };
  return { name: path, message: messagesByPath[path] ?? i18n.t('validation.invalid') };
}

/** Returns the form fields that a failed request is about, each with the message that a shopper sees. */
export function describeFieldErrors(error: unknown): FieldError[] {
  const problem = findProblem(error);
  const name = problem && FIELD_NAMES_BY_CODE[problem.code];
  if (name !== undefined) {
    return [{ name, message: describeError(error) }];
  }
  return problem?.errors?.map(({ path }) => describeInvalidField(path)) ?? [];
}
