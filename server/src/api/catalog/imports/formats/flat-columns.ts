import { type ColumnMapping, MAPPED_FIELDS } from '../catalog-import.schema.js';
import { type Column, loadColumns } from '../sheets/spellings.js';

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

/** Only the columns that mapping names are read. */
export function createMappedColumns(mapping: ColumnMapping): FlatColumns {
  const namesByField = new Map(Object.entries(mapping));
  return Object.fromEntries(
    FLAT_FIELDS.map((field): [string, Column] => [field, [namesByField.get(field) ?? []].flat()]),
  ) as FlatColumns;
}
