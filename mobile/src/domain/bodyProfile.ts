import { BodyProfileInputSchema } from 'wislet-client/schemas';
import { convertFromMetric, LENGTH_UNITS, WEIGHT_UNITS, type Unit, type UnitSystem } from './units';

export const BODY_FIELD_NAMES = [
  'heightCm',
  'weightKg',
  'chestCm',
  'waistCm',
  'hipsCm',
  'inseamCm',
  'footCm',
] as const;

export type BodyFieldName = (typeof BODY_FIELD_NAMES)[number];

export function getFieldUnit(name: BodyFieldName, unitSystem: UnitSystem): Unit {
  return (name === 'weightKg' ? WEIGHT_UNITS : LENGTH_UNITS)[unitSystem];
}

export function isPlausibleValue(name: BodyFieldName, metricValue: number): boolean {
  const { minimum, maximum } = BodyProfileInputSchema.properties[name];
  return metricValue >= minimum && metricValue <= maximum;
}

/** The minimum is rounded up and the maximum down, so both bounds are valid values. */
export function getPlausibleRange(name: BodyFieldName, unit: Unit): { min: number; max: number } {
  const { minimum, maximum } = BodyProfileInputSchema.properties[name];
  return {
    min: Math.ceil(convertFromMetric(minimum, unit)),
    max: Math.floor(convertFromMetric(maximum, unit)),
  };
}
