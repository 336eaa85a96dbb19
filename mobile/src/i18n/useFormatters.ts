import { useTranslation } from 'react-i18next';
import { formatCashAmount, formatUsd } from 'wislet-client/money';
import { formatInternationalPhone } from 'wislet-client/phoneNumbers';
import { collapseLineBreaks } from 'wislet-client/text';
import type { CashAmount, LocalizedText, VariantOptions } from 'wislet-client/types';
import { selectTranslation, startsWithArabicLetter } from '../domain/localizedText';
import { convertFromMetric, type Unit } from '../domain/units';
import { findSwatchName } from '../theme/swatches';
import { getCountryName } from './countryNames';
import { useLocale } from './useLocale';

const LEFT_TO_RIGHT_ISOLATE = '\u2066';
const FIRST_STRONG_ISOLATE = '\u2068';
const POP_ISOLATE = '\u2069';
const DIRECTION_MARKS = { en: '\u200e', ar: '\u200f' };
const NO_BREAK_SPACE = '\u00a0';

interface Formatters {
  localizeText: (text: LocalizedText) => string;
  /** Keeps an order number or an email left-to-right inside Arabic text. */
  isolateText: (text: string) => string;
  /** Joins short facts with a dot, in the interface's direction whatever their own script. */
  joinFacts: (facts: string[]) => string;
  /** Keeps an English sentence left-to-right when it starts with an Arabic name. */
  markDirection: (sentence: string) => string;
  formatPrice: (usd: number) => string;
  formatCash: (amount: CashAmount) => string;
  formatPhone: (phone: string) => string;
  /** Keeps the groups of a phone number or a cash amount in order and on one line. */
  isolateDigitGroups: (text: string) => string;
  formatCountry: (countryCode: string) => string;
  /** A shopper who signed up by phone may not have chosen a name. */
  formatShopperName: (shopper: { displayName: string }) => string;
  formatMeasurement: (metricValue: number, unit: Unit) => string;
  formatOptionValue: (name: string, value: string) => string;
  listOptionValues: (options: VariantOptions) => string[];
}

export function useFormatters(): Formatters {
  const { t } = useTranslation();
  const locale = useLocale();

  function isolateText(text: string): string {
    return locale === 'ar' ? `${LEFT_TO_RIGHT_ISOLATE}${text}${POP_ISOLATE}` : text;
  }

  function isolateDigitGroups(text: string): string {
    return isolateText(text.replace(/ /g, NO_BREAK_SPACE));
  }

  function joinFacts(facts: string[]): string {
    const presentFacts = facts.filter((fact) => fact !== '');
    if (locale === 'en' && !presentFacts.some(startsWithArabicLetter)) {
      return presentFacts.join(' · ');
    }
    return (
      DIRECTION_MARKS[locale] +
      presentFacts.map((fact) => `${FIRST_STRONG_ISOLATE}${fact}${POP_ISOLATE}`).join(' · ')
    );
  }

  function formatOptionValue(name: string, value: string): string {
    const swatchName = name === 'colour' ? findSwatchName(value) : undefined;
    return swatchName === undefined ? value || t('product.standardOption') : t(`colours.${swatchName}`);
  }

  return {
    localizeText: (text) => selectTranslation(text, locale),
    isolateText,
    joinFacts,
    markDirection: (sentence) =>
      locale === 'en' && startsWithArabicLetter(sentence) ? DIRECTION_MARKS.en + sentence : sentence,
    formatPrice: (usd) => isolateText(formatUsd(usd)),
    formatCash: (amount) => isolateDigitGroups(formatCashAmount(amount)),
    formatPhone: (phone) => isolateDigitGroups(formatInternationalPhone(phone)),
    isolateDigitGroups,
    formatCountry: (countryCode) => getCountryName(countryCode, locale),
    formatShopperName: (shopper) => collapseLineBreaks(shopper.displayName, 1) || t('social.shopper'),
    formatMeasurement: (metricValue, unit) => `${convertFromMetric(metricValue, unit)} ${t(`units.${unit}`)}`,
    formatOptionValue,
    listOptionValues: (options) =>
      Object.entries(options).map(([name, value]) => formatOptionValue(name, value)),
  };
}
