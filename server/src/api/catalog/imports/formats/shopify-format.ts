import { MAX_TITLE_LENGTH } from '#api/catalog/products/product-limits.js';
import type { Group } from '#group-items.js';
import { readAmount, readStockCount } from '../sheets/cell-numbers.js';
import { readSku, type SheetRow, SkippedRowError } from '../sheets/sheet-row.js';
import { fillColumnPlaceholder, loadColumns } from '../sheets/spellings.js';
import { convertDescription } from './descriptions.js';
import { assignLanguages } from './languages.js';
import { readCompareAtAmount } from './sale-prices.js';
import { NOT_SHIPPED_CAUSE, type SkippedRows, UNPUBLISHED_CAUSE } from './skipped-rows.js';
import type { CatalogFormat, NamedValue, SourceProduct, SourceVariant } from './source-product.js';
import { readWeightGrams } from './weights.js';

const COLUMNS = loadColumns('shopify', [
  'handle',
  'title',
  'description',
  'vendor',
  'type',
  'category',
  'tags',
  'gender',
  'ageGroup',
  'published',
  'status',
  'sku',
  'price',
  'compareAtPrice',
  'tracker',
  'quantity',
  'grams',
  'weight',
  'weightUnit',
  'requiresShipping',
  'image',
  'variantImage',
  'optionName',
  'optionValue',
]);

const OPTION_COLUMNS = [1, 2, 3].map((number) => ({
  name: fillColumnPlaceholder(COLUMNS.optionName, '#', number),
  value: fillColumnPlaceholder(COLUMNS.optionValue, '#', number),
}));

function getHandle(row: SheetRow): string {
  return row.getText(COLUMNS.handle).toLowerCase();
}

function isVariantRow(row: SheetRow): boolean {
  return row.getText(COLUMNS.price) !== '' || OPTION_COLUMNS.some(({ value }) => row.getText(value) !== '');
}

function readOptions(row: SheetRow, productRow: SheetRow): NamedValue[] {
  return OPTION_COLUMNS.flatMap((columns): NamedValue[] => {
    const value = row.getLabel(columns.value);
    if (value === '' || value.toLowerCase() === 'default title') {
      return [];
    }
    const name = productRow.getLabel(columns.name) || row.getLabel(columns.name);
    if (name === '') {
      throw row.createCellError(columns.value, 'has no option name');
    }
    return [[name, value]];
  });
}

function readVariant(row: SheetRow, productRow: SheetRow): SourceVariant {
  const { header } = row;
  if (
    productRow.getBoolean(COLUMNS.published) === false ||
    !/^(active)?$/i.test(productRow.getText(COLUMNS.status))
  ) {
    throw new SkippedRowError(UNPUBLISHED_CAUSE);
  }
  if (row.getBoolean(COLUMNS.requiresShipping) === false) {
    throw new SkippedRowError(NOT_SHIPPED_CAUSE);
  }
  const isTracked = !header.hasColumn(COLUMNS.tracker) || row.getText(COLUMNS.tracker) !== '';
  return {
    rowNumber: row.rowNumber,
    options: readOptions(row, productRow),
    price: {
      amount: readAmount(row, COLUMNS.price) ?? 0,
      compareAtAmount: readCompareAtAmount(row, COLUMNS.compareAtPrice),
    },
    sku: readSku(row, COLUMNS.sku),
    weightGrams: header.hasColumn(COLUMNS.grams)
      ? readWeightGrams(row, COLUMNS.grams, 'g')
      : readWeightGrams(row, COLUMNS.weight, row.getText(COLUMNS.weightUnit)),
    stock: isTracked ? readStockCount(row, COLUMNS.quantity) : 'available',
  };
}

function readProduct(rows: Group<SheetRow>, skippedRows: SkippedRows): SourceProduct {
  // In an export this is the handle's first row, but sorting in a spreadsheet can move it.
  const productRow = rows.find((row) => row.getText(COLUMNS.title) !== '');
  if (productRow === undefined) {
    throw new SkippedRowError('No title');
  }
  const variantRows = rows.filter(isVariantRow);
  const description = convertDescription(
    productRow.getMultilineText(COLUMNS.description),
    productRow.rowNumber,
  );
  return {
    handle: getHandle(productRow),
    values: {
      ...assignLanguages('title', productRow.getLabel(COLUMNS.title, MAX_TITLE_LENGTH)),
      ...assignLanguages('description', description),
    },
    attributes: [['Brand', productRow.getLabel(COLUMNS.vendor)]],
    categoryPaths: [COLUMNS.type, COLUMNS.category].map((column) => productRow.getLabel(column, Infinity)),
    tags: [COLUMNS.gender, COLUMNS.ageGroup, COLUMNS.tags].map((column) =>
      productRow.getLabel(column, Infinity),
    ),
    imageSources: [COLUMNS.image, COLUMNS.variantImage].flatMap((column) =>
      rows.map((row) => row.getText(column)),
    ),
    // Without a variant row, the product's own row is the one to report as unpriced.
    variants: (variantRows.length > 0 ? variantRows : [productRow]).flatMap((row) =>
      skippedRows.readOrSkip([row], () => [readVariant(row, productRow)]),
    ),
  };
}

export const shopifyFormat: CatalogFormat = {
  name: 'shopify',
  requiredColumns: [COLUMNS.handle, COLUMNS.title, COLUMNS.price],
  priceColumns: [COLUMNS.price, COLUMNS.compareAtPrice],
  groupRow(row) {
    if (getHandle(row) === '') {
      throw new SkippedRowError('No handle');
    }
    return { groupKey: getHandle(row) };
  },
  countItems: (rows) => ({ productCount: 1, variantCount: rows.filter(isVariantRow).length }),
  readProduct,
};
