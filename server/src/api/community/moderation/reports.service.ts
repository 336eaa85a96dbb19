import { deleteCaseIfEmpty, findOpenCaseById } from '#api/trust/cases/cases.repository.js';
import { ensureOpenCase } from '#api/trust/cases/cases.service.js';
import { type ContentKey, shouldHideContent } from '#api/trust/cases/moderation-case.js';
import { getTimestamp } from '#clock.js';
import { ApiError, requireFound } from '#http/api-error.js';
import type { StorageContext } from '#storage.js';
import { HANDLERS_BY_KIND } from './content-handlers.js';
import { changeContentHidden } from './moderation.service.js';
import { deletePendingReports, hasDismissedReport, insertReport } from './reports.repository.js';

function applyReportCount(context: StorageContext, caseId: string): void {
  const openCase = requireFound(findOpenCaseById(context.database, caseId), `moderation case ${caseId}`);
  changeContentHidden(context, openCase, shouldHideContent(openCase));
  deleteCaseIfEmpty(context.database, caseId);
}

export function reportContent(
  context: StorageContext,
  reporterId: string,
  key: ContentKey,
  reason: string,
): void {
  const { database, clock } = context;
  const { kind, contentId } = key;
  database.runTransaction(() => {
    const authorId = HANDLERS_BY_KIND[kind].getAuthorId(database, reporterId, contentId);
    if (authorId === reporterId && kind !== 'answer') {
      throw new ApiError('invalid_state', `a shopper cannot report their own ${kind}`);
    }
    if (hasDismissedReport(database, key, reporterId)) {
      throw new ApiError(
        'report_already_reviewed',
        `an operator has reviewed this shopper's report of ${kind} ${contentId}`,
      );
    }
    const caseId = ensureOpenCase(context, { ...key, authorId }).id;
    insertReport(database, { caseId, reporterId, reason, createdAt: getTimestamp(clock) });
    applyReportCount(context, caseId);
  });
}

/** Content that is left with too few reports is shown again. */
export function discardShopperReports(context: StorageContext, reporterId: string): void {
  context.database.assertInTransaction();
  for (const caseId of deletePendingReports(context.database, reporterId)) {
    applyReportCount(context, caseId);
  }
}
