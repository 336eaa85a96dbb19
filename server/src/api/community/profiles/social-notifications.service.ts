import { getUser } from '#api/accounts/users/users.repository.js';
import { deleteDeduplicatedNotification } from '#api/platform/notifications/notifications.repository.js';
import { sendNotification } from '#api/platform/notifications/notifications.service.js';
import type { Database } from '#database/database.js';
import type { StorageContext } from '#storage.js';
import { createSocialMessage, type SocialAction } from './social-notifications.messages.js';

interface SocialEvent {
  action: SocialAction;
  actorId: string;
  recipientId: string;
  target: string;
  /** The comment that was written or answered. */
  commentId?: string;
}

/** An action notifies once per comment, or else once per target, however often it is undone and repeated. */
export function notifySocialEvent(
  context: StorageContext,
  { action, actorId, recipientId, target, commentId }: SocialEvent,
): void {
  if (actorId === recipientId) {
    return;
  }
  const { displayName, isNameHidden } = getUser(context.database, actorId);
  sendNotification(context, {
    userId: recipientId,
    actorId,
    kind: 'social',
    target,
    ...createSocialMessage(action, isNameHidden ? '' : displayName),
    deduplicationKey: `${action}:${commentId ?? target}`,
  });
}

export function deleteCommentNotification(database: Database, authorId: string, commentId: string): void {
  deleteDeduplicatedNotification(database, authorId, `comment:${commentId}`);
}
