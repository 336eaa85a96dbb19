import type { Database } from '#database/database.js';
import { createPage, getPageBounds, type Page, type PageQuery } from '#database/pages.js';
import type { AuditEntry } from './audit.schema.js';

interface AuditEntryRow extends Omit<AuditEntry, 'id' | 'details'> {
  id: number;
  details: string;
}

export function insertAuditEntry(
  database: Database,
  entry: Omit<AuditEntry, 'id' | 'operatorEmail'> & { operatorId: string },
): string {
  return database.insertRow(
    `INSERT INTO audit_entries (operator_id, operation_id, summary, path, details, created_at)
     VALUES (@operatorId, @operationId, @summary, @path, @details, @createdAt)`,
    { ...entry, details: JSON.stringify(entry.details) },
  );
}

export function deleteAuditEntry(database: Database, entryId: string): void {
  database.runStatement('DELETE FROM audit_entries WHERE id = @entryId', { entryId });
}

export function listAuditEntries(database: Database, query: PageQuery): Page<AuditEntry> {
  const rows = database.listRows<AuditEntryRow>(
    `SELECT audit_entries.id, users.email AS operatorEmail, operation_id AS operationId, summary, path, details,
       audit_entries.created_at AS createdAt
     FROM audit_entries LEFT JOIN users ON users.id = operator_id
     WHERE audit_entries.id < @beforeId ORDER BY audit_entries.id DESC LIMIT @limit + 1`,
    getPageBounds(query),
  );
  return createPage(rows, query.limit, (row) => ({
    ...row,
    id: String(row.id),
    details: JSON.parse(row.details) as AuditEntry['details'],
  }));
}
