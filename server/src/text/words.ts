import { convertToLatinDigits } from '#numbers.js';

const CHARACTER_REPLACEMENTS: Record<string, string> = {
  ى: 'ي',
  ی: 'ي',
  ة: 'ه',
  ٱ: 'ا',
  ڤ: 'ف',
  پ: 'ب',
  چ: 'ج',
  گ: 'ك',
  ک: 'ك',
  œ: 'oe',
  '٫': '.',
  '×': ' x ',
};
const REPLACED_CHARACTER_PATTERN = new RegExp(`[${Object.keys(CHARACTER_REPLACEMENTS).join('')}]`, 'g');

const DIACRITIC_PATTERN = /[\p{M}\p{Cf}ـ]/gu;
const APOSTROPHE_PATTERN = /\b[ld]['’](?=[aeiouh])|['’]/g;
const THOUSANDS_SEPARATOR_PATTERN = /(?<=\d)[,٬](?=\d{3}(?!\d))/g;
const SINGLE_LETTER_HYPHEN_PATTERN = /(?<=(?:^|\s)[a-z])-(?=[a-z]{3})/g;
// A run of Arabic letters, or a run of other letters and digits that may hold a decimal or a fraction.
const WORD_PATTERN = /[ء-ي]+|(?:[a-z\d]|[^\P{L}ء-يa-z]|(?<=\d)\.(?=\d)|(?<=\b\d)\/(?=\d))+/gu;

/** Returns lower-case words without diacritics, in which Arabic spelling variants (أ ا, ة ه, ى ي) are equal. */
export function splitWords(text: string): string[] {
  const normalizedText = convertToLatinDigits(text)
    // NFKD would turn the sign into the letters TM.
    .replaceAll('™', ' ')
    .normalize('NFKD')
    .toLowerCase()
    .replace(DIACRITIC_PATTERN, '')
    .replace(REPLACED_CHARACTER_PATTERN, (character) => CHARACTER_REPLACEMENTS[character] ?? character)
    .replace(APOSTROPHE_PATTERN, '')
    .replace(THOUSANDS_SEPARATOR_PATTERN, '')
    .replace(SINGLE_LETTER_HYPHEN_PATTERN, '');
  return normalizedText.match(WORD_PATTERN) ?? [];
}

export function hasArabicLetter(text: string): boolean {
  return /[ء-ي]/.test(text);
}

export function hasDigit(text: string): boolean {
  return /\d/.test(text);
}

const QUANTITY_PATTERN =
  /^([\d./]+)(x*[sl]|[kmgt]b|[kmc]?[gm]|ml|mah|[kmg]?hz|mp|k?w|[vkdpx]|oz|lbs?|ft|in|inch|pcs?|pack|volts?|watts?)$/;

/** Splits `128gb` into `128` and `gb`. Any other word, Arabizi included, is returned whole. */
export function splitQuantity(word: string): string[] {
  return QUANTITY_PATTERN.exec(word)?.slice(1) ?? [word];
}
