import { convertFromMetric, LENGTH_UNITS, WEIGHT_UNITS, type Unit, type UnitSystem } from './units';

/** The plausible range of each field, in cm or kg. */
const METRIC_RANGES = {
  heightCm: [50, 250],
  weightKg: [10, 350],
  chestCm: [40, 200],
  waistCm: [30, 200],
  hipsCm: [40, 200],
  inseamCm: [20, 130],
  footCm: [10, 40],
} as const;

export type BodyFieldName = keyof typeof METRIC_RANGES;
export const BODY_FIELD_NAMES = Object.keys(METRIC_RANGES) as BodyFieldName[];

export function getFieldUnit(name: BodyFieldName, unitSystem: UnitSystem): Unit {
  return (name === 'weightKg' ? WEIGHT_UNITS : LENGTH_UNITS)[unitSystem];
}

export function isPlausibleValue(name: BodyFieldName, metricValue: number): boolean {
  const [min, max] = METRIC_RANGES[name];
  return metricValue >= min && metricValue <= max;
}

/** Rounded inwards, so both ends are themselves plausible. */
export function getPlausibleRange(name: BodyFieldName, unit: Unit): { min: number; max: number } {
  const [min, max] = METRIC_RANGES[name];
  return { min: Math.ceil(convertFromMetric(min, unit)), max: Math.floor(convertFromMetric(max, unit)) };
}
