import { getUser } from '#api/accounts/users/users.repository.js';
import { getTimestamp } from '#clock.js';
import type { StorageContext } from '#storage.js';
import { insertNotification, type NewNotification } from './notifications.repository.js';

type PersonalNotification = Omit<NewNotification, 'isSilent' | 'sentAt'>;

/** Adds a notification to one user's inbox; it is silent if the user's toggle for its kind is off. */
export function sendNotification(
  { database, clock }: StorageContext,
  notification: PersonalNotification,
): void {
  const { notificationSettings, deletionRequestedAt } = getUser(database, notification.userId);
  if (deletionRequestedAt !== null) {
    return;
  }
  const isAlertEnabled = {
    order: notificationSettings.orders,
    offer: notificationSettings.offers,
    social: notificationSettings.social,
    update: true,
  };
  insertNotification(database, {
    ...notification,
    isSilent: !isAlertEnabled[notification.kind],
    sentAt: getTimestamp(clock),
  });
}
