import { getUser } from '#api/accounts/users/users.repository.js';
import type { NotificationContent } from '#api/platform/notifications/notifications.schema.js';
import { sendNotification } from '#api/platform/notifications/notifications.service.js';
import type { Database } from '#database/database.js';
import { ApiError } from '#http/api-error.js';
import type { StorageContext } from '#storage.js';
import { insertStoreMember, listStoreMembers } from './store-members.repository.js';

/** A seller route takes its store from the membership, so a user belongs to one store at most. */
export function addStoreMember(database: Database, storeId: string, userId: string): void {
  const currentStoreId = getUser(database, userId).storeId ?? storeId;
  if (currentStoreId !== storeId) {
    throw new ApiError('already_member', `user ${userId} is a member of store ${currentStoreId}`);
  }
  insertStoreMember(database, storeId, userId);
}

export function notifyStoreMembers(
  context: StorageContext,
  storeId: string,
  notification: NotificationContent & { target: string },
): void {
  for (const { id: userId } of listStoreMembers(context.database, storeId)) {
    sendNotification(context, { ...notification, userId, kind: 'update' });
  }
}
