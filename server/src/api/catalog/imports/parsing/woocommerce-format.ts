import { MAX_LABEL_LENGTH, MAX_STOCK, MAX_TITLE_LENGTH } from '#api/catalog/products/product-limits.js';
import { type Column, type CsvRow, SkippedRowError } from './csv-row.js';
import { convertDescription } from './descriptions.js';
import { groupItems } from './group-items.js';
import { NOT_SHIPPED_CAUSE, type SkippedRows, UNPUBLISHED_CAUSE } from './skipped-rows.js';
import type { CatalogFormat, SourceProduct, SourceVariant } from './source-product.js';
import { GRAMS_BY_UNIT, readWeightGrams } from './weights.js';
import {
  countBlankAttributes,
  listDescriptiveAttributes,
  listOptionCombinations,
  splitList,
} from './woocommerce-attributes.js';

const COLUMNS = {
  id: ['ID'],
  type: ['Type'],
  sku: ['SKU'],
  name: ['Name'],
  published: ['Published'],
  shortDescription: ['Short description'],
  description: ['Description'],
  inStock: ['In stock?'],
  stock: ['Stock'],
  salePrice: ['Sale price'],
  regularPrice: ['Regular price'],
  categories: ['Categories'],
  brands: ['Brands'],
  images: ['Images'],
  parent: ['Parent'],
};

const WEIGHT_COLUMNS = [...GRAMS_BY_UNIT.keys()].map((unit) => ({ unit, column: [`Weight (${unit})`] }));

function hasType(row: CsvRow, type: string): boolean {
  return splitList(row.getText(COLUMNS.type).toLowerCase()).includes(type);
}

function classifyRow(row: CsvRow): 'product' | 'variation' | 'unsupported' {
  if (hasType(row, 'variation')) {
    return 'variation';
  }
  return hasType(row, 'simple') || hasType(row, 'variable') ? 'product' : 'unsupported';
}

/** Reads an ID or a flag. Data tools write the whole number 1 as `1.0`. */
function getCode(row: CsvRow, column: Column): string {
  return row.getLiteral(column).replace(/[.,]0+$/, '');
}

function getHandle(row: CsvRow): string {
  return getCode(row, COLUMNS.id) || row.getLiteral(COLUMNS.sku) || row.getText(COLUMNS.name);
}

function readWeight(row: CsvRow): number | undefined {
  const weight = WEIGHT_COLUMNS.find(({ column }) => row.header.hasColumn(column));
  return weight && readWeightGrams(row, weight.column, weight.unit);
}

function readStock(row: CsvRow, productRow: CsvRow): number | undefined {
  if (/^(0|false)$/i.test(getCode(row, COLUMNS.inStock))) {
    return 0;
  }
  const stockRow = row.getText(COLUMNS.stock).toLowerCase() === 'parent' ? productRow : row;
  return stockRow.getInteger(COLUMNS.stock, MAX_STOCK);
}

/** For a simple product, row is productRow. */
function readVariants(row: CsvRow, productRow: CsvRow): SourceVariant[] {
  if ([row, productRow].some((checkedRow) => !/^(1|true)?$/i.test(getCode(checkedRow, COLUMNS.published)))) {
    throw new SkippedRowError(UNPUBLISHED_CAUSE);
  }
  if (hasType(row, 'virtual')) {
    throw new SkippedRowError(NOT_SHIPPED_CAUSE);
  }
  const regularPrice = row.getPrice(COLUMNS.regularPrice);
  const variant = {
    rowNumber: row.rowNumber,
    price: row.getPrice(COLUMNS.salePrice) ?? regularPrice,
    compareAtPrice: regularPrice ?? 0,
    sku: row.getLiteral(COLUMNS.sku, MAX_LABEL_LENGTH),
    weightGrams: readWeight(row) ?? readWeight(productRow),
    stock: readStock(row, productRow),
  };
  const combinations = row === productRow ? [[]] : listOptionCombinations(row, productRow);
  return combinations.map((options) => ({ ...variant, options }));
}

function readProduct(row: CsvRow, variationRows: CsvRow[], skippedRows: SkippedRows): SourceProduct {
  const title = row.getText(COLUMNS.name, MAX_TITLE_LENGTH);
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
  return {
    handle: getHandle(row),
    title,
    description: convertDescription([...descriptions].join('\n\n').replace(/\n?\\n/g, '\n'), {
      keepNewlines: true,
    }),
    attributes: [
      ['Brand', row.getText(COLUMNS.brands, MAX_LABEL_LENGTH)],
      ...listDescriptiveAttributes(row, variationRows),
    ],
    categoryPaths: splitList(row.getText(COLUMNS.categories)),
    imageSources: [row, ...variationRows].flatMap((imageRow) => splitList(imageRow.getText(COLUMNS.images))),
    variants: variantRows.flatMap((variantRow) =>
      skippedRows.readOrSkip([variantRow], () => readVariants(variantRow, row)),
    ),
  };
}

/** A variation names its parent by SKU or as `id:N`. The key is undefined for a parent that is not in the file. */
function groupVariationsByParent(
  variationRows: CsvRow[],
  productRows: CsvRow[],
): Map<CsvRow | undefined, CsvRow[]> {
  const parentsByReference = new Map<string, CsvRow>();
  for (const row of productRows.filter((productRow) => hasType(productRow, 'variable')).reverse()) {
    parentsByReference.set(`id:${getCode(row, COLUMNS.id)}`, row);
    parentsByReference.set(row.getLiteral(COLUMNS.sku).toLowerCase(), row);
  }
  parentsByReference.delete('');
  return groupItems(variationRows, (row) =>
    parentsByReference.get(row.getLiteral(COLUMNS.parent).toLowerCase()),
  );
}

export const wooCommerceFormat: CatalogFormat = {
  name: 'woocommerce',
  label: 'WooCommerce',
  requiredColumns: [COLUMNS.type, COLUMNS.name, COLUMNS.regularPrice],
  readCatalog(rows, skippedRows) {
    const rowsByKind = groupItems(rows, classifyRow);
    for (const row of rowsByKind.get('unsupported') ?? []) {
      skippedRows.addRows(
        [row],
        row.createCellError(COLUMNS.type, 'is not simple, variable or variation').message,
      );
    }
    const productRows = rowsByKind.get('product') ?? [];
    const variationRows = rowsByKind.get('variation') ?? [];
    const variationsByParent = groupVariationsByParent(variationRows, productRows);
    const orphanRows = variationsByParent.get(undefined) ?? [];
    skippedRows.addRows(orphanRows, 'Parent is not a variable product of this file');

    const products = [...groupItems(productRows, getHandle).values()].flatMap(([row, ...duplicateRows]) => {
      skippedRows.addRows(duplicateRows, 'Same ID, SKU or name as an earlier product');
      const variations = variationsByParent.get(row) ?? [];
      return skippedRows.readOrSkip([row, ...variations], () => [readProduct(row, variations, skippedRows)]);
    });
    const simpleProductCount = productRows.filter((row) => hasType(row, 'simple')).length;
    return {
      products,
      productCount: productRows.length,
      variantCount: simpleProductCount + variationRows.length - orphanRows.length,
    };
  },
};
