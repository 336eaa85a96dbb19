import { ApiError } from '#http/api-error.js';

export const MAX_IMPORT_BYTES = 100 * 1024 * 1024;
/** The XML of a workbook, without its pictures. */
export const MAX_WORKBOOK_BYTES = 50 * 1024 * 1024;
/** Excel's own limit, so that a sheet that was saved with all its blank rows is accepted. */
export const MAX_ROW_NUMBER = 1_048_576;
export const MAX_FILLED_ROW_COUNT = 500_000;
export const MAX_COLUMN_COUNT = 2000;
export const MAX_ROW_LENGTH = 2_000_000;
/** A row can stand for many variants. This bounds how many more variants than rows a file has. */
export const MAX_IMPLIED_VARIANT_COUNT = 100_000;
/** It also bounds the variants that one product's rows stand for. */
export const MAX_PRODUCT_ROW_COUNT = 10_000;
export const MAX_OPTION_COUNT = 10;
export const MAX_HTML_DEPTH = 500;

/** The message is shown to the operator. */
export function createFileError(message: string, extensions?: Record<string, unknown>): ApiError {
  return new ApiError('invalid_import_file', message, extensions);
}

/** subject completes "the limit of 500,000 …". */
export function assertWithinLimit(count: number, maxCount: number, subject: string, rowNumber: number): void {
  if (count > maxCount) {
    throw createFileError(
      `At row ${rowNumber}, the file passes the limit of ${maxCount.toLocaleString('en-US')} ${subject}.`,
    );
  }
}
