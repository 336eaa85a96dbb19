import { useTranslation } from 'react-i18next';
import type { Locale } from 'wislet-client/types';
import { parseLocale } from './i18n';

export type Direction = 'ltr' | 'rtl';

export function getDirection(locale: Locale): Direction {
  return locale === 'ar' ? 'rtl' : 'ltr';
}

export function useLocale(): Locale {
  return parseLocale(useTranslation().i18n.language);
}

export function useDirection(): Direction {
  return getDirection(useLocale());
}
