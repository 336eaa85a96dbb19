// Hermes has no Intl.DisplayNames.
import { getName, registerLocale } from 'i18n-iso-countries';
import arabicNames from 'i18n-iso-countries/langs/ar.json';
import englishNames from 'i18n-iso-countries/langs/en.json';
import type { Locale } from 'wislet-client/types';

registerLocale(arabicNames);
registerLocale(englishNames);

/** Returns the short name, or an empty string for an unknown countryCode. */
export function getCountryName(countryCode: string, locale: Locale): string {
  return getName(countryCode, locale, { select: 'alias' }) ?? '';
}
