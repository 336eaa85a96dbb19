import { getInboxUpdate } from 'wislet-client/api';
import type { Notification } from 'wislet-client/types';
import type { SessionStore } from '../api/SessionStore';

const LATEST_ID_KEY = 'latestNotificationId';

/** Returns the unread notifications that arrived since the previous call for this user. */
export async function fetchNewNotifications(sessionStore: SessionStore): Promise<Notification[]> {
  const { userId, userStorage, isExpired } = sessionStore.getState();
  if (userId === null || isExpired) {
    return [];
  }
  const afterId = (await userStorage.getItem(LATEST_ID_KEY)) ?? undefined;
  const { data: update } = await getInboxUpdate({ query: { afterId } });
  await userStorage.setItem(LATEST_ID_KEY, update.latestId);
  return sessionStore.getState().userId === userId ? update.newItems : [];
}
