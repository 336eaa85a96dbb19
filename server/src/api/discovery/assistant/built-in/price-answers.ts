import type { Variant } from '#api/catalog/products/products.schema.js';
import { convertCentsToUsd, convertUsdToCents } from '#money.js';
import type { Locale } from '#text/localized-text.js';
import { ANSWER_MESSAGES } from './answer.messages.js';
import { formatOptions, formatPrice, formatRange, joinSentences } from './option-formatting.js';
import { filterVariants, listOptionNames, listOptionValues } from './option-mentions.js';
import { hasConcept } from './question-analysis.js';
import type { ParsedQuestion } from './question-parsing.js';
import { describeMissingOption, describeOptions, listSelections, type Selection } from './selections.js';

const MAX_NAMED_VARIANT_COUNT = 3;

function formatTotal(variants: Variant[], unitCount: number, locale: Locale): string {
  const totalsUsd = variants.map(({ priceUsd }) =>
    convertCentsToUsd(convertUsdToCents(priceUsd) * unitCount),
  );
  return formatRange(totalsUsd, locale, (totalUsd) => formatPrice(totalUsd, locale));
}

/** Names subset by the options that each tell it from the other variants, or else by its first few variants. */
function formatSubset(subset: Variant[], variants: Variant[], locale: Locale): string {
  if (subset.length === variants.length) {
    return '';
  }
  const names = listOptionNames(variants).filter((name) => listOptionValues(variants, name).length > 1);
  const distinctiveNames = names.filter((name) => {
    const values = new Set(listOptionValues(subset, name));
    return variants.filter(({ options }) => values.has(options[name] ?? '')).length === subset.length;
  });
  return distinctiveNames.length === 0
    ? subset
        .slice(0, MAX_NAMED_VARIANT_COUNT)
        .map((variant) => formatOptions([variant], names, locale))
        .join(ANSWER_MESSAGES[locale].alternativeSeparator)
    : formatOptions(subset, distinctiveNames, locale);
}

function describePrice({ label, variants }: Selection, { unitCount, locale }: ParsedQuestion): string[] {
  const messages = ANSWER_MESSAGES[locale];
  const count = unitCount?.value ?? 1;
  const total = formatTotal(variants, count, locale);
  if (count === 1) {
    return [messages.describePrice(label, total)];
  }
  const stock = variants.reduce((sum, variant) => sum + variant.stock, 0);
  const shortage = stock === 0 ? messages.describeSoldOut(label) : messages.describeShortage(stock);
  return [messages.describeTotal(label, count, total), ...(stock < count ? [shortage] : [])];
}

export function answerPrice(question: ParsedQuestion): string {
  const { product, terms, mentions } = question;
  const sentences = listSelections(question).flatMap((selection) => describePrice(selection, question));
  if (sentences.length === 0) {
    return describeMissingOption(question);
  }
  // An unknown word may name an option that is not offered, so the answer says what the price is for.
  const names = listOptionNames(product.variants);
  if (mentions.length === 0 && names.length > 0 && terms.some(({ kind }) => kind === 'unknown')) {
    sentences.push(describeOptions(question, [], names));
  }
  return joinSentences(sentences);
}

/** A bare "how much?" asks for the price, but قديش حجمو asks for the size. */
export function answerImplicitPrice(question: ParsedQuestion): string | undefined {
  return question.terms.some((term) => hasConcept(term, 'size', 'suitable'))
    ? undefined
    : answerPrice(question);
}

export function answerPriceExtreme(question: ParsedQuestion): string {
  const { product, terms, mentions, locale } = question;
  const variants = filterVariants(product.variants, mentions);
  const pricesUsd = variants.map((variant) => variant.priceUsd);
  const isLowest = terms.some((term) => hasConcept(term, 'cheapest'));
  const priceUsd = isLowest ? Math.min(...pricesUsd) : Math.max(...pricesUsd);
  const subset = variants.filter((variant) => variant.priceUsd === priceUsd);
  if (subset.length === variants.length) {
    return answerPrice(question);
  }
  const { describeCheapest, describeMostExpensive, describeSoldOut } = ANSWER_MESSAGES[locale];
  const label = formatSubset(subset, variants, locale);
  return joinSentences([
    (isLowest ? describeCheapest : describeMostExpensive)(label, formatPrice(priceUsd, locale)),
    ...(subset.some(({ stock }) => stock > 0) ? [] : [describeSoldOut(label)]),
  ]);
}

/** Describes the cheapest variants that are on sale. The fields say nothing of a discount for several units. */
export function answerDiscount(question: ParsedQuestion): string | undefined {
  const { product, mentions, unitCount, locale } = question;
  const variants = filterVariants(product.variants, mentions);
  if (unitCount !== undefined || variants.length === 0) {
    return undefined;
  }
  const messages = ANSWER_MESSAGES[locale];
  const [cheapest] = variants
    .filter(({ compareAtPriceUsd }) => compareAtPriceUsd !== null)
    .sort((first, second) => first.priceUsd - second.priceUsd);
  if (!cheapest?.compareAtPriceUsd) {
    const label = formatSubset(variants, product.variants, locale);
    return joinSentences([messages.describeNoDiscount(label), answerPrice(question)]);
  }
  const subset = variants.filter(
    ({ priceUsd, compareAtPriceUsd }) =>
      priceUsd === cheapest.priceUsd && compareAtPriceUsd === cheapest.compareAtPriceUsd,
  );
  return joinSentences([
    messages.describeDiscount(
      formatSubset(subset, product.variants, locale),
      formatPrice(cheapest.priceUsd, locale),
      formatPrice(cheapest.compareAtPriceUsd, locale),
    ),
  ]);
}
