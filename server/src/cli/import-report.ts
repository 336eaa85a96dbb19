import type { ImportChanges, ImportReport } from '#api/catalog/imports/catalog-import.schema.js';

export function formatImportReport(report: ImportReport, changes: ImportChanges): string {
  const skippedRowCount = report.skippedRows.reduce((count, { rowNumbers }) => count + rowNumbers.length, 0);
  return [
    `Format: ${report.format}`,
    `Rows: ${report.rowCount}`,
    `Products in the file: ${report.productCount}`,
    `Variants in the file: ${report.variantCount}`,
    `Products for sale: ${report.sellableProductCount}`,
    `Variants for sale: ${report.sellableVariantCount}`,
    `Products created: ${changes.createdProductCount}`,
    `Products updated: ${changes.updatedProductCount}`,
    `Products unchanged: ${changes.unchangedProductCount}`,
    `Variants deactivated: ${changes.deactivatedVariantCount}`,
    `Rows skipped: ${skippedRowCount}`,
    ...report.skippedRows.map(
      ({ cause, rowNumbers }) =>
        `  ${cause}: ${rowNumbers.length === 1 ? 'row' : 'rows'} ${rowNumbers.join(', ')}`,
    ),
    `Products missing from the file, left for sale: ${report.missingProductCount}`,
    ...report.missingProductTitles.map((title) => `  ${title}`),
  ].join('\n');
}
