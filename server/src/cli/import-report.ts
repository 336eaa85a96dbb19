import type {
  ImportChanges,
  ImportReport,
  ImportWarning,
} from '#api/catalog/imports/catalog-import.schema.js';
import type { ValueChange } from '#api/catalog/supplier-values/supplier-values.schema.js';

export function formatValueChange(
  { productTitle, variantName, field, oldValue, newValue }: ValueChange,
  separator = '→',
): string {
  return `  ${[productTitle, variantName, field].filter(Boolean).join(', ')}: ${JSON.stringify(oldValue)} ${separator} ${JSON.stringify(newValue)}`;
}

function formatWarning({ message, count, examples }: ImportWarning): string[] {
  const otherCount = examples.length === 0 ? 0 : count - examples.length;
  return [
    `Warning: ${message}`,
    ...examples.map((example) => `  ${example}`),
    ...(otherCount > 0 ? [`  and ${otherCount} more`] : []),
  ];
}

export function formatImportReport(
  report: ImportReport,
  changes: ImportChanges,
  deactivatesMissingProducts = false,
): string {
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
    `Rows skipped: ${report.skippedRowCount}`,
    ...report.skippedRows.map(
      ({ cause, rowNumbers }) =>
        `  ${cause}: ${rowNumbers.length === 1 ? 'row' : 'rows'} ${rowNumbers.join(', ')}`,
    ),
    `Products missing from the file, ${deactivatesMissingProducts ? 'switched off' : 'left for sale'}: ${report.missingProductCount}`,
    ...report.missingProductTitles.map((title) => `  ${title}`),
    `Values changed: ${report.valueChangeCount}`,
    ...report.valueChanges.map((change) => formatValueChange(change)),
    `Operators' edits kept: ${report.keptEditCount}`,
    ...report.keptEdits.map((edit) => formatValueChange(edit, "instead of the supplier's")),
    ...report.warnings.flatMap(formatWarning),
  ].join('\n');
}
