import { isOutcomeUnknown } from '../../api/problem';

const MAX_RESEND_COUNT = 1;

/** A mutation's retry option. The API client repeats the Idempotency-Key, so a write that was committed is not repeated. */
export function shouldResend(failureCount: number, error: Error): boolean {
  return isOutcomeUnknown(error) && failureCount < MAX_RESEND_COUNT;
}
