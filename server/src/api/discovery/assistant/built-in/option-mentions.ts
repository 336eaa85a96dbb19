import type { Product, Variant } from '#api/catalog/products/products.schema.js';
import { isLetterSize, normalizeSizeLabel } from '#api/catalog/products/size-labels.js';
import { type Concept, listDescendants } from '#text/concepts.js';
import {
  type AnalyzedQuestion,
  hasConcept,
  isPartTerm,
  occursIn,
  type QuestionTerm,
} from './question-analysis.js';
import { type AnalyzedText, analyzeText } from './text-analysis.js';
import { isUnitTerm } from './unit-count.js';

/** The values of one option that a question names. values is empty if the product does not come in the one named. */
export interface OptionMention {
  name: string;
  values: string[];
  terms: QuestionTerm[];
}

export function listOptionNames(variants: Variant[]): string[] {
  return [...new Set(variants.flatMap((variant) => Object.keys(variant.options)))];
}

export function listOptionValues(variants: Variant[], name: string): string[] {
  return [...new Set(variants.flatMap((variant) => variant.options[name] ?? []))];
}

export function filterVariants(variants: Variant[], mentions: OptionMention[]): Variant[] {
  return variants.filter(({ options }) =>
    mentions.every(({ name, values }) => values.includes(options[name] ?? '')),
  );
}

/** In Arabizi, `l` before a noun is the article, not the size. */
function isArabiziArticle({ terms, locale }: AnalyzedQuestion, index: number, text: string): boolean {
  const isBeforeNoun = (terms[index + 1]?.kind ?? 'stopword') !== 'stopword';
  // An adjective repeats its noun's article: `l 2yes l zghir`.
  const isAfterSizeWord =
    hasConcept(terms[index - 1], 'size', 'large') && (!terms[index - 1]?.isDefinite || /\sL\b/.test(text));
  const isCapitalSize = /\sL\b/.test(text) && !/\bl\b/.test(text);
  return (
    locale === undefined &&
    terms[index]?.words.join() === 'l' &&
    isBeforeNoun &&
    !isAfterSizeWord &&
    !isCapitalSize
  );
}

export function removeArabiziArticles(question: AnalyzedQuestion, text: string): QuestionTerm[] {
  return question.terms.filter((_term, index) => !isArabiziArticle(question, index, text));
}

export function matchesOptionName(term: QuestionTerm, optionName: string): boolean {
  return term.kind !== 'stopword' && occursIn(term, analyzeText(optionName));
}

/** A quantity's name or unit chooses no value: `oz` does not name 8 oz, nor `RAM` 8 GB RAM. */
function matchesOptionValue(term: QuestionTerm, value: AnalyzedText): boolean {
  return !['stopword', 'generic', 'field', 'quantity'].includes(term.kind) && occursIn(term, value);
}

/** `kg` names the value 7 kg only after its number. */
function matchesUnit(
  term: QuestionTerm,
  previousTerm: QuestionTerm | undefined,
  value: AnalyzedText,
): boolean {
  return previousTerm?.kind === 'number' && occursIn(previousTerm, value) && occursIn(term, value);
}

/** `green` names the value Olive. */
function matchesBroaderColour(term: QuestionTerm, value: AnalyzedText): boolean {
  return term.concepts.some(
    (concept) =>
      concept.kind === 'colour' && listDescendants(concept).some((shade) => value.concepts.has(shade)),
  );
}

function parseNumber(value: string): number {
  return Number(/[\d.]+/.exec(value)?.[0]);
}

/** `the big one` names 500 ml if the other size is 250 ml. */
function matchesMinOrMaxValue(term: QuestionTerm, value: string, [min, max]: [number, number]): boolean {
  return (
    min < max &&
    ((hasConcept(term, 'small') && parseNumber(value) === min) ||
      (hasConcept(term, 'large') && parseNumber(value) === max))
  );
}

