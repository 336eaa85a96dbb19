import { MAX_LABEL_LENGTH, MAX_STOCK, MAX_TITLE_LENGTH } from '#api/catalog/products/product-limits.js';
import { type CsvRow, SkippedRowError } from './csv-row.js';
import { convertDescription } from './descriptions.js';
import { type Group, groupItems } from './group-items.js';
import { NOT_SHIPPED_CAUSE, type SkippedRows, UNPUBLISHED_CAUSE } from './skipped-rows.js';
import type { CatalogFormat, NamedValue, SourceProduct, SourceVariant } from './source-product.js';
import { readWeightGrams } from './weights.js';

const COLUMNS = {
  handle: ['Handle', 'URL handle'],
  title: ['Title'],
  description: ['Body (HTML)', 'Description'],
  vendor: ['Vendor'],
  type: ['Type'],
  category: ['Product Category'],
  published: ['Published', 'Published on online store'],
  status: ['Status'],
  sku: ['Variant SKU', 'SKU'],
  price: ['Variant Price', 'Price'],
  compareAtPrice: ['Variant Compare At Price', 'Compare-at price'],
  tracker: ['Variant Inventory Tracker', 'Inventory tracker'],
  quantity: ['Variant Inventory Qty', 'Inventory quantity'],
  grams: ['Variant Grams', 'Weight value (grams)'],
  weight: ['Variant Weight'],
  weightUnit: ['Variant Weight Unit'],
  requiresShipping: ['Variant Requires Shipping', 'Requires shipping'],
  image: ['Image Src', 'Product image URL'],
  variantImage: ['Variant Image', 'Variant image URL'],
};

const OPTION_COLUMNS = [1, 2, 3].map((number) => ({
  name: [`Option${number} Name`],
  value: [`Option${number} Value`],
}));

function isVariantRow(row: CsvRow): boolean {
  return row.getText(COLUMNS.price) !== '' || OPTION_COLUMNS.some(({ value }) => row.getText(value) !== '');
}

function readOptions(row: CsvRow, productRow: CsvRow): NamedValue[] {
  return OPTION_COLUMNS.flatMap((columns): NamedValue[] => {
    const value = row.getText(columns.value, MAX_LABEL_LENGTH);
    if (value === '' || value.toLowerCase() === 'default title') {
      return [];
    }
    const name =
      productRow.getText(columns.name, MAX_LABEL_LENGTH) || row.getText(columns.name, MAX_LABEL_LENGTH);
    if (name === '') {
      throw row.createCellError(columns.value, 'has no option name');
    }
    return [[name, value]];
  });
}

function readVariant(row: CsvRow, productRow: CsvRow): SourceVariant {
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
    price: row.getPrice(COLUMNS.price),
    compareAtPrice: header.hasColumn(COLUMNS.compareAtPrice)
      ? (row.getPrice(COLUMNS.compareAtPrice) ?? 0)
      : undefined,
    sku: row.getLiteral(COLUMNS.sku, MAX_LABEL_LENGTH),
    weightGrams: header.hasColumn(COLUMNS.grams)
      ? readWeightGrams(row, COLUMNS.grams, 'g')
      : readWeightGrams(row, COLUMNS.weight, row.getText(COLUMNS.weightUnit)),
    stock: isTracked ? row.getInteger(COLUMNS.quantity, MAX_STOCK) : undefined,
  };
}

function readProduct(handle: string, rows: Group<CsvRow>, skippedRows: SkippedRows): SourceProduct {
  // In an export this is the handle's first row, but sorting in a spreadsheet can move it.
  const productRow = rows.find((row) => row.getText(COLUMNS.title) !== '');
  if (productRow === undefined) {
    throw new SkippedRowError('No title');
  }
  const variantRows = rows.filter(isVariantRow);
  const description = productRow.getMultilineText(COLUMNS.description);
  return {
    handle,
    title: productRow.getText(COLUMNS.title, MAX_TITLE_LENGTH),
    description: convertDescription(description, { keepNewlines: !/<[a-z]/i.test(description) }),
    attributes: [['Brand', productRow.getText(COLUMNS.vendor, MAX_LABEL_LENGTH)]],
    categoryPaths: [productRow.getText(COLUMNS.type), productRow.getText(COLUMNS.category)],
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
  label: 'Shopify',
  requiredColumns: [COLUMNS.handle, COLUMNS.title, COLUMNS.price],
  readCatalog(rows, skippedRows) {
    const rowsByHandle = groupItems(rows, (row) => row.getText(COLUMNS.handle).toLowerCase());
    skippedRows.addRows(rowsByHandle.get('') ?? [], 'No handle');
    rowsByHandle.delete('');
    return {
      productCount: rowsByHandle.size,
      variantCount: rows.filter(isVariantRow).length,
      products: [...rowsByHandle].flatMap(([handle, productRows]) =>
        skippedRows.readOrSkip(productRows, () => [readProduct(handle, productRows, skippedRows)]),
      ),
    };
  },
};
