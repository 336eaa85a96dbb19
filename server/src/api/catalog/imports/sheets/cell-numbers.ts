import { MAX_STOCK } from '#api/catalog/products/product-limits.js';
import { convertToLatinDigits, parseDecimal } from '#numbers.js';
import { type NumberStyle, removeCurrency } from './number-style.js';
import type { SheetRow } from './sheet-row.js';
import type { Column } from './spellings.js';

// One separator before exactly three digits may group thousands or start decimals.
const THREE_DIGIT_PATTERN = /^(\d{1,3})([.,])(\d{3})$/;
const COUNT_SUFFIX_PATTERN = /(\+|pcs?\.?|pi[eè]ces?|units?|unités?|adet|قطعة|قطع|حبة)$/i;

/** whole: a count, or grams. fraction: a weight in kilograms or pounds, where three decimals are usual. */
type NumberKind = 'price' | 'whole' | 'fraction';

function interpretSeparator(
  separator: string,
  kind: NumberKind,
  style: NumberStyle,
): 'decimal' | 'grouping' | 'ambiguous' {
  if (kind === 'fraction') {
    return 'decimal';
  }
  if (kind === 'price' && style.hasLowValueCurrency()) {
    return 'grouping';
  }
  if (style.hasDecimalMark(',')) {
    return separator === '.' ? 'grouping' : 'ambiguous';
  }
  if (separator === ',') {
    return 'grouping';
  }
  if (style.hasDecimalMark('.')) {
    return 'decimal';
  }
  // A spreadsheet that separates cells with semicolons writes decimal commas.
  return kind === 'whole' && style.delimiter === ';' ? 'grouping' : 'ambiguous';
}

/** text is the cell without its currency or unit. Returns undefined for a blank cell. */
export function parseCellNumber(
  row: SheetRow,
  column: Column,
  text: string,
  kind: NumberKind,
): number | undefined {
  if (row.getLiteral(column) === '') {
    return undefined;
  }
  const latinText = convertToLatinDigits(text)
    .replace(/\p{Cf}/gu, '')
    .trim();
  const [, whole, separator, digits = ''] = THREE_DIGIT_PATTERN.exec(latinText) ?? [];
  if (whole === undefined || separator === undefined) {
    const value = parseDecimal(latinText);
    if (value === undefined) {
      throw row.createCellError(column, 'is not a number');
    }
    return value;
  }
  const meaning = whole === '0' ? 'decimal' : interpretSeparator(separator, kind, row.header.numberStyle);
  const isFractionalCount =
    kind === 'whole' && meaning === 'decimal' && whole.length === 1 && digits !== '000';
  if (meaning === 'ambiguous' || isFractionalCount) {
    throw row.createCellError(column, `is ambiguous: "${separator}" may separate thousands or decimals`);
  }
  return Number(meaning === 'decimal' ? `${whole}.${digits}` : whole + digits);
}

export function readAmount(row: SheetRow, column: Column): number | undefined {
  return parseCellNumber(row, column, removeCurrency(row.getLiteral(column)), 'price');
}

/** A negative count is 0. */
export function readStockCount(row: SheetRow, column: Column): number | undefined {
  const count = parseCellNumber(
    row,
    column,
    row.getLiteral(column).replace(COUNT_SUFFIX_PATTERN, ''),
    'whole',
  );
  if (count !== undefined && (count > MAX_STOCK || !Number.isInteger(count))) {
    throw row.createCellError(column, count > MAX_STOCK ? 'is too large' : 'is not a whole number');
  }
  return count && Math.max(count, 0);
}
