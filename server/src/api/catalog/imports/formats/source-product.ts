import type { ImportReport } from '../catalog-import.schema.js';
import type { Group } from '#group-items.js';
import type { ImportedProduct, ImportedVariant } from '../imported-product.js';
import type { SheetRow } from '../sheets/sheet-row.js';
import type { Column } from '../sheets/spellings.js';
import type { FlatColumns } from './flat-columns.js';
import type { SkippedRows } from './skipped-rows.js';

export type NamedValue = [name: string, value: string];

/** A variant in the file's own spelling. It may turn out not to be sellable. */
export interface SourceVariant extends Omit<ImportedVariant, 'options'> {
  rowNumber: number;
  options: NamedValue[];
}

export interface SourceProduct extends Pick<
  ImportedProduct,
  'handle' | 'values' | 'attributes' | 'editedFields'
> {
  /** Each is a name or a path such as `Clothing > Hoodies`. */
  categoryPaths: string[];
  tags: string[];
  imageSources: string[];
  /** Only the variants that are published and shipped. */
  variants: SourceVariant[];
}

/** The rows with one groupKey are one product. */
export interface RowGrouping {
  groupKey: string;
  /** Other rows may name this row's group by one of these. */
  aliases?: string[];
}

export interface CatalogFormat {
  name: ImportReport['format'];
  requiredColumns: Column[];
  priceColumns: Column[];
  /** Only for a plain sheet, whose columns an operator can reassign. */
  sheetColumns?: FlatColumns;
  /** Throws a SkippedRowError for a row that belongs to no product. */
  groupRow(row: SheetRow, previousGroupKey: string): RowGrouping;
  /** Both counts include what is not for sale. */
  countItems(rows: SheetRow[]): { productCount: number; variantCount: number };
  readProduct(rows: Group<SheetRow>, skippedRows: SkippedRows): SourceProduct;
}
