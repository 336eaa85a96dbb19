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
  æ: 'ae',
  ß: 'ss',
  ı: 'i',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  '’': "'",
  '٫': '.',
  '×': ' x ',
};
const REPLACED_CHARACTER_PATTERN = new RegExp(`[${Object.keys(CHARACTER_REPLACEMENTS).join('')}]`, 'g');

const DIACRITIC_PATTERN = /[\p{M}\p{Cf}ـ]/gu;
const ASCII_PATTERN = /^[ -~]*$/;
const APOSTROPHE_PATTERN = /\b[ld]'(?=[aeiouh])|'/g;
const THOUSANDS_SEPARATOR_PATTERN = /(?<=\d)[,٬](?=\d{3}(?!\d))/g;
// `1,5` and `0,75` are decimals; `38,40` and `1,2,3` are lists.
const DECIMAL_COMMA_PATTERN = /(?<!\d[,،.]?)(?:\d+[,،]\d|\d[,،]\d\d)(?![,،.]?\d)/g;
const SINGLE_LETTER_HYPHEN_PATTERN = /(?<=(?:^|\s)[a-z])-(?=[a-z]{3})/g;
// A run of Arabic letters, or a run of other letters and digits that may hold a decimal or a fraction.
const WORD_PATTERN = /[ء-ي]+|(?:[a-z\d]|[^\P{L}ء-يa-z]|(?<=\d)\.(?=\d)|(?<=\b\d)\/(?=\d))+/gu;

/** Returns text in lower case and without diacritics, in which Arabic spelling variants (أ ا, ة ه, ى ي) are equal. */
export function foldText(text: string): string {
  if (ASCII_PATTERN.test(text)) {
    return text.toLowerCase();
  }
  return (
    convertToLatinDigits(text)
      // NFKD would turn the sign into the letters TM.
      .replaceAll('™', ' ')
      .normalize('NFKD')
      .toLowerCase()
      .replace(DIACRITIC_PATTERN, '')
      .replace(REPLACED_CHARACTER_PATTERN, (character) => CHARACTER_REPLACEMENTS[character] ?? character)
  );
}

/** Returns the folded text's runs of letters and runs of digits, separated by spaces: `f 91 w` for "F-91W". */
export function separateWords(text: string): string {
  return (foldText(text).match(/\p{L}+|\p{N}+/gu) ?? []).join(' ');
}

/** Returns the words of the folded text. */
export function splitWords(text: string): string[] {
  const normalizedText = foldText(text)
    .replace(APOSTROPHE_PATTERN, '')
    .replace(THOUSANDS_SEPARATOR_PATTERN, '')
    .replace(DECIMAL_COMMA_PATTERN, (decimal) => decimal.replace(/\D/, '.'))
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
