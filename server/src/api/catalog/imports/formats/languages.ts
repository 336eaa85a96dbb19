import type { ProductValues } from '#api/catalog/supplier-values/supplier-values.js';

const ARABIC_WORD_PATTERN = /[\u0621-\u0652]+/g;
const LATIN_WORD_PATTERN = /[a-z]+/gi;
const STARTS_IN_ARABIC_PATTERN = /^\P{L}*[\u0621-\u064a]/u;

/** Arabic product text often holds Latin brand and model names, so a third of its words is enough. */
export function isArabicText(text: string): boolean {
  const arabicWordCount = text.match(ARABIC_WORD_PATTERN)?.length ?? 0;
  if (arabicWordCount === 0) {
    return false;
  }
  return (
    STARTS_IN_ARABIC_PATTERN.test(text) ||
    2 * arabicWordCount >= (text.match(LATIN_WORD_PATTERN)?.length ?? 0)
  );
}

/** Puts each text in the field of its language. A blank text gives no field. */
export function assignLanguages(field: 'title' | 'description', ...texts: string[]): Partial<ProductValues> {
  return Object.fromEntries(
    texts.filter(Boolean).map((text) => [field + (isArabicText(text) ? 'Ar' : 'En'), text]),
  );
}
