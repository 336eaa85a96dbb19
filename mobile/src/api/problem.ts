import { isAxiosError, type AxiosError } from 'axios';
import type { ErrorCode, Problem } from 'wislet-client/types';

/** Returns the API's error body, or undefined for a network failure or a proxy's own error page. */
export function findProblem(error: unknown): Problem | undefined {
  const body = isAxiosError<Problem | undefined>(error) ? error.response?.data : undefined;
  return typeof body?.code === 'string' ? body : undefined;
}

export function hasErrorCode(error: unknown, code: ErrorCode): boolean {
  return findProblem(error)?.code === code;
}

/** The record is gone, or the user has lost access to it. */
export function isInaccessible(error: unknown): boolean {
  return hasErrorCode(error, 'not_found') || hasErrorCode(error, 'forbidden');
}

/** A 4xx response: repeating the same request cannot succeed. */
export function isClientError(error: unknown): boolean {
  const problem = findProblem(error);
  return problem !== undefined && problem.status < 500;
}

/** No response came from the API, so a write may have been committed. */
export function isOutcomeUnknown(error: unknown): error is AxiosError {
  return isAxiosError(error) && findProblem(error) === undefined;
}

/** Returns the seconds to wait after code_requested_too_soon, and 0 for any other error. */
export function getResendDelaySeconds(error: unknown): number {
  const problem = findProblem(error);
  return problem?.code === 'code_requested_too_soon' ? (problem.retryAfterSeconds ?? 0) : 0;
}