function isPlausibleValue(
  term: QuestionTerm,
  previousTerm: QuestionTerm | undefined,
  name: string,
  values: string[],
): boolean {
  if (previousTerm?.kind === 'number' && isUnitTerm(term)) {
    return isPlausibleValue(previousTerm, undefined, name, values);
  }
  if (term.kind !== 'number') {
    // An imported option can have any name, such as "title" with the values Black and Navy.
    const valueKinds = [...analyzeText(values[0] ?? '').concepts].map(({ kind }) => kind);
    const isLikeValues = ({ kind }: Concept): boolean =>
      (kind === 'colour' || kind === 'size') && (kind === name || valueKinds.includes(kind));
    return term.kind === 'subject' && term.concepts.some(isLikeValues);
  }
  // A number far from every offered one is a value only after the option's name.
  const ratios = values.map((value) => Number(term.words[0]) / parseNumber(value));
  return (
    (previousTerm !== undefined && matchesOptionName(previousTerm, name)) ||
    ratios.some((ratio) => ratio >= 0.5 && ratio <= 4)
  );
}

/** As written, X-Large would match `large`, and 700x35C would not match `35`. */
function analyzeOptionValue(value: string): AnalyzedText {
  if (isLetterSize(value)) {
    return analyzeText(normalizeSizeLabel(value));
  }
  const codes = analyzeText(value).words.filter((word) => Number.isNaN(Number(word)));
  const numbers = codes.flatMap((code) => code.match(/[\d.]+/g) ?? []);
  return analyzeText([value, ...numbers].join(' '));
}

function findMention(terms: QuestionTerm[], name: string, values: string[]): OptionMention | undefined {
  const numbers = values.map(parseNumber);
  const range: [number, number] = [Math.min(...numbers), Math.max(...numbers)];
  const matches = values.map((value) => {
    const analyzedValue = analyzeOptionValue(value);
    const exactTerms = terms.filter(
      (term, index) =>
        matchesOptionValue(term, analyzedValue) || matchesUnit(term, terms[index - 1], analyzedValue),
    );
    // Of "Blue" and "Light blue", `blue` names the shorter.
    return exactTerms.length > 0
      ? { value, terms: exactTerms, score: exactTerms.length + 1 / analyzedValue.words.length }
      : {
          value,
          terms: terms.filter(
            (term) => matchesBroaderColour(term, analyzedValue) || matchesMinOrMaxValue(term, value, range),
          ),
          score: 0,
        };
  });
  const bestScoresByTerm = new Map<QuestionTerm, number>();
  for (const match of matches) {
    match.terms.forEach((term) =>
      bestScoresByTerm.set(term, Math.max(match.score, bestScoresByTerm.get(term) ?? 0)),
    );
  }
  const bestMatches = matches.filter((match) =>
    match.terms.some((term) => match.score === bestScoresByTerm.get(term)),
  );
  return bestMatches.length === 0
    ? undefined
    : {
        name,
        values: bestMatches.map((match) => match.value),
        terms: bestMatches.flatMap((match) => match.terms),
      };
}

/** productTerms name the product, so `gold` in a question about a "Gold ring" is no missing colour. */
export function findOptionMentions(
  { variants }: Product,
  terms: QuestionTerm[],
  productTerms: QuestionTerm[],
): OptionMention[] {
  const names = listOptionNames(variants);
  const mentions = names.flatMap((name) => {
    const values = listOptionValues(variants, name);
    // If Pearl is the only value, "the pearl" is a part of the product and not a choice.
    const choiceTerms = terms.filter((term) => values.length > 1 || !isPartTerm(term));
    return findMention(choiceTerms, name, values) ?? [];
  });
  const otherTerms = terms.filter(
    (term) => !productTerms.includes(term) && !mentions.some((mention) => mention.terms.includes(term)),
  );
  const missingMentions = names
    .filter((name) => !mentions.some((mention) => mention.name === name))
    .map((name) => {
      const values = listOptionValues(variants, name);
      const isValue = (term: QuestionTerm): boolean =>
        isPlausibleValue(term, terms[terms.indexOf(term) - 1], name, values);
      return { name, values: [], terms: otherTerms.filter(isValue) };
    });
  return [...mentions, ...missingMentions.filter((mention) => mention.terms.length > 0)];
}
