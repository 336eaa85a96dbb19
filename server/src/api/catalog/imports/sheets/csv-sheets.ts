import { createReadStream } from 'node:fs';
import { Readable } from 'node:stream';
import Papa from 'papaparse';
import type { ApiError } from '#http/api-error.js';
import { assertWithinLimit, createFileError, MAX_ROW_LENGTH } from '../import-limits.js';
import { FIRST_ROW_COUNT, type Sheet } from './sheet.js';

const DELIMITERS = [',', ';', '\t', '|'];
const CHUNK_BYTES = 256 * 1024;

function createEncodingError(): ApiError {
  return createFileError(
    'The file is not UTF-8 text. Save it as "CSV UTF-8" or as an .xlsx workbook, and try again.',
  );
}

/** Yields the file's text, with LF line endings. */
async function* decodeFile(filePath: string): AsyncGenerator<string> {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  let endsInCarriageReturn = false;
  try {
    for await (const bytes of createReadStream(filePath, { highWaterMark: CHUNK_BYTES })) {
      const text = decoder.decode(bytes as Buffer, { stream: true });
      // UTF-16 text in Latin letters is valid UTF-8.
      if (text.includes('\0')) {
        throw createEncodingError();
      }
      yield (endsInCarriageReturn ? text.replace(/^\n/, '') : text).replace(/\r\n?/g, '\n');
      endsInCarriageReturn = text.endsWith('\r');
    }
    decoder.decode();
  } catch (error) {
    throw (error as NodeJS.ErrnoException).code === 'ERR_ENCODING_INVALID_ENCODED_DATA'
      ? createEncodingError()
      : error;
  }
}

function readCsvRows(
  filePath: string,
  delimiter: string,
  handleRow: Parameters<Sheet['readRows']>[0],
): Promise<void> {
  const chunks = Readable.from(decodeFile(filePath));
  let rowCount = 0;
  let openRowLength = 0;

  function handleChunk({ data, errors }: Papa.ParseResult<string[]>): void {
    // The row after the last of data is incomplete, and is parsed again with the next chunk.
    const quoteError = errors.find(({ row = 0 }) => row < data.length);
    if (quoteError !== undefined) {
      throw createFileError(
        `Row ${rowCount + (quoteError.row ?? 0) + 1} has a quote that is not closed. The file may be cut off.`,
      );
    }
    openRowLength = data.length === 0 ? openRowLength + CHUNK_BYTES : 0;
    assertWithinLimit(
      openRowLength,
      MAX_ROW_LENGTH,
      'bytes in a row. A quote may not be closed',
      rowCount + 1,
    );
    data.forEach((cells) => handleRow(cells, ++rowCount));
  }

  return new Promise<void>((resolve, reject) => {
    Papa.parse<string[]>(chunks, {
      delimiter,
      newline: '\n',
      chunk: handleChunk,
      complete: () => resolve(),
      error: reject,
    });
  }).finally(() => chunks.destroy());
}

/** Returns one reading of the file per delimiter. Its rows are streamed, so memory does not grow with it. */
export async function openCsvSheets(filePath: string): Promise<Sheet[]> {
  const [firstChunk = ''] = (await Readable.from(decodeFile(filePath)).take(1).toArray()) as string[];
  return DELIMITERS.map((delimiter) => ({
    name: '',
    delimiter,
    firstRows: Papa.parse<string[]>(firstChunk, { delimiter, newline: '\n', preview: FIRST_ROW_COUNT }).data,
    readRows: (handleRow) => readCsvRows(filePath, delimiter, handleRow),
  }));
}
