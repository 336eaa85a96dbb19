import type { Locale, LocalizedText } from 'wislet-client/types';

/** A missing translation falls back to the other language. */
export function selectTranslation(text: LocalizedText, locale: Locale): string {
  return text[locale] || text.en || text.ar;
}

/** The first letter decides a paragraph's direction. */
export function startsWithArabicLetter(text: string): boolean {
  return /^[^a-z]*[ء-ي]/i.test(text);
}
