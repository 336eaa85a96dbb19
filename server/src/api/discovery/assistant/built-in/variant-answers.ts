import type { Variant } from '#api/catalog/products/products.schema.js';
import { isolateLeftToRight } from '#bidi.js';
import { formatUsd } from '#money.js';
import type { Locale } from '#text/localized-text.js';
import { ANSWER_MESSAGES } from './answer.messages.js';
import { formatOptions, formatSelection, joinSentences } from './option-formatting.js';
import { filterVariants, listOptionNames, listOptionValues, matchesOptionName } from './option-mentions.js';
import { hasConcept } from './question-analysis.js';
import type { ParsedQuestion } from './question-parsing.js';

const GRAMS_PER_KILOGRAM = 1000;
const MAX_SELECTION_COUNT = 10;

interface Selection {
  label: string;
  variants: Variant[];
}

/** "Is M or L in stock in black?" has two selections. A question without option values has one, of all variants. */
function listSelections({ product, mentions, locale }: ParsedQuestion): Selection[] {
  const selectionsByLabel = new Map<string, Selection>();
  for (const variant of filterVariants(product.variants, mentions)) {
    const label = formatOptions(
      [variant],
      mentions.map(({ name }) => name),
      locale,
    );
    const selection = selectionsByLabel.get(label) ?? { label, variants: [] };
    selection.variants.push(variant);
    selectionsByLabel.set(label, selection);
  }
  return [...selectionsByLabel.values()].slice(0, MAX_SELECTION_COUNT);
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
  return `${messages.describeMissingOption()} ${messages.describeOptions('', options)}`;
}

export function answerPrice(question: ParsedQuestion): string {
  const { locale } = question;
  const sentences = listSelections(question).map(({ label, variants }) => {
    const pricesUsd = variants.map((variant) => variant.priceUsd);
    const price = formatRange(pricesUsd, locale, (priceUsd) => formatPrice(priceUsd, locale));
    return ANSWER_MESSAGES[locale].describePrice(label, price);
  });
  return sentences.length === 0 ? describeMissingOption(question) : joinSentences(sentences);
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

export function answerWeight(question: ParsedQuestion): string | undefined {
  const messages = ANSWER_MESSAGES[question.locale];
  const formatWeight = (grams: number): string =>
    grams < GRAMS_PER_KILOGRAM
      ? messages.formatGrams(grams)
      : messages.formatKilograms(grams / GRAMS_PER_KILOGRAM);
  const sentences = listSelections(question).flatMap(({ label, variants }) => {
    const weightsGrams = variants.flatMap((variant) => variant.weightGrams ?? []);
    return weightsGrams.length === 0
      ? []
      : messages.describeWeight(label, formatRange(weightsGrams, question.locale, formatWeight));
  });
  return sentences.length === 0 ? undefined : joinSentences(sentences);
}

function describeStock({ label, variants }: Selection, locale: Locale): string {
  const stockedVariants = variants.filter((variant) => variant.stock > 0);
  const [priceUsd, ...otherPricesUsd] = new Set(stockedVariants.map((variant) => variant.priceUsd));
  if (priceUsd === undefined) {
    return ANSWER_MESSAGES[locale].describeSoldOut(label);
  }
  // An option that the question does not specify is listed only if some of its values are sold out.
  const names = listOptionNames(variants).filter(
    (name) => listOptionValues(stockedVariants, name).length < listOptionValues(variants, name).length,
  );
  return ANSWER_MESSAGES[locale].describeStock(
    label,
    formatOptions(stockedVariants, names, locale),
    stockedVariants.reduce((sum, variant) => sum + variant.stock, 0),
    otherPricesUsd.length === 0 ? formatPrice(priceUsd, locale) : '',
  );
}

/** True for "do you have it?", and false for "is it sold out?", "how many are left?" and "do you have 10?". */
function isAvailabilityQuestion({ terms, mentions, productTerms }: ParsedQuestion): boolean {
  return terms.every(
    (term) =>
      mentions.some((mention) => mention.terms.includes(term)) ||
      (!hasConcept(term, 'sold out', 'not', 'or', 'what') &&
        (term.kind === 'stopword' ||
          productTerms.includes(term) ||
          hasConcept(term, 'stock', 'size', 'colour', 'and'))),
  );
}

export function answerStock(question: ParsedQuestion): string {
  const { yes, no } = ANSWER_MESSAGES[question.locale];
  const selections = listSelections(question);
  const [firstSelection] = selections;
  if (firstSelection === undefined) {
    return describeMissingOption(question);
  }
  const sentences = selections.map((selection) => describeStock(selection, question.locale));
  const verdict = firstSelection.variants.some((variant) => variant.stock > 0) ? yes : no;
  return joinSentences(
    selections.length === 1 && isAvailabilityQuestion(question) ? [verdict, ...sentences] : sentences,
  );
}

/** Lists the values of the options that the question names without choosing a value: "which colours?". */
export function answerOptions({ product, terms, mentions, locale }: ParsedQuestion): string | undefined {
  const hasOtherTerm = terms.some((term) => hasConcept(term, 'other'));
  const names = listOptionNames(product.variants).filter((name) =>
    mentions.some((mention) => mention.name === name)
      ? hasOtherTerm
      : terms.some((term) => hasConcept(term, 'option') || matchesOptionName(term, name)),
  );
  const selection = mentions.filter(({ name }) => !names.includes(name));
  const variants = filterVariants(product.variants, selection);
  if (names.length === 0 || variants.length === 0) {
    return undefined;
  }
  const stockedVariants = variants.filter((variant) => variant.stock > 0);
  const soldOutOptions = names
    .map((name) => {
      const stockedValues = new Set(listOptionValues(stockedVariants, name));
      return {
        name,
        values: listOptionValues(variants, name).filter((value) => !stockedValues.has(value)),
      };
    })
    .filter(({ values }) => values.length > 0);
  const messages = ANSWER_MESSAGES[locale];
  return joinSentences([
    messages.describeOptions(formatSelection(selection, locale), formatOptions(variants, names, locale)),
    ...(soldOutOptions.length === 0
      ? []
      : [messages.describeSoldOutValues(formatSelection(soldOutOptions, locale))]),
  ]);
}
