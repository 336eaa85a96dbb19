const ARABIC_INDIC_DIGIT_PATTERN = /[٠-٩۰-۹]/g;

export function convertToLatinDigits(text: string): string {
  // Both digit blocks, U+0660 and U+06F0, start at a multiple of 16.
  return text.replace(ARABIC_INDIC_DIGIT_PATTERN, (digit) => String(digit.charCodeAt(0) % 16));
}

const DECIMAL_POINT_PATTERN = /^[-+]?(\d*|[1-9]\d{0,2}([,\s'’]\d{3})+)(\.\d*)?$/;
const EXPONENT_PATTERN = /^[-+]?\d(\.\d+)?e[-+]?\d{1,2}$/i;
const DECIMAL_COMMA_PATTERN = /^[-+]?(\d*|[1-9]\d{0,2}([.\s'’]\d{3})+),\d{1,2}$/;

/** A comma is decimal only before one or two final digits: `19,99` is 19.99 and `89,500` is 89500. */
export function parseDecimal(text: string): number | undefined {
  const latinText = convertToLatinDigits(text)
    .trim()
    .replaceAll('٫', '.')
    .replace(/[٬،]/g, ',')
    .replace('−', '-');
  if (DECIMAL_COMMA_PATTERN.test(latinText)) {
    return Number(latinText.replace(/[^-\d,]/g, '').replace(',', '.'));
  }
  if (DECIMAL_POINT_PATTERN.test(latinText) && /\d/.test(latinText)) {
    return Number(latinText.replace(/[^-\d.]/g, ''));
  }
  return EXPONENT_PATTERN.test(latinText) ? Number(latinText) : undefined;
}

export function roundToDecimals(value: number, decimalCount: number): number {
  return Number(value.toFixed(decimalCount));
}

const numberFormat = new Intl.NumberFormat('en-US');

export function formatNumber(value: number): string {
  return numberFormat.format(value);
}
