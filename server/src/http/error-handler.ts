import { STATUS_CODES } from 'node:http';
import type { ErrorRequestHandler, Request } from 'express';
import type { Logger } from 'pino';
import { ApiError, STATUS_BY_ERROR_CODE } from './api-error.js';

const DEFAULT_RETRY_AFTER_SECONDS = 5;

/** The properties that Node, better-sqlite3 and Express's parsers set on their errors. */
interface LibraryError extends Error {
  code?: string;
  status?: number;
  limit?: number;
}

function convertToApiError(error: LibraryError): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  if (error.code === 'SQLITE_FULL' || error.code === 'ENOSPC') {
    return new ApiError('storage_full', 'the data directory has no free space; the write was rolled back');
  }
  if (error.code === 'SQLITE_BUSY') {
    return new ApiError('server_busy', 'another process holds the database write lock; retry the request');
  }
  if (error.code === 'ERR_WORKER_OUT_OF_MEMORY') {
    return new ApiError(
      'server_busy',
      'a worker thread ran out of memory and is restarting; retry the request',
    );
  }
  if (error.status === 413) {
    return new ApiError('payload_too_large', `request body must be at most ${String(error.limit)} bytes`);
  }
  if (error.status !== undefined && error.status < 500) {
    return new ApiError('validation_failed', `request is malformed: ${error.message}`);
  }
  return new ApiError('internal_error', 'the server failed to handle the request');
}

export function rejectUnknownRoute(request: Request): never {
  throw new ApiError('not_found', `route ${request.method} ${request.path} was not found`);
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: LibraryError, _request, response, _next) => {
    const { code, message, extensions } = convertToApiError(error);
    const status = STATUS_BY_ERROR_CODE[code];
    const entry = { operationId: response.locals.operationId as string | undefined, status, code };
    if (status >= 500) {
      logger.error({ ...entry, error }, 'request failed');
    } else {
      // The message of a client error can quote the request, so it is not logged.
      logger.info(entry, 'request rejected');
    }
    if (status === 429 || status === 503) {
      response.set(
        'Retry-After',
        String((extensions.retryAfterSeconds as number | undefined) ?? DEFAULT_RETRY_AFTER_SECONDS),
      );
    }
    response
      .status(status)
      .type('application/problem+json')
      .json({ title: STATUS_CODES[status], status, code, detail: message, ...extensions });
  };
}
