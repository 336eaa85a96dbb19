import { MAX_LABEL_LENGTH } from '#api/catalog/products/product-limits.js';
import type { ApiError } from '#http/api-error.js';
import { type ColumnMapping, type FileColumn, MAPPED_FIELDS } from '../catalog-import.schema.js';
import { exportFormat } from '../formats/export-format.js';
import { createMappedColumns, FEED_COLUMNS, SHEET_COLUMNS } from '../formats/flat-columns.js';
import { createFlatFormat } from '../formats/flat-format.js';
import { shopifyFormat } from '../formats/shopify-format.js';
import type { CatalogFormat } from '../formats/source-product.js';
import { wooCommerceFormat } from '../formats/woocommerce-format.js';
import { assertWithinLimit, createFileError, MAX_COLUMN_COUNT } from '../import-limits.js';
import { openCsvSheets } from '../sheets/csv-sheets.js';
import { SheetHeader } from '../sheets/sheet-header.js';
import type { Sheet } from '../sheets/sheet.js';
import { isWorkbook, openWorkbookSheets } from '../sheets/workbook-sheets.js';

const SAMPLE_COUNT = 3;
const SHOP_FORMATS = [
  exportFormat,
  shopifyFormat,
  wooCommerceFormat,
  createFlatFormat('feed', FEED_COLUMNS, ['id', 'availability']),
];
const SHEET_FORMAT = createFlatFormat('sheet', SHEET_COLUMNS);

interface HeaderRow {
  sheet: Sheet;
  header: SheetHeader;
  headerRowNumber: number;
}

export interface Table extends HeaderRow {
  format: CatalogFormat;
  isMapped: boolean;
  /** The other worksheets that hold something. */
  ignoredSheetNames: string[];
}

export interface ColumnMappings {
  /** It overrides every format. */
  chosen: ColumnMapping | undefined;
  /** The store's last one. It applies if the file still has its columns. */
  remembered: ColumnMapping | undefined;
}

function createMappedFormat(mapping: ColumnMapping): CatalogFormat {
  const mappedFields = MAPPED_FIELDS.filter((field) => mapping[field]);
  return createFlatFormat('sheet', createMappedColumns(mapping), mappedFields);
}

function listFormats({ chosen, remembered }: ColumnMappings): CatalogFormat[] {
  if (chosen !== undefined) {
    return [createMappedFormat(chosen)];
  }
  const rememberedFormats = remembered === undefined ? [] : [createMappedFormat(remembered)];
  return [...SHOP_FORMATS, ...rememberedFormats, SHEET_FORMAT];
}

function countFilledCells(cells: string[]): number {
  return cells.filter((cell) => cell.trim() !== '').length;
}

export function describeColumns(
  { sheet, header, headerRowNumber }: HeaderRow,
  columns = SHEET_COLUMNS,
): FileColumn[] {
  const sampleRows = sheet.firstRows.slice(headerRowNumber);
  return header.names
    .slice(0, MAX_COLUMN_COUNT)
    .map((name, index) => ({
      name: name.trim().slice(0, MAX_LABEL_LENGTH),
      samples: sampleRows.flatMap((cells) => cells[index]?.trim().slice(0, 60) || []).slice(0, SAMPLE_COUNT),
      field: MAPPED_FIELDS.find((field) => header.findIndex(columns[field]) === index) ?? null,
    }))
    .filter(({ name }) => name !== '');
}

function createHeaderError(headerRows: HeaderRow[], { chosen }: ColumnMappings): ApiError {
  const [widestRow] = headerRows.toSorted(
    (first, second) => countFilledCells(second.header.names) - countFilledCells(first.header.names),
  );
  const expectedColumns =
    chosen === undefined
      ? 'a name column and a price column'
      : `the columns "${Object.values(chosen).join('", "')}"`;
  const columns = widestRow === undefined ? [] : describeColumns(widestRow);
  return createFileError(
    `The file has no header row with ${expectedColumns}.`,
    columns.length > 1 ? { columns } : {},
  );
}

/** Finds the header and the format. Without one, the error lists the file's columns for an operator to map. */
export async function locateTable(filePath: string, mappings: ColumnMappings): Promise<Table> {
  const sheets = await ((await isWorkbook(filePath))
    ? openWorkbookSheets(filePath)
    : openCsvSheets(filePath));
  const headerRows = sheets.flatMap((sheet) =>
    sheet.firstRows.map((names, index) => ({
      sheet,
      header: new SheetHeader(names, sheet.delimiter),
      headerRowNumber: index + 1,
    })),
  );
  for (const format of listFormats(mappings)) {
    const headerRow = headerRows.find(({ header }) =>
      format.requiredColumns.every((column) => header.hasColumn(column)),
    );
    if (headerRow !== undefined) {
      assertWithinLimit(
        countFilledCells(headerRow.header.names),
        MAX_COLUMN_COUNT,
        'columns',
        headerRow.headerRowNumber,
      );
      const ignoredSheets = sheets.filter(
        ({ name, firstRows }) => name !== headerRow.sheet.name && firstRows.length > 1,
      );
      return {
        ...headerRow,
        format,
        isMapped: format.name === 'sheet' && format !== SHEET_FORMAT,
        ignoredSheetNames: ignoredSheets.map(({ name }) => name),
      };
    }
  }
  throw createHeaderError(headerRows, mappings);
}
