import { formatBeirutDate } from '#clock.js';
import { formatCents } from '#money.js';
import type { Sale } from '../products/price-schedules.js';
import type { ProductAttribute, VariantOptions } from '../products/products.schema.js';
import { listDifferentFields, type ProductValues, type VariantValues } from './supplier-values.js';

const MAX_TEXT_LENGTH = 200;
const CONTEXT_LENGTH = 40;

type DisplayedValues = ProductValues & VariantValues & { stock: number };

export interface ValueDifference<Field> {
  field: Field;
  oldValue: string;
  newValue: string;
}

export function formatVariantName(options: VariantOptions): string {
  return Object.values(options).join(' / ');
}

function formatSale({ priceCents, startsAt, endsAt }: Sale): string {
  const startText = startsAt === null ? '' : ` from ${formatBeirutDate(startsAt)}`;
  // endsAt is the first instant after the sale.
  const endText =
    endsAt === null ? '' : ` through ${formatBeirutDate(new Date(Date.parse(endsAt) - 1).toISOString())}`;
  return formatCents(priceCents) + startText + endText;
}

function formatAttribute({ name, value }: ProductAttribute): string {
  return [name, value].map(({ en, ar }) => [en, ar].filter(Boolean).join(' / ')).join(': ');
}

const FORMATTERS: { [Field in keyof DisplayedValues]: (value: DisplayedValues[Field]) => string } = {
  titleEn: String,
  titleAr: String,
  descriptionEn: String,
  descriptionAr: String,
  categoryId: String,
  attributes: (attributes) => attributes.map(formatAttribute).join('; '),
  images: (sources) => sources.map((source) => source.split('/').at(-1)).join(', '),
  options: formatVariantName,
  price: ({ priceCents, compareAtPriceCents }) =>
    formatCents(priceCents) +
    (compareAtPriceCents === null ? '' : ` (was ${formatCents(compareAtPriceCents)})`),
  sale: (sale) => (sale === null ? '' : formatSale(sale)),
  sku: String,
  weightGrams: (grams) => (grams === null ? '' : `${grams} g`),
  active: (isActive) => (isActive ? 'On' : 'Off'),
  stock: String,
};

function formatValue<Field extends keyof DisplayedValues>(
  values: Pick<DisplayedValues, Field>,
  field: Field,
): string {
  return FORMATTERS[field](values[field]);
}

/** Shortens a long text to the part where it first differs from otherText. */
function shortenText(text: string, otherText: string): string {
  if (Math.max(text.length, otherText.length) <= MAX_TEXT_LENGTH) {
    return text;
  }
  let differenceIndex = 0;
  while (differenceIndex < text.length && text[differenceIndex] === otherText[differenceIndex]) {
    differenceIndex++;
  }
  const startIndex = Math.max(0, differenceIndex - CONTEXT_LENGTH);
  const endIndex = startIndex + MAX_TEXT_LENGTH;
  return (startIndex > 0 ? '…' : '') + text.slice(startIndex, endIndex) + (endIndex < text.length ? '…' : '');
}

export function describeDifferences<Field extends keyof DisplayedValues>(
  oldValues: Pick<DisplayedValues, Field>,
  newValues: Pick<DisplayedValues, Field>,
  fields: Field[] = listDifferentFields(oldValues, newValues),
): ValueDifference<Field>[] {
  return fields.map((field) => {
    const [oldText, newText] = [formatValue(oldValues, field), formatValue(newValues, field)];
    return { field, oldValue: shortenText(oldText, newText), newValue: shortenText(newText, oldText) };
  });
}
