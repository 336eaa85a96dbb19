import { createReadStream } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { text as readText } from 'node:stream/consumers';
import { unzipSync, zipSync } from 'fflate';
import readWorkbook from 'read-excel-file/universal';
import { ApiError } from '#http/api-error.js';
import { createFileError, MAX_WORKBOOK_BYTES } from '../import-limits.js';
import { FIRST_ROW_COUNT, type Sheet } from './sheet.js';

const ZIP_SIGNATURE = 'PK\x03\x04';

export async function isWorkbook(filePath: string): Promise<boolean> {
  return (await readText(createReadStream(filePath, { end: ZIP_SIGNATURE.length - 1 }))) === ZIP_SIGNATURE;
}

/** Returns the workbook without its pictures. fflate never unpacks an entry past the size that it declares. */
function extractXml(workbook: Uint8Array): Uint8Array {
  let byteCount = 0;
  const entries = unzipSync(workbook, {
    filter({ name, originalSize }) {
      const isXml = /\.(xml|rels)$/.test(name);
      byteCount += isXml ? originalSize : 0;
      if (byteCount > MAX_WORKBOOK_BYTES) {
        throw createFileError(
          `The workbook passes the limit of ${MAX_WORKBOOK_BYTES / 2 ** 20} MB when unpacked. Save it as "CSV UTF-8".`,
        );
      }
      return isXml;
    },
  });
  return zipSync(entries, { level: 0 });
}

function formatCell(value: unknown): string {
  if (value instanceof Date) {
    // A workbook's dates have no time zone.
    return value.toISOString().slice(0, -'.000Z'.length);
  }
  if (typeof value === 'number') {
    // Excel shows 15 digits, so a formula gives 0.3 and not 0.30000000000000004. A fourth decimal rules out thousands.
    return String(Number(value.toPrecision(15))).replace(/\.\d{3}$/, '$&0');
  }
  return String((value as string | boolean | null) ?? '');
}

export async function openWorkbookSheets(filePath: string): Promise<Sheet[]> {
  try {
    const worksheets = await readWorkbook(extractXml(await readFile(filePath)));
    return worksheets.map(({ sheet, data }) => ({
      name: sheet,
      delimiter: '',
      firstRows: data.slice(0, FIRST_ROW_COUNT).map((values) => values.map(formatCell)),
      readRows: (handleRow) => data.forEach((values, index) => handleRow(values.map(formatCell), index + 1)),
    }));
  } catch (error) {
    throw error instanceof ApiError
      ? error
      : createFileError(
          `The file is not a readable .xlsx workbook: ${(error as Error).message}. Save it again as .xlsx or "CSV UTF-8".`,
        );
  }
}
