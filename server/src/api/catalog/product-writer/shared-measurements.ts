import { groupItems } from '#group-items.js';
import type { Measurements, StoredVariant } from '../products/variants.repository.js';

function getSizeKey({ fields }: StoredVariant): string {
  return fields.options.size?.toLowerCase() ?? '';
}

export function hasMeasurement({ measurements }: StoredVariant): boolean {
  return Object.values(measurements).some((value) => value !== null);
}

/**
 * The colours of a size share its measurements, so the size stays in the chart while any of them is for sale.
 * Returns what to copy after a write: those of measuredIds to their whole size, and a size's to a variant that joins it.
 */
export function planSharedMeasurements(
  earlierVariants: StoredVariant[],
  variants: StoredVariant[],
  measuredIds: Set<string>,
): { id: string; measurements: Measurements }[] {
  const earlierSizesById = new Map(earlierVariants.map((variant) => [variant.id, getSizeKey(variant)]));
  const hasOwnRow = (variant: StoredVariant): boolean =>
    hasMeasurement(variant) && earlierSizesById.get(variant.id) === getSizeKey(variant);
  return [...groupItems(variants, getSizeKey).values()].flatMap((colours) => {
    const source =
      colours.find(({ id }) => measuredIds.has(id)) ??
      colours.find(hasOwnRow) ??
      colours.find(hasMeasurement);
    if (source === undefined) {
      return [];
    }
    return colours
      .filter(({ id }) => !measuredIds.has(id))
      .filter((variant) => measuredIds.has(source.id) || !hasOwnRow(variant))
      .map(({ id }) => ({ id, measurements: source.measurements }));
  });
}
