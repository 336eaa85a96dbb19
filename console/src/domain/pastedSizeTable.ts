import { parseDecimal, roundToDecimals } from 'wislet-client/numbers';
import type { SizeLabelRow, VariantMeasurements } from 'wislet-client/types';

const CM_PER_INCH = 2.54;
const MIN_GIRTH_CM = 40;
const INCH_PATTERN = /\b(in|inch|inches|pouces?)\b|["″]|إنش|انش/i;

const HEADER_PATTERNS: Record<keyof VariantMeasurements, RegExp> = {
  chestCm: /chest|bust|poitrine|göğüs|صدر/i,
  waistCm: /waist|tour de taille|\bbel\b|خصر/i,
  hipsCm: /hip|hanches|bassin|basen|kalça|ورك|أرداف/i,
  footCm: /foot|pied|ayak|قدم/i,
};

/** A range, such as `86-90`, gives its middle. Returns undefined if text is not a number. */
function parseMeasurementCm(text: string, header: string): number | null | undefined {
  if (/^[-–]?$/.test(text)) {
    return null;
  }
  const bounds = text
    .replace(/cm|سم|inch(es)?|in|["″]/gi, '')
    .split(/[-–]/)
    .map((bound) => parseDecimal(bound) ?? NaN);
  const value = bounds.reduce((sum, bound) => sum + bound) / bounds.length;
  return Number.isNaN(value)
    ? undefined
    : roundToDecimals(
        INCH_PATTERN.test(`${header} ${text.replace(/\d/g, ' ')}`) && !/cm/i.test(header)
          ? value * CM_PER_INCH
          : value,
        1,
      );
}

function countKnownHeaders(cells: string[]): number {
  return Object.values(HEADER_PATTERNS).filter((pattern) => cells.some((cell) => pattern.test(cell))).length;
}

/** Reads cells copied from a spreadsheet, with the sizes down the side or across the top. Returns the rows, or why it cannot. */
export function parsePastedSizeTable(text: string): SizeLabelRow[] | string {
  const lines = text
    .split(/\r?\n/)
    .filter((line) => line.includes('\t') && line.trim() !== '')
    .map((line) => line.split('\t').map((cell) => cell.trim()));
  const columns = (lines[0] ?? []).map((_, index) => lines.map((cells) => cells[index] ?? ''));
  const [headers = [], ...sizeLines] =
    countKnownHeaders(columns[0] ?? []) > countKnownHeaders(lines[0] ?? []) ? columns : lines;
  if (countKnownHeaders(headers) === 0 || sizeLines.length === 0) {
    return 'Copy the sizes together with their headers, such as Chest, Waist and Hips.';
  }

  const rows: SizeLabelRow[] = [];
  for (const cells of sizeLines) {
    const row: SizeLabelRow = { size: cells[0] ?? '' };
    for (const [name, pattern] of Object.entries(HEADER_PATTERNS)) {
      const index = headers.findIndex((header) => pattern.test(header));
      const valueCm = parseMeasurementCm(cells[index] ?? '', `${headers[0] ?? ''} ${headers[index] ?? ''}`);
      if (valueCm === undefined) {
        return `“${cells[index] ?? ''}”, of size ${row.size}, is not a measurement.`;
      }
      row[name as keyof VariantMeasurements] = valueCm;
    }
    rows.push(row);
  }
  const isInInches = rows.some(({ chestCm, hipsCm }) => (chestCm ?? hipsCm ?? Infinity) < MIN_GIRTH_CM);
  return isInInches ? 'These look like inches. Add “(in)” to their headers, and paste again.' : rows;
}
