export function convertToLatinDigits(text: string): string {
  // Both Arabic-Indic digit blocks, U+0660 and U+06F0, start at a multiple of 16.
  return text.replace(/[٠-٩۰-۹]/g, (digit) => String(digit.charCodeAt(0) % 16));
}

/** Returns undefined unless text is a non-negative number. A comma is decimal only before one or two final digits. */
export function parseDecimal(text: string): number | undefined {
  const normalizedText = convertToLatinDigits(text.trim())
    .replace('٫', '.')
    .replace(/[,،](?=\d{1,2}$)/, '.')
    .replace(/[,،٬](?=\d{3}(\D|$))/g, '');
  return /^(\d+\.?\d*|\.\d+)$/.test(normalizedText) ? Number(normalizedText) : undefined;
}

export function roundToDecimals(value: number, decimalCount: number): number {
  return Number(value.toFixed(decimalCount));
}
