import {
  MAX_ATTRIBUTE_VALUE_LENGTH,
  MAX_LABEL_LENGTH,
  MAX_VARIANT_COUNT,
} from '#api/catalog/products/product-limits.js';
import { type CsvRow, SkippedRowError } from './csv-row.js';
import type { NamedValue } from './source-product.js';

const ATTRIBUTE_COLUMNS = Array.from({ length: 50 }, (_, index) => ({
  name: [`Attribute ${index + 1} name`],
  values: [`Attribute ${index + 1} value(s)`],
}));

interface Attribute {
  name: string;
  values: string[];
}

/** WooCommerce separates a cell's values with commas, and writes a comma inside a value as `\,`. */
export function splitList(text: string): string[] {
  return text
    .split(/(?<!\\),/)
    .map((value) => value.replaceAll('\\,', ',').trim())
    .filter((value) => value !== '');
}

function readAttributes(row: CsvRow): Attribute[] {
  return ATTRIBUTE_COLUMNS.filter(({ name }) => row.getText(name) !== '').map(({ name, values }) => ({
    name: row.getText(name, MAX_LABEL_LENGTH),
    values: splitList(row.getLiteral(values, MAX_ATTRIBUTE_VALUE_LENGTH)),
  }));
}

export function countBlankAttributes(variationRow: CsvRow): number {
  return readAttributes(variationRow).filter(({ values }) => values.length === 0).length;
}

/** A blank attribute means any value, so it yields one combination per value of the parent. */
export function listOptionCombinations(variationRow: CsvRow, parentRow: CsvRow): NamedValue[][] {
  let combinations: NamedValue[][] = [[]];
  for (const { name, values } of readAttributes(variationRow)) {
    const optionValues =
      values.length > 0
        ? [values.join(',')]
        : (readAttributes(parentRow).find((parent) => parent.name.toLowerCase() === name.toLowerCase())
            ?.values ?? []);
    if (combinations.length * optionValues.length > MAX_VARIANT_COUNT) {
      throw new SkippedRowError(`Stands for more than ${MAX_VARIANT_COUNT} variants`);
    }
    if (optionValues.length > 0) {
      combinations = combinations.flatMap((options) =>
        optionValues.map((value): NamedValue[] => [...options, [name, value]]),
      );
    }
  }
  return combinations;
}

/** Returns the product's attributes that no variation uses as an option. */
export function listDescriptiveAttributes(productRow: CsvRow, variationRows: CsvRow[]): NamedValue[] {
  const optionNames = new Set(variationRows.flatMap(readAttributes).map(({ name }) => name.toLowerCase()));
  return readAttributes(productRow)
    .filter(({ name }) => !optionNames.has(name.toLowerCase()))
    .map(({ name, values }) => [name, values.join(', ')]);
}
