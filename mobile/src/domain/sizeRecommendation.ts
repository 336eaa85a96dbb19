import { roundToDecimals } from 'wislet-client/numbers';
import type { Product, SizeChartRow, VariantOptions } from 'wislet-client/types';
import { isSelectionInStock } from './variants';

const MEASUREMENT_NAMES = ['chestCm', 'waistCm', 'hipsCm', 'footCm'] as const;
const MAX_MEDIUM_CONFIDENCE_SCORE_CM = 5;
// Removes floating-point noise, so that a score of exactly 2 or 5 stays on its side of the threshold.
const SCORE_DECIMAL_COUNT = 6;

export const MIN_SHARED_MEASUREMENT_COUNT = 2;
export const MAX_HIGH_CONFIDENCE_SCORE_CM = 2;

export type MeasurementName = (typeof MEASUREMENT_NAMES)[number];
export type BodyMeasurements = Record<MeasurementName, number | null>;
export type Confidence = 'high' | 'medium' | 'low';

export interface ChartSize {
  label: string;
  /** The options that select this size, in any colour. */
  options: VariantOptions;
  measurements: SizeChartRow;
  /** In the chosen colour, if there is one. */
  isInStock: boolean;
  isInStockInAnyColour: boolean;
}

export interface MeasurementDifference {
  name: MeasurementName;
  bodyCm: number;
  sizeCm: number;
  /** Negative when the size is tight. */
  differenceCm: number;
}

export interface SizeRecommendation {
  size: ChartSize;
  scoreCm: number;
  confidence: Confidence;
  differences: MeasurementDifference[];
}

/** Colours of one size are one size. */
export function listChartSizes(
  { variants, sizeChart }: Pick<Product, 'variants' | 'sizeChart'>,
  chosenColour?: string,
): ChartSize[] {
  const rowsByVariantId = new Map(sizeChart?.map((row) => [row.variantId, row]));
  const sizesByLabel = new Map<string, ChartSize>();
  for (const variant of variants) {
    const { colour, size, ...otherOptions } = variant.options;
    const options = size === undefined ? otherOptions : { size };
    const label = Object.values(options).join(' / ');
    const measurements = rowsByVariantId.get(variant.id);
    if (measurements !== undefined && !sizesByLabel.has(label)) {
      sizesByLabel.set(label, {
        label,
        options,
        measurements,
        isInStock: isSelectionInStock(
          variants,
          chosenColour === undefined ? options : { ...options, colour: chosenColour },
        ),
        isInStockInAnyColour: isSelectionInStock(variants, options),
      });
    }
  }
  return [...sizesByLabel.values()];
}

export function listChartMeasurementNames(sizes: ChartSize[]): MeasurementName[] {
  return MEASUREMENT_NAMES.filter((name) => sizes.some((size) => size.measurements[name] !== undefined));
}

function getMean(values: number[]): number {
  return roundToDecimals(values.reduce((sum, value) => sum + value, 0) / values.length, SCORE_DECIMAL_COUNT);
}

function getConfidence(scoreCm: number): Confidence {
  if (scoreCm <= MAX_HIGH_CONFIDENCE_SCORE_CM) {
    return 'high';
  }
  return scoreCm <= MAX_MEDIUM_CONFIDENCE_SCORE_CM ? 'medium' : 'low';
}

function scoreSize(body: BodyMeasurements, size: ChartSize): SizeRecommendation {
  const differences = MEASUREMENT_NAMES.flatMap((name) => {
    const bodyCm = body[name];
    const sizeCm = size.measurements[name];
    return bodyCm === null || sizeCm === undefined
      ? []
      : [{ name, bodyCm, sizeCm, differenceCm: sizeCm - bodyCm }];
  });
  const scoreCm = getMean(differences.map(({ differenceCm }) => Math.abs(differenceCm)));
  return { size, scoreCm, confidence: getConfidence(scoreCm), differences };
}

function getMeanDifferenceCm({ differences }: SizeRecommendation): number {
  return getMean(differences.map(({ differenceCm }) => differenceCm));
}

/** The lowest score wins, and a tie goes to the larger size. */
function findBestFit(
  body: BodyMeasurements,
  sizes: ChartSize[],
  minSharedCount: number,
): SizeRecommendation | undefined {
  return sizes
    .map((size) => scoreSize(body, size))
    .filter(({ differences }) => differences.length >= minSharedCount)
    .sort(
      (first, second) =>
        first.scoreCm - second.scoreCm || getMeanDifferenceCm(second) - getMeanDifferenceCm(first),
    )[0];
}

/** Returns undefined for "Not enough data". */
export function recommendSize(body: BodyMeasurements, sizes: ChartSize[]): SizeRecommendation | undefined {
  return findBestFit(body, sizes, MIN_SHARED_MEASUREMENT_COUNT);
}

/** The chart row to mark when one shared measurement is too few for a recommendation. */
export function findNearestSize(body: BodyMeasurements, sizes: ChartSize[]): ChartSize | undefined {
  return findBestFit(body, sizes, 1)?.size;
}
