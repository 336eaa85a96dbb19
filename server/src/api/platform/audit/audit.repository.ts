import { addDays, getBeirutDayStart } from '#beirut-days.js';
import type { Database } from '#database/database.js';
import { createPage, getPageBounds, type Page } from '#database/pages.js';
import { joinConditions } from '#database/sql.js';
import type { AuditEntry, AuditListQuery } from './audit.schema.js';

interface AuditEntryRow extends Omit<AuditEntry, 'id' | 'details' | 'changes'> {
  id: number;
  details: string;
  changes: string;
}

const MATCHES_TEXT_SQL = `(
  contains_words(concat_ws(' ', subject, summary, users.email), @q)
  OR EXISTS (SELECT 1 FROM json_each(changes) WHERE contains_words(value ->> 'part', @q)))`;

const MATCHES_RESOURCE_SQL = `1 IN (
  instr(path || '/', '/operator/' || @resource || '/'), instr(path || '/', '/seller/' || @resource || '/'))`;

export function insertAuditEntry(
  database: Database,
  entry: Omit<AuditEntry, 'id' | 'operatorEmail' | 'subject' | 'changes'> & { operatorId: string },
): string {
  return database.insertRow(
    `INSERT INTO audit_entries (operator_id, operation_id, summary, path, details, created_at)
     VALUES (@operatorId, @operationId, @summary, @path, @details, @createdAt)`,
    { ...entry, details: JSON.stringify(entry.details) },
  );
}

export function updateAuditOutcome(
  database: Database,
  entry: Pick<AuditEntry, 'id' | 'subject' | 'changes'>,
): void {
  database.runStatement('UPDATE audit_entries SET subject = @subject, changes = @changes WHERE id = @id', {
    ...entry,
    changes: JSON.stringify(entry.changes),
  });
}

export function deleteAuditEntry(database: Database, entryId: string): void {
  database.runStatement('DELETE FROM audit_entries WHERE id = @entryId', { entryId });
}

export function listAuditEntries(database: Database, query: AuditListQuery): Page<AuditEntry> {
  const { q, resource, fromDate, toDate } = query;
  const conditions = joinConditions([
    'audit_entries.id < @beforeId',
    resource !== undefined && MATCHES_RESOURCE_SQL,
    fromDate !== undefined && 'audit_entries.created_at >= @startAt',
    toDate !== undefined && 'audit_entries.created_at < @endAt',
    q !== '' && MATCHES_TEXT_SQL,
  ]);
  const rows = database.listRows<AuditEntryRow>(
    `SELECT audit_entries.id, coalesce(users.email, users.phone) AS operatorEmail, operation_id AS operationId, summary, path, details,
       subject, changes, audit_entries.created_at AS createdAt
     FROM audit_entries LEFT JOIN users ON users.id = operator_id
     WHERE ${conditions} ORDER BY audit_entries.id DESC LIMIT @limit + 1`,
    {
      ...getPageBounds(query),
      q,
      resource,
      startAt: fromDate && getBeirutDayStart(fromDate),
      endAt: toDate && getBeirutDayStart(addDays(toDate, 1)),
    },
  );
  return createPage(rows, query.limit, (row) => ({
    ...row,
    id: String(row.id),
    details: JSON.parse(row.details) as AuditEntry['details'],
    changes: JSON.parse(row.changes) as AuditEntry['changes'],
  }));
}
