import {
  assertWithinLimit,
  createFileError,
  MAX_FILLED_ROW_COUNT,
  MAX_ROW_NUMBER,
} from '../import-limits.js';
import { SheetRow } from '../sheets/sheet-row.js';
import type { Table } from './locate-table.js';

/** Calls handleRow for each non-blank row under the header, and returns their count. Throws if cells are misaligned. */
export async function readTableRows(
  { sheet, header, headerRowNumber }: Table,
  handleRow: (row: SheetRow) => void,
): Promise<number> {
  const columnCount = header.names.length;
  let rowCount = 0;
  let firstShortRow: { row: SheetRow; position: number } | undefined;

  await sheet.readRows((cells, rowNumber) => {
    // The line break after the last row reads as one more row.
    assertWithinLimit(rowNumber - 1, MAX_ROW_NUMBER, 'rows, blank ones included', rowNumber);
    if (rowNumber <= headerRowNumber || cells.every((cell) => cell.trim() === '')) {
      return;
    }
    assertWithinLimit(++rowCount, MAX_FILLED_ROW_COUNT, 'rows', rowNumber);
    if (cells.length > columnCount) {
      throw createFileError(
        `Row ${rowNumber} has ${cells.length} cells, but the header has ${columnCount}. Put quotes around any cell that contains the separator.`,
      );
    }
    const row = new SheetRow(header, rowNumber, cells);
    if (cells.length < columnCount) {
      firstShortRow ??= { row, position: rowCount };
    }
    handleRow(row);
  });

  if (rowCount === 0) {
    throw createFileError('The file has a header but no product rows.');
  }
  // Some programs omit every row's trailing blank cells, so truncation is reported only if the last row alone is short.
  if (rowCount > 1 && firstShortRow?.position === rowCount) {
    const { rowNumber, cells } = firstShortRow.row;
    throw createFileError(
      `The file seems cut off: its last row, ${rowNumber}, has ${cells.length} of ${columnCount} cells. Export it again.`,
    );
  }
  return rowCount;
}
