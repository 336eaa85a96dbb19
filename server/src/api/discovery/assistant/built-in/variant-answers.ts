import { normalizeSizeLabel, ONE_SIZE } from '#api/catalog/products/size-labels.js';
import type { Locale } from '#text/localized-text.js';
import { ANSWER_MESSAGES } from './answer.messages.js';
import {
  formatOptions,
  formatPrice,
  formatRange,
  formatSelection,
  joinSentences,
} from './option-formatting.js';
import { filterVariants, listOptionNames, listOptionValues, matchesOptionName } from './option-mentions.js';
import { hasConcept } from './question-analysis.js';
import type { ParsedQuestion } from './question-parsing.js';
import { describeMissingOption, describeOptions, listSelections, type Selection } from './selections.js';
import { getMatchStrength } from './term-matching.js';
import { analyzeText } from './text-analysis.js';

const GRAMS_PER_KILOGRAM = 1000;

/** A variant's weight is the one that delivery is charged for, which can include packaging. */
export function answerShippingWeight(question: ParsedQuestion): string | undefined {
  const messages = ANSWER_MESSAGES[question.locale];
  const formatWeight = (grams: number): string =>
    grams < GRAMS_PER_KILOGRAM
      ? messages.formatGrams(grams)
      : messages.formatKilograms(grams / GRAMS_PER_KILOGRAM);
  const sentences = listSelections(question).flatMap(({ label, variants }) => {
    const weightsGrams = variants.flatMap((variant) => variant.weightGrams ?? []);
    return weightsGrams.length === 0
      ? []
      : messages.describeShippingWeight(label, formatRange(weightsGrams, question.locale, formatWeight));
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
  const { yes, no, describeShortage } = ANSWER_MESSAGES[question.locale];
  const selections = listSelections(question);
  const [firstSelection] = selections;
  if (firstSelection === undefined) {
    return describeMissingOption(question);
  }
  const stock = firstSelection.variants.reduce((sum, variant) => sum + variant.stock, 0);
  if (selections.length === 1 && stock > 0 && stock < (question.unitCount?.value ?? 1)) {
    return describeShortage(stock);
  }
  const sentences = selections.map((selection) => describeStock(selection, question.locale));
  const verdict = stock > 0 ? yes : no;
  return joinSentences(
    selections.length === 1 && isAvailabilityQuestion(question) ? [verdict, ...sentences] : sentences,
  );
}

/** Answers "black in 42?" and "is there a black one?", but not "is it silver?", which may ask for the material. */
export function answerImplicitStock(question: ParsedQuestion): string | undefined {
  const { terms, mentions } = question;
  const otherTerms = terms.filter((term) => !mentions.some((mention) => mention.terms.includes(term)));
  const isRequest = otherTerms.some((term) => hasConcept(term, 'there', 'come', 'buy', 'and'));
  const isInquiry = otherTerms.some((term) => hasConcept(term, 'is it', 'what'));
  // "What is medium in cm?" and "is the small good for me?" name a size, but ask about something else.
  const hasOtherTopic = otherTerms.some(
    (term) => term.kind === 'generic' && hasConcept(term, 'cm', 'inch', 'circumference', 'suitable', 'feel'),
  );
  return mentions.length > 0 && (isRequest || !isInquiry) && !hasOtherTopic
    ? answerStock(question)
    : undefined;
}

/** Lists the options whose values measure what the question asks for: 50 ml and 100 ml for the capacity. */
export function answerMeasuredOptions(question: ParsedQuestion): string | undefined {
  const { variants } = question.product;
  const quantityTerms = question.terms.filter(({ kind }) => kind === 'quantity');
  const names = listOptionNames(variants).filter((name) =>
    listOptionValues(variants, name).every((value) =>
      quantityTerms.some((term) => getMatchStrength(term, analyzeText(value)) > 0),
    ),
  );
  return names.length === 0 ? undefined : describeOptions(question, [], names);
}

/** Lists the values of the options that the question names without choosing a value: "which colours?". */
export function answerOptions(question: ParsedQuestion): string | undefined {
  const { product, terms, mentions, locale } = question;
  const hasOtherTerm = terms.some((term) => hasConcept(term, 'other'));
  const names = listOptionNames(product.variants).filter((name) =>
    mentions.some((mention) => mention.name === name)
      ? hasOtherTerm
      : terms.some((term) => hasConcept(term, 'option') || matchesOptionName(term, name)),
  );
  const selection = mentions.filter(({ name }) => !names.includes(name));
  const variants = filterVariants(product.variants, selection);
  // "One size" does not tell how large the product is.
  const isUninformative =
    terms.some((term) => hasConcept(term, 'how much', 'amount')) &&
    names.includes('size') &&
    listOptionValues(variants, 'size').every((value) => normalizeSizeLabel(value) === ONE_SIZE);
  if (names.length === 0 || variants.length === 0 || isUninformative) {
    return undefined;
  }
  const stockedVariants = variants.filter((variant) => variant.stock > 0);
  const messages = ANSWER_MESSAGES[locale];
  const optionsSentence = describeOptions(question, selection, names);
  if (stockedVariants.length === 0) {
    return joinSentences([optionsSentence, messages.describeSoldOut(formatSelection(selection, locale))]);
  }
  const soldOutOptions = names
    .map((name) => {
      const stockedValues = new Set(listOptionValues(stockedVariants, name));
      return {
        name,
        values: listOptionValues(variants, name).filter((value) => !stockedValues.has(value)),
      };
    })
    .filter(({ values }) => values.length > 0);
  return joinSentences([
    optionsSentence,
    ...(soldOutOptions.length === 0
      ? []
      : [messages.describeSoldOutValues(formatSelection(soldOutOptions, locale))]),
  ]);
}

/** Declines a property whose option has one value: "Material: Pearl" tells less than the description's composition. */
export function answerOptionChoices(question: ParsedQuestion): string | undefined {
  const { product, terms } = question;
  const isFixedProperty = listOptionNames(product.variants).some(
    (name) =>
      listOptionValues(product.variants, name).length === 1 &&
      terms.some((term) => term.kind === 'property' && matchesOptionName(term, name)),
  );
  return isFixedProperty ? undefined : answerOptions(question);
}
