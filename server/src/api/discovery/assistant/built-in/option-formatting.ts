import type { Variant } from '#api/catalog/products/products.schema.js';
import type { Locale } from '#text/localized-text.js';
import { ANSWER_MESSAGES } from './answer.messages.js';
import { listOptionValues, type OptionMention } from './option-mentions.js';
import { analyzeText } from './product-facts.js';

const MAX_LISTED_VALUE_COUNT = 20;
// The start of each Arabic word, with its article if it has one.
const WORD_START_PATTERN = /(^| )(?:ال)?/g;
// British English has no comma before "and".
const LIST_FORMATS: Record<Locale, Intl.ListFormat> = {
  en: new Intl.ListFormat('en-GB'),
  ar: new Intl.ListFormat('ar'),
};

/** An Arabic answer keeps the store's own name of a colour, because the product's selector shows that one. */
function formatColour(value: string, locale: Locale): string {
  const { words, concepts } = analyzeText(value);
  const arabicName = [...concepts].find(
    ({ kind, names }) => kind === 'colour' && names.en.includes(words.join(' ')),
  )?.names.ar[0];
  return locale === 'ar' && arabicName !== undefined
    ? `${arabicName.replace(WORD_START_PATTERN, '$1ال')} (${value})`
    : value;
}

function formatValues(name: string, values: string[], locale: Locale): string {
  const { separator, formatSizes } = ANSWER_MESSAGES[locale];
  const labels = values
    .slice(0, MAX_LISTED_VALUE_COUNT)
    .map((value) => (name === 'colour' ? formatColour(value, locale) : value));
  const text =
    values.length > labels.length ? `${labels.join(separator)}…` : LIST_FORMATS[locale].format(labels);
  return name === 'size' ? formatSizes(text, values.length) : text;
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
