import type { Database } from '#database/database.js';
import { createPage, type Page, type PageQuery } from '#database/pages.js';
import type { Hold } from '../screening/screening.schema.js';
import type { CaseSubject, ContentKey, ContentKind, OpenCase } from './moderation-case.js';

interface CaseRow extends Omit<OpenCase, 'id' | 'hold'> {
  id: number;
  hold: string | null;
}

const SELECT_OPEN_CASE_SQL = `
  SELECT id, kind, CAST(content_id AS TEXT) AS contentId, CAST(author_id AS TEXT) AS authorId, hold,
    opened_at AS openedAt, (SELECT count(*) FROM reports WHERE case_id = moderation_cases.id) AS reportCount
  FROM moderation_cases WHERE is_open = 1`;

// A suspended or deleted author's content is already hidden. Reinstatement returns its cases to the queue.
const CASE_IS_QUEUED_SQL = `kind = coalesce(@kind, kind) AND EXISTS (
  SELECT 1 FROM users WHERE users.id = author_id AND suspended_at IS NULL AND deletion_requested_at IS NULL)`;

function mapCaseRow(row: CaseRow): OpenCase {
  return { ...row, id: String(row.id), hold: JSON.parse(row.hold ?? 'null') as Hold | null };
}

export function findOpenCase(database: Database, { kind, contentId }: ContentKey): OpenCase | undefined {
  const row = database.findRow<CaseRow>(
    `${SELECT_OPEN_CASE_SQL} AND content_id = @contentId AND kind = @kind`,
    {
      kind,
      contentId,
    },
  );
  return row && mapCaseRow(row);
}

export function findOpenCaseById(database: Database, caseId: string): OpenCase | undefined {
  const row = database.findRow<CaseRow>(`${SELECT_OPEN_CASE_SQL} AND id = @caseId`, { caseId });
  return row && mapCaseRow(row);
}

/** Oldest first. */
export function listQueuedCases(
  database: Database,
  { kind, cursor, limit }: PageQuery & { kind?: ContentKind },
): Page<OpenCase> {
  const rows = database.listRows<CaseRow>(
    `${SELECT_OPEN_CASE_SQL} AND id > @afterId AND ${CASE_IS_QUEUED_SQL} ORDER BY id LIMIT @limit + 1`,
    { kind, afterId: cursor?.[0] ?? 0, limit },
  );
  return createPage(rows, limit, mapCaseRow);
}

export function countQueuedCases(database: Database, kind?: ContentKind): number {
  return database.countRows(
    `SELECT count(*) AS rowCount FROM moderation_cases WHERE is_open = 1 AND ${CASE_IS_QUEUED_SQL}`,
    { kind },
  );
}

export function insertCase(database: Database, subject: CaseSubject, openedAt: string): OpenCase {
  const id = database.insertRow(
    `INSERT INTO moderation_cases (kind, content_id, author_id, opened_at)
     VALUES (@kind, @contentId, @authorId, @openedAt)`,
    { ...subject, openedAt },
  );
  return { ...subject, id, hold: null, reportCount: 0, openedAt };
}

export function updateCaseHold(database: Database, caseId: string, hold: Hold | null): void {
  database.runStatement('UPDATE moderation_cases SET hold = @hold WHERE id = @caseId', {
    caseId,
    hold: hold && JSON.stringify(hold),
  });
}

export function closeCase(database: Database, caseId: string): void {
  database.runStatement('UPDATE moderation_cases SET is_open = 0 WHERE id = @caseId', { caseId });
}

export function deleteCaseIfEmpty(database: Database, caseId: string): void {
  database.runStatement(
    `DELETE FROM moderation_cases
     WHERE id = @caseId AND hold IS NULL AND NOT EXISTS (SELECT 1 FROM reports WHERE case_id = @caseId)`,
    { caseId },
  );
}

export function copyReports(
  database: Database,
  fromCaseId: string,
  toCaseId: string,
  reasonSuffix: string,
): void {
  database.runStatement(
    `INSERT OR REPLACE INTO reports (case_id, reporter_id, created_at, reason)
     SELECT @toCaseId, reporter_id, created_at, reason || @reasonSuffix FROM reports WHERE case_id = @fromCaseId`,
    { fromCaseId, toCaseId, reasonSuffix },
  );
}

/** Returns the number of cases deleted. */
export function deleteClosedCases(database: Database, { kind, contentId }: ContentKey): number {
  return database.runStatement(
    'DELETE FROM moderation_cases WHERE content_id = @contentId AND kind = @kind AND is_open = 0',
    { kind, contentId },
  );
}
