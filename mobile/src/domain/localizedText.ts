import type { Locale, LocalizedText } from '../api/generated/types.gen';

/** A missing translation falls back to the other language. */
export function selectTranslation(text: LocalizedText, locale: Locale): string {
  return text[locale] || text.en || text.ar;
}
