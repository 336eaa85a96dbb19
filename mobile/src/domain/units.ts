import { parseDecimal, roundToDecimals } from 'wislet-client/numbers';

export type UnitSystem = 'metric' | 'imperial';
export type Unit = 'cm' | 'in' | 'kg' | 'lb';

const METRIC_FACTORS: Record<Unit, number> = { cm: 1, kg: 1, in: 2.54, lb: 0.453_592_37 };

export const LENGTH_UNITS: Record<UnitSystem, Unit> = { metric: 'cm', imperial: 'in' };
export const WEIGHT_UNITS: Record<UnitSystem, Unit> = { metric: 'kg', imperial: 'lb' };

/** For display only: the stored metric value is never derived from this rounded one. */
export function convertFromMetric(metricValue: number, unit: Unit): number {
  return roundToDecimals(metricValue / METRIC_FACTORS[unit], 1);
}

export function parseMetricValue(text: string, unit: Unit): number | null {
  const value = parseDecimal(text);
  return value === undefined ? null : roundToDecimals(value * METRIC_FACTORS[unit], 2);
}
