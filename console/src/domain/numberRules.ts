import { formatNumber } from 'wislet-client/numbers';

/** A string value is input that parseDecimal refused. */
export type NumberFieldValue = number | string | null | undefined;

export interface NumberRules {
  min?: number;
  max: number;
  decimalCount?: number;
  isRequired?: boolean;
}

export function validateNumber(
  value: NumberFieldValue,
  { min = 0, max, decimalCount = 0, isRequired }: NumberRules,
): string | undefined {
  if (typeof value !== 'number') {
    return value || isRequired ? 'Enter a number' : undefined;
  }
  if (value !== Number(value.toFixed(decimalCount))) {
    return decimalCount === 0 ? 'Enter a whole number' : `At most ${decimalCount} decimal places`;
  }
  if (value < min) {
    return `At least ${min}`;
  }
  return value > max ? `At most ${formatNumber(max)}` : undefined;
}
