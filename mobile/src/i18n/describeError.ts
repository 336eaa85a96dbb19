import { formatUsd } from 'wislet-client/money';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from 'wislet-client/time';
import type { ErrorCode } from 'wislet-client/types';
import { findProblem, isOutcomeUnknown } from '../api/problem';
import { i18n } from './i18n';

const LIMIT_CODES = ['rate_limited', 'quota_reached', 'code_limit_reached'] as const;

/** Rounds up, so that the limit has ended when the shopper returns. */
function describeDelay(delayMs: number): string {
  const minuteCount = Math.ceil(delayMs / MINUTE_MS);
  return minuteCount * MINUTE_MS < HOUR_MS
    ? i18n.t('limits.inMinutes', { count: minuteCount })
    : i18n.t('limits.inHours', { count: Math.ceil(delayMs / HOUR_MS) });
}

/** Returns the message that a shopper sees for a failed request. A code without its own text gets the general one. */
export function describeError(error: unknown): string {
  const problem = findProblem(error);
  if (isOutcomeUnknown(error)) {
    return i18n.t('errors.network');
  }
  if (problem?.code === 'invalid_code' && problem.remainingAttemptCount === 0) {
    return i18n.t('signIn.codeSpent');
  }
  if (problem?.limitUsd !== undefined) {
    return i18n.t('orders.openLimit', {
      limit: formatUsd(problem.limitUsd),
      remaining: formatUsd(problem.remainingUsd ?? 0),
    });
  }
  const limitCode = LIMIT_CODES.find((code) => code === problem?.code);
  if (limitCode !== undefined && problem?.retryAfterSeconds !== undefined) {
    return i18n.t(`limits.${limitCode}`, { delay: describeDelay(problem.retryAfterSeconds * SECOND_MS) });
  }
  const messages: Partial<Record<ErrorCode, string>> = i18n.t('errors', { returnObjects: true });
  return (problem && messages[problem.code]) ?? i18n.t('errors.internal_error');
}

/** Returns the toast for a failed mutation. A write with no response may have been committed, so it is not called failed. */
export function describeMutationError(error: unknown): string {
  return isOutcomeUnknown(error) && error.config?.method !== 'get'
    ? i18n.t('errors.unconfirmed')
    : describeError(error);
}
