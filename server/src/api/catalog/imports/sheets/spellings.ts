import { convertToLatinDigits } from '#numbers.js';
import { readVocabularyFile } from '#text/vocabulary-files.js';

/** The header names that a column can have, in order of preference. */
export type Column = readonly string[];

const HEADER_ROWS = readVocabularyFile('import/headers.txt');

/** Ignores case, accents, spaces and punctuation. */
export function normalizeSpelling(text: string): string {
  return convertToLatinDigits(text)
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[^\p{L}\d]|ـ/gu, '')
    .replaceAll('ı', 'i')
    .replaceAll('ة', 'ه')
    .replaceAll('ى', 'ي');
}

/** A field that the format lacks gets a column without names, which no header has. */
export function loadColumns<Field extends string>(
  formatName: string,
  fields: readonly Field[],
): Record<Field, Column> {
  const entries = fields.map((field) => {
    const row = HEADER_ROWS.find(
      ({ section, columns }) => section === formatName && columns[0]?.[0] === field,
    );
    return [field, row?.columns[1] ?? []];
  });
  return Object.fromEntries(entries) as Record<Field, Column>;
}

export function fillColumnPlaceholder(
  column: Column,
  placeholder: '#' | 'UNIT',
  value: string | number,
): Column {
  return column.map((name) => name.replace(placeholder, String(value)));
}

/** Maps each normalised spelling in a section of values.txt to its value. */
export function loadValueSpellings<Value>(sectionName: string): Map<string, Value> {
  return new Map(
    readVocabularyFile('import/values.txt')
      .filter(({ section }) => section === sectionName)
      .flatMap(({ columns: [value, spellings = []] }) =>
        spellings.map((spelling) => [normalizeSpelling(spelling), JSON.parse(String(value)) as Value]),
      ),
  );
}
