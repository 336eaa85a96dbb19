import { attributesSchema } from '#api/catalog/operator-products/product-input.schema.js';
import { MAX_DESCRIPTION_LENGTH, MAX_TITLE_LENGTH } from '#api/catalog/products/product-limits.js';
import type { ProductAttribute } from '#api/catalog/products/products.schema.js';
import type { ProductValues, VariantValues } from '#api/catalog/supplier-values/supplier-values.js';
import {
  CHECKSUM_HEADER,
  EXPORT_FIELDS,
  EXPORT_HEADERS,
  type ExportField,
  listEditedFields,
} from '../export-columns.js';
import type { Group } from '#group-items.js';
import { createFileError } from '../import-limits.js';
import { type SheetRow, SkippedRowError } from '../sheets/sheet-row.js';
import type { Column } from '../sheets/spellings.js';
import { createMappedColumns } from './flat-columns.js';
import { createFlatFormat } from './flat-format.js';
import { readFlatVariants, readNamedValues } from './flat-variants.js';
import { collectVariants } from './option-combinations.js';
import type { SkippedRows } from './skipped-rows.js';
import type { CatalogFormat, SourceProduct } from './source-product.js';

const COLUMNS = createMappedColumns(EXPORT_HEADERS);
const CHECKSUM_COLUMN = [CHECKSUM_HEADER];

const PRODUCT_FIELDS: Partial<Record<ExportField, keyof ProductValues>> = {
  name: 'titleEn',
  nameAr: 'titleAr',
  description: 'descriptionEn',
  descriptionAr: 'descriptionAr',
  attributes: 'attributes',
  attributesAr: 'attributes',
  category: 'categoryId',
};
const VARIANT_FIELDS: Partial<Record<ExportField, keyof VariantValues | 'stock'>> = {
  sku: 'sku',
  price: 'price',
  compareAtPrice: 'price',
  stock: 'stock',
  weightGrams: 'weightGrams',
  published: 'active',
};

function readDescription(row: SheetRow, column: Column): string {
  const text = row.getMultilineText(column).trim();
  if (text.length > MAX_DESCRIPTION_LENGTH) {
    throw row.createCellError(column, `is longer than ${MAX_DESCRIPTION_LENGTH} characters`);
  }
  return text;
}

/** Line N of the Arabic cell translates line N of the English one. */
function readAttributes(englishRow: SheetRow, arabicRow: SheetRow): ProductAttribute[] {
  const english = readNamedValues(englishRow, COLUMNS.attributes);
  const arabic = readNamedValues(arabicRow, COLUMNS.attributesAr);
  const attributes = Array.from({ length: Math.max(english.length, arabic.length) }, (_, index) => ({
    name: { ar: arabic[index]?.[0] ?? '', en: english[index]?.[0] ?? '' },
    value: { ar: arabic[index]?.[1] ?? '', en: english[index]?.[1] ?? '' },
  }));
  if (!attributesSchema.safeParse(attributes).success) {
    throw englishRow.createCellError(COLUMNS.attributes, 'must have "name: value" on each line');
  }
  return attributes;
}

function readProduct(rows: Group<SheetRow>, skippedRows: SkippedRows): SourceProduct {
  const editsByRow = new Map(
    rows.map((row) => [
      row,
      listEditedFields((field) => row.getText(COLUMNS[field]), row.getText(CHECKSUM_COLUMN)),
    ]),
  );
  const isEdited = (row: SheetRow, field: ExportField): boolean =>
    editsByRow.get(row)?.includes(field) === true;

  /** A product's cell may be edited on any of its rows. */
  function findRow(field: ExportField): SheetRow {
    const filledRows = rows.filter((row) => row.getText(COLUMNS[field]) !== '');
    return filledRows.find((row) => isEdited(row, field)) ?? filledRows[0] ?? rows[0];
  }

  const values = {
    titleEn: findRow('name').getText(COLUMNS.name, MAX_TITLE_LENGTH),
    titleAr: findRow('nameAr').getText(COLUMNS.nameAr, MAX_TITLE_LENGTH),
    descriptionEn: readDescription(findRow('description'), COLUMNS.description),
    descriptionAr: readDescription(findRow('descriptionAr'), COLUMNS.descriptionAr),
    attributes: readAttributes(findRow('attributes'), findRow('attributesAr')),
  };
  if (values.titleEn + values.titleAr === '') {
    throw new SkippedRowError('No name');
  }
  return {
    handle: rows[0].getText(COLUMNS.productCode) || (values.titleEn || values.titleAr).toLowerCase(),
    values,
    attributes: [],
    categoryPaths: [findRow('category').getText(COLUMNS.category)],
    tags: [],
    imageSources: [],
    editedFields: EXPORT_FIELDS.filter((field) => isEdited(findRow(field), field)).flatMap(
      (field) => PRODUCT_FIELDS[field] ?? [],
    ),
    variants: collectVariants(rows, skippedRows, (row) =>
      readFlatVariants(row, COLUMNS, []).map((variant) => ({
        ...variant,
        active: row.getBoolean(COLUMNS.published),
        editedFields: editsByRow.get(row)?.flatMap((field) => VARIANT_FIELDS[field] ?? []),
      })),
    ),
  };
}

export const exportFormat: CatalogFormat = {
  ...createFlatFormat('wislet', COLUMNS),
  requiredColumns: [COLUMNS.productCode, CHECKSUM_COLUMN],
  readProduct(rows, skippedRows) {
    // A missing column would read as cells that were all emptied.
    const missingField = EXPORT_FIELDS.find((field) => !rows[0].header.hasColumn(COLUMNS[field]));
    if (missingField !== undefined) {
      throw createFileError(
        `The export has lost its "${EXPORT_HEADERS[missingField]}" column. Keep every column; rows may be removed.`,
      );
    }
    return readProduct(rows, skippedRows);
  },
};
