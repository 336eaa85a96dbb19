import type { Cell } from 'write-excel-file/node';
import { formatBeirutDate } from '#clock.js';
import { convertCentsToUsd } from '#money.js';

const DEFAULT_COLUMN_WIDTH = 15;

export interface SheetColumn<Row> {
  header: string;
  /** A string is written as text, so a spreadsheet never reads it as a formula or a number. */
  getCell: (row: Row) => Cell;
  width?: number;
}

export interface Sheet {
  sheet: string;
  data: Cell[][];
  columns: { width: number }[];
  stickyRowsCount: number;
}

export function createUsdCell(usd: number): Cell {
  return { value: usd, format: '#,##0.00' };
}

export function createCentsCell(cents: number | null): Cell {
  return cents === null ? null : createUsdCell(convertCentsToUsd(cents));
}

/** date is YYYY-MM-DD. */
export function createDateCell(date: string): Cell {
  return { value: new Date(date), format: 'yyyy-mm-dd' };
}

export function createBeirutDateCell(timestamp: string | null): Cell {
  return timestamp === null ? null : createDateCell(formatBeirutDate(timestamp));
}

export function createSheet<Row>(name: string, columns: SheetColumn<Row>[], rows: Row[]): Sheet {
  const headerCells = columns.map(({ header }): Cell => ({ value: header, fontWeight: 'bold', wrap: true }));
  return {
    sheet: name,
    data: [headerCells, ...rows.map((row) => columns.map(({ getCell }) => getCell(row)))],
    columns: columns.map(({ width = DEFAULT_COLUMN_WIDTH }) => ({ width })),
    stickyRowsCount: 1,
  };
}
