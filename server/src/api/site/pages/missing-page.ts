import type { ErrorRequestHandler } from 'express';
import type { Database } from '#database/database.js';
import { ApiError, type ErrorCode } from '#http/api-error.js';
import { getAcceptedLocale, sendFile } from '#http/request-handling.js';
import { renderPage } from '../layout/layout.js';
import { buildMissingPage } from './share-pages.js';

const TITLES = { en: "We couldn't find that page", ar: 'لم نجد هذه الصفحة' };
const WRONG_ADDRESS_CODES: ErrorCode[] = ['not_found', 'validation_failed'];

/** Answers a browser's request for a wrong address with a page. An API client still gets the problem. */
export function createMissingPageHandler(database: Database): ErrorRequestHandler {
  return (error: unknown, request, response, next) => {
    const isWrongAddress = error instanceof ApiError && WRONG_ADDRESS_CODES.includes(error.code);
    if (isWrongAddress && request.method === 'GET' && request.accepts('json', 'html') === 'html') {
      const locale = getAcceptedLocale(request);
      sendFile(response, 'text/html', renderPage(locale, buildMissingPage(database, locale, TITLES[locale])));
    } else {
      next(error);
    }
  };
}
