import type { SizeLabelRow, VariantMeasurements } from 'wislet-client/types';
import { RequestError } from '../../api/RequestError';
import type { ProductValues } from './productValues';

/** A row of a product's size chart. It edits one variant's measurements, which the server gives to the whole size. */
interface SizeRow {
  size: string;
  variantIndex: number;
}

export function completeMeasurements(measurements: VariantMeasurements = {}): Required<VariantMeasurements> {
  const { chestCm = null, waistCm = null, hipsCm = null, footCm = null } = measurements;
  return { chestCm, waistCm, hipsCm, footCm };
}

export function hasMeasurement(measurements: VariantMeasurements): boolean {
  return Object.values(completeMeasurements(measurements)).some((value) => value !== null);
}

/** Returns a row for each size as it is now typed. Like the server, it prefers a variant that kept its size. */
export function listSizeRows({ optionNames, variants }: ProductValues): SizeRow[] {
  const sizeIndex = optionNames.findIndex((name) => name.trim().toLowerCase() === 'size');
  const rowsBySize = new Map<string, SizeRow & { rank: number }>();
  for (const [variantIndex, { optionValues, measuredSize }] of variants.entries()) {
    const size = optionValues[sizeIndex]?.trim() ?? '';
    const sizeKey = size.toLowerCase();
    const rank = Number(measuredSize !== null) + Number(measuredSize?.toLowerCase() === sizeKey);
    if (rank > (rowsBySize.get(sizeKey)?.rank ?? -1)) {
      rowsBySize.set(sizeKey, { size: size || 'One size', variantIndex, rank });
    }
  }
  return [...rowsBySize.values()];
}

/** Drops the rows without a measurement, and throws if what remains is no chart. */
export function listFilledSizeRows(rows: SizeLabelRow[]): SizeLabelRow[] {
  const filledRows = rows.filter(hasMeasurement);
  if (filledRows.length === 0 || filledRows.some(({ size }) => size.trim() === '')) {
    throw new RequestError('Enter a size and at least one measurement for it.');
  }
  return filledRows;
}
