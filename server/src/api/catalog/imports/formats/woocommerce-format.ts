import { MAX_TITLE_LENGTH } from '#api/catalog/products/product-limits.js';
import { readStockCount } from '../sheets/cell-numbers.js';
import { parseBoolean, readSku, type SheetRow, SkippedRowError } from '../sheets/sheet-row.js';
import { type Column, fillColumnPlaceholder, loadColumns } from '../sheets/spellings.js';
import { convertDescription } from './descriptions.js';
import { assignLanguages } from './languages.js';
import { collectVariants, combineOptions } from './option-combinations.js';
import { readSupplierPrice } from './sale-prices.js';
import { NOT_SHIPPED_CAUSE, type SkippedRows, UNPUBLISHED_CAUSE } from './skipped-rows.js';
import type { CatalogFormat, RowGrouping, SourceProduct, SourceVariant } from './source-product.js';
import { GRAMS_BY_UNIT, readWeightGrams } from './weights.js';
import {
  countBlankAttributes,
  listDescriptiveAttributes,
  listVariationOptions,
  splitList,
} from './woocommerce-attributes.js';

const COLUMNS = loadColumns('woocommerce', [
  'id',
  'type',
  'sku',
  'name',
  'published',
  'shortDescription',
  'description',
  'saleStart',
  'saleEnd',
  'inStock',
  'stock',
  'weight',
  'salePrice',
  'regularPrice',
  'categories',
  'tags',
  'brands',
  'images',
  'parent',
]);
const PRICE_COLUMNS = { ...COLUMNS, price: COLUMNS.regularPrice };
const WEIGHT_COLUMNS = [...GRAMS_BY_UNIT.keys()].map((unit) => ({
  unit,
  column: fillColumnPlaceholder(COLUMNS.weight, 'UNIT', unit),
}));

function hasType(row: SheetRow, type: string): boolean {
  return splitList(row.getText(COLUMNS.type).toLowerCase()).includes(type);
}

/** Reads an ID or a flag. Data tools write the whole number 1 as `1.0`. */
function getCode(row: SheetRow, column: Column): string {
  return row.getLiteral(column).replace(/[.,]0+$/, '');
}

function getHandle(row: SheetRow): string {
  return getCode(row, COLUMNS.id) || row.getLiteral(COLUMNS.sku) || row.getText(COLUMNS.name);
}

function readWeight(row: SheetRow): number | undefined {
  const weight = WEIGHT_COLUMNS.find(({ column }) => row.header.hasColumn(column));
  return weight && readWeightGrams(row, weight.column, weight.unit);
}

/** A variation without its own count shares its parent's. */
function readStock(row: SheetRow, productRow: SheetRow): Pick<SourceVariant, 'stock' | 'stockPool'> {
  const inStockText = getCode(row, COLUMNS.inStock);
  if (parseBoolean(inStockText) === false) {
    return { stock: 0 };
  }
  const stockRow = /^(parent)?$/i.test(row.getText(COLUMNS.stock)) ? productRow : row;
  return {
    stock: readStockCount(stockRow, COLUMNS.stock) ?? (inStockText === '' ? undefined : 'available'),
    stockPool: stockRow.rowNumber,
  };
}

/** For a simple product, row is productRow. */
function readVariants(row: SheetRow, productRow: SheetRow): SourceVariant[] {
  if (
    [row, productRow].some((checkedRow) => !/^(1|true|vrai)?$/i.test(getCode(checkedRow, COLUMNS.published)))
  ) {
    throw new SkippedRowError(UNPUBLISHED_CAUSE);
  }
  if (hasType(row, 'virtual')) {
    throw new SkippedRowError(NOT_SHIPPED_CAUSE);
  }
  const price = readSupplierPrice(row, PRICE_COLUMNS);
  const variant = {
    rowNumber: row.rowNumber,
    price: { ...price, compareAtAmount: price.compareAtAmount ?? 0 },
    sku: readSku(row, COLUMNS.sku),
    weightGrams: readWeight(row) ?? readWeight(productRow),
    ...readStock(row, productRow),
  };
  const combinations = combineOptions(row === productRow ? [] : listVariationOptions(row, productRow));
  return combinations.map((options) => ({ ...variant, options }));
}

function readProduct(rows: SheetRow[], skippedRows: SkippedRows): SourceProduct {
  const variationRows = rows.filter((row) => hasType(row, 'variation'));
  const [row, ...duplicateRows] = rows.filter((otherRow) => !hasType(otherRow, 'variation'));
  if (row === undefined) {
    throw new SkippedRowError('Parent is not a variable product of this file');
  }
  skippedRows.addRows(duplicateRows, 'Same ID, SKU or name as an earlier product');
  const title = row.getLabel(COLUMNS.name, MAX_TITLE_LENGTH);
  if (title === '') {
    throw new SkippedRowError('No name');
  }
  // The first variant with given options is kept, so exact variations go before those that mean any value.
  const variantRows = hasType(row, 'simple')
    ? [row]
    : variationRows.toSorted((first, second) => countBlankAttributes(first) - countBlankAttributes(second));
  if (variantRows.length === 0) {
    skippedRows.addRows([row], 'Variable product without variations');
  }
  const descriptions = new Set([
    row.getMultilineText(COLUMNS.shortDescription),
    row.getMultilineText(COLUMNS.description),
  ]);
  const description = convertDescription(
    [...descriptions].join('\n\n').replace(/\n?\\n/g, '\n'),
    row.rowNumber,
    true,
  );
  return {
    handle: getHandle(row),
    values: { ...assignLanguages('title', title), ...assignLanguages('description', description) },
    attributes: [['Brand', row.getLabel(COLUMNS.brands)], ...listDescriptiveAttributes(row, variationRows)],
    categoryPaths: splitList(row.getLabel(COLUMNS.categories, Infinity)),
    tags: splitList(row.getLabel(COLUMNS.tags, Infinity)),
    imageSources: [row, ...variationRows].flatMap((imageRow) => splitList(imageRow.getText(COLUMNS.images))),
    variants: collectVariants(variantRows, skippedRows, (variantRow) => readVariants(variantRow, row)),
  };
}

/** A variation names its parent by SKU or as `id:N`. */
function groupRow(row: SheetRow): RowGrouping {
  const getParentKey = (reference: string): string => `parent ${reference.toLowerCase()}`;
  if (hasType(row, 'variation')) {
    return { groupKey: getParentKey(row.getLiteral(COLUMNS.parent)) };
  }
  if (!hasType(row, 'simple') && !hasType(row, 'variable')) {
    throw row.createCellError(COLUMNS.type, 'is not simple, variable or variation');
  }
  const references = hasType(row, 'variable')
    ? [`id:${getCode(row, COLUMNS.id)}`, row.getLiteral(COLUMNS.sku)]
    : [];
  return { groupKey: `product ${getHandle(row)}`, aliases: references.filter(Boolean).map(getParentKey) };
}

export const wooCommerceFormat: CatalogFormat = {
  name: 'woocommerce',
  requiredColumns: [COLUMNS.type, COLUMNS.name, COLUMNS.regularPrice],
  priceColumns: [COLUMNS.regularPrice, COLUMNS.salePrice],
  groupRow,
  countItems(rows) {
    const productCount = rows.filter((row) => !hasType(row, 'variation')).length;
    return {
      productCount,
      variantCount: productCount && rows.filter((row) => !hasType(row, 'variable')).length,
    };
  },
  readProduct,
};
