import type { ImportReport } from '../catalog-import.schema.js';
import type { Column, CsvRow } from './csv-row.js';
import type { SkippedRows } from './skipped-rows.js';

export type NamedValue = [name: string, value: string];

/** A variant in the file's own currency and spelling. undefined means that the file has no value. */
export interface SourceVariant {
  rowNumber: number;
  options: NamedValue[];
  price: number | undefined;
  /** 0 when the file says that there is none. */
  compareAtPrice: number | undefined;
  sku: string;
  weightGrams: number | undefined;
  stock: number | undefined;
}

export interface SourceProduct {
  handle: string;
  title: string;
  description: string;
  attributes: NamedValue[];
  /** Each is a name or a path such as `Clothing > Hoodies`. */
  categoryPaths: string[];
  imageSources: string[];
  /** Only the variants that are published and shipped. */
  variants: SourceVariant[];
}

/** Both counts include what is not for sale. */
interface SourceCatalog {
  products: SourceProduct[];
  productCount: number;
  variantCount: number;
}

export interface CatalogFormat {
  name: ImportReport['format'];
  label: string;
  requiredColumns: Column[];
  readCatalog(rows: CsvRow[], skippedRows: SkippedRows): SourceCatalog;
}
