import type { SizeChartRow } from '#api/catalog/products/products.schema.js';
import { ANSWER_MESSAGES } from './answer.messages.js';
import { hasConcept, type QuestionTerm } from './question-analysis.js';
import type { ParsedQuestion } from './question-parsing.js';

const MEASUREMENTS = ['chestCm', 'waistCm', 'hipsCm', 'footCm'] as const;
type Measurement = (typeof MEASUREMENTS)[number];
const CENTIMETERS_PER_INCH = 2.54;
// If the relative difference from the closest row exceeds this, the answer is the whole chart.
const MAX_RELATIVE_DIFFERENCE = 0.1;

function getMeasurement(term: QuestionTerm): Measurement | undefined {
  return MEASUREMENTS.find((measurement) => hasConcept(term, measurement.replace('Cm', '')));
}

/** Colours of one size are one size. */
function getRowsBySize({ product }: ParsedQuestion): Map<string, SizeChartRow> {
  const sizesByVariantId = new Map(product.variants.map(({ id, options }) => [id, options.size]));
  return new Map(product.sizeChart?.map((row) => [sizesByVariantId.get(row.variantId) ?? '', row]));
}

/** Pairs the question's numbers with measurements, in order. A tie goes to the larger size. */
function findClosestSize(
  { terms, mentions }: ParsedQuestion,
  rows: [string, SizeChartRow][],
  measurements: Measurement[],
): [string, SizeChartRow] | undefined {
  const scale = terms.some((term) => hasConcept(term, 'inch')) ? CENTIMETERS_PER_INCH : 1;
  const sizeTerms = mentions.flatMap((mention) => (mention.values.length > 0 ? mention.terms : []));
  const bodyValuesCm = terms
    .filter((term) => term.kind === 'number' && !sizeTerms.includes(term))
    .map((term) => Number(term.words[0]) * scale);
  if (bodyValuesCm.length !== measurements.length) {
    return undefined;
  }
  const sumDifferences = (row: SizeChartRow, valuesCm: number[]): number =>
    measurements.reduce(
      (sum, measurement, index) => sum + Math.abs((row[measurement] ?? 0) - (valuesCm[index] ?? 0)),
      0,
    );
  const sumValues = (row: SizeChartRow): number => sumDifferences(row, []);
  return rows
    .filter(([, row]) => sumDifferences(row, bodyValuesCm) <= sumValues(row) * MAX_RELATIVE_DIFFERENCE)
    .sort(
      ([, first], [, second]) =>
        sumDifferences(first, bodyValuesCm) - sumDifferences(second, bodyValuesCm) ||
        sumValues(second) - sumValues(first),
    )[0];
}

export function answerSizeChart(question: ParsedQuestion): string | undefined {
  const messages = ANSWER_MESSAGES[question.locale];
  const rows = [...getRowsBySize(question)];
  const askedMeasurements = [...new Set(question.terms.flatMap((term) => getMeasurement(term) ?? []))];
  const measurements = (askedMeasurements.length > 0 ? askedMeasurements : MEASUREMENTS).filter(
    (measurement) => rows.some(([, row]) => row[measurement] !== undefined),
  );
  if (measurements.length === 0) {
    return undefined;
  }
  const formatRow = (row: SizeChartRow): string =>
    measurements
      .flatMap((measurement) => {
        const valueCm = row[measurement];
        return valueCm === undefined
          ? []
          : `${messages.measurementNames[measurement]} ${messages.formatCentimeters(valueCm)}`;
      })
      .join(messages.separator);

  const closestSize = findClosestSize(question, rows, measurements);
  if (closestSize !== undefined) {
    return messages.describeClosestSize(closestSize[0], formatRow(closestSize[1]));
  }
  const askedSizes = question.mentions.find(({ name }) => name === 'size')?.values ?? [];
  const askedRows = rows.filter(([size]) => askedSizes.includes(size));
  return (askedRows.length > 0 ? askedRows : rows)
    .map(([size, row]) => messages.describeSize(size, formatRow(row)))
    .join(' ');
}
