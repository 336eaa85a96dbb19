import type { ContentKey } from '#api/trust/cases/moderation-case.js';
import type { Database } from '#database/database.js';
import type { Report } from './moderation.schema.js';

const LISTED_REPORT_COUNT = 10;

/** A shopper's second report in a case changes nothing. */
export function insertReport(
  database: Database,
  report: Omit<Report, 'id' | 'reporterName'> & { caseId: string },
): void {
  database.runStatement(
    `INSERT INTO reports (case_id, reporter_id, reason, created_at)
     VALUES (@caseId, @reporterId, @reason, @createdAt) ON CONFLICT DO NOTHING`,
    report,
  );
}

export function hasDismissedReport(
  database: Database,
  { kind, contentId }: ContentKey,
  reporterId: string,
): boolean {
  const row = database.findRow(
    `SELECT 1 FROM moderation_cases CROSS JOIN reports ON case_id = moderation_cases.id
     WHERE content_id = @contentId AND kind = @kind AND is_open = 0 AND reporter_id = @reporterId`,
    { kind, contentId, reporterId },
  );
  return row !== undefined;
}

export function listCaseReports(database: Database, caseId: string): Report[] {
  return database.listRows<Report>(
    `SELECT CAST(reports.id AS TEXT) AS id, CAST(reporter_id AS TEXT) AS reporterId, display_name AS reporterName,
       reason, reports.created_at AS createdAt
     FROM reports JOIN users ON users.id = reporter_id
     WHERE case_id = @caseId ORDER BY reports.id LIMIT ${LISTED_REPORT_COUNT}`,
    { caseId },
  );
}

/** Returns the ids of the reports' cases. */
export function deletePendingReports(database: Database, reporterId: string): string[] {
  const rows = database.listRows<{ caseId: number }>(
    `DELETE FROM reports
     WHERE reporter_id = @reporterId AND (SELECT is_open FROM moderation_cases WHERE moderation_cases.id = case_id)
     RETURNING case_id AS caseId`,
    { reporterId },
  );
  return rows.map((row) => String(row.caseId));
}
