import type { Variant } from '#api/catalog/products/products.schema.js';
import { ANSWER_MESSAGES } from './answer.messages.js';
import { formatOptions, formatSelection, joinSentences } from './option-formatting.js';
import { filterVariants, listOptionValues, type OptionMention } from './option-mentions.js';
import type { ParsedQuestion } from './question-parsing.js';

const MAX_SELECTION_COUNT = 10;

export interface Selection {
  label: string;
  variants: Variant[];
}

/** "Is M or L in stock in black?" has two selections. A question without option values has one, of all variants. */
export function listSelections({ product, mentions, locale }: ParsedQuestion): Selection[] {
  const selectionsByKey = new Map<string, Selection>();
  for (const variant of filterVariants(product.variants, mentions)) {
    const label = formatOptions(
      [variant],
      mentions.map(({ name }) => name),
      locale,
    );
    const key = JSON.stringify(mentions.map(({ name }) => variant.options[name]));
    const selection = selectionsByKey.get(key) ?? { label, variants: [] };
    selection.variants.push(variant);
    selectionsByKey.set(key, selection);
  }
  return [...selectionsByKey.values()].slice(0, MAX_SELECTION_COUNT);
}

/** Lists the values that the variants with the chosen options have for the options in names. */
export function describeOptions(
  { product, locale }: ParsedQuestion,
  chosenOptions: OptionMention[],
  names: string[],
): string {
  const variants = filterVariants(product.variants, chosenOptions);
  return ANSWER_MESSAGES[locale].describeOptions(
    formatSelection(chosenOptions, locale),
    formatOptions(variants, names, locale),
    names.every((name) => listOptionValues(variants, name).length === 1),
  );
}

/** Keeps one of the mentioned options that exists, and lists what the others can be. */
export function describeMissingOption(question: ParsedQuestion): string {
  const keptMentions = question.mentions.filter(({ values }) => values.length > 0).slice(0, 1);
  const names = question.mentions
    .filter((mention) => !keptMentions.includes(mention))
    .map(({ name }) => name);
  return joinSentences([
    ANSWER_MESSAGES[question.locale].describeMissingOption(),
    describeOptions(question, keptMentions, names),
  ]);
}
