import { readStockCount } from '../sheets/cell-numbers.js';
import { parseBoolean, readSku, type SheetRow } from '../sheets/sheet-row.js';
import { type Column, loadValueSpellings, normalizeSpelling } from '../sheets/spellings.js';
import type { FlatColumns } from './flat-columns.js';
import { combineOptions } from './option-combinations.js';
import { readSupplierPrice } from './sale-prices.js';
import type { NamedValue, SourceVariant } from './source-product.js';
import { readWeightGrams } from './weights.js';

const AVAILABILITY_BY_SPELLING = loadValueSpellings<boolean>('availability');
// The comma of a half size, such as 38,5, separates nothing.
const LIST_SEPARATOR_PATTERN = /\s*(?:[;|،]|,(?!5(?!\d)))\s*/;

/** `S/M` is one size and `S/M/L` is three. `Red/White/Blue` is one colour. */
function splitOptionValues(text: string, optionName: string): string[] {
  const sizes = text.split(/ ?[-/] ?/);
  const values = text.split(LIST_SEPARATOR_PATTERN);
  return optionName === 'size' && values.length === 1 && sizes.length > 2 ? sizes : values;
}

function parseAvailability(text: string): boolean | undefined {
  return text === ''
    ? undefined
    : (AVAILABILITY_BY_SPELLING.get(normalizeSpelling(text)) ?? parseBoolean(text));
}

/** Either column may hold a count or a word. */
function readStockCell(row: SheetRow, column: Column): SourceVariant['stock'] {
  const text = row.getText(column);
  const isAvailable = /\p{Nd}/u.test(text) ? undefined : parseAvailability(text);
  if (isAvailable === undefined) {
    return readStockCount(row, column);
  }
  return isAvailable ? 'available' : 0;
}

function readStock(row: SheetRow, columns: FlatColumns): SourceVariant['stock'] {
  const availability = readStockCell(row, columns.availability);
  return availability === 0 ? 0 : (readStockCell(row, columns.stock) ?? availability);
}

/** Reads a cell that has `name: value` on each line. */
export function readNamedValues(row: SheetRow, column: Column): NamedValue[] {
  const text = row.getMultilineText(column).trimEnd();
  return (text === '' ? [] : text.split('\n')).map((line) => {
    const [name = '', ...valueParts] = line.split(/:(?: |$)/);
    return [name.trim(), valueParts.join(': ').trim()];
  });
}

/** A size or colour cell may list several values, which then share the row's stock. */
export function readFlatVariants(
  row: SheetRow,
  columns: FlatColumns,
  varyingFields: (keyof FlatColumns)[],
): SourceVariant[] {
  const variant = {
    rowNumber: row.rowNumber,
    price: readSupplierPrice(row, columns),
    sku: readSku(row, columns.sku),
    weightGrams:
      readWeightGrams(row, columns.weightGrams, 'g') ??
      readWeightGrams(row, columns.weightKg, 'kg') ??
      readWeightGrams(row, columns.weight),
    stock: readStock(row, columns),
    stockPool: row.rowNumber,
  };
  const options = [
    ...(['size', 'colour'] as const).map((name) => ({
      name,
      values: splitOptionValues(row.getLabel(columns[name], Infinity), name),
    })),
    ...varyingFields.map((name) => ({ name, values: [row.getLabel(columns[name])] })),
    ...readNamedValues(row, columns.options).map(([name, value]) => ({ name, values: [value] })),
  ].map(({ name, values }) => ({ name, values: values.filter(Boolean) }));
  return combineOptions(options).map((combination) => ({ ...variant, options: combination }));
}
