const NUMBER_PATTERN =
  /^(?<integer>[1-9]\d{0,2}(,\d{3})+|\d*)(\.(?<fraction>\d*)|,(?<commaFraction>\d{1,2}))?$/;
const ARABIC_INDIC_DIGITS = '٠١٢٣٤٥٦٧٨٩۰۱۲۳۴۵۶۷۸۹';

/** A comma is decimal only before one or two final digits: `19,99` is 19.99 and `89,500` is 89500. */
export function parseDecimal(text: string): number | undefined {
  const latinText = text
    .trim()
    .replace(/[٠-٩۰-۹]/g, (digit) => String(ARABIC_INDIC_DIGITS.indexOf(digit) % 10))
    .replaceAll('٫', '.')
    .replace(/[،٬]/g, ',');
  const groups = NUMBER_PATTERN.exec(latinText)?.groups;
  if (groups === undefined || !/\d/.test(latinText)) {
    return undefined;
  }
  const { integer = '', fraction = '', commaFraction = '' } = groups;
  return Number(`${integer.replaceAll(',', '')}.${fraction}${commaFraction}`);
}
