import type { Database } from '#database/database.js';
import { createPage, getPageBounds, type Page, type PageQuery } from '#database/pages.js';
import type {
  CatalogImport,
  CatalogImportSummary,
  ColumnMapping,
  ImportChanges,
  ImportOptions,
  ImportProgress,
  ImportReport,
} from './catalog-import.schema.js';

interface SummaryRow extends Omit<CatalogImportSummary, 'id' | 'options' | 'changes'> {
  id: number;
  options: string;
  changes: string;
}

interface NewCatalogImport extends Omit<CatalogImport, 'id' | 'status' | 'processedCount'> {
  stagingKey: string;
}

const SUMMARY_COLUMNS_SQL = `
  id, status, file_name AS fileName, options, processed_count AS processedCount, total_count AS totalCount,
  changes, created_at AS createdAt`;

function mapSummaryRow(row: SummaryRow): CatalogImportSummary {
  return {
    ...row,
    id: String(row.id),
    options: { priceRounding: 'none', ...JSON.parse(row.options) } as ImportOptions,
    changes: JSON.parse(row.changes) as ImportChanges,
  };
}

/** A report that database version 9 stored lacks the members given here. */
function parseReport(json: string): ImportReport {
  const report = JSON.parse(json) as Pick<ImportReport, 'skippedRows'>;
  const skippedRowCount = report.skippedRows.flatMap(({ rowNumbers }) => rowNumbers).length;
  const defaults: Partial<ImportReport> = {
    columns: [],
    isMapped: false,
    warnings: [],
    valueChangeCount: 0,
    valueChanges: [],
    keptEditCount: 0,
    keptEdits: [],
    skippedRowCount,
  };
  return { ...defaults, ...report } as ImportReport;
}

export function insertCatalogImport(database: Database, catalogImport: NewCatalogImport): string {
  return database.insertRow(
    `INSERT INTO catalog_imports (status, file_name, staging_key, total_count, created_at, options, changes, report)
     VALUES ('previewed', @fileName, @stagingKey, @totalCount, @createdAt, @options, @changes, @report)`,
    {
      ...catalogImport,
      options: JSON.stringify(catalogImport.options),
      changes: JSON.stringify(catalogImport.changes),
      report: JSON.stringify(catalogImport.report),
    },
  );
}

export function findCatalogImport(database: Database, importId: string): CatalogImport | undefined {
  const row = database.findRow<SummaryRow & { report: string }>(
    `SELECT ${SUMMARY_COLUMNS_SQL}, report FROM catalog_imports WHERE id = @importId`,
    { importId },
  );
  return row && { ...mapSummaryRow(row), report: parseReport(row.report) };
}

export function getStagingKey(database: Database, importId: string): string {
  return database.getRow<{ stagingKey: string }>(
    'SELECT staging_key AS stagingKey FROM catalog_imports WHERE id = @importId',
    { importId },
  ).stagingKey;
}

export function listCatalogImports(database: Database, query: PageQuery): Page<CatalogImportSummary> {
  const rows = database.listRows<SummaryRow>(
    `SELECT ${SUMMARY_COLUMNS_SQL} FROM catalog_imports WHERE id < @beforeId ORDER BY id DESC LIMIT @limit + 1`,
    getPageBounds(query),
  );
  return createPage(rows, query.limit, mapSummaryRow);
}

export function updateImportStatus(
  database: Database,
  importId: string,
  status: CatalogImport['status'],
): void {
  database.runStatement('UPDATE catalog_imports SET status = @status WHERE id = @importId', {
    importId,
    status,
  });
}

export function markImportRunning(database: Database, importId: string, totalCount: number): void {
  database.runStatement(
    `UPDATE catalog_imports SET status = 'running', total_count = @totalCount WHERE id = @importId`,
    { importId, totalCount },
  );
}

export function updateImportProgress(database: Database, importId: string, progress: ImportProgress): void {
  database.runStatement(
    'UPDATE catalog_imports SET processed_count = @processedCount, changes = @changes WHERE id = @importId',
    { importId, processedCount: progress.processedCount, changes: JSON.stringify(progress.changes) },
  );
}

export function deleteImportPreview(database: Database, stagingKey: string): void {
  database.runStatement(
    `DELETE FROM catalog_imports WHERE staging_key = @stagingKey AND status = 'previewed'`,
    { stagingKey },
  );
}

export function isImportRunning(database: Database, stagingKey: string): boolean {
  return (
    database.findRow(`SELECT 1 FROM catalog_imports WHERE staging_key = @stagingKey AND status = 'running'`, {
      stagingKey,
    }) !== undefined
  );
}

export function hasRunningImport(database: Database, storeName: string): boolean {
  return (
    database.findRow(
      `SELECT 1 FROM catalog_imports WHERE status = 'running' AND options ->> 'storeName' = @storeName COLLATE NOCASE`,
      { storeName },
    ) !== undefined
  );
}

export function findColumnMapping(database: Database, storeName: string): ColumnMapping | undefined {
  const row = database.findRow<{ json: string }>(
    'SELECT column_mapping AS json FROM stores WHERE name = @storeName AND column_mapping IS NOT NULL',
    { storeName },
  );
  return row && (JSON.parse(row.json) as ColumnMapping);
}

export function updateColumnMapping(database: Database, storeId: string, mapping: ColumnMapping): void {
  database.runStatement('UPDATE stores SET column_mapping = @json WHERE id = @storeId', {
    storeId,
    json: JSON.stringify(mapping),
  });
}
