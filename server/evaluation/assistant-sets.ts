import type { AssistantReply } from '#api/discovery/assistant/product-assistant.js';
import type { Measurements } from '#api/catalog/products/variants.repository.js';
import { convertUsdToCents } from '#money.js';
import { convertToLatinDigits } from '#numbers.js';
import type { StorageContext } from '#storage.js';
import { createSetProduct, localizeText, readJsonFile, type SetText } from './catalog.js';

const MAX_ANSWER_LENGTH = 200;
const LETTERS = Array.from('ABCDEFGHIJKLMNOPQRSTUVWXYZ');
const COUNTRY_CODES = LETTERS.flatMap((first) => LETTERS.map((second) => first + second));

export interface QuestionCase {
  productId: string;
  text: string;
  isAnswerable: boolean;
  isCorrectAnswer: (reply: AssistantReply) => boolean;
}

interface SetProduct {
  id: string;
  title: SetText;
  description: SetText;
  attributes: { name: SetText; value: SetText }[];
  variants: {
    sku: string;
    size?: string;
    colour?: string;
    priceUsd: number;
    stock: number;
    weightGrams?: number;
  }[];
  sizeChart?: (Measurements & { size: string })[] | null;
  store: { name: string; country: string };
}

/** An entry that is an array matches only if all its strings do. */
export interface SubstringLabels {
  expectedSubstrings?: (string | string[])[];
  forbiddenSubstrings?: (string | string[])[];
}

interface SubstringQuestion extends SubstringLabels {
  productId: string;
  question: string;
  answerable: boolean;
}

interface CandidateQuestion {
  id: string;
  productTitle: string;
  question: string;
  answerable: boolean;
  candidates: { source: string; text: string; label: number }[];
}

function normalizeAnswer(text: string): string {
  return convertToLatinDigits(text.normalize('NFKC').toLowerCase())
    .replace(/[\p{M}ـ]/gu, '')
    .replace(/[أإآ]/g, 'ا')
    .replaceAll('ى', 'ي')
    .replaceAll('ة', 'ه')
    .replace(/(?<=\d),(?=\d{3})/g, '')
    .replace(/\d+\.\d+/g, (decimal) => String(Number(decimal)));
}

/** Latin words and numbers match whole: 40 is in `40mm`, but not in `140` or `40.5`. Arabic matches as a substring. */
function containsSubstring(answer: string, substring: string): boolean {
  const pattern = normalizeAnswer(substring)
    .replace(/[.*+?^${}()|[\]\\]/g, '\\$&')
    .replace(/^[a-z]/, '(?<![a-z\\d])$&')
    .replace(/[a-z]$/, '$&(?![a-z\\d])')
    .replace(/^\d/, '(?<!\\d\\.?)$&')
    .replace(/\d$/, '$&(?!\\.?\\d)');
  return new RegExp(pattern).test(normalizeAnswer(answer));
}

export function matchesLabels(
  answer: string,
  { expectedSubstrings = [], forbiddenSubstrings = [] }: SubstringLabels,
): boolean {
  const matchesEntry = (entry: string | string[]): boolean =>
    [entry].flat().every((substring) => containsSubstring(answer, substring));
  return expectedSubstrings.some(matchesEntry) && !forbiddenSubstrings.some(matchesEntry);
}

function loadProduct(context: StorageContext, product: SetProduct): string {
  const countryNames = new Intl.DisplayNames('en', { type: 'region' });
  const country = COUNTRY_CODES.find((code) => countryNames.of(code) === product.store.country) ?? '';
  const fields = {
    handle: product.id,
    title: localizeText(product.title),
    description: localizeText(product.description),
    attributes: product.attributes.map(({ name, value }) => ({
      name: localizeText(name),
      value: localizeText(value),
    })),
    variants: product.variants.map(({ sku, priceUsd, stock, weightGrams, ...options }) => ({
      sku,
      stock,
      options: Object.fromEntries(Object.entries(options).filter(([, value]) => Boolean(value))),
      priceCents: convertUsdToCents(priceUsd),
      compareAtPriceCents: null,
      weightGrams: weightGrams ?? null,
      measurements: product.sizeChart?.find((row) => row.size === options.size),
    })),
  };
  return createSetProduct(context, fields, { name: product.store.name, country });
}

/** Questions about products.json. A correct answer is short and contains an expected substring. */
export function loadSubstringCases(
  context: StorageContext,
  directory: string,
  fileName: string,
): QuestionCase[] {
  const products = readJsonFile<SetProduct[]>(directory, 'products.json');
  const productIdsBySetId = new Map(products.map((product) => [product.id, loadProduct(context, product)]));
  return readJsonFile<SubstringQuestion[]>(directory, fileName).map((question) => ({
    productId: productIdsBySetId.get(question.productId) ?? question.productId,
    text: question.question,
    isAnswerable: question.answerable,
    isCorrectAnswer: ({ answer }) => answer.length <= MAX_ANSWER_LENGTH && matchesLabels(answer, question),
  }));
}

/** Questions in the ePQA layout. The candidates become a product's text, and a correct answer quotes one labelled 2. */
export function loadCandidateCases(
  context: StorageContext,
  directory: string,
  fileName: string,
): QuestionCase[] {
  return readJsonFile<{ questions: CandidateQuestion[] }>(directory, fileName).questions.map((question) => {
    const attributes = question.candidates.filter(({ source }) => source === 'attribute');
    const sentences = question.candidates.filter(({ source }) => source !== 'attribute');
    const productId = createSetProduct(context, {
      handle: question.id,
      title: localizeText(question.productTitle),
      description: localizeText(sentences.map(({ text }) => text).join('\n')),
      attributes: attributes.map(({ text }) => {
        const [name = '', ...valueParts] = text.split(':');
        return { name: localizeText(name), value: localizeText(valueParts.join(':').trim()) };
      }),
    });
    const isCorrectAnswer = ({ answer, sources }: AssistantReply): boolean =>
      sources.every((source) =>
        source === 'description'
          ? sentences.some(({ text, label }) => label === 2 && text.includes(answer.slice(0, -1)))
          : attributes.some(({ label }, index) => label === 2 && source === `attributes.${index}`),
      );
    return { productId, text: question.question, isAnswerable: question.answerable, isCorrectAnswer };
  });
}
