export type Locale = 'ar' | 'en';

/** A missing translation is an empty string. */
export type LocalizedText = Record<Locale, string>;
