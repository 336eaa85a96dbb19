import type { Database } from '#database/database.js';
import { createPage, getPageBounds, type Page, type PageQuery } from '#database/pages.js';
import type { InboxUpdate, Notification, NotificationContent } from './notifications.schema.js';

const MAX_NEW_ITEM_COUNT = 10;

interface NotificationRow extends Pick<Notification, 'kind' | 'target' | 'readAt' | 'sentAt'> {
  id: number;
  content: string;
  isSilent: number;
}

export interface NewNotification extends Omit<Notification, 'id' | 'readAt'> {
  userId: string;
  /** The shopper whom the text names. Erasing that account deletes the notification. */
  actorId?: string;
  /** A second notification with the same actorId and key is dropped. */
  deduplicationKey?: string;
}

const SELECT_NOTIFICATION_SQL = `
  SELECT notifications.id, notifications.kind, notifications.target, is_silent AS isSilent, read_at AS readAt,
    sent_at AS sentAt, coalesce(notifications.content, broadcasts.content) AS content
  FROM notifications LEFT JOIN broadcasts ON broadcasts.id = broadcast_id WHERE user_id = @userId`;

function mapNotificationRow({ id, content, isSilent, ...fields }: NotificationRow): Notification {
  return {
    id: String(id),
    ...fields,
    ...(JSON.parse(content) as NotificationContent),
    isSilent: isSilent === 1,
  };
}

export function insertNotification(database: Database, notification: NewNotification): void {
  const { title, body, isSilent, actorId, deduplicationKey, ...fields } = notification;
  database.insertRow(
    `INSERT INTO notifications (user_id, actor_id, kind, target, is_silent, sent_at, content, deduplication_key)
     VALUES (@userId, @actorId, @kind, @target, @isSilent, @sentAt, @content, @deduplicationKey)
     ON CONFLICT DO NOTHING`,
    {
      ...fields,
      actorId,
      deduplicationKey,
      isSilent: Number(isSilent),
      content: JSON.stringify({ title, body }),
    },
  );
}

export function listNotifications(database: Database, userId: string, query: PageQuery): Page<Notification> {
  const rows = database.listRows<NotificationRow>(
    `${SELECT_NOTIFICATION_SQL} AND notifications.id < @beforeId ORDER BY notifications.id DESC LIMIT @limit + 1`,
    { userId, ...getPageBounds(query) },
  );
  return createPage(rows, query.limit, mapNotificationRow);
}

export function getInboxUpdate(database: Database, userId: string, afterId: string | undefined): InboxUpdate {
  const { unreadCount, latestId } = database.getRow<{ unreadCount: number; latestId: number | null }>(
    `SELECT (SELECT count(*) FROM notifications WHERE user_id = @userId AND read_at IS NULL) AS unreadCount,
       (SELECT max(id) FROM notifications WHERE user_id = @userId) AS latestId`,
    { userId },
  );
  const newRows = database.listRows<NotificationRow>(
    `${SELECT_NOTIFICATION_SQL} AND read_at IS NULL AND notifications.id > @afterId
     ORDER BY notifications.id DESC LIMIT ${MAX_NEW_ITEM_COUNT}`,
    { userId, afterId },
  );
  return {
    unreadCount,
    latestId: String(latestId ?? 0),
    newItems: newRows.reverse().map(mapNotificationRow),
  };
}

/** Returns whether the user has that notification. */
export function markNotificationRead(
  database: Database,
  key: { userId: string; id: string },
  readAt: string,
): boolean {
  const changeCount = database.runStatement(
    'UPDATE notifications SET read_at = coalesce(read_at, @readAt) WHERE id = @id AND user_id = @userId',
    { ...key, readAt },
  );
  return changeCount === 1;
}

export function markAllNotificationsRead(database: Database, userId: string, readAt: string): void {
  database.runStatement(
    'UPDATE notifications SET read_at = @readAt WHERE user_id = @userId AND read_at IS NULL',
    {
      userId,
      readAt,
    },
  );
}

/** Deletes the notifications about target that userId received or caused. */
export function deleteTargetNotifications(database: Database, userId: string, target: string): void {
  database.runStatement(
    'DELETE FROM notifications WHERE (user_id = @userId OR actor_id = @userId) AND target = @target',
    { userId, target },
  );
}

/** Deletes the notifications that either user caused in the other's inbox. */
export function deleteNotificationsBetween(database: Database, userId: string, otherUserId: string): void {
  database.runStatement(
    `DELETE FROM notifications
     WHERE (user_id = @userId AND actor_id = @otherUserId) OR (user_id = @otherUserId AND actor_id = @userId)`,
    { userId, otherUserId },
  );
}

export function deleteActorNotifications(database: Database, actorId: string): void {
  database.runStatement('DELETE FROM notifications WHERE actor_id = @actorId', { actorId });
}

export function deleteDeduplicatedNotification(database: Database, actorId: string, key: string): void {
  database.runStatement('DELETE FROM notifications WHERE actor_id = @actorId AND deduplication_key = @key', {
    actorId,
    key,
  });
}
