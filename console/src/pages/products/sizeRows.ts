import type {
  OperatorProduct,
  OperatorVariant,
  ProductUpdate,
  SizeChartRow,
  SizeLabelRow,
} from 'wislet-client/types';

function getSizeLabel(variant: OperatorVariant): string {
  return variant.options.size ?? 'One size';
}

export function createSizeRow(size: string, chartRow?: SizeChartRow): SizeLabelRow {
  const { chestCm = null, waistCm = null, hipsCm = null, footCm = null } = chartRow ?? {};
  return { size, chestCm, waistCm, hipsCm, footCm };
}

export function hasMeasurement({ size, ...measurements }: SizeLabelRow): boolean {
  return Object.values(measurements).some((value) => value !== null);
}

/** The API has a row per variant; the form has one per size, because the colours of a size share it. */
export function listSizeRows({ variants, sizeChart }: OperatorProduct): SizeLabelRow[] {
  const sizesByVariantId = new Map(variants.map((variant) => [variant.id, getSizeLabel(variant)]));
  return [...new Set(sizesByVariantId.values())].map((size) =>
    createSizeRow(
      size,
      sizeChart?.find(({ variantId }) => sizesByVariantId.get(variantId) === size),
    ),
  );
}

export function buildSizeChart(
  variants: OperatorVariant[],
  sizeRows: SizeLabelRow[],
): ProductUpdate['sizeChart'] {
  return sizeRows.flatMap(({ size, ...measurements }) =>
    variants
      .filter((variant) => getSizeLabel(variant) === size)
      .map(({ id }) => ({ variantId: id, ...measurements })),
  );
}
