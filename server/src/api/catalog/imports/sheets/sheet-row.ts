import { decodeHTMLStrict } from 'entities';
import { MAX_LABEL_LENGTH } from '#api/catalog/products/product-limits.js';
import type { SheetHeader } from './sheet-header.js';
import { type Column, loadValueSpellings, normalizeSpelling } from './spellings.js';

const MAX_QUOTED_LENGTH = 40;
const HTML_TAG_PATTERN = /<\/?(b|br|em|i|p|small|span|strong|sub|sup|u)\b[^<>]*>/gi;
const BOOLEANS_BY_SPELLING = loadValueSpellings<boolean>('boolean');

/** Skips one row. The report shows the message as the cause. */
export class SkippedRowError extends Error {}

/** The row may well be for sale, so a stored variant stays as it is. */
export class UnreadableCellError extends SkippedRowError {}

export function parseBoolean(text: string): boolean | undefined {
  return BOOLEANS_BY_SPELLING.get(normalizeSpelling(text));
}

export class SheetRow {
  constructor(
    readonly header: SheetHeader,
    readonly rowNumber: number,
    readonly cells: string[],
  ) {}

  /** An absent column reads as blank. The apostrophe or invisible mark that kept a spreadsheet from converting it is dropped. */
  getMultilineText(column: Column): string {
    const index = this.header.findIndex(column);
    return index === undefined ? '' : (this.cells[index] ?? '').replace(/^'(?=[-=+@])|^\u200e/, '');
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

  /** For a code or a number, where a leading apostrophe is never part of the value. */
  getLiteral(column: Column, maxLength?: number): string {
    return this.getText(column, maxLength).replace(/^'/, '');
  }

  /** For text that shoppers read. Shop software exports it with HTML tags and entities, such as `&amp;`. */
  getLabel(column: Column, maxLength = MAX_LABEL_LENGTH): string {
    const text = this.getText(column, maxLength).normalize();
    return /[<&]/.test(text)
      ? decodeHTMLStrict(text.replace(HTML_TAG_PATTERN, ' ')).replace(/\s+/g, ' ').trim()
      : text;
  }

  getBoolean(column: Column): boolean | undefined {
    const text = this.getLiteral(column);
    const value = text === '' ? undefined : parseBoolean(text);
    if (text !== '' && value === undefined) {
      throw this.createCellError(column, 'is neither TRUE nor FALSE');
    }
    return value;
  }

  createCellError(column: Column, problem: string): SkippedRowError {
    const index = this.header.findIndex(column);
    const columnName = index === undefined ? column[0] : this.header.names[index];
    return new UnreadableCellError(
      `${columnName?.trim() ?? ''} "${this.getText(column).slice(0, MAX_QUOTED_LENGTH)}" ${problem}`,
    );
  }
}

export function readSku(row: SheetRow, column: Column): string | undefined {
  return row.getLabel(column).replace(/^'/, '') || undefined;
}
