import { ApiError } from '#http/api-error.js';
import { parseDecimal } from '#numbers.js';

const MAX_QUOTED_LENGTH = 40;
// A French-language spreadsheet, common in Lebanon, saves booleans as VRAI and FAUX.
const TRUE_PATTERN = /^(true|yes|vrai|1)$/i;
const FALSE_PATTERN = /^(false|no|faux|0)$/i;
const DOT_GROUPED_PATTERN = /^\D*[1-9]\d{0,2}\.\d{3}\D*$/;

/** The header names that a column can have, in order of preference. */
export type Column = readonly string[];

/** Skips one row. The report shows the message as the cause. */
export class SkippedRowError extends Error {}

function normalizeColumnName(name: string): string {
  return name.toLowerCase().replace(/[^\p{L}\d]/gu, '');
}

export class CsvHeader {
  private readonly normalizedNames: string[];
  private readonly indexesByColumn = new Map<Column, number | undefined>();

  constructor(
    readonly names: string[],
    readonly delimiter: string,
  ) {
    this.normalizedNames = names.map(normalizeColumnName);
  }

  hasColumn(column: Column): boolean {
    return this.findIndex(column) !== undefined;
  }

  findIndex(column: Column): number | undefined {
    if (!this.indexesByColumn.has(column)) {
      this.indexesByColumn.set(column, this.searchNames(column));
    }
    return this.indexesByColumn.get(column);
  }

  private searchNames(column: Column): number | undefined {
    for (const name of column) {
      const index = this.normalizedNames.indexOf(normalizeColumnName(name));
      if (index !== this.normalizedNames.lastIndexOf(normalizeColumnName(name))) {
        throw new ApiError('invalid_import_file', `The header has two "${name}" columns. Remove one.`);
      }
      if (index !== -1) {
        return index;
      }
    }
    return undefined;
  }
}

export class CsvRow {
  constructor(
    readonly header: CsvHeader,
    readonly rowNumber: number,
    readonly cells: string[],
  ) {}

  /** An absent column reads as blank. */
  getMultilineText(column: Column): string {
    const index = this.header.findIndex(column);
    return index === undefined ? '' : (this.cells[index] ?? '');
  }

  /** Line breaks, no-break spaces and control characters become one space, so they never split a variant in two. */
  getText(column: Column, maxLength = Infinity): string {
    const text = this.getMultilineText(column)
      .replace(/[\s\p{Cc}]+/gu, ' ')
      .trim();
    if (text.length > maxLength) {
      throw this.createCellError(column, `is longer than ${maxLength} characters`);
    }
    return text;
  }

  /** Drops the apostrophe with which exports keep a spreadsheet from converting a cell. */
  getLiteral(column: Column, maxLength?: number): string {
    return this.getText(column, maxLength).replace(/^'/, '');
  }

  getNumber(column: Column, max = Infinity): number | undefined {
    const text = this.getLiteral(column);
    if (text === '') {
      return undefined;
    }
    const value = parseDecimal(text.replace(/[\p{Sc}\p{Cf}]/gu, ''));
    if (value === undefined) {
      throw this.createCellError(column, 'is not a number');
    }
    if (value > max) {
      throw this.createCellError(column, 'is too large');
    }
    return value;
  }

  /** A spreadsheet that separates cells with semicolons may also write 1299 as `1.299`. */
  getPrice(column: Column): number | undefined {
    if (this.header.delimiter === ';' && DOT_GROUPED_PATTERN.test(this.getLiteral(column))) {
      throw this.createCellError(column, 'is ambiguous: its dot may separate thousands or decimals');
    }
    return this.getNumber(column);
  }

  getInteger(column: Column, max: number): number | undefined {
    const value = this.getNumber(column, max);
    if (value !== undefined && !Number.isInteger(value)) {
      throw this.createCellError(column, 'is not a whole number');
    }
    return value;
  }

  getBoolean(column: Column): boolean | undefined {
    const text = this.getLiteral(column);
    if (text === '') {
      return undefined;
    }
    if (!TRUE_PATTERN.test(text) && !FALSE_PATTERN.test(text)) {
      throw this.createCellError(column, 'is neither TRUE nor FALSE');
    }
    return TRUE_PATTERN.test(text);
  }

  createCellError(column: Column, problem: string): SkippedRowError {
    const index = this.header.findIndex(column);
    const columnName = index === undefined ? column[0] : this.header.names[index];
    return new SkippedRowError(
      `${columnName?.trim() ?? ''} "${this.getText(column).slice(0, MAX_QUOTED_LENGTH)}" ${problem}`,
    );
  }
}
