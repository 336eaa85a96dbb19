import { type ColumnMapping, MAPPED_FIELDS } from '../catalog-import.schema.js';
import { type Column, loadColumns, normalizeSpelling } from '../sheets/spellings.js';

// A flat file has one row per variant: a plain sheet, a product feed, or our own export.
const FLAT_FIELDS = [
  ...MAPPED_FIELDS,
  'attributes',
  'attributesAr',
  'salePeriod',
  'taxonomyCategory',
  'ageGroup',
  'options',
  'pattern',
  'moreImages',
] as const;

export type FlatColumns = Record<(typeof FLAT_FIELDS)[number], Column>;

export const SHEET_COLUMNS: FlatColumns = loadColumns('sheet', FLAT_FIELDS);
export const FEED_COLUMNS: FlatColumns = loadColumns('feed', FLAT_FIELDS);

/** A field that mapping leaves out keeps its usual headers, unless another field is mapped to one. */
export function createMappedColumns(mapping: ColumnMapping): FlatColumns {
  const namesByField = new Map(Object.entries(mapping));
  const mappedNames = new Set([...namesByField.values()].map(normalizeSpelling));
  const entries = FLAT_FIELDS.map((field): [string, Column] => {
    const name = namesByField.get(field);
    return [
      field,
      name === undefined
        ? SHEET_COLUMNS[field].filter((usualName) => !mappedNames.has(normalizeSpelling(usualName)))
        : [name].filter(Boolean),
    ];
  });
  return Object.fromEntries(entries) as FlatColumns;
}
