import { isolateLeftToRight } from '../../../bidi.js';
import type { Locale } from '../../../http/schemas.js';
import { formatUsd } from '../../../money.js';
import type { Variant } from '../../products/products.schema.js';
import { ANSWER_MESSAGES } from './answer.messages.js';
import {
  filterVariants,
  listOptionNames,
  listOptionValues,
  namesOption,
  type OptionMention,
} from './option-mentions.js';
import { analyzeText } from './product-facts.js';
import { hasConcept } from './question-analysis.js';
import type { ParsedQuestion } from './question-parsing.js';

const GRAMS_PER_KILOGRAM = 1000;
const MAX_LISTED_VALUE_COUNT = 20;

/** An Arabic answer keeps the store's own name of a colour, because the product's selector shows that one. */
function formatColour(value: string, locale: Locale): string {
  const { words, concepts } = analyzeText(value);
  const arabicName = [...concepts].find(
    ({ kind, names }) => kind === 'colour' && names.en.includes(words.join(' ')),
  )?.names.ar[0];
  return locale === 'ar' && arabicName !== undefined ? `${arabicName} (${value})` : value;
}

function formatValues(name: string, values: string[], locale: Locale): string {
  const { separator, formatSize } = ANSWER_MESSAGES[locale];
  const labels = values
    .slice(0, MAX_LISTED_VALUE_COUNT)
    .map((value) => (name === 'colour' ? formatColour(value, locale) : value));
  const text = labels.join(separator) + (values.length > labels.length ? '…' : '');
  return name === 'size' ? formatSize(text) : text;
}

function formatSelection(mentions: Pick<OptionMention, 'name' | 'values'>[], locale: Locale): string {
  return mentions
    .map(({ name, values }) => formatValues(name, values, locale))
    .join(ANSWER_MESSAGES[locale].separator);
}

function formatOptions(variants: Variant[], names: string[], locale: Locale): string {
  return formatSelection(
    names.map((name) => ({ name, values: listOptionValues(variants, name) })),
    locale,
  );
}

function formatRange(values: number[], locale: Locale, formatValue: (value: number) => string): string {
  const [min, max] = [Math.min(...values), Math.max(...values)];
  return min === max
    ? formatValue(min)
    : ANSWER_MESSAGES[locale].formatRange(formatValue(min), formatValue(max));
}

function formatPrice(priceUsd: number, locale: Locale): string {
  return locale === 'ar' ? isolateLeftToRight(formatUsd(priceUsd)) : formatUsd(priceUsd);
}

function describeMissingOption({ product, mentions, locale }: ParsedQuestion): string {
  const messages = ANSWER_MESSAGES[locale];
  const closestVariants = filterVariants(
    product.variants,
    mentions.filter(({ values }) => values.length > 0).slice(0, 1),
  );
  const options = formatOptions(
    closestVariants,
    mentions.map(({ name }) => name),
    locale,
  );
  return `${messages.describeMissingOption()} ${messages.describeOptions(options)}`;
}

export function answerPrice(question: ParsedQuestion): string {
  const { product, mentions, locale } = question;
  const pricesUsd = filterVariants(product.variants, mentions).map((variant) => variant.priceUsd);
  if (pricesUsd.length === 0) {
    return describeMissingOption(question);
  }
  const price = formatRange(pricesUsd, locale, (priceUsd) => formatPrice(priceUsd, locale));
  return ANSWER_MESSAGES[locale].describePrice(formatSelection(mentions, locale), price);
}

export function answerDiscount({ product, mentions, locale }: ParsedQuestion): string | undefined {
  const [variant] = filterVariants(product.variants, mentions).sort(
    (first, second) => first.priceUsd - second.priceUsd,
  );
  return variant?.compareAtPriceUsd
    ? ANSWER_MESSAGES[locale].describeDiscount(
        formatPrice(variant.priceUsd, locale),
        formatPrice(variant.compareAtPriceUsd, locale),
      )
    : undefined;
}

export function answerWeight({ product, mentions, locale }: ParsedQuestion): string | undefined {
  const messages = ANSWER_MESSAGES[locale];
  const weightsGrams = filterVariants(product.variants, mentions).flatMap(
    (variant) => variant.weightGrams ?? [],
  );
  if (weightsGrams.length === 0) {
    return undefined;
  }
  const weight = formatRange(weightsGrams, locale, (grams) =>
    grams < GRAMS_PER_KILOGRAM
      ? messages.formatGrams(grams)
      : messages.formatKilograms(grams / GRAMS_PER_KILOGRAM),
  );
  return messages.describeWeight(formatSelection(mentions, locale), weight);
}

export function answerStock(question: ParsedQuestion): string {
  const { product, mentions, locale } = question;
  const variants = filterVariants(product.variants, mentions);
  const stockedVariants = variants.filter((variant) => variant.stock > 0);
  if (variants.length === 0) {
    return describeMissingOption(question);
  }
  if (stockedVariants.length === 0) {
    return ANSWER_MESSAGES[locale].describeSoldOut(formatSelection(mentions, locale));
  }
  // Names an option that the question left open only if some of its values are sold out.
  const names = listOptionNames(variants).filter(
    (name) =>
      mentions.some((mention) => mention.name === name) ||
      listOptionValues(stockedVariants, name).length < listOptionValues(variants, name).length,
  );
  const stock = stockedVariants.reduce((sum, variant) => sum + variant.stock, 0);
  return ANSWER_MESSAGES[locale].describeStock(formatOptions(stockedVariants, names, locale), stock);
}

/** Lists the values of the options that the question names without choosing a value: "which colours?". */
export function answerOptions({ product, terms, mentions, locale }: ParsedQuestion): string | undefined {
  const asksForOthers = terms.some((term) => hasConcept(term, 'other'));
  const names = listOptionNames(product.variants).filter(
    (name) =>
      terms.some((term) => hasConcept(term, 'option') || namesOption(term, name)) &&
      (asksForOthers || !mentions.some((mention) => mention.name === name)),
  );
  const variants = filterVariants(
    product.variants,
    mentions.filter(({ name }) => !names.includes(name)),
  );
  if (names.length === 0 || variants.length === 0) {
    return undefined;
  }
  const stockedVariants = variants.filter((variant) => variant.stock > 0);
  const soldOutOptions = names
    .map((name) => {
      const stockedValues = listOptionValues(stockedVariants, name);
      return {
        name,
        values: listOptionValues(variants, name).filter((value) => !stockedValues.includes(value)),
      };
    })
    .filter(({ values }) => values.length > 0);
  const messages = ANSWER_MESSAGES[locale];
  const answer = messages.describeOptions(formatOptions(variants, names, locale));
  return soldOutOptions.length === 0
    ? answer
    : `${answer} ${messages.describeSoldOutValues(formatSelection(soldOutOptions, locale))}`;
}
