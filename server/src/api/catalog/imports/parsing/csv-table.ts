import { isUtf8 } from 'node:buffer';
import Papa from 'papaparse';
import { ApiError } from '#http/api-error.js';
import { CsvHeader, CsvRow } from './csv-row.js';
import type { CatalogFormat } from './source-product.js';

const MAX_HEADER_LINE_NUMBER = 50;

interface HeaderLocation {
  format: CatalogFormat;
  header: CsvHeader;
  delimiter: string;
  lineIndex: number;
  offset: number;
}

function createFileError(message: string): ApiError {
  return new ApiError('invalid_import_file', message);
}

function decodeText(content: Uint8Array): string {
  if (!isUtf8(content) || content.includes(0)) {
    throw createFileError('The file is not UTF-8 text. Save it as "CSV UTF-8" and try again.');
  }
  return new TextDecoder().decode(content).replace(/\r\n?/g, '\n');
}

function locateHeader(text: string, formats: CatalogFormat[]): HeaderLocation {
  let offset = 0;
  for (const [lineIndex, line] of text.split('\n', MAX_HEADER_LINE_NUMBER).entries()) {
    const { data, meta } = Papa.parse<string[]>(line);
    const header = new CsvHeader(data[0] ?? [], meta.delimiter);
    const format = formats.find(({ requiredColumns }) =>
      requiredColumns.every((column) => header.hasColumn(column)),
    );
    if (format !== undefined) {
      return { format, header, delimiter: meta.delimiter, lineIndex, offset };
    }
    offset += line.length + 1;
  }
  const expectedHeaders = formats.map(
    ({ label, requiredColumns }) => `${requiredColumns.map(([name]) => name).join(', ')} (${label})`,
  );
  throw createFileError(`The file has no header row with the columns ${expectedHeaders.join(' or ')}.`);
}

function assertRowsMatchHeader(rows: CsvRow[], columnCount: number): void {
  const lastRow = rows.at(-1);
  if (lastRow === undefined) {
    throw createFileError('The file has a header but no product rows.');
  }
  const longRow = rows.find((row) => row.cells.length > columnCount);
  if (longRow !== undefined) {
    throw createFileError(
      `Row ${longRow.rowNumber} has ${longRow.cells.length} cells, but the header has ${columnCount}. Put quotes around any cell that contains the separator.`,
    );
  }
  // Some programs omit every row's trailing blank cells, so truncation is reported only if the last row alone is short.
  if (rows.length > 1 && rows.find((row) => row.cells.length < columnCount) === lastRow) {
    throw createFileError(
      `The file seems cut off: its last row, ${lastRow.rowNumber}, has ${lastRow.cells.length} of ${columnCount} cells. Export it again.`,
    );
  }
}

/** Returns the non-blank rows under the header, or throws invalid_import_file with the cause. */
export function readCsvTable(
  content: Uint8Array,
  formats: CatalogFormat[],
): { format: CatalogFormat; rows: CsvRow[] } {
  const text = decodeText(content);
  const { format, header, delimiter, lineIndex, offset } = locateHeader(text, formats);
  const { data, errors } = Papa.parse<string[]>(text.slice(offset), { delimiter, newline: '\n' });
  const [quoteError] = errors;
  if (quoteError !== undefined) {
    throw createFileError(
      `Row ${lineIndex + (quoteError.row ?? 0) + 1} has a quote that is not closed. The file may be cut off.`,
    );
  }
  const rows = data
    .map((cells, index) => new CsvRow(header, lineIndex + index + 1, cells))
    .slice(1)
    .filter((row) => row.cells.some((cell) => cell.trim() !== ''));
  assertRowsMatchHeader(rows, header.names.length);
  return { format, rows };
}
