import { isAxiosError } from 'axios';
import type { ErrorCode } from 'wislet-client/types';
import { findProblem } from '../api/problem';
import { i18n } from './i18n';

/** Returns the message that a shopper sees for a failed request. A code without its own text gets the general one. */
export function describeError(error: unknown): string {
  const problem = findProblem(error);
  if (problem === undefined && isAxiosError(error)) {
    return i18n.t('errors.network');
  }
  if (problem?.code === 'invalid_code' && problem.remainingAttemptCount === 0) {
    return i18n.t('signIn.codeSpent');
  }
  const messages: Partial<Record<ErrorCode, string>> = i18n.t('errors', { returnObjects: true });
  return (problem && messages[problem.code]) ?? i18n.t('errors.internal_error');
}
