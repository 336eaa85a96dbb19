import { MAX_WEIGHT_GRAMS } from '#api/catalog/products/product-limits.js';
import type { Column, CsvRow } from './csv-row.js';

export const GRAMS_BY_UNIT = new Map([
  ['g', 1],
  ['kg', 1000],
  ['lb', 453.59237],
  ['lbs', 453.59237],
  ['oz', 28.349523125],
]);

/** A blank weight, or one that rounds to 0 g or less, is unknown. */
export function readWeightGrams(row: CsvRow, column: Column, unit: string): number | undefined {
  const weight = row.getNumber(column) ?? 0;
  if (weight <= 0) {
    return undefined;
  }
  const gramsPerUnit = GRAMS_BY_UNIT.get(unit.toLowerCase());
  if (gramsPerUnit === undefined) {
    throw row.createCellError(column, 'needs the unit g, kg, lb or oz');
  }
  const weightGrams = Math.round(weight * gramsPerUnit);
  if (weightGrams > MAX_WEIGHT_GRAMS) {
    throw row.createCellError(column, 'is too large');
  }
  return weightGrams || undefined;
}
