// Hermes has no Intl.PluralRules, which i18next needs for Arabic's six plural forms.
import 'intl-pluralrules';
import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import type { Locale } from 'wislet-client/types';
import { readDeviceSetting } from '../storage/deviceSettings';
import { ar } from './locales/ar';
import { en } from './locales/en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance();

export function parseLocale(languageCode: string | null): Locale {
  return languageCode === 'ar' ? 'ar' : 'en';
}

/** Starts in the shopper's saved language, or else the phone's. */
export async function initializeI18n(): Promise<void> {
  const locale = parseLocale((await readDeviceSetting('locale')) ?? getLocales()[0].languageCode);
  await i18n.use(initReactI18next).init({
    lng: locale,
    resources: { ar: { translation: ar }, en: { translation: en } },
    interpolation: { escapeValue: false },
  });
}
