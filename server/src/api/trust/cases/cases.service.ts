import { getTimestamp } from '#clock.js';
import type { StorageContext } from '#storage.js';
import { getListedWords } from '../screening/listed-words.repository.js';
import { findHold } from '../screening/screening.js';
import type { Hold } from '../screening/screening.schema.js';
import {
  copyReports,
  deleteCaseIfEmpty,
  findOpenCase,
  insertCase,
  updateCaseHold,
} from './cases.repository.js';
import { type CaseSubject, type ContentKey, type OpenCase, shouldHideContent } from './moderation-case.js';

export function ensureOpenCase({ database, clock }: StorageContext, subject: CaseSubject): OpenCase {
  database.assertInTransaction();
  return findOpenCase(database, subject) ?? insertCase(database, subject, getTimestamp(clock));
}

/** Holds a new or changed text for review, or lifts the hold of the text that it replaces. Returns whether to hide it. */
export function screenContent(
  context: StorageContext,
  subject: CaseSubject,
  text: string,
  otherHold: Hold | null = null,
): boolean {
  const { database } = context;
  const hold = findHold(text, getListedWords(database)) ?? otherHold;
  const openCase = hold === null ? findOpenCase(database, subject) : ensureOpenCase(context, subject);
  if (openCase === undefined) {
    return false;
  }
  updateCaseHold(database, openCase.id, hold);
  deleteCaseIfEmpty(database, openCase.id);
  return shouldHideContent({ ...openCase, hold });
}

/** Deleting content deletes its case. This keeps its reports, with the text, as reports of the author. */
export function moveReportsToAuthor(context: StorageContext, key: ContentKey, text: string): void {
  const contentCase = findOpenCase(context.database, key);
  if (contentCase !== undefined && contentCase.reportCount > 0) {
    const { authorId } = contentCase;
    const profileCase = ensureOpenCase(context, { kind: 'profile', contentId: authorId, authorId });
    copyReports(context.database, contentCase.id, profileCase.id, ` (of a deleted ${key.kind}: “${text}”)`);
  }
}
