import { getUser } from '#api/accounts/users/users.repository.js';
import { sendNotification } from '#api/platform/notifications/notifications.service.js';
import { screenContent } from '#api/trust/cases/cases.service.js';
import type { CaseSubject } from '#api/trust/cases/moderation-case.js';
import type { Hold } from '#api/trust/screening/screening.schema.js';
import type { StorageContext } from '#storage.js';
import { createModerationNotice, type ModerationOutcome } from './moderation-notices.messages.js';

export function notifyAuthor(
  context: StorageContext,
  { kind, authorId }: CaseSubject,
  outcome: ModerationOutcome,
  target: string,
): void {
  sendNotification(context, {
    userId: authorId,
    kind: 'update',
    target,
    ...createModerationNotice(kind, outcome),
  });
}

/** Screens a shopper's post, comment or review. Returns whether it is held for review, of which its author is told. */
export function holdIfFlagged(
  context: StorageContext,
  subject: CaseSubject,
  { text, target, otherHold }: { text: string; target: string; otherHold?: Hold | null },
): boolean {
  const isHeld =
    getUser(context.database, subject.authorId).role === 'shopper' &&
    screenContent(context, subject, text, otherHold);
  if (isHeld) {
    notifyAuthor(context, subject, 'held', target);
  }
  return isHeld;
}
