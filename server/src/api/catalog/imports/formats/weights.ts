import { MAX_LABEL_LENGTH, MAX_WEIGHT_GRAMS } from '#api/catalog/products/product-limits.js';
import { parseCellNumber } from '../sheets/cell-numbers.js';
import type { SheetRow } from '../sheets/sheet-row.js';
import { type Column, loadValueSpellings, normalizeSpelling } from '../sheets/spellings.js';

export const GRAMS_BY_UNIT = loadValueSpellings<number>('weightUnit');

/** A unit in the cell overrides columnUnit. A blank weight, or one that rounds to 0 g or less, is unknown. */
export function readWeightGrams(row: SheetRow, column: Column, columnUnit = ''): number | undefined {
  const text = row.getLiteral(column, MAX_LABEL_LENGTH);
  if (text === '') {
    return undefined;
  }
  const [cellUnit = ''] = /\p{L}+\.?$/u.exec(text) ?? [];
  const gramsPerUnit = GRAMS_BY_UNIT.get(normalizeSpelling(cellUnit || columnUnit));
  const weight =
    parseCellNumber(row, column, text.replace(cellUnit, ''), gramsPerUnit === 1 ? 'whole' : 'fraction') ?? 0;
  if (weight <= 0) {
    return undefined;
  }
  if (gramsPerUnit === undefined) {
    throw row.createCellError(column, 'needs the unit g, kg, lb or oz');
  }
  const weightGrams = Math.round(weight * gramsPerUnit);
  if (weightGrams > MAX_WEIGHT_GRAMS) {
    throw row.createCellError(column, 'is too large');
  }
  return weightGrams || undefined;
}
