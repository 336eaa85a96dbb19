import { closeCase, findOpenCase, findOpenCaseById } from '#api/trust/cases/cases.repository.js';
import type { ContentKey, OpenCase } from '#api/trust/cases/moderation-case.js';
import type { Database } from '#database/database.js';
import { ApiError, assertFound, requireFound } from '#http/api-error.js';
import type { StorageContext } from '#storage.js';
import { notifyAuthor } from '../moderation-notices/moderation-notices.service.js';
import { HANDLERS_BY_KIND } from './content-handlers.js';
import { findModeratedContent, type ModeratedContent } from './moderated-content.repository.js';
import type { CaseDecision } from './moderation.schema.js';

export function getModeratedContent(database: Database, key: ContentKey): ModeratedContent {
  return requireFound(findModeratedContent(database, key), `${key.kind} ${key.contentId}`);
}

/** The author is told only of a change, so a report that hid nothing stays confidential. */
export function changeContentHidden(context: StorageContext, openCase: OpenCase, isHidden: boolean): void {
  const content = getModeratedContent(context.database, openCase);
  if (content.isHidden !== isHidden) {
    HANDLERS_BY_KIND[openCase.kind].setHidden?.(context, openCase.contentId, isHidden);
    const visibleOutcome = openCase.hold === null ? 'restored' : 'published';
    notifyAuthor(context, openCase, isHidden ? 'hidden' : visibleOutcome, content.target);
  }
}

/** Shows the content and dismisses its reports. */
export function approveContent(context: StorageContext, key: ContentKey): void {
  const { database } = context;
  database.runTransaction(() => {
    assertFound(findModeratedContent(database, key) !== undefined, `${key.kind} ${key.contentId}`);
    const openCase = findOpenCase(database, key);
    if (openCase !== undefined) {
      closeCase(database, openCase.id);
      changeContentHidden(context, openCase, false);
    }
  });
}

export function removeContent(context: StorageContext, key: ContentKey): void {
  const { database } = context;
  database.runTransaction(() => {
    const { authorId, target } = getModeratedContent(database, key);
    const openCase = findOpenCase(database, key);
    if (openCase !== undefined) {
      closeCase(database, openCase.id);
    }
    HANDLERS_BY_KIND[key.kind].removeContent(context, key.contentId);
    notifyAuthor(
      context,
      { ...key, authorId },
      'removed',
      key.kind === 'post' ? `shoppers/${authorId}` : target,
    );
  });
}

export function decideCase(
  context: StorageContext,
  caseId: string,
  { decision, expectedText }: CaseDecision,
): void {
  const { database } = context;
  database.runTransaction(() => {
    const openCase = findOpenCaseById(database, caseId);
    if (openCase === undefined) {
      throw new ApiError('case_changed', `moderation case ${caseId} is not open`);
    }
    if (expectedText !== undefined && expectedText !== getModeratedContent(database, openCase).text) {
      throw new ApiError('case_changed', `the text of moderation case ${caseId} differs from expectedText`);
    }
    if (decision === 'approve') {
      approveContent(context, openCase);
    } else {
      removeContent(context, openCase);
    }
  });
}
