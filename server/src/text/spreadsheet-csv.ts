import Papa from 'papaparse';

/** Excel reads a CSV file as UTF-8 only if it starts with this. */
export const BYTE_ORDER_MARK = '\ufeff';
const LEFT_TO_RIGHT_MARK = '\u200e';
const FORMULA_PATTERN = /^[=+\-@\t\r]/;
const NUMERIC_TEXT_PATTERN = /^[+-]?\d[\d/.:-]+$/;

/** An invisible mark keeps a spreadsheet from reading `+9613123456` as a number, or `3-4` as a date. */
export function escapeNumericText(text: string): string {
  return NUMERIC_TEXT_PATTERN.test(text) ? LEFT_TO_RIGHT_MARK + text : text;
}

/** A text cell that a spreadsheet would run as a formula gets a leading apostrophe. */
export function formatCsvRows(rows: unknown[][]): string {
  return Papa.unparse(rows, { escapeFormulae: FORMULA_PATTERN });
}
