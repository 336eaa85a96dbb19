/** One worksheet of a workbook, or a CSV file read with one delimiter. */
export interface Sheet {
  /** Empty for a CSV file. */
  name: string;
  /** Empty for a worksheet. */
  delimiter: string;
  /** The rows in which the header is looked for. */
  firstRows: string[][];
  /** Calls handleRow for every row, blank ones too. */
  readRows(handleRow: (cells: string[], rowNumber: number) => void): Promise<void> | void;
}

export const FIRST_ROW_COUNT = 50;
