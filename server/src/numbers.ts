const ARABIC_INDIC_DIGIT_PATTERN = /[٠-٩۰-۹]/g;

export function convertToLatinDigits(text: string): string {
  // Both digit blocks, U+0660 and U+06F0, start at a multiple of 16.
  return text.replace(ARABIC_INDIC_DIGIT_PATTERN, (digit) => String(digit.charCodeAt(0) % 16));
}
