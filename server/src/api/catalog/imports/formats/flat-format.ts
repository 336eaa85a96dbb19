import { MAX_ATTRIBUTE_VALUE_LENGTH, MAX_TITLE_LENGTH } from '#api/catalog/products/product-limits.js';
import type { Group } from '#group-items.js';
import { type SheetRow, SkippedRowError } from '../sheets/sheet-row.js';
import type { Column } from '../sheets/spellings.js';
import { convertDescription } from './descriptions.js';
import { FEED_COLUMNS, type FlatColumns } from './flat-columns.js';
import { readFlatVariants } from './flat-variants.js';
import { assignLanguages } from './languages.js';
import { collectVariants } from './option-combinations.js';
import { type SkippedRows, UNPUBLISHED_CAUSE } from './skipped-rows.js';
import type { CatalogFormat, SourceProduct } from './source-product.js';

// A URL can hold a comma, so a comma separates only before a space or another URL.
const IMAGE_SEPARATOR_PATTERN = /\s*[,;|]\s+|[\s,;|]+(?=https?:\/\/)/;
const TOTAL_ROW_PATTERN = /^(grand )?total:?$|^(المجموع|الإجمالي)$/i;
const ATTRIBUTE_NAMES = { brand: 'Brand', material: 'Material', pattern: 'Pattern' };

function isSheetVariant(row: SheetRow, columns: FlatColumns): boolean {
  return (
    columns !== FEED_COLUMNS &&
    [columns.size, columns.colour, columns.options].some((column) => row.getText(column) !== '')
  );
}

/** In a plain sheet, rows with one name and different sizes or colours are one product. A feed names its groups. */
function getHandle(row: SheetRow, columns: FlatColumns): string {
  const name = row.getText(columns.name) || row.getText(columns.nameAr);
  const code = isSheetVariant(row, columns) ? '' : row.getLiteral(columns.id) || row.getLiteral(columns.sku);
  return row.getLiteral(columns.productCode) || code || name.toLowerCase();
}

function readProduct(rows: Group<SheetRow>, columns: FlatColumns, skippedRows: SkippedRows): SourceProduct {
  const findFilledRow = (column: Column): SheetRow =>
    rows.find((row) => row.getMultilineText(column).trim() !== '') ?? rows[0];
  const getLabel = (column: Column, maxLength: number): string =>
    findFilledRow(column).getLabel(column, maxLength);
  const titles = [columns.name, columns.nameAr].map((column) => getLabel(column, MAX_TITLE_LENGTH));
  if (titles.join('') === '') {
    throw new SkippedRowError('No name');
  }
  const descriptions = [columns.description, columns.descriptionAr].map((column) => {
    const row = findFilledRow(column);
    return convertDescription(row.getMultilineText(column), row.rowNumber);
  });
  // These tell variants apart if they differ between the rows, and otherwise describe the product.
  const varyingFields: (keyof FlatColumns)[] = (['material', 'pattern'] as const).filter(
    (field) => new Set(rows.map((row) => row.getText(columns[field])).filter(Boolean)).size > 1,
  );

  return {
    handle: getHandle(rows[0], columns),
    values: { ...assignLanguages('title', ...titles), ...assignLanguages('description', ...descriptions) },
    attributes: (['brand', 'material', 'pattern'] as const)
      .filter((field) => !varyingFields.includes(field))
      .map((field) => [ATTRIBUTE_NAMES[field], getLabel(columns[field], MAX_ATTRIBUTE_VALUE_LENGTH)]),
    categoryPaths: [columns.category, columns.taxonomyCategory].map((column) => getLabel(column, Infinity)),
    tags: [columns.gender, columns.ageGroup].map((column) => getLabel(column, Infinity)),
    imageSources: [columns.images, columns.moreImages].flatMap((column) =>
      rows.flatMap((row) => row.getText(column).split(IMAGE_SEPARATOR_PATTERN)),
    ),
    variants: collectVariants(rows, skippedRows, (row) => {
      if (row.getBoolean(columns.published) === false) {
        throw new SkippedRowError(UNPUBLISHED_CAUSE);
      }
      return readFlatVariants(row, columns, varyingFields);
    }),
  };
}

export function createFlatFormat(
  name: CatalogFormat['name'],
  columns: FlatColumns,
  requiredFields: (keyof FlatColumns)[] = [],
): CatalogFormat {
  return {
    name,
    requiredColumns: [columns.name, columns.price, ...requiredFields.map((field) => columns[field])],
    priceColumns: [columns.price, columns.salePrice, columns.compareAtPrice],
    sheetColumns: name === 'sheet' ? columns : undefined,
    groupRow(row, previousGroupKey) {
      // Under a merged cell, only the first variant has the name.
      const groupKey = getHandle(row, columns) || (isSheetVariant(row, columns) ? previousGroupKey : '');
      if (groupKey === '' || TOTAL_ROW_PATTERN.test(groupKey)) {
        throw new SkippedRowError(groupKey === '' ? 'No name' : 'A total, not a product');
      }
      return { groupKey };
    },
    countItems: (rows) => ({ productCount: 1, variantCount: rows.length }),
    readProduct: (rows, skippedRows) => readProduct(rows, columns, skippedRows),
  };
}
