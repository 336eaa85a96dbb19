import type { Database } from '#database/database.js';
import { requireFound } from '#http/api-error.js';
import { convertCentsToUsd } from '#money.js';
import { BYTE_ORDER_MARK, escapeNumericText, formatCsvRows } from '#text/spreadsheet-csv.js';
import { findStoredProduct, type StoredProduct } from '../product-writer/stored-products.repository.js';
import { listAllStoreProductIds } from '../products/products.repository.js';
import { listStoredVariants } from '../products/variants.repository.js';
import {
  calculateChecksum,
  CHECKSUM_HEADER,
  EXPORT_FIELDS,
  EXPORT_HEADERS,
  type ExportField,
} from './export-columns.js';

type ExportRow = Partial<Record<ExportField, string>>;

function formatLines(entries: [string, string][]): string {
  return entries
    .map(([name, value]) => (name + value === '' ? '' : `${name}: ${value}`.replace(/\s+/g, ' ')))
    .join('\n');
}

function formatAmount(cents: number | null): string {
  return convertCentsToUsd(cents)?.toFixed(2) ?? '';
}

/** One row per variant. The long texts are only on the first. */
function buildRows(database: Database, { id, handle, fields }: StoredProduct): ExportRow[] {
  const { title, description, attributes, categoryId } = fields;
  const firstRowCells = {
    description: description.en,
    descriptionAr: description.ar,
    attributes: formatLines(attributes.map(({ name, value }) => [name.en, value.en])),
    attributesAr: formatLines(attributes.map(({ name, value }) => [name.ar, value.ar])),
    category: categoryId,
  };
  return listStoredVariants(database, id).map((variant, index) => ({
    productCode: escapeNumericText(handle),
    name: escapeNumericText(title.en),
    nameAr: title.ar,
    ...(index === 0 && firstRowCells),
    options: formatLines(Object.entries(variant.fields.options)),
    sku: escapeNumericText(variant.fields.sku),
    price: formatAmount(variant.fields.priceCents),
    compareAtPrice: formatAmount(variant.fields.compareAtPriceCents),
    stock: String(variant.stock),
    weightGrams: String(variant.fields.weightGrams ?? ''),
    published: variant.active ? 'yes' : 'no',
  }));
}

function encodeRows(rows: string[][]): Buffer {
  return Buffer.from(`${formatCsvRows(rows)}\r\n`);
}

export function buildProductExport(database: Database, storeId: string): Uint8Array {
  const chunks = [
    Buffer.from(BYTE_ORDER_MARK),
    encodeRows([[...Object.values(EXPORT_HEADERS), CHECKSUM_HEADER]]),
  ];
  for (const productId of listAllStoreProductIds(database, storeId)) {
    const rows = buildRows(
      database,
      requireFound(findStoredProduct(database, productId), `product ${productId}`),
    );
    chunks.push(
      encodeRows(
        rows.map((row) => [
          ...EXPORT_FIELDS.map((field) => row[field] ?? ''),
          calculateChecksum((field) => row[field] ?? ''),
        ]),
      ),
    );
  }
  return Buffer.concat(chunks);
}
