import type { ReactElement } from 'react';
import type { Locale } from 'wislet-client/types';
import { useServices } from '../context/ServicesContext';
import { i18n } from '../i18n/i18n';
import { getDirection, useLocale } from '../i18n/useLocale';
import { writeDeviceSetting } from '../storage/deviceSettings';
import { SegmentedControl } from './ui/SegmentedControl';

// The labels are endonyms, so they are not translated.
const LANGUAGE_OPTIONS: { value: Locale; label: string }[] = [
  { value: 'en', label: 'English' },
  { value: 'ar', label: 'العربية' },
];

export function LanguageSwitch(): ReactElement {
  const { deviceSystem } = useServices();
  const currentLocale = useLocale();

  async function switchLanguage(locale: Locale): Promise<void> {
    await writeDeviceSetting('locale', locale);
    await i18n.changeLanguage(locale);
    await deviceSystem.applyLayoutDirection(getDirection(locale));
  }

  return (
    <SegmentedControl
      isPill
      options={LANGUAGE_OPTIONS}
      value={currentLocale}
      onChange={(locale) => void switchLanguage(locale)}
    />
  );
}
