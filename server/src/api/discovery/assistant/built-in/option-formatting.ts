import type { Variant } from '#api/catalog/products/products.schema.js';
import { compareSizeLabels, isLetterSize, normalizeSizeLabel } from '#api/catalog/products/size-labels.js';
import { isolateLeftToRight } from '#bidi.js';
import { formatUsd } from '#money.js';
import type { Locale } from '#text/localized-text.js';
import { ANSWER_MESSAGES } from './answer.messages.js';
import { listOptionValues, type OptionMention } from './option-mentions.js';
import { analyzeText } from './text-analysis.js';

const MAX_LISTED_VALUE_COUNT = 20;
// A value that means nothing without its option's name: Yes, 6, 16T.
const AMBIGUOUS_VALUE_PATTERN = /^(?:yes|no|[\d./]+[a-z]?)$/i;
// The start of each Arabic word, with its article if it has one.
const WORD_START_PATTERN = /(^| )(?:ال)?/g;
// British English has no comma before "and".
const LIST_FORMATS: Record<Locale, Intl.ListFormat> = {
  en: new Intl.ListFormat('en-GB'),
  ar: new Intl.ListFormat('ar'),
};

function formatColour(value: string, locale: Locale): string {
  const { words, concepts } = analyzeText(value);
  const arabicName = [...concepts].find(
    ({ kind, names }) => kind === 'colour' && names.en.includes(words.join(' ')),
  )?.names.ar[0];
  return locale === 'ar' && arabicName !== undefined ? arabicName.replace(WORD_START_PATTERN, '$1ال') : value;
}

/** Keeps the store's own names if two of them have the same translation. */
function formatColours(values: string[], locale: Locale): string[] {
  const labels = values.map((value) => formatColour(value, locale));
  return new Set(labels).size === values.length ? labels : values;
}

function sortLetterSizes(values: string[]): string[] {
  return values.every(isLetterSize)
    ? values.toSorted((first, second) =>
        compareSizeLabels(normalizeSizeLabel(first), normalizeSizeLabel(second)),
      )
    : values;
}

function formatValues(name: string, values: string[], locale: Locale): string {
  const { separator, formatSizes } = ANSWER_MESSAGES[locale];
  const listedValues = sortLetterSizes(values).slice(0, MAX_LISTED_VALUE_COUNT);
  const labels = name === 'colour' ? formatColours(listedValues, locale) : listedValues;
  const text =
    values.length > labels.length ? `${labels.join(separator)}…` : LIST_FORMATS[locale].format(labels);
  if (name !== 'size' && values.every((value) => AMBIGUOUS_VALUE_PATTERN.test(value))) {
    return `${name}: ${text}`;
  }
  return name === 'size' && !/size/i.test(text) ? formatSizes(text, values.length) : text;
}

/** Puts the size last: "Black in size 42". */
export function formatSelection(options: Pick<OptionMention, 'name' | 'values'>[], locale: Locale): string {
  return options
    .toSorted((first, second) => Number(first.name === 'size') - Number(second.name === 'size'))
    .map(({ name, values }) => formatValues(name, values, locale))
    .join(ANSWER_MESSAGES[locale].optionSeparator);
}

export function formatOptions(variants: Variant[], names: string[], locale: Locale): string {
  return formatSelection(
    names.map((name) => ({ name, values: listOptionValues(variants, name) })),
    locale,
  );
}

export function joinSentences(sentences: string[]): string {
  return sentences.map((sentence) => sentence.charAt(0).toUpperCase() + sentence.slice(1)).join(' ');
}

export function formatRange(
  values: number[],
  locale: Locale,
  formatValue: (value: number) => string,
): string {
  const [min, max] = [Math.min(...values), Math.max(...values)];
  return min === max
    ? formatValue(min)
    : ANSWER_MESSAGES[locale].formatRange(formatValue(min), formatValue(max));
}

export function formatPrice(priceUsd: number, locale: Locale): string {
  return locale === 'ar' ? isolateLeftToRight(formatUsd(priceUsd)) : formatUsd(priceUsd);
}
