import { hash } from 'node:crypto';
import { parseDecimal } from '#numbers.js';

/** The headers of our own product export, by field of a plain sheet. */
export const EXPORT_HEADERS = {
  productCode: 'Product code',
  name: 'Name',
  nameAr: 'Name (Arabic)',
  description: 'Description',
  descriptionAr: 'Description (Arabic)',
  attributes: 'Attributes',
  attributesAr: 'Attributes (Arabic)',
  category: 'Category',
  options: 'Options',
  sku: 'SKU',
  price: 'Price',
  compareAtPrice: 'Compare-at price',
  stock: 'Stock',
  weightGrams: 'Weight (g)',
  published: 'For sale',
};
export type ExportField = keyof typeof EXPORT_HEADERS;
export const EXPORT_FIELDS = Object.keys(EXPORT_HEADERS) as ExportField[];

/** The column holds a hash of each other cell, so an import can tell which cells were edited. */
export const CHECKSUM_HEADER = 'Checksum (do not edit)';

/** Ignores what a spreadsheet changes when it saves a file: spacing, and the spelling of a number. */
function hashCell(text: string): string {
  const plainText = text.replace(/[\s\p{Cc}\p{Cf}']/gu, '');
  return hash('sha1', String(parseDecimal(plainText) ?? plainText)).slice(0, 6);
}

// The letter keeps a spreadsheet from reading a checksum as a number.
export function calculateChecksum(getCell: (field: ExportField) => string): string {
  return EXPORT_FIELDS.map((field) => hashCell(getCell(field))).join('x');
}

/** A row without a checksum is new, so all its fields are edited. */
export function listEditedFields(getCell: (field: ExportField) => string, checksum: string): ExportField[] {
  const hashes = checksum.split('x');
  return EXPORT_FIELDS.filter((field, index) => hashes[index] !== hashCell(getCell(field)));
}
