import { MAX_ATTRIBUTE_VALUE_LENGTH } from '#api/catalog/products/product-limits.js';
import type { SheetRow } from '../sheets/sheet-row.js';
import { fillColumnPlaceholder, loadColumns } from '../sheets/spellings.js';
import type { OptionValues } from './option-combinations.js';
import type { NamedValue } from './source-product.js';

const COLUMNS = loadColumns('woocommerce', ['attributeName', 'attributeValues']);
const ATTRIBUTE_COLUMNS = Array.from({ length: 50 }, (_, index) => ({
  name: fillColumnPlaceholder(COLUMNS.attributeName, '#', index + 1),
  values: fillColumnPlaceholder(COLUMNS.attributeValues, '#', index + 1),
}));

/** WooCommerce separates a cell's values with commas, and writes a comma inside a value as `\,`. */
export function splitList(text: string): string[] {
  return text
    .split(/(?<!\\),/)
    .map((value) => value.replaceAll('\\,', ',').trim())
    .filter((value) => value !== '');
}

function readAttributes(row: SheetRow): OptionValues[] {
  return ATTRIBUTE_COLUMNS.filter(({ name }) => row.header.hasColumn(name) && row.getText(name) !== '').map(
    ({ name, values }) => ({
      name: row.getLabel(name),
      values: splitList(row.getLabel(values, MAX_ATTRIBUTE_VALUE_LENGTH)),
    }),
  );
}

export function countBlankAttributes(variationRow: SheetRow): number {
  return readAttributes(variationRow).filter(({ values }) => values.length === 0).length;
}

/** A blank attribute means any value, so it has all the values of the parent. */
export function listVariationOptions(variationRow: SheetRow, parentRow: SheetRow): OptionValues[] {
  return readAttributes(variationRow).map(({ name, values }) => ({
    name,
    values:
      values.length > 0
        ? [values.join(',')]
        : (readAttributes(parentRow).find((parent) => parent.name.toLowerCase() === name.toLowerCase())
            ?.values ?? []),
  }));
}

/** Returns the product's attributes that no variation uses as an option. */
export function listDescriptiveAttributes(productRow: SheetRow, variationRows: SheetRow[]): NamedValue[] {
  const optionNames = new Set(variationRows.flatMap(readAttributes).map(({ name }) => name.toLowerCase()));
  return readAttributes(productRow)
    .filter(({ name }) => !optionNames.has(name.toLowerCase()))
    .map(({ name, values }) => [name, values.join(', ')]);
}
