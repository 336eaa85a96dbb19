import type { Database } from '#database/database.js';
import type { Audience } from './audiences.js';
import { listMatchingGuides } from './products.repository.js';
import type { SizeChartRow, Variant } from './products.schema.js';
import { buildSizeChart } from './size-chart.js';
import { isLetterSize, normalizeSizeLabel } from './size-labels.js';
import type { Measurements } from './variants.repository.js';

type GuideRow = Measurements & { size: string };

export const NO_MEASUREMENTS: Required<Measurements> = {
  chestCm: null,
  waistCm: null,
  hipsCm: null,
  footCm: null,
};

/** What a guide for all of Fashion does not say about these subcategories. */
const UNRELATED_MEASUREMENTS = new Map<string, Measurements>([
  ['trousers', { chestCm: null }],
  ['skirts', { chestCm: null }],
  ['shoes', { chestCm: null, waistCm: null, hipsCm: null }],
]);

/** Returns the chart from the most specific of the store's size guides that has at least half of the product's sizes. */
export function findGuideChart(
  database: Database,
  product: { id: string; categoryId: string; audience: Audience | null },
  variants: Pick<Variant, 'id' | 'options'>[],
): SizeChartRow[] | null {
  for (const guide of listMatchingGuides(database, product.id)) {
    // A child's M is not an adult's.
    const isAdultOnly = ({ size }: GuideRow): boolean => guide.audience === 'all' && isLetterSize(size);
    const rows = (JSON.parse(guide.sizeRows) as GuideRow[]).filter(
      (row) => product.audience !== 'kids' || !isAdultOnly(row),
    );
    const rowsBySize = new Map(rows.map((row) => [normalizeSizeLabel(row.size), row]));
    const chart = buildSizeChart(
      variants.map(({ id, options }) => ({
        ...NO_MEASUREMENTS,
        ...rowsBySize.get(normalizeSizeLabel(options.size ?? '')),
        ...(guide.categoryId !== product.categoryId && UNRELATED_MEASUREMENTS.get(product.categoryId)),
        id,
      })),
    );
    // A guide that has few of them is in another system, as collar sizes are to jacket sizes.
    if (chart !== null && 2 * chart.length >= variants.length) {
      return chart;
    }
  }
  return null;
}
