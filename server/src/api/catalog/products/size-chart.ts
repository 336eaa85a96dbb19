import type { SizeChartRow } from './products.schema.js';
import type { Measurements } from './variants.repository.js';

/** Returns null if no variant has a measurement. */
export function buildSizeChart(
  variants: (Required<Measurements> & { id: number | string })[],
): SizeChartRow[] | null {
  const sizeChart = variants
    .filter((variant) => (variant.chestCm ?? variant.waistCm ?? variant.hipsCm ?? variant.footCm) !== null)
    .map((variant) => ({
      variantId: String(variant.id),
      chestCm: variant.chestCm ?? undefined,
      waistCm: variant.waistCm ?? undefined,
      hipsCm: variant.hipsCm ?? undefined,
      footCm: variant.footCm ?? undefined,
    }));
  return sizeChart.length === 0 ? null : sizeChart;
}
